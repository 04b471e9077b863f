import { hash } from 'node:crypto';
import { quotaPeriod, type Draft, type DraftRequest } from '@sayslip/core';
import { sql } from 'kysely';
import type { Deps } from '../deps';
import { keyedHash } from '../hashes';
import { unauthorized } from '../http/errors';
import { after, before, DAY } from '../time';

/** Failed attempts cost the operator and not the user, so only this many may start beyond the allowance. */
export const SPARE_ATTEMPTS = { hourly: 20, daily: 50 } as const;
const REPLIES_KEPT = 35 * DAY;

export interface Drafter {
  userId: string;
  subscriptionKeys: string[];
}

export interface Attempt extends Drafter {
  id: string;
  request: DraftRequest;
  idempotencyKey: string | undefined;
  allowance: number;
}

export type Reservation = { used: number } & (
  | { outcome: 'reserved' | 'spent' | 'inFlight' | 'keyReused' | 'noAccount' }
  | { outcome: 'replayed'; kept_draft: Draft }
  | { outcome: 'rateLimited'; retry_at: Date }
);

function subscriptionHolders(
  { authSecret }: Deps,
  { subscriptionKeys }: Drafter,
): string[] {
  return subscriptionKeys.map(key =>
    keyedHash(authSecret, 'subscription', key),
  );
}

/** Takes `usedValues` as its first three parameters. */
const USED = `
  select count(*)::integer as used from draft_attempts
  where holders && (select $2::text[] || auth_subject from users where id = $1)
    and started_at >= $3 and counted`;

function usedValues(deps: Deps, drafter: Drafter): unknown[] {
  return [
    drafter.userId,
    subscriptionHolders(deps, drafter),
    quotaPeriod(deps.now()).start,
  ];
}

export async function draftsUsed(
  deps: Deps,
  drafter: Drafter,
): Promise<number> {
  const { rows } = await deps.pool.query(USED, usedValues(deps, drafter));
  return rows[0].used;
}

/** Holds a place in the allowance for `leaseMs`, or says why not. The rules are in the `reserve_draft` migration. */
export async function reserve(
  deps: Deps,
  attempt: Attempt,
  leaseMs: number,
): Promise<Reservation> {
  const { request, allowance } = attempt;
  const now = deps.now();
  const { rows } = await deps.pool.query({
    name: 'reserve draft',
    text: 'select * from reserve_draft($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)',
    values: [
      attempt.id,
      attempt.userId,
      subscriptionHolders(deps, attempt),
      attempt.idempotencyKey,
      hash('sha256', `${request.type} ${request.roughNote}`),
      allowance,
      allowance + SPARE_ATTEMPTS.hourly,
      allowance + SPARE_ATTEMPTS.daily,
      quotaPeriod(now).start,
      now,
      after(now, leaseMs),
    ],
  });
  return rows[0];
}

/**
 * Counts the draft, to the month in which it was reserved, and keeps it for replay, in one
 * statement. Returns the drafts used in the present month, or null if the lease was lost.
 */
export async function count(
  deps: Deps,
  attempt: Attempt,
  draft: Draft,
): Promise<number | null> {
  const { rows } = await deps.pool.query<{ used: number }>({
    name: 'count draft',
    text: `
      with settled as (
        update draft_attempts set counted = true, lease_ends_at = null
        where id = $4 and lease_ends_at > $5
        returning id, started_at
      ), kept as (
        update draft_replies set draft = $7 from settled
        where user_id = $1 and idempotency_key = $6 and attempt_id = settled.id
      )
      select (${USED}) + (started_at >= $3)::integer as used from settled`,
    values: [
      ...usedValues(deps, attempt),
      attempt.id,
      deps.now(),
      attempt.idempotencyKey,
      draft,
    ],
  });
  return rows[0]?.used ?? null;
}

/** What became of the latest attempt with this key. */
export async function attemptWithKey(
  { db, now }: Deps,
  userId: string,
  idempotencyKey: string,
): Promise<{ draft: Draft | null; inFlight: boolean }> {
  const row = await db
    .selectFrom('draft_replies')
    .leftJoin('draft_attempts', 'id', 'attempt_id')
    .select(['draft', 'lease_ends_at'])
    .where('user_id', '=', userId)
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  return {
    draft: row?.draft ?? null,
    inFlight: !!row?.lease_ends_at && row.lease_ends_at > now(),
  };
}

export async function release({ db }: Deps, { id }: Attempt): Promise<void> {
  await db
    .updateTable('draft_attempts')
    .set({ lease_ends_at: null })
    .where('id', '=', id)
    .execute();
}

/**
 * For the transaction that deletes an account: ends its drafts in flight, and ties its whole
 * count to its subscriptions, which may be restored under another address.
 */
export async function leaveCountBehind(
  deps: Deps,
  drafter: Drafter,
): Promise<void> {
  const { auth_subject } = await deps.db
    .selectFrom('users')
    .select('auth_subject')
    .where('id', '=', drafter.userId)
    .forUpdate()
    .executeTakeFirstOrThrow(unauthorized);
  const ours = sql.val([auth_subject, ...subscriptionHolders(deps, drafter)]);
  await deps.db
    .updateTable('draft_attempts')
    .set({
      holders: sql`array(select distinct unnest(holders || ${ours}::text[]))`,
      lease_ends_at: null,
    })
    .where('holders', '&&', ours)
    .execute();
}

export async function purgeDrafts({ db, now }: Deps): Promise<void> {
  await db
    .deleteFrom('draft_replies')
    .where('created_at', '<=', before(now(), REPLIES_KEPT))
    .execute();
  await db
    .deleteFrom('draft_attempts')
    .where('started_at', '<', quotaPeriod(now()).start)
    .where(row =>
      row('lease_ends_at', 'is', null).or('lease_ends_at', '<=', now()),
    )
    .execute();
}
