import { DAY, HOUR } from '../../../server/src/time';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, refusal, worldForTests } from './world';

const world = worldForTests();

async function anHourOfUpkeep() {
  world.clock.advance(HOUR);
  await world.anotherProcess().maintain();
}

describe('acknowledging', () => {
  test('a purchase and a plan change are acknowledged once, a renewal never', async () => {
    const { user, purchase } = await world.subscriber('google', 't100');
    expect(purchase.isAcknowledged()).toBe(true);
    purchase.downgrade('t25');
    await world.verify(user, purchase);
    expect(purchase.isAcknowledged()).toBe(true);
    world.clock.advance(PERIOD);
    purchase.renew();
    await world.verify(user, purchase);
    expect(purchase.acknowledgements()).toBe(1);
  });

  test('a failure does not hold the plan back, and upkeep tries until it succeeds', async () => {
    world.google.fail([503], /acknowledge/);
    const { purchase } = await world.subscriber('google', 't25');
    await anHourOfUpkeep();
    expect(purchase.acknowledgements()).toBe(2);
    world.google.fail('hang up');
    await anHourOfUpkeep();
    expect(purchase.isAcknowledged()).toBe(false);
    world.google.recover();
    await anHourOfUpkeep();
    expect(purchase.isAcknowledged()).toBe(true);
    await anHourOfUpkeep();
    expect(purchase.acknowledgements()).toBe(3);
  });

  test('a pending purchase is granted and acknowledged once paid, with the app closed', async () => {
    const user = await world.signIn();
    const purchase = world.google.buy('t25', user.user.id);
    purchase.awaitPayment();
    const reply = await world.verify(user, purchase);
    expect([reply.status, reply.body]).toEqual([200, FREE]);
    await anHourOfUpkeep();
    expect(purchase.acknowledgements()).toBe(0);
    purchase.pay();
    await anHourOfUpkeep();
    expect(purchase.isAcknowledged()).toBe(true);
    expect((await world.planOf(user)).tier).toBe('t25');
  });
});

describe('linked tokens', () => {
  test('the old token is retired even while Play still calls it active', async () => {
    const { user, purchase } = await world.subscriber('google', 't300');
    const oldToken = await purchase.receipt();
    purchase.link('t25');
    expect((await world.verify(user, purchase)).body.tier).toBe('t25');
    expect((await world.send(user, 'google', oldToken)).body.tier).toBe('t25');
  });

  test('the old plan runs on while a change is unpaid, and after it is given up', async () => {
    const { user, purchase } = await world.subscriber('google', 't25');
    purchase.link('t300');
    purchase.awaitPayment();
    expect((await world.verify(user, purchase)).body.tier).toBe('t25');
    purchase.become('PENDING_PURCHASE_CANCELED');
    expect((await world.recheck(user)).tier).toBe('t25');
    await world.recheck(user);
    expect(purchase.reads()).toBe(2);
  });

  test('a new token that never grants retires nothing', async () => {
    const { user, purchase } = await world.subscriber('google', 't25');
    purchase.link('t300');
    purchase.expire();
    expect((await world.verify(user, purchase)).body.tier).toBe('t25');
  });

  test('a change that was given up leads to the unseen plan before it', async () => {
    const user = await world.signIn();
    const purchase = world.google.buy('t25', user.user.id);
    purchase.link('t300');
    purchase.become('PENDING_PURCHASE_CANCELED');
    expect((await world.verify(user, purchase)).body.tier).toBe('t25');
  });

  test('two accounts racing with two tokens of one subscription get one plan', async () => {
    for (let round = 0; round < 10; round++) {
      const users = [await world.signIn(), await world.signIn()];
      const purchase = world.google.buy('t25');
      const tokens = [await purchase.receipt()];
      purchase.link('t100');
      tokens.push(await purchase.receipt());
      await Promise.all(
        users.map((user, index) => world.send(user, 'google', tokens[index])),
      );
      const plans = await Promise.all(users.map(world.planOf));
      expect(plans.map(plan => plan.tier).sort()).toEqual(['free', 't100']);
    }
  });

  test('an old token that cannot be read neither delays the plan nor serves another account', async () => {
    const [user, other] = [await world.signIn(), await world.signIn()];
    const purchase = world.google.buy('t25');
    const oldToken = await purchase.receipt();
    purchase.link('t100');
    world.google.fail([500], new RegExp(oldToken));
    expect((await world.verify(user, purchase)).body.tier).toBe('t100');
    world.google.recover();
    expect((await world.send(other, 'google', oldToken)).status).toBe(409);
  });

  test('a key survives deletion, forgotten tokens and changes that the server never saw', async () => {
    const { user, purchase } = await world.subscriber('google', 't25');
    for (const tier of ['t100', 't300']) {
      world.google.forget(await purchase.receipt());
      purchase.upgrade(tier);
      await world.verify(user, purchase);
    }
    const keys = await world.keysOf(user);
    await world.deleteAccount(user);
    purchase.upgrade('t100');
    purchase.upgrade('t300');
    const heir = await world.signIn();
    expect((await world.verify(heir, purchase)).body.tier).toBe('t300');
    const inherited = await world.keysOf(heir);
    expect(inherited.filter(key => keys.includes(key))).not.toEqual([]);
    expect(inherited.join()).not.toContain(await purchase.receipt());
  });
});

describe('states and errors', () => {
  test.each([
    ['PAUSED', { ...FREE, store: 'google' }],
    ['UNSPECIFIED', FREE],
  ])('%s grants nothing until it is active again', async (state, plan) => {
    const { user, purchase } = await world.subscriber('google', 't25');
    purchase.become(state);
    expect(await world.recheck(user)).toEqual(plan);
    purchase.renew();
    await anHourOfUpkeep();
    expect((await world.planOf(user)).tier).toBe('t25');
  });

  test('a plan that Play calls active just past its expiry is kept', async () => {
    const { user } = await world.subscriber('google', 't25');
    world.clock.advance(PERIOD + HOUR);
    expect((await world.planOf(user)).tier).toBe('t25');
  });

  test('a token that Play has forgotten grants nothing and is not asked about again', async () => {
    const { user, purchase } = await world.subscriber('google', 't25');
    world.clock.advance(PERIOD + 60 * DAY);
    world.google.forget(await purchase.receipt());
    expect(await world.planOf(user)).toEqual(FREE);
    await world.recheck(user);
    await anHourOfUpkeep();
    expect(purchase.reads()).toBe(2);
    expect((await world.verify(user, purchase)).body).toEqual(FREE);
  });

  test.each([
    ["another app's token", 'other.app-token'],
    ['an empty token', ''],
    ['a path', '..'],
    ['a NUL', 'a\0b'],
    ['half a character', '\ud800'],
    ['an endless token', 'a'.repeat(100_000)],
  ])('%s is refused', async (_name, token) => {
    const reply = await world.send(await world.signIn(), 'google', token);
    expect(reply).toMatchObject(refusal(400, 'receipt_invalid'));
  });

  test.each(['?', '#', '/.'])(
    'a token with %s added is not a second subscription',
    async suffix => {
      const token = await world.google.buy('t25').receipt();
      const user = await world.signIn();
      expect(await world.send(user, 'google', token + suffix)).toMatchObject(
        refusal(400, 'receipt_invalid'),
      );
    },
  );

  test('the access token is reused, and replaced when old or refused', async () => {
    world.clock.advance(1000 * DAY);
    const { user, purchase } = await world.subscriber('google', 't25');
    const signIns = () =>
      world.google.calls('/token') - world.google.calls('/tokens/');
    const first = signIns();
    await world.verify(user, purchase);
    expect(signIns()).toBe(first);
    world.clock.advance(HOUR);
    expect((await world.verify(user, purchase)).status).toBe(200);
    world.google.revokeAccessTokens();
    expect((await world.verify(user, purchase)).status).toBe(503);
    expect((await world.verify(user, purchase)).status).toBe(200);
    expect(signIns()).toBe(first + 2);
  });

  test('a refused service account is not blamed on the receipt', async () => {
    world.clock.advance(2000 * DAY);
    world.google.fail([400, { error: 'invalid_grant' }], /^\/token$/);
    const purchase = world.google.buy('t25');
    expect(await world.verify(await world.signIn(), purchase)).toMatchObject(
      refusal(503, 'store_unreachable'),
    );
  });
});
