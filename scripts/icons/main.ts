// Draws every icon of both projects from artwork.ts: npx tsx scripts/icons/main.ts
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ARTWORK } from './artwork';

const ROOT = path.resolve(__dirname, '../..');
const CATALOG = path.join(ROOT, 'ios/Sayslip/Images.xcassets');
const RESOURCES = path.join(ROOT, 'android/app/src/main/res');

interface Slot {
  idiom: string;
  points: number;
  scale: number;
}

const slots = (idiom: string, sizes: number[], scales: number[]): Slot[] =>
  sizes.flatMap(points => scales.map(scale => ({ idiom, points, scale })));

const APP_ICON = [
  ...slots('iphone', [20, 29, 40, 60], [2, 3]),
  ...slots('ipad', [20, 29, 40], [1, 2]),
  ...slots('ipad', [76, 83.5], [2]),
  ...slots('ios-marketing', [1024], [1]),
];
const LAUNCH_ICON = slots('universal', [112], [1, 2, 3]);
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

async function draw(svg: string, pixels: number, file: string) {
  const image = sharp(Buffer.from(svg)).resize(pixels);
  // The App Store refuses an icon with an alpha channel.
  if (svg === ARTWORK.square) image.removeAlpha();
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

async function drawSet(name: string, svg: string, set: Slot[]) {
  const images = [];
  for (const { idiom, points, scale } of set) {
    const filename = `${points * scale}.png`;
    await draw(svg, points * scale, path.join(CATALOG, name, filename));
    const size = set === APP_ICON ? `${points}x${points}` : undefined;
    images.push({ filename, idiom, scale: `${scale}x`, size });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    path.join(CATALOG, name, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function main() {
  await drawSet('AppIcon.appiconset', ARTWORK.square, APP_ICON);
  await drawSet('LaunchIcon.imageset', ARTWORK.rounded, LAUNCH_ICON);
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = path.join(RESOURCES, `mipmap-${density}`, 'ic_launcher');
    await draw(ARTWORK.rounded, 48 * scale, `${icon}.png`);
    await draw(ARTWORK.foreground, 108 * scale, `${icon}_foreground.png`);
  }
}

void main();
