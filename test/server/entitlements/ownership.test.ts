import { STORES } from '@sayslip/core';
import { HOUR } from '../../../server/src/time';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, refusal, worldForTests } from './world';

const world = worldForTests();
const OWNED = refusal(409, 'receipt_owned');

describe.each(STORES)('one subscription, one account: %s', store => {
  test("another account's receipt is refused", async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    const other = await world.signIn();
    expect(await world.verify(other, purchase)).toMatchObject(OWNED);
    expect(await world.planOf(other)).toEqual(FREE);
    expect((await world.planOf(user)).tier).toBe('t100');
  });

  test('the buyer gets the plan even if another account sends the receipt first', async () => {
    const [buyer, other] = [await world.signIn(), await world.signIn()];
    const purchase = world[store].buy('t25', buyer.user.id.toUpperCase());
    expect(await world.verify(other, purchase)).toMatchObject(OWNED);
    expect((await world.planOf(buyer)).tier).toBe('t25');
  });

  test.each([undefined, 'no uuid'])(
    'of ten accounts racing for a purchase with account id %s, one gets it',
    async accountId => {
      const users = await Promise.all(
        Array.from({ length: 10 }, () => world.signIn()),
      );
      const purchase = world[store].buy('t25', accountId);
      const replies = await Promise.all(
        users.map(user => world.verify(user, purchase)),
      );
      const statuses = replies.map(reply => reply.status);
      expect(statuses.toSorted()).toEqual([200, ...Array(9).fill(409)]);
      const plans = await Promise.all(users.map(world.planOf));
      expect(plans.map(plan => plan.tier)).toEqual(
        statuses.map(status => (status === 200 ? 't25' : 'free')),
      );
    },
  );

  test('one account sending a receipt ten times at once is granted each time', async () => {
    const user = await world.signIn();
    const purchase = world[store].buy('t25', user.user.id);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => world.verify(user, purchase)),
    );
    expect(replies.map(reply => reply.body.tier)).toEqual(
      Array(10).fill('t25'),
    );
  });

  test("a deleted account's plan is restored, with its keys, to one new account", async () => {
    const { user, purchase } = await world.subscriber(store, 't100');
    const keys = await world.keysOf(user);
    await world.deleteAccount(user);
    expect(
      await world.db.selectFrom('subscriptions').selectAll().execute(),
    ).toEqual([]);

    const [heir, late] = [await world.signIn(), await world.signIn()];
    expect((await world.verify(heir, purchase)).body.tier).toBe('t100');
    expect(await world.keysOf(heir)).toEqual(keys);
    expect(await world.verify(late, purchase)).toMatchObject(OWNED);
    world.clock.advance(PERIOD);
    purchase.renew();
    expect((await world.planOf(heir)).tier).toBe('t100');
  });

  test('whoever pays after a lapse gets the plan', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    world.clock.advance(PERIOD);
    purchase.expire();
    const next = await world.signIn();
    purchase.resubscribe('t100', next.user.id);
    expect((await world.verify(next, purchase)).body.tier).toBe('t100');
    expect(await world.planOf(user)).toEqual(FREE);
  });

  test('an upgrade paid from another account moves the plan and its keys', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    const [key] = await world.keysOf(user);
    const next = await world.signIn();
    purchase.upgrade('t100', next.user.id);
    expect((await world.verify(next, purchase)).body.tier).toBe('t100');
    expect(await world.keysOf(next)).toContain(key);
    expect(await world.planOf(user)).toEqual(FREE);
    expect(await world.keysOf(user)).toEqual([]);
  });

  test("resubscribing on the store's own page stays with the account", async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    world.clock.advance(PERIOD);
    purchase.expire();
    purchase.resubscribeInStore();
    const other = await world.signIn();
    expect(await world.verify(other, purchase)).toMatchObject(OWNED);
    expect(await world.verify(other, purchase)).toMatchObject(OWNED);
    expect((await world.planOf(user)).tier).toBe('t25');
  });
});

describe.each(STORES)('a slow answer from %s', store => {
  test.each([
    ['an upgrade', 'renew', purchase => purchase.upgrade('t300'), 't300'],
    ['a refund', 'renew', purchase => purchase.refund(), 'free'],
    ['a recovered payment', 'hold', purchase => purchase.renew(), 't25'],
  ])('does not overwrite %s', async (_name, before, change, tier) => {
    const { user, purchase } = await world.subscriber(store, 't25');
    purchase[before]();
    const slow = world[store].holdNextRead();
    const stale = world.verify(user, purchase);
    await slow.arrived;
    change(purchase);
    expect((await world.verify(user, purchase)).body.tier).toBe(tier);
    slow.release();
    expect((await stale).body.tier).toBe(tier);
    expect((await world.planOf(user)).tier).toBe(tier);
  });

  test('leaves a plan free to restore if its account was deleted meanwhile', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    const slow = world[store].holdNextRead();
    const stale = world.verify(user, purchase);
    await slow.arrived;
    await world.deleteAccount(user);
    slow.release();
    expect((await stale).body).toEqual(FREE);
    world.clock.advance(HOUR);
    const heir = await world.signIn();
    expect((await world.verify(heir, purchase)).body.tier).toBe('t25');
  });
});
