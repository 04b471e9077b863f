import type { Ticket } from '@sayslip/core';
import type { LocalWork } from '../../models/ticketRecord';
import { summarize } from '../../models/ticketSummary';
import { enqueue } from '../sync/outbox';
import type { Thunk } from '../types';
import { recordHeld, ticketsChanged } from './slice';

/** The one way that tickets change, in memory and for the next write. */
export const stageTickets =
  (tickets: Ticket[], removedIds: string[] = []): Thunk =>
  (dispatch, getState, { disk }) => {
    if (tickets.length + removedIds.length === 0) return;
    const listed = getState().tickets.summaries;
    const allNew =
      removedIds.length === 0 && !tickets.some(({ id }) => disk.hasTicket(id));

    function settleChangedImages(id: string, after: string[]): void {
      const before =
        (disk.hasTicket(id) &&
          listed.find(summary => summary.id === id)?.imageIds) ||
        [];
      for (const imageId of [...before, ...after]) {
        if (before.includes(imageId) !== after.includes(imageId))
          disk.setPhotoToSettle(imageId, true);
      }
    }

    const summaries = tickets.map(ticket => {
      const summary = summarize(ticket);
      settleChangedImages(ticket.id, summary.imageIds);
      disk.setTicket(ticket, summary);
      if (ticket.number > disk.counters().highestNumber)
        disk.setCounters({ highestNumber: ticket.number });
      return summary;
    });
    for (const id of removedIds) {
      settleChangedImages(id, []);
      disk.removeTicket(id);
    }
    dispatch(ticketsChanged({ summaries, tickets, removedIds, allNew }));
  };

/** A change made on this phone, which the server has yet to hear of. */
export const stageOwnChange =
  (ticket: Ticket): Thunk =>
  dispatch => {
    dispatch(stageTickets([ticket]));
    dispatch(enqueue({ kind: 'ticket', id: ticket.id }));
  };

export const stageLocalWork =
  (id: string, local: LocalWork): Thunk =>
  (dispatch, getState, { disk }) => {
    const record = getState().tickets.records[id];
    if (!record) return;
    dispatch(recordHeld({ ...record, local }));
    disk.setLocalWork(id, local);
    for (const screenshot of record.local.screenshots) {
      if (!local.screenshots.includes(screenshot))
        disk.setPhotoToSettle(screenshot.id, true);
    }
    for (const screenshot of local.screenshots) {
      if (disk.photosToSettle.has(screenshot.id))
        disk.setPhotoToSettle(screenshot.id, false);
    }
  };
