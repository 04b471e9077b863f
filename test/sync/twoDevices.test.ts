import { editProfile, pickLogo } from '../../src/store/account/profile';
import { editTicket } from '../../src/store/tickets/editing';
import {
  approve,
  removeTicket,
  reopen,
} from '../../src/store/tickets/lifecycle';
import { openTicket } from '../../src/store/tickets/loading';
import { typeInto } from '../../src/store/tickets/typing';
import { DAY, MINUTE } from '../../server/src/time';
import { recordOn, SIGNED, writeDraft } from '../support/offlinePhone';
import { bytesOfPhoto } from '../support/phone';
import { byId, filesOn, ticketsOnPhone } from './support/helpers';
import { setUpSite, sign, sync, takePhoto } from './support/site';

const site = setUpSite();
let phone, tablet;
beforeEach(async () => {
  phone = await site.newPhone();
  tablet = await site.newPhone();
});

async function draftOnBoth(fields = {}) {
  const id = writeDraft(phone, fields);
  await sync(phone, tablet);
  await tablet.dispatch(openTicket(id));
  return id;
}

function goOffline() {
  phone.setOnline(false);
  tablet.setOnline(false);
}

/** Syncs both, and answers with the tickets that they and the server agree on. */
async function agreedTickets() {
  await sync(phone, tablet, phone);
  const stored = await site.stored();
  expect(await ticketsOnPhone(phone)).toEqual(stored);
  expect(await ticketsOnPhone(tablet)).toEqual(stored);
  return stored;
}

describe('two offline devices', () => {
  test('at ticket 12 each get a new ticket signed: both are kept, told apart by reference', async () => {
    await draftOnBoth({ number: 12 });
    goOffline();
    const signed = [
      await sign(phone, writeDraft(phone)),
      await sign(tablet, writeDraft(tablet)),
    ];

    expect((await agreedTickets()).filter(t => t.number === 13)).toEqual(
      byId(signed),
    );
    expect(signed[0].reference).not.toBe(signed[1].reference);
  });

  test('each get the same draft signed: both signatures are kept', async () => {
    const id = await draftOnBoth();
    goOffline();
    const first = await sign(phone, id);
    const second = await sign(tablet, id, { approverName: 'Sam R.' });

    const tickets = await agreedTickets();
    expect(tickets).toHaveLength(2);
    expect(tickets).toContainEqual(first);
    expect(tickets).toContainEqual({
      ...second,
      id: expect.any(String),
      copyOf: id,
    });
  });

  test('each start a draft: the second to arrive is renumbered', async () => {
    goOffline();
    const ids = [writeDraft(phone), writeDraft(tablet)];
    const tickets = await agreedTickets();
    expect(ids.map(id => tickets.find(t => t.id === id).number)).toEqual([
      1, 2,
    ]);
  });

  test('each reopen a ticket: there is one revision, with the edit made to it', async () => {
    const id = await draftOnBoth();
    await sign(phone, id);
    await sync(phone, tablet);
    goOffline();
    const nextId = await phone.dispatch(reopen(id));
    phone.dispatch(editTicket(nextId, { scope: 'Move four outlets.' }));
    tablet.hardware.clockError += MINUTE;
    await tablet.dispatch(reopen(id));

    const tickets = (await agreedTickets()).sort(
      (a, b) => a.revision - b.revision,
    );
    expect(tickets).toMatchObject([
      { id, status: 'voided' },
      { id: nextId, status: 'draft', scope: 'Move four outlets.' },
    ]);
  });

  test('each edit a draft: the later edit wins, though its clock is a year behind', async () => {
    tablet.hardware.clockError = -365 * DAY;
    const id = await draftOnBoth();
    goOffline();
    phone.hardware.clockError += MINUTE;
    phone.dispatch(editTicket(id, { scope: 'Earlier' }));
    const photoId = await takePhoto(phone, id);
    tablet.hardware.clockError += 10 * MINUTE;
    tablet.dispatch(editTicket(id, { scope: 'Later' }));

    expect(await agreedTickets()).toMatchObject([
      { scope: 'Later', photos: [{ id: photoId }] },
    ]);
  });

  test('delete and sign the same draft: the signature is kept', async () => {
    const id = await draftOnBoth();
    goOffline();
    const signed = await sign(phone, id);
    await tablet.dispatch(removeTicket(id));
    expect(await agreedTickets()).toEqual([signed]);
  });
});

describe('work in hand', () => {
  test.each(['GET /tickets', 'PUT /tickets'])(
    'the reply to %s never overwrites typing',
    async call => {
      const id = await draftOnBoth();
      phone.dispatch(typeInto(id, 'scope', 'Move th'));
      phone.intercept(call, async send => {
        const reply = await send();
        phone.stopIntercepting();
        phone.dispatch(typeInto(id, 'scope', 'Move three'));
        return reply;
      });
      await sync(phone);

      expect(recordOn(phone, id).ticket.scope).toBe('Move three');
      expect(await agreedTickets()).toMatchObject([{ scope: 'Move three' }]);
    },
  );

  test('a customer signs what they read, and an edit that arrived meanwhile becomes a copy', async () => {
    const id = await draftOnBoth();
    const shown = recordOn(phone, id).ticket;
    tablet.dispatch(editTicket(id, { scope: 'Rewire the house.' }));
    await sync(tablet, phone);
    await phone.dispatch(approve(shown, SIGNED));

    const tickets = await agreedTickets();
    expect(tickets.find(t => t.approval)).toMatchObject({
      id,
      scope: shown.scope,
    });
    expect(tickets.find(t => t.copyOf === id).scope).toBe('Rewire the house.');
  });
});

describe('the profile', () => {
  const profileOn = device => device.state().account.profile;

  test('reaches the other device with its logo', async () => {
    phone.dispatch(
      editProfile({ businessName: 'Birch Electric', currency: 'CAD' }),
    );
    await phone.dispatch(pickLogo());
    const profile = profileOn(phone);
    await sync(phone, tablet);

    expect(profileOn(tablet)).toEqual(profile);
    expect(filesOn(tablet)).toEqual({
      [profile.logoId]: bytesOfPhoto(profile.logoId),
    });
  });

  test('a signed ticket keeps the logo that it was signed under', async () => {
    await phone.dispatch(pickLogo());
    const { business } = await sign(phone, writeDraft(phone));
    await phone.dispatch(pickLogo());
    await sync(phone, tablet);

    const logos = [business.logoId, profileOn(phone).logoId].sort();
    expect(Object.keys(filesOn(phone)).sort()).toEqual(logos);
    expect(Object.keys(filesOn(tablet)).sort()).toEqual(logos);
  });

  test('the later edit wins, whichever is sent last', async () => {
    phone.dispatch(editProfile({ businessName: 'Earlier' }));
    tablet.hardware.clockError += 10 * MINUTE;
    tablet.dispatch(editProfile({ businessName: 'Later' }));
    await sync(tablet, phone);
    expect(profileOn(phone).businessName).toBe('Later');
  });

  test('a reply never overwrites typing', async () => {
    phone.dispatch(editProfile({ businessName: 'Birch' }));
    phone.intercept('GET /account', send =>
      send().finally(() =>
        phone.dispatch(editProfile({ businessName: 'Birch Electric' })),
      ),
    );
    await sync(phone);
    expect(profileOn(phone).businessName).toBe('Birch Electric');
  });
});
