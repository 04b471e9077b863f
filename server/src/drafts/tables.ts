import type { Draft } from '@sayslip/core';
import type { Generated } from 'kysely';

export interface DraftTables {
  /** Not tied to a user, so that the month's count outlives a deleted account. */
  draft_attempts: {
    id: string;
    /** Keyed hashes of the address and the subscriptions that the attempt counts against. */
    holders: string[];
    started_at: Date;
    /** Set while the attempt holds a place in the allowance. */
    lease_ends_at: Date | null;
    counted: Generated<boolean>;
  };
  draft_replies: {
    user_id: string;
    idempotency_key: string;
    request_hash: string;
    attempt_id: string;
    draft: Draft | null;
    created_at: Date;
  };
}
