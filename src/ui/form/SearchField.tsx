import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../buttons';
import { Icon } from '../Icon';
import { useTheme } from '../theme';
import { useFieldStyles } from './TextField';

interface Props {
  label: string;
  clearLabel: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
}: Props): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card },
        focused && styles.focused,
      ]}
    >
      <Icon name="search" size={18} color="quiet" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label={clearLabel}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
