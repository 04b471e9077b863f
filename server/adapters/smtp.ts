import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/auth/mailer';
import { SECOND } from '../src/time';

/** Short enough that the app hears of a dead mail server before it gives up itself. */
const TIMEOUT = 8 * SECOND;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** A code never crosses a network in the clear, unless the address says `?requireTLS=false`. */
export function requiresTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const stated = searchParams.get('requireTLS');
  return stated ? stated !== 'false' : !THIS_MACHINE.includes(hostname);
}

export function createSmtpMailer({
  url,
  from,
}: {
  url: string;
  from: string;
}): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requiresTls(url),
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from })
        .catch(({ code, responseCode }) => {
          // The mail server's own words can quote the address or the mail, and this is logged.
          throw new Error(`SMTP failed: ${code} ${responseCode ?? ''}`.trim());
        });
    },
  };
}
