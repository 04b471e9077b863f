import {
  imageIdsOf,
  isLinePriced,
  ticketTotals,
  type Ticket,
} from '@sayslip/core';

export type JobDetails = Pick<
  Ticket,
  'jobName' | 'customerName' | 'siteAddress' | 'customerPhone'
>;

const COPIED = [
  'id',
  'number',
  'revision',
  'reference',
  'type',
  'status',
  'title',
  'copyOf',
  'createdAt',
  'voidedAt',
  'jobName',
  'customerName',
  'siteAddress',
  'customerPhone',
] as const;
type Copied = Pick<Ticket, (typeof COPIED)[number]>;

/** What the list, search and history need, so that none of them loads a ticket's body. */
export interface TicketSummary extends Copied {
  approvedAt: string | null;
  /** Empty while an amount is still to be entered. */
  total: string;
  /** Null for a draft, which follows Settings. */
  currency: string | null;
  imageIds: string[];
  searchText: string;
}

// Letters whose mark Unicode doesn't split off.
const BARRED: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’\ufffc]/g, '')
    .replace(/[øłđıßæœ]/g, letter => BARRED[letter] ?? letter);
}

function lacksAnAmount({
  status,
  noCharge,
  taxPercent,
  laborLines,
  materialLines,
}: Ticket): boolean {
  if (status !== 'draft' || noCharge) return false;
  return !taxPercent || ![...laborLines, ...materialLines].every(isLinePriced);
}

export function summarize(ticket: Ticket): TicketSummary {
  const { jobName, customerName, title, siteAddress } = ticket;
  return {
    ...(Object.fromEntries(
      COPIED.map(field => [field, ticket[field]]),
    ) as Copied),
    approvedAt: ticket.approval?.approvedAt ?? null,
    total: lacksAnAmount(ticket) ? '' : ticketTotals(ticket).total,
    currency: ticket.business?.currency ?? null,
    imageIds: imageIdsOf(ticket),
    searchText: foldForSearch(
      [jobName, customerName, title, siteAddress].join('\n'),
    ),
  };
}

/** Every word must be in the text, be the ticket's number, or be part of its reference. */
export function searchMatcher(
  query: string,
): (summary: TicketSummary) => boolean {
  const words = foldForSearch(query)
    .split(/[\s,]+/)
    .filter(word => word !== '' && word !== '#')
    .map(text => ({
      text,
      number: /^#?\d+$/.test(text) ? Number(text.replace('#', '')) : null,
      // A shorter piece would match references by chance.
      reference: text.length >= 4 ? text.toUpperCase() : null,
    }));
  return summary =>
    words.every(
      ({ text, number, reference }) =>
        summary.searchText.includes(text) ||
        summary.number === number ||
        (reference !== null && summary.reference.includes(reference)),
    );
}

const RECENT_JOBS = 6;
const RECENT_TICKETS = 200;

/** The latest distinct jobs, each with its latest details. */
export function recentJobs(
  newestFirst: readonly TicketSummary[],
  exceptId: string,
): JobDetails[] {
  const jobs = new Map<string, JobDetails>();
  for (const {
    id,
    jobName,
    customerName,
    siteAddress,
    customerPhone,
  } of newestFirst.slice(0, RECENT_TICKETS)) {
    const key = foldForSearch(`${jobName}\n${customerName}`);
    if (jobName && id !== exceptId && !jobs.has(key))
      jobs.set(key, { jobName, customerName, siteAddress, customerPhone });
  }
  return [...jobs.values()].slice(0, RECENT_JOBS);
}
