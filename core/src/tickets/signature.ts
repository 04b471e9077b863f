import { LIMITS } from '../limits';

export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];

/** A signature as numbers only, so one that arrived by sync is safe to draw. */
export interface SignatureShape {
  width: number;
  height: number;
  path: string;
}

export const SIGNATURE_PEN_WIDTH = 5;
const MARGIN = 10;
// In the pad's own units: about 3 mm.
const SHORTEST_STROKE = 30;
const SVG_PARTS =
  /^<svg [^>]*viewBox="0 0 (\d{1,5}) (\d{1,5})"><path d="(M[\d ML]+)"/;

export function strokeBounds(strokes: readonly Stroke[]): {
  left: number;
  top: number;
  right: number;
  bottom: number;
} {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of strokes.flat()) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

/** Taps alone, however many, are not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  return strokes.some(stroke => {
    const { left, top, right, bottom } = strokeBounds([stroke]);
    return Math.max(right - left, bottom - top) >= SHORTEST_STROKE;
  });
}

export function strokesToPath(
  strokes: readonly Stroke[],
  [left, top]: Point = [0, 0],
): string {
  return strokes
    .map(stroke => {
      const points = stroke.map(
        ([x, y]) => `${Math.round(x - left)} ${Math.round(y - top)}`,
      );
      // The line starts by returning to its first point, so that a dot has something to draw.
      return `M${points[0]}L${points.join(' ')}`;
    })
    .join('');
}

function shapeToSvg({ width, height, path }: SignatureShape): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `<path d="${path}" fill="none" stroke="#000" stroke-width="${SIGNATURE_PEN_WIDTH}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>'
  );
}

/** Crops to the ink, so the result doesn't depend on the size of the pad. */
export function signatureToSvg(strokes: readonly Stroke[]): string {
  const { left, top, right, bottom } = strokeBounds(strokes);
  return shapeToSvg({
    width: Math.ceil(right - left) + 2 * MARGIN,
    height: Math.ceil(bottom - top) + 2 * MARGIN,
    path: strokesToPath(strokes, [left - MARGIN, top - MARGIN]),
  });
}

/** Null for any SVG but the kind that `signatureToSvg` writes. */
export function readSignature(svg: string): SignatureShape | null {
  const [, width, height, path] =
    (svg.length <= LIMITS.signatureChars && SVG_PARTS.exec(svg)) || [];
  if (!path) return null;
  const shape = { width: Number(width), height: Number(height), path };
  return shapeToSvg(shape) === svg ? shape : null;
}
