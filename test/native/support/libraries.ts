// The file and image libraries on Node's fs and sharp, with the quirks that their native source has.
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import sharp from 'sharp';

export function createFiles() {
  const home = mkdtempSync(`${tmpdir()}/sayslip #1 `);
  ['Caches', 'Documents', 'tmp'].forEach(name => mkdirSync(`${home}/${name}`));
  return {
    home,
    destroy: () => rmSync(home, { recursive: true }),
    CachesDirectoryPath: `${home}/Caches`,
    DocumentDirectoryPath: `${home}/Documents`,
    TemporaryDirectoryPath: `${home}/tmp/`,
    exists: async path => existsSync(path),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    async moveFile(from, to) {
      if (existsSync(to)) throw new Error('iOS never moves onto a file');
      await fs.rename(from, to);
    },
    read: async (path, length, at, encoding) =>
      (await fs.readFile(path)).toString(encoding, at, at + length),
    readFile: (path, encoding) => fs.readFile(path, encoding),
    unlink: path => fs.rm(path, { recursive: true }),
    writeFile: (path, text, encoding) => fs.writeFile(path, text, encoding),
  };
}

export function createImages(platform) {
  const held = new Set();

  async function imageOf(pipeline) {
    const { data, info } = await pipeline
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return wrap({ data, raw: { width, height, channels }, freed: false });
  }

  function wrap(bitmap) {
    const pixels = () => {
      if (bitmap.freed) throw new Error('The bitmap was recycled');
      return sharp(bitmap.data, { raw: bitmap.raw });
    };
    const image = {
      ...bitmap.raw,
      pixels,
      // Android hands back the same bitmap when the size doesn't change.
      resizeAsync: async (width, height) =>
        width === image.width && height === image.height
          ? wrap(bitmap)
          : imageOf(pixels().resize(width, height, { fit: 'fill' })),
      rotateAsync: degrees => imageOf(pixels().rotate(degrees)),
      mirrorHorizontallyAsync: () => imageOf(pixels().flop()),
      renderIntoAsync: async top =>
        imageOf(
          pixels().composite([{ input: await top.pixels().png().toBuffer() }]),
        ),
      saveToFileAsync: (path, format, quality) =>
        (format === 'jpg' ? pixels().jpeg({ quality }) : pixels().png()).toFile(
          path,
        ),
      dispose() {
        bitmap.freed = true;
        held.delete(image);
      },
    };
    held.add(image);
    return image;
  }

  return {
    held,
    loadFromFileAsync: async path =>
      imageOf(
        sharp(await fs.readFile(path), { autoOrient: platform === 'ios' }),
      ),
    createBlankImageAsync: (width, height, _alpha, { r, g, b }) =>
      imageOf(
        sharp({
          create: {
            width,
            height,
            channels: 4,
            background: { r: r * 255, g: g * 255, b: b * 255 },
          },
        }),
      ),
  };
}
