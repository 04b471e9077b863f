import { BLANK_PROFILE, type Profile } from '@sayslip/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/tables';

export async function readProfile(
  db: Database,
  userId: string,
): Promise<Profile> {
  const row = await db
    .selectFrom('profiles')
    .select('profile')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.profile ?? BLANK_PROFILE;
}

/** The content breaks a tie, so the winner does not depend on which device was first. */
function rank(column: string): RawBuilder<unknown> {
  const profile = sql.ref(column);
  return sql`((${profile} ->> 'updatedAt') collate "C", ${profile})`;
}

/** Keeps and returns the later of the stored profile and this one. */
export async function mergeProfile(
  db: Database,
  userId: string,
  incoming: Profile,
): Promise<Profile> {
  const profile = JSON.stringify(incoming);
  await db
    .insertInto('profiles')
    .values({ user_id: userId, profile })
    .onConflict(conflict =>
      conflict
        .column('user_id')
        .doUpdateSet({ profile })
        .where(rank('excluded.profile'), '>', rank('profiles.profile')),
    )
    .execute();
  return readProfile(db, userId);
}
