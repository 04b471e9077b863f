import type { createAsyncStorage as CreateAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Devices, KeyValueStore } from '../src/device';
import { inBatches } from '../src/models/batches';
import { createTurns } from '../src/models/turns';

// SQLite on older Android takes at most 999 values in a query.
const KEYS_PER_QUERY = 500;

/** One named database an account: only those write atomically on iOS. */
export function createStorageOpener(
  createAsyncStorage: typeof CreateAsyncStorage,
): Devices['openStorage'] {
  // The library runs calls concurrently, so an older write could land last.
  const inTurn = createTurns();

  return (accountId): KeyValueStore => {
    const database = createAsyncStorage(`sayslip-${accountId}`);
    return {
      getAllKeys: () => inTurn(() => database.getAllKeys()),
      getMany: keys =>
        inTurn(async () => {
          const values: Record<string, string | null> = {};
          for (const batch of inBatches(keys, KEYS_PER_QUERY)) {
            Object.assign(values, await database.getMany(batch));
          }
          return values;
        }),
      setMany: entries => inTurn(() => database.setMany(entries)),
      removeMany: keys =>
        inTurn(async () => {
          for (const batch of inBatches(keys, KEYS_PER_QUERY)) {
            await database.removeMany(batch);
          }
        }),
      clear: () => inTurn(() => database.clear()),
    };
  };
}
