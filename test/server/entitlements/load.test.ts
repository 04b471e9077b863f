import { DAY, MINUTE } from '../../../server/src/time';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, rechecking, refusal, worldForTests } from './world';

const world = worldForTests();

async function statementsFor(userId: string, options = {}) {
  let statements = 0;
  const db = world.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statements++;
      return result;
    },
  });
  await world.anotherProcess({ db }).current(userId, options);
  return statements;
}

test('a free account or a fresh record costs one statement and no store call', async () => {
  const free = await world.signIn();
  const { user, purchase } = await world.subscriber('apple', 't25');
  expect(await statementsFor(free.user.id)).toBe(1);
  expect(await statementsFor(free.user.id, rechecking())).toBe(1);
  expect(await statementsFor(user.user.id)).toBe(1);
  expect(purchase.reads()).toBe(1);
});

test('requests that arrive together share a look-up, and each gets its own account and plan', async () => {
  const [free, signedOut] = [await world.signIn(), await world.signIn()];
  const small = (await world.subscriber('apple', 't25')).user;
  const large = (await world.subscriber('google', 't300')).user;
  await signedOut.call('POST', '/auth/sign-out');

  const query = jest.spyOn(world.deps.pool, 'query');
  const replies = await Promise.all(
    [large, signedOut, free, small, large].map(({ token }) =>
      world.app.inject({
        url: '/account',
        headers: { authorization: `Bearer ${token}` },
      }),
    ),
  );
  const lookUps = query.mock.calls.filter(([{ name }]) => name === 'bearers');
  query.mockRestore();

  expect(lookUps).toHaveLength(1);
  expect(replies.map(reply => reply.json())).toMatchObject([
    { user: large.user, entitlement: { tier: 't300' } },
    { code: 'unauthorized' },
    { user: free.user, entitlement: FREE },
    { user: small.user, entitlement: { tier: 't25' } },
    { user: large.user, entitlement: { tier: 't300' } },
  ]);
});

test('callers at the moment of expiry all wait for the answer', async () => {
  const { user, purchase } = await world.subscriber('google', 't300');
  world.clock.advance(PERIOD);
  purchase.expire();
  const standings = await Promise.all(
    Array.from({ length: 30 }, () => world.entitlements.current(user.user.id)),
  );
  expect(standings.map(each => each.entitlement)).toEqual(Array(30).fill(FREE));
});

test('upkeep on three processes reads each due subscription once, and no ended one', async () => {
  const ended = await world.subscriber('apple', 't25');
  ended.purchase.refund();
  await world.recheck(ended.user);
  const due = await Promise.all(
    Array.from({ length: 15 }, () => world.subscriber('google', 't25')),
  );
  world.clock.advance(DAY);
  await Promise.all([1, 2, 3].map(() => world.anotherProcess().maintain()));
  expect(due.map(each => each.purchase.reads())).toEqual(Array(15).fill(2));
  expect(ended.purchase.reads()).toBe(2);
});

test("one account can't use up the store's calls", async () => {
  const { user, purchase } = await world.subscriber('google', 't25');
  for (let call = 0; call < 25; call++) {
    expect((await world.recheck(user)).tier).toBe('t25');
  }
  expect(purchase.reads()).toBe(1 + 20);

  for (let call = 1; call < 60; call++) await world.send(user, 'google', '');
  expect(await world.verify(user, purchase)).toMatchObject(
    refusal(429, 'rate_limited'),
  );
  world.clock.advance(MINUTE);
  expect((await world.verify(user, purchase)).status).toBe(200);
});
