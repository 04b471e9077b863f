import type { OutboxItem, Outgoing } from '../../models/outbox';
import { isFinal, refusalOf } from '../../services/http';
import { save } from '../saving';
import type { LaneName, RootState, Thunk } from '../types';
import { throwIfOutage } from './outage';
import { itemSent, itemsQueued } from './slice';

const LANE_OF: Record<Outgoing['kind'], LaneName> = {
  ticket: 'tickets',
  deletion: 'tickets',
  photo: 'photos',
  profile: 'account',
};

/** Only stages, so that the caller's one write holds both the change and its place in the queue. */
export const enqueue =
  (item: OutboxItem): Thunk =>
  (dispatch, _getState, { disk, lanes }) => {
    disk.setOutboxItem(item.id, item);
    dispatch(itemsQueued([item]));
    if (!item.refusal) lanes[LANE_OF[item.kind]].runSoon();
  };

/** Each change queues a new object, so this is false once the user has changed the thing again. */
export const isLatest = (state: RootState, item: OutboxItem): boolean =>
  state.sync.outbox[item.id] === item;

/** False, leaving the queue alone, if there is a newer change still to send. */
export const markSent =
  (item: OutboxItem): Thunk<boolean> =>
  (dispatch, getState, { disk }) => {
    if (!isLatest(getState(), item)) return false;
    disk.setOutboxItem(item.id, null);
    dispatch(itemSent(item.id));
    return true;
  };

/** Sends a lane's items one at a time, past any that fail. False if some are worth another try. */
export const sendQueued =
  (
    lane: LaneName,
    send: (item: OutboxItem) => Thunk<Promise<void>>,
  ): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { api }) => {
    let allSent = true;
    for (const id of Object.keys(getState().sync.outbox)) {
      const item = getState().sync.outbox[id];
      if (!item || item.refusal || LANE_OF[item.kind] !== lane) continue;
      try {
        await dispatch(send(item));
      } catch (error) {
        await throwIfOutage(api, error);
        const refusal = refusalOf(error);
        if (!refusal || !isFinal(refusal)) allSent = false;
        else if (isLatest(getState(), item))
          dispatch(enqueue({ ...item, refusal: refusal.message }));
      }
      await dispatch(save());
    }
    return allSent;
  };

export const retryRefused = (): Thunk => (dispatch, getState) => {
  for (const { refusal, ...item } of Object.values(getState().sync.outbox)) {
    if (refusal) dispatch(enqueue(item));
  }
};
