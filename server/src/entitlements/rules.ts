import { MONTHLY_DRAFTS, type Entitlement, type Tier } from '@sayslip/core';
import { after, DAY, HOUR, MINUTE } from '../time';
import type { Subscription } from './store';
import type { SubscriptionRow } from './tables';

/** How long a tier outlasts its expiry while the store has not said that it ended. */
const BENEFIT_OF_DOUBT = 3 * DAY;

type GrantingRow = SubscriptionRow & { expires_at: Date };

function grants(row: SubscriptionRow, now: Date): row is GrantingRow {
  return (
    row.state === 'live' &&
    row.expires_at !== null &&
    now < after(row.expires_at, BENEFIT_OF_DOUBT)
  );
}

function wasPaidFor(state: SubscriptionRow['state']): boolean {
  return state === 'live' || state === 'held' || state === 'ended';
}

function highestFirst(a: Tier, b: Tier): number {
  return MONTHLY_DRAFTS[b] - MONTHLY_DRAFTS[a];
}

export function entitlementOf(rows: SubscriptionRow[], now: Date): Entitlement {
  const live = rows
    .filter(row => grants(row, now))
    .sort(
      (a, b) =>
        highestFirst(a.tier, b.tier) ||
        b.expires_at.getTime() - a.expires_at.getTime(),
    );
  const [best] = live;
  if (!best) {
    return {
      tier: 'free',
      monthlyAllowance: MONTHLY_DRAFTS.free,
      expiresAt: null,
      store: rows.find(row => row.state === 'held')?.store ?? null,
      nextTier: 'free',
    };
  }
  const [nextTier = 'free'] = live
    .map(row => (row.expires_at > best.expires_at ? row.tier : row.next_tier))
    .sort(highestFirst);
  return {
    tier: best.tier,
    monthlyAllowance: MONTHLY_DRAFTS[best.tier],
    expiresAt: best.expires_at.toISOString(),
    store: best.store,
    nextTier,
  };
}

/** A replaced or unpaid row is left out: its keys may be in use by another account. */
export function subscriptionKeysOf(rows: SubscriptionRow[]): string[] {
  const paidFor = rows.filter(row => wasPaidFor(row.state));
  return [...new Set(paidFor.flatMap(row => row.keys))].sort();
}

export function nextCheck(
  { state, expiresAt, acknowledge }: Subscription,
  now: Date,
): Date | null {
  switch (state) {
    case 'live': {
      if (!expiresAt || expiresAt <= now) return after(now, MINUTE);
      const routine = after(now, acknowledge ? 5 * MINUTE : DAY);
      return expiresAt < routine ? expiresAt : routine;
    }
    case 'held':
    case 'pending':
      return after(now, HOUR);
    case 'ended':
      return after(now, DAY);
    case 'abandoned':
      return null;
  }
}

export function nextCheckAfterFailure(row: SubscriptionRow, now: Date): Date {
  return after(now, row.state === 'live' ? MINUTE : HOUR);
}
