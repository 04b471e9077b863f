import { randomUUID } from 'node:crypto';
import { readdir, rm, truncate } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { BLANK_PROFILE, deletedVersionOf, LIMITS } from '@sayslip/core';
import { removeUnusedPhotos } from '../../server/src/photos';
import { DAY } from '../../server/src/time';
import { TINY_PNG } from '../support/phone';
import { startTestServer } from '../support/server';
import { approved, draftTicket, photo } from '../support/tickets';
import { until } from '../sync/support/helpers';
import { jpegOfSize, photoForm } from '../sync/support/uploads';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signIn();
});

const post = body => user.call('POST', '/photos', { body });
const upload = (id, bytes = TINY_PNG) => post(photoForm(id, bytes));
const download = id => user.call('GET', `/photos/${id}`);
const files = () =>
  readdir(join(server.photoDir, user.user.id)).catch(() => []);

/** An upload that has sent part of its file, and waits. */
async function startUpload(id) {
  const form = new Response(photoForm(id, jpegOfSize(200_000)));
  const bytes = Buffer.from(await form.arrayBuffer());
  const sending = request(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': form.headers.get('content-type'),
    },
  });
  const status = new Promise(resolve => {
    sending.on('response', reply => resolve(reply.resume().statusCode));
    sending.on('error', () => resolve(null));
  });
  sending.write(bytes.subarray(0, 100_000));
  await until(async () => (await files()).length === 1);
  return { sending, status, rest: bytes.subarray(100_000) };
}

describe('uploading', () => {
  test.each([
    ['image/png', TINY_PNG],
    ['image/jpeg', jpegOfSize(LIMITS.photoBytes)],
  ])('an %s comes back whole, typed by its bytes', async (type, bytes) => {
    const id = randomUUID();
    expect((await download(id)).status).toBe(404);
    expect((await upload(id, bytes)).body).toEqual({ remoteKey: id });
    const reply = await download(id);
    expect(reply.headers.get('content-type')).toBe(type);
    expect(reply.body.equals(bytes)).toBe(true);
  });

  test('the id may follow the file', async () => {
    const id = randomUUID();
    const form = new FormData();
    form.append('file', new Blob([jpegOfSize(300_000)]));
    form.append('id', id.toUpperCase());
    expect((await post(form)).body).toEqual({ remoteKey: id });
  });

  test('a photo is written once, however often it is sent', async () => {
    const id = randomUUID();
    const replies = await Promise.all([upload(id), upload(id), upload(id)]);
    replies.push(await upload(id, jpegOfSize(100)));
    expect(replies.map(reply => reply.status)).toEqual([200, 200, 200, 200]);
    expect((await download(id)).body).toEqual(TINY_PNG);
    expect(await files()).toHaveLength(1);
  });

  test.each([
    ['gone', file => rm(file)],
    ['cut short', file => truncate(file, 10)],
  ])(
    'a photo whose file is %s is a 404 until it is sent again',
    async (_, damage) => {
      const id = randomUUID();
      await upload(id);
      await damage(join(server.photoDir, user.user.id, ...(await files())));
      expect((await download(id)).status).toBe(404);
      const replies = await Promise.all([upload(id), upload(id), upload(id)]);
      expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
      expect((await download(id)).body).toEqual(TINY_PNG);
      expect(await files()).toHaveLength(1);
    },
  );

  test.each([
    ['a page', () => upload(randomUUID(), '<html>'), 415, /JPEG or a PNG/],
    ['an empty file', () => upload(randomUUID(), ''), 415, /JPEG or a PNG/],
    [
      'one byte too many',
      () => upload(randomUUID(), jpegOfSize(LIMITS.photoBytes + 1)),
      413,
      /15 MB/,
    ],
    ['a path for an id', () => upload('../photo'), 400, /id: /],
    ['an empty form', () => post(new FormData()), 400, /id: |form/],
    ['JSON', () => post({ id: randomUUID() }), 400, /not multipart/],
    [
      'a form without a file',
      () => {
        const form = photoForm(randomUUID(), TINY_PNG);
        form.delete('file');
        return post(form);
      },
      400,
      /file: /,
    ],
    [
      'two files',
      () => {
        const form = photoForm(randomUUID(), TINY_PNG);
        form.append('file', new Blob([TINY_PNG]));
        return post(form);
      },
      400,
      /files limit/,
    ],
  ])('%s is refused, and leaves no file', async (_, send, status, cause) => {
    expect(await send()).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
    expect(await files()).toEqual([]);
  });

  test.each([
    ['hangs up', sending => sending.destroy(), null],
    ['ends early', sending => sending.end(), 400],
  ])(
    'an upload that %s leaves nothing, and can be sent again',
    async (_, cut, answer) => {
      const id = randomUUID();
      const { sending, status } = await startUpload(id);
      expect((await download(id)).status).toBe(404);
      cut(sending);
      expect(await status).toBe(answer);
      await until(async () => (await files()).length === 0);
      await upload(id);
      expect((await download(id)).body).toEqual(TINY_PNG);
    },
  );

  test('deleting the account during an upload leaves no file', async () => {
    const { sending, status, rest } = await startUpload(randomUUID());
    await user.call('DELETE', '/account');
    sending.end(rest);
    expect(await status).toBe(401);
    expect(await files()).toEqual([]);
  });

  test('a full disk is a failure to try again, not a refusal', async () => {
    const full = await startTestServer({
      databaseUrl: server.databaseUrl,
      log: { level: 'silent' },
      photos: {
        ...server.deps.photos,
        write: () => Promise.reject(new Error('No space left on device')),
      },
    });
    const id = randomUUID();
    const reply = await full
      .call('POST', '/photos', {
        token: user.token,
        body: photoForm(id, TINY_PNG),
      })
      .finally(full.close);
    expect(reply.status).toBe(500);
    expect((await download(id)).status).toBe(404);
  });
});

test('a shutdown waits for a download, and no longer', async () => {
  const id = randomUUID();
  await upload(id);
  const file = new PassThrough();
  const closing = await startTestServer({
    databaseUrl: server.databaseUrl,
    photos: { ...server.deps.photos, read: async () => file },
  });
  file.write(TINY_PNG.subarray(0, 8));
  const reply = await fetch(`${closing.url}/photos/${id}`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const closed = closing.close();
  await until(() => !closing.app.server.listening);
  file.end(TINY_PNG.subarray(8));
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(TINY_PNG);
  await closed;
});

describe('clearing away', () => {
  const put = body => user.call('PUT', `/tickets/${body.id}`, { body });
  async function sweepAfter(days) {
    server.clock.advance(days * DAY);
    await removeUnusedPhotos(server.deps);
  }

  test("a draft's photo, the profile's logo and a signed ticket's old logo stay", async () => {
    const [inDraft, logoId, oldLogoId, unused] = Array.from({ length: 4 }, () =>
      randomUUID(),
    );
    for (const id of [inDraft, logoId, oldLogoId, unused]) await upload(id);
    const signed = approved();
    await put({
      ...signed,
      business: { ...signed.business, logoId: oldLogoId },
    });
    await put(draftTicket({ photos: [photo({ id: inDraft })] }));
    await user.call('PUT', '/account/profile', {
      body: { ...BLANK_PROFILE, logoId, updatedAt: signed.updatedAt },
    });

    await sweepAfter(91);
    expect((await download(unused)).status).toBe(404);
    expect(await files()).toHaveLength(3);
  });

  test('the 90 days start when a photo was last in use', async () => {
    const draft = draftTicket({ photos: [photo()] });
    const revived = { ...draft, updatedAt: '2025-04-01T00:00:00.000Z' };
    const { id } = draft.photos[0];
    await upload(id);
    for (const version of [draft, revived]) {
      await put(version);
      await sweepAfter(200);
      await user.call('DELETE', `/tickets/${draft.id}`, {
        body: deletedVersionOf(version),
      });
      await sweepAfter(0);
      await sweepAfter(89);
      expect((await download(id)).status).toBe(200);
    }
    await sweepAfter(1);
    expect(await files()).toEqual([]);
  });
});
