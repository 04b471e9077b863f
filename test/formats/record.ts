// Records what this version stores: npx tsx test/formats/record.ts NAME (needs pg_dump).
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '../../server/src/time';
import { editProfile, pickLogo } from '../../src/store/account/profile';
import { save } from '../../src/store/saving';
import { syncNow } from '../../src/store/sync/triggers';
import { requestDraft } from '../../src/store/tickets/drafting';
import {
  approve,
  removeTicket,
  reopen,
} from '../../src/store/tickets/lifecycle';
import { openTicket } from '../../src/store/tickets/loading';
import { addCameraPhoto, addScreenshots } from '../../src/store/tickets/photos';
import { typeInto } from '../../src/store/tickets/typing';
import { recordOn, SIGNED, writeDraft } from '../support/offlinePhone';
import { newHardware, startPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { approved, materialLine } from '../support/tickets';

const subscription = {
  id: 'subscription-1',
  state: 'live',
  tier: 't25',
  nextTier: 't25',
  expiresAt: new Date(Date.now() + 30 * DAY),
  accountId: null,
};

/** Leaves every kind of ticket on both sides, and every kind of unsent and local work on the phone. */
async function work(phone, user) {
  const { dispatch } = phone;
  const ticket = id => recordOn(phone, id).ticket;
  const [reopened, inWriting, gone, goneOffline, unfinished] = [
    1, 2, 3, 4, 5,
  ].map(() =>
    writeDraft(phone, {
      customerName: "Zoë O'Neil 李",
      roughNote: 'Move three outlets higher, 2 hours',
      materialLines: [materialLine()],
    }),
  );
  dispatch(editProfile({ businessName: 'Birch Electric' }));
  await dispatch(pickLogo());
  await dispatch(addCameraPhoto(reopened, 'camera'));
  await dispatch(approve(ticket(reopened), SIGNED));
  const revision = await dispatch(reopen(reopened));
  await user.call('PUT', `/tickets/${inWriting}`, {
    body: approved(ticket(inWriting), { method: 'verbal' }),
  });
  await dispatch(addScreenshots(inWriting));
  await dispatch(
    approve(ticket(inWriting), {
      method: 'writtenReply',
      approverName: 'Zoë',
      channel: 'text',
    }),
  );
  await dispatch(removeTicket(gone));
  await user.call('POST', '/entitlements/verify', {
    body: { store: 'apple', receipt: 'receipt' },
  });
  await dispatch(requestDraft(unfinished, new AbortController().signal));
  await dispatch(syncNow());
  await phone.account().tools.lanes.photos.runNow();

  phone.setOnline(false);
  await dispatch(addCameraPhoto(revision, 'camera'));
  await dispatch(approve(ticket(revision), SIGNED));
  await dispatch(removeTicket(goneOffline));
  dispatch(typeInto(unfinished, 'taxPercent', '8.875'));
  await dispatch(addScreenshots(unfinished));
  dispatch(editProfile({ defaultRate: '85' }));
  await dispatch(save());
}

async function record(dir) {
  mkdirSync(dir);
  const read = async () => subscription;
  const server = await startTestServer({
    stores: { apple: { read, readReceipt: read } },
  });
  const user = await server.signIn('sam@example.com');
  const phone = await startPhone(server.url, {
    hardware: { ...newHardware(), session: user },
  });
  await work(phone, user);
  phone.stop();

  const write = (name, value) =>
    writeFileSync(join(dir, name), JSON.stringify(value, null, 2));
  const { storages, folders, session } = phone.hardware;
  const { account, tickets, sync } = phone.state();
  write('phone.json', {
    session,
    storage: Object.fromEntries(storages.get(user.user.id)),
    files: Object.fromEntries(
      [...folders.get(user.user.id)].map(([id, bytes]) => [
        id,
        bytes.toString('base64'),
      ]),
    ),
  });
  write('expected.json', {
    recordedAt: new Date(),
    onPhone: {
      account,
      summaries: tickets.summaries,
      records: await Promise.all(
        tickets.summaries.map(({ id }) => phone.dispatch(openTicket(id))),
      ),
      outbox: sync.outbox,
    },
    onServer: {
      account: (await user.call('GET', '/account')).body,
      changes: (await user.call('GET', '/tickets')).body,
    },
  });
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    server.databaseUrl,
  ]);
  // Without comments, psql's own commands and settings, any PostgreSQL client can load it.
  writeFileSync(
    join(dir, 'database.sql'),
    dump.toString().replace(/^((--|\\|SET ).*)?\n/gm, ''),
  );
  cpSync(server.photoDir, join(dir, 'photos'), { recursive: true });
  await server.close();
}

record(join(__dirname, process.argv[2]));
