import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A mail server on a free port, which keeps what it receives. */
export async function startScriptedSmtp(options: SMTPServerOptions = {}) {
  const received: { to: string[]; user?: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ to, user, raw: await text(stream) });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    received,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
