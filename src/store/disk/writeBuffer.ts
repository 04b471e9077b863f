import type { KeyValueStore } from '../../device';

/** JSON over a key-value store. All that is staged together is written together, or not at all. */
export interface WriteBuffer {
  /** Null removes the key. */
  stage(key: string, value: unknown): void;
  /** Rejects if the write fails; what was staged then waits for the next flush. */
  flush(): Promise<void>;
  /** Sees staged values. Absent keys give null. */
  read<Value>(keys: string[]): Promise<(Value | null)[]>;
}

// Only `setMany` is atomic, so a removal is first written as an empty value.
const REMOVED = '';
// Older Android refuses a query with 1,000 keys.
const KEYS_PER_CALL = 500;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / KEYS_PER_CALL) },
    (_, batch) =>
      items.slice(batch * KEYS_PER_CALL, (batch + 1) * KEYS_PER_CALL),
  );
}

export function createWriteBuffer(storage: KeyValueStore): WriteBuffer {
  const staged = new Map<string, unknown>();
  let lastCall: Promise<unknown> = Promise.resolve();

  // The store runs calls concurrently, which could reorder two writes of one key.
  function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(call);
    lastCall = result.catch(() => {});
    return result;
  }

  async function write(): Promise<void> {
    const entries = [...staged];
    if (entries.length === 0) return;
    await storage.setMany(
      Object.fromEntries(
        entries.map(([key, value]) => [
          key,
          value === null ? REMOVED : JSON.stringify(value),
        ]),
      ),
    );
    for (const [key, value] of entries) {
      if (staged.get(key) === value) staged.delete(key);
    }
    for (const keys of inBatches(
      entries.filter(([, value]) => value === null).map(([key]) => key),
    )) {
      // The write has succeeded: a key left behind here still reads as absent.
      await storage.removeMany(keys).catch(() => {});
    }
  }

  async function read<Value>(keys: string[]): Promise<(Value | null)[]> {
    const stored: Record<string, string | null> = {};
    for (const batch of inBatches(keys))
      Object.assign(stored, await storage.getMany(batch));
    return keys.map(key =>
      staged.has(key) ? staged.get(key) : JSON.parse(stored[key] || 'null'),
    );
  }

  return {
    stage(key, value) {
      staged.set(key, value);
    },
    flush: () => inTurn(write),
    read: keys => inTurn(() => read(keys)),
  };
}
