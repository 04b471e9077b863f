import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { after, MINUTE } from '../../src/time';
import { callStore } from '../storesHttp';
import { statusesSchema, type Status } from './payloads';

export interface AppStoreKey {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Undefined when the App Store does not know the subscription. */
export async function fetchStatus(
  baseUrl: string,
  key: AppStoreKey,
  originalTransactionId: string,
  now: Date,
): Promise<Status | undefined> {
  const bearer = await new SignJWT({ bid: key.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId, typ: 'JWT' })
    .setIssuer(key.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(after(now, 10 * MINUTE))
    .sign(key.privateKey);
  const { ok, status, text } = await callStore(
    `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`,
    { headers: { authorization: `Bearer ${bearer}` } },
  );
  if (status === 404) return undefined;
  if (!ok) throw new Error(`The App Store answered ${status}.`);
  return statusesSchema
    .parse(JSON.parse(text))
    .find(each => each.originalTransactionId === originalTransactionId);
}
