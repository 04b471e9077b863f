import { toByteArray } from 'base64-js';
import type { PlatformOSType } from 'react-native';
import type { Image, Images } from 'react-native-nitro-image';
import type { ImageFit } from '../src/device';
import type { Files } from './files';
import { fittedSize } from './imageFit';
import {
  IMAGE_TYPES,
  imageTypeOf,
  jpegOrientation,
  UPRIGHT,
} from './imageHeader';

/** Writes an upright, shrunk copy. Only pixels carry over, so the location is gone. */
export type Redraw = (
  source: string,
  target: string,
  fit: ImageFit,
) => Promise<void>;

interface Libraries {
  images: Pick<typeof Images, 'loadFromFileAsync' | 'createBlankImageAsync'>;
  files: Files;
  platform: PlatformOSType;
}

const JPEG_QUALITY = 75;
// EXIF is at most 64 KB, and among a file's first segments.
const HEAD_BYTES = 128 * 1024;
const WHITE = { r: 1, g: 1, b: 1 };

// By EXIF orientation: turn clockwise, then mirror.
const DEGREES: Record<number, number> = {
  3: 180,
  4: 180,
  5: 90,
  6: 90,
  7: 270,
  8: 270,
};
const MIRRORED = [2, 4, 5, 7];

export function createRedraw({ images, files, platform }: Libraries): Redraw {
  return async (source, target, fit) => {
    const head = toByteArray(await files.read(source, HEAD_BYTES, 0, 'base64'));
    const isJpeg = imageTypeOf(head) === IMAGE_TYPES.jpeg;
    // iOS applies the orientation as it draws. Android's decoder ignores it.
    const orientation =
      isJpeg && platform === 'android' ? jpegOrientation(head) : UPRIGHT;
    const degrees = DEGREES[orientation] ?? 0;
    const box =
      degrees % 180 === 0
        ? fit
        : { maxWidth: fit.maxHeight, maxHeight: fit.maxWidth };

    // Freed together at the end, because on Android a step may share its input's pixels.
    const steps: Image[] = [];
    const step = async (making: Promise<Image>) => {
      const made = await making;
      steps.push(made);
      return made;
    };

    try {
      let image = await step(images.loadFromFileAsync(source));
      const { width, height } = fittedSize(image, box);
      image = await step(image.resizeAsync(width, height));
      if (degrees !== 0) image = await step(image.rotateAsync(degrees));
      if (MIRRORED.includes(orientation)) {
        image = await step(image.mirrorHorizontallyAsync());
      }
      if (fit.format === 'jpeg' && !isJpeg) {
        // JPEG would turn what is transparent black.
        const paper = await step(
          images.createBlankImageAsync(width, height, true, WHITE),
        );
        image = await step(paper.renderIntoAsync(image, 0, 0, width, height));
      }
      await image.saveToFileAsync(
        target,
        IMAGE_TYPES[fit.format].extension,
        JPEG_QUALITY,
      );
    } finally {
      steps.forEach(image => image.dispose());
    }
  };
}
