import type { Business, Ticket } from '@sayslip/core';
import type { TFunction } from 'i18next';
import {
  asLocked,
  chargedLines,
  documentName,
  joinFilled,
  lineSummary,
  referenceLine,
  totalRows,
  voidNotice,
  workTitle,
  type AmountRow,
  type LockedTicket,
} from './facts';

const labeled = (label: string, text: string): string =>
  text.trim() && `${label}: ${text.trim()}`;

const amountLine = ({ label, amount }: AmountRow): string =>
  labeled(label, amount);

function paragraphs(...groups: string[][]): string {
  return joinFilled(
    groups.map(lines => joinFilled(lines, '\n')),
    '\n\n',
  );
}

const heading = (ticket: Ticket, t: TFunction): string =>
  `${documentName(ticket, t)} (${referenceLine(ticket, t)})`;

const voidLine = (ticket: LockedTicket, t: TFunction): string =>
  labeled(t('documents.void'), voidNotice(ticket, t));

function jobLine({ jobName, siteAddress }: Ticket, t: TFunction): string {
  return labeled(t('documents.job'), joinFilled([jobName, siteAddress], ', '));
}

function workLines(ticket: Ticket, t: TFunction): string[] {
  const title = workTitle(ticket);
  return [
    // The job line has already said a title that is only the job's name.
    title.trim() === ticket.jobName.trim() ? '' : title,
    labeled(t('fields.scope'), ticket.scope),
    labeled(t('fields.reason'), ticket.reason),
  ];
}

function priceLines(ticket: Ticket, currency: string, t: TFunction): string[] {
  const { steps, total } = totalRows(ticket, currency, t);
  const lines = chargedLines(ticket).map(line =>
    lineSummary(line, currency, t),
  );
  return [...lines, ...steps, total].map(amountLine);
}

/** The summary that a customer is texted after approving. */
export function customerMessage(ticket: Ticket, t: TFunction): string {
  const locked = asLocked(ticket);
  const { businessName, currency } = locked.business;
  return paragraphs(
    [voidLine(locked, t)],
    [businessName, heading(ticket, t), jobLine(ticket, t)],
    workLines(ticket, t),
    [
      amountLine(totalRows(ticket, currency, t).total),
      locked.approval.approvalLine,
    ],
  );
}

/** For pasting into an invoicing tool, which has the business's own details already. */
export function invoiceNote(ticket: Ticket, t: TFunction): string {
  const locked = asLocked(ticket);
  return paragraphs(
    [voidLine(locked, t)],
    [
      heading(ticket, t),
      labeled(t('documents.customer'), ticket.customerName),
      jobLine(ticket, t),
    ],
    workLines(ticket, t),
    priceLines(ticket, locked.business.currency, t),
    [locked.approval.approvalLine],
  );
}

/** The priced summary that an absent customer answers. */
export function approvalRequest(
  draft: Ticket,
  business: Business,
  t: TFunction,
): string {
  return paragraphs(
    [t('documents.askToApprove')],
    [business.businessName, heading(draft, t), jobLine(draft, t)],
    workLines(draft, t),
    priceLines(draft, business.currency, t),
    [draft.approvalWording, t('documents.replyToApprove')],
  );
}
