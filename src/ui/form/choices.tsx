import type { ReactElement } from 'react';
import { Tappable } from '../buttons';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';

const useStyles = themedStyles(({ colors, tones }) => ({
  track: {
    alignItems: 'stretch',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.neutral.ground,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  chosenSegment: { backgroundColor: colors.card },
  chipTarget: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    justifyContent: 'center',
    minHeight: 40,
    maxWidth: 300,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosenChip: { borderColor: colors.action, backgroundColor: colors.action },
  shrink: { flexShrink: 1 },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {options.map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosenSegment]}
        >
          <Text
            variant="strong"
            centered
            color={option === value ? 'link' : 'quiet'}
            maxFontSizeMultiplier={1.3}
          >
            {labelOf(option)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

interface ChipProps {
  label: string;
  fullLabel?: string;
  icon?: IconName;
  /** Set it, true or false, on chips of which one is chosen. */
  chosen?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  fullLabel,
  icon,
  chosen,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isChoice = chosen !== undefined;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      aria-label={fullLabel}
      onPress={() => onPress()}
      style={styles.chipTarget}
    >
      <Row gap="xs" style={[styles.chip, chosen && styles.chosenChip]}>
        {icon && <Icon name={icon} size={16} color="link" />}
        <Text
          variant="label"
          color={chosen ? 'onAction' : 'text'}
          numberOfLines={isChoice ? 1 : undefined}
          style={styles.shrink}
        >
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={useStyles().checkbox}
    >
      <Icon
        name={checked ? 'check-square' : 'square'}
        size={24}
        color={checked ? 'link' : 'quiet'}
      />
      <Text fill>{label}</Text>
    </Tappable>
  );
}
