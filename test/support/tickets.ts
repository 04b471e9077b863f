import { randomUUID } from 'node:crypto';
import {
  BLANK_PROFILE,
  approveTicket,
  newTicket,
  signatureToSvg,
} from '@sayslip/core';

const MORNING = '2025-03-14T09:00:00.000Z';

export const business = { ...BLANK_PROFILE, businessName: 'Birch Electric' };

export const scribble = [
  Array.from({ length: 60 }, (_, i) => [
    i * 8,
    80 + Math.round(50 * Math.sin(i / 2)),
  ]),
];

export const laborLine = (fields = {}) => ({
  id: randomUUID(),
  description: 'Raise kitchen outlets',
  hours: '2.5',
  rate: '60',
  ...fields,
});

export const materialLine = (fields = {}) => ({
  id: randomUUID(),
  description: 'Old-work box',
  quantity: '3',
  unit: 'ea',
  unitPrice: '4.99',
  ...fields,
});

export const photo = (fields = {}) => ({
  id: randomUUID(),
  kind: 'evidence',
  caption: '',
  takenAt: MORNING,
  ...fields,
});

/** A draft that is ready for approval and totals 178.17. */
export const draftTicket = (fields = {}) => ({
  ...newTicket({
    id: randomUUID(),
    number: 12,
    taxPercent: '8',
    createdAt: MORNING,
  }),
  jobName: 'Alder St kitchen',
  customerName: 'Dana R.',
  roughNote: 'move three outlets up six inches, she is fussy',
  title: 'Raise kitchen outlets',
  scope: 'Move three outlets up six inches.',
  reason: 'The new backsplash covers the outlets.',
  approvalWording: 'I approve the extra work described above.',
  laborLines: [laborLine()],
  materialLines: [materialLine()],
  ...fields,
});

/** Signed, unless `approval` names another method. */
export const approved = (
  draft = draftTicket(),
  approval = {},
  screenshots = [],
) =>
  approveTicket(
    draft,
    {
      id: randomUUID(),
      method: 'signature',
      approverName: 'Dana R.',
      approvedAt: '2025-03-14T14:42:00.000Z',
      utcOffsetMinutes: -300,
      recordedAt: '2025-03-14T14:42:00.000Z',
      signatureSvg:
        (approval.method ?? 'signature') === 'signature'
          ? signatureToSvg(scribble)
          : null,
      channel: null,
      note: '',
      ...approval,
    },
    business,
    screenshots,
  );
