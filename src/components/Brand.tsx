import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HeaderBand, Icon, space, Stack, Text, themedStyles } from '../ui';

// Below this the mark would leave no room for the form above the keyboard.
const LEAST_HEIGHT_FOR_MARK = 740;

const useStyles = themedStyles(({ colors }) => ({
  brand: { alignItems: 'center', paddingVertical: space.md },
  mark: {
    marginTop: space.xl,
    marginBottom: space.xs,
    padding: 18,
    borderRadius: 20,
    backgroundColor: colors.action,
  },
}));

export function Brand(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeaderBand gradient="home">
      <Stack gap="xs" style={styles.brand}>
        {useWindowDimensions().height >= LEAST_HEIGHT_FOR_MARK && (
          <View style={styles.mark}>
            <Icon name="file-text" size={34} color="onAction" />
          </View>
        )}
        <Text
          role="heading"
          variant="display"
          color="onAction"
          maxFontSizeMultiplier={1.2}
        >
          {t('app.name')}
        </Text>
        <Text color="onAction" centered maxFontSizeMultiplier={1.2}>
          {t('app.tagline')}
        </Text>
      </Stack>
    </HeaderBand>
  );
}
