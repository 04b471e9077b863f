import {
  MONTHLY_DRAFTS,
  PAID_TIERS,
  productIdOf,
  tierOfProduct,
  type PaidTier,
  type StoreName,
} from '@sayslip/core';
import type { Billing, Purchase, PurchaseResult } from '../src/device';
import type {
  Spec,
  StoreOutcome,
  StorePurchase,
} from './specs/NativeSayslipBilling';

const purchaseOf = ({ id, receipt }: StorePurchase): Purchase => ({
  id,
  receipt,
});

const ours = (purchases: StorePurchase[]): Purchase[] =>
  purchases.filter(({ productId }) => tierOfProduct(productId)).map(purchaseOf);

const draftsOf = ({ productId }: StorePurchase): number =>
  MONTHLY_DRAFTS[tierOfProduct(productId) ?? 'free'];

function resultOf({ status, purchase }: StoreOutcome): PurchaseResult {
  if (status !== 'purchased') return { status };
  if (!purchase) throw new Error('The store gave no receipt.');
  return { status, purchase: purchaseOf(purchase) };
}

export function createBilling(native: Spec, store: StoreName): Billing {
  /** Unless it is told what to replace, Google Play sells a second subscription beside the first. */
  async function subscriptionToReplace() {
    const held = store === 'google' ? await native.heldPurchases() : [];
    return held
      .filter(({ productId }) => tierOfProduct(productId))
      .sort((a, b) => draftsOf(b) - draftsOf(a))[0];
  }

  async function buy(tier: PaidTier, accountId: string): Promise<StoreOutcome> {
    const productId = productIdOf(tier);
    const running = await subscriptionToReplace();
    if (!running)
      return native.purchase(productId, accountId, null, null, false);
    // Paid for already, so all that is missing is the server's word.
    if (running.productId === productId)
      return { status: 'purchased', purchase: running };
    const isDowngrade = MONTHLY_DRAFTS[tier] < draftsOf(running);
    return native.purchase(
      productId,
      accountId,
      running.id,
      running.productId,
      isDowngrade,
    );
  }

  return {
    store,
    async listTiers() {
      const products = await native.listProducts(PAID_TIERS.map(productIdOf));
      const offers = PAID_TIERS.flatMap(tier =>
        products
          .filter(({ productId }) => productId === productIdOf(tier))
          .map(({ price }) => ({ tier, price })),
      );
      // The stores answer with an empty list, not an error, when they can't sell to this buyer.
      if (offers.length === 0) throw new Error('The store offers no plans.');
      return offers;
    },
    purchase: (tier, accountId) => buy(tier, accountId).then(resultOf),
    restore: () => native.restore().then(ours),
    heldPurchases: () => native.heldPurchases().then(ours),
    watchPurchases(listener) {
      const subscription = native.onPurchase(arrived =>
        ours([arrived]).forEach(purchase => listener(purchase)),
      );
      return () => subscription.remove();
    },
    finish: ({ id }) => native.finish(id),
    manage: () => native.manage(),
  };
}
