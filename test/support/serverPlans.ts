import { randomUUID } from 'node:crypto';
import type { PaidTier } from '@sayslip/core';
import type { Stores, Subscription } from '../../server/src/entitlements/store';
import type { TestUser } from './server';

/** A store that says whatever the test last set, for tests of what a plan allows. */
export function createPlans() {
  const sold = new Map<string, Subscription>();
  const read = async (id: string) => ({ ...sold.get(id) });

  async function restore(user: TestUser, { id }: Subscription) {
    const { status, body } = await user.call('POST', '/entitlements/verify', {
      body: { store: 'apple', receipt: id },
    });
    if (status !== 200) throw new Error(body.message);
  }

  return {
    stores: { apple: { read, readReceipt: read } } satisfies Stores,
    restore,
    /** Changing the returned subscription changes it at the store. */
    async buy(
      user: TestUser,
      tier: PaidTier,
      expiresAt = new Date('2100-01-01'),
    ) {
      const subscription: Subscription = {
        id: randomUUID(),
        state: 'live',
        tier,
        nextTier: tier,
        expiresAt,
        accountId: user.user.id,
      };
      sold.set(subscription.id, subscription);
      await restore(user, subscription);
      return subscription;
    },
  };
}
