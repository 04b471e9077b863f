import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS, SERVER_TIME_HEADER } from '@sayslip/core';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { requireSignIn, signInRoutes, signOutRoute } from './auth/routes';
import type { Deps } from './deps';
import { replyWithError } from './http/errorReplies';
import { ApiError } from './http/errors';
import { loggerOptions, type LogOptions } from './http/logging';
import { serviceRoutes } from './http/serviceRoutes';
import type { App } from './http/types';
import { MINUTE } from './time';

export interface AppOptions {
  log?: LogOptions;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
}

/** The whole API, not yet listening. */
export async function buildApp(
  deps: Deps,
  { log = { level: 'error' }, trustProxy }: AppOptions = {},
): Promise<App> {
  const app: App = fastify({
    logger: loggerOptions(log),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest photo on a weak signal.
    requestTimeout: 10 * MINUTE,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and fill the OpenAPI page. Replies are not parsed again.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, deps.now().getTime());
    done();
  });

  await app.register(helmet);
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

  serviceRoutes(app, deps);
  signInRoutes(app, deps);
  await app.register(async (signedIn: App) => {
    requireSignIn(signedIn, deps);
    signOutRoute(signedIn, deps);
  });
  return app;
}
