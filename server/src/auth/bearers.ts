import { batched } from '../db/batched';
import type { Deps } from '../deps';
import { unauthorized } from '../http/errors';
import { before, MINUTE } from '../time';
import { tokenHash } from './sessions';

const TOKEN_LIFE = 15 * MINUTE;

interface Bearer {
  userId: string;
  sessionId: string;
}

/** Runs before every signed-in request, so it is one prepared statement after a token's first use. */
export function createBearerCheck({
  db,
  pool,
  now,
}: Deps): (token: string) => Promise<Bearer> {
  const find = batched(async hashes => {
    const { rows } = await pool.query<Bearer & { hash: string; used: boolean }>(
      {
        name: 'bearers',
        // The subselects hide their values, so PostgreSQL keeps one plan for any number of tokens.
        text: `
        select token_hash as hash, session_id as "sessionId", used,
          (select user_id from sessions where id = session_id) as "userId"
        from session_tokens
        where token_hash = any((select $1::text[])::text[])
          and issued_at > (select $2::timestamptz)`,
        values: [hashes, before(now(), TOKEN_LIFE)],
      },
    );
    return hashes.map(hash => rows.find(row => row.hash === hash));
  });

  return async token => {
    const bearer = await find(tokenHash(token));
    if (!bearer) throw unauthorized();
    if (!bearer.used) {
      await db
        .updateTable('session_tokens')
        .set({ used: true })
        .where('token_hash', '=', bearer.hash)
        .execute();
    }
    return bearer;
  };
}
