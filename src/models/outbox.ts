import type { DeletedVersion } from '@sayslip/core';

export type Outgoing =
  | { kind: 'ticket' | 'photo' | 'profile'; id: string }
  | { kind: 'deletion'; id: string; version: DeletedVersion };

/** Something that the server has yet to receive. A later change to the same id replaces it. */
export type OutboxItem = Outgoing & {
  /** The server's reason, once it has refused this item. */
  refusal?: string;
};

export const PROFILE_ID = 'profile';
