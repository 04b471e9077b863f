import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevServer } from '../../dev/server';
import { createTestDatabase } from '../support/database';
import { askForDraft } from '../support/scriptedModel';
import { clientOf } from '../support/serverClient';

let database, dataDir, server, call;

beforeAll(async () => {
  database = await createTestDatabase();
  dataDir = await mkdtemp(join(tmpdir(), 'sayslip-dev-'));
  server = await startDevServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    dataDir,
  });
  call = clientOf(server.url);
});
afterAll(async () => {
  await server.close();
  await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
});

test("a user signs in from the dev mailbox and drafts, in the model's chosen mode", async () => {
  expect((await call('GET', '/dev/mailbox')).body).toBeNull();
  for (const email of ['pat@example.com', 'sam@example.com']) {
    await call('POST', '/auth/request', { body: { email } });
  }
  expect((await call('GET', '/dev/mailbox')).body.email).toBe(
    'sam@example.com',
  );
  const { body } = await call('GET', '/dev/mailbox?email=Pat@example.com');
  const { token } = (await call('POST', '/auth/verify', { body })).body;

  expect((await askForDraft({ call }, { token })).body).toMatchObject({
    scope: 'Move three outlets higher. 2 hours of labor.',
    used: 1,
  });
  await call('PUT', '/dev/model', { body: { mode: 'dropNumber' } });
  expect((await call('GET', '/dev/status')).body).toEqual({
    standIns: ['mail', 'model', 'store'],
    modelMode: 'dropNumber',
  });
  expect((await askForDraft({ call }, { token })).body.scope).toBe(
    'Move three outlets higher.',
  );
});

test.each([
  ['CHROMIUM_PATH', () => join(dataDir, 'chromium')],
  ['DATABASE_URL', () => `postgres://localhost/sayslip?host=${dataDir}`],
])(
  '`npm run dev` says in one line what to do when %s leads nowhere',
  (name, value) => {
    const { status, stderr } = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/main.ts'],
      {
        env: { CHROMIUM_PATH: process.execPath, [name]: value() },
        encoding: 'utf8',
      },
    );
    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringContaining(`or set ${name} in .env`),
    ]);
  },
);
