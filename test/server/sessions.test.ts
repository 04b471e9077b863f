import { DAY, MINUTE } from '../../server/src/time';
import { startTestServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T12:00:00Z');
});
afterAll(() => server.close());

const refresh = ({ refreshToken }) =>
  server.call('POST', '/auth/refresh', { body: { refreshToken } });
const statusWith = async ({ token }) =>
  (await server.call('GET', '/account', { token })).status;

async function expectEnded(session) {
  expect(await statusWith(session)).toBe(401);
  expect(await refresh(session)).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
}

test('a token lasts 15 minutes, and a refresh gives a new pair', async () => {
  const first = await server.signIn();
  server.clock.advance(15 * MINUTE - 1);
  expect(await statusWith(first)).toBe(200);
  server.clock.advance(1);
  expect(await statusWith(first)).toBe(401);

  const { body: second } = await refresh(first);
  expect(second.user).toEqual(first.user);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await statusWith(second)).toBe(200);
});

test('neither kind of token passes for the other', async () => {
  const session = await server.signIn();
  await expectEnded({
    token: session.refreshToken,
    refreshToken: session.token,
  });
  expect(await statusWith(session)).toBe(200);
});

test('refreshes sent together all get the same working pair', async () => {
  const first = await server.signIn();
  const pairs = await Promise.all(
    Array.from({ length: 10 }, async () => {
      const { body } = await refresh(first);
      expect(await statusWith(body)).toBe(200);
      return body;
    }),
  );
  expect(pairs).toEqual(Array(10).fill(pairs[0]));
  expect((await refresh(pairs[0])).status).toBe(200);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const first = await server.signIn();
  await refresh(first);
  server.clock.advance(3 * DAY);
  const { body: second } = await refresh(first);
  expect(await statusWith(second)).toBe(200);
  expect((await refresh(second)).status).toBe(200);
});

test('reusing a token whose reply did arrive ends that session and no other', async () => {
  const first = await server.signIn();
  const otherDevice = await server.signIn(first.user.email);
  const { body: second } = await refresh(first);
  await statusWith(second);
  server.clock.advance(MINUTE + 1);

  expect((await refresh(first)).status).toBe(401);
  await expectEnded(second);
  expect(await statusWith(otherDevice)).toBe(200);
});

test('reusing a token from two refreshes ago ends the session at once', async () => {
  const first = await server.signIn();
  const { body: second } = await refresh(first);
  const { body: third } = await refresh(second);
  expect((await refresh(first)).status).toBe(401);
  await expectEnded(third);
});

test('signing out ends that session and no other', async () => {
  const session = await server.signIn();
  const otherDevice = await server.signIn(session.user.email);
  expect((await session.call('POST', '/auth/sign-out')).status).toBe(204);
  await expectEnded(session);
  expect(await statusWith(otherDevice)).toBe(200);
});

test('a session ends after 90 idle days', async () => {
  const session = await server.signIn();
  server.clock.advance(90 * DAY);
  await expectEnded(session);
});

test('a session in use ends after a year', async () => {
  let session = await server.signIn();
  for (let quarter = 0; quarter < 4; quarter++) {
    server.clock.advance(89 * DAY);
    session = (await refresh(session)).body;
    expect(await statusWith(session)).toBe(200);
  }
  server.clock.advance(9 * DAY);
  await expectEnded(session);
});
