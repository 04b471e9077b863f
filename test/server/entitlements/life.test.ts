import { STORES } from '@sayslip/core';
import { after, DAY, HOUR } from '../../../server/src/time';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, START, worldForTests } from './world';

const world = worldForTests();
const dateAfter = (time: number) => after(START, time).toISOString();

describe.each(STORES)('the life of a subscription: %s', store => {
  test.each([
    ['t25', 25],
    ['t100', 100],
    ['t300', 300],
  ])('buying %s grants %i drafts', async (tier, monthlyAllowance) => {
    const user = await world.signIn();
    expect(await world.planOf(user)).toEqual(FREE);
    const reply = await world.verify(
      user,
      world[store].buy(tier, user.user.id),
    );
    const expiresAt = dateAfter(PERIOD);
    const plan = { tier, monthlyAllowance, expiresAt, store, nextTier: tier };
    expect([reply.status, reply.body]).toEqual([200, plan]);
    expect(await world.planOf(user)).toEqual(plan);
  });

  test('renewals take effect with no receipt or notification', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    const keys = await world.keysOf(user);
    for (const period of [2, 3, 4]) {
      world.clock.advance(PERIOD);
      purchase.renew();
      expect(await world.planOf(user)).toMatchObject({
        tier: 't25',
        expiresAt: dateAfter(period * PERIOD),
      });
    }
    expect(keys).toHaveLength(1);
    expect(await world.keysOf(user)).toEqual(keys);
  });

  test('an upgrade starts at once, and the old receipt does not undo it', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    const [key] = await world.keysOf(user);
    const oldReceipt = await purchase.receipt();
    world.clock.advance(HOUR);
    purchase.upgrade('t300');
    expect((await world.verify(user, purchase)).body.tier).toBe('t300');
    expect((await world.send(user, store, oldReceipt)).body.tier).toBe('t300');
    expect(await world.keysOf(user)).toContain(key);
  });

  test('a downgrade waits for the renewal', async () => {
    const { user, purchase } = await world.subscriber(store, 't300');
    purchase.downgrade('t25');
    expect((await world.verify(user, purchase)).body).toMatchObject({
      tier: 't300',
      nextTier: 't25',
      expiresAt: dateAfter(PERIOD),
    });
    world.clock.advance(PERIOD - 1);
    expect((await world.planOf(user)).tier).toBe('t300');
    world.clock.advance(1);
    purchase.renew();
    expect(await world.planOf(user)).toMatchObject({
      tier: 't25',
      nextTier: 't25',
      expiresAt: dateAfter(2 * PERIOD),
    });
  });

  test('a cancelled plan runs to its expiry and no further', async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    purchase.cancel();
    world.clock.advance(PERIOD - 1);
    expect(await world.planOf(user)).toMatchObject({
      tier: 't100',
      nextTier: 'free',
    });
    world.clock.advance(1);
    purchase.expire();
    expect(await world.planOf(user)).toEqual(FREE);
  });

  test('a failed payment keeps the plan in grace, stops it on hold, and recovers', async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    world.clock.advance(PERIOD);
    purchase.enterGrace(16);
    world.clock.advance(10 * DAY);
    expect(await world.planOf(user)).toMatchObject({
      tier: 't100',
      expiresAt: dateAfter(PERIOD + 16 * DAY),
    });
    world.clock.advance(6 * DAY);
    purchase.hold();
    expect(await world.planOf(user)).toEqual({ ...FREE, store });
    world.clock.advance(HOUR);
    purchase.renew();
    expect((await world.planOf(user)).tier).toBe('t100');
  });

  test('a refund shows once the record is a day old', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    await world.verify(user, purchase);
    purchase.refund();
    world.clock.advance(DAY - 1);
    expect((await world.planOf(user)).tier).toBe('t25');
    expect(purchase.reads()).toBe(2);
    world.clock.advance(1);
    expect(await world.planOf(user)).toEqual(FREE);
  });

  test.each(['refund', 'expire'])(
    'a receipt kept from before "%s" grants nothing',
    async ending => {
      const user = await world.signIn();
      const purchase = world[store].buy('t300', user.user.id);
      const receipt = await purchase.receipt();
      purchase[ending]();
      const reply = await world.send(user, store, receipt);
      expect([reply.status, reply.body]).toEqual([200, FREE]);
    },
  );

  test.each(['resubscribe', 'resubscribeInStore'])(
    'a lapsed plan comes back on "%s"',
    async comeback => {
      const { user, purchase } = await world.subscriber(store, 't25');
      world.clock.advance(PERIOD);
      purchase.expire();
      expect(await world.planOf(user)).toEqual(FREE);
      world.clock.advance(10 * DAY);
      purchase[comeback]('t25');
      expect((await world.verify(user, purchase)).body.tier).toBe('t25');
    },
  );

  test('a recheck finds a payment that the record is too fresh to show', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    world.clock.advance(PERIOD);
    purchase.hold();
    expect((await world.planOf(user)).tier).toBe('free');
    purchase.renew();
    expect((await world.planOf(user)).tier).toBe('free');
    expect((await world.recheck(user)).tier).toBe('t25');
  });
});

test('the best live subscription wins, and the other takes over after it', async () => {
  const { user, purchase } = await world.subscriber('google', 't300');
  purchase.cancel();
  world.clock.advance(DAY);
  const reply = await world.verify(user, world.apple.buy('t25', user.user.id));
  expect(reply.body).toMatchObject({
    tier: 't300',
    store: 'google',
    nextTier: 't25',
  });
  world.clock.advance(PERIOD - DAY);
  expect(await world.planOf(user)).toMatchObject({
    tier: 't25',
    store: 'apple',
  });
});
