import type { Account } from '@sayslip/core';

export interface SavedAccount extends Pick<Account, 'user' | 'profile'> {
  /** Null until the server has first been heard from. */
  plan: Pick<Account, 'entitlement' | 'usage' | 'aiProvider'> | null;
  /** The AI provider that the user agreed to send notes to. */
  consentedProvider: string | null;
  /** Set from asking for the account's deletion until the server says that it still exists. */
  deletionAsked?: boolean;
}
