import type { StoreName, Tier } from '@sayslip/core';
import type { Generated, Selectable } from 'kysely';
import type { SubscriptionState } from './store';

export interface EntitlementTables {
  subscriptions: {
    store: StoreName;
    id: string;
    user_id: string;
    /** Hashes of this id and of each id that the subscription had before. */
    keys: string[];
    /** `replaced`: it goes on under a newer id. `forgotten`: the store no longer answers for it. */
    state: SubscriptionState | 'replaced' | 'forgotten';
    tier: Generated<Tier>;
    next_tier: Generated<Tier>;
    expires_at: Date | null;
    /** Drawn before the store was asked, so that a slow answer can't overwrite a newer one. */
    read_number: Generated<string>;
    /** When to ask the store again; null once nothing can change. */
    check_at: Date | null;
    /** Keeps other processes' upkeep away from the row. */
    claimed_until: Generated<Date>;
  };
}

export type SubscriptionRow = Selectable<EntitlementTables['subscriptions']>;
