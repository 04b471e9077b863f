import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BLANK_PROFILE } from '@sayslip/core';
import type { SavedAccount } from '../../models/savedAccount';

const initialState: SavedAccount = {
  user: { id: '', email: '', createdAt: '' },
  profile: BLANK_PROFILE,
  plan: null,
  consentedProvider: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged(state, { payload }: PayloadAction<Partial<SavedAccount>>) {
      Object.assign(state, payload);
    },
  },
});

export const { accountChanged } = accountSlice.actions;
