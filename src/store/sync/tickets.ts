import type { Ticket } from '@sayslip/core';
import { PROFILE_ID, type OutboxItem } from '../../models/outbox';
import { deleteTicket, getChanges, putTicket } from '../../services/tickets';
import { saveOrThrow } from '../saving';
import { stageTickets } from '../tickets/staging';
import type { Thunk } from '../types';
import { enqueue, isLatest, markSent, sendQueued } from './outbox';
import { queueEveryPhoto } from './photos';
import { statusChanged } from './slice';

/** Takes the server's word for every ticket that has nothing unsent. */
const adopt =
  (tickets: Ticket[], deleted: string[]): Thunk =>
  (dispatch, getState, { disk }) => {
    const { outbox } = getState().sync;
    dispatch(
      stageTickets(
        tickets.filter(ticket => !outbox[ticket.id]),
        deleted.filter(id => !outbox[id] && disk.hasTicket(id)),
      ),
    );
  };

const push =
  (item: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, disk }) => {
    const record = await disk.readRecord(item.id);
    // An approval that the phone can't save is taken back, so only what is saved may leave.
    await dispatch(saveOrThrow());
    if (!isLatest(getState(), item)) return;

    let held: Ticket | null;
    if (item.kind === 'deletion')
      held = await deleteTicket(api, item.id, item.version);
    else if (record) held = await putTicket(api, record.ticket);
    else throw new Error('A queued ticket could not be read');

    if (dispatch(markSent(item)))
      dispatch(held ? adopt([held], []) : adopt([], [item.id]));
  };

/** Queued tickets are safe from the pull that follows, and merging makes a repeat harmless. */
const queueEverything =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    await dispatch(queueEveryPhoto());
    dispatch(enqueue({ kind: 'profile', id: PROFILE_ID }));
    for (const { id } of getState().tickets.summaries)
      dispatch(enqueue({ kind: 'ticket', id }));
  };

const pull =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api, disk }) => {
    for (let more = true; more;) {
      const { cursor, history } = disk.counters();
      const page = await getChanges(api, cursor);
      const serverWasRestored =
        page.cursor < cursor || (cursor > 0 && page.history !== history);
      if (serverWasRestored) {
        await dispatch(queueEverything());
        disk.setCounters({ cursor: 0 });
        continue;
      }
      dispatch(adopt(page.tickets, page.deleted));
      disk.setCounters({
        cursor: page.cursor,
        history: page.history,
        highestNumber: Math.max(
          page.highestNumber,
          disk.counters().highestNumber,
        ),
      });
      await dispatch(saveOrThrow());
      more = page.more;
    }
  };

export const syncTickets =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { lanes }) => {
    try {
      const allSent = await dispatch(sendQueued('tickets', push));
      await dispatch(pull());
      void lanes.photos.runNow();
      if (!allSent) throw new Error('Some tickets are still unsent');
      dispatch(statusChanged({ lastRun: 'done' }));
    } catch (error) {
      dispatch(statusChanged({ lastRun: 'failed' }));
      throw error;
    }
  };
