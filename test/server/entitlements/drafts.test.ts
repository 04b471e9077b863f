import { STORES } from '@sayslip/core';
import { askForDraft } from '../../support/scriptedModel';
import { worldForTests } from './world';

const world = worldForTests();

async function expectDraft(user, used: number, allowance: number) {
  expect((await askForDraft(user)).body).toMatchObject({
    used,
    allowance,
  });
}

describe.each(STORES)('drafts on a plan from %s', store => {
  test('a payment that only the store knows of is found before a 402', async () => {
    const { user, purchase } = await world.subscriber(store, 't25');
    purchase.hold();
    await world.verify(user, purchase);
    for (const used of [1, 2, 3]) await expectDraft(user, used, 3);
    expect((await askForDraft(user)).status).toBe(402);
    purchase.renew();
    await expectDraft(user, 4, 25);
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
