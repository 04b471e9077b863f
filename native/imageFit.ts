import type { ImageFit } from '../src/device';

export interface Size {
  width: number;
  height: number;
}

/** Scales down, never up, to whole pixels inside the box. */
export function fittedSize(
  { width, height }: Size,
  fit: Pick<ImageFit, 'maxWidth' | 'maxHeight'>,
): Size {
  const scale = Math.min(1, fit.maxWidth / width, fit.maxHeight / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
