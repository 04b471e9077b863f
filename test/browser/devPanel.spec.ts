import { once } from 'node:events';
import { createServer } from 'node:http';
import { serveBuiltPreview } from '../../dev/preview';
import { expect, test } from './support';

test.use({ startPath: '/', viewport: { width: 1600, height: 1250 } });

const appIn = page => page.frameLocator('iframe');
const section = (page, name) => page.getByRole('region', { name });
const windowSize = page =>
  appIn(page)
    .locator('body')
    .evaluate(() => [innerWidth, innerHeight]);

async function signInByPanel(page, email) {
  const app = appIn(page);
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  const mail = section(page, 'Last mailed code');
  await expect(mail).toContainText(email);
  await app
    .getByLabel('Sign-in code')
    .fill(await mail.getByRole('status').innerText());
  await expect(app.getByText('No tickets yet')).toBeVisible();
  return app;
}

test('the code in the panel signs in, and the session survives a reload', async ({
  page,
  email,
}) => {
  const app = await signInByPanel(page, email);
  await page.reload();
  await expect(app.getByText('No tickets yet')).toBeVisible();
  await expect(section(page, 'Stand-ins in use')).toContainText(
    /Server:.*mail/i,
  );
});

test('the app’s window takes the chosen size, and keeps it', async ({
  page,
}) => {
  await expect.poll(() => windowSize(page)).toEqual([390, 844]);
  await page.getByLabel('Small phone').check();
  await expect.poll(() => windowSize(page)).toEqual([320, 568]);
  await page.getByLabel('Tablet').check();
  await page.getByLabel('Rotated').check();
  await page.reload();
  await expect.poll(() => windowSize(page)).toEqual([1180, 820]);
});

test('airplane mode takes the app offline, also after a reload', async ({
  page,
  email,
}) => {
  const offline = appIn(page).getByText('Connect to sign in');
  await page.getByLabel('Airplane mode').check();
  await expect(offline).toBeVisible();
  await page.reload();
  await expect(offline).toBeVisible();
  await page.getByLabel('Airplane mode').uncheck();
  await signInByPanel(page, email);
});

test('the model’s mode follows the panel, and the panel follows the server', async ({
  page,
  request,
  model,
}) => {
  await page.getByLabel('Drop a number').click();
  await expect
    .poll(async () => (await request.get('/api/dev/status')).json())
    .toMatchObject({ modelMode: 'dropNumber' });
  await model.setMode('timeout');
  await expect(page.getByLabel('Time out')).toBeChecked();
});

test('a pending purchase is approved from the panel, and what the app opens is listed', async ({
  page,
  email,
}) => {
  const app = await signInByPanel(page, email);
  await page.getByLabel('Stay pending').check();
  for (const name of ['Settings', 'See plans', 'Subscribe for']) {
    await app.getByRole('button', { name }).click();
  }
  await expect(app.getByText('Your purchase is pending')).toBeVisible();
  await page.getByRole('button', { name: 'Approve pending' }).click();
  await expect(app.getByText('Your plan renews on')).toBeVisible();

  await app.getByText('Privacy', { exact: true }).click();
  await expect(section(page, 'Sent from the app')).toContainText('/privacy');
});

test('on a narrow window the app comes first and the panel is a tap away', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const airplane = page.getByLabel('Airplane mode');
  await expect(page.locator('iframe')).toBeInViewport({ ratio: 1 });
  await expect(airplane).not.toBeInViewport();
  await page.getByRole('link', { name: 'Dev panel' }).click();
  await expect(airplane).toBeInViewport();
});

test('the preview passes a call to the API, and its hang-up too', async () => {
  const host = '127.0.0.1';
  const api = createServer().listen(0, host);
  await once(api, 'listening');
  const preview = await serveBuiltPreview(process.env.SAYSLIP_TEST_BUILD, {
    host,
    port: 0,
    apiUrl: `http://${host}:${api.address().port}`,
  });

  const caller = new AbortController();
  fetch(`${preview.url}/api/ai/draft`, {
    method: 'POST',
    body: '{}',
    signal: caller.signal,
  }).catch(() => {});
  const [call, reply] = await once(api, 'request');
  expect(call.url).toBe('/ai/draft');
  caller.abort();
  await expect.poll(() => reply.destroyed).toBe(true);

  await preview.close();
  api.close();
});
