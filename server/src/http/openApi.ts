import swagger from '@fastify/swagger';
import type { RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from './errors';
import type { App } from './types';

/** For an `onRoute` hook: lists one more status that the route can answer. */
export function describeError(
  route: Pick<RouteOptions, 'schema'>,
  status: number,
): void {
  const own = route.schema?.response as object | undefined;
  route.schema = {
    ...route.schema,
    response: { [status]: errorSchema, ...own },
  };
}

/** Describes the routes that are added after it. */
export async function describeRoutes(app: App): Promise<void> {
  app.addHook('onRoute', route => {
    const { body, params, querystring, headers } = route.schema ?? {};
    if (body || params || querystring || headers) describeError(route, 400);
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sayslip API', version: '1.0.0' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
}
