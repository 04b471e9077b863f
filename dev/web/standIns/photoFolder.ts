import { fromByteArray } from 'base64-js';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { fittedSize } from '../../../native/imageFit';
import { imageTypeOf } from '../../../native/imageHeader';
import type { ImageFit, PhotoFolder } from '../../../src/device';
import { failIfDiskFull } from './disk';

/** Only the upright pixels reach the canvas, so every tag is left behind. */
async function redraw(sourceUri: string, fit: ImageFit): Promise<Blob> {
  const source = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { width, height } = fittedSize(source, fit);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  if (fit.format === 'jpeg') {
    // JPEG would turn transparency black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(source, 0, 0, width, height);
  source.close();
  return canvas.convertToBlob({ type: `image/${fit.format}`, quality: 0.8 });
}

export function openPhotoFolder(accountId: string): PhotoFolder {
  const folder = createStore(`sayslip-photos-${accountId}`, 'photos');
  const addresses = new Map<string, string>();

  async function read(id: string): Promise<Blob> {
    const image = await get<Blob>(id, folder);
    if (!image) throw new Error(`Image ${id} is not on this device.`);
    return image;
  }

  async function write(id: string, image: Blob): Promise<void> {
    failIfDiskFull();
    await set(id, image, folder);
  }

  return {
    add: async (id, sourceUri, fit) => write(id, await redraw(sourceUri, fit)),
    async save(id, bytes) {
      const type = imageTypeOf(new Uint8Array(bytes));
      if (!type) throw new Error(`Image ${id} is neither JPEG nor PNG.`);
      await write(id, new Blob([bytes], { type: type.mime }));
    },
    async locate(id) {
      const image = await get<Blob>(id, folder);
      if (!image) return null;
      const address = addresses.get(id) ?? URL.createObjectURL(image);
      addresses.set(id, address);
      return address;
    },
    async readDataUri(id) {
      const image = await read(id);
      const bytes = new Uint8Array(await image.arrayBuffer());
      return `data:${image.type};base64,${fromByteArray(bytes)}`;
    },
    uploadPart: read,
    remove: id => del(id, folder),
    removeAll: () => clear(folder),
  };
}
