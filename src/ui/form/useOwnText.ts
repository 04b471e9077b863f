import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

interface OwnText {
  /** Rises when the input must start over from `initial`. */
  generation: number;
  initial: string;
  noteTyped(text: string): void;
}

/**
 * Lets an input keep its own text, because writing to it would end dictation or move the caret.
 * A `value` that differs from what was typed replaces it only once the user has left the field.
 */
export function useOwnText(value: string, focused: boolean): OwnText {
  const look = `${useTheme().colors.text} ${useWindowDimensions().fontScale}`;
  const [shown, setShown] = useState({
    generation: 0,
    initial: value,
    typed: value,
    look,
  });
  if (!focused && value.trim() !== shown.typed.trim()) {
    setShown({
      generation: shown.generation + 1,
      initial: value,
      typed: value,
      look,
    });
  } else if (look !== shown.look) {
    // A new text color or size makes a phone write `initial` back into the input.
    setShown({ ...shown, initial: shown.typed, look });
  }
  return {
    generation: shown.generation,
    initial: shown.initial,
    noteTyped: typed => setShown(current => ({ ...current, typed })),
  };
}
