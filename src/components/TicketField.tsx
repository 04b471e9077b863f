import type { Ticket } from '@sayslip/core';
import { memo, type ReactElement } from 'react';
import type { FieldName } from '../models/fields';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { typeInto } from '../store/tickets/typing';
import { CheckedField, type CheckedFieldProps } from './CheckedField';

interface Props extends Omit<CheckedFieldProps, 'value' | 'onChangeText'> {
  ticketId: string;
  name: FieldName & keyof Ticket;
}

/** One of an open draft's own fields, saved as it is typed. */
export const TicketField = memo(function Field({
  ticketId,
  name,
  ...field
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => {
    const record = state.tickets.records[ticketId];
    return record?.local.unread[name] ?? record?.ticket[name] ?? '';
  });
  return (
    <CheckedField
      {...field}
      name={name}
      value={value === field.placeholder ? '' : value}
      onChangeText={text => dispatch(typeInto(ticketId, name, text))}
    />
  );
});
