import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { accountSchema, BLANK_PROFILE } from '@sayslip/core';
import approvedTicket from '../../docs/examples/approved-ticket.json';
import { runUpkeep } from '../../server/src/upkeep';
import { everyRow } from '../support/database';
import { askForDraft } from '../support/scriptedModel';
import { startTestServer } from '../support/server';
import { createPlans } from '../support/serverPlans';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);
const plans = createPlans();
let server;

beforeAll(async () => {
  server = await startTestServer({
    stores: plans.stores,
    log: { level: 'silent' },
  });
  server.clock.set('2027-12-10T12:00:00Z');
});
afterAll(() => server.close());

const profileOf = (businessName, updatedAt) => ({
  ...BLANK_PROFILE,
  businessName,
  updatedAt,
});
const put = async (user, body) =>
  (await user.call('PUT', '/account/profile', { body })).body;

async function busyUser() {
  const user = await server.signIn();
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('file', new Blob([PNG]));
  await plans.buy(user, 't25');
  await put(
    user,
    profileOf(`Business of ${user.user.id}`, '2027-12-01T00:00:00.000Z'),
  );
  const answers = [
    await user.call('PUT', `/tickets/${approvedTicket.id}`, {
      body: approvedTicket,
    }),
    await user.call('POST', '/photos', { body: form }),
    await askForDraft(user, { key: 'kept' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  return user;
}

test('a new account has a blank profile and three drafts', async () => {
  const { call, user } = await server.signIn();
  const { body } = await call('GET', '/account');
  expect(accountSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({
    user,
    profile: BLANK_PROFILE,
    entitlement: { tier: 'free', monthlyAllowance: 3 },
    usage: { used: 0, allowance: 3, resetsAt: '2028-01-01T00:00:00.000Z' },
    aiProvider: server.deps.model.provider,
  });
});

test('the later profile wins, whatever its time zone', async () => {
  const user = await server.signIn();
  const later = {
    ...profileOf('Later', '2027-12-02T10:00:00.000Z'),
    logoId: randomUUID(),
  };
  await put(user, profileOf('First', '2027-12-01T10:00:00Z'));
  expect(await put(user, later)).toEqual(later);
  expect(
    await put(user, profileOf('Stale', '2027-12-02T11:00:00+02:00')),
  ).toEqual(later);
  expect((await user.call('GET', '/account')).body.profile).toEqual(later);
});

test('profiles of the same moment settle alike in either order', async () => {
  const [a, b] = ['A', 'B'].map(name =>
    profileOf(name, '2027-12-02T10:00:00Z'),
  );
  const [one, other] = [await server.signIn(), await server.signIn()];
  await put(one, a);
  await put(other, b);
  expect(await put(one, b)).toEqual(await put(other, a));
});

test("deletion removes the account's rows, photos and sessions, and nobody else's", async () => {
  const [leaver, stayer] = [await busyUser(), await busyUser()];
  const otherDevice = await server.signIn(leaver.user.email);
  expect((await leaver.call('DELETE', '/account')).status).toBe(204);

  const stored = await everyRow(server.deps.pool);
  expect(stored).not.toContain(leaver.user.id);
  expect(stored).not.toContain(leaver.user.email);
  expect(stored).toContain(`Business of ${stayer.user.id}`);
  const folders = await readdir(server.photoDir);
  expect(folders).not.toContain(leaver.user.id);
  expect(folders).toContain(stayer.user.id);
  expect((await otherDevice.call('GET', '/account')).status).toBe(401);
  expect(
    (await server.call('POST', '/auth/refresh', { body: otherDevice })).status,
  ).toBe(401);
  expect((await stayer.call('GET', '/tickets')).body.tickets).toHaveLength(1);

  const remade = await server.signIn(leaver.user.email);
  expect((await remade.call('GET', '/tickets')).body.tickets).toEqual([]);
});

test('photos that could not be removed with their account go at the next upkeep', async () => {
  const { call, user } = await busyUser();
  jest
    .spyOn(server.deps.photos, 'removeAccount')
    .mockRejectedValueOnce(new Error('The volume is away.'));
  expect((await call('DELETE', '/account')).status).toBe(204);
  expect(await readdir(server.photoDir)).toContain(user.id);

  await runUpkeep(server.deps, server.app.log);
  expect(await readdir(server.photoDir)).not.toContain(user.id);
  expect(await everyRow(server.deps.pool)).not.toContain(user.id);
});

test('requests that cross a deletion leave nothing behind, and none is a 500', async () => {
  for (let round = 0; round < 15; round++) {
    const user = await server.signIn();
    const answers = await Promise.all([
      user.call('DELETE', '/account'),
      user.call('DELETE', '/account'),
      user.call('PUT', '/account/profile', { body: BLANK_PROFILE }),
      user.call('PUT', `/tickets/${approvedTicket.id}`, {
        body: approvedTicket,
      }),
      server.call('POST', '/auth/refresh', { body: user }),
      askForDraft(user, { key: 'crossing' }),
    ]);
    expect(answers.map(({ status }) => status)).not.toContain(500);
    expect(await everyRow(server.deps.pool)).not.toContain(user.user.id);
  }
});
