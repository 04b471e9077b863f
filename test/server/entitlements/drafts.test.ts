import { STORES } from '@sayslip/core';
import { HOUR } from '../../../server/src/time';
import { askForDraft } from '../../support/scriptedModel';
import { startTestServer } from '../../support/server';
import { refusal, worldForTests } from './world';

const world = worldForTests();

async function expectDraft(user, used: number, allowance: number) {
  expect((await askForDraft(user)).body).toMatchObject({
    used,
    allowance,
  });
}

describe.each(STORES)('drafts on a plan from %s', store => {
  /** Has used the free drafts, and then paid. Only the store knows. */
  async function latePayer() {
    const { user, purchase } = await world.subscriber(store, 't25');
    purchase.hold();
    await world.verify(user, purchase);
    for (const used of [1, 2, 3]) await expectDraft(user, used, 3);
    expect((await askForDraft(user)).status).toBe(402);
    purchase.renew();
    return user;
  }

  test('a payment that only the store knows of is found before a 402', async () => {
    await expectDraft(await latePayer(), 4, 25);
  });

  test('a slow store is waited for after other requests have given up on it', async () => {
    const user = await latePayer();
    const slow = world[store].holdNextRead();
    const drafted = askForDraft(user);
    await slow.arrived;
    world.clock.advance(HOUR);
    expect((await world.planOf(user)).tier).toBe('free');
    slow.release();
    expect((await drafted).body).toMatchObject({ used: 4, allowance: 25 });
  });

  test("a store that outlasts the draft's deadline gives a failure to try again", async () => {
    const { token } = await latePayer();
    const hasty = await startTestServer({
      databaseUrl: world.databaseUrl,
      clock: world.clock,
      stores: { [store]: { read: () => new Promise(() => {}) } },
      draftDeadlineMs: 300,
    });
    expect(
      await askForDraft(hasty, { token }).finally(hasty.close),
    ).toMatchObject(refusal(504, 'draft_failed'));
  });

  test('neither a plan change nor a new account refills the month', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    await expectDraft(user, 1, 25);

    const second = await world.signIn();
    purchase.upgrade('t300', second.user.id);
    await world.verify(second, purchase);
    await expectDraft(second, 2, 300);

    await world.deleteAccount(second);
    const third = await world.signIn();
    purchase.downgrade('t100', third.user.id);
    await world.verify(third, purchase);
    await expectDraft(third, 3, 300);
    await expectDraft(user, 2, 3);
  });
});
