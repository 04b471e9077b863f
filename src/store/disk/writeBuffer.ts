import type { KeyValueStore } from '../../device';
import { createTurns } from '../../models/turns';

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

export function createWriteBuffer(storage: KeyValueStore): WriteBuffer {
  const staged = new Map<string, unknown>();
  // A write takes what is staged when its turn comes, and a read must not overlap one.
  const inTurn = createTurns();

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
    const removed = entries
      .filter(([, value]) => value === null)
      .map(([key]) => key);
    // The write has succeeded: a key left behind here still reads as absent.
    if (removed.length > 0) await storage.removeMany(removed).catch(() => {});
  }

  async function read<Value>(keys: string[]): Promise<(Value | null)[]> {
    const stored = await storage.getMany(keys);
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
