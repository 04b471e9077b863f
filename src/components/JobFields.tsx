import type { ReactElement } from 'react';
import { TicketField } from './TicketField';

export function JobFields({
  ticketId,
  required,
}: {
  ticketId: string;
  required?: boolean;
}): ReactElement {
  return (
    <>
      <TicketField
        ticketId={ticketId}
        name="jobName"
        icon="briefcase"
        required={required}
      />
      <TicketField
        ticketId={ticketId}
        name="customerName"
        icon="user"
        required={required}
      />
      <TicketField ticketId={ticketId} name="siteAddress" icon="map-pin" />
      <TicketField ticketId={ticketId} name="customerPhone" icon="phone" />
    </>
  );
}
