import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type Theme } from './theme';

const styles = StyleSheet.create({ behind: { pointerEvents: 'none' } });

/** Paints its parent, which clips it with `overflow: 'hidden'`. */
export const GradientFill = memo(function Fill({
  name,
}: {
  name: keyof Theme['gradients'];
}): ReactElement {
  const [from, to] = useTheme().gradients[name];
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
