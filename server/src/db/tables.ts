import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { DraftTables } from '../drafts/tables';
import type { EntitlementTables } from '../entitlements/tables';
import type { PhotoTables } from '../photos/tables';
import type { TicketTables } from '../tickets/tables';

export type Tables = AccountTables &
  AuthTables &
  DraftTables &
  EntitlementTables &
  PhotoTables &
  TicketTables;

export type Database = Kysely<Tables>;
