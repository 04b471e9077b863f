import type { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import { idSchema } from '@sayslip/core';
import { z } from 'zod';
import type { Deps } from '../deps';
import { errorSchema } from '../http/errors';
import type { App } from '../http/types';
import { receivePhoto } from './form';
import { addPhoto, openPhoto } from './library';

export function photoRoutes(app: App, deps: Deps): void {
  // A scope of its own, so that no other route takes a form.
  app.register(async (scope: App) => {
    await scope.register(multipart);
    scope.post(
      '/photos',
      {
        schema: {
          summary: 'Upload a JPEG or PNG under its id, once',
          consumes: ['multipart/form-data'],
          body: z.object({ id: idSchema, file: z.file() }),
          response: {
            200: z.object({ remoteKey: idSchema }),
            413: errorSchema,
            415: errorSchema,
          },
        },
        // The form is checked as it streams, so its schema only describes it.
        validatorCompiler: () => () => true,
      },
      async request => ({
        remoteKey: await addPhoto(deps, request.userId, sink =>
          receivePhoto(request, sink),
        ),
      }),
    );
  });

  app.get<{ Params: { key: string }; Reply: Readable }>(
    '/photos/:key',
    {
      schema: {
        summary: "Download one of the account's photos",
        params: z.object({ key: idSchema }),
        response: {
          200: { content: { 'image/*': { schema: z.file() } } },
          404: errorSchema,
        },
      },
      // A download that began before a shutdown would keep its connection, and the server, alive.
      async onResponse() {
        if (!app.server.listening) app.server.closeIdleConnections();
      },
    },
    async ({ userId, params }, reply) => {
      const { type, bytes, stream } = await openPhoto(deps, userId, params.key);
      return reply
        .type(type)
        .header('content-length', bytes)
        .header('cache-control', 'no-store')
        .send(stream);
    },
  );
}
