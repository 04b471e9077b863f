import { DRAFT_DEADLINE_MS, LIMITS, SERVER_TIME_HEADER } from '@sayslip/core';
import fastify, { type FastifyReply } from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { accountRoutes } from './accounts/routes';
import { requireSignIn, signInRoutes, signOutRoute } from './auth/routes';
import type { Deps } from './deps';
import { draftRoutes } from './drafts/routes';
import {
  createEntitlements,
  entitlementRoutes,
  storeNotificationRoutes,
} from './entitlements';
import { acceptEmptyBodies } from './http/emptyBodies';
import { replyWithError } from './http/errorReplies';
import { ApiError } from './http/errors';
import {
  loggerOptions,
  OneLinePerRequest,
  type LogOptions,
} from './http/logging';
import { describeRoutes } from './http/openApi';
import { serviceRoutes } from './http/serviceRoutes';
import type { App } from './http/types';
import { photoRoutes } from './photos';
import { ticketRoutes } from './tickets';
import { MINUTE } from './time';

export interface AppOptions {
  log?: LogOptions;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  draftDeadlineMs?: number;
}

/** The whole API, not yet listening. */
export async function buildApp(
  deps: Deps,
  {
    log = { level: 'error' },
    trustProxy,
    draftDeadlineMs = DRAFT_DEADLINE_MS.server,
  }: AppOptions = {},
): Promise<App> {
  let closing = false;
  function stamped(reply: FastifyReply): FastifyReply {
    // A connection kept alive would hold up the shutdown.
    if (closing) reply.header('connection', 'close');
    return reply
      .header('cache-control', 'no-store')
      .header(SERVER_TIME_HEADER, deps.now().getTime());
  }

  const app: App = fastify({
    logger: loggerOptions(log),
    logController: new OneLinePerRequest(),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest photo on a weak signal.
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    // These are refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      replyWithError(error, request, stamped(reply)),
  }).withTypeProvider<ZodTypeProvider>();

  acceptEmptyBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and fill the OpenAPI page. Replies are not parsed again.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    stamped(reply);
    done();
  });
  app.addHook('preClose', async () => {
    closing = true;
  });
  // Helmet's Fastify plugin would build this again for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  await describeRoutes(app);

  const entitlements = createEntitlements({ ...deps, log: app.log });
  serviceRoutes(app, deps);
  signInRoutes(app, deps);
  storeNotificationRoutes(app, entitlements);
  await app.register(async (signedIn: App) => {
    requireSignIn(signedIn, deps);
    signOutRoute(signedIn, deps);
    accountRoutes(signedIn, deps, entitlements);
    draftRoutes(signedIn, { ...deps, entitlements, draftDeadlineMs });
    entitlementRoutes(signedIn, entitlements);
    ticketRoutes(signedIn, deps);
    photoRoutes(signedIn, deps);
  });
  return app;
}
