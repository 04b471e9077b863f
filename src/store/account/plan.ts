import type { Entitlement, Usage } from '@sayslip/core';
import { save } from '../saving';
import type { Thunk } from '../types';
import { stageAccount } from './staging';

export const refreshPlan =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, { lanes }) =>
    lanes.account.runNow();

/** Shows at once what a draft or a purchase has just reported. */
export const updatePlan =
  (usage: Partial<Usage>, entitlement?: Entitlement): Thunk =>
  (dispatch, getState, { lanes }) => {
    const { plan } = getState().account;
    if (plan) {
      dispatch(
        stageAccount({
          plan: {
            ...plan,
            usage: { ...plan.usage, ...usage },
            entitlement: entitlement ?? plan.entitlement,
          },
        }),
      );
      void dispatch(save());
    }
    // Neither reply is the whole plan: the month may have turned, or the count moved with a subscription.
    void lanes.account.runNow();
  };
