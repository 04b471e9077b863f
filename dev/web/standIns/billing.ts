import type { PaidTier, StoreName } from '@sayslip/core';
import axios from 'axios';
import type { Billing, Purchase, TierOffer } from '../../../src/device/billing';
import type { Order } from '../../server/store/ledger';

export type BillingOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

export interface BillingControls {
  /** What purchases do from now on. */
  outcome(): BillingOutcome;
  setOutcome(outcome: BillingOutcome): void;
  approvePending(): Promise<void>;
  expire(): Promise<void>;
  refund(): Promise<void>;
  cancelRenewal(): Promise<void>;
  /** A purchase that only `restore()` reveals. */
  buyUnseen(tier: PaidTier): Promise<void>;
  /** Subscribes the account (the session's `user.id`) through Google Play. */
  buyInOtherStore(tier: PaidTier, accountId: string): Promise<void>;
}

const store: StoreName = 'apple';
const CUSTOMER = 'sayslip-dev.store.customer';
const OUTCOME = 'sayslip-dev.store.outcome';
const PENDING = 'sayslip-dev.store.pending';

export function createStandInBilling(): {
  billing: Billing;
  controls: BillingControls;
} {
  const customer =
    localStorage.getItem(CUSTOMER) ?? Math.random().toString(36).slice(2);
  localStorage.setItem(CUSTOMER, customer);
  const http = axios.create({ baseURL: '/api/dev/store' });
  const listeners = new Set<(purchase: Purchase) => void>();

  async function post<Reply>(action: string, body: object): Promise<Reply> {
    return (await http.post<Reply>(`/${customer}/${action}`, body)).data;
  }
  const buy = (order: Order): Promise<Purchase> => post('buy', order);
  const outcome = (): BillingOutcome =>
    (localStorage.getItem(OUTCOME) ?? 'succeed') as BillingOutcome;

  const billing: Billing = {
    store,
    listTiers: async () => (await http.get<TierOffer[]>('/tiers')).data,
    async purchase(tier, accountId) {
      const order: Order = { store, tier, accountId, onDevice: true };
      switch (outcome()) {
        case 'succeed':
          return { status: 'purchased', purchase: await buy(order) };
        case 'pending':
          localStorage.setItem(PENDING, JSON.stringify(order));
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error('The stand-in store is set to fail.');
      }
    },
    restore: () => post('restore', { store }),
    async heldPurchases() {
      const url = `/${customer}/held`;
      return (await http.get<Purchase[]>(url, { params: { store } })).data;
    },
    watchPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async finish() {},
    // The dev panel is this store's page for changing and cancelling.
    async manage() {},
  };

  const controls: BillingControls = {
    outcome,
    setOutcome: next => localStorage.setItem(OUTCOME, next),
    async approvePending() {
      const order = localStorage.getItem(PENDING);
      if (!order) return;
      const purchase = await buy(JSON.parse(order));
      localStorage.removeItem(PENDING);
      listeners.forEach(listener => listener(purchase));
    },
    expire: () => post('end', { atOnce: true }),
    refund: () => post('end', { atOnce: true }),
    cancelRenewal: () => post('end', { atOnce: false }),
    async buyUnseen(tier) {
      await buy({ store, tier, accountId: null, onDevice: false });
    },
    async buyInOtherStore(tier, accountId) {
      await buy({ store: 'google', tier, accountId, onDevice: false });
    },
  };

  return { billing, controls };
}
