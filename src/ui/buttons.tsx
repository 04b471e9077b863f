import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text, type Tint } from './Text';
import {
  pressedStyle,
  radius,
  shadow,
  size,
  space,
  themedStyles,
  useTheme,
} from './theme';

const centered = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: 0.45 },
  button: {
    ...centered,
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  primary: { flexGrow: 3, backgroundColor: colors.action },
  outlined: {
    flexGrow: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  shrink: { flexShrink: 1 },
  link: { ...centered, gap: 6, alignSelf: 'flex-start', maxWidth: '100%' },
  plain: centered,
  header: {
    ...centered,
    borderRadius: radius.control,
    backgroundColor: colors.headerControl,
  },
  floating: {
    ...centered,
    width: 60,
    height: 60,
    borderRadius: 20,
    backgroundColor: colors.action,
    boxShadow: shadow.floating,
  },
}));

/** The base of all that can be tapped: big enough for a gloved thumb, and dimmed while pressed. */
export function Tappable({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

interface ActionProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface ButtonProps extends ActionProps {
  kind?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  busy?: boolean;
}

const BUTTON_COLORS = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'danger',
} as const;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = BUTTON_COLORS[kind];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'primary' ? styles.primary : styles.outlined,
      ]}
    >
      {kind === 'primary' && <GradientFill name="action" />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant="strong"
        color={color}
        centered
        maxFontSizeMultiplier={1.6}
        style={styles.shrink}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface LinkProps extends ActionProps, Tint {
  icon?: IconName;
  /** For screen readers, where the visible label leans on what is around it. */
  fullLabel?: string;
}

export function LinkButton({
  label,
  fullLabel,
  icon,
  onPress,
  disabled,
  color = 'link',
  tone,
}: LinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={fullLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.link}
    >
      {icon && <Icon name={icon} size={16} color={color} tone={tone} />}
      <Text variant="strong" color={color} tone={tone} style={styles.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends ActionProps {
  icon: IconName;
  kind?: 'plain' | 'header' | 'floating';
}

export function IconButton({
  label,
  icon,
  kind = 'plain',
  onPress,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={useStyles()[kind]}
    >
      <Icon
        name={icon}
        size={kind === 'floating' ? 28 : 22}
        color={kind === 'plain' ? 'quiet' : 'onAction'}
      />
    </Tappable>
  );
}
