import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { useTint, type Tint } from './Text';

export type IconName = FeatherIconName;

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  ...tint
}: Tint & { name: IconName; size?: number }): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useTint(tint)} />;
}
