import { randomUUID } from 'node:crypto';
import { imageIdsOf, readSignature, reopenTicket } from '@sayslip/core';
import fc from 'fast-check';
import {
  approvalRequest,
  customerMessage,
  invoiceNote,
  ticketPrintJob,
} from '../../src/documents';
import { createTranslator } from '../../src/i18n';
import {
  approved,
  business,
  draftTicket,
  laborLine,
  materialLine,
  photo,
} from '../support/tickets';

const { t } = createTranslator();
const ENTITIES = { lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' };
const WRITTEN = { method: 'writtenReply', channel: 'text' };

const imagesOf = ticket =>
  Object.fromEntries(
    imageIdsOf(ticket).map(id => [id, `data:image/png;base64,${btoa(id)}`]),
  );
const jobOf = (ticket, more = {}) =>
  ticketPrintJob({
    ticket,
    images: imagesOf(ticket),
    country: 'US',
    t,
    ...more,
  });
const tagsOf = ticket => jobOf(ticket).html.match(/<[^>]*>/g);

function printed(ticket) {
  const { html } = jobOf(ticket);
  return html
    .slice(html.indexOf('<body'))
    .replace(/(\s*<[^>]*>\s*)+/g, ' ')
    .replace(/&([#\w]+);/g, (_, name) => ENTITIES[name]);
}

const withBusiness = (ticket, fields) => ({
  ...ticket,
  business: { ...ticket.business, ...fields },
});
const voided = ticket =>
  reopenTicket(ticket, '2025-03-16T02:00:00.000Z').voided;
const screenshot = () => photo({ kind: 'replyScreenshot' });

const FROM_LOCKED = [
  ['the PDF', printed],
  ['the invoice note', ticket => invoiceNote(ticket, t)],
  ['the customer’s text', ticket => customerMessage(ticket, t)],
];
const ITEMIZED = [
  ['the PDF', draft => printed(approved(draft))],
  ['the invoice note', draft => invoiceNote(approved(draft), t)],
  ['the request for approval', draft => approvalRequest(draft, business, t)],
];

/** A ticket with `text` in every field that a user types. */
function typedEverywhere(text) {
  const filled = names =>
    Object.fromEntries(names.split(' ').map(name => [name, text]));
  const draft = draftTicket({
    ...filled('jobName customerName customerPhone siteAddress reference'),
    ...filled('title scope reason approvalWording'),
    laborLines: [laborLine(filled('description'))],
    materialLines: [materialLine(filled('description unit'))],
    photos: [
      photo({ id: '00000000-0000-4000-8000-000000000000', caption: text }),
    ],
  });
  return withBusiness(
    approved(draft, { method: 'verbal', ...filled('approverName note') }),
    filled('businessName phone address licenseNumber'),
  );
}

describe.each(FROM_LOCKED)('%s of a locked ticket', (_, read) => {
  test('names the ticket, the work and the total, and never the note', () => {
    const ticket = approved();
    const text = read(ticket);
    for (const fact of [
      'Change order #12 rev 1',
      `Ref ${ticket.reference}`,
      ticket.jobName,
      ticket.title,
      ticket.scope,
      ticket.reason,
      '$178.17',
    ]) {
      expect(text).toContain(fact);
    }
    expect(text).not.toMatch(/fussy|VOID/);
  });

  test('reads the stored approval line', () => {
    const ticket = approved();
    ticket.approval.approvalLine = 'As another version of the app worded it';
    expect(read(ticket)).toContain(ticket.approval.approvalLine);
  });

  test('uses the currency that the ticket was approved in', () => {
    const text = read(withBusiness(approved(), { currency: 'GBP' }));
    expect(text).toContain('£178.17');
    expect(text).not.toContain('$');
  });

  test('marks a reopened revision as void, by the date at the site', () => {
    expect(read(voided(approved()))).toMatch(/VOID:? .*voided on 15 Mar 2025/);
    expect(read({ ...approved(), status: 'voided' })).toMatch(/VOID.*voided\./);
  });

  test('is refused for a draft', () => {
    expect(() => read(draftTicket())).toThrow('draft');
  });
});

describe.each(ITEMIZED)('the prices in %s', (_, read) => {
  test('add up from lines to subtotal, tax and total', () => {
    expect(read(draftTicket())).toMatch(
      /2\.5 h.*\$60\.00.*\$150\.00.*3 ea.*\$4\.99.*\$14\.97\sSubtotal:? \$164\.97\sTax 8%:? \$13\.20\sTotal:? \$178\.17/s,
    );
  });

  test('round 0.5 × 8.03 to 4.02, and leave out a tax of nothing', () => {
    const text = read(
      draftTicket({
        taxPercent: '0',
        laborLines: [],
        materialLines: [materialLine({ quantity: '0.5', unitPrice: '8.03' })],
      }),
    );
    expect(text).toMatch(/\$8\.03:? \$4\.02.*Total:? \$4\.02/s);
    expect(text).not.toMatch(/Tax|Labor/);
  });

  test('name a line that has no description by its kind', () => {
    const text = read(
      draftTicket({
        laborLines: [laborLine({ description: ' ' })],
        materialLines: [materialLine({ description: '', unit: '' })],
      }),
    );
    expect(text).toMatch(/Labor,? 2\.5 h/);
    expect(text).toMatch(/Materials,? 3 (× )?\$4\.99/);
  });

  test('give way to "No charge"', () => {
    const text = read(draftTicket({ noCharge: true }));
    expect(text).toMatch(/Total:? No charge/);
    expect(text).not.toMatch(/\$|Subtotal|Old-work box/);
  });

  test.each([
    '3/4" PEX & tee <behind wall>',
    '{{percent}} $t(app.name) $& &amp;',
  ])('keep a line named %s exactly', description => {
    const materialLines = [materialLine({ description })];
    expect(read(draftTicket({ materialLines }))).toContain(description);
  });
});

test('a customer’s name is printed and copied exactly', () => {
  const name = "Zoë O'Neil 李";
  const ticket = approved(draftTicket({ customerName: name }));
  expect(printed(ticket)).toContain(`Customer ${name}`);
  expect(invoiceNote(ticket, t)).toContain(`Customer: ${name}`);
});

test('the request for approval says what a reply agrees to, and leaves out what is blank', () => {
  const draft = draftTicket({
    type: 'tm',
    reference: '7F3A-92C1',
    title: '',
    reason: '',
    materialLines: [],
  });
  expect(approvalRequest(draft, business, t).split('\n')).toEqual([
    'Please review this extra work.',
    '',
    'Birch Electric',
    'Time and materials ticket #12 rev 1 (Ref 7F3A-92C1)',
    'Job: Alder St kitchen',
    '',
    'Scope: Move three outlets up six inches.',
    '',
    'Raise kitchen outlets, 2.5 h × $60.00: $150.00',
    'Subtotal: $150.00',
    'Tax 8%: $12.00',
    'Total: $162.00',
    '',
    'I approve the extra work described above.',
    'Reply YES to approve.',
  ]);
});

describe('the PDF’s HTML', () => {
  const withImages = () =>
    withBusiness(
      approved(draftTicket({ photos: [photo()] }), WRITTEN, [
        screenshot(),
        screenshot(),
      ]),
      { logoId: randomUUID() },
    );

  test('embeds every image, names no file or address, and allows nothing else', () => {
    const ticket = withImages();
    const { html } = jobOf(ticket);
    const sources = [...html.matchAll(/ src="([^"]*)"/g)].map(([, src]) => src);
    expect(sources.sort()).toEqual(Object.values(imagesOf(ticket)).sort());
    expect(html).not.toMatch(/:\/\/|href|url\(|@import|<script/);
    expect(html).toContain(`content="default-src 'none'; img-src data:;`);
  });

  test.each([undefined, 'file:///photo.jpg'])(
    'is refused when any image is %s',
    source => {
      const ticket = withImages();
      for (const id of imageIdsOf(ticket)) {
        const images = { ...imagesOf(ticket), [id]: source };
        expect(() => jobOf(ticket, { images })).toThrow(id);
      }
    },
  );

  test('has the same tags whatever users type', () => {
    const plain = tagsOf(typedEverywhere('x'));
    const unit = fc.constantFrom(...'<>&"\'\\\n李', '</style>', '<b>', '<!--');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 3 }), text => {
        expect(tagsOf(typedEverywhere(`x${text}`))).toEqual(plain);
      }),
      { seed: 5 },
    );
  });

  test('redraws the signature from its numbers, and refuses any other SVG', () => {
    const ticket = approved();
    const { signatureSvg } = ticket.approval;
    expect(jobOf(ticket).html).toContain(readSignature(signatureSvg).path);
    ticket.approval.signatureSvg = signatureSvg.replace('</svg>', '<g/></svg>');
    expect(() => jobOf(ticket)).toThrow('signature');
  });

  test.each([
    [-210, '12:35. Times are UTC-03:30.'],
    [0, '16:05. Times are UTC+00:00.'],
    [345, '21:50. Times are UTC+05:45.'],
  ])('records an approval made %i minutes from UTC', (offset, ending) => {
    const ticket = approved(draftTicket(), {
      method: 'verbal',
      note: 'Lee heard it',
      utcOffsetMinutes: offset,
      recordedAt: '2025-03-14T16:05:00.000Z',
    });
    expect(printed(ticket)).toContain(
      `${ticket.approvalWording} ${ticket.approval.approvalLine} Note: Lee heard it Recorded 14 Mar 2025 ${ending}`,
    );
  });

  test.each([
    ['US', 612, 792],
    ['CA', 612, 792],
    ['GB', 595, 842],
    ['', 595, 842],
  ])('is laid out for the paper of "%s"', (country, width, height) => {
    const { page, html } = jobOf(approved(), { country });
    expect(page).toMatchObject({ width, height });
    expect(html).toContain(`size: ${width}pt ${height}pt`);
  });

  test('goes by a plain file name', () => {
    const nameOf = (reference, change = ticket => ticket) =>
      jobOf(change(approved(draftTicket({ reference })))).fileName;
    expect(nameOf('7F3A-92C1')).toBe('Change-order-12-rev-1-7F3A-92C1');
    expect(nameOf('7F3A', voided)).toBe('VOID-Change-order-12-rev-1-7F3A');
    expect(nameOf('3/4" 李.b')).toBe('Change-order-12-rev-1-3-4-b');
  });
});

test('a copy kept from a merge says so, since it shares its number and reference', () => {
  const ticket = approved(draftTicket({ copyOf: randomUUID() }));
  const job = ticketPrintJob({ ticket, images: {}, country: 'US', t });
  expect(job.html).toContain('#12 rev 1 copy');
  expect(job.fileName).toContain('12-rev-1-copy');
  expect(invoiceNote(ticket, t)).toContain('#12 rev 1 copy');
});
