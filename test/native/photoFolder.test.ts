import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { isTemporary } from '../../native/files';
import { jpegOrientation } from '../../native/imageHeader';
import { createRedraw } from '../../native/imageRedraw';
import { createPhotoFolderOpener } from '../../native/photoFolder';
import { createFiles, createImages } from './support/libraries';

const PHOTO = { maxWidth: 1600, maxHeight: 1600, format: 'jpeg' };
const GPS = {
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
};

let files;
beforeEach(() => {
  files = createFiles();
});
afterEach(() => files.destroy());

function open(
  platform = 'android',
  account = 'account-1',
  images = createImages(platform),
) {
  return createPhotoFolderOpener(
    files,
    createRedraw({ images, files, platform }),
  )(account);
}

/** A different color in each corner, and nothing in the last. */
const corners = (width, height) =>
  sharp(
    Buffer.from(`<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">
      <path d="M0 0h1v1H0z" fill="#f00"/><path d="M1 0h1v1H1z" fill="#0f0"/><path d="M0 1h1v1H0z" fill="#00f"/></svg>`),
  );

async function cornerColors(image) {
  const pixels = await image
    .resize(2, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [...pixels].map(level => Math.round(level / 255)).join('');
}

function picked(bytes, folder = files.CachesDirectoryPath) {
  const path = `${folder}/picked 100%.jpg`;
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

const stored = async (folder, id) =>
  readFileSync(fileURLToPath(await folder.locate(id)));
const download = async format =>
  new Uint8Array(await corners(8, 8).toFormat(format).toBuffer()).buffer;
const onDisk = () =>
  readdirSync(`${files.DocumentDirectoryPath}/photos/account-1`);

describe.each(['android', 'ios'])('importing on %s', platform => {
  test('a rotated 12-megapixel photo ends upright, shrunk and without its location', async () => {
    const original = await corners(4000, 3000)
      .withExif(GPS)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const gpsTag = Buffer.from([0x25, 0x88]);
    expect((await sharp(original).metadata()).exif.includes(gpsTag)).toBe(true);
    const folder = open(platform);
    const source = picked(original);

    await folder.add('a', source, PHOTO);

    const { width, height, exif, format } = await sharp(
      await stored(folder, 'a'),
    ).metadata();
    expect([width, height, exif, format]).toEqual([
      1200,
      1600,
      undefined,
      'jpeg',
    ]);
    expect(existsSync(fileURLToPath(source))).toBe(false);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i looks as a viewer shows it',
    async orientation => {
      const original = await corners(400, 200)
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const images = createImages(platform);
      const folder = open(platform, 'account-1', images);

      await folder.add('a', picked(original), {
        ...PHOTO,
        maxWidth: 200,
        maxHeight: 400,
      });

      const result = await stored(folder, 'a');
      expect(await cornerColors(sharp(result))).toBe(
        await cornerColors(sharp(original).autoOrient()),
      );
      expect(await sharp(result).metadata()).toMatchObject({
        width: 200,
        height: orientation > 4 ? 400 : 100,
      });
      expect(images.held.size).toBe(0);
    },
  );
});

test('big-endian orientation is read past other segments, and from a file cut anywhere', () => {
  const bigEndian = Buffer.from(
    'ffd8' +
      'ffe10008687474703a2f' +
      'ffe1001e457869660000' +
      '4d4d002a00000008' +
      '0001' +
      '011200030000000100080000',
    'hex',
  );
  expect(jpegOrientation(bigEndian)).toBe(8);
  for (let length = 0; length < bigEndian.length; length++) {
    expect(jpegOrientation(bigEndian.subarray(0, length))).toBe(1);
  }
});

test('transparency stays in a logo and turns white in a photo', async () => {
  const original = await corners(40, 40).png().toBuffer();
  const folder = open();
  await folder.add('logo', picked(original), { ...PHOTO, format: 'png' });
  await folder.add('photo', picked(original), PHOTO);

  expect((await sharp(await stored(folder, 'logo')).stats()).isOpaque).toBe(
    false,
  );
  expect(await cornerColors(sharp(await stored(folder, 'photo')))).toBe(
    '100010001111',
  );
});

test('a source that is empty or gone is refused, and the next one imports', async () => {
  const folder = open();
  await expect(folder.add('a', picked(''), PHOTO)).rejects.toThrow();
  await expect(folder.add('b', 'file:///gone.jpg', PHOTO)).rejects.toThrow();
  await folder.add('c', picked(await corners(8, 8).jpeg().toBuffer()), PHOTO);
  expect(onDisk()).toEqual(['c.jpg']);
});

test('only a temporary source is deleted', async () => {
  const source = picked(await corners(8, 8).jpeg().toBuffer(), files.home);
  await open().add('a', source, PHOTO);
  expect(existsSync(fileURLToPath(source))).toBe(true);

  const iphone = {
    CachesDirectoryPath: '/var/app/Caches',
    TemporaryDirectoryPath: '/private/var/app/tmp/',
  };
  expect(isTemporary(iphone, '/var/app/tmp/a.jpg')).toBe(true);
  expect(isTemporary(iphone, '/var/app/tmp-keep/a.jpg')).toBe(false);
});

test.each([
  ['jpeg', 'a.jpg'],
  ['png', 'a.png'],
])('a downloaded %s takes its type from its bytes', async (format, name) => {
  const bytes = await download(format);
  const folder = open();
  await Promise.all([folder.save('a', bytes), folder.save('a', bytes)]);

  expect(await folder.uploadPart('a')).toEqual({
    uri: await folder.locate('a'),
    name,
    type: `image/${format}`,
  });
  expect(await folder.readDataUri('a')).toBe(
    `data:image/${format};base64,${Buffer.from(bytes).toString('base64')}`,
  );
});

test("a Wi-Fi portal's page is not kept as a photo", async () => {
  const folder = open();
  await expect(
    folder.save('a', new TextEncoder().encode('<html>').buffer),
  ).rejects.toThrow('neither JPEG nor PNG');
  expect(await folder.locate('a')).toBeNull();
  await expect(folder.uploadPart('a')).rejects.toThrow('not on this device');
});

test('a disk that fills up leaves no half of a photo', async () => {
  const folder = open();
  await folder.save('a', await download('jpeg'));
  files.writeFile = async path => {
    writeFileSync(path, 'half');
    throw new Error('ENOSPC');
  };
  await expect(folder.save('b', await download('jpeg'))).rejects.toThrow(
    'ENOSPC',
  );
  expect(onDisk()).toEqual(['a.jpg']);
});

test("photos are found after an update moves the app's folder", async () => {
  const bytes = await download('png');
  await open().save('a', bytes);
  renameSync(files.DocumentDirectoryPath, `${files.home}/Moved`);
  files.DocumentDirectoryPath = `${files.home}/Moved`;
  expect(await stored(open(), 'a')).toEqual(Buffer.from(bytes));
});

test('removing can be repeated, and touches no other account', async () => {
  const [mine, theirs] = [open(), open('android', 'account-2')];
  const bytes = await download('jpeg');
  await Promise.all([
    mine.save('a', bytes),
    mine.save('b', bytes),
    theirs.save('a', bytes),
  ]);

  await Promise.all([mine.remove('a'), mine.remove('a')]);
  expect(onDisk()).toEqual(['b.jpg']);
  await Promise.all([mine.removeAll(), mine.removeAll()]);
  expect(await mine.locate('b')).toBeNull();
  await expect(mine.remove('../account-2/a')).rejects.toThrow(
    "can't name a file",
  );
  expect(() => open('android', '')).toThrow("can't name a file");
  expect(await theirs.locate('a')).not.toBeNull();
});
