import { emailSchema, SIGN_IN_CODE_DIGITS } from '@sayslip/core';
import { z } from 'zod';
import type { Mailer } from '../../server/src/auth/mailer';
import type { App } from '../../server/src/http/types';

export function codeIn(text: string): string | undefined {
  return text.match(new RegExp(`\\b\\d{${SIGN_IN_CODE_DIGITS}}\\b`))?.[0];
}

/** Sends nothing, and shows the last code at /dev/mailbox. */
export function createMailbox(): Mailer & { routes(app: App): void } {
  const mails: { email: string; code?: string }[] = [];
  const querystring = z.object({ email: emailSchema.optional() });
  return {
    async send({ to, text }) {
      mails.push({ email: to, code: codeIn(text) });
    },
    routes(app) {
      app.get(
        '/dev/mailbox',
        { schema: { hide: true, querystring } },
        async ({ query }) =>
          mails.findLast(
            ({ email }) => !query.email || email === query.email,
          ) ?? null,
      );
    },
  };
}
