import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../models/outbox';
import type { TicketSummary } from '../models/ticketSummary';
import type { RootState } from './types';

export type SyncStatus =
  'synced' | 'syncing' | 'offline' | 'failed' | 'refused';

/** What keeps a ticket from being whole on the server: itself, or one of its photos. */
export function unsentItemOf(
  { sync: { outbox } }: RootState,
  { id, imageIds }: TicketSummary,
): OutboxItem | undefined {
  return (
    outbox[id] ?? outbox[imageIds.find(imageId => imageId in outbox) ?? id]
  );
}

export function countUnsentTickets(state: RootState): number {
  return state.tickets.summaries.filter(summary => unsentItemOf(state, summary))
    .length;
}

const selectOutgoing = createSelector(
  [(state: RootState) => state.sync.outbox],
  outbox => Object.values(outbox),
);

export const selectFirstRefusal = (state: RootState): string | undefined =>
  selectOutgoing(state).find(item => item.refusal)?.refusal;

export function selectSyncStatus(state: RootState): SyncStatus {
  const { online, lastRun } = state.sync;
  if (!online) return 'offline';
  if (selectFirstRefusal(state)) return 'refused';
  if (lastRun === 'failed') return 'failed';
  return lastRun === 'done' && selectOutgoing(state).length === 0
    ? 'synced'
    : 'syncing';
}
