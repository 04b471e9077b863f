import { z } from 'zod';
import { businessSchema } from '../account/schema';
import { LIMITS } from '../limits';
import { amountSchema } from '../money/amount';
import { idSchema, textSchema, timeSchema } from '../text';

const shortText = textSchema(LIMITS.shortText);
const longText = textSchema(LIMITS.longText);
const counter = z.int().min(1).max(LIMITS.ticketNumber);

/** At the limit tickets share a number, and their references tell them apart. */
export function nextTicketNumber(highest: number): number {
  return Math.min(highest + 1, LIMITS.ticketNumber);
}

export const ticketTypeSchema = z.enum(['changeOrder', 'tm']);

const laborLineSchema = z.object({
  id: idSchema,
  description: shortText,
  hours: amountSchema('hours'),
  rate: amountSchema('money'),
});

const materialLineSchema = z.object({
  id: idSchema,
  description: shortText,
  quantity: amountSchema('quantity'),
  unit: shortText,
  unitPrice: amountSchema('money'),
});

/** A photo's id also names its file on the phone and its key on the server. */
const photoSchema = z.object({
  id: idSchema,
  kind: z.enum(['evidence', 'replyScreenshot']),
  caption: shortText.default(''),
  takenAt: timeSchema,
});

const approvalSchema = z.object({
  id: idSchema,
  method: z.enum(['signature', 'verbal', 'writtenReply']),
  approverName: shortText,
  approvedAt: timeSchema,
  /** Minutes east of UTC where it was approved. */
  utcOffsetMinutes: z.int().min(-720).max(840),
  recordedAt: timeSchema,
  signatureSvg: textSchema(LIMITS.signatureChars).nullable().default(null),
  channel: z.enum(['text', 'email']).nullable().default(null),
  note: shortText.default(''),
  // A name at its limit, and the words around it.
  approvalLine: textSchema(LIMITS.shortText + 100).min(1),
});

/** The shape alone. `ticketSchema` adds the rules that span fields. */
export const ticketFieldsSchema = z.object({
  id: idSchema,
  number: counter,
  revision: counter,
  /** Tells apart two tickets that were given one number offline. Revisions share it. */
  reference: textSchema(32).min(1),
  type: ticketTypeSchema,
  status: z.enum(['draft', 'approved', 'voided']),
  jobName: shortText,
  customerName: shortText,
  customerPhone: shortText.default(''),
  siteAddress: shortText.default(''),
  roughNote: textSchema(LIMITS.note),
  title: shortText,
  scope: longText,
  reason: longText,
  approvalWording: shortText,
  noCharge: z.boolean(),
  taxPercent: amountSchema('percent'),
  laborLines: z.array(laborLineSchema).max(LIMITS.lines),
  materialLines: z.array(materialLineSchema).max(LIMITS.lines),
  photos: z.array(photoSchema).max(LIMITS.mergedPhotos),
  removedPhotoIds: z.array(idSchema).max(LIMITS.removedPhotos).default([]),
  approval: approvalSchema.nullable().default(null),
  business: businessSchema.nullable().default(null),
  /** Set on a version that lost a merge and was kept: the ticket it lost to. */
  copyOf: idSchema.nullable().default(null),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  voidedAt: timeSchema.nullable().default(null),
});

export type Ticket = z.infer<typeof ticketFieldsSchema>;
export type TicketType = Ticket['type'];
export type TicketStatus = Ticket['status'];
export type LaborLine = z.infer<typeof laborLineSchema>;
export type MaterialLine = z.infer<typeof materialLineSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Approval = z.infer<typeof approvalSchema>;
