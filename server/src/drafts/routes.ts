import {
  draftReplySchema,
  draftRequestSchema,
  usageSchema,
} from '@sayslip/core';
import { z } from 'zod';
import { errorSchema } from '../http/errors';
import type { App } from '../http/types';
import { draftFor, type Drafting } from './drafting';

const quotaSpentSchema = errorSchema.extend(
  usageSchema.omit({ resetsAt: true }).shape,
);

export function draftRoutes(app: App, drafting: Drafting): void {
  app.post(
    '/ai/draft',
    {
      schema: {
        summary: 'Draft wording from a rough note',
        headers: z.looseObject({
          'idempotency-key': z.string().min(1).max(255).optional(),
        }),
        body: draftRequestSchema,
        response: {
          200: draftReplySchema,
          402: quotaSpentSchema,
          422: errorSchema,
          429: errorSchema,
          502: errorSchema,
          504: errorSchema,
        },
      },
    },
    ({ userId, body, headers, socket, log }, reply) => {
      const stop = new AbortController();
      const deadline = setTimeout(() => stop.abort(), drafting.draftDeadlineMs);
      reply.raw.once('close', () => reply.raw.writableEnded || stop.abort());
      if (socket.destroyed) stop.abort();
      return draftFor(drafting, {
        userId,
        request: body,
        idempotencyKey: headers['idempotency-key'],
        signal: stop.signal,
        callerLeft: () => socket.destroyed,
        log,
      }).finally(() => clearTimeout(deadline));
    },
  );
}
