import { tierOfProduct } from '@sayslip/core';
import { z } from 'zod';
import {
  InvalidReceipt,
  type Subscription,
  type SubscriptionState,
} from '../../src/entitlements/store';

const accountSchema = z
  .object({ obfuscatedExternalAccountId: z.string().nullish() })
  .nullish();

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).nullish(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().nullish() })
    .nullish(),
  deferredItemReplacement: z.object({ productId: z.string() }).nullish(),
});

export const purchaseSchema = z.object({
  subscriptionState: z.string().default('SUBSCRIPTION_STATE_UNSPECIFIED'),
  acknowledgementState: z.string().nullish(),
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema,
      expiredPurchaseToken: z.string().nullish(),
    })
    .nullish(),
});

function stateOf(playState: string, paidUp: boolean): SubscriptionState {
  switch (playState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'live';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return paidUp ? 'live' : 'ended';
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return 'held';
    case 'SUBSCRIPTION_STATE_EXPIRED':
      return 'ended';
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'abandoned';
    default:
      // Also a state that we don't know: it grants nothing, replaces nothing and is read again.
      return 'pending';
  }
}

export function subscriptionOf(
  token: string,
  purchase: z.infer<typeof purchaseSchema>,
  now: Date,
): Subscription {
  const { subscriptionState, lineItems } = purchase;
  // A deferred downgrade lists both products for good. The one that runs longest is in force.
  const [item] = lineItems.toSorted(
    (a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0),
  );
  const tier = item && tierOfProduct(item.productId);
  if (!tier) throw new InvalidReceipt('This is not for a Sayslip plan.');

  const replacement = item.deferredItemReplacement?.productId;
  const renews =
    subscriptionState !== 'SUBSCRIPTION_STATE_CANCELED' &&
    (replacement || item.autoRenewingPlan?.autoRenewEnabled);
  const lapsed = purchase.outOfAppPurchaseContext;
  const account =
    purchase.externalAccountIdentifiers ??
    lapsed?.expiredExternalAccountIdentifiers;
  return {
    id: token,
    state: stateOf(subscriptionState, (item.expiryTime ?? 0) > now.getTime()),
    tier,
    nextTier: renews ? (tierOfProduct(replacement ?? '') ?? tier) : 'free',
    expiresAt: item.expiryTime ? new Date(item.expiryTime) : null,
    accountId: account?.obfuscatedExternalAccountId ?? null,
    previousId:
      purchase.linkedPurchaseToken ?? lapsed?.expiredPurchaseToken ?? undefined,
  };
}
