import { formatDate } from '@sayslip/core';
import {
  documentName,
  joinFilled,
  referenceLine,
  totalRows,
  voidNotice,
} from '../facts';
import { markup, paragraph, type Html } from './html';
import { embeddedImage, type Sheet } from './sheet';

export function letterhead(sheet: Sheet): Html {
  const { ticket, t } = sheet;
  const { businessName, address, phone, licenseNumber, logoId } =
    ticket.business;
  const license =
    licenseNumber.trim() && `${t('documents.license')} ${licenseNumber}`;
  return markup`
    <table class="letterhead"><tr>
      ${logoId && markup`<td class="logo">${embeddedImage(sheet, logoId, '')}</td>`}
      <td class="business">
        <h1 dir="auto">${businessName}</h1>
        ${paragraph(address, 'quiet')}
        ${paragraph(joinFilled([phone, license], ' · '), 'quiet')}
      </td>
      <td class="identity">
        <p class="name">${documentName(ticket, t)}</p>
        <p class="quiet">${referenceLine(ticket, t)}</p>
      </td>
    </tr></table>`;
}

export function voidMarks({ ticket, t }: Sheet): Html | false {
  const word = t('documents.void');
  return (
    ticket.status === 'voided' &&
    markup`
      <p class="void"><strong>${word}</strong> ${voidNotice(ticket, t)}</p>
      <div class="watermark" aria-hidden="true"><span>${word}</span></div>`
  );
}

/** Who, where, when and how much, so the first page answers them however long the ticket is. */
export function overview({ ticket, t }: Sheet): Html {
  const { approvedAt, utcOffsetMinutes } = ticket.approval;
  const { total } = totalRows(ticket, ticket.business.currency, t);
  return markup`
    <table class="overview"><tr>
      <td class="party">
        <h3>${t('documents.customer')}</h3>
        ${paragraph(ticket.customerName, 'strong')}
        ${paragraph(ticket.customerPhone)}
      </td>
      <td class="party">
        <h3>${t(ticket.siteAddress.trim() ? 'documents.jobAndSite' : 'documents.job')}</h3>
        ${paragraph(ticket.jobName, 'strong')}
        ${paragraph(ticket.siteAddress)}
      </td>
      <td class="date">
        <h3>${t('documents.date')}</h3>
        <p class="strong">${formatDate(approvedAt, utcOffsetMinutes)}</p>
      </td>
      <td class="figure">
        <h3>${total.label}</h3>
        <p class="due">${total.amount}</p>
      </td>
    </tr></table>`;
}

/** Ties a page to its ticket if it is read alone. */
export function pageCaption({ ticket, t }: Sheet): string {
  const mark = ticket.status === 'voided' ? t('documents.void') : '';
  return joinFilled(
    [mark, documentName(ticket, t), referenceLine(ticket, t)],
    ' · ',
  );
}

/** iOS cuts through images at the foot of a page, so they start on a page that they are known to fit. */
export function ownPage(sheet: Sheet, title: string, content: Html): Html {
  return markup`
    <section class="own-page">
      <table class="page-head"><tr>
        <td><h2>${title}</h2></td>
        <td class="figure quiet">${pageCaption(sheet)}</td>
      </tr></table>
      ${content}
    </section>`;
}
