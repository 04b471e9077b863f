import { appOn, expect, test } from './app';

test('a wrong code is refused, and case and spaces in the address do not matter', async ({
  device,
  email,
  mailbox,
}) => {
  const app = appOn(device);
  await app.fill('Email', 'not an address');
  await app.tap('Send code');
  await expect(app.text('Enter an email address')).toBeVisible();

  await app.fill('Email', ` ${email.toUpperCase()} `);
  await app.tap('Send code');
  const code = await mailbox.nextCode(email);
  await app.fill('Sign-in code', code === '000000' ? '111111' : '000000');
  await expect(app.text('That code isn’t right')).toBeVisible();

  await app.fill('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(app.heading('No tickets yet')).toBeVisible();
});

test('offline with no session, it asks for a connection', async ({
  device,
}) => {
  const app = appOn(device);
  await app.setSwitch('airplane', true);
  await expect(app.text('Connect to sign in')).toBeVisible();
  await expect(app.button('Send code')).toBeDisabled();
});

test('a session that the server has ended returns to Sign-in, and loses nothing', async ({
  app,
  page,
  email,
  mailbox,
}) => {
  await page.route(/\/api\/(tickets|account|auth\/refresh)/, route =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthorized', message: 'Sign in again.' },
    }),
  );
  await app.tap('New ticket');
  await app.fill('Job name', 'Garage subpanel');
  await expect(app.text('Please sign in again')).toBeVisible();

  await page.unrouteAll();
  await app.signIn(email, mailbox);
  await expect(app.cards()).toContainText(['Garage subpanel']);
});
