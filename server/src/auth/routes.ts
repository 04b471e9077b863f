import { domainToUnicode } from 'node:url';
import {
  emailSchema,
  LIMITS,
  sessionSchema,
  SIGN_IN_CODE_DIGITS,
} from '@sayslip/core';
import { z } from 'zod';
import type { Deps } from '../deps';
import { errorSchema, unauthorized } from '../http/errors';
import { describeError } from '../http/openApi';
import type { App } from '../http/types';
import { createBearerCheck } from './bearers';
import { redeemCode, sendCode } from './codes';
import { endSession, refreshSession, startSession } from './sessions';

/** A domain's `xn--` spelling names the same mailbox, so it opens the same account. */
const addressSchema = emailSchema
  .transform(email =>
    email.replace(/[^@]+$/, domain => domainToUnicode(domain)),
  )
  .pipe(emailSchema);

const codeSchema = z
  .string()
  // Normalizing is slow on long text.
  .max(LIMITS.shortText, { abort: true })
  .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`),
    `must be ${SIGN_IN_CODE_DIGITS} digits`,
  );

export function signInRoutes(app: App, deps: Deps): void {
  app.post(
    '/auth/request',
    {
      schema: {
        summary: 'Email a one-time code',
        body: z.object({ email: addressSchema }),
        response: { 204: z.undefined(), 429: errorSchema, 502: errorSchema },
      },
    },
    async ({ body, ip, log }, reply) => {
      await sendCode(deps, { email: body.email, ip, log });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Swap a code for a session',
        body: z.object({ email: addressSchema, code: codeSchema }),
        response: { 200: sessionSchema, 429: errorSchema },
      },
    },
    async ({ body }) => {
      await redeemCode(deps, body.email, body.code);
      return startSession(deps, body.email);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Swap a refresh token for new tokens',
        body: z.object({ refreshToken: z.string() }),
        response: { 200: sessionSchema, 401: errorSchema },
      },
    },
    ({ body }) => refreshSession(deps, body.refreshToken),
  );
}

/** Every route of this scope then needs a session token, and has `request.userId`. */
export function requireSignIn(scope: App, deps: Deps): void {
  const bearerOf = createBearerCheck(deps);
  scope.decorateRequest('userId', '');
  scope.decorateRequest('sessionId', '');
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
    describeError(route, 401);
  });
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw unauthorized();
    const bearer = await bearerOf(token);
    request.userId = bearer.userId;
    request.sessionId = bearer.sessionId;
  });
}

export function signOutRoute(app: App, { db }: Deps): void {
  app.post(
    '/auth/sign-out',
    {
      schema: { summary: 'End this session', response: { 204: z.undefined() } },
    },
    async ({ sessionId }, reply) => {
      await endSession(db, sessionId);
      return reply.status(204).send();
    },
  );
}
