import { imageIdsOf, reopenTicket } from '@sayslip/core';
import { ticketPrintJob } from '../../src/documents';
import { createTranslator } from '../../src/i18n';
import {
  drawPicture,
  expect,
  isBeside,
  readPdf,
  test,
} from '../browser/support';
import { approved, draftTicket, materialLine, photo } from '../support/tickets';

const { t } = createTranslator();
const times = (length, make) => Array.from({ length }, (_, at) => make(at + 1));

async function print(page, ticket, { country = 'US', ...size } = {}) {
  const images = {};
  for (const [at, id] of imageIdsOf(ticket).entries()) {
    const color = `hsl(${at * 15} 60% 50%)`;
    images[id] = (await drawPicture(page, { ...size, color })).dataUri;
  }
  const { html } = ticketPrintJob({ ticket, images, country, t });
  const reply = await page.request.post('/api/dev/print', { data: { html } });
  await expect(reply).toBeOK();
  return readPdf(await reply.body());
}

test('a short signed ticket is one page, with the signature beside its line', async ({
  page,
}) => {
  const description = '3/4" PEX & tee <behind wall>, office fitting';
  const customerName = "Zoë O'Neil 李";
  const ticket = approved(
    draftTicket({
      customerName,
      materialLines: [materialLine({ description })],
    }),
  );
  const pdf = await print(page, ticket);

  expect(pdf.pages).toMatchObject([{ width: 612, height: 792 }]);
  expect(pdf.text).toContain(description);
  expect(pdf.text).toContain(customerName);
  const line = pdf.locate(ticket.approval.approvalLine);
  expect(pdf.signatures.map(ink => isBeside(ink, line))).toEqual([true]);
});

test('200 lines all print, and every page says whose it is and that it is void', async ({
  page,
}) => {
  const materialLines = times(200, n =>
    materialLine({ description: `Part ${n}` }),
  );
  const ticket = approved(draftTicket({ laborLines: [], materialLines }));
  const pdf = await print(page, reopenTicket(ticket, ticket.updatedAt).voided);

  expect(pdf.text.match(/Part \d+(?= 3 ea \$4\.99 \$14\.97)/g)).toEqual(
    materialLines.map(line => line.description),
  );
  expect(pdf.pages.length).toBeGreaterThan(1);
  for (const { text } of pdf.pages) {
    expect(text).toContain('VOID');
    expect(text).toContain(ticket.reference);
  }
});

test('20 photos print whole and undistorted, each above its caption', async ({
  page,
}) => {
  const photos = times(20, n =>
    photo({ caption: `Wall ${n}. `.repeat(n * 2) }),
  );
  const pdf = await print(page, approved(draftTicket({ photos })));

  expect(pdf.pages).toHaveLength(6);
  expect(pdf.images).toHaveLength(20);
  pdf.images.forEach(({ left, top, right, bottom, ...image }, at) => {
    const caption = pdf.locate(photos[at].caption);
    expect(caption.page).toBe(image.page);
    expect(caption.top).toBeGreaterThan(bottom);
    expect((right - left) / (bottom - top)).toBeCloseTo(3 / 4, 1);
  });
});

test('three tall screenshots stand beside the approval line, large enough to read', async ({
  page,
}) => {
  const ticket = approved(
    draftTicket(),
    { method: 'writtenReply', channel: 'text' },
    times(3, () => photo({ kind: 'replyScreenshot' })),
  );
  const pdf = await print(page, ticket, {
    country: 'GB',
    width: 1170,
    height: 2532,
  });

  const line = pdf.locate(ticket.approval.approvalLine);
  expect(pdf.images).toHaveLength(3);
  for (const image of pdf.images) {
    expect(isBeside(image, line)).toBe(true);
    expect(image.right - image.left).toBeGreaterThan(125);
    expect(image.pixels).toEqual({ width: 1170, height: 2532 });
  }
});

test('long unbroken words wrap, and nothing shrinks or is cut off to fit them', async ({
  page,
}) => {
  const word = 'X'.repeat(300);
  const ticket = approved(
    draftTicket({
      customerName: word,
      jobName: word,
      title: word,
      scope: word,
      materialLines: [materialLine({ description: word, unit: word })],
      photos: [photo({ caption: word })],
    }),
    { approverName: word },
  );
  ticket.business.businessName = word;
  const pdf = await print(page, ticket);

  expect(pdf.text.match(/X/g)).toHaveLength(9 * word.length);
  const { top, bottom } = pdf.locate(ticket.reason);
  expect(bottom - top).toBeCloseTo(10, 1);
});
