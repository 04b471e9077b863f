import { tierOfProduct } from '@sayslip/core';
import {
  InvalidReceipt,
  type Store,
  type Subscription,
} from '../../src/entitlements/store';
import {
  environmentSchema,
  notificationSchema,
  renewalSchema,
  subscriptionOf,
  transactionSchema,
  type Environment,
  type Transaction,
} from './payloads';
import { openSigned, signingKeysUnder } from './signature';
import { fetchStatus, type AppStoreKey } from './statuses';

export interface AppStoreOptions extends AppStoreKey {
  /** The app's number in App Store Connect. */
  appId: number;
  urls: Record<Environment, string>;
  /** In PEM. Everything signed must lead to it. */
  rootCertificate: string;
  now(): Date;
}

export function createAppStore(options: AppStoreOptions): Store {
  const { bundleId, appId, urls, now } = options;
  const keys = signingKeysUnder(options.rootCertificate);
  const open = (jws: string): Promise<unknown> => openSigned(jws, keys, now());

  async function openTransaction(jws: string): Promise<Transaction> {
    const fields = transactionSchema.safeParse(await open(jws)).data;
    const tier =
      fields?.bundleId === bundleId && tierOfProduct(fields.productId);
    if (!tier) throw new InvalidReceipt('This is not for a Sayslip plan.');
    const id = `${fields.environment}:${fields.originalTransactionId}`;
    return { ...fields, id, tier };
  }

  async function latest(
    id: string,
  ): Promise<(Subscription & { purchaseDate: number }) | null> {
    const [environment, originalTransactionId = ''] = id.split(':');
    const url = urls[environmentSchema.parse(environment)];
    const found = await fetchStatus(url, options, originalTransactionId, now());
    if (!found) return null;
    const [transaction, renewal] = await Promise.all([
      openTransaction(found.signedTransactionInfo),
      open(found.signedRenewalInfo).then(renewalSchema.parse),
    ]).catch(cause => {
      // No fault of the buyer's receipt, so it must not be refused for good.
      throw new Error("The App Store's answer does not verify.", { cause });
    });
    if (transaction.id !== id || transaction.isUpgraded) {
      throw new Error('The App Store did not give the current transaction.');
    }
    return {
      ...subscriptionOf(found.status, transaction, renewal),
      purchaseDate: transaction.purchaseDate,
    };
  }

  /** A receipt still verifies after a refund, so it only says which subscription to ask about. */
  async function readReceipt(receipt: string): Promise<Subscription | null> {
    const { id, purchaseDate, expiresDate } = await openTransaction(receipt);
    const subscription = await latest(id);
    const listed = subscription && subscription.purchaseDate >= purchaseDate;
    // Answering from a status that lags would have the app finish a purchase that got nothing.
    if (!listed && expiresDate > now().getTime()) {
      throw new Error('The App Store does not list this purchase yet.');
    }
    return subscription;
  }

  return {
    readReceipt,

    async read(id) {
      const subscription = await latest(id);
      // Apple keeps subscriptions for good, so a missing one is a fault and not an ending.
      if (!subscription) throw new Error('The App Store lost a subscription.');
      return subscription;
    },

    async readNotification(signedPayload) {
      const parsed = notificationSchema.safeParse(await open(signedPayload));
      const about = parsed.data?.data;
      if (parsed.success && !about) return null;
      const ours =
        about?.bundleId === bundleId &&
        (about.environment === 'Sandbox' || about.appAppleId === appId);
      if (!ours) throw new InvalidReceipt('This is not for Sayslip.');
      const receipt = about.signedTransactionInfo;
      return receipt ? readReceipt(receipt) : null;
    },
  };
}
