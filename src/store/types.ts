import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Devices, PhotoFolder } from '../device';
import type { Api } from '../services/api';
import type { accountSlice } from './account/slice';
import type { AccountDisk } from './disk/accountDisk';
import type { Lane } from './sync/lane';
import type { syncSlice } from './sync/slice';
import type { ticketsSlice } from './tickets/slice';

export interface RootState {
  account: ReturnType<typeof accountSlice.reducer>;
  tickets: ReturnType<typeof ticketsSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
}

export type LaneName = 'tickets' | 'photos' | 'account' | 'purchases';

/** What thunks work with. All of it belongs to one account. */
export interface Tools {
  api: Api;
  devices: Devices;
  disk: AccountDisk;
  photos: PhotoFolder;
  lanes: Record<LaneName, Lane>;
  /** By ticket: the way to cancel its latest request for an AI draft. */
  draftCalls: Map<string, AbortController>;
  /** Epoch milliseconds: the phone's clock, corrected by the last server reply. */
  now(): number;
  newId(): string;
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Tools,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<RootState, Tools, UnknownAction>;
export type AccountStore = Store<RootState> & { dispatch: Dispatch };
