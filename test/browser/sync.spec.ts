import { appOn, drawPicture, expect, NOTE, test } from './app';

async function signTicketWithPhoto(app) {
  await app.setUpBusiness();
  await app.writeTicket();
  await app.pick('Library', [await drawPicture(app.page)]);
  await app.fill('Caption', 'Covered outlet');
  await app.getSigned();
}

test('acceptance 10: tickets and photos reach a second device', async ({
  app,
  openDevice,
  email,
  mailbox,
}) => {
  await signTicketWithPhoto(app);
  const original = await app.sharePdf();
  await app.toList();
  await app.synced();
  await app.signOut();

  const tablet = appOn(await openDevice());
  await tablet.signIn(email, mailbox);
  await expect(tablet.text('Birch Electric')).toBeVisible();
  await expect(tablet.cards()).toHaveText([
    /Approved.*Alder St kitchen.*\$178\.17/,
  ]);
  await tablet.cards().click();
  await expect(tablet.button('Enlarge Photo 1')).toBeVisible();

  await tablet.setSwitch('airplane', true);
  await tablet.tap('Share');
  const copy = await tablet.sharePdf();
  expect(copy.images).toHaveLength(1);
  expect([copy.text, copy.images, copy.signatures]).toEqual([
    original.text,
    original.images,
    original.signatures,
  ]);
});

test('a PDF waits for a photo that has not arrived', async ({
  app,
  openDevice,
  email,
  mailbox,
}) => {
  await signTicketWithPhoto(app);
  await app.toList();
  await app.synced();

  const tablet = appOn(await openDevice());
  await tablet.page.route('**/api/photos/*', route => route.abort());
  await tablet.signIn(email, mailbox);
  await tablet.cards().click();
  await expect(tablet.text('Not on this phone yet')).toBeVisible();
  await tablet.tap('Share');
  await expect(
    tablet.heading('1 image is not on this phone yet'),
  ).toBeVisible();
  await expect(tablet.button('Share PDF')).toBeDisabled();

  await tablet.page.unrouteAll();
  expect((await tablet.sharePdf()).images).toHaveLength(1);
});

test('unsent tickets are counted at sign-out, hidden from the next account, and sent later', async ({
  app,
  page,
  email,
  mailbox,
}) => {
  await app.setSwitch('airplane', true);
  await app.startNote();
  await app.toList();
  await expect(page.getByLabel('Not synced yet')).toBeVisible();
  await app.tap('Settings');
  await app.tap('Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    '1 ticket has not synced yet',
  );
  await app.answer('Sign out');
  await expect(app.text('Connect to sign in')).toBeVisible();

  await app.setSwitch('airplane', false);
  await app.signIn(`other-${email}`, mailbox);
  await expect(app.heading('No tickets yet')).toBeVisible();
  await app.signOut();

  await app.signIn(email, mailbox);
  await expect(app.cards()).toContainText(['Alder St kitchen']);
  await expect(page.getByLabel('Not synced yet')).toBeHidden();
});

test('a refused ticket says why, and can be tried again', async ({
  app,
  page,
}) => {
  await page.route('**/api/tickets/*', route =>
    route.fulfill({
      status: 400,
      json: { code: 'bad_request', message: 'scope is too long' },
    }),
  );
  await app.startNote();
  await app.toList();
  await expect(app.cards()).toContainText(['Not synced: scope is too long']);
  await page.unrouteAll();
  await app.tap('Try again');
  await app.synced();
});

test('an edit from another device reaches an open ticket, but not the field being typed in', async ({
  app,
  openDevice,
  email,
  mailbox,
}) => {
  await app.startNote();
  await app.toList();
  await app.synced();
  await app.cards().click();
  await app.setSwitch('airplane', true);
  await app.field('What changed?').click();

  const tablet = appOn(await openDevice());
  await tablet.signIn(email, mailbox);
  await tablet.cards().click();
  await tablet.fill('What changed?', 'Something else');
  await tablet.fill('Job name', 'Alder St pantry');
  await tablet.toList();
  await tablet.synced();

  await app.setSwitch('airplane', false);
  await expect(app.field('Job name')).toHaveValue('Alder St pantry');
  await expect(app.field('What changed?')).toHaveValue(NOTE);
});

test('deleting the account warns about billing, and erases its tickets but not the month’s count', async ({
  app,
  page,
  email,
  mailbox,
}) => {
  await app.startNote();
  await app.askForFirstDraft();
  await app.tap('Accept');
  await app.toList();
  await app.synced();
  await app.tap('Settings');
  await app.tap('Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    'Store billing continues until you cancel',
  );
  await app.answer('Delete everything');

  await app.signIn(email, mailbox);
  await expect(app.heading('No tickets yet')).toBeVisible();
  await expect(app.button('2 of 3 drafts left')).toBeVisible();
});

test('a tax that one device refused is asked for on the other, not taken as none', async ({
  app,
  openDevice,
  email,
  mailbox,
}) => {
  await app.writeTicket();
  await app.fill('Tax %', '8.255');
  await app.toList();
  await app.synced();

  const tablet = appOn(await openDevice());
  await tablet.signIn(email, mailbox);
  await expect(tablet.cards()).not.toContainText('$');
  await tablet.cards().click();
  await tablet.tap('Get approval');
  await expect(tablet.text('Enter the tax, or 0 for none.')).toBeInViewport();
});
