export const MONTHLY_DRAFTS = {
  free: 3,
  t25: 25,
  t100: 100,
  t300: 300,
} as const;

export type Tier = keyof typeof MONTHLY_DRAFTS;
export type PaidTier = Exclude<Tier, 'free'>;

export const PAID_TIERS: readonly PaidTier[] = ['t25', 't100', 't300'];

export const STORES = ['apple', 'google'] as const;
export type StoreName = (typeof STORES)[number];

/** The same product ids are set up in both stores. */
export function productIdOf(tier: PaidTier): string {
  return `com.sayslip.drafts.${tier}`;
}

export function tierOfProduct(productId: string): PaidTier | null {
  return PAID_TIERS.find(tier => productIdOf(tier) === productId) ?? null;
}

export function draftsLeft(usage: { used: number; allowance: number }): number {
  return Math.max(0, usage.allowance - usage.used);
}

/** The UTC calendar month that `at` falls in. `end` is the next reset. */
export function quotaPeriod(at: Date): { start: Date; end: Date } {
  const [year, month] = [at.getUTCFullYear(), at.getUTCMonth()];
  return {
    start: new Date(Date.UTC(year, month, 1)),
    end: new Date(Date.UTC(year, month + 1, 1)),
  };
}
