import { strokeBounds, type Point, type Stroke } from '@sayslip/core';

// Finer than a pixel, since stored points are whole numbers.
const UNITS_PER_PIXEL = 1.6;
const INK_MARGIN_UNITS = 40;

/** The part of the endless sheet that the pad shows. One scale serves both axes, so ink never stretches. */
export interface PadView {
  left: number;
  top: number;
  width: number;
  height: number;
  unitsPerPixel: number;
}

/** Frames the ink drawn so far in a pad of this size: centered, and smaller only if it must be. */
export function fitPadView(
  pixels: { width: number; height: number },
  strokes: readonly Stroke[],
): PadView {
  const ink = strokeBounds(strokes.length > 0 ? strokes : [[[0, 0]]]);
  const unitsPerPixel = Math.max(
    UNITS_PER_PIXEL,
    (ink.right - ink.left + INK_MARGIN_UNITS) / pixels.width,
    (ink.bottom - ink.top + INK_MARGIN_UNITS) / pixels.height,
  );
  const [width, height] = [
    pixels.width * unitsPerPixel,
    pixels.height * unitsPerPixel,
  ];
  return {
    left: (ink.left + ink.right - width) / 2,
    top: (ink.top + ink.bottom - height) / 2,
    width,
    height,
    unitsPerPixel,
  };
}

export function pointOn(
  view: PadView,
  { x, y }: { x: number; y: number },
): Point {
  const within = (pixels: number, most: number): number =>
    Math.min(Math.max(pixels * view.unitsPerPixel, 0), most);
  return [view.left + within(x, view.width), view.top + within(y, view.height)];
}
