export interface ImageFit {
  /** The upright image is scaled down, never up, to fit this box. */
  maxWidth: number;
  maxHeight: number;
  /** PNG keeps a logo's transparency. */
  format: 'jpeg' | 'png';
}

/** What `FormData.append` takes as a file on this platform. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** One account's images in the app's own storage, each named by its id. */
export interface PhotoFolder {
  /** Copies a camera or picker file in: upright, shrunk, and without its location. */
  add(id: string, sourceUri: string, fit: ImageFit): Promise<void>;
  /** Stores a download, whole or not at all. */
  save(id: string, bytes: ArrayBuffer): Promise<void>;
  /** An address that `Image` can show during this run, or null if the file isn't here. */
  locate(id: string): Promise<string | null>;
  readDataUri(id: string): Promise<string>;
  uploadPart(id: string): Promise<UploadPart>;
  /** A missing file is not an error. */
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

export type PickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoLibrary {
  /** Older pickers ignore `limit`, so callers trim the result. */
  pick(limit: number, fit: ImageFit): Promise<PickResult>;
}
