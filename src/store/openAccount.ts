import { configureStore } from '@reduxjs/toolkit';
import {
  BLANK_PROFILE,
  idFromBytes,
  isCurrency,
  type Session,
} from '@sayslip/core';
import type { AxiosInstance } from 'axios';
import type { Devices } from '../device';
import { createApi } from '../services/api';
import { syncPurchases } from './account/purchases';
import { accountChanged, accountSlice } from './account/slice';
import { openAccountDisk } from './disk/accountDisk';
import { syncAccount } from './sync/account';
import { createLane, type Lane } from './sync/lane';
import { syncPhotos } from './sync/photos';
import { itemsQueued, syncSlice } from './sync/slice';
import { syncTickets } from './sync/tickets';
import { networkChanged, syncNow } from './sync/triggers';
import { loadNewestSummaries, loadOlderSummaries } from './tickets/loading';
import { ticketsSlice } from './tickets/slice';
import type { AccountStore, Thunk, Tools } from './types';

export interface OpenAccount {
  store: AccountStore;
  tools: Tools;
  /** Resolves once older tickets are listed and the first sync has been tried. */
  caughtUp: Promise<void>;
  /** Stops all background work. */
  close(): void;
}

interface Options {
  devices: Devices;
  http: AxiosInstance;
  session: Session;
  onSignedOut(): void;
}

/** Each account gets a store of its own, so nothing of one can reach the next on the same phone. */
export async function openAccount({
  devices,
  http,
  session,
  onSignedOut,
}: Options): Promise<OpenAccount> {
  const { user } = session;
  const disk = await openAccountDisk(devices.openStorage(user.id));

  // Sync compares with what is listed, so it waits until everything is.
  const lane = (work: () => Thunk<Promise<void>>): Lane =>
    createLane(
      () => store.dispatch(work()),
      () =>
        store.getState().sync.online &&
        store.getState().tickets.olderSummaries === 'loaded',
    );

  const tools: Tools = {
    devices,
    disk,
    photos: devices.openPhotoFolder(user.id),
    api: createApi({
      http,
      session,
      sessions: devices.sessions,
      onSignedOut,
      onServerTime: time =>
        disk.setCounters({ clockOffset: time - devices.now() }),
    }),
    lanes: {
      tickets: lane(syncTickets),
      photos: lane(syncPhotos),
      account: lane(syncAccount),
      purchases: lane(syncPurchases),
    },
    draftCalls: new Map(),
    now: () => devices.now() + disk.counters().clockOffset,
    newId: () => idFromBytes(devices.randomBytes(16)),
  };

  const store: AccountStore = configureStore({
    reducer: {
      account: accountSlice.reducer,
      tickets: ticketsSlice.reducer,
      sync: syncSlice.reducer,
    },
    // The two development checks walk every ticket on each keystroke.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

  const { currency } = devices.region;
  const profile = isCurrency(currency)
    ? { ...BLANK_PROFILE, currency }
    : BLANK_PROFILE;
  store.dispatch(accountChanged(disk.atStart.account ?? { user, profile }));
  store.dispatch(itemsQueued(disk.atStart.outbox));
  await store.dispatch(loadNewestSummaries());

  const stops = [
    devices.network.watch(online => store.dispatch(networkChanged(online))),
    devices.billing.watchPurchases(tools.lanes.purchases.runNow),
    ...Object.values(tools.lanes).map(({ stop }) => stop),
    tools.api.close,
  ];
  return {
    store,
    tools,
    caughtUp: store
      .dispatch(loadOlderSummaries())
      .then(() => store.dispatch(syncNow())),
    close: () => stops.forEach(stop => stop()),
  };
}
