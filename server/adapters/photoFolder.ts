import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStore } from '../src/photos/store';

/** A folder an account, under `dir`. Several servers may share it. */
export function createPhotoFolder(dir: string): PhotoStore {
  return {
    async write(userId, file, bytes) {
      await mkdir(join(dir, userId), { recursive: true, mode: 0o700 });
      await writeFile(join(dir, userId, file), bytes, {
        mode: 0o600,
        flush: true,
      });
    },
    read: async (userId, file) =>
      (await open(join(dir, userId, file))).createReadStream(),
    sizeOf: (userId, file) =>
      stat(join(dir, userId, file)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return null;
          throw error;
        },
      ),
    remove: (userId, file) => rm(join(dir, userId, file), { force: true }),
    removeAccount: userId =>
      // An upload that is still running can put a file in just before the folder goes.
      rm(join(dir, userId), { recursive: true, force: true, maxRetries: 3 }),
  };
}
