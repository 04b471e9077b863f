import type { Draft, DraftRequest, Photo, Ticket } from '@sayslip/core';

/** Work on a ticket that stays on this phone. */
export interface LocalWork {
  /** By field: what was typed but can't go on the ticket, such as a tax of "8.875". */
  unread: Record<string, string>;
  /** Kept until its draft arrives, so asking again is never charged twice. */
  draftRequest: (DraftRequest & { key: string }) | null;
  /** A paid-for draft that is not yet accepted or discarded. */
  aiDraft: Draft | null;
  /** Picked for a written reply that is not yet saved. */
  screenshots: Photo[];
}

export const NO_LOCAL_WORK: LocalWork = {
  unread: {},
  draftRequest: null,
  aiDraft: null,
  screenshots: [],
};

export interface TicketRecord {
  ticket: Ticket;
  local: LocalWork;
}
