import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { productIdOf, type PaidTier } from '@sayslip/core';
import { jwtVerify } from 'jose';
import { createGooglePlay } from '../../../server/adapters/googlePlay';
import { after, DAY, HOUR } from '../../../server/src/time';
import { PERIOD, startScriptedServer, type Answer } from './scriptedServer';

const CLIENT_EMAIL = 'billing@example.com';
const BASE = '/androidpublisher/v3/applications/com.sayslip/purchases';
const READ = new RegExp(`^GET ${BASE}/subscriptionsv2/tokens/([^/]+)$`);
const ACKNOWLEDGE = new RegExp(
  `^POST ${BASE}/subscriptions/([^/]+)/tokens/([^/]+):acknowledge$`,
);
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const refusal = (code: number, reason: string): Answer => [
  code,
  { error: { code, errors: [{ reason }] } },
];

/** A Google Play on a local port, and the real adapter pointed at it. */
export async function startGooglePlay(now: () => Date) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Map<string, Date>();
  const purchases = new Map();
  const forgotten = new Set<string>();

  async function signIn(form: URLSearchParams): Promise<Answer> {
    const { payload } = await jwtVerify(form.get('assertion')!, key.publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${server.url}/token`,
      currentDate: now(),
    });
    if (
      form.get('grant_type') !==
        'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return [400, { error: 'invalid_grant' }];
    }
    const token = randomUUID();
    accessTokens.set(token, after(now(), HOUR));
    return [200, { access_token: token, expires_in: 3599 }];
  }

  const server = await startScriptedServer(async request => {
    if (request.path === '/token') {
      return signIn(new URLSearchParams(request.body)).catch(() => [400]);
    }
    if (!(now() < accessTokens.get(request.bearer)!)) {
      return refusal(401, 'authError');
    }
    const line = `${request.method} ${request.path}`;
    const [, product, acknowledged] = line.match(ACKNOWLEDGE) ?? [];
    const token = acknowledged ?? line.match(READ)?.[1];
    const purchase = purchases.get(token);
    if (!purchase) return refusal(400, 'purchaseTokenMismatch');
    if (forgotten.has(token)) return refusal(410, 'purchaseTokenNoLongerValid');
    if (!acknowledged) return [200, purchase];
    if (!purchase.lineItems.some(item => item.productId === product)) {
      return refusal(400, 'purchaseTokenMismatch');
    }
    purchase.acknowledgementState = ACKNOWLEDGED;
    delete purchase.outOfAppPurchaseContext;
    return [204];
  });

  const periodEnd = () => after(now(), PERIOD).toISOString();
  const lineItem = (tier: PaidTier, expiryTime?: string) => ({
    productId: productIdOf(tier),
    expiryTime,
    autoRenewingPlan: { autoRenewEnabled: true },
  });
  const identifiers = (id?: string) =>
    id && { obfuscatedExternalAccountId: id };

  function buy(tier: PaidTier, accountId?: string) {
    let token: string, purchase;

    function issue(lineItems: object[], buyer?: string, fields = {}) {
      token = `test.${randomUUID()}`;
      purchase = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: identifiers(buyer),
        lineItems,
        ...fields,
      };
      purchases.set(token, purchase);
    }

    /** Sets the state, and changes the newest line item. */
    function become(state: string, changes = {}) {
      purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
      Object.assign(purchase.lineItems.at(-1), changes);
    }

    const endNow = () =>
      become('EXPIRED', {
        expiryTime: now().toISOString(),
        autoRenewingPlan: {},
      });

    /** A new token, which leaves the old one as it is. */
    const link = (next: PaidTier, buyer = accountId) =>
      issue([lineItem(next, periodEnd())], buyer, {
        linkedPurchaseToken: token,
      });

    issue([lineItem(tier, periodEnd())], accountId);

    return {
      store: 'google' as const,
      reads: () => server.calls(`subscriptionsv2/tokens/${token}`),
      acknowledgements: () => server.calls(`${token}:acknowledge`),
      isAcknowledged: () => purchase.acknowledgementState === ACKNOWLEDGED,
      receipt: async () => token,
      become,
      link,
      renew() {
        delete purchase.lineItems[0].deferredItemReplacement;
        become('ACTIVE', { expiryTime: periodEnd() });
      },
      upgrade(next: PaidTier, buyer = accountId) {
        endNow();
        link(next, buyer);
      },
      downgrade(next: PaidTier, buyer = accountId) {
        const running = {
          ...purchase.lineItems.at(-1),
          autoRenewingPlan: {},
          deferredItemReplacement: { productId: productIdOf(next) },
        };
        endNow();
        issue([running, lineItem(next)], buyer, { linkedPurchaseToken: token });
      },
      resubscribe: (next: PaidTier, buyer = accountId) =>
        issue([lineItem(next, periodEnd())], buyer),
      resubscribeInStore: () =>
        issue([lineItem(tier, periodEnd())], undefined, {
          outOfAppPurchaseContext: {
            expiredExternalAccountIdentifiers: identifiers(accountId),
            expiredPurchaseToken: token,
          },
        }),
      awaitPayment: () => become('PENDING', { expiryTime: undefined }),
      pay: () => become('ACTIVE', { expiryTime: periodEnd() }),
      cancel: () => become('CANCELED', { autoRenewingPlan: {} }),
      enterGrace(days: number) {
        const due = new Date(purchase.lineItems.at(-1).expiryTime);
        const expiryTime = after(due, days * DAY).toISOString();
        become('IN_GRACE_PERIOD', { expiryTime });
      },
      hold: () => become('ON_HOLD'),
      expire: endNow,
      refund: endNow,
    };
  }

  const adapter = createGooglePlay({
    packageName: 'com.sayslip',
    clientEmail: CLIENT_EMAIL,
    privateKey: key.privateKey,
    tokenUrl: `${server.url}/token`,
    apiUrl: server.url,
    now,
  });

  return {
    ...server,
    adapter,
    buy,
    forget: (token: string) => forgotten.add(token),
    revokeAccessTokens: () => accessTokens.clear(),
  };
}
