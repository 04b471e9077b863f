import { entitlementSchema, STORES } from '@sayslip/core';
import { z } from 'zod';
import { errorSchema } from '../http/errors';
import type { App } from '../http/types';
import type { Entitlements } from './service';

const store = z.enum(STORES);

export function entitlementRoutes(app: App, entitlements: Entitlements): void {
  app.post(
    '/entitlements/verify',
    {
      schema: {
        summary: "Check a store receipt, and answer with the account's plan",
        body: z.object({ store, receipt: z.string().trim() }),
        response: {
          200: entitlementSchema,
          409: errorSchema,
          429: errorSchema,
          503: errorSchema,
        },
      },
    },
    ({ userId, body }) => entitlements.verify(userId, body.store, body.receipt),
  );
}

/** Public: the store's signature is the credential. */
export function storeNotificationRoutes(
  app: App,
  entitlements: Entitlements,
): void {
  app.post(
    '/entitlements/notifications/:store',
    {
      schema: {
        summary: "Take a store's signed notice that a subscription changed",
        params: z.object({ store }),
        body: z.object({ signedPayload: z.string() }),
        response: { 204: z.undefined(), 503: errorSchema },
      },
    },
    async ({ params, body }, reply) => {
      await entitlements.takeNotification(params.store, body.signedPayload);
      return reply.status(204).send();
    },
  );
}
