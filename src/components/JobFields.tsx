import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TicketField } from './TicketField';

export function JobFields({
  ticketId,
  required,
}: {
  ticketId: string;
  required?: boolean;
}): ReactElement {
  const customer = useRef<TextInput>(null);
  const address = useRef<TextInput>(null);
  const phone = useRef<TextInput>(null);
  return (
    <>
      <TicketField
        ticketId={ticketId}
        name="jobName"
        icon="briefcase"
        required={required}
        next={customer}
      />
      <TicketField
        ticketId={ticketId}
        name="customerName"
        icon="user"
        required={required}
        inputRef={customer}
        next={address}
      />
      <TicketField
        ticketId={ticketId}
        name="siteAddress"
        icon="map-pin"
        inputRef={address}
        next={phone}
      />
      <TicketField
        ticketId={ticketId}
        name="customerPhone"
        icon="phone"
        inputRef={phone}
      />
    </>
  );
}
