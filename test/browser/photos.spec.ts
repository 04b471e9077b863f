import piexif from 'piexifjs';
import { drawPicture, expect, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.setUpBusiness();
  await app.writeTicket();
});

test('a rotated 12-megapixel photo is kept upright, shrunk, and without its place', async ({
  app,
  page,
}) => {
  const picture = await drawPicture(page, { width: 4032, height: 3024 });
  const tags = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: 6 },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: [
        [45, 1],
        [31, 1],
        [0, 1],
      ],
    },
  });
  const tagged = piexif.insert(tags, picture.buffer.toString('binary'));
  expect(piexif.load(tagged).GPS).not.toEqual({});
  await app.pick('Library', [
    { ...picture, buffer: Buffer.from(tagged, 'binary') },
  ]);
  await app.fill('Caption', 'Behind the range');

  // After a restart the picker's file is gone, and only the app's own copy is left.
  await app.restart();
  await app.cards().click();
  await app.tap('Enlarge Photo 1');
  const stored = await page
    .getByRole('img', { name: 'Photo 1' })
    .evaluate(
      async image =>
        new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    );
  expect(piexif.load(Buffer.from(stored).toString('binary')).GPS).toEqual({});

  await app.tap('Close');
  await app.getSigned();
  const pdf = await app.sharePdf();
  expect(pdf.images.map(image => image.pixels)).toEqual([
    { width: 1200, height: 1600 },
  ]);
  expect(pdf.text).toContain('Behind the range');
});

test('photos stop at 20, and one can be removed', async ({ app, page }) => {
  await app.pick(
    'Library',
    Array(21).fill(await drawPicture(page, { width: 40, height: 30 })),
  );
  await expect(app.text('Up to 20 photos')).toBeVisible();
  await expect(app.text('20 of 20')).toBeVisible();
  await app.tap('Remove Photo 1');
  await app.answer('Remove');
  await expect(app.text('19 of 20')).toBeVisible();
});

test('with the camera denied, a hint leads to settings and the library still works', async ({
  app,
  page,
}) => {
  await app.setSwitch('cameraDenied', true);
  await app.tap('Camera');
  await app.tap('Open phone settings');
  await app.take('settings');
  await app.pick('Pick from library', [await drawPicture(page)]);
  await expect(app.button('Remove Photo 1')).toBeVisible();
});

test('a full disk is shown, and what was typed is saved once there is room', async ({
  app,
  page,
}) => {
  await app.setSwitch('diskFull', true);
  await app.pick('Library', [await drawPicture(page)]);
  await expect(app.text('An image could not be added')).toBeVisible();
  await app.fill('Job name', 'Pantry');
  await expect(app.text(/^Not saved$/)).toBeVisible();

  await app.tap('Try again');
  await expect(app.text(/^Not saved$/)).toBeVisible();
  await app.setSwitch('diskFull', false);
  await app.fill('Title', 'Pantry outlets');
  await expect(app.text(/^Saved$/)).toBeVisible();
  await app.restart();
  await expect(app.cards()).toHaveText([/Pantry\$178\.17/]);
});
