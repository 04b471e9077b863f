import { Migrator, type Migration } from 'kysely';
import * as accounts from './migrations/001_accounts';
import * as drafts from './migrations/002_drafts';
import * as entitlements from './migrations/003_entitlements';
import * as tickets from './migrations/004_tickets';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_drafts': drafts,
  '003_entitlements': entitlements,
  '004_tickets': tickets,
};

/** Safe when several servers start together: the migrator holds an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
