import { imageIdsOf } from '@sayslip/core';
import type { Pool } from 'pg';
import { unauthorized } from '../http/errors';
import type { Version } from './merge';

export type Queryable = Pick<Pool, 'query'>;

/** What a merge needs to know, as it stood at one moment. */
export interface Reading {
  stored: Version | null;
  change: number | null;
  lastChange: number;
  highestNumber: number;
  /** Another ticket has the incoming version's number. */
  numberTaken: boolean;
}

// Deleting an account locks its user and then its counter. The other order would deadlock with it.
const HELD_USER = 'users where id = $1 for key share';

const numberOf = (version: Version): number | null =>
  version.status === 'deleted' ? null : version.number;

export async function readRow(
  client: Queryable,
  userId: string,
  incoming: Version,
): Promise<Reading> {
  const { rows } = await client.query<Reading>({
    name: 'read ticket',
    text: `
      select body as stored, change,
        coalesce(last_change, 0) as "lastChange",
        coalesce(highest_number, 0) as "highestNumber",
        exists (
          select from tickets where user_id = $1 and number = $3 and id <> $2
        ) as "numberTaken"
      from (select $1::uuid as user_id, $2::uuid as id) wanted
        left join ticket_counters using (user_id)
        left join tickets using (user_id, id)`,
    values: [userId, incoming.id, numberOf(incoming)],
  });
  return rows[0]!;
}

/**
 * False, storing nothing, if `reading` is out of date: the row has changed since,
 * or the number has to be free and may have been taken since.
 */
export async function writeRow(
  client: Queryable,
  userId: string,
  version: Version,
  { reading, needsFreeNumber }: { reading: Reading; needsFreeNumber: boolean },
): Promise<boolean> {
  const deleted = version.status === 'deleted';
  const { rowCount } = await client.query({
    name: 'write ticket',
    text: `
      with counted as (
        insert into ticket_counters as counter
        select id, 1, coalesce($3, 0) from ${HELD_USER}
        on conflict (user_id) do update set
          last_change = counter.last_change + 1,
          highest_number = greatest(counter.highest_number, $3)
        where not $7 or counter.last_change = $8 or counter.highest_number < $3
        returning last_change
      )
      insert into tickets (user_id, id, number, deleted, image_ids, body, change)
      select $1, $2, $3, $4, $5, $6, last_change from counted
      on conflict (user_id, id) do update set
        number = coalesce(excluded.number, tickets.number),
        deleted = excluded.deleted,
        image_ids = excluded.image_ids,
        body = excluded.body,
        change = excluded.change
      where tickets.change = $9`,
    values: [
      userId,
      version.id,
      numberOf(version),
      deleted,
      deleted ? [] : imageIdsOf(version),
      JSON.stringify(version),
      needsFreeNumber,
      reading.lastChange,
      reading.change,
    ],
  });
  return rowCount === 1;
}

/** Runs `work` in a transaction during which nothing else writes this account's tickets. */
export async function withTicketsLocked<Result>(
  pool: Pool,
  userId: string,
  work: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const { rowCount } = await client.query({
      name: 'lock tickets',
      text: `insert into ticket_counters as counter select id from ${HELD_USER}
             on conflict (user_id) do update set last_change = counter.last_change`,
      values: [userId],
    });
    if (rowCount === 0) throw unauthorized();
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when the connection is what failed.
    client.release(true);
    throw error;
  }
}
