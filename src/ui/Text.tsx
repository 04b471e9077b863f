import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { fonts, useTheme, type ColorName, type Tone } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

const layout = StyleSheet.create({
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
});

export interface Tint {
  color?: ColorName;
  tone?: Tone;
}

export function useTint({ color = 'text', tone }: Tint): string {
  const theme = useTheme();
  return tone ? theme.tones[tone].text : theme.colors[color];
}

interface Props extends TextProps, Tint {
  variant?: keyof typeof variants;
  /** Takes the rest of a row, and wraps within it. */
  fill?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  tone,
  fill,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const tint = useTint({ color, tone });
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        { color: tint },
        fill && layout.fill,
        centered && layout.centered,
        style,
      ]}
    />
  );
}
