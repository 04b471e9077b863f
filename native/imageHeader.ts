export const IMAGE_TYPES = {
  jpeg: { extension: 'jpg', mime: 'image/jpeg', magic: [0xff, 0xd8, 0xff] },
  png: { extension: 'png', mime: 'image/png', magic: [0x89, 0x50, 0x4e, 0x47] },
} as const;

export type ImageType = (typeof IMAGE_TYPES)[keyof typeof IMAGE_TYPES];

/** Pickers mislabel their files, so only the bytes count. */
export function imageTypeOf(bytes: Uint8Array): ImageType | undefined {
  return Object.values(IMAGE_TYPES).find(({ magic }) =>
    magic.every((byte, at) => bytes[at] === byte),
  );
}

export const UPRIGHT = 1;

const APP1_MARKER = 0xffe1;
const PIXELS_MARKER = 0xffda;
const EXIF_LABEL = 0x45786966;
const LITTLE_ENDIAN_LABEL = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TAG_BYTES = 12;

/** A JPEG's EXIF orientation, from its first bytes. */
export function jpegOrientation(head: Uint8Array): number {
  const jpeg = new DataView(head.buffer, head.byteOffset, head.byteLength);
  for (
    let at = 2;
    at + 18 <= jpeg.byteLength;
    at += 2 + jpeg.getUint16(at + 2)
  ) {
    const marker = jpeg.getUint16(at);
    if (marker === PIXELS_MARKER) break;
    if (marker === APP1_MARKER && jpeg.getUint32(at + 4) === EXIF_LABEL) {
      return orientationTag(jpeg, at + 10);
    }
  }
  return UPRIGHT;
}

function orientationTag(jpeg: DataView, exifStart: number): number {
  const little = jpeg.getUint16(exifStart) === LITTLE_ENDIAN_LABEL;
  const firstTag = exifStart + jpeg.getUint32(exifStart + 4, little) + 2;
  if (firstTag > jpeg.byteLength) return UPRIGHT;
  const tagCount = jpeg.getUint16(firstTag - 2, little);
  const end = Math.min(firstTag + tagCount * TAG_BYTES, jpeg.byteLength);
  for (let tag = firstTag; tag + TAG_BYTES <= end; tag += TAG_BYTES) {
    if (jpeg.getUint16(tag, little) === ORIENTATION_TAG) {
      return jpeg.getUint16(tag + 8, little);
    }
  }
  return UPRIGHT;
}
