import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DAY } from '../../../server/src/time';

export const PERIOD = 30 * DAY;

export interface ScriptedRequest {
  method: string;
  path: string;
  bearer: string;
  body: string;
}

export type Answer = [status: number, body?: unknown];

/** A local HTTP server whose answers a test can spoil or hold back. */
export async function startScriptedServer(
  answer: (request: ScriptedRequest) => Promise<Answer>,
) {
  const paths: string[] = [];
  let fault: { answer: Answer | 'hang up'; on: RegExp } | null = null;
  let delay: (() => Promise<void>) | null = null;

  const server = createServer(async (request, response) => {
    const path = request.url!;
    paths.push(path);
    const reply = fault?.on.test(path)
      ? fault.answer
      : await answer({
          method: request.method!,
          path,
          bearer: request.headers.authorization?.replace('Bearer ', '') ?? '',
          body: await text(request),
        });
    if (reply === 'hang up') return request.socket.destroy();
    const [status, body = ''] = reply;
    const bytes = typeof body === 'string' ? body : JSON.stringify(body);
    if (request.method === 'GET') await delay?.();
    response.writeHead(status, { connection: 'close' }).end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** How many requests have had `part` in their path. */
    calls: (part: string) => paths.filter(path => path.includes(part)).length,
    fail(failure: Answer | 'hang up' = [503], on = /./) {
      fault = { answer: failure, on };
    },
    recover() {
      fault = null;
    },
    /** The next read is answered as things stand when it arrives, but only on `release()`. */
    holdNextRead() {
      let release!: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const arrived = new Promise<void>(resolve => {
        delay = () => {
          delay = null;
          resolve();
          return released;
        };
      });
      return { arrived, release };
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
