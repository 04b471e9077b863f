import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@sayslip/core';
import { readUser } from '../accounts/users';
import type { Database } from '../db/tables';
import type { Deps } from '../deps';
import { keyedHash } from '../hashes';
import { unauthorized } from '../http/errors';
import { after, before, DAY, MINUTE } from '../time';
import { authSubjectOf } from './codes';

const IDLE_LIFE = 90 * DAY;
const WHOLE_LIFE = 365 * DAY;
/** Refreshes that were sent together may arrive this far apart. */
const REPEAT_WINDOW = MINUTE;

type TokenPair = Omit<Session, 'user'>;

export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** The same seed gives the same pair, so a repeated refresh is answered without keeping any token. */
function pairFrom(authSecret: string, seed: string): TokenPair {
  return {
    token: keyedHash(authSecret, 'session token', seed),
    refreshToken: keyedHash(authSecret, 'refresh token', seed),
  };
}

async function issuePair(
  db: Database,
  pair: TokenPair,
  row: { session_id: string; generation: number; issued_at: Date },
): Promise<void> {
  const issued = {
    token_hash: tokenHash(pair.token),
    refresh_hash: tokenHash(pair.refreshToken),
    issued_at: row.issued_at,
  };
  await db
    .insertInto('session_tokens')
    .values({ ...row, ...issued })
    .onConflict(conflict =>
      conflict
        .columns(['session_id', 'generation'])
        .doUpdateSet(issued)
        .where('session_tokens.used', '=', false),
    )
    .execute();
}

/** Makes the account on its first sign-in. */
export function startSession(
  { db, now, authSecret }: Deps,
  email: string,
): Promise<Session> {
  return db.transaction().execute(async trx => {
    const user = await trx
      .insertInto('users')
      .values({
        email,
        auth_subject: authSubjectOf(authSecret, email),
        created_at: now(),
      })
      .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const session = await trx
      .insertInto('sessions')
      .values({
        user_id: user.id,
        started_at: now(),
        expires_at: after(now(), IDLE_LIFE),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const pair = pairFrom(authSecret, randomBytes(32).toString('hex'));
    await issuePair(trx, pair, {
      session_id: session.id,
      generation: 0,
      issued_at: now(),
    });
    return { ...pair, user: await readUser(trx, user.id) };
  });
}

/**
 * Swaps a refresh token for the next pair. It may be sent again if the reply was lost or
 * two refreshes crossed. Any other reuse means that it was copied, and ends the session.
 */
export async function refreshSession(
  { db, now, authSecret }: Deps,
  refreshToken: string,
): Promise<Session> {
  const refreshed = await db.transaction().execute(async trx => {
    const session = await trx
      .selectFrom('session_tokens')
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select(['id', 'user_id', 'generation'])
      .where('refresh_hash', '=', tokenHash(refreshToken))
      .where('expires_at', '>', now())
      .where('started_at', '>', before(now(), WHOLE_LIFE))
      .forUpdate('sessions')
      .executeTakeFirstOrThrow(unauthorized);
    const [next, ...later] = await trx
      .selectFrom('session_tokens')
      .select(['used', 'issued_at'])
      .where('session_id', '=', session.id)
      .where('generation', '>', session.generation)
      .limit(2)
      .execute();
    const arrivedLongAgo =
      next?.used && next.issued_at < before(now(), REPEAT_WINDOW);
    if (later.length > 0 || arrivedLongAgo) {
      await endSession(trx, session.id);
      return null;
    }

    const pair = pairFrom(authSecret, refreshToken);
    await issuePair(trx, pair, {
      session_id: session.id,
      generation: session.generation + 1,
      issued_at: now(),
    });
    await trx
      .updateTable('sessions')
      .set({ expires_at: after(now(), IDLE_LIFE) })
      .where('id', '=', session.id)
      .execute();
    return { ...pair, user: await readUser(trx, session.user_id) };
  });
  if (!refreshed) throw unauthorized();
  return refreshed;
}

export async function endSession(db: Database, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function purgeSessions({ db, now }: Deps): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', now()).execute();
}
