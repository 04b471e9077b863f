import type { Page } from '@playwright/test';

/** A plain picture, as a file that a file chooser takes. Give each its own color: a PDF stores equal images once. */
export async function drawPicture(
  page: Page,
  { width = 1200, height = 1600, color = 'teal', format = 'jpeg' } = {},
) {
  const mimeType = `image/${format}`;
  const dataUri = await page.evaluate(
    ([size, fillStyle, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = Object.assign(canvas.getContext('2d'), { fillStyle });
      pen.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL(type);
    },
    [{ width, height }, color, mimeType] as const,
  );
  const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
  return { name: `picture.${format}`, mimeType, buffer, dataUri };
}
