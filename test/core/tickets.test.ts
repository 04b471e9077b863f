import {
  buildApprovalLine,
  isLinePriced,
  isSignature,
  readinessProblems,
  readSignature,
  reopenTicket,
  signatureToSvg,
  ticketSchema,
} from '@sayslip/core';
import {
  approved,
  draftTicket,
  laborLine,
  materialLine,
  photo,
  scribble,
} from '../support/tickets';

const many = (count, make) => Array.from({ length: count }, () => make());
const screenshot = () => photo({ kind: 'replyScreenshot' });
const byText = { method: 'writtenReply', channel: 'text' };

describe('before approval', () => {
  test('a job, a customer, a scope and a line are needed', () => {
    const bare = draftTicket({
      jobName: '',
      customerName: ' ',
      scope: '',
      laborLines: [],
      materialLines: [],
    });
    expect(readinessProblems(bare).map(problem => problem.field)).toEqual([
      'jobName',
      'customerName',
      'scope',
      'lines',
    ]);
  });

  test('a blank price is missing, not zero', () => {
    const line = materialLine({ unitPrice: '' });
    expect(readinessProblems(draftTicket({ materialLines: [line] }))).toEqual([
      { field: `${line.id}.unitPrice`, code: 'required' },
    ]);
  });

  test.each([
    ['hours', laborLine],
    ['rate', laborLine],
    ['quantity', materialLine],
    ['unitPrice', materialLine],
  ])('a line is priced with %s at zero, but not blank', (amount, line) => {
    expect(isLinePriced(line({ [amount]: '0', description: '' }))).toBe(true);
    expect(isLinePriced(line({ [amount]: '' }))).toBe(false);
  });

  test('"no charge" needs no line, and locks without the hidden ones', () => {
    const ticket = approved(
      draftTicket({ noCharge: true, laborLines: [laborLine({ hours: '' })] }),
    );
    expect([...ticket.laborLines, ...ticket.materialLines]).toEqual([]);
  });
});

describe('approving', () => {
  test.each([
    [
      'no signature',
      draftTicket(),
      { signatureSvg: null },
      [],
      'needsSignature',
    ],
    ['no name', draftTicket(), { approverName: ' ' }, [], 'required'],
    ['no screenshot', draftTicket(), byText, [], 'needsScreenshot'],
    [
      'a fourth screenshot',
      draftTicket(),
      byText,
      many(4, screenshot),
      'tooManyScreenshots',
    ],
    [
      '21 photos',
      draftTicket({ photos: many(21, photo) }),
      {},
      [],
      'tooManyPhotos',
    ],
    [
      '201 lines',
      draftTicket({ laborLines: many(200, laborLine) }),
      {},
      [],
      'tooManyLines',
    ],
    ['a locked ticket', approved(), {}, [], 'Only a draft'],
  ])('is refused with %s', (_case, draft, approval, screenshots, reason) => {
    expect(() => approved(draft, approval, screenshots)).toThrow(reason);
  });

  test('is not an edit, so the time of the last edit stays', () => {
    const draft = draftTicket();
    expect(approved(draft).updatedAt).toBe(draft.updatedAt);
  });

  test('a merged draft may hold more photos than an approval allows', () => {
    expect(
      ticketSchema.safeParse(draftTicket({ photos: many(25, photo) })).success,
    ).toBe(true);
  });
});

test.each([
  [byText, -300, 'Approved in writing by text by Dana R., 14 Mar 2025 9:42'],
  [
    { method: 'verbal' },
    330,
    'Approved verbally by Dana R., 14 Mar 2025 20:12',
  ],
  [
    { method: 'signature' },
    780,
    'Approved by signature by Dana R., 15 Mar 2025 3:42',
  ],
])('the approval line for %j at offset %i', (how, utcOffsetMinutes, line) => {
  expect(
    buildApprovalLine({
      ...how,
      approverName: 'Dana R.',
      approvedAt: '2025-03-14T14:42:00.000Z',
      utcOffsetMinutes,
    }),
  ).toBe(line);
});

test('reopening voids the ticket, and every device makes the same next revision', () => {
  const evidence = photo();
  const ticket = approved(draftTicket({ photos: [evidence] }), byText, [
    screenshot(),
  ]);
  const { voided, next } = reopenTicket(ticket, '2025-03-15T08:00:00.000Z');

  expect(voided).toEqual({
    ...ticket,
    status: 'voided',
    voidedAt: '2025-03-15T08:00:00.000Z',
  });
  expect(ticketSchema.parse(next)).toMatchObject({
    number: 12,
    revision: 2,
    status: 'draft',
    approval: null,
    laborLines: ticket.laborLines,
    photos: [evidence],
  });
  expect(next.id).not.toBe(ticket.id);
  expect(reopenTicket(ticket, '2025-03-16T08:00:00.000Z').next.id).toBe(
    next.id,
  );
});

describe('signatures', () => {
  test('taps are not one, however many', () => {
    expect(isSignature([])).toBe(false);
    expect(
      isSignature([
        [[10, 10]],
        [
          [200, 90],
          [203, 92],
        ],
      ]),
    ).toBe(false);
    expect(isSignature(scribble)).toBe(true);
  });

  test('are stored the same wherever on the pad they were drawn', () => {
    const moved = scribble.map(stroke =>
      stroke.map(([x, y]) => [x - 900, y + 40]),
    );
    expect(signatureToSvg(moved)).toBe(signatureToSvg(scribble));
  });

  test('only our own form is read back', () => {
    const svg = signatureToSvg([
      [
        [0, 0],
        [100, 50],
      ],
    ]);
    expect(readSignature(svg)).toEqual({
      width: 120,
      height: 70,
      path: 'M10 10L10 10 110 60',
    });
    expect(
      readSignature(svg.replace('</svg>', '<text>Paid</text></svg>')),
    ).toBeNull();
  });
});
