import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../models/outbox';

interface SyncState {
  online: boolean;
  outbox: Record<string, OutboxItem>;
  /** How the last exchange of tickets ended. */
  lastRun: 'none' | 'done' | 'failed';
  /** Rises as photos arrive, so that those on screen look again. */
  photosArrived: number;
  /** The phone's own storage refused the last write. */
  saveFailed: boolean;
}

const initialState: SyncState = {
  online: true,
  outbox: {},
  lastRun: 'none',
  photosArrived: 0,
  saveFailed: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    statusChanged(
      state,
      {
        payload,
      }: PayloadAction<
        Partial<Pick<SyncState, 'online' | 'lastRun' | 'saveFailed'>>
      >,
    ) {
      Object.assign(state, payload);
    },
    itemsQueued(state, { payload }: PayloadAction<OutboxItem[]>) {
      for (const item of payload) state.outbox[item.id] = item;
    },
    itemSent(state, { payload }: PayloadAction<string>) {
      delete state.outbox[payload];
    },
    photoArrived(state) {
      state.photosArrived += 1;
    },
  },
});

export const { statusChanged, itemsQueued, itemSent, photoArrived } =
  syncSlice.actions;
