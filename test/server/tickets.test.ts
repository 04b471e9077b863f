import { randomUUID } from 'node:crypto';
import {
  deletedVersionOf,
  LIMITS,
  reopenTicket,
  ticketChangesSchema,
} from '@sayslip/core';
import approvedExample from '../../docs/examples/approved-ticket.json';
import draftExample from '../../docs/examples/draft-ticket.json';
import {
  recordOn,
  startOfflinePhone,
  writeDraft,
} from '../support/offlinePhone';
import { startTestServer } from '../support/server';
import { approved, draftTicket, laborLine, photo } from '../support/tickets';

const LATER = '2025-03-15T09:00:00.000Z';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signIn();
});

const put = ticket =>
  user.call('PUT', `/tickets/${ticket.id}`, { body: ticket });
const remove = ticket =>
  user.call('DELETE', `/tickets/${ticket.id}`, {
    body: deletedVersionOf(ticket),
  });
const pull = async (since = 0) =>
  (await user.call('GET', `/tickets?since=${since}`)).body;
const many = (length, make) => Array.from({ length }, (_, i) => make(i));
const idsOf = items => items.map(({ id }) => id).sort();

async function pullPages(since = 0) {
  const page = await pull(since);
  return [page, ...(page.more ? await pullPages(page.cursor) : [])];
}

describe('storing', () => {
  test('the documented examples are stored as they are', async () => {
    for (const example of [draftExample, approvedExample]) {
      expect(await put(example)).toMatchObject({ status: 200, body: example });
    }
    expect((await pull()).tickets).toEqual([draftExample, approvedExample]);
  });

  test('a repeat, in any spelling of its ids and times, changes nothing', async () => {
    const signed = approved();
    await put(signed);
    const { cursor } = await pull();
    const respelled = {
      ...signed,
      id: signed.id.toUpperCase(),
      createdAt: '2025-03-14T04:00:00-05:00',
    };
    expect(await put(respelled)).toMatchObject({ status: 200, body: signed });
    expect(await pull(cursor)).toMatchObject({ tickets: [], cursor });
  });

  test('a second approval gets 409 with the first, and both are kept', async () => {
    const draft = draftTicket();
    const [first, second] = [approved(draft), approved(draft)];
    await put(first);
    await put(second);
    expect(await put(second)).toMatchObject({
      status: 409,
      body: { code: 'already_approved', ticket: first },
    });
    expect((await pull()).tickets).toEqual([
      first,
      { ...second, id: expect.any(String), copyOf: draft.id },
    ]);
  });

  test('a deletion answers with what survived it', async () => {
    const draft = draftTicket();
    const edited = { ...draft, updatedAt: LATER };
    await put(edited);
    expect((await remove(draft)).body).toEqual({ ticket: edited });
    expect((await remove(edited)).body).toEqual({ ticket: null });
    expect(await put(edited)).toMatchObject({
      status: 410,
      body: { code: 'deleted', ticket: null },
    });
    expect(await pull()).toMatchObject({
      tickets: [],
      deleted: [draft.id],
      highestNumber: 12,
    });
  });

  test('an approved ticket is deleted only by naming its approval, and its words go with it', async () => {
    const draft = draftTicket();
    const signed = approved(draft);
    await put(signed);
    expect(await remove(draft)).toMatchObject({
      status: 409,
      body: { ticket: signed },
    });
    expect((await remove(signed)).body).toEqual({ ticket: null });
    const { rows } = await server.deps.pool.query(
      'select body::text from tickets where id = $1',
      [signed.id],
    );
    expect(rows[0].body).not.toContain(signed.customerName);
  });

  test('parallel edits of one draft lose no photo', async () => {
    const draft = draftTicket();
    const photos = many(LIMITS.photos + 5, () => photo());
    await Promise.all(photos.map(one => put({ ...draft, photos: [one] })));
    const [merged] = (await pull()).tickets;
    expect(idsOf(merged.photos)).toEqual(idsOf(photos));
    expect((await put({ ...merged, updatedAt: LATER })).status).toBe(200);
  });

  test('ten devices that each fill a draft, after many retakes, merge into a valid one', async () => {
    const draft = draftTicket();
    for (let device = 0; device < 10; device++) {
      await put({
        ...draft,
        photos: many(LIMITS.photos, () => photo()),
        removedPhotoIds: many(200, () => randomUUID()),
      });
    }
    const [merged] = ticketChangesSchema.parse(await pull()).tickets;
    expect(merged.photos).toHaveLength(10 * LIMITS.photos);
    expect((await put({ ...merged, updatedAt: LATER })).status).toBe(200);
    expect((await remove(merged)).status).toBe(200);
  });

  test.each([
    ['photos', LIMITS.mergedPhotos, () => photo()],
    ['removedPhotoIds', LIMITS.removedPhotos, () => randomUUID()],
  ])(
    'a merge past the limit on %s is refused, and pulls stay valid',
    async (list, limit, make) => {
      const full = draftTicket({ [list]: many(limit, make) });
      await put(full);
      expect(await put({ ...full, [list]: [make()] })).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(String(limit)) },
      });
      expect(ticketChangesSchema.parse(await pull()).tickets).toEqual([full]);
    },
  );

  test('parallel approvals of one draft are all kept', async () => {
    const draft = draftTicket();
    const versions = many(12, () => approved(draft));
    await Promise.all(versions.map(put));
    const approvalsOf = tickets => idsOf(tickets.map(t => t.approval));
    expect(approvalsOf((await pull()).tickets)).toEqual(approvalsOf(versions));
  });
});

test('deleting the account during writes fails neither', async () => {
  await put(draftTicket());
  async function writeUntilRefused() {
    const { status } = await put(approved());
    return status === 200 ? writeUntilRefused() : status;
  }
  const writers = Promise.all(many(8, writeUntilRefused));
  await put(draftTicket());
  expect((await user.call('DELETE', '/account')).status).toBe(204);
  expect(await writers).toEqual(many(8, () => 401));
});

describe('numbers', () => {
  const numberGiven = async ticket => (await put(ticket)).body.number;

  test('a new draft whose number is taken gets the next one, once', async () => {
    await put(draftTicket());
    const second = draftTicket();
    expect(await numberGiven(second)).toBe(13);
    expect(await numberGiven({ ...second, updatedAt: LATER })).toBe(13);
    expect(await numberGiven(draftTicket({ number: 5 }))).toBe(5);
  });

  test('approved tickets, revisions and copies keep theirs', async () => {
    await put(draftTicket());
    const draft = draftTicket();
    const signed = approved(draft);
    await put(signed);
    await put(reopenTicket(signed, LATER).next);
    await put({ ...draft, updatedAt: LATER });
    expect((await pull()).tickets.map(t => t.number)).toEqual([12, 12, 12, 12]);
  });

  test('a revived draft keeps its number unless another ticket has it', async () => {
    const [free, clashing] = [draftTicket({ number: 3 }), draftTicket()];
    for (const draft of [free, clashing]) {
      await put(draft);
      await remove(draft);
    }
    await put(approved());
    expect(await numberGiven({ ...free, updatedAt: LATER })).toBe(3);
    expect(await numberGiven({ ...clashing, updatedAt: LATER })).toBe(13);
  });

  test('after the highest number, the server and the phone still give a valid one', async () => {
    const number = LIMITS.ticketNumber;
    await put(draftTicket({ number }));
    const phone = await startOfflinePhone();
    writeDraft(phone, { number });
    const { ticket } = recordOn(phone, writeDraft(phone));
    phone.stop();
    expect(ticket.number).toBe(number);
    expect(await numberGiven(ticket)).toBe(number);
    expect(ticketChangesSchema.parse(await pull()).tickets).toHaveLength(2);
  });

  test('drafts that arrive together get numbers in a row', async () => {
    const numbers = await Promise.all(
      many(15, () => numberGiven(draftTicket())),
    );
    expect(numbers.sort()).toEqual(many(15, i => 12 + i));
  });
});

describe('pulling', () => {
  test('a new account has nothing', async () => {
    expect((await user.call('GET', '/tickets')).body).toEqual({
      tickets: [],
      deleted: [],
      cursor: 0,
      more: false,
      highestNumber: 0,
      history: null,
    });
  });

  test.each([
    ['many small tickets', 210, { laborLines: [], materialLines: [] }],
    ['a few large ones', 12, { scope: '李'.repeat(LIMITS.longText) }],
  ])('%s come in pages, each ticket once', async (_, count, fields) => {
    const tickets = many(count, i => draftTicket({ ...fields, number: i + 1 }));
    for (const ticket of tickets) await put(ticket);
    const pages = await pullPages();
    expect(pages).toHaveLength(2);
    expect(pages.flatMap(page => page.tickets)).toEqual(tickets);
  });

  test('pulling during parallel writes misses none of them', async () => {
    const tickets = many(60, () => approved());
    let writing = true;
    const writes = Promise.all(tickets.map(put)).finally(
      () => (writing = false),
    );
    const seen = [];
    for (let cursor = 0, last = false; !last;) {
      last = !writing;
      const pages = await pullPages(cursor);
      seen.push(...pages.flatMap(page => page.tickets));
      cursor = pages.at(-1).cursor;
    }
    await writes;
    expect(idsOf(seen)).toEqual(idsOf(tickets));
  });

  test('a cursor that the server never reached is answered with its own', async () => {
    await put(draftTicket());
    expect(await pull(2 ** 40)).toMatchObject({ tickets: [], cursor: 1 });
  });
});

describe('bad input', () => {
  test.each([
    [{ scope: 'a\0b' }, /scope: .*NUL/],
    [{ jobName: 'half \ud83d' }, /jobName: .*lone surrogate/],
    [{ scope: 'x'.repeat(LIMITS.longText + 1) }, /scope: .*10000/],
    [{ taxPercent: '8.875' }, /taxPercent: .*2 decimals/],
    [{ laborLines: many(LIMITS.lines, () => laborLine()) }, /at most 200/],
    [{ number: 2 ** 31 }, /number: /],
    [{ updatedAt: 'yesterday' }, /updatedAt: /],
    [{ updatedAt: '9999-12-31T23:59:59-05:00' }, /updatedAt: .*9999/],
    [{ createdAt: '0000-01-01T00:00:00+05:00' }, /createdAt: .*0000/],
    [{ status: 'approved' }, /approval: /],
  ])('ticket %# is refused by its cause', async (fields, cause) => {
    expect(await put(draftTicket(fields))).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(cause) },
    });
    expect((await pull()).cursor).toBe(0);
  });

  test.each([
    ['PUT', `/tickets/${randomUUID()}`, draftTicket(), /id: must match/],
    ['PUT', '/tickets/12', draftTicket(), /id: /],
    ['DELETE', `/tickets/${randomUUID()}`, {}, /updatedAt: /],
    ['GET', '/tickets?since=-1', undefined, /since: /],
    ['GET', '/tickets?since=1e30', undefined, /since: /],
    ['GET', '/tickets?since=2025-03-14', undefined, /since: /],
  ])('call %# is refused by its cause', async (method, path, body, cause) => {
    expect(await user.call(method, path, { body })).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(cause) },
    });
  });

  test.each([
    ['PUT', 'photos'],
    ['PUT', 'removedPhotoIds'],
    ['DELETE', 'photoIds'],
    ['DELETE', 'removedPhotoIds'],
  ])(
    '%s refuses a huge list of %s by its length, without reading it',
    async (method, list) => {
      const body = draftTicket({ [list]: Array(400_000).fill(0) });
      const reply = await user.call(method, `/tickets/${body.id}`, { body });
      expect(reply.status).toBe(400);
      expect(reply.body.message).toMatch(new RegExp(`^${list}: Too big[^;]*$`));
    },
  );

  test('any other text comes back exactly', async () => {
    const scope = `3/4" PEX & tee <behind wall> Zoë O'Neil 李 🔧 \\u0000 "]}, $1\n\t\u2028`;
    const signed = approved(draftTicket({ scope }));
    const { voided } = reopenTicket(signed, LATER);
    await put(signed);
    await put(voided);
    expect((await pull()).tickets).toEqual([voided]);
  });
});

test('the database itself refuses to change an approved record', async () => {
  const draft = draftTicket();
  const signed = approved(draft);
  const { voided } = reopenTicket(signed, LATER);
  const expectRefused = body =>
    expect(
      server.deps.pool.query('update tickets set body = $2 where id = $1', [
        signed.id,
        body,
      ]),
    ).rejects.toThrow('can only be voided or deleted');

  await put(signed);
  await expectRefused({ ...signed, taxPercent: '9' });
  await expectRefused({ ...voided, scope: 'Rewire.' });
  await expectRefused(draft);
  await expectRefused({ status: 'deleted', ...deletedVersionOf(draft) });
  await put(voided);
  await expectRefused(signed);
  await remove(voided);
  await expectRefused(voided);
});
