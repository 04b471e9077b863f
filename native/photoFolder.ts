import { fromByteArray } from 'base64-js';
import type { Devices, PhotoFolder } from '../src/device';
import {
  isTemporary,
  pathOf,
  removeIfPresent,
  uriOf,
  type Files,
} from './files';
import { IMAGE_TYPES, imageTypeOf, type ImageType } from './imageHeader';
import type { Redraw } from './imageRedraw';
import { createTurns } from '../src/models/turns';

function fileNameOf(id: string): string {
  if (!/^[\w-]+$/.test(id)) throw new Error(`"${id}" can't name a file.`);
  return id;
}

export function createPhotoFolderOpener(
  files: Files,
  redraw: Redraw,
): Devices['openPhotoFolder'] {
  // Keeps one decoded photo in memory at most, and two writers off one file.
  const inTurn = createTurns();

  return (accountId): PhotoFolder => {
    // Never stored, because iOS moves the app's folders at each update.
    const folder = `${files.DocumentDirectoryPath}/photos/${fileNameOf(accountId)}`;

    function fileOf(id: string, type: ImageType) {
      const name = `${fileNameOf(id)}.${type.extension}`;
      return { name, path: `${folder}/${name}`, mime: type.mime };
    }

    async function find(id: string) {
      for (const type of Object.values(IMAGE_TYPES)) {
        const file = fileOf(id, type);
        if (await files.exists(file.path)) return file;
      }
      return null;
    }

    async function get(id: string) {
      const file = await find(id);
      if (!file) throw new Error(`Image ${id} is not on this device.`);
      return file;
    }

    /** An id names one image for good, and takes its name only once it is whole. */
    const writeOnce = (
      id: string,
      type: ImageType,
      write: (path: string) => Promise<void>,
    ) =>
      inTurn(async () => {
        if (await find(id)) return;
        // Tickets aren't in the device's backup, so their photos would come back as orphans.
        await files.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
        const unfinished = `${folder}/unfinished`;
        try {
          await write(unfinished);
          await files.moveFile(unfinished, fileOf(id, type).path);
        } finally {
          await removeIfPresent(files, unfinished);
        }
      });

    return {
      async add(id, sourceUri, fit) {
        const source = pathOf(sourceUri);
        await writeOnce(id, IMAGE_TYPES[fit.format], path =>
          redraw(source, path, fit),
        );
        // The camera's or picker's copy may hold the location. If it stays, the system clears it later.
        if (isTemporary(files, source))
          await files.unlink(source).catch(() => undefined);
      },
      async save(id, buffer) {
        const bytes = new Uint8Array(buffer);
        const type = imageTypeOf(bytes);
        if (!type) throw new Error(`Image ${id} is neither JPEG nor PNG.`);
        await writeOnce(id, type, path =>
          files.writeFile(path, fromByteArray(bytes), 'base64'),
        );
      },
      async locate(id) {
        const file = await find(id);
        return file && uriOf(file.path);
      },
      async readDataUri(id) {
        const { path, mime } = await get(id);
        return `data:${mime};base64,${await files.readFile(path, 'base64')}`;
      },
      async uploadPart(id) {
        const { path, name, mime } = await get(id);
        return { uri: uriOf(path), name, type: mime };
      },
      remove: id =>
        inTurn(async () => {
          const file = await find(id);
          if (file) await files.unlink(file.path);
        }),
      removeAll: () => inTurn(() => removeIfPresent(files, folder)),
    };
  };
}
