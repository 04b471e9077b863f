import type { Ticket } from '@sayslip/core';
import type { PrintJob } from '../../device';
import { asLocked, numbering } from '../facts';
import { approvalBlock } from './approval';
import { letterhead, overview, pageCaption, voidMarks } from './header';
import { markup } from './html';
import { pageFor } from './page';
import { photoPages } from './photos';
import type { Sheet } from './sheet';
import { styleSheet } from './styles';
import { prices, workDescription } from './work';

const PIXELS_PER_POINT = 4 / 3;

type PrintRequest = Omit<Sheet, 'ticket'> & {
  /** Approved or voided. */
  ticket: Ticket;
  /** ISO 3166. It picks Letter or A4. */
  country: string;
};

/** "Change-order-12-rev-1-7F3A-92C1" */
function fileName({ ticket, t }: Sheet): string {
  const { type, reference, status } = ticket;
  const name = `${t(`documents.fileNames.${type}`)} ${numbering(ticket, t)} ${reference}`;
  const marked = status === 'voided' ? `${t('documents.void')} ${name}` : name;
  return marked.replace(/\W+/g, '-');
}

/** Throws if an image is missing, rather than print a record that lacks its evidence. */
export function ticketPrintJob({
  ticket,
  images,
  country,
  t,
}: PrintRequest): PrintJob {
  const sheet = { ticket: asLocked(ticket), images, t };
  const page = pageFor(country);
  // The phones print with JavaScript on, so the policy is what turns it off.
  const html = markup`<!DOCTYPE html>
<html lang="${t('documents.language')}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
  <meta name="viewport" content="width=${Math.round(page.width * PIXELS_PER_POINT)}">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${pageCaption(sheet)}</title>
  ${styleSheet(page, pageCaption(sheet))}
</head>
<body class="${ticket.status}">
  ${letterhead(sheet)}
  ${voidMarks(sheet)}
  ${overview(sheet)}
  ${workDescription(sheet)}
  ${prices(sheet)}
  ${approvalBlock(sheet)}
  ${photoPages(sheet)}
</body>
</html>`;
  return { html: html.markup, fileName: fileName(sheet), page };
}
