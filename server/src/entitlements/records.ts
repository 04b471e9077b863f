import { createHash } from 'node:crypto';
import { idSchema, type StoreName } from '@sayslip/core';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { Context } from './context';
import { nextCheck } from './rules';
import type { Subscription } from './store';
import type { SubscriptionRow } from './tables';

export interface Reading {
  store: StoreName;
  readNumber: string;
  subscription: Subscription;
}

/** Account ids, best claim first. A store may hand back anything in place of one. */
export type Claimants = (string | null | undefined)[];

export async function nextReadNumber(db: Database): Promise<string> {
  const { number } = await db
    .selectNoFrom(sql<string>`nextval('store_reads')`.as('number'))
    .executeTakeFirstOrThrow();
  return number;
}

/** One list for each id, in their order. */
export async function rowsOfUsers(
  db: Database,
  userIds: readonly string[],
): Promise<SubscriptionRow[][]> {
  const rows = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('user_id', 'in', userIds)
    .execute();
  return userIds.map(id => rows.filter(row => row.user_id === id));
}

/** The rows that exist for its id and its previous id. */
export function rowsOfSubscription(
  db: Database,
  { store, subscription }: Reading,
): Promise<SubscriptionRow[]> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', store)
    .where('id', 'in', idsOf(subscription))
    .execute();
}

/** Does nothing if the row has been read again or replaced in the meantime. */
export async function amendRow(
  db: Database,
  { store, id, state, read_number }: SubscriptionRow,
  changes: Partial<Pick<SubscriptionRow, 'state' | 'check_at'>>,
): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set(changes)
    .where(row => row.and({ store, id, state, read_number }))
    .execute();
}

function idsOf({ id, previousId }: Subscription): string[] {
  return previousId ? [id, previousId] : [id];
}

function keyOf(store: StoreName, id: string): string {
  return createHash('sha256').update(`${store}:${id}`).digest('base64url');
}

/** The account can't then be deleted until the transaction ends. */
async function firstExistingAccount(
  db: Database,
  claimants: Claimants,
): Promise<string | null> {
  const ids = claimants.flatMap(id => idSchema.safeParse(id).data ?? []);
  if (ids.length === 0) return null;
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .forKeyShare()
    .execute();
  return ids.find(id => users.some(user => user.id === id)) ?? null;
}

/**
 * Stores a reading and returns its owner: the account that last paid for it, else the
 * one that has it already, else a claimant. With no such account nothing is stored.
 */
export function saveReading(
  { db, now }: Context,
  reading: Reading,
  claimants: Claimants,
): Promise<string | null> {
  const { store, readNumber, subscription } = reading;
  const { id, previousId } = subscription;
  const ownKeys = idsOf(subscription).map(each => keyOf(store, each));

  return db.transaction().execute(async trx => {
    // The rows may not exist yet, so there is nothing else to lock.
    for (const key of ownKeys.toSorted()) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
        trx,
      );
    }
    const rows = await rowsOfSubscription(trx, reading);
    const known = rows.find(row => row.id === id);
    const previous = rows.find(row => row.id === previousId);
    if (known?.state === 'replaced') return known.user_id;
    if (known && BigInt(known.read_number) > BigInt(readNumber)) {
      return known.user_id;
    }

    const owner = await firstExistingAccount(trx, [
      subscription.accountId,
      known?.user_id,
      previous?.user_id,
      ...claimants,
    ]);
    if (!owner) return null;

    const standing = {
      user_id: owner,
      keys: [...new Set([...ownKeys, ...rows.flatMap(row => row.keys)])],
      state: subscription.state,
      tier: subscription.tier,
      next_tier: subscription.nextTier,
      expires_at: subscription.expiresAt,
      read_number: readNumber,
      check_at: nextCheck(subscription, now()),
    };
    await trx
      .insertInto('subscriptions')
      .values({ store, id, ...standing })
      .onConflict(row => row.columns(['store', 'id']).doUpdateSet(standing))
      .execute();

    if (previousId && subscription.state === 'live') {
      const retired = { state: 'replaced', check_at: null } as const;
      const keys = [keyOf(store, previousId)];
      await trx
        .insertInto('subscriptions')
        .values({ store, id: previousId, user_id: owner, keys, ...retired })
        .onConflict(row => row.columns(['store', 'id']).doUpdateSet(retired))
        .execute();
    }
    return owner;
  });
}
