import { expect, test } from './app';

const JOB = {
  'Job name': 'Alder St kitchen',
  'Customer name': 'Dana R.',
  'Site address': '18 Alder St',
  'Customer phone': '555 0142',
};

test.beforeEach(async ({ app }) => {
  await app.startNote();
  await app.toList();
  await app.tap('New ticket');
  await app.choose('Alder St kitchen');
});

test('one tap on a recent job fills in its details, and not its note', async ({
  app,
}) => {
  for (const [name, value] of Object.entries(JOB))
    await expect(app.field(name)).toHaveValue(value);
  await expect(app.field('What changed?')).toHaveValue('');
});

test('Enter starts a line in the note, and moves on from a single-line field', async ({
  app,
  page,
}) => {
  await app.field('What changed?').pressSequentially('one\ntwo');
  await expect(app.field('What changed?')).toHaveValue('one\ntwo');

  await app.field('Job name').focus();
  for (const name of Object.keys(JOB)) {
    await expect(app.field(name)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(app.field('Customer phone')).not.toBeFocused();
  await expect(app.button('Draft with AI')).toBeVisible();
});
