import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 350;

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });

/** Takes no taps just after it appears, when the second half of a double tap would land on it. */
export function AfterDoubleTap({ style, ...rest }: ViewProps): ReactElement {
  const [listening, setListening] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setListening(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      {...rest}
      collapsable={false}
      style={[style, !listening && styles.deaf]}
    />
  );
}
