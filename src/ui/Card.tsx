import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, shadow, space, themedStyles } from './theme';

export const useCardStyles = themedStyles(({ colors, tones }) => ({
  card: {
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tones.info.ground,
  },
  // The action's touch target is taller than the heading.
  action: { marginVertical: -space.sm },
}));

interface Props extends ViewProps {
  title?: ReactNode;
  icon?: IconName;
  action?: ReactNode;
}

export function Card({
  title,
  icon,
  action,
  children,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <Stack {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <Row>
          {icon && (
            <View style={styles.tile}>
              <Icon name={icon} size={18} color="link" />
            </View>
          )}
          <Text role="heading" aria-level={2} variant="heading" fill>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      )}
      {children}
    </Stack>
  );
}

/** A small capitalized label over a piece of read-only content. */
export function Labeled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="overline" color="quiet">
        {label}
      </Text>
      {children}
    </Stack>
  );
}
