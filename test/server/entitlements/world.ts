import { createEntitlements } from '../../../server/src/entitlements';
import { DRAFT } from '../../support/scriptedModel';
import {
  createClock,
  startTestServer,
  type TestUser,
} from '../../support/server';
import { startAppStore } from '../../support/stores/appStore';
import { startGooglePlay } from '../../support/stores/googlePlay';

export const START = new Date('2030-03-02T10:00:00Z');

export const FREE = {
  tier: 'free',
  monthlyAllowance: 3,
  expiresAt: null,
  store: null,
  nextTier: 'free',
};

export const rechecking = () => ({
  recheckUntil: new AbortController().signal,
});

export const refusal = (status: number, code: string) => ({
  status,
  body: { code, message: expect.any(String) },
});

async function startWorld() {
  const clock = createClock();
  const apple = await startAppStore(clock.now);
  const google = await startGooglePlay(clock.now);
  const stores = { apple: apple.adapter, google: google.adapter };
  const logs: string[] = [];
  const server = await startTestServer({
    clock,
    stores,
    model: { provider: 'Test', complete: async () => JSON.stringify(DRAFT) },
    log: { level: 'warn', stream: { write: line => logs.push(line) } },
  });

  /** Shares only the database and the stores with the server. */
  const anotherProcess = (overrides = {}) =>
    createEntitlements({
      db: server.db,
      stores,
      now: clock.now,
      log: server.app.log,
      ...overrides,
    });
  const entitlements = anotherProcess();

  const send = (user: TestUser, store: string, receipt: string) =>
    user.call('POST', '/entitlements/verify', { body: { store, receipt } });
  const verify = async (user: TestUser, purchase) =>
    send(user, purchase.store, await purchase.receipt());

  return {
    ...server,
    apple,
    google,
    logs,
    entitlements,
    anotherProcess,
    send,
    verify,
    /** A new account with a verified plan. */
    async subscriber(store: 'apple' | 'google', tier) {
      const user = await server.signIn();
      const purchase = { apple, google }[store].buy(tier, user.user.id);
      expect((await verify(user, purchase)).body.tier).toBe(tier);
      return { user, purchase };
    },
    planOf: async (user: TestUser) =>
      (await user.call('GET', '/account')).body.entitlement,
    keysOf: async (user: TestUser) =>
      (await entitlements.current(user.user.id)).subscriptionKeys,
    recheck: async (user: TestUser) =>
      (await entitlements.current(user.user.id, rechecking())).entitlement,
    notify: async (signedPayload: string | Promise<string>) =>
      server.call('POST', '/entitlements/notifications/apple', {
        body: { signedPayload: await signedPayload },
      }),
    async deleteAccount(user: TestUser) {
      expect((await user.call('DELETE', '/account')).status).toBe(204);
    },
  };
}

/** The API with its real adapters on two scripted stores, reset before each test. */
export function worldForTests() {
  const world = {} as Awaited<ReturnType<typeof startWorld>>;
  beforeAll(async () => {
    Object.assign(world, await startWorld());
  });
  beforeEach(async () => {
    world.clock.set(START);
    world.apple.recover();
    world.google.recover();
    await world.db.deleteFrom('subscriptions').execute();
  });
  afterAll(() =>
    Promise.all([world.close(), world.apple.close(), world.google.close()]),
  );
  return world;
}
