import { createContext } from 'react';
import type { View } from 'react-native';

/** How fields talk to the screen that holds them. */
export interface FormHost {
  /** `keypad` is true for a keyboard with no return key. Returns what to call on leaving the field. */
  focused(field: View, keypad: boolean): () => void;
  /** Lets the screen scroll to an error. Returns the way to withdraw it. */
  errorShown(view: View): () => void;
}

export const FormContext = createContext<FormHost | null>(null);
