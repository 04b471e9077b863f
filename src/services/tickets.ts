import type { DeletedVersion, Ticket, TicketChanges } from '@sayslip/core';
import type { Api } from './api';
import { refusalOf } from './http';

/** What the server holds after a call: a ticket, or null for a deleted one. */
type Held = Ticket | null;

/** Losing a merge is an answer, not a failure: the reply says what won. */
function winnerOf(error: unknown): Held {
  const refusal = refusalOf<{ ticket?: Held }>(error);
  if (refusal?.body.ticket === undefined) throw error;
  return refusal.body.ticket;
}

export function putTicket(api: Api, ticket: Ticket): Promise<Held> {
  return api
    .call<Ticket>({ method: 'PUT', url: `/tickets/${ticket.id}`, data: ticket })
    .catch(winnerOf);
}

export function deleteTicket(
  api: Api,
  id: string,
  version: DeletedVersion,
): Promise<Held> {
  return api
    .call<{ ticket: Held }>({
      method: 'DELETE',
      url: `/tickets/${id}`,
      data: version,
    })
    .then(reply => reply.ticket, winnerOf);
}

export function getChanges(api: Api, since: number): Promise<TicketChanges> {
  return api.call({ url: '/tickets', params: { since } });
}
