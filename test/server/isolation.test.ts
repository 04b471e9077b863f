import { BLANK_PROFILE, deletedVersionOf } from '@sayslip/core';
import { TINY_PNG } from '../support/phone';
import { approved, draftTicket, photo } from '../support/tickets';
import { jpegOfSize, photoForm } from '../sync/support/uploads';
import { FREE, worldForTests } from './entitlements/world';

const world = worldForTests();
const LATER = '2031-01-01T00:00:00.000Z';
const DRAFT_CALL = {
  headers: { 'idempotency-key': 'one key' },
  body: { roughNote: 'Move three outlets higher, 2 hours', type: 'tm' },
};

const put = (user, body) => user.call('PUT', `/tickets/${body.id}`, { body });

async function codeFor({ email }) {
  await world.call('POST', '/auth/request', { body: { email } });
  return world.mails.at(-1).text.match(/\b\d{6}\b/)[0];
}

/** An account with something of everything. */
async function busyAccount() {
  const { user: owner, purchase } = await world.subscriber('apple', 't100');
  const draft = draftTicket({ scope: 'Private words', photos: [photo()] });
  const signed = approved(draftTicket({ number: 13 }));
  const photoId = draft.photos[0].id;
  const replies = [
    await put(owner, draft),
    await put(owner, signed),
    await owner.call('POST', '/photos', { body: photoForm(photoId, TINY_PNG) }),
    await owner.call('POST', '/ai/draft', DRAFT_CALL),
    await owner.call('PUT', '/account/profile', {
      body: {
        ...BLANK_PROFILE,
        businessName: 'Birch Electric',
        updatedAt: draft.updatedAt,
      },
    }),
  ];
  expect(replies.filter(reply => reply.status !== 200)).toEqual([]);
  const view = () =>
    Promise.all(
      ['/account', '/tickets', `/photos/${photoId}`].map(
        async path => (await owner.call('GET', path)).body,
      ),
    );
  return { ...owner, purchase, draft, signed, photoId, view };
}

/** On each route, another account goes as near to the owner's data as the route lets it. */
const ATTEMPTS = {
  async 'GET /health'(other) {
    expect((await other.call('GET', '/health')).body).toEqual({ status: 'ok' });
  },
  async 'POST /auth/request'(other, { user: { email } }) {
    const reply = await other.call('POST', '/auth/request', {
      body: { email },
    });
    expect(reply.body).toHaveLength(0);
    expect(world.mails.at(-1).to).toBe(email);
  },
  async 'POST /auth/verify'(other, owner) {
    const body = { email: owner.user.email, code: await codeFor(other.user) };
    expect((await other.call('POST', '/auth/verify', { body })).status).toBe(
      400,
    );
  },
  async 'POST /auth/refresh'(other, { user }) {
    const body = { refreshToken: other.refreshToken, user };
    expect(
      (await other.call('POST', '/auth/refresh', { body })).body.user,
    ).toEqual(other.user);
  },
  async 'POST /auth/sign-out'(other, { user }) {
    expect(
      (
        await other.call('POST', '/auth/sign-out', {
          body: { userId: user.id },
        })
      ).status,
    ).toBe(204);
  },
  async 'GET /account'(other, { user }) {
    expect(
      (await other.call('GET', `/account?userId=${user.id}`)).body,
    ).toMatchObject({
      user: other.user,
      profile: BLANK_PROFILE,
      entitlement: FREE,
      usage: { used: 0 },
    });
  },
  async 'PUT /account/profile'(other, { user }) {
    const profile = { ...BLANK_PROFILE, updatedAt: LATER };
    const body = { ...profile, userId: user.id };
    expect(
      (await other.call('PUT', '/account/profile', { body })).body,
    ).toEqual(profile);
  },
  async 'DELETE /account'(other, { draft, photoId }) {
    await put(other, draft);
    await other.call('POST', '/photos', { body: photoForm(photoId, TINY_PNG) });
    expect((await other.call('DELETE', '/account')).status).toBe(204);
  },
  async 'POST /ai/draft'(other) {
    expect(
      (await other.call('POST', '/ai/draft', DRAFT_CALL)).body,
    ).toMatchObject({ used: 1, allowance: 3 });
  },
  async 'GET /ai/draft'(other, owner) {
    const path = `/ai/draft?key=${DRAFT_CALL.headers['idempotency-key']}`;
    expect((await owner.call('GET', path)).status).toBe(200);
    expect((await other.call('GET', path)).status).toBe(404);
  },
  async 'POST /entitlements/verify'(other, { purchase }) {
    expect((await world.verify(other, purchase)).status).toBe(409);
    expect(await world.planOf(other)).toEqual(FREE);
  },
  async 'POST /entitlements/notifications/{store}'(other) {
    const own = world.apple.buy('t25', other.user.id);
    await world.verify(other, own);
    expect((await world.notify(own.notification('EXPIRED'))).status).toBe(204);
  },
  async 'GET /tickets'(other, { user }) {
    expect(
      (await other.call('GET', `/tickets?userId=${user.id}`)).body,
    ).toMatchObject({
      tickets: [],
      cursor: 0,
      highestNumber: 0,
    });
    const own = draftTicket();
    await put(other, own);
    expect((await other.call('GET', '/tickets')).body.tickets).toEqual([own]);
  },
  async 'PUT /tickets/{id}'(other, { draft, signed, user }) {
    for (const { id, number } of [draft, signed]) {
      const own = draftTicket({ id, number, updatedAt: LATER });
      expect((await put(other, { ...own, userId: user.id })).body).toEqual(own);
    }
  },
  async 'DELETE /tickets/{id}'(other, { draft, signed }) {
    for (const { id } of [draft, signed]) {
      const body = deletedVersionOf(draft);
      expect(
        (await other.call('DELETE', `/tickets/${id}`, { body })).body,
      ).toEqual({ ticket: null });
    }
  },
  async 'POST /photos'(other, { photoId }) {
    const own = jpegOfSize(100);
    await other.call('POST', '/photos', { body: photoForm(photoId, own) });
    expect((await other.call('GET', `/photos/${photoId}`)).body).toEqual(own);
  },
  async 'GET /photos/{key}'(other, { draft, photoId }) {
    await put(other, draftTicket({ photos: draft.photos }));
    expect((await other.call('GET', `/photos/${photoId}`)).status).toBe(404);
  },
};

async function routesOfServer() {
  const { paths } = (await world.call('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
}

test('every route that the server describes is tried here', async () => {
  const names = await routesOfServer();
  expect(names.sort()).toEqual(Object.keys(ATTEMPTS).sort());
});

test.each(Object.entries(ATTEMPTS))(
  "%s neither reads nor changes another account's data",
  async (_, attempt) => {
    const owner = await busyAccount();
    const before = await owner.view();
    await attempt(await world.signIn(), owner);
    expect(await owner.view()).toEqual(before);
  },
);

test('without a session, only sign-in, health and store notices answer', async () => {
  const answering = [];
  for (const name of await routesOfServer()) {
    const { status } = await world.call(...name.split(' '));
    if (status !== 401) answering.push(name);
  }
  expect(answering.sort()).toEqual([
    'GET /health',
    'POST /auth/refresh',
    'POST /auth/request',
    'POST /auth/verify',
    'POST /entitlements/notifications/{store}',
  ]);
});
