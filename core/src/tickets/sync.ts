import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, timeSchema } from '../text';
import { ticketFieldsSchema, type Ticket } from './schema';

/** The body of `DELETE /tickets/:id`: which version the user saw and deleted. */
export const deletedVersionSchema = z.object({
  approvalId: idSchema.nullable().default(null),
  updatedAt: timeSchema,
  photoIds: z.array(idSchema).max(LIMITS.mergedPhotos).default([]),
  removedPhotoIds: z.array(idSchema).max(LIMITS.removedPhotos).default([]),
});

export type DeletedVersion = z.infer<typeof deletedVersionSchema>;

export function deletedVersionOf(ticket: Ticket): DeletedVersion {
  return {
    approvalId: ticket.approval?.id ?? null,
    updatedAt: ticket.updatedAt,
    photoIds: ticket.photos.map(photo => photo.id),
    removedPhotoIds: ticket.removedPhotoIds,
  };
}

/** One page of `GET /tickets?since=`. */
export const ticketChangesSchema = z.object({
  tickets: z.array(ticketFieldsSchema),
  /** Ids of deleted tickets. */
  deleted: z.array(idSchema),
  /** The next call's `since`. */
  cursor: z.int(),
  more: z.boolean(),
  /** The highest ticket number that the account ever stored, deleted ones too. */
  highestNumber: z.int(),
  /** Null before the first ticket. A new one means that the server was restored from a backup. */
  history: idSchema.nullable(),
});

export type TicketChanges = z.infer<typeof ticketChangesSchema>;
