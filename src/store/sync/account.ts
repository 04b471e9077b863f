import { BLANK_PROFILE, type Profile } from '@sayslip/core';
import { PROFILE_ID, type OutboxItem } from '../../models/outbox';
import { getAccount, putProfile } from '../../services/account';
import { stageAccount, stageProfile } from '../account/staging';
import { save } from '../saving';
import type { Thunk } from '../types';
import { markSent, sendQueued } from './outbox';

const adoptProfile =
  (profile: Profile): Thunk =>
  (dispatch, getState) => {
    // A profile that nobody has edited would replace this phone's regional currency with dollars.
    const edited = profile.updatedAt !== BLANK_PROFILE.updatedAt;
    if (edited && !getState().sync.outbox[PROFILE_ID])
      dispatch(stageProfile(profile));
  };

const pushProfile =
  (item: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const winner = await putProfile(api, getState().account.profile);
    if (dispatch(markSent(item))) dispatch(adoptProfile(winner));
  };

export const syncAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const allSent = await dispatch(sendQueued('account', pushProfile));
    const planBefore = getState().account.plan;
    const { user, profile, ...plan } = await getAccount(api);
    dispatch(adoptProfile(profile));
    // A draft or a purchase that ended meanwhile knows better than this reply.
    if (getState().account.plan === planBefore)
      dispatch(stageAccount({ user, plan, deletionAsked: undefined }));
    await dispatch(save());
    if (!allSent) throw new Error('The profile is still unsent');
  };
