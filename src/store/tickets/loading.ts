import type { TicketRecord } from '../../models/ticketRecord';
import type { Thunk } from '../types';
import { olderSummariesChanged, recordHeld, ticketsChanged } from './slice';

const loadSummaries =
  (from: number, to?: number): Thunk<Promise<void>> =>
  async (dispatch, _getState, { disk }) => {
    for (const readPage of disk.summaryPages.slice(from, to)) {
      dispatch(ticketsChanged({ summaries: await readPage() }));
    }
  };

export const loadNewestSummaries = (): Thunk<Promise<void>> =>
  loadSummaries(0, 1);

export const loadOlderSummaries =
  (): Thunk<Promise<void>> => async dispatch => {
    try {
      await dispatch(loadSummaries(1));
      dispatch(olderSummariesChanged('loaded'));
    } catch {
      dispatch(olderSummariesChanged('failed'));
    }
  };

/** Brings a ticket's body into memory, where screens and edits expect it. Rejects if it can't be read. */
export const openTicket =
  (id: string): Thunk<Promise<TicketRecord>> =>
  async (dispatch, getState, { disk }) => {
    const stored =
      getState().tickets.records[id] ?? (await disk.readRecord(id));
    const record = getState().tickets.records[id] ?? stored;
    if (!record) throw new Error('The ticket is not on this phone');
    dispatch(recordHeld(record));
    return record;
  };
