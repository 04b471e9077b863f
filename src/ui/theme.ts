import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export type Gradient = readonly [from: string, to: string];

const light = {
  page: '#f8fafc',
  card: '#ffffff',
  field: '#f8fafc',
  text: '#0f172a',
  quiet: '#475569',
  placeholder: '#64748b',
  rule: '#e2e8f0',
  outline: '#cbd5e1',
  action: '#2563eb',
  link: '#1d4ed8',
  danger: '#b91c1c',
  onAction: '#ffffff',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(11, 18, 32, 0.65)',
  paper: '#ffffff',
  ink: '#0f172a',
  faintInk: '#475569',
  viewfinder: '#0b1220',
};

const dark: typeof light = {
  ...light,
  page: '#0b1220',
  card: '#162033',
  field: '#0f172a',
  text: '#f1f5f9',
  quiet: '#a8b5c8',
  placeholder: '#94a3b8',
  rule: '#273449',
  outline: '#475569',
  link: '#93c5fd',
  danger: '#fca5a5',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type ColorName = keyof typeof light;
export type Tone = 'neutral' | 'info' | 'good' | 'warning' | 'bad';

export interface Theme {
  colors: typeof light;
  tones: Record<Tone, { ground: string; text: string; strip: string }>;
  gradients: Record<'header' | 'home' | 'action', Gradient>;
}

const tone = (
  ground: string,
  text: string,
  strip: string,
): Theme['tones'][Tone] => ({ ground, text, strip });

const lightTheme: Theme = {
  colors: light,
  tones: {
    neutral: tone('#e2e8f0', '#334155', '#94a3b8'),
    info: tone('#e6f0ff', '#1e40af', '#2563eb'),
    good: tone('#dcfce7', '#166534', '#16a34a'),
    warning: tone('#fef3c7', '#92400e', '#f59e0b'),
    bad: tone('#fee2e2', '#991b1b', '#dc2626'),
  },
  gradients: {
    header: ['#2563eb', '#1e40af'],
    home: ['#0b1220', '#1e3a8a'],
    action: ['#2563eb', '#1d4ed8'],
  },
};

const darkTheme: Theme = {
  colors: dark,
  tones: {
    neutral: tone('#273449', '#e2e8f0', '#64748b'),
    info: tone('#172a54', '#bfdbfe', '#3b82f6'),
    good: tone('#0f3524', '#a7f3c0', '#22c55e'),
    warning: tone('#42300b', '#fde68a', '#f59e0b'),
    bad: tone('#4a1519', '#fecaca', '#ef4444'),
  },
  gradients: { ...lightTheme.gradients, header: ['#1e40af', '#172554'] },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 12, card: 16, header: 24 } as const;
export const size = {
  touch: 48,
  thumbnail: 148,
  readable: 640,
  twoPanes: 1120,
} as const;
export const shadow = {
  card: '0 2px 10px rgba(37, 99, 235, 0.07)',
  floating: '0 6px 16px rgba(37, 99, 235, 0.35)',
} as const;
export const pressedStyle = { opacity: 0.6 } as const;

// Android picks a font by its file name, so weights are families and `fontWeight` is never set.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Makes a hook that gives the styles for the current color scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const [lightStyles, darkStyles] = [
    StyleSheet.create(build(lightTheme)),
    StyleSheet.create(build(darkTheme)),
  ];
  return function useStyles() {
    return useTheme() === darkTheme ? darkStyles : lightStyles;
  };
}

interface WindowShape {
  /** Room for two panes. */
  wide: boolean;
  /** No room for a card in the header. */
  short: boolean;
  /** A phone on its side. */
  sideways: boolean;
}

export function useWindowShape(): WindowShape {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    wide: width >= 768,
    short: height / fontScale < 600,
    sideways: height < 480 && width > 480,
  };
}
