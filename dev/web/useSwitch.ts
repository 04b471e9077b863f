import { useSyncExternalStore } from 'react';
import { isOn, watchSwitches, type Switch } from './switches';

export function useSwitch(name: Switch): boolean {
  return useSyncExternalStore(watchSwitches, () => isOn(name));
}
