import { STORES } from '@sayslip/core';
import { DAY, MINUTE } from '../../../server/src/time';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, refusal, worldForTests } from './world';

const world = worldForTests();

describe.each(STORES)('when %s gives no answer', store => {
  test.each([
    ['a server error', [500]],
    ['a rate limit', [429]],
    ['refused credentials', [401]],
    ['missing permission', [403]],
    ["a proxy's page", [200, '<html>']],
    ['an unknown shape', [200, {}]],
    ['a dropped connection', 'hang up'],
  ])(
    '%s changes no plan, and a receipt can be sent again',
    async (_, fault) => {
      const { user, purchase } = await world.subscriber(store, 't25');
      purchase.upgrade('t100');
      world[store].fail(fault);
      expect(await world.verify(user, purchase)).toMatchObject(
        refusal(503, 'store_unreachable'),
      );
      expect((await world.recheck(user)).tier).toBe('t25');
      expect(world.logs.at(-1)).toContain('confirmed no subscription');
      expect(world.logs.join()).not.toContain(await purchase.receipt());
      world[store].recover();
      expect((await world.verify(user, purchase)).body.tier).toBe('t100');
    },
  );

  test('the tier holds for 3 days past expiry, and returns with the store', async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    world[store].fail();
    world.clock.advance(PERIOD);
    purchase.renew();
    expect((await world.planOf(user)).tier).toBe('t100');
    world.clock.advance(3 * DAY - 1);
    expect((await world.planOf(user)).tier).toBe('t100');
    world.clock.advance(1);
    expect(await world.planOf(user)).toEqual(FREE);
    world[store].recover();
    world.clock.advance(MINUTE);
    expect((await world.planOf(user)).tier).toBe('t100');
  });

  test('it is asked once a minute, and its word ends the 3 days early', async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    world[store].fail([503], /subscriptions/);
    world.clock.advance(PERIOD);
    purchase.expire();
    for (let call = 0; call < 3; call++) {
      expect((await world.planOf(user)).tier).toBe('t100');
    }
    expect(purchase.reads()).toBe(2);
    world[store].recover();
    world.clock.advance(MINUTE);
    expect(await world.planOf(user)).toEqual(FREE);
  });

  test('a hanging read holds neither the caller nor a connection', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    world.clock.advance(PERIOD);
    purchase.renew();
    const slow = world[store].holdNextRead();
    const waiting = world.planOf(user);
    await slow.arrived;
    expect(world.deps.pool.idleCount).toBe(world.deps.pool.totalCount);
    expect((await waiting).tier).toBe('t25');
    expect((await world.planOf(user)).tier).toBe('t25');
    expect(purchase.reads()).toBe(2);
    slow.release();
  });

  test('upkeep has recorded the renewal of a user who was away', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    world.clock.advance(PERIOD);
    purchase.renew();
    await world.entitlements.maintain();
    world.clock.advance(10 * DAY);
    world[store].fail();
    expect((await world.planOf(user)).tier).toBe('t25');
  });

  test('without its settings, receipts are refused and plans run on', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    const unset = world.anotherProcess({ stores: {} });
    await expect(
      unset.verify(user.user.id, store, await purchase.receipt()),
    ).rejects.toMatchObject({ status: 400, code: 'store_not_configured' });
    world.clock.advance(2 * DAY);
    await unset.maintain();
    expect((await unset.current(user.user.id)).entitlement.tier).toBe('t25');
  });
});
