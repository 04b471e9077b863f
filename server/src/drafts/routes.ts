import {
  draftReplySchema,
  draftRequestSchema,
  draftSchema,
  textSchema,
  usageSchema,
} from '@sayslip/core';
import { z } from 'zod';
import { errorSchema } from '../http/errors';
import type { App } from '../http/types';
import { draftFor, keptDraft, type Drafting } from './drafting';

const keySchema = textSchema(255).min(1);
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
          'idempotency-key': keySchema.optional(),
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

  app.get(
    '/ai/draft',
    {
      schema: {
        summary: 'The draft that was counted for an Idempotency-Key',
        querystring: z.object({ key: keySchema }),
        response: { 200: draftSchema, 404: errorSchema, 429: errorSchema },
      },
    },
    ({ userId, query }) => keptDraft(drafting, userId, query.key),
  );
}
