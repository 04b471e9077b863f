import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { productIdOf, type PaidTier } from '@sayslip/core';
import { jwtVerify } from 'jose';
import { createAppStore } from '../../../server/adapters/appStore';
import { DAY } from '../../../server/src/time';
import { makeChain } from './certificates';
import { PERIOD, startScriptedServer } from './scriptedServer';

const APP = {
  bundleId: 'com.sayslip',
  appId: 1234567890,
  issuerId: 'test-issuer',
  keyId: 'TESTKEY123',
};
const STATUS = { active: 1, expired: 2, retry: 3, grace: 4, revoked: 5 };

/** An App Store on a local port, and the real adapter pointed at it. */
export async function startAppStore(now: () => Date) {
  const chain = await makeChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const statuses = new Map<string, () => Promise<object>>();
  let lastId = 2_000_000_000;

  const sign = (payload: object) =>
    chain.sign({ signedDate: now().getTime(), ...payload });

  async function isOurKey(bearer: string) {
    const { payload, protectedHeader } = await jwtVerify(
      bearer,
      apiKey.publicKey,
      {
        typ: 'JWT',
        issuer: APP.issuerId,
        audience: 'appstoreconnect-v1',
        currentDate: now(),
      },
    );
    return (
      payload.bid === APP.bundleId &&
      protectedHeader.kid === APP.keyId &&
      payload.exp! - payload.iat! <= 3600
    );
  }

  const server = await startScriptedServer(async ({ path, bearer }) => {
    if (!(await isOurKey(bearer).catch(() => false))) return [401];
    const status = await statuses.get(path)?.();
    if (!status) return [404, { errorCode: 4040010 }];
    const unrelated = { ...status, originalTransactionId: '1', status: 2 };
    return [200, { data: [{ lastTransactions: [unrelated, status] }] }];
  });

  function notification(notificationType: string, data?: object) {
    return sign({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      data: data && {
        bundleId: APP.bundleId,
        appAppleId: APP.appId,
        environment: 'Production',
        ...data,
      },
    });
  }

  function buy(tier: PaidTier, accountId?: string, environment = 'Production') {
    const id = String(++lastId);
    const path = `/${environment}/inApps/v1/subscriptions/${id}`;
    const shared = { originalTransactionId: id, environment };
    let status, transaction, renewal;

    function charge(productId: string, appAccountToken?: string) {
      status = STATUS.active;
      transaction = {
        ...shared,
        transactionId: String(++lastId),
        bundleId: APP.bundleId,
        type: 'Auto-Renewable Subscription',
        productId,
        appAccountToken,
        purchaseDate: now().getTime(),
        expiresDate: now().getTime() + PERIOD,
      };
      renewal = {
        ...shared,
        autoRenewStatus: 1,
        autoRenewProductId: productId,
      };
    }

    const currentStatus = async () => ({
      originalTransactionId: id,
      status,
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign(renewal),
    });

    const buyAgain = (next: PaidTier, buyer = transaction.appAccountToken) =>
      charge(productIdOf(next), buyer);

    charge(productIdOf(tier), accountId);
    statuses.set(path, currentStatus);

    return {
      store: 'apple' as const,
      reads: () => server.calls(path),
      transaction: () => ({ ...transaction, signedDate: now().getTime() }),
      receipt: (changes = {}) => sign({ ...transaction, ...changes }),
      notification: async (type: string, changes = {}) =>
        notification(type, {
          ...(await currentStatus()),
          environment,
          ...changes,
        }),
      renew: () =>
        charge(renewal.autoRenewProductId, transaction.appAccountToken),
      upgrade: buyAgain,
      resubscribe: buyAgain,
      resubscribeInStore: () => charge(transaction.productId),
      downgrade(next: PaidTier) {
        renewal.autoRenewProductId = productIdOf(next);
      },
      cancel() {
        renewal.autoRenewStatus = 0;
      },
      enterGrace(days: number) {
        status = STATUS.grace;
        renewal.gracePeriodExpiresDate = transaction.expiresDate + days * DAY;
      },
      hold() {
        status = STATUS.retry;
      },
      expire() {
        status = STATUS.expired;
        renewal.autoRenewStatus = 0;
      },
      refund() {
        status = STATUS.revoked;
        transaction.revocationDate = now().getTime();
      },
      reverseRefund() {
        status = STATUS.active;
        delete transaction.revocationDate;
      },
      /** The status endpoint stays as it is now, with `changes`, until `catchUp()`. */
      async freeze(changes = {}) {
        const frozen = { ...(await currentStatus()), ...changes };
        statuses.set(path, async () => frozen);
      },
      unlist: () => statuses.delete(path),
      catchUp: () => statuses.set(path, currentStatus),
    };
  }

  const adapter = createAppStore({
    ...APP,
    privateKey: apiKey.privateKey,
    urls: {
      Production: `${server.url}/Production`,
      Sandbox: `${server.url}/Sandbox`,
    },
    rootCertificate: chain.root.certificate.toString('pem'),
    now,
  });

  return { ...server, adapter, chain, buy, notification };
}
