import {
  deletedVersionSchema,
  idSchema,
  ticketChangesSchema,
  ticketFieldsSchema,
  ticketSchema,
  type Ticket,
} from '@sayslip/core';
import type { Pool } from 'pg';
import { z } from 'zod';
import { ApiError, errorSchema } from '../http/errors';
import type { App } from '../http/types';
import { changesSince } from './changes';
import type { Version } from './merge';
import { storeVersion } from './store';

const params = z.object({ id: idSchema });
const sinceSchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
});
/** What the server holds after a call. Null is a deleted ticket. */
const heldSchema = z.object({ ticket: ticketFieldsSchema.nullable() });
const refusalSchema = errorSchema.extend(heldSchema.shape);

export function ticketRoutes(app: App, { pool }: { pool: Pool }): void {
  async function store(
    userId: string,
    incoming: Version,
  ): Promise<Ticket | null> {
    const { kept, refused } = await storeVersion(pool, userId, incoming);
    const ticket = kept.status === 'deleted' ? null : kept;
    if (!refused) return ticket;
    throw new ApiError(
      409,
      'already_approved',
      'This ticket has an approval, and is never overwritten.',
      { details: { ticket } },
    );
  }

  app.put(
    '/tickets/:id',
    {
      schema: {
        summary: 'Merge a ticket with the stored one',
        params,
        body: ticketSchema,
        response: {
          200: ticketFieldsSchema,
          409: refusalSchema,
          410: refusalSchema,
        },
      },
    },
    async ({ userId, params: { id }, body }) => {
      if (body.id !== id) {
        throw new ApiError(400, 'invalid_request', 'id: must match the path');
      }
      const ticket = await store(userId, body);
      if (ticket) return ticket;
      throw new ApiError(410, 'deleted', 'This ticket was deleted.', {
        details: { ticket },
      });
    },
  );

  app.delete(
    '/tickets/:id',
    {
      schema: {
        summary: 'Delete a version of a ticket; a draft changed since survives',
        params,
        body: deletedVersionSchema,
        response: { 200: heldSchema, 409: refusalSchema },
      },
    },
    async ({ userId, params: { id }, body }) => ({
      ticket: await store(userId, { id, status: 'deleted', ...body }),
    }),
  );

  app.get<{ Querystring: z.infer<typeof sinceSchema>; Reply: string }>(
    '/tickets',
    {
      schema: {
        summary: 'A page of the changes after a cursor',
        querystring: sinceSchema,
        response: { 200: ticketChangesSchema },
      },
    },
    async ({ userId, query }, reply) => {
      const page = await changesSince(pool, userId, query.since);
      reply.type('application/json');
      return page;
    },
  );
}
