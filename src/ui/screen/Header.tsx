import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons';
import { GradientFill } from '../GradientFill';
import { Row } from '../layout';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { PageWidth } from './PageWidth';

const useStyles = themedStyles(({ gradients }) => ({
  band: {
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  header: { backgroundColor: gradients.header[1] },
  home: { backgroundColor: gradients.home[1] },
}));

interface BandProps {
  gradient: 'header' | 'home';
  twoPanes?: boolean;
  children: ReactNode;
}

/** The rounded gradient at the top of every screen. */
export function HeaderBand({
  gradient,
  twoPanes,
  children,
}: BandProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[styles.band, styles[gradient], { paddingTop: top + space.md }]}
    >
      <GradientFill name={gradient} />
      <PageWidth twoPanes={twoPanes}>{children}</PageWidth>
    </View>
  );
}

export interface TitleBarProps {
  title: string;
  onBack(): void;
  /** A badge at the right of the title. */
  corner?: ReactNode;
}

export function TitleBar({
  title,
  onBack,
  corner,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        kind="header"
        icon="arrow-left"
        label={t('app.back')}
        onPress={onBack}
      />
      <Text
        role="heading"
        variant="title"
        color="onAction"
        fill
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {corner}
    </Row>
  );
}
