import { expect, NOTE, test } from './app';

const failDraft = route =>
  route.fulfill({ status: 502, json: { code: 'draft_failed', message: '' } });
const loseNextReply = page =>
  page.route('**/ai/draft', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

test('a rough note becomes a checked, priced ticket that survives a restart', async ({
  app,
}) => {
  await app.setUpBusiness();
  await app.startNote();
  await app.askForFirstDraft();

  await expect(app.text('All 3 quantities kept')).toBeVisible();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
  await expect(app.part('note').getByTestId('mark-kept')).toHaveText([
    'three',
    'six inches',
    'kitchen only',
    'two and a half hours',
  ]);
  await expect(app.part('mark-price')).toHaveText('60 an hour');
  await expect(app.part('draft')).not.toContainText('60');

  await app.tap('Accept');
  await app.tap('Add two and a half hours');
  await expect(app.part('total')).toHaveText('$162.00');

  await app.restart();
  await expect(app.cards()).toHaveText([
    /Change order #1.*Draft.*Alder St kitchen.*\$162\.00.*Dana R\..*Today/,
  ]);
});

test('acceptance 2: quantities survive the draft', async ({ app }) => {
  await app.startNote('Move three outlets higher, 2 hours');
  await app.askForFirstDraft();
  await expect(app.part('draft')).toContainText('three');
  await expect(app.part('draft')).toContainText('2 hours');
  await expect(app.part('draft')).not.toContainText(/[$£€]|dollar|per hour/);
  await expect(
    app.text('Your note doesn’t say why this costs more.'),
  ).toBeVisible();
});

test('nothing is sent before consent, which is asked for once', async ({
  app,
  page,
}) => {
  const sent = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/ai/draft') && sent.push(request.postDataJSON()),
  );
  await app.startNote();
  await app.tap('Draft with AI');
  await expect(page.getByRole('dialog')).toContainText(
    /sends your note and the ticket type to \S+/,
  );
  await app.answer('Not now');

  await app.askForFirstDraft();
  await app.tap('Discard');
  expect(sent).toEqual([{ roughNote: NOTE, type: 'changeOrder' }]);
  await expect(page.getByRole('dialog')).toContainText('It still counts');
  await app.answer('Discard draft');

  await app.restart();
  await app.cards().click();
  await app.tap('Draft with AI');
  await expect(app.heading('Review draft')).toBeVisible();
  await expect(app.button('1 of 3 drafts left')).toBeVisible();
});

test.describe('a draft that drops a number', () => {
  test.beforeEach(async ({ app, model }) => {
    await model.setMode('dropNumber');
    await app.startNote('Move the outlets up six inches');
    await app.askForFirstDraft();
    await expect(app.text('Check quantities')).toBeVisible();
  });

  test('is flagged, and checked again as it is edited', async ({ app }) => {
    await expect(
      app.text('“six inches” is in your note but not in the draft.'),
    ).toBeVisible();
    await expect(app.part('mark-flagged')).toHaveText('six inches');
    await expect(app.button('Accept')).toBeHidden();

    await app.tap('Edit');
    await app.fill('Scope', 'Move the outlets up 6 feet.');
    await expect(
      app.text('you said “six inches”, but the draft says “6 feet”'),
    ).toBeVisible();
    await app.fill('Scope', 'Move the outlets up 6".');
    await expect(app.text('1 quantity kept')).toBeVisible();
    await app.tap('Accept');
    await expect(app.field('Scope')).toHaveValue('Move the outlets up 6".');
  });

  test('can be accepted anyway', async ({ app }) => {
    const scope = await app.part('draft-scope').textContent();
    await app.tap('Accept anyway');
    await expect(app.field('Scope')).toHaveValue(scope);
  });
});

test('a note with no quantities says so, and claims no pass', async ({
  app,
}) => {
  await app.startNote('Patch the drywall behind the vanity');
  await app.askForFirstDraft();
  await expect(app.text('No quantities to check')).toBeVisible();
  await expect(app.text(/quantit\w+ kept/)).toBeHidden();
});

test('cancelling keeps the note and costs nothing extra', async ({
  app,
  model,
}) => {
  await model.setMode('timeout');
  await app.startNote();
  await app.askForFirstDraft();
  await expect(app.text('Drafting and checking')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.field('What changed?')).toHaveValue(NOTE);

  await model.setMode('faithful');
  await app.tap('Draft with AI');
  await expect(app.heading('Review draft')).toBeVisible();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
});

test.describe('a request that the user leaves and comes back to', () => {
  let call;
  test.beforeEach(async ({ app, page }) => {
    await page.route('**/ai/draft', route => (call = route));
    await app.startNote();
    await app.askForFirstDraft();
    await app.toList();
    await app.cards().click();
    await expect(app.text('Drafting and checking')).toBeVisible();
  });

  test('can still be cancelled', async ({ app }) => {
    await app.tap('Cancel');
    await expect(app.button('Draft with AI')).toBeEnabled();
  });

  test('says so if it fails', async ({ app }) => {
    await failDraft(call);
    await expect(app.text('it wasn’t counted')).toBeVisible();
  });
});

test('a note survives a restart, and so does its draft', async ({ app }) => {
  await app.startNote();
  await app.restart();
  await app.cards().click();
  await expect(app.field('What changed?')).toHaveValue(NOTE);

  await app.askForFirstDraft();
  const draft = await app.part('draft').textContent();
  await app.restart();
  await app.cards().click();
  await expect(app.part('draft')).toHaveText(draft);
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
});

test('a draft whose reply was lost is not charged again, even after a restart', async ({
  app,
  page,
}) => {
  await loseNextReply(page);
  await app.startNote();
  await app.askForFirstDraft();
  await expect(app.text('Your note is saved')).toBeVisible();

  await app.restart();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
  await app.cards().click();
  await app.tap('Draft with AI');
  await expect(app.heading('Review draft')).toBeVisible();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
});

test('a draft whose reply was lost is shown, and checked, after the note is edited', async ({
  app,
  page,
}) => {
  await loseNextReply(page);
  await app.startNote('Move three outlets higher');
  await app.askForFirstDraft();
  await expect(app.text('Your note is saved')).toBeVisible();

  await app.fill('What changed?', 'Move four outlets higher');
  await app.tap('Draft with AI');
  await expect(app.text('counted before your last changes')).toBeVisible();
  await expect(app.text(/You said “four.*the draft says “three/)).toBeVisible();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();

  await app.tap('Discard');
  await app.answer('Discard draft');
  await app.tap('Draft with AI');
  await expect(app.part('draft-scope')).toContainText('four outlets');
  await expect(app.text('counted before your last changes')).toBeHidden();
  await expect(app.button('1 of 3 drafts left')).toBeVisible();
});

test('a failed draft offers a retry, and keeps the note', async ({
  app,
  page,
}) => {
  await page.route('**/ai/draft', failDraft);
  await app.startNote();
  await app.askForFirstDraft();
  await expect(
    app.text('it wasn’t counted. Your note is saved. Try again.'),
  ).toBeVisible();
  await expect(app.field('What changed?')).toHaveValue(NOTE);
});

test('an empty or overlong note is refused by name, and nothing is cut', async ({
  app,
}) => {
  await app.tap('New ticket');
  await app.tap('Draft with AI');
  await expect(app.text('Say what changed first.')).toBeVisible();

  const note = 'word '.repeat(802).trim();
  await app.fill('What changed?', note);
  await app.restart();
  await app.cards().click();
  await expect(
    app.text('Up to 4000 characters. Shorten it by 9.'),
  ).toBeVisible();
  await expect(app.field('What changed?')).toHaveValue(note);
});

test('lines are offered from the note, offline, and the money is checked against it', async ({
  app,
}) => {
  await app.setSwitch('airplane', true);
  await app.startNote(
    'rewire the shop, 3 guys 10 hours each, 50 ft 12/2, told him 650 for it',
  );
  await app.tap('Write it myself');
  await expect(app.field('Scope')).toHaveValue('');
  await expect(app.field('Title')).toHaveValue('Alder St kitchen');
  await expect(app.field('Hours')).toHaveCount(0);

  await app.tap(/3 × 10 h = 30 h/);
  const hours = await app
    .field('Hours')
    .evaluateAll(inputs => inputs.map(input => Number(input.value)));
  expect(hours.reduce((sum, part) => sum + part)).toBe(30);
  expect(Math.max(...hours)).toBeLessThanOrEqual(24);

  await app.tap(/^Add 50 ft/);
  await expect(app.field('Qty')).toHaveValue('50');
  await expect(app.button(/^Add 50 ft/)).toBeHidden();

  await app.tap(/^Add Flat price/);
  const flat = app.line('Material line 2');
  await expect(app.field('Qty', flat)).toHaveValue('1');
  await expect(app.field('Unit price', flat)).toHaveValue('');
  await expect(app.text('You said 650')).toBeVisible();
  await app.fill('Unit price', '650', flat);
  await expect(app.text('You said 650')).toBeHidden();

  await app.fill('Scope', 'Rewire the shop. About 12 hours of labor.');
  await expect(
    app.text('The scope says 12 h of labor, but the lines add up to 30 h.'),
  ).toBeVisible();
});

test('a draft asks before it replaces typed wording, and never blanks a reason', async ({
  app,
}) => {
  await app.startNote('Move three outlets higher');
  await app.tap('Write it myself');
  await app.fill('Scope', 'My own words.');
  await app.fill('Reason', 'The tile is taller.');
  await app.tap('Edit note');
  await app.askForFirstDraft();
  await app.tap('Accept');
  await app.answer('Replace');
  await expect(app.field('Scope')).toHaveValue(/three outlets/);
  await expect(app.field('Reason')).toHaveValue('The tile is taller.');
});
