import type { PaidTier } from '@sayslip/core';
import type { Purchase } from '../../device';
import { verifyReceipt } from '../../services/entitlements';
import { isFinal, refusalOf } from '../../services/http';
import type { Thunk } from '../types';
import { updatePlan } from './plan';

// In the order that Restore reports them when it finds several purchases.
const VERDICTS = [
  'granted',
  'unconfirmed',
  'otherAccount',
  'refused',
  'notLive',
] as const;
type Verdict = (typeof VERDICTS)[number];

export type PurchaseOutcome = Verdict | 'pending' | 'cancelled' | 'storeFailed';

const verify =
  (purchase: Purchase): Thunk<Promise<Verdict>> =>
  async (dispatch, _getState, { api, devices: { billing } }) => {
    // If finishing fails the store hands the purchase over again, and the plan is granted already.
    const finish = (): Promise<void> =>
      billing.finish(purchase).catch(() => {});
    try {
      const entitlement = await verifyReceipt(
        api,
        billing.store,
        purchase.receipt,
      );
      dispatch(
        updatePlan({ allowance: entitlement.monthlyAllowance }, entitlement),
      );
      await finish();
      return entitlement.tier === 'free' ? 'notLive' : 'granted';
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal || !isFinal(refusal)) return 'unconfirmed';
      if (refusal.code !== 'receipt_owned') return 'refused';
      // The server has granted it to its owner. Left unfinished, it would be held even after it lapses.
      await finish();
      return 'otherAccount';
    }
  };

const verifyAll =
  (purchases: Purchase[]): Thunk<Promise<Verdict[]>> =>
  async dispatch => {
    const verdicts: Verdict[] = [];
    for (const purchase of purchases)
      verdicts.push(await dispatch(verify(purchase)));
    return verdicts;
  };

/** The store keeps a purchase until it is finished, so one that was paid for is never lost to a crash. */
export const syncPurchases =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { devices }) => {
    const verdicts = await dispatch(
      verifyAll(await devices.billing.heldPurchases()),
    );
    if (verdicts.includes('unconfirmed'))
      throw new Error('A purchase is still unconfirmed');
  };

const claim =
  (purchases: Purchase[]): Thunk<Promise<Verdict>> =>
  async (dispatch, _getState, { lanes }) => {
    const verdicts = await dispatch(verifyAll(purchases));
    if (verdicts.includes('unconfirmed')) lanes.purchases.runSoon();
    return VERDICTS.find(verdict => verdicts.includes(verdict)) ?? 'notLive';
  };

export const buyTier =
  (tier: PaidTier): Thunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, { devices: { billing } }) => {
    try {
      // The store would charge to change another account's subscription, which this one then can't use.
      const held = await dispatch(verifyAll(await billing.heldPurchases()));
      if (held.includes('otherAccount')) return 'otherAccount';
      const result = await billing.purchase(tier, getState().account.user.id);
      return result.status === 'purchased'
        ? await dispatch(claim([result.purchase]))
        : result.status;
    } catch {
      return 'storeFailed';
    }
  };

export const restorePurchases =
  (): Thunk<Promise<PurchaseOutcome>> =>
  (dispatch, _getState, { devices }) =>
    devices.billing.restore().then<PurchaseOutcome, PurchaseOutcome>(
      purchases => dispatch(claim(purchases)),
      () => 'storeFailed',
    );
