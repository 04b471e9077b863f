import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Version } from './merge';

export interface TicketTables {
  /** Every write holds its account's row until it commits, so changes appear in the order of their count. */
  ticket_counters: {
    user_id: string;
    last_change: Generated<number>;
    highest_number: Generated<number>;
    /** The operator renews it after restoring a backup. */
    history: Generated<string>;
  };
  tickets: {
    user_id: string;
    id: string;
    /** The account's `last_change` when this row was last written. */
    change: number;
    /** A deleted ticket keeps the number that it had, which a customer may have seen. */
    number: number | null;
    deleted: boolean;
    image_ids: string[];
    body: JSONColumnType<Version>;
    bytes: GeneratedAlways<number>;
  };
}
