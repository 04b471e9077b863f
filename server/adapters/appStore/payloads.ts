import { tierOfProduct } from '@sayslip/core';
import { z } from 'zod';
import type {
  Subscription,
  SubscriptionState,
} from '../../src/entitlements/store';

/** App Review buys in the sandbox against the production server, so both count. */
export const environmentSchema = z.enum(['Production', 'Sandbox']);

export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  type: z.literal('Auto-Renewable Subscription'),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().nullish(),
  isUpgraded: z.boolean().nullish(),
  appAccountToken: z.string().nullish(),
});

export const renewalSchema = z.object({
  autoRenewStatus: z.number().nullish(),
  autoRenewProductId: z.string().nullish(),
  gracePeriodExpiresDate: z.number().nullish(),
});

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const statusesSchema = z
  .object({
    data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
  })
  .transform(({ data }) => data.flatMap(group => group.lastTransactions));

export const notificationSchema = z.object({
  data: z
    .object({
      bundleId: z.string(),
      environment: environmentSchema,
      appAppleId: z.number().nullish(),
      signedTransactionInfo: z.string().nullish(),
    })
    .nullish(),
});

export type Environment = z.infer<typeof environmentSchema>;
export type Status = z.infer<typeof statusSchema>;
export type Transaction = z.infer<typeof transactionSchema> &
  Pick<Subscription, 'id' | 'tier'>;

const STATES: Record<number, SubscriptionState> = {
  1: 'live',
  2: 'ended',
  3: 'held', // billing retry
  4: 'live', // grace period
  5: 'ended', // refunded or revoked
};

export function subscriptionOf(
  status: number,
  transaction: Transaction,
  renewal: z.infer<typeof renewalSchema>,
): Subscription {
  const { id, tier, expiresDate, revocationDate } = transaction;
  const state = revocationDate ? 'ended' : STATES[status];
  if (!state) throw new Error(`The App Store's status ${status} is unknown.`);
  const renewsAs = tierOfProduct(renewal.autoRenewProductId ?? '') ?? tier;
  return {
    id,
    state,
    tier,
    nextTier: renewal.autoRenewStatus === 0 ? 'free' : renewsAs,
    expiresAt: new Date(
      Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0),
    ),
    accountId: transaction.appAccountToken ?? null,
  };
}
