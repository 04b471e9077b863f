import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from '../Text';
import { radius, themedStyles } from '../theme';
import { useFieldStyles } from './TextField';

const useStyles = themedStyles(({ colors }) => ({
  // The cells show the digits; the input over them only takes the typing.
  unseen: { color: 'transparent' },
  cells: { gap: 6 },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
}));

interface Props {
  label: string;
  digits: number;
  value: string;
  onChange(code: string): void;
}

export function CodeInput({
  label,
  digits,
  value,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { focused } = useFieldStyles();
  return (
    <CodeField
      aria-label={label}
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      cellCount={digits}
      // A pasted code can come with spaces, which the default limit would count.
      maxLength={undefined}
      value={value}
      onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, digits))}
      rootStyle={styles.cells}
      textInputStyle={styles.unseen}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isFocused && focused]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.6}>
            {symbol}
          </Text>
        </View>
      )}
    />
  );
}
