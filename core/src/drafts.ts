import { z } from 'zod';
import { LIMITS } from './limits';
import { textSchema } from './text';
import { ticketFieldsSchema, ticketTypeSchema } from './tickets/schema';

/** The server gives up first, so the app always hears why. */
export const DRAFT_DEADLINE_MS = { server: 25_000, app: 35_000 } as const;

export const draftRequestSchema = z.object({
  roughNote: textSchema(LIMITS.note).refine(
    note => note.trim() !== '',
    'is empty',
  ),
  type: ticketTypeSchema,
});

export const draftSchema = ticketFieldsSchema.pick({
  title: true,
  scope: true,
  reason: true,
  approvalWording: true,
});

export const draftReplySchema = draftSchema.extend({
  used: z.int(),
  allowance: z.int(),
});

export type DraftRequest = z.infer<typeof draftRequestSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftField = keyof Draft;
export type DraftReply = z.infer<typeof draftReplySchema>;
