import type { Readable } from 'node:stream';

/** Where photos' bytes are kept. Both parts of a file's address are UUIDs that the server made. */
export interface PhotoStore {
  /** Resolves once the bytes are safely stored. A failed write may leave part of the file. */
  write(
    userId: string,
    file: string,
    bytes: AsyncIterable<Buffer>,
  ): Promise<void>;
  read(userId: string, file: string): Promise<Readable>;
  /** Null if the file is missing. */
  sizeOf(userId: string, file: string): Promise<number | null>;
  /** A missing file is not an error. */
  remove(userId: string, file: string): Promise<void>;
  removeAccount(userId: string): Promise<void>;
}
