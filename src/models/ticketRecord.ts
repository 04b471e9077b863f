import type {
  Approval,
  Draft,
  DraftRequest,
  Photo,
  Ticket,
} from '@sayslip/core';

export interface ApprovalForm extends Pick<
  Approval,
  'method' | 'approverName' | 'note'
> {
  channel: NonNullable<Approval['channel']>;
  /** Unset stands for the moment of saving. */
  approvedAt?: string;
  /** The total, as written, in the summary that was last texted. */
  textedTotal?: string;
}

/** Work on a ticket that stays on this phone. */
export interface LocalWork {
  /** By field: what was typed but can't go on the ticket, such as a tax of "8.875". */
  unread: Record<string, string>;
  /** Kept until its draft is accepted or discarded, so asking again is never charged twice. */
  draftRequest: (DraftRequest & { key: string }) | null;
  /** A paid-for draft that is not yet accepted or discarded. */
  aiDraft: Draft | null;
  /** What has been entered on the Approval screen, since a written reply can take days. */
  approvalForm: Partial<ApprovalForm>;
  /** Picked for a written reply that is not yet saved. */
  screenshots: Photo[];
}

export const NO_LOCAL_WORK: LocalWork = {
  unread: {},
  draftRequest: null,
  aiDraft: null,
  approvalForm: {},
  screenshots: [],
};

export interface TicketRecord {
  ticket: Ticket;
  local: LocalWork;
}

/** Whether the note or the type has changed since a draft was asked for. */
export function editedSinceRequest({
  ticket,
  local: { draftRequest },
}: TicketRecord): boolean {
  return (
    draftRequest !== null &&
    (draftRequest.roughNote !== ticket.roughNote.trim() ||
      draftRequest.type !== ticket.type)
  );
}
