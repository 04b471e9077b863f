import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { imageIdsOf } from '@sayslip/core';
import { connect } from '../../server/src/db/connection';
import { HOUR } from '../../server/src/time';
import { openTicket } from '../../src/store/tickets/loading';
import { createTestDatabase } from '../support/database';
import { bytesOfPhoto, newHardware, startPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { byId, ticketsOnServer, unsentOn } from '../sync/support/helpers';
import { sync } from '../sync/support/site';

// A folder is what one release stored. It is never edited: a later format gets a new one.
const releases = readdirSync(__dirname, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

describe.each(releases)('data stored by %s', release => {
  const read = name => readFileSync(join(__dirname, release, name), 'utf8');
  const { recordedAt, onPhone, onServer } = JSON.parse(read('expected.json'));
  const { session, storage, files } = JSON.parse(read('phone.json'));
  let database, server, user, phone;

  async function openPhone(changes = {}) {
    const photos = Object.entries(files).map(([id, bytes]) => [
      id,
      Buffer.from(bytes, 'base64'),
    ]);
    const hardware = { ...newHardware(), session, online: false };
    hardware.storages.set(
      session.user.id,
      new Map(Object.entries({ ...storage, ...changes })),
    );
    hardware.folders.set(session.user.id, new Map(photos));
    phone = await startPhone(server.url, { hardware });
  }

  async function expectImagesServed(tickets) {
    for (const id of tickets.flatMap(imageIdsOf)) {
      expect((await user.call('GET', `/photos/${id}`)).body).toEqual(
        bytesOfPhoto(id),
      );
    }
  }

  beforeEach(async () => {
    database = await createTestDatabase();
    const { pool } = connect(database.url);
    await pool.query(read('database.sql')).finally(() => pool.end());
    server = await startTestServer({ databaseUrl: database.url });
    cpSync(join(__dirname, release, 'photos'), server.photoDir, {
      recursive: true,
    });
    server.clock.set(Date.parse(recordedAt) + HOUR);
    user = await server.signIn(session.user.email);
  });
  afterEach(async () => {
    phone?.stop();
    await server.close();
    await database.drop();
  });

  test('the database opens whole', async () => {
    expect((await user.call('GET', '/account')).body).toMatchObject(
      onServer.account,
    );
    expect((await user.call('GET', '/tickets')).body).toMatchObject(
      onServer.changes,
    );
    await expectImagesServed(onServer.changes.tickets);
  });

  test("the phone's data opens whole, and its unsent work syncs", async () => {
    await openPhone();
    const { account, summaries, outbox, records } = onPhone;
    expect(phone.state()).toMatchObject({
      account,
      sync: { outbox },
    });
    expect(byId(phone.state().tickets.summaries)).toMatchObject(
      byId(summaries),
    );
    for (const record of records) {
      expect(await phone.dispatch(openTicket(record.ticket.id))).toMatchObject(
        record,
      );
    }

    await sync(phone);
    const tickets = byId(records.map(record => record.ticket));
    expect(unsentOn(phone)).toEqual([]);
    expect(await ticketsOnServer(user)).toMatchObject(tickets);
    await expectImagesServed(tickets);
  });

  test('marked with a later format, it asks for an update and is left untouched', async () => {
    await openPhone({ format: '1000' });
    expect(phone.host.getState()).toEqual({
      status: 'unreadable',
      needsUpdate: true,
    });
    expect(
      Object.fromEntries(phone.hardware.storages.get(session.user.id)),
    ).toEqual({ ...storage, format: '1000' });
  });
});
