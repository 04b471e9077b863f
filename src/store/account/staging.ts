import type { Profile } from '@sayslip/core';
import type { SavedAccount } from '../../models/savedAccount';
import type { Thunk } from '../types';
import { accountChanged } from './slice';

export const stageAccount =
  (changes: Partial<SavedAccount>): Thunk =>
  (dispatch, getState, { disk }) => {
    dispatch(accountChanged(changes));
    disk.setAccount(getState().account);
  };

export const stageProfile =
  (profile: Profile): Thunk =>
  (dispatch, getState, { disk, lanes }) => {
    const { logoId } = getState().account.profile;
    dispatch(stageAccount({ profile }));
    if (logoId === profile.logoId) return;
    for (const id of [logoId, profile.logoId]) {
      if (id) disk.setPhotoToSettle(id, true);
    }
    lanes.photos.runSoon();
  };
