import { Migrator, type Migration } from 'kysely';
import * as accounts from './migrations/001_accounts';
import * as drafts from './migrations/002_drafts';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_drafts': drafts,
};

/** Safe when several servers start together: the migrator holds an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
