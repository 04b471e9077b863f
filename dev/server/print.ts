import type { Browser } from '@playwright/test';
import { z } from 'zod';
import type { App } from '../../server/src/http/types';
import { findChromium } from '../chromium';

// A ticket's images are all inside its HTML.
const BODY_LIMIT = 128 * 1024 * 1024;

async function launchChromium(): Promise<Browser> {
  // Loaded at the first print, since it would slow every start.
  const { chromium } = await import('@playwright/test');
  return chromium.launch({
    executablePath: findChromium(),
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

async function printToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

/** Stands in for the phone's own HTML to PDF renderer. */
export function printRoutes(app: App): void {
  let running: Promise<Browser> | undefined;
  const forget = (): void => (running = undefined);

  function sharedBrowser(): Promise<Browser> {
    if (!running) {
      running = launchChromium();
      running.then(browser => browser.on('disconnected', forget), forget);
    }
    return running;
  }

  app.addHook('onClose', async () => (await running)?.close());

  app.post(
    '/dev/print',
    {
      bodyLimit: BODY_LIMIT,
      schema: { hide: true, body: z.object({ html: z.string() }) },
    },
    async (request, reply) => {
      const pdf = await printToPdf(await sharedBrowser(), request.body.html);
      return reply.type('application/pdf').send(pdf);
    },
  );
}
