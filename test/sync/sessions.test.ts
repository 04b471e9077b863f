import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '../../server/src/time';
import { getAccount } from '../../src/services/account';
import { editProfile } from '../../src/store/account/profile';
import { countUnsentTickets } from '../../src/store/syncStatus';
import { openTicket } from '../../src/store/tickets/loading';
import { writeDraft } from '../support/offlinePhone';
import {
  byId,
  filesOn,
  ticketsOnPhone,
  ticketsOnServer,
  until,
} from './support/helpers';
import { faults, setUpSite, sign, sync, takePhoto } from './support/site';

const site = setUpSite();
let phone;
beforeEach(async () => {
  phone = await site.newPhone();
});

const refreshes = () =>
  phone.calls.filter(call => call === 'POST /auth/refresh').length;
const untilSignedOut = device =>
  until(() => device.host.getState().status === 'signedOut');

describe('refreshing', () => {
  test('calls that get 401 together share one refresh', async () => {
    site.server.clock.advance(HOUR);
    const { api } = phone.account().tools;
    await Promise.all([1, 2, 3, 4, 5].map(() => getAccount(api)));
    expect(refreshes()).toBe(1);
  });

  test('a lost reply leaves the session alive, also after a restart a day later', async () => {
    const signed = await sign(phone, writeDraft(phone));
    site.server.clock.advance(HOUR);
    phone.intercept('POST /auth/refresh', faults.lostReply);
    await sync(phone);
    expect(refreshes()).toBeGreaterThan(0);
    expect(await site.stored()).toEqual([]);

    site.server.clock.advance(DAY);
    await site.restart(phone);
    expect(await site.stored()).toEqual([signed]);
  });

  test('reusing an old token ends that session and no other', async () => {
    const tablet = await site.newPhone();
    const { refreshToken } = phone.hardware.session;
    site.server.clock.advance(HOUR);
    await sync(phone);
    site.server.clock.advance(HOUR);
    const reuse = await site.server.call('POST', '/auth/refresh', {
      body: { refreshToken },
    });
    expect(reuse.status).toBe(401);

    await sync(phone, tablet);
    await untilSignedOut(phone);
    expect(tablet.state().sync.lastRun).toBe('done');
  });

  test('the refresh token has expired with three tickets unsent: all sync after signing in', async () => {
    const signed = [];
    for (let i = 0; i < 3; i += 1)
      signed.push(await sign(phone, writeDraft(phone)));
    site.server.clock.advance(400 * DAY);
    await sync(phone);
    await untilSignedOut(phone);
    expect(phone.host.getState().expiredEmail).toBe(site.user.user.email);

    await site.signIn(phone);
    expect(await site.stored()).toEqual(byId(signed));
  });
});

describe('signing out', () => {
  test('keeps unsent work for its account, and from the next one', async () => {
    const id = writeDraft(phone);
    const photoId = await takePhoto(phone, id);
    const signed = await sign(phone, id);
    phone.dispatch(editProfile({ businessName: 'Birch Electric' }));
    expect(countUnsentTickets(phone.state())).toBe(1);
    await phone.host.signOut();

    const next = await site.server.signIn();
    await sync(await site.signIn(phone, next.user.email));
    expect(await ticketsOnPhone(phone)).toEqual([]);
    await expect(phone.dispatch(openTicket(id))).rejects.toThrow();
    expect(filesOn(phone)).toEqual({});
    expect(phone.state().account.profile.businessName).toBe('');
    expect(await ticketsOnServer(next)).toEqual([]);
    expect((await next.call('GET', `/photos/${photoId}`)).status).toBe(404);
    await phone.host.signOut();

    await sync(await site.signIn(phone));
    expect(await site.stored()).toEqual([signed]);
    expect((await site.user.call('GET', `/photos/${photoId}`)).status).toBe(
      200,
    );
  });

  test("a refresh still under way can't bring the old account back", async () => {
    const nextEmail = `${randomUUID()}@example.com`;
    const { api } = phone.account().tools;
    site.server.clock.advance(HOUR);
    phone.intercept('POST /auth/refresh', async send => {
      const reply = await send();
      phone.intercept('POST /auth/sign-out', faults.noSignal);
      await phone.host.signOut();
      await site.signIn(phone, nextEmail);
      return reply;
    });
    await expect(getAccount(api)).rejects.toThrow('Signed out');
    expect(phone.hardware.session.user.email).toBe(nextEmail);
  });
});

describe('deleting the account', () => {
  test('removes its rows, photos, sessions and local data', async () => {
    const { db, deps } = site.server;
    const userId = site.user.user.id;
    const rowsIn = table =>
      db.selectFrom(table).selectAll().where('user_id', '=', userId).execute();
    const id = writeDraft(phone);
    await takePhoto(phone, id);
    await sign(phone, id);
    phone.dispatch(editProfile({ businessName: 'Birch Electric' }));
    await sync(phone);
    const tablet = await site.newPhone();
    await sync(tablet);
    const [{ file }] = await rowsIn('photos');
    writeDraft(phone);

    await phone.host.deleteAccount();

    for (const table of [
      'tickets',
      'ticket_counters',
      'photos',
      'profiles',
      'sessions',
    ]) {
      expect(await rowsIn(table)).toEqual([]);
    }
    await expect(deps.photos.read(userId, file)).rejects.toThrow('ENOENT');
    expect(phone.hardware.session).toBeNull();
    expect(phone.hardware.storages.get(userId).size).toBe(0);
    expect(phone.hardware.folders.get(userId).size).toBe(0);
    await sync(tablet);
    await untilSignedOut(tablet);
    expect(await ticketsOnPhone(await site.signIn(tablet))).toEqual([]);
  });

  test('changes nothing while the server is out of reach', async () => {
    const signed = await sign(phone, writeDraft(phone));
    phone.intercept('', faults.noSignal);
    await expect(phone.host.deleteAccount()).rejects.toThrow();
    expect(await ticketsOnPhone(await site.restart(phone))).toEqual([signed]);
  });
});
