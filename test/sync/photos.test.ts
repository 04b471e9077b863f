import { readImages } from '../../src/store/images';
import { countUnsentTickets } from '../../src/store/syncStatus';
import { removeTicket, reopen } from '../../src/store/tickets/lifecycle';
import { removePhoto } from '../../src/store/tickets/photos';
import { writeDraft } from '../support/offlinePhone';
import { bytesOfPhoto } from '../support/phone';
import { filesOn, ticketsOnPhone, unsentOn, until } from './support/helpers';
import { faults, setUpSite, sign, sync, takePhoto } from './support/site';

const site = setUpSite();
let phone, id, photoId;
beforeEach(async () => {
  phone = await site.newPhone();
  id = writeDraft(phone);
  photoId = await takePhoto(phone, id);
});

/** A second device, signed in, whose downloads wait for `release`. */
async function tabletOnSlowSignal() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const tablet = await site.start();
  tablet.intercept('GET /photos', send => released.then(send));
  await site.signIn(tablet);
  return { tablet, release };
}

test('a second device lists tickets first, and fetches photos behind them', async () => {
  await sync(phone);
  const { tablet, release } = await tabletOnSlowSignal();
  expect(await ticketsOnPhone(tablet)).toMatchObject([{ id }]);
  expect(filesOn(tablet)).toEqual({});

  release();
  await until(() => tablet.state().sync.photosArrived === 1);
  expect(filesOn(tablet)).toEqual({ [photoId]: bytesOfPhoto(photoId) });
});

test('a new photo is uploaded ahead of old ones that are still to be fetched', async () => {
  await takePhoto(phone, id);
  await takePhoto(phone, id);
  await sync(phone);
  const { tablet, release } = await tabletOnSlowSignal();
  const transfers = () =>
    tablet.calls
      .filter(call => call.includes('/photos'))
      .map(call => call.split(' ')[0]);
  await until(() => transfers().length === 1);
  await takePhoto(tablet, id);
  release();
  await sync(tablet);
  expect(transfers()).toEqual(['GET', 'POST', 'GET', 'GET']);
});

test('a document knows that a photo has not arrived, and has it once it is uploaded', async () => {
  phone.intercept('POST /photos', faults.noSignal);
  await sync(phone);
  expect(countUnsentTickets(phone.state())).toBe(1);
  const tablet = await site.newPhone();
  expect(await tablet.dispatch(readImages([photoId]))).toEqual({
    images: {},
    missing: 1,
  });

  phone.stopIntercepting();
  await sync(phone);
  expect(await tablet.dispatch(readImages([photoId]))).toEqual({
    images: {
      [photoId]: expect.stringContaining(
        bytesOfPhoto(photoId).toString('base64'),
      ),
    },
    missing: 0,
  });
});

test('a removed photo is still uploaded, since another device may have had it signed', async () => {
  phone.intercept('POST /photos', faults.noSignal);
  await sync(phone);
  const tablet = await site.newPhone();
  tablet.setOnline(false);
  await sign(tablet, id);
  phone.dispatch(removePhoto(id, photoId));
  await sync(phone);
  expect(Object.keys(filesOn(phone))).toEqual([photoId]);

  phone.stopIntercepting();
  await sync(phone);
  expect(filesOn(phone)).toEqual({});
  await sync(tablet, phone);
  expect(filesOn(tablet)).toEqual({ [photoId]: bytesOfPhoto(photoId) });
  expect(filesOn(phone)).toEqual(filesOn(tablet));
});

test('a photo stays while any revision shows it', async () => {
  await sign(phone, id);
  await phone.dispatch(removeTicket(await phone.dispatch(reopen(id))));
  await sync(phone);
  expect(Object.keys(filesOn(phone))).toEqual([photoId]);

  await phone.dispatch(removeTicket(id));
  await sync(phone);
  expect(filesOn(phone)).toEqual({});
});

test('a refused photo says why, stays on the phone, and holds up no other', async () => {
  await phone.account().tools.photos.save(photoId, Buffer.from('not an image'));
  await takePhoto(phone, id);
  await sync(phone);
  expect(unsentOn(phone)).toEqual([
    { kind: 'photo', id: photoId, refusal: 'A photo must be a JPEG or a PNG.' },
  ]);
  expect(Object.keys(filesOn(phone))).toHaveLength(2);
});
