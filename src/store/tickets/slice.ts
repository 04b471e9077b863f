import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Ticket } from '@sayslip/core';
import type { DraftStatus } from '../../models/draftStatus';
import type { TicketRecord } from '../../models/ticketRecord';
import type { TicketSummary } from '../../models/ticketSummary';

interface TicketsState {
  /** Newest first. */
  summaries: readonly TicketSummary[];
  olderSummaries: 'loading' | 'loaded' | 'failed';
  /** The tickets that have been opened. */
  records: Record<string, TicketRecord>;
  /** How each ticket's latest request for an AI draft stands. A request outlives its screen. */
  draftStatuses: Record<string, DraftStatus>;
}

interface Changes {
  summaries: TicketSummary[];
  tickets?: Ticket[];
  removedIds?: string[];
  /** Nothing listed is replaced or removed. */
  allNew?: boolean;
}

const initialState: TicketsState = {
  summaries: [],
  olderSummaries: 'loading',
  records: {},
  draftStatuses: {},
};

function newestFirst(a: TicketSummary, b: TicketSummary): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  // A copy shares its original's time and revision, and the two must not swap places.
  return b.revision - a.revision || (a.id < b.id ? 1 : -1);
}

function merge(
  list: readonly TicketSummary[],
  { summaries, removedIds = [], allNew }: Changes,
): TicketSummary[] {
  const [only] = summaries;
  // Typing changes one ticket in place, which needs no pass over years of them.
  if (only && summaries.length + removedIds.length === 1) {
    const place = list.findIndex(summary => summary.id === only.id);
    if (list[place]?.createdAt === only.createdAt)
      return Object.assign([...list], { [place]: only });
  }
  // A first sync brings page after page of tickets that are newer than all those listed.
  const [newest] = list;
  if (
    allNew &&
    newest &&
    summaries.every(summary => newestFirst(summary, newest) < 0)
  ) {
    return [...summaries].sort(newestFirst).concat(list);
  }
  const replaced = new Set([
    ...removedIds,
    ...summaries.map(summary => summary.id),
  ]);
  return [
    ...list.filter(summary => !replaced.has(summary.id)),
    ...summaries,
  ].sort(newestFirst);
}

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {
    ticketsChanged(state, { payload }: PayloadAction<Changes>) {
      // Immer would visit every summary of a list that isn't frozen yet.
      (state as TicketsState).summaries = Object.freeze(
        merge(original(state)!.summaries, payload),
      );
      for (const ticket of payload.tickets ?? []) {
        const record = state.records[ticket.id];
        if (record) record.ticket = ticket;
      }
      for (const id of payload.removedIds ?? []) delete state.records[id];
    },
    recordHeld(state, { payload }: PayloadAction<TicketRecord>) {
      state.records[payload.ticket.id] = payload;
    },
    draftStatusChanged(
      state,
      { payload }: PayloadAction<{ id: string; status: DraftStatus }>,
    ) {
      state.draftStatuses[payload.id] = payload.status;
    },
    olderSummariesChanged(
      state,
      { payload }: PayloadAction<TicketsState['olderSummaries']>,
    ) {
      state.olderSummaries = payload;
    },
  },
});

export const {
  ticketsChanged,
  recordHeld,
  draftStatusChanged,
  olderSummariesChanged,
} = ticketsSlice.actions;
