import { LIMITS } from '../limits';
import {
  ticketFieldsSchema,
  type LaborLine,
  type MaterialLine,
  type Photo,
  type Ticket,
} from './schema';
import { readSignature } from './signature';

export interface TicketProblem {
  /** A ticket field, or `<line id>.<field>` for a line's. */
  field: string;
  code:
    | 'required'
    | 'needsLine'
    | 'tooManyLines'
    | 'tooManyPhotos'
    | 'needsSignature'
    | 'needsScreenshot'
    | 'tooManyScreenshots'
    | 'repeatedId'
    | 'statusMismatch';
}

export function photosOfKind(
  ticket: Pick<Ticket, 'photos'>,
  kind: Photo['kind'],
): Photo[] {
  return ticket.photos.filter(photo => photo.kind === kind);
}

/** Every image that a ticket's document needs. */
export function imageIdsOf(
  ticket: Pick<Ticket, 'photos' | 'business'>,
): string[] {
  const ids = ticket.photos.map(photo => photo.id);
  return ticket.business?.logoId ? [...ids, ticket.business.logoId] : ids;
}

const problemIf = (
  broken: boolean,
  field: string,
  code: TicketProblem['code'],
): TicketProblem[] => (broken ? [{ field, code }] : []);

function blanks<Field extends string>(
  record: Record<NoInfer<Field>, string>,
  fields: Field[],
  prefix = '',
): TicketProblem[] {
  return fields.flatMap(field =>
    problemIf(!record[field].trim(), prefix + field, 'required'),
  );
}

function missingAmounts(line: LaborLine | MaterialLine): TicketProblem[] {
  return 'hours' in line
    ? blanks(line, ['hours', 'rate'], `${line.id}.`)
    : blanks(line, ['quantity', 'unitPrice'], `${line.id}.`);
}

/** Whether a line has every amount that its total needs. */
export function isLinePriced(line: LaborLine | MaterialLine): boolean {
  return missingAmounts(line).length === 0;
}

/** What a draft still needs before a customer can approve it, in the editor's order. */
export function readinessProblems(ticket: Ticket): TicketProblem[] {
  const lines = [...ticket.laborLines, ...ticket.materialLines];
  const lineProblems = [
    ...problemIf(lines.length === 0, 'lines', 'needsLine'),
    ...lines.flatMap(missingAmounts),
  ];
  return [
    ...blanks(ticket, ['jobName', 'customerName', 'scope']),
    ...(ticket.noCharge ? [] : lineProblems),
    ...problemIf(
      photosOfKind(ticket, 'evidence').length > LIMITS.photos,
      'photos',
      'tooManyPhotos',
    ),
  ];
}

export function approvalProblems(
  approval: Pick<
    NonNullable<Ticket['approval']>,
    'method' | 'approverName' | 'signatureSvg' | 'channel'
  >,
  screenshots: number,
): TicketProblem[] {
  const written = approval.method === 'writtenReply';
  const unsigned =
    approval.method === 'signature' &&
    !readSignature(approval.signatureSvg ?? '');
  return [
    ...blanks(approval, ['approverName']),
    ...problemIf(unsigned, 'signatureSvg', 'needsSignature'),
    ...problemIf(written && !approval.channel, 'channel', 'required'),
    ...problemIf(
      written && screenshots === 0,
      'screenshots',
      'needsScreenshot',
    ),
    ...problemIf(
      screenshots > LIMITS.screenshots,
      'screenshots',
      'tooManyScreenshots',
    ),
  ];
}

const repeatsId = (items: { id: string }[]): boolean =>
  new Set(items.map(item => item.id)).size < items.length;

function ticketProblems(ticket: Ticket): TicketProblem[] {
  const { approval, status } = ticket;
  const lines = [...ticket.laborLines, ...ticket.materialLines];
  const always = [
    ...problemIf(lines.length > LIMITS.lines, 'lines', 'tooManyLines'),
    ...problemIf(repeatsId(lines), 'lines', 'repeatedId'),
    ...problemIf(repeatsId(ticket.photos), 'photos', 'repeatedId'),
    ...problemIf(
      (status === 'draft') !== (approval === null),
      'approval',
      'statusMismatch',
    ),
    ...problemIf(
      status !== 'voided' && ticket.voidedAt !== null,
      'voidedAt',
      'statusMismatch',
    ),
  ];
  if (!approval) return always;
  return [
    ...always,
    ...problemIf(!ticket.business, 'business', 'required'),
    ...readinessProblems(ticket),
    ...approvalProblems(
      approval,
      photosOfKind(ticket, 'replyScreenshot').length,
    ),
  ];
}

const LIMIT_OF: Partial<Record<TicketProblem['code'], number>> = {
  tooManyLines: LIMITS.lines,
  tooManyPhotos: LIMITS.photos,
  tooManyScreenshots: LIMITS.screenshots,
};

/** What the server accepts, and what the phone checks before it locks a ticket. */
export const ticketSchema = ticketFieldsSchema.superRefine(
  (ticket, context) => {
    for (const { field, code } of ticketProblems(ticket)) {
      const message =
        code in LIMIT_OF ? `${code} (at most ${LIMIT_OF[code]})` : code;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  },
);
