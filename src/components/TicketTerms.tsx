import type { Business, Ticket } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chargedLines, totalRows, workTitle } from '../documents';
import { Card, Labeled, Rule, Stack, Text } from '../ui';
import { LineAmount, Totals } from './Amounts';

/** What the customer agrees to. It never shows the note. */
export function TicketTerms({
  ticket,
  business,
}: {
  ticket: Ticket;
  business: Business;
}): ReactElement {
  const { t } = useTranslation();
  const parties = t(
    business.businessName ? 'approval.parties' : 'approval.forCustomer',
    {
      business: business.businessName,
      customer: ticket.customerName,
    },
  );
  return (
    <Card>
      <Labeled label={parties}>
        <Text role="heading" aria-level={2} variant="heading">
          {workTitle(ticket)}
        </Text>
      </Labeled>
      <Text>{ticket.scope}</Text>
      {ticket.reason !== '' && (
        <Labeled label={t('fields.reason')}>
          <Text>{ticket.reason}</Text>
        </Labeled>
      )}
      <Rule />
      <Stack gap="xs">
        {chargedLines(ticket).map(line => (
          <LineAmount key={line.id} line={line} currency={business.currency} />
        ))}
        <Totals {...totalRows(ticket, business.currency, t)} />
      </Stack>
      {ticket.approvalWording !== '' && (
        <Text variant="strong">{ticket.approvalWording}</Text>
      )}
    </Card>
  );
}
