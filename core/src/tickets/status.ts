import { businessSchema, type Business } from '../account/schema';
import { buildApprovalLine } from './approvalLine';
import { derivedId, referenceOf } from './ids';
import { photosOfKind, ticketSchema } from './rules';
import type { Approval, Photo, Ticket } from './schema';

export function newTicket(
  start: Pick<Ticket, 'id' | 'number' | 'taxPercent' | 'createdAt'>,
): Ticket {
  return {
    ...start,
    revision: 1,
    reference: referenceOf(start.id),
    type: 'changeOrder',
    status: 'draft',
    jobName: '',
    customerName: '',
    customerPhone: '',
    siteAddress: '',
    roughNote: '',
    title: '',
    scope: '',
    reason: '',
    approvalWording: '',
    noCharge: false,
    laborLines: [],
    materialLines: [],
    photos: [],
    removedPhotoIds: [],
    approval: null,
    business: null,
    copyOf: null,
    updatedAt: start.createdAt,
    voidedAt: null,
  };
}

/** Locks a draft. Throws unless the server would accept the result, so a signed ticket can always sync. */
export function approveTicket(
  draft: Ticket,
  given: Omit<Approval, 'approvalLine'>,
  business: Business,
  screenshots: readonly Photo[] = [],
): Ticket {
  if (draft.status !== 'draft') throw new Error('Only a draft can be approved');
  const approval = {
    ...given,
    approverName: given.approverName.replace(/\s+/g, ' ').trim(),
  };
  return ticketSchema.parse({
    ...draft,
    ...(draft.noCharge && { laborLines: [], materialLines: [] }),
    status: 'approved',
    photos: [...photosOfKind(draft, 'evidence'), ...screenshots],
    approval: { ...approval, approvalLine: buildApprovalLine(approval) },
    business: businessSchema.parse(business),
  });
}

export function reopenTicket(
  approved: Ticket,
  now: string,
): { voided: Ticket; next: Ticket } {
  if (approved.status !== 'approved' || !approved.approval) {
    throw new Error('Only an approved ticket can be reopened');
  }
  return {
    voided: { ...approved, status: 'voided', voidedAt: now },
    // It keeps `updatedAt`, so an untouched revision never beats one edited on another device.
    next: {
      ...approved,
      id: derivedId('revision', approved.approval.id),
      revision: approved.revision + 1,
      status: 'draft',
      photos: photosOfKind(approved, 'evidence'),
      approval: null,
      business: null,
      createdAt: now,
    },
  };
}
