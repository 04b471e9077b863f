import { signatureToSvg, ticketSchema } from '@sayslip/core';
import { editProfile } from '../../src/store/account/profile';
import { save } from '../../src/store/saving';
import { editTicket, startTicket } from '../../src/store/tickets/editing';
import { approve, removeTicket } from '../../src/store/tickets/lifecycle';
import { addLines } from '../../src/store/tickets/lines';
import { openTicket } from '../../src/store/tickets/loading';
import { addLibraryPhotos } from '../../src/store/tickets/photos';
import { typeInto } from '../../src/store/tickets/typing';
import {
  recordOn,
  SIGNED,
  startOfflinePhone,
  writeDraft,
} from '../support/offlinePhone';

const running = [];
afterEach(() => running.splice(0).forEach(phone => phone.stop()));

async function start(options) {
  const phone = await startOfflinePhone(options);
  running.push(phone);
  return phone;
}

async function restart(phone) {
  await phone.dispatch(save());
  phone.stop();
  return start({ hardware: phone.hardware });
}

/** `disk.writesLeft` counts down to a disk that refuses every write. */
async function startWithFailingDisk() {
  const disk = { writesLeft: Infinity };
  const beforeWrite = () => {
    if (disk.writesLeft-- <= 0) throw new Error('The write failed');
  };
  return { disk, phone: await start({ beforeWrite }) };
}

test('300 tickets with 10 KB signatures all open on storage that reads 2 MB a value', async () => {
  const signatureSvg = signatureToSvg([
    Array.from({ length: 1400 }, (_, i) => [i, 100 + (i % 90)]),
  ]);
  expect(signatureSvg.length).toBeGreaterThan(10_000);
  const phone = await start();
  for (let made = 0; made < 300; made++) {
    await phone.dispatch(
      approve(recordOn(phone, writeDraft(phone)).ticket, {
        ...SIGNED,
        signatureSvg,
      }),
    );
  }

  const again = await restart(phone);
  const { summaries } = again.state().tickets;
  expect(new Set(summaries.map(summary => summary.number)).size).toBe(300);
  for (const { id } of summaries) {
    expect(
      (await again.dispatch(openTicket(id))).ticket.approval.signatureSvg,
    ).toBe(signatureSvg);
  }
});

test.each([
  [0, 'draft'],
  [1, 'approved'],
  [2, 'approved'],
])(
  'killed after %i writes of Accept, the ticket is a whole %s',
  async (writes, status) => {
    const { disk, phone } = await startWithFailingDisk();
    const id = writeDraft(phone);
    await phone.dispatch(save());
    disk.writesLeft = writes;
    await phone.dispatch(approve(recordOn(phone, id).ticket, SIGNED));
    disk.writesLeft = 0;

    const again = await restart(phone);
    const { ticket } = await again.dispatch(openTicket(id));
    expect(ticketSchema.parse(ticket).status).toBe(status);
    expect(again.state().tickets.summaries).toMatchObject([{ id, status }]);
    expect(again.state().sync.outbox[id]).toBeDefined();
  },
);

test('a failed write is shown, keeps what was typed, and is made good once there is room', async () => {
  const { disk, phone } = await startWithFailingDisk();
  const id = writeDraft(phone);
  disk.writesLeft = 0;
  phone.dispatch(typeInto(id, 'scope', 'Move four outlets.'));
  expect(
    await phone.dispatch(approve(recordOn(phone, id).ticket, SIGNED)),
  ).toBe(false);
  expect(phone.state().sync.saveFailed).toBe(true);

  disk.writesLeft = Infinity;
  const again = await restart(phone);
  expect(phone.state().sync.saveFailed).toBe(false);
  expect((await again.dispatch(openTicket(id))).ticket).toMatchObject({
    status: 'draft',
    scope: 'Move four outlets.',
  });
});

test('a ticket is saved and numbered only once something is typed, and a number is never reused', async () => {
  const phone = await start();
  phone.dispatch(editTicket(phone.dispatch(startTicket()), { type: 'tm' }));
  expect(phone.state().tickets.summaries).toEqual([]);

  await phone.dispatch(removeTicket(writeDraft(phone)));
  const again = await restart(phone);
  expect(recordOn(again, writeDraft(again)).ticket.number).toBe(2);
});

test('refused input survives a restart beside the ticket, and no part of it is taken as meant', async () => {
  const phone = await start();
  const id = writeDraft(phone);
  const longNote = 'x'.repeat(4001);
  ['8', '8.', '8.8', '8.87', '8.875'].forEach(typed =>
    phone.dispatch(typeInto(id, 'taxPercent', typed)),
  );
  phone.dispatch(typeInto(id, 'roughNote', longNote));

  const again = await restart(phone);
  const { ticket, local } = await again.dispatch(openTicket(id));
  expect(ticket).toMatchObject({ taxPercent: '', roughNote: '' });
  expect(local.unread).toEqual({ taxPercent: '8.875', roughNote: longNote });
});

test('text is stored without the characters that dictation leaves or the server refuses', async () => {
  const phone = await start();
  const id = writeDraft(phone);
  phone.dispatch(typeInto(id, 'roughNote', ' two\0 outlets 👍\ud83d\ufffc '));
  expect(recordOn(phone, id).ticket.roughNote).toBe('two outlets 👍');
});

test('an approved ticket changes with neither an edit nor Settings', async () => {
  const phone = await start();
  phone.dispatch(editProfile({ businessName: 'Birch Electric' }));
  const id = writeDraft(phone);
  await phone.dispatch(approve(recordOn(phone, id).ticket, SIGNED));
  const { ticket } = recordOn(phone, id);

  phone.dispatch(typeInto(id, 'scope', 'Something else'));
  phone.dispatch(
    editProfile({ businessName: 'Oak Electric', currency: 'EUR' }),
  );
  expect(recordOn(phone, id).ticket).toEqual(ticket);
  expect(ticket.business).toMatchObject({
    businessName: 'Birch Electric',
    currency: 'USD',
  });
});

test('lines and photos stop at their limits, and keep what fitted', async () => {
  const library = {
    pick: async () => ({ status: 'picked', uris: Array(22).fill('picked') }),
  };
  const phone = await start({ devices: { library } });
  const id = writeDraft(phone);

  expect(await phone.dispatch(addLibraryPhotos(id))).toBe('full');
  expect(
    phone.dispatch(addLines(id, { materials: Array(199).fill({}) })),
  ).not.toBeNull();
  expect(phone.dispatch(addLines(id, { labor: [{}] }))).toBeNull();
  const { photos, laborLines, materialLines } = recordOn(phone, id).ticket;
  expect([photos.length, laborLines.length, materialLines.length]).toEqual([
    20, 1, 199,
  ]);
});

test('storage that cannot be read is reported, not shown as an empty list', async () => {
  const broken = {
    getMany: () => Promise.reject(new Error('I/O error')),
    getAllKeys: () => Promise.reject(new Error('I/O error')),
  };
  const phone = await start({ devices: { openStorage: () => broken } });
  expect(phone.host.getState()).toEqual({
    status: 'unreadable',
    needsUpdate: false,
  });
});
