import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { TicketRecord } from './ticketRecord';

export type TicketRoute =
  | 'Note'
  | 'Review'
  | 'Editor'
  | 'Camera'
  | 'Approval'
  | 'Sign'
  | 'Share'
  | 'Detail';

export type Routes = Record<TicketRoute, { id: string }> & {
  Tickets: undefined;
  Settings: undefined;
  /** `noteId` is the ticket whose note is waiting for a draft. */
  Plans: { noteId?: string };
};

export type Navigation = NativeStackNavigationProp<Routes>;

/** Where the user left off with a ticket. */
export function routeFor({ ticket, local }: TicketRecord): TicketRoute {
  if (ticket.status !== 'draft') return 'Detail';
  if (local.aiDraft) return 'Review';
  const written = ticket.title || ticket.scope || ticket.approvalWording;
  return written || ticket.laborLines.length + ticket.materialLines.length > 0
    ? 'Editor'
    : 'Note';
}
