import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './buttons';
import { Overlay } from './Overlay';
import { space, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.viewfinder },
  close: { alignSelf: 'flex-start', padding: space.md },
  image: { flex: 1 },
}));

export function ImageViewer({
  uri,
  label,
  onClose,
}: {
  uri: string;
  label: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <View
        style={[
          styles.ground,
          {
            paddingTop: top,
            paddingBottom: bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <View style={styles.close}>
          <IconButton
            kind="header"
            icon="x"
            label={t('app.close')}
            onPress={onClose}
          />
        </View>
        <Image
          aria-label={label}
          accessible
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    </Overlay>
  );
}
