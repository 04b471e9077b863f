import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme';

/** A centered column of readable width, clear of a notch at either side. */
export function usePageWidth(twoPanes = false): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: (twoPanes ? size.twoPanes : size.readable) + left + right,
    paddingLeft: left + space.md,
    paddingRight: right + space.md,
    gap: space.md,
  };
}

interface Props {
  twoPanes?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PageWidth({ twoPanes, style, children }: Props): ReactElement {
  return <View style={[usePageWidth(twoPanes), style]}>{children}</View>;
}
