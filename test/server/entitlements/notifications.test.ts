import { HOUR } from '../../../server/src/time';
import { makeChain } from '../../support/stores/certificates';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, refusal, worldForTests } from './world';

const world = worldForTests();

async function expectTaken(notification: string | Promise<string>) {
  expect((await world.notify(notification)).status).toBe(204);
}

test('a purchase that the app never reported reaches its buyer', async () => {
  const user = await world.signIn();
  const purchase = world.apple.buy('t100', user.user.id);
  await expectTaken(purchase.notification('SUBSCRIBED'));
  expect((await world.planOf(user)).tier).toBe('t100');
});

test('a refund, and its reversal, show at once', async () => {
  const { user, purchase } = await world.subscriber('apple', 't25');
  purchase.refund();
  await expectTaken(purchase.notification('REFUND'));
  expect(await world.planOf(user)).toEqual(FREE);
  purchase.reverseRefund();
  await expectTaken(purchase.notification('REFUND_REVERSED'));
  expect((await world.planOf(user)).tier).toBe('t25');
});

test('the refund of an earlier month leaves the running one alone', async () => {
  const { user, purchase } = await world.subscriber('apple', 't25');
  world.clock.advance(PERIOD);
  const signedTransactionInfo = await purchase.receipt({
    revocationDate: world.clock.now().getTime(),
  });
  purchase.renew();
  await expectTaken(purchase.notification('REFUND', { signedTransactionInfo }));
  expect((await world.planOf(user)).tier).toBe('t25');
});

test('order and repeats do not matter', async () => {
  const { user, purchase } = await world.subscriber('apple', 't25');
  const subscribed = await purchase.notification('SUBSCRIBED');
  world.clock.advance(PERIOD);
  purchase.expire();
  const expired = await purchase.notification('EXPIRED');
  world.clock.advance(HOUR);
  purchase.resubscribe('t300');
  const back = await purchase.notification('SUBSCRIBED');
  for (const notification of [expired, back, subscribed, expired, back]) {
    await expectTaken(notification);
    expect((await world.planOf(user)).tier).toBe('t300');
  }
});

test('one that cannot be followed up is refused, so that Apple repeats it', async () => {
  const { purchase } = await world.subscriber('apple', 't25');
  world.apple.fail();
  expect(await world.notify(purchase.notification('DID_RENEW'))).toMatchObject(
    refusal(503, 'store_unreachable'),
  );
});

test('those about no subscription or no account are taken, and nothing is kept', async () => {
  const { user, purchase } = await world.subscriber('apple', 't25');
  await world.deleteAccount(user);
  await expectTaken(purchase.notification('DID_RENEW'));
  await expectTaken(world.apple.notification('TEST', {}));
  await expectTaken(world.apple.notification('RENEWAL_EXTENSION'));
  expect(
    await world.db.selectFrom('subscriptions').selectAll().execute(),
  ).toEqual([]);
});

test("the sandbox's need no app number", async () => {
  const user = await world.signIn();
  const purchase = world.apple.buy('t25', user.user.id, 'Sandbox');
  await expectTaken(
    purchase.notification('SUBSCRIBED', { appAppleId: undefined }),
  );
  expect((await world.planOf(user)).tier).toBe('t25');
});

test("forged ones and other apps' are refused without a call to the store", async () => {
  const user = await world.signIn();
  const purchase = world.apple.buy('t25', user.user.id);
  const stranger = await makeChain();
  const [, genuine] = (await purchase.notification('SUBSCRIBED')).split('.');
  for (const notification of [
    stranger.sign(JSON.parse(Buffer.from(genuine, 'base64url').toString())),
    purchase.notification('SUBSCRIBED', { bundleId: 'com.example.other' }),
    purchase.notification('SUBSCRIBED', { appAppleId: 1 }),
    purchase.notification('SUBSCRIBED', { environment: 'Xcode' }),
    purchase.notification('SUBSCRIBED', {
      signedTransactionInfo: await stranger.sign(purchase.transaction()),
    }),
  ]) {
    expect(await world.notify(notification)).toMatchObject(
      refusal(400, 'receipt_invalid'),
    );
  }
  expect(purchase.reads()).toBe(0);
  expect(await world.planOf(user)).toEqual(FREE);
});
