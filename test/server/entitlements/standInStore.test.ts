import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStandInStore } from '../../../dev/server/store';
import { DAY } from '../../../server/src/time';
import { createClock, startTestServer } from '../../support/server';

const dataDir = mkdtempSync(join(tmpdir(), 'sayslip-store-'));
const clock = createClock();
let server;

beforeAll(async () => {
  const { stores, routes } = createStandInStore({ dataDir, now: clock.now });
  server = await startTestServer({ clock, stores, extend: routes });
});
afterAll(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

async function newCustomer() {
  const user = await server.signIn();
  const base = `/dev/store/${randomUUID()}`;
  const post = async (action: string, body: object) =>
    (await server.call('POST', `${base}/${action}`, { body })).body;
  const order = { store: 'apple', accountId: user.user.id, onDevice: true };
  return {
    post,
    buy: (tier, changes = {}) => post('buy', { ...order, tier, ...changes }),
    held: async () => (await user.call('GET', `${base}/held?store=apple`)).body,
    plan: async () => (await user.call('GET', '/account')).body.entitlement,
    async verify({ receipt }) {
      const body = { store: 'apple', receipt };
      return (await user.call('POST', '/entitlements/verify', { body })).body;
    },
  };
}

test('it upgrades at once, downgrades at renewal, cancels and ends', async () => {
  const { buy, verify, plan, post, held } = await newCustomer();
  expect((await verify(await buy('t25'))).tier).toBe('t25');
  expect((await verify(await buy('t300'))).tier).toBe('t300');
  expect(await verify(await buy('t100'))).toMatchObject({
    tier: 't300',
    nextTier: 't100',
  });
  clock.advance(31 * DAY);
  expect((await plan()).tier).toBe('t100');
  await post('end', { atOnce: false });
  expect(await plan()).toMatchObject({ tier: 't100', nextTier: 'free' });
  await post('end', { atOnce: true });
  expect((await plan()).tier).toBe('free');
  expect(await held()).toEqual([]);
});

test('an unseen purchase shows only on restore', async () => {
  const { buy, verify, plan, post, held } = await newCustomer();
  await buy('t100', { accountId: null, onDevice: false });
  expect([await held(), (await plan()).tier]).toEqual([[], 'free']);
  const [purchase] = await post('restore', { store: 'apple' });
  expect((await verify(purchase)).tier).toBe('t100');
  expect(await held()).toEqual([purchase]);
});

test('a purchase in the other store reaches the account and not the device', async () => {
  const { buy, plan, post } = await newCustomer();
  await buy('t25', { store: 'google', onDevice: false });
  expect(await plan()).toMatchObject({ tier: 't25', store: 'google' });
  expect(await post('restore', { store: 'apple' })).toEqual([]);
});

test('its sales survive a restart', async () => {
  const { receipt } = await (await newCustomer()).buy('t25');
  const { stores } = createStandInStore({ dataDir, now: clock.now });
  expect(await stores.apple.readReceipt(receipt)).toMatchObject({
    state: 'live',
    tier: 't25',
  });
});
