import { randomUUID } from 'node:crypto';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { deviceOf, type Device } from './device';
import { startStack, type Stack } from './stack';

export { expect, type Device };
export { isBeside, readPdf, type Pdf } from './pdf';
export { drawPicture } from './pictures';

interface Fixtures {
  /** Where `page` opens. `test.use({ startPath: '/' })` is the dev panel. */
  startPath: string;
  /** Console and page errors of every device. Any left at the end fail the test. */
  errors: string[];
  /** An address that no other test uses, since a worker's tests share its database. */
  email: string;
  /** The controls of `page`. */
  device: Device;
  /** Another device, with storage of its own, on the same server. */
  openDevice(options?: BrowserContextOptions): Promise<Device>;
  mailbox: {
    /** Waits for a code that it has not yet returned. */
    nextCode(email: string): Promise<string>;
  };
  model: {
    setMode(
      mode: 'faithful' | 'dropNumber' | 'slow' | 'timeout',
    ): Promise<void>;
  };
}

// The browser logs these itself. Refusals, a model that fails and being offline are all part of the product; a 500 is not.
const EXPECTED_FAILURE =
  /^Failed to load resource: (net::|.* status of (4\d\d|50[234]))/;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    const { url } = message.location();
    const expected =
      url.includes('/api/') && EXPECTED_FAILURE.test(message.text());
    if (message.type() === 'error' && !expected)
      errors.push(`${message.text()} (${url})`);
  });
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack(process.env.SAYSLIP_TEST_BUILD);
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, provide) => provide(stack.url),

  startPath: ['/app.html', { option: true }],

  errors: async ({ context }, provide) => {
    const errors = [];
    collectErrors(context, errors);
    await provide(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  page: async ({ page, startPath, errors }, provide) => {
    await page.goto(startPath);
    expect(errors, 'errors while loading').toEqual([]);
    await provide(page);
  },

  email: ({}, provide) =>
    provide(`sam-${randomUUID().slice(0, 8)}@example.com`),

  device: ({ page }, provide) => provide(deviceOf(page)),

  openDevice: async ({ browser, errors }, provide) => {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await page.goto('/app.html');
      return deviceOf(page);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  mailbox: async ({ request }, provide) => {
    const returned = new Set([undefined]);
    await provide({
      async nextCode(email) {
        let code;
        await expect(async () => {
          const reply = await request.get('/api/dev/mailbox', {
            params: { email },
          });
          code = (await reply.json())?.code;
          expect(returned.has(code), `no new code for ${email}`).toBe(false);
        }).toPass({ timeout: 20_000 });
        returned.add(code);
        return code;
      },
    });
  },

  model: async ({ request }, provide) => {
    const setMode = async mode =>
      expect(await request.put('/api/dev/model', { data: { mode } })).toBeOK();
    await provide({ setMode });
    await setMode('faithful');
  },
});
