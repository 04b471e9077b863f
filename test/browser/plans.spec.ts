import { expect, NOTE, test } from './app';

const SUBSCRIBE = 'Subscribe for $4.99 a month';

async function spendFreeDrafts(app) {
  await app.startNote();
  await app.askForFirstDraft();
  for (const left of [2, 1, 0]) {
    await expect(app.part('draft')).toContainText('three');
    await expect(app.button(`${left} of 3 drafts left`)).toBeVisible();
    await app.tap('Discard');
    await app.answer('Discard draft');
    await app.tap('Draft with AI');
  }
}

test('acceptance 1: the free quota runs out', async ({ app }) => {
  await spendFreeDrafts(app);
  await expect(app.heading('Plans')).toBeVisible();
  await expect(app.text('0 of 3 drafts left')).toBeVisible();
  await expect(app.text('Your note is saved.')).toBeVisible();

  await app.tap('Write it myself');
  await app.tap('Copy note into scope');
  await expect(app.field('Scope')).toHaveValue(NOTE);
});

test('buying leads back to the note and keeps the count, and expiry falls back to 3', async ({
  app,
}) => {
  await spendFreeDrafts(app);
  await app.tap(SUBSCRIBE);
  await expect(app.field('What changed?')).toHaveValue(NOTE);
  await expect(app.button('22 of 25 drafts left')).toBeVisible();
  await app.tap('Draft with AI');
  await expect(app.button('21 of 25 drafts left')).toBeVisible();

  await app.store.expire();
  await app.restart();
  await expect(app.button('0 of 3 drafts left')).toBeVisible();
});

test.describe('on Plans', () => {
  test.beforeEach(({ app }) => app.tap('3 of 3 drafts left'));

  test('Restore finds a purchase that the server never saw', async ({
    app,
  }) => {
    await app.tap('Restore purchases');
    await expect(app.text('Nothing to restore')).toBeVisible();
    await app.store.buyUnseen('t100');
    await app.tap('Restore purchases');
    await expect(app.text('100 of 100 drafts left')).toBeVisible();
  });

  test('a failed or cancelled purchase changes nothing', async ({ app }) => {
    await app.store.setOutcome('fail');
    await app.tap(SUBSCRIBE);
    await expect(app.text('Nothing has changed')).toBeVisible();
    await app.store.setOutcome('cancel');
    await app.tap(SUBSCRIBE);
    await expect(app.text('Nothing has changed')).toBeHidden();
    await expect(app.button(SUBSCRIBE)).toBeEnabled();
    await expect(app.text('3 of 3 drafts left')).toBeVisible();
  });

  test('a pending purchase starts by itself once it is approved', async ({
    app,
  }) => {
    await app.store.setOutcome('pending');
    await app.tap(SUBSCRIBE);
    await expect(app.text('Your purchase is pending')).toBeVisible();
    await expect(app.text('3 of 3 drafts left')).toBeVisible();
    await app.store.approvePending();
    await expect(app.text('25 of 25 drafts left')).toBeVisible();
    await expect(app.text('Your purchase is pending')).toBeHidden();
  });

  test('a purchase that the server missed is sent again by itself', async ({
    app,
    page,
  }) => {
    await page.route('**/entitlements/verify', route => route.abort());
    await app.tap(SUBSCRIBE);
    await expect(app.text('The store has your purchase')).toBeVisible();
    await page.unrouteAll();
    const resent = page.waitForResponse('**/entitlements/verify');
    await app.restart();
    expect((await resent).ok()).toBe(true);
    await expect(app.button('25 of 25 drafts left')).toBeVisible();
  });

  test('an upgrade starts at once, a downgrade at the renewal, and a refund ends the plan', async ({
    app,
  }) => {
    await app.tap(SUBSCRIBE);
    await app.choose(/^300 drafts/);
    await app.tap('Upgrade for $19.99 a month');
    await expect(app.text('300 of 300 drafts left')).toBeVisible();

    await app.choose(/^100 drafts/);
    await app.tap('Downgrade to $9.99 a month');
    await expect(app.text('Changes to 100 drafts a month on')).toBeVisible();
    await expect(app.text('300 of 300 drafts left')).toBeVisible();

    await app.store.refund();
    await app.restart();
    await expect(app.button('3 of 3 drafts left')).toBeVisible();
  });

  test('offline it says so, and recovers with the connection', async ({
    app,
  }) => {
    await app.setSwitch('airplane', true);
    await expect(app.text('Plans need a connection')).toBeVisible();
    await expect(app.button(SUBSCRIBE)).toBeHidden();
    await app.setSwitch('airplane', false);
    await expect(app.button(SUBSCRIBE)).toBeVisible();
  });

  test('the reset is in local time, and the links come from the config', async ({
    app,
  }) => {
    await expect(
      app.text(/Resets on (2[89]|3[01]) \w+ \d{4} 1[89]:00/),
    ).toBeVisible();
    await app.tap('Terms');
    expect((await app.take('link')).url).toMatch(/terms$/);
    await app.tap('Privacy');
    expect((await app.take('link')).url).toMatch(/privacy$/);
  });
});

test('someone subscribed through the other store is not sold a second plan', async ({
  app,
}) => {
  await app.store.buyInOtherStore('t25');
  await app.tap(/drafts left/);
  await expect(app.text('You subscribe through Google Play')).toBeVisible();
  await expect(app.text('25 of 25 drafts left')).toBeVisible();
  await expect(app.button(/a month/)).toBeHidden();
});

test('a second account on the same store login is not charged for the first one’s plan', async ({
  app,
  email,
  mailbox,
}) => {
  await app.tap('3 of 3 drafts left');
  await app.tap(SUBSCRIBE);
  await expect(app.text('25 of 25 drafts left')).toBeVisible();
  await app.toList();
  await app.signOut();

  await app.signIn(`other-${email}`, mailbox);
  await app.tap('3 of 3 drafts left');
  await app.tap(SUBSCRIBE);
  await expect(app.text('belongs to another Sayslip account')).toBeVisible();
  await expect(app.text('3 of 3 drafts left')).toBeVisible();
});
