import {
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Tappable } from '../buttons';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../layout';
import { Text } from '../Text';
import { fonts, radius, size, space, themedStyles, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { FormContext } from './FormContext';
import { useOwnText } from './useOwnText';

const VERBATIM = { autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  text: { autoCapitalize: 'sentences' },
  paragraph: {
    autoCapitalize: 'sentences',
    multiline: true,
    scrollEnabled: false,
  },
  name: { ...VERBATIM, autoCapitalize: 'words', autoComplete: 'off' },
  word: { ...VERBATIM, autoCapitalize: 'none', autoComplete: 'off' },
  email: {
    ...VERBATIM,
    autoCapitalize: 'none',
    autoComplete: 'email',
    inputMode: 'email',
  },
  phone: { ...VERBATIM, autoComplete: 'off', inputMode: 'tel' },
  number: { ...VERBATIM, autoComplete: 'off', inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export type FieldKind = keyof typeof KINDS;

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.link,
    boxShadow: `0 0 0 1px ${colors.link}`,
    backgroundColor: colors.card,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: 0,
    paddingRight: space.sm,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  paragraph: { minHeight: 72, lineHeight: 23, textAlignVertical: 'top' },
  tall: { minHeight: 140 },
}));

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'readOnly' | 'onSubmitEditing'
> {
  label: string;
  /** For a field that a heading right above already names. */
  hideLabel?: boolean;
  kind?: FieldKind;
  value: string;
  onChangeText(text: string): void;
  error?: string;
  icon?: IconName;
  prefix?: string;
  tall?: boolean;
  inputRef?: RefObject<TextInput | null>;
  /** The field that the return key moves to, with the keyboard staying open. */
  next?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  hideLabel,
  kind = 'text',
  value,
  onChangeText,
  error,
  icon,
  prefix,
  tall,
  autoFocus,
  inputRef,
  next,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const host = use(FormContext);
  const [focused, setFocused] = useState(false);
  const shown = useOwnText(value, focused);

  const box = useRef<View>(null);
  const keypad = kind === 'number' || kind === 'phone';
  useEffect(() => {
    if (focused && box.current) return host?.focused(box.current, keypad);
  }, [focused, host, keypad]);

  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text aria-hidden variant="small" color="quiet">
          {label}
        </Text>
      )}
      <View
        ref={box}
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="quiet" />}
        {prefix !== undefined && <Text color="quiet">{prefix}</Text>}
        <TextInput
          key={shown.generation}
          {...KINDS[kind]}
          {...(next && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => next.current?.focus(),
          })}
          {...input}
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && shown.generation === 0}
          defaultValue={shown.initial}
          disableFullscreenUI
          placeholderTextColor={colors.placeholder}
          style={[
            styles.input,
            kind === 'paragraph' && styles.paragraph,
            tall && styles.tall,
          ]}
          onChangeText={typed => {
            shown.noteTyped(typed);
            onChangeText(typed);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

interface PickerFieldProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'error'
> {
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  value,
  error,
  icon,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="small" color="quiet">
        {label}
      </Text>
      <Tappable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Icon name={icon} size={18} color="quiet" />
        <Text fill>{value}</Text>
      </Tappable>
      <FieldError message={error} />
    </Stack>
  );
}
