import { deletedVersionOf } from '@sayslip/core';
import { editProfile } from '../../src/store/account/profile';
import { refreshEverything } from '../../src/store/sync/triggers';
import { selectSyncStatus } from '../../src/store/syncStatus';
import { editTicket } from '../../src/store/tickets/editing';
import { removeTicket, reopen } from '../../src/store/tickets/lifecycle';
import { recordOn, writeDraft } from '../support/offlinePhone';
import { bytesOfPhoto } from '../support/phone';
import { draftTicket } from '../support/tickets';
import { byId, ticketsOnPhone, unsentOn, until } from './support/helpers';
import { faults, setUpSite, sign, sync, takePhoto } from './support/site';

const site = setUpSite();
const putElsewhere = body =>
  site.user.call('PUT', `/tickets/${body.id}`, { body });
const photoOnServer = async id =>
  (await site.user.call('GET', `/photos/${id}`)).body;

test('a ticket, a deletion, a photo and the profile stay queued across a restart', async () => {
  const before = await site.newPhone();
  const unwanted = writeDraft(before);
  await sync(before);
  before.setOnline(false);
  await before.dispatch(removeTicket(unwanted));
  const id = writeDraft(before);
  const photoId = await takePhoto(before, id);
  const signed = await sign(before, id);
  before.dispatch(editProfile({ businessName: 'Birch Electric' }));

  const phone = await site.restart(before);
  expect(unsentOn(phone)).toHaveLength(4);
  expect(phone.calls).toEqual([]);
  phone.setOnline(true);
  await until(() => selectSyncStatus(phone.state()) === 'synced');

  expect(await site.stored()).toEqual([signed]);
  expect(await photoOnServer(photoId)).toEqual(bytesOfPhoto(photoId));
  const { body } = await site.user.call('GET', '/account');
  expect(body.profile.businessName).toBe('Birch Electric');
});

test('a burst of typing is sent by itself, once', async () => {
  const phone = await site.newPhone();
  const id = writeDraft(phone);
  for (const scope of ['M', 'Mo', 'Move']) {
    jest.advanceTimersByTime(300);
    phone.dispatch(editTicket(id, { scope }));
  }
  jest.advanceTimersByTime(2_000);
  await until(() => unsentOn(phone).length === 0);

  expect(phone.calls.filter(call => call.startsWith('PUT'))).toHaveLength(1);
  expect(await site.stored()).toMatchObject([{ scope: 'Move' }]);
});

test('an approved ticket whose reply is lost is sent again: no conflict, no copy', async () => {
  const phone = await site.newPhone();
  const signed = await sign(phone, writeDraft(phone));
  phone.intercept('PUT', faults.lostReply);
  await sync(phone);
  expect(await site.stored()).toEqual([signed]);
  expect(unsentOn(phone)).toHaveLength(1);

  phone.stopIntercepting();
  await sync(phone);
  expect(selectSyncStatus(phone.state())).toBe('synced');
  expect(await site.stored()).toEqual([signed]);
  expect(await ticketsOnPhone(phone)).toEqual([signed]);
});

test('a refused ticket says why, holds up no other, and waits to be changed or refreshed', async () => {
  const phone = await site.newPhone();
  const bad = writeDraft(phone, { jobName: 'a\0b' });
  const good = writeDraft(phone);
  const tries = () => phone.calls.filter(call => call.endsWith(bad)).length;
  await sync(phone, phone);
  expect(await site.stored()).toMatchObject([{ id: good }]);
  expect(unsentOn(phone)).toMatchObject([
    { id: bad, refusal: 'jobName: contains a NUL character' },
  ]);
  expect(tries()).toBe(1);

  await phone.dispatch(refreshEverything());
  expect(tries()).toBe(2);
  phone.dispatch(editTicket(bad, { jobName: 'Kitchen' }));
  await sync(phone);
  expect(await site.stored()).toHaveLength(2);
});

const FAILURES = [
  ['a dropped connection', faults.noSignal],
  ['a timeout', faults.timeout],
  [
    'a server error',
    faults.answer(500, { code: 'server_error', message: 'Try again.' }),
  ],
  ["a proxy's error page", faults.answer(502, '<html>')],
  ['a Wi-Fi sign-in page', faults.answer(200, '<html>')],
];

test.each(FAILURES)(
  'a ticket that always meets %s stays queued, and holds up nothing',
  async (_, fault) => {
    const phone = await site.newPhone();
    const stuck = writeDraft(phone);
    writeDraft(phone);
    await putElsewhere(draftTicket());
    phone.intercept(`PUT /tickets/${stuck}`, fault);
    await sync(phone);

    expect(unsentOn(phone)).toEqual([{ kind: 'ticket', id: stuck }]);
    expect(await ticketsOnPhone(phone)).toHaveLength(3);
    expect(selectSyncStatus(phone.state())).toBe('failed');
  },
);

test.each(FAILURES)(
  'when every call meets %s, a sync gives up after one ticket',
  async (_, fault) => {
    const phone = await site.newPhone();
    const ids = [1, 2, 3].map(() => writeDraft(phone));
    phone.intercept('', fault);
    await sync(phone);

    expect(phone.calls.filter(call => call.startsWith('PUT'))).toHaveLength(1);
    expect(unsentOn(phone)).toEqual(ids.map(id => ({ kind: 'ticket', id })));
  },
);

test('a kill while a deletion is tidied away leaves nothing of the ticket behind', async () => {
  let writesLeft = Infinity;
  const killed = await site.newPhone({
    beforeWrite() {
      if (--writesLeft < 0) throw new Error('The app was killed');
    },
  });
  const id = writeDraft(killed);
  await sign(killed, id);
  const next = recordOn(killed, await killed.dispatch(reopen(id))).ticket;
  await sync(killed);
  // The same revision from a device that reopened later. It moves to another place in the list.
  const later = '2099-01-01T00:00:00.000Z';
  const moved = { ...next, createdAt: later, updatedAt: later };
  await putElsewhere(moved);
  killed.intercept('GET /tickets', send =>
    send().finally(() => (writesLeft = 1)),
  );
  await killed.account().tools.lanes.tickets.runNow();

  await site.user.call('DELETE', `/tickets/${next.id}`, {
    body: deletedVersionOf(moved),
  });
  const phone = await site.restart(await site.restart(killed));
  expect(phone.state().tickets.summaries).toMatchObject([{ id }]);
});

test('a server restored from a backup gets back what the phone has', async () => {
  const { pool } = site.server.deps;
  const phone = await site.newPhone();
  const id = writeDraft(phone);
  const backedUp = recordOn(phone, id).ticket;
  await sync(phone);
  const photoId = await takePhoto(phone, id);
  const signed = await sign(phone, id);
  await sync(phone);

  for (const table of ['tickets', 'ticket_counters', 'photos']) {
    await pool.query(`delete from ${table}`);
  }
  // Another device gets there first, and takes the count past this phone's cursor.
  const others = [draftTicket({ number: 2 }), draftTicket({ number: 3 })];
  for (const ticket of [...others, backedUp]) await putElsewhere(ticket);
  await sync(phone, phone);

  expect(await ticketsOnPhone(phone)).toEqual(byId([...others, signed]));
  expect(await site.stored()).toEqual(byId([...others, signed]));
  expect(await photoOnServer(photoId)).toEqual(bytesOfPhoto(photoId));
});
