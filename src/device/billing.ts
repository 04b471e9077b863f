import type { PaidTier, StoreName } from '@sayslip/core';

export interface TierOffer {
  tier: PaidTier;
  /** The store's own price for a month, in the buyer's currency. */
  price: string;
}

export interface Purchase {
  /** The store's handle for finishing it. */
  id: string;
  /** What `POST /entitlements/verify` takes. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  store: StoreName;
  listTiers(): Promise<TierOffer[]>;
  /** Buys a tier, or moves the running subscription to it. Rejects when the store fails. */
  purchase(tier: PaidTier, accountId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, so only Restore calls it. */
  restore(): Promise<Purchase[]>;
  /** Live and unfinished purchases, without any prompt. */
  heldPurchases(): Promise<Purchase[]>;
  /** Purchases that arrive later: approved, renewed, or made outside the app. */
  watchPurchases(listener: (purchase: Purchase) => void): () => void;
  /** Only after the server has granted it. */
  finish(purchase: Purchase): Promise<void>;
  /** Opens the store's own page for changing or cancelling. */
  manage(): Promise<void>;
}
