import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

export async function* drawPages(
  url: string,
  pixelsWide: number,
): AsyncGenerator<HTMLCanvasElement> {
  const data = await (await fetch(url)).arrayBuffer();
  const pdf = await getDocument({ data, worker }).promise;
  try {
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const scale = pixelsWide / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      yield canvas;
    }
  } finally {
    await pdf.destroy();
  }
}
