import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { DraftTables } from '../drafts/tables';

export type Tables = AccountTables & AuthTables & DraftTables;

export type Database = Kysely<Tables>;
