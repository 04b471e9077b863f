/** In points from the page's top left corner. Pages count from 1. */
export interface Box {
  page: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Pdf {
  /** With each run of white space as one space, so wrapped lines read as they were written. */
  text: string;
  pages: { width: number; height: number; text: string }[];
  images: (Box & { pixels: { width: number; height: number } })[];
  /** Lines drawn with a round pen, which only a signature is. */
  signatures: Box[];
  /** Where a text first stands, over however many lines. Throws if it is absent. */
  locate(text: string): Box;
}

const ROUND_CAP = 1;
const UNIT_SQUARE = [0, 0, 1, 1];

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
const unspaced = (text: string) => text.replace(/\s/g, '');

function around(boxes: Box[]): Box {
  return {
    page: boxes[0].page,
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
}

async function readDrawings({ OPS, Util }, page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const signatures = [];
  const saved = [];
  let pen = { matrix: page.getViewport({ scale: 1 }).transform, cap: 0 };

  function placed(rectangle): Box {
    const bounds = [Infinity, Infinity, -Infinity, -Infinity];
    Util.axialAlignedBoundingBox(rectangle, pen.matrix, bounds);
    const [left, top, right, bottom] = bounds;
    return { page: page.pageNumber, left, top, right, bottom };
  }

  const steps = {
    [OPS.save]: () => saved.push({ ...pen }),
    [OPS.restore]: () => (pen = saved.pop()),
    [OPS.transform]: matrix =>
      (pen.matrix = Util.transform(pen.matrix, matrix)),
    [OPS.setLineCap]: ([cap]) => (pen.cap = cap),
    [OPS.setGState]: ([entries]) =>
      (pen.cap = Object.fromEntries(entries).LC ?? pen.cap),
    [OPS.paintImageXObject]: ([, width, height]) =>
      images.push({ ...placed(UNIT_SQUARE), pixels: { width, height } }),
    [OPS.constructPath]: ([paint, , bounds]) =>
      paint === OPS.stroke &&
      pen.cap === ROUND_CAP &&
      signatures.push(placed(bounds)),
  };
  fnArray.forEach((step, at) => steps[step]?.(argsArray[at]));
  return { images, signatures };
}

async function readPage(pdfjs, page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const letterBoxes = items.flatMap(item => {
    const [left, bottom] = [item.transform[4], height - item.transform[5]];
    return Array(unspaced(item.str).length).fill({
      page: page.pageNumber,
      left,
      top: bottom - item.height,
      right: left + item.width,
      bottom,
    });
  });
  const text = oneLine(
    items.map(item => item.str + (item.hasEOL ? ' ' : '')).join(''),
  );
  return {
    width,
    height,
    text,
    letterBoxes,
    ...(await readDrawings(pdfjs, page)),
  };
}

export async function readPdf(bytes: Uint8Array): Promise<Pdf> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const file = await pdfjs.getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= file.numPages; number++) {
    pages.push(await readPage(pdfjs, await file.getPage(number)));
  }
  await file.destroy();

  const allText = pages.map(page => page.text).join(' ');
  return {
    text: allText,
    pages: pages.map(({ width, height, text }) => ({ width, height, text })),
    images: pages.flatMap(page => page.images),
    signatures: pages.flatMap(page => page.signatures),
    locate(text) {
      const start = unspaced(allText).indexOf(unspaced(text));
      if (start < 0)
        throw new Error(`The PDF lacks "${text}". It says: ${allText}`);
      const boxes = pages.flatMap(page => page.letterBoxes);
      return around(boxes.slice(start, start + unspaced(text).length));
    },
  };
}

/** On the same page, level with each other, and not overlapping. */
export function isBeside(one: Box, other: Box) {
  return (
    one.page === other.page &&
    one.top < other.bottom &&
    other.top < one.bottom &&
    (one.left >= other.right || other.left >= one.right)
  );
}
