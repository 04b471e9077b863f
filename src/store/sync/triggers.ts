import { save } from '../saving';
import { loadOlderSummaries } from '../tickets/loading';
import type { Thunk } from '../types';
import { retryRefused } from './outbox';
import { statusChanged } from './slice';

/** Resolves once tickets and the account are exchanged. Photos and purchases carry on behind. */
export const syncNow =
  (): Thunk<Promise<void>> =>
  async (_dispatch, _getState, { lanes }) => {
    void lanes.purchases.runNow();
    await Promise.all([lanes.tickets.runNow(), lanes.account.runNow()]);
  };

/** For a return to the foreground or a pull-to-refresh: tries again whatever has failed. */
export const refreshEverything =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { devices }) => {
    devices.network.refresh();
    dispatch(retryRefused());
    await dispatch(save());
    if (getState().tickets.olderSummaries === 'failed')
      await dispatch(loadOlderSummaries());
    await dispatch(syncNow());
  };

export const networkChanged =
  (online: boolean): Thunk =>
  (dispatch, getState) => {
    if (online === getState().sync.online) return;
    dispatch(statusChanged({ online }));
    if (online) void dispatch(syncNow());
  };
