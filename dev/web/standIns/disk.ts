import type { KeyValueStore } from '../../../src/device';
import { isOn } from '../switches';

export function failIfDiskFull(): void {
  if (isOn('diskFull')) throw new Error('No space left on device');
}

export function withDiskLimit(storage: KeyValueStore): KeyValueStore {
  return {
    ...storage,
    async setMany(entries) {
      failIfDiskFull();
      await storage.setMany(entries);
    },
  };
}
