import { productIdOf } from '@sayslip/core';
import {
  InvalidReceipt,
  type Store,
  type Subscription,
} from '../../src/entitlements/store';
import { callStore, type StoreReply } from '../storesHttp';
import { createAccessTokens, type ServiceAccount } from './accessTokens';
import { purchaseSchema, subscriptionOf } from './purchase';

// A token goes into a URL's path, where ".." would survive escaping.
const PURCHASE_TOKEN = /^(?!\.)[!-~]{1,2000}$/;

export interface GooglePlayOptions extends ServiceAccount {
  packageName: string;
  apiUrl: string;
  now(): Date;
}

export function createGooglePlay(options: GooglePlayOptions): Store {
  const { apiUrl, packageName, now } = options;
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const accessTokens = createAccessTokens(options, now);

  async function call(path: string, body?: object): Promise<StoreReply> {
    const reply = await callStore(purchases + path, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${await accessTokens.get()}`,
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    if (reply.status === 401) accessTokens.discard();
    return reply;
  }

  async function acknowledge({ id, tier }: Subscription): Promise<void> {
    const { ok, status } = await call(
      `/subscriptions/${productIdOf(tier)}/tokens/${encodeURIComponent(id)}:acknowledge`,
      {},
    );
    if (!ok) throw new Error(`Google Play answered ${status}.`);
  }

  async function read(token: string): Promise<Subscription | null> {
    if (!PURCHASE_TOKEN.test(token)) {
      throw new InvalidReceipt('This is not a Google Play purchase token.');
    }
    const { ok, status, text } = await call(
      `/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
    );
    if (status === 410) return null;
    if (status === 400 || status === 404) {
      throw new InvalidReceipt('Google Play has no such Sayslip purchase.');
    }
    if (!ok) throw new Error(`Google Play answered ${status}.`);

    const purchase = purchaseSchema.parse(JSON.parse(text));
    const subscription = subscriptionOf(token, purchase, now());
    const unacknowledged =
      subscription.state === 'live' &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return unacknowledged
      ? { ...subscription, acknowledge: () => acknowledge(subscription) }
      : subscription;
  }

  return { read, readReceipt: read };
}
