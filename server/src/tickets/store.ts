import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { mayBeRenumbered, merge, type Merge, type Version } from './merge';
import { readRow, withTicketsLocked, writeRow, type Queryable } from './rows';

type Outcome = Pick<Merge, 'kept' | 'refused'>;

/** Merges with what is stored now. `write` answers false if that has changed in between. */
async function prepareMerge(
  client: Queryable,
  userId: string,
  incoming: Version,
): Promise<Merge & { write(): Promise<boolean> }> {
  const reading = await readRow(client, userId, incoming);
  const merged = merge(reading.stored, incoming);
  const needsFreeNumber = mayBeRenumbered(reading.stored, merged.kept);
  const kept =
    needsFreeNumber && reading.numberTaken
      ? { ...merged.kept, number: reading.highestNumber + 1 }
      : merged.kept;
  return {
    ...merged,
    kept,
    write: async () =>
      isDeepStrictEqual(kept, reading.stored) ||
      writeRow(client, userId, kept, { reading, needsFreeNumber }),
  };
}

async function storeWithCopies(
  client: Queryable,
  userId: string,
  incoming: Version,
): Promise<Outcome> {
  const merged = await prepareMerge(client, userId, incoming);
  await merged.write();
  // A copy that lost at its own id has nowhere further to go.
  if (merged.copy && merged.copy.id !== incoming.id) {
    await storeWithCopies(client, userId, merged.copy);
  }
  return merged;
}

/** Most calls change one row that nobody else is changing, which takes no transaction. */
export async function storeVersion(
  pool: Pool,
  userId: string,
  incoming: Version,
): Promise<Outcome> {
  const merged = await prepareMerge(pool, userId, incoming);
  if (!merged.copy && (await merged.write())) return merged;
  return withTicketsLocked(pool, userId, client =>
    storeWithCopies(client, userId, incoming),
  );
}
