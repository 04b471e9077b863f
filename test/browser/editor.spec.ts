import { expect, NOTE, test } from './app';

test('acceptance 3: totals calculate', async ({ app }) => {
  await app.setUpBusiness();
  await app.writeTicket();
  await expect(app.field('Tax %')).toHaveValue('8');
  await expect(app.part('subtotal')).toHaveText('$164.97');
  await expect(app.part('total')).toHaveText('$178.17');
});

test('acceptance 11: hours have a decimal keypad, which Done dismisses', async ({
  app,
}) => {
  await app.writeTicket();
  await expect(app.button('Done')).toBeHidden();
  await app.field('Hours').click();
  await expect(app.field('Hours')).toHaveAttribute('inputmode', 'decimal');
  await app.tap('Done');
  await expect(app.field('Hours')).not.toBeFocused();
  await expect(app.button('Done')).toBeHidden();
});

test('numbers are read as meant, or refused at their field', async ({
  app,
}) => {
  await app.writeTicket();
  await app.fill('Hours', '2,5');
  await app.fill('Rate', '$60');
  await app.fill('Qty', '.5');
  await app.field('Unit price').clear();
  await app.field('Unit price').pressSequentially('1,250.00');
  await expect(app.part('line-total')).toHaveText(['$150.00', '$625.00']);
  await expect(app.field('Hours')).toHaveValue('2.5');

  await app.fill('Hours', '25');
  await app.fill('Unit price', '1,250');
  await app.field('Tax %').pressSequentially('8.875');
  await app.tap('Done');
  await app.tap('Get approval');
  await expect(app.line('Labor line 1')).toContainText('Up to 24 hours a line');
  await expect(app.line('Material line 1')).toContainText(
    'Thousands or decimals?',
  );
  await expect(app.text('Use at most 2 decimals.')).toBeVisible();
  await expect(app.field('Tax %')).toHaveValue('8.875');
  await expect(app.part('total')).toBeHidden();
});

test('approval needs a job, a customer, a scope, and a line or "no charge"', async ({
  app,
  page,
}) => {
  await app.tap('New ticket');
  await app.tap('Write it myself');
  await app.tap('Get approval');
  await expect(app.text('Needed before approval.')).toHaveCount(3);

  await app.fill('Job name', 'Porch');
  await app.fill('Customer name', 'Lee M.');
  await app.fill('Scope', 'Tighten the rail.');
  await app.tap('Get approval');
  await expect(app.text('Add a line, or tick No charge.')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'No charge' }).click();
  await app.tap('Get approval');
  await expect(app.heading('Approval')).toBeVisible();
  await expect(app.part('total')).toHaveText('No charge');
});

test('names and addresses do not autocorrect', async ({ app }) => {
  await app.tap('New ticket');
  for (const name of ['Job name', 'Customer name', 'Site address']) {
    await expect(app.field(name)).toHaveAttribute('autocorrect', 'off');
    await expect(app.field(name)).toHaveAttribute('spellcheck', 'false');
  }
});

test('the list is newest first, and can be searched and filtered', async ({
  app,
}) => {
  await app.setUpBusiness();
  await app.writeTicket({ job: 'Café rewire', customer: 'Zoë' });
  await app.getSigned();
  await app.toList();
  await app.startNote(NOTE, { job: 'Garage' });
  await app.toList();
  await expect(app.cards()).toHaveText([/Garage/, /Café rewire/]);

  await app.fill('Search job, customer or number', 'CAFE zoe');
  await expect(app.cards()).toHaveText([/Café rewire/]);
  await app.choose('Draft');
  await expect(app.heading('No tickets match')).toBeVisible();
  await app.tap('Show all tickets');
  await app.choose('Approved');
  await expect(app.cards()).toHaveText([/Café rewire/]);
});

test('a repeat job takes at most 14 actions from opening the app to the share sheet', async ({
  app,
}) => {
  await app.setUpBusiness();
  await app.startNote();
  await app.askForFirstDraft();
  await app.tap('Accept');
  await app.restart();

  app.actions = 0;
  await app.tap('New ticket');
  await app.choose('Alder St kitchen');
  await app.fill(
    'What changed?',
    'add 4 recessed lights over the island, 2 hours',
  );
  await app.tap('Draft with AI');
  await app.tap('Accept');
  await app.tap('Add 2 hours');
  await app.tap(/^Add 4 recessed lights/);
  await app.fill('Unit price', '25');
  await app.tap('Done');
  await app.getSigned();
  const pdf = await app.sharePdf();

  expect(app.actions).toBeLessThanOrEqual(14);
  for (const text of ['Dana R.', '18 Alder St', '$237.60'])
    expect(pdf.text).toContain(text);
});

test('a long list folds its finished lines, which open on a tap', async ({
  app,
}) => {
  await app.writeTicket();
  for (const Hours of ['1', '2', '3', '4', '5'])
    await app.addLine('Labor', { Hours });
  await app.toList();
  await app.cards().click();
  await expect(app.part('subtotal')).toHaveText('$1,064.97');
  await expect(app.field('Hours')).toHaveCount(0);

  await app.tap(/^Labor, 5 h × \$60\.00/);
  await app.tap('Remove line', app.line('Labor line 6'));
  await app.answer('Remove line');
  await expect(app.part('subtotal')).toHaveText('$764.97');
});
