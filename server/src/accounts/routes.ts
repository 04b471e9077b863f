import { accountSchema, profileSchema, quotaPeriod } from '@sayslip/core';
import { z } from 'zod';
import type { Deps } from '../deps';
import { draftsUsed } from '../drafts/quota';
import type { Entitlements } from '../entitlements';
import type { App } from '../http/types';
import { deleteAccount } from './deletion';
import { mergeProfile, readProfile } from './profiles';
import { readUser } from './users';

export function accountRoutes(
  app: App,
  deps: Deps,
  entitlements: Entitlements,
): void {
  app.get(
    '/account',
    {
      schema: {
        summary: 'The user, business profile, plan and drafts used',
        response: { 200: accountSchema },
      },
    },
    async ({ userId }) => {
      const { entitlement, subscriptionKeys } =
        await entitlements.current(userId);
      const [user, profile, used] = await Promise.all([
        readUser(deps.db, userId),
        readProfile(deps.db, userId),
        draftsUsed(deps, { userId, subscriptionKeys }),
      ]);
      const usage = {
        used,
        allowance: entitlement.monthlyAllowance,
        resetsAt: quotaPeriod(deps.now()).end.toISOString(),
      };
      return {
        user,
        profile,
        entitlement,
        usage,
        aiProvider: deps.model.provider,
      };
    },
  );

  app.put(
    '/account/profile',
    {
      schema: {
        summary: 'Keep the later of this business profile and the stored one',
        body: profileSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, body }) => mergeProfile(deps.db, userId, body),
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with its tickets, photos and sessions',
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, log }, reply) => {
      const { subscriptionKeys } = await entitlements.current(userId);
      await deleteAccount(deps, { userId, subscriptionKeys }, log);
      return reply.status(204).send();
    },
  );
}
