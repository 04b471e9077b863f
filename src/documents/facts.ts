import {
  formatDate,
  formatMoney,
  lineTotal,
  ticketTotals,
  type Approval,
  type Business,
  type LaborLine,
  type MaterialLine,
  type Priced,
  type Ticket,
} from '@sayslip/core';
import type { TFunction } from 'i18next';

// What the PDF and the messages have in common. Users' text is joined to
// translations and never passed through them, where it could be read as syntax.

export type LockedTicket = Ticket & { approval: Approval; business: Business };

export interface PricedLine {
  description: string;
  quantity: string;
  price: string;
  amount: string;
}

export interface AmountRow {
  label: string;
  amount: string;
}

export function asLocked(ticket: Ticket): LockedTicket {
  const { approval, business } = ticket;
  if (!approval || !business) throw new Error('A draft has no document');
  return { ...ticket, approval, business };
}

export function joinFilled(parts: string[], separator: string): string {
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(separator);
}

/** "Change order #12 rev 1" */
/** A copy shares its number and reference with the version that it lost to, so it says what it is. */
export function numbering(
  { number, revision, copyOf }: Ticket,
  t: TFunction,
): string {
  return joinFilled(
    [
      t('ticket.number', { number, revision }),
      copyOf ? t('documents.copy') : '',
    ],
    ' ',
  );
}

export function documentName(ticket: Ticket, t: TFunction): string {
  return `${t(`documents.types.${ticket.type}`)} ${numbering(ticket, t)}`;
}

export function referenceLine(ticket: Ticket, t: TFunction): string {
  return `${t('documents.reference')} ${ticket.reference}`;
}

export function workTitle(ticket: Ticket): string {
  return ticket.title.trim() || ticket.jobName;
}

/** Empty unless the ticket is voided. */
export function voidNotice(ticket: LockedTicket, t: TFunction): string {
  if (ticket.status !== 'voided') return '';
  if (!ticket.voidedAt) return t('documents.voided');
  const date = formatDate(ticket.voidedAt, ticket.approval.utcOffsetMinutes);
  return t('documents.voidedOn', { date });
}

type Line = LaborLine | MaterialLine;

export function pricedLine(
  line: Line,
  currency: string,
  t: TFunction,
): PricedLine {
  const isLabor = 'hours' in line;
  return {
    description:
      line.description.trim() ||
      t(isLabor ? 'ticket.labor' : 'ticket.materials'),
    quantity: isLabor
      ? t('documents.hours', { hours: line.hours })
      : joinFilled([line.quantity, line.unit], ' '),
    price: formatMoney(isLabor ? line.rate : line.unitPrice, currency),
    amount: formatMoney(lineTotal(line), currency),
  };
}

/** "Old-work box, 3 ea × $4.99" and its amount. */
export function lineSummary(
  line: Line,
  currency: string,
  t: TFunction,
): AmountRow {
  const { description, quantity, price, amount } = pricedLine(
    line,
    currency,
    t,
  );
  return { label: `${description}, ${quantity} × ${price}`, amount };
}

/** A draft keeps its lines while "no charge" is ticked, but a customer is not shown them. */
export function chargedLines(ticket: Priced): Line[] {
  return ticket.noCharge ? [] : [...ticket.laborLines, ...ticket.materialLines];
}

/** `steps` are the subtotal and the tax, where the ticket has them. */
export function totalRows(
  ticket: Priced,
  currency: string,
  t: TFunction,
): { steps: AmountRow[]; total: AmountRow } {
  if (ticket.noCharge) {
    const total = { label: t('ticket.total'), amount: t('ticket.noCharge') };
    return { steps: [], total };
  }
  const { subtotal, tax, total } = ticketTotals(ticket);
  const percent = ticket.taxPercent;
  const row = (label: string, amount: string): AmountRow => ({
    label,
    amount: formatMoney(amount, currency),
  });
  return {
    steps: [
      row(t('ticket.subtotal'), subtotal),
      ...(Number(percent) > 0 ? [row(t('ticket.tax', { percent }), tax)] : []),
    ],
    total: row(t('ticket.total'), total),
  };
}
