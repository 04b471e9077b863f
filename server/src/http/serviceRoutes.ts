import { z } from 'zod';
import type { Deps } from '../deps';
import { ApiError, errorSchema } from './errors';
import type { App } from './types';

export function serviceRoutes(app: App, { pool }: Deps): void {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Whether this server can reach its database',
        response: {
          200: z.object({ status: z.literal('ok') }),
          503: errorSchema,
        },
      },
    },
    async () => {
      await pool.query('select 1').catch(() => {
        throw new ApiError(503, 'unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
