import type { Profile } from '@sayslip/core';
import { PROFILE_ID } from '../../models/outbox';
import { timeOfEdit } from '../clock';
import { pickImages, type ImportProblem } from '../images';
import { save } from '../saving';
import { enqueue } from '../sync/outbox';
import type { Thunk } from '../types';
import { stageProfile } from './staging';

export const editProfile =
  (changes: Partial<Profile>): Thunk =>
  (dispatch, getState, { now }) => {
    const { profile } = getState().account;
    dispatch(
      stageProfile({
        ...profile,
        ...changes,
        updatedAt: timeOfEdit(now(), profile),
      }),
    );
    dispatch(enqueue({ kind: 'profile', id: PROFILE_ID }));
    void dispatch(save());
  };

export const pickLogo = (): Thunk<Promise<ImportProblem | null>> => dispatch =>
  dispatch(
    pickImages({
      use: 'logo',
      room: () => 1,
      attach(logoId) {
        dispatch(enqueue({ kind: 'photo', id: logoId }));
        dispatch(editProfile({ logoId }));
      },
    }),
  );
