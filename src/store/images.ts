import type { ImageFit } from '../device';
import { fetchPhotoIfMissing } from './sync/photos';
import type { Thunk } from './types';

const FITS = {
  evidence: { maxWidth: 1600, maxHeight: 1600, format: 'jpeg' },
  // Screenshots are tall, and their text has to stay readable.
  replyScreenshot: { maxWidth: 1600, maxHeight: 4000, format: 'jpeg' },
  logo: { maxWidth: 600, maxHeight: 300, format: 'png' },
} satisfies Record<string, ImageFit>;

export type ImportProblem = 'full' | 'denied' | 'failed';

export interface ImageTarget {
  use: keyof typeof FITS;
  /** How many more images fit. */
  room(): number;
  /** Called once the image is in the app's own storage. */
  attach(id: string): void;
}

/** Keeps every image that it can, and reports what stopped the others. */
export const importImages =
  (uris: string[], target: ImageTarget): Thunk<Promise<ImportProblem | null>> =>
  async (_dispatch, _getState, { photos, newId }) => {
    let problem: ImportProblem | null = null;
    for (const uri of uris) {
      if (target.room() <= 0) return 'full';
      try {
        const id = newId();
        await photos.add(id, uri, FITS[target.use]);
        target.attach(id);
      } catch {
        problem = 'failed';
      }
    }
    return problem;
  };

export const pickImages =
  (target: ImageTarget): Thunk<Promise<ImportProblem | null>> =>
  async (dispatch, _getState, { devices }) => {
    if (target.room() <= 0) return 'full';
    const result = await devices.library
      .pick(target.room(), FITS[target.use])
      .catch(() => null);
    if (!result) return 'failed';
    if (result.status === 'picked')
      return dispatch(importImages(result.uris, target));
    return result.status === 'denied' ? 'denied' : null;
  };

export const locateImage =
  (id: string): Thunk<Promise<string | null>> =>
  (_dispatch, _getState, { photos }) =>
    photos.locate(id);

/** Reads images for a document, fetching any that have not arrived. `missing` counts those that can't be had. */
export const readImages =
  (
    ids: string[],
  ): Thunk<Promise<{ images: Record<string, string>; missing: number }>> =>
  async (dispatch, _getState, { photos }) => {
    const fetches = await Promise.allSettled(
      ids.map(id => dispatch(fetchPhotoIfMissing(id))),
    );
    const missing = fetches.filter(
      fetched => fetched.status === 'rejected',
    ).length;
    const images: Record<string, string> = {};
    // One at a time, to keep memory low on an old phone.
    for (const id of missing > 0 ? [] : ids)
      images[id] = await photos.readDataUri(id);
    return { images, missing };
  };
