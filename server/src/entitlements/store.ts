import type { PaidTier, StoreName, Tier } from '@sayslip/core';

export type SubscriptionState =
  /** Paid up, or in the store's grace period. */
  | 'live'
  /** Paused or waiting on a failed payment; it can come back. */
  | 'held'
  /** Expired or refunded. */
  | 'ended'
  /** Ordered and not yet paid for. */
  | 'pending'
  /** Ordered and never paid for. */
  | 'abandoned';

/** How a subscription stands now, in its store's own word. */
export interface Subscription {
  /** What `Store.read` takes. Renewals keep it. */
  id: string;
  state: SubscriptionState;
  tier: PaidTier;
  /** What it renews as; free if it won't. */
  nextTier: Tier;
  expiresAt: Date | null;
  /** The account that the app named at the latest purchase. */
  accountId: string | null;
  /** The id that it had before a plan change or a resubscription. */
  previousId?: string;
  /** Set while the store waits for word that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

/** Any rejection but `InvalidReceipt` means that the store gave no usable answer. */
export interface Store {
  /** Null for a genuine receipt that ended so long ago that the store has forgotten it. */
  readReceipt(receipt: string): Promise<Subscription | null>;
  /** Null once the store has forgotten it. */
  read(id: string): Promise<Subscription | null>;
  /** Null for a notification about no subscription. */
  readNotification?(signedPayload: string): Promise<Subscription | null>;
}

export type Stores = Partial<Record<StoreName, Store>>;

/** Forged, altered, or for another app or product. */
export class InvalidReceipt extends Error {}
