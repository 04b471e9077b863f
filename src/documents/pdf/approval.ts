import {
  formatDateTime,
  photosOfKind,
  readSignature,
  SIGNATURE_PEN_WIDTH,
  type SignatureShape,
} from '@sayslip/core';
import { totalRows } from '../facts';
import { ownPage } from './header';
import { markup, paragraph, type Html } from './html';
import { embeddedImage, type Sheet } from './sheet';

// In CSS pixels.
const SIGNATURE_BOX = { width: 260, height: 96 };
const LARGEST_SIGNATURE_SCALE = 0.5;
const THINNEST_INK = 1.2;

/** "UTC-05:00" */
function zoneName(utcOffsetMinutes: number): string {
  const minutes = Math.abs(utcOffsetMinutes);
  const clock = [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${clock}`;
}

function signatureImage({ width, height, path }: SignatureShape): Html {
  const scale = Math.min(
    LARGEST_SIGNATURE_SCALE,
    SIGNATURE_BOX.width / width,
    SIGNATURE_BOX.height / height,
  );
  const pen = Math.max(SIGNATURE_PEN_WIDTH, Math.round(THINNEST_INK / scale));
  return markup`
    <svg width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}" viewBox="0 0 ${width} ${height}">
      <path d="${path}" fill="none" stroke="#000" stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
}

function record({ ticket, t }: Sheet): Html {
  const { approvalLine, note, recordedAt, utcOffsetMinutes } = ticket.approval;
  const time = formatDateTime(recordedAt, utcOffsetMinutes);
  return markup`
    ${paragraph(ticket.approvalWording)}
    <p class="typed strong">${approvalLine}</p>
    ${paragraph(note.trim() && `${t('fields.note')}: ${note.trim()}`)}
    <p class="small">
      <span>${t('documents.recorded', { time })}</span>
      <span>${t('documents.zone', { zone: zoneName(utcOffsetMinutes) })}</span>
    </p>`;
}

function writtenApproval(sheet: Sheet): Html {
  const { ticket, t } = sheet;
  const { total } = totalRows(ticket, ticket.business.currency, t);
  const screenshots = photosOfKind(ticket, 'replyScreenshot').map(
    ({ id }, at) =>
      markup`<td class="screenshot">${embeddedImage(sheet, id, t('photos.screenshot', { place: at + 1 }))}</td>`,
  );
  const reply = markup`
    <table class="reply of-${screenshots.length}"><tr>
      <td class="record">
        <h3>${total.label}</h3>
        <p class="due">${total.amount}</p>
        ${record(sheet)}
      </td>
      ${screenshots}
    </tr></table>`;
  return markup`
    <p class="figure small overleaf">${t('documents.approvalOverleaf')}</p>
    ${ownPage(sheet, t('documents.approval'), reply)}`;
}

export function approvalBlock(sheet: Sheet): Html {
  const { method, signatureSvg } = sheet.ticket.approval;
  if (method === 'writtenReply') return writtenApproval(sheet);
  // Rebuilt from its numbers, since the stored SVG may have come from another device.
  const signature = method === 'signature' && readSignature(signatureSvg ?? '');
  if (signature === null) throw new Error('The signature cannot be read');
  return markup`
    <section class="approval"><table><tr>
      <td class="record">
        <h3>${sheet.t('documents.approval')}</h3>
        ${record(sheet)}
      </td>
      ${signature && markup`<td class="signature"><div>${signatureImage(signature)}</div></td>`}
    </tr></table></section>`;
}
