import { drawPicture, drawScreenshots, expect, isBeside, test } from './app';

const APPROVAL_LINE =
  /Approved in writing by text by Dana R\., \d+ \w{3} \d{4} \d+:\d\d/;

test.beforeEach(({ app }) => app.setUpBusiness());

test.describe('a ticket approved by written reply', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.writeTicket();
    await app.tap('Get approval');
    await app.choose('Written reply');
    await app.pick('Add screenshot', await drawScreenshots(page, 2));
    await expect(app.button(/^Remove Screenshot/)).toHaveCount(2);
    await app.tap('Save approval');
  });

  test('acceptance 6: both screenshots print beside the approval line', async ({
    app,
    page,
  }) => {
    await expect(page.getByLabel('PDF preview').first()).toBeVisible();
    const pdf = await app.sharePdf();
    const line = pdf.locate(pdf.text.match(APPROVAL_LINE)[0]);
    expect(pdf.images.map(image => isBeside(image, line))).toEqual([
      true,
      true,
    ]);
  });

  test('acceptance 7: the copied text carries the PDF’s own approval line', async ({
    app,
  }) => {
    const pdf = await app.sharePdf();
    const [line] = pdf.text.match(APPROVAL_LINE);
    const note = await app.copyInvoiceNote();
    await app.tap('Text customer');
    const message = (await app.take('text')).text;

    for (const text of [note, message]) expect(text).toContain(line);
    for (const text of [note, message, pdf.text])
      expect(text).not.toContain('she wants');
  });
});

test('acceptance 8: a whole ticket is made and shared offline', async ({
  app,
}) => {
  await app.setSwitch('airplane', true);
  await app.restart();
  await app.tap('New ticket');
  await expect(app.button('Draft with AI')).toBeDisabled();
  await expect(app.text('AI needs a connection')).toBeVisible();
  await app.toList();

  await app.writeTicket();
  await app.tap('Camera');
  await app.tap('Take photo');
  await expect(app.text('1 of 20')).toBeVisible();
  await app.tap('Done');
  await app.getSigned();
  const pdf = await app.sharePdf();
  expect([pdf.images.length, pdf.signatures.length]).toEqual([1, 1]);
  expect(pdf.text).toContain('$178.17');
});

test('acceptance 9: reopening makes a revision, and the old one shares as void', async ({
  app,
}) => {
  for (let number = 1; number < 12; number++) {
    await app.tap('New ticket');
    await app.fill('Job name', `Earlier job ${number}`);
    await app.tap('Back');
  }
  await app.writeTicket();
  await app.getSigned();
  await app.tap('Back');
  await app.tap('Reopen');
  await app.answer('Void and reopen');

  await expect(app.heading('Change order #12 rev 2')).toBeVisible();
  await expect(app.field('Hours')).toHaveValue('2.5');
  await expect(app.part('line-total')).toHaveText(['$150.00', '$14.97']);

  await app.toList();
  await expect(app.cards().nth(0)).toContainText(/#12 rev 2\s*Draft/);
  await expect(app.cards().nth(1)).toContainText(/#12 rev 1\s*Voided/);
  await app.cards().nth(1).click();
  await expect(app.button('Open revision 2')).toBeVisible();
  await expect(app.button('Reopen')).toBeHidden();
  await app.tap('Share');
  expect((await app.sharePdf()).text).toContain('VOID');
  expect(await app.copyInvoiceNote()).toContain('VOID');
});

test('odd text and a half cent come out exactly, on the screen, the PDF and the note', async ({
  app,
}) => {
  const [part, customer] = ['3/4" PEX & tee <behind wall>', "Zoë O'Neil 李"];
  await app.writeTicket({ job: '$& {{total}} $t(app.name) ../x', customer });
  await app.addLine('Material', {
    Description: part,
    Qty: '0.5',
    'Unit price': '8.03',
  });
  await expect(app.part('line-total').last()).toHaveText('$4.02');
  await app.getSigned();

  const pdf = await app.sharePdf();
  for (const text of [pdf.text, await app.copyInvoiceNote()]) {
    for (const exact of [
      part,
      customer,
      '$4.02',
      '$& {{total}} $t(app.name) ../x',
    ])
      expect(text).toContain(exact);
  }
  expect(pdf.name).toMatch(/^[\w-]+\.pdf$/);
});

test('changing the name, logo and currency leaves an approved document as it was', async ({
  app,
  page,
}) => {
  await app.tap('Settings');
  await app.pick('Add logo', [
    await drawPicture(page, { width: 300, height: 100, format: 'png' }),
  ]);
  await expect(app.button('Change logo')).toBeEnabled();
  await app.toList();
  await app.writeTicket();
  await app.getSigned();
  const before = await app.sharePdf();
  expect(before.images.map(image => image.pixels)).toEqual([
    { width: 300, height: 100 },
  ]);

  await app.toList();
  await app.tap('Settings');
  await app.pick('Change logo', [
    await drawPicture(page, { width: 90, height: 90, color: 'red' }),
  ]);
  await app.fill('Business name', 'Oak Electric');
  await app.choose('EUR');
  await app.toList();
  await app.synced();
  await expect(app.cards()).toContainText(['$178.17']);
  await app.cards().click();
  await app.tap('Share');
  const after = await app.sharePdf();
  expect([after.text, after.images]).toEqual([before.text, before.images]);
});

test('deleting an approved ticket asks first', async ({ app, page }) => {
  await app.writeTicket();
  await app.getSigned();
  await app.tap('Back');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.tap('Delete ticket');
  await app.answer('Cancel');
  await app.tap('Delete ticket');
  await app.answer('Delete');
  await expect(app.heading('No tickets yet')).toBeVisible();
});
