import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createChatModel } from '../../server/adapters/chatCompletions';
import type { CallOptions, Call } from './serverClient';

export const NOTE = {
  roughNote: 'Move three outlets higher, 2 hours',
  type: 'changeOrder',
};

export const DRAFT = {
  title: 'Raise outlets',
  scope: 'Move three outlets higher. The work takes 2 hours.',
  reason: '',
  approvalWording: 'I approve the extra work described above.',
};

export function askForDraft(
  { call }: { call: Call },
  { key, ...options }: CallOptions & { key?: string } = {},
) {
  return call('POST', '/ai/draft', {
    body: NOTE,
    headers: key ? { 'idempotency-key': key } : {},
    ...options,
  });
}

export type Step = (response: ServerResponse) => unknown;

export function replies(status: number, body: unknown): Step {
  return response =>
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

export function completes(message: object, finish_reason = 'stop'): Step {
  return replies(200, { choices: [{ message, finish_reason }] });
}

export function drafts(changes: object = {}): Step {
  return completes({ content: JSON.stringify({ ...DRAFT, ...changes }) });
}

/** A step that answers only when the test says so. */
export function held() {
  let arrive: Step;
  const reached = new Promise<ServerResponse>(resolve => (arrive = resolve));
  return {
    step: (response => arrive(response)) as Step,
    reached,
    hungUp: reached.then(response => once(response, 'close')),
    answer: (step = drafts()) => reached.then(step),
  };
}

/** A chat-completions server on a free port. */
export async function startScriptedModel() {
  const requests: (Pick<IncomingMessage, 'url' | 'headers'> & { body: any })[] =
    [];
  let steps = [drafts()];
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body) return;
    requests.push({ url: request.url, headers: request.headers, body });
    (steps.length > 1 ? steps.shift() : steps[0])(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    url,
    requests,
    /** The real adapter, aimed at this server. */
    adapter: createChatModel({ url, name: 'scripted', key: 'model-key' }),
    /** One step a request; the last one repeats. Forgets earlier requests. */
    script(...next: Step[]) {
      steps = next;
      requests.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
