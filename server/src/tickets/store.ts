import { isDeepStrictEqual } from 'node:util';
import { LIMITS, nextTicketNumber } from '@sayslip/core';
import type { Pool } from 'pg';
import { ApiError } from '../http/errors';
import {
  mayBeRenumbered,
  merge,
  outline,
  type Merge,
  type Version,
} from './merge';
import { readRow, withTicketsLocked, writeRow, type Queryable } from './rows';

type Outcome = Pick<Merge, 'kept' | 'refused'>;

/** Two valid versions can add up to one that phones would refuse, with its whole page of changes. */
function refuseIfOvergrown(kept: Version): void {
  const { photoIds, removedPhotoIds } = outline(kept);
  const { mergedPhotos, removedPhotos } = LIMITS;
  if (
    photoIds.length > mergedPhotos ||
    removedPhotoIds.length > removedPhotos
  ) {
    const message = `photos: a merged ticket holds at most ${mergedPhotos}, and ${removedPhotos} removed ones`;
    throw new ApiError(400, 'invalid_request', message);
  }
}

/** Merges with what is stored now. `write` answers false if that has changed in between. */
async function prepareMerge(
  client: Queryable,
  userId: string,
  incoming: Version,
): Promise<Merge & { write(): Promise<boolean> }> {
  const reading = await readRow(client, userId, incoming);
  const merged = merge(reading.stored, incoming);
  refuseIfOvergrown(merged.kept);
  const needsFreeNumber = mayBeRenumbered(reading.stored, merged.kept);
  const kept =
    needsFreeNumber && reading.numberTaken
      ? { ...merged.kept, number: nextTicketNumber(reading.highestNumber) }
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
