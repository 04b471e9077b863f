import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, useTheme, type Tone } from './theme';

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

interface Props {
  label: string;
  icon?: IconName;
  /** Without one, it is styled for the header. */
  tone?: Tone;
}

export function Badge({ label, icon, tone }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        { backgroundColor: tone ? tones[tone].ground : colors.headerControl },
      ]}
    >
      {icon && <Icon name={icon} size={14} color="onAction" tone={tone} />}
      <Text
        variant="tag"
        color="onAction"
        tone={tone}
        maxFontSizeMultiplier={tone ? undefined : 1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}
