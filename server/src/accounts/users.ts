import type { User } from '@sayslip/core';
import type { Database } from '../db/tables';
import { unauthorized } from '../http/errors';

export async function readUser(db: Database, id: string): Promise<User> {
  const { email, created_at } = await db
    .selectFrom('users')
    .select(['email', 'created_at'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unauthorized);
  return { id, email, createdAt: created_at.toISOString() };
}
