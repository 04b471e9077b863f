import { BLANK_PROFILE, LIMITS, SERVER_TIME_HEADER } from '@sayslip/core';
import { onDatabaseServer } from '../../dev/server/database';
import { codeIn } from '../../dev/server/mailbox';
import {
  askForDraft,
  completes,
  drafts,
  NOTE,
  replies,
  startScriptedModel,
} from '../support/scriptedModel';
import { startTestServer } from '../support/server';

const logged = [];
let model, server, user;

beforeAll(async () => {
  model = await startScriptedModel();
  server = await startTestServer({
    model: model.adapter,
    log: { level: 'trace', stream: { write: line => logged.push(line) } },
  });
  server.clock.set('2027-03-10T12:00:00Z');
  user = await server.signIn();
});
afterAll(() => Promise.all([server.close(), model.close()]));

const note = roughNote => ({ body: { ...NOTE, roughNote } });
const profile = changes => ({ body: { ...BLANK_PROFILE, ...changes } });

test.each([
  ['POST /auth/request', 400, 'email', { body: { email: 'pat' } }],
  [
    'POST /auth/request',
    400,
    'email',
    { body: { email: 'a@example.com, b@example.com' } },
  ],
  ['POST /auth/request', 400, 'email', { body: { email: 'a\0@example.com' } }],
  ['POST /auth/request', 400, 'body', {}],
  ['POST /auth/request', 400, 'body', { body: '' }],
  [
    'POST /auth/verify',
    400,
    'code: Too big',
    { body: { email: 'a@example.com', code: '1'.repeat(100_000) } },
  ],
  ['POST /auth/request', 400, 'JSON', { body: '{"email":' }],
  [
    'POST /auth/request',
    415,
    'Media Type',
    { body: '<a/>', headers: { 'content-type': 'text/xml' } },
  ],
  [
    'POST /auth/verify',
    400,
    'code: must be 6 digits',
    { body: { email: 'a@example.com', code: '12345\0' } },
  ],
  ['POST /auth/refresh', 400, 'refreshToken', { body: { refreshToken: 7 } }],
  [
    'POST /auth/refresh',
    401,
    'Sign in',
    { body: { refreshToken: '\0\ud83d' } },
  ],
  ['POST /ai/draft', 400, 'roughNote: contains a NUL', note('a\0b')],
  [
    'POST /ai/draft',
    400,
    'roughNote: contains a lone surrogate',
    note('a\ud83d'),
  ],
  ['POST /ai/draft', 400, 'type', { body: { ...NOTE, type: 'quote' } }],
  [
    'POST /ai/draft',
    400,
    'idempotency-key',
    { body: NOTE, headers: { 'idempotency-key': 'k'.repeat(256) } },
  ],
  ['POST /ai/draft', 413, '1 MB', note('a'.repeat(LIMITS.jsonBytes))],
  [
    'PUT /account/profile',
    400,
    'businessName: contains a NUL',
    profile({ businessName: '\0' }),
  ],
  [
    'PUT /account/profile',
    400,
    'address: contains a lone surrogate',
    profile({ address: '\udc00' }),
  ],
  ['PUT /account/profile', 400, 'logoId', profile({ logoId: 'logo.png' })],
  ['PUT /account/profile', 400, 'taxPercent', profile({ taxPercent: '101' })],
  [
    'PUT /account/profile',
    400,
    'updatedAt',
    profile({ updatedAt: '2027-02-30T00:00:00Z' }),
  ],
  ['GET /photos/%E0%A4', 400, 'url', {}],
  ['GET /nowhere', 404, 'no such route', {}],
])('%s answers %i, naming "%s"', async (route, status, cause, options) => {
  const reply = await user.call(...route.split(' '), options);
  expect(reply.status).toBe(status);
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(reply.body).toEqual({
    code: expect.any(String),
    message: expect.stringContaining(cause),
  });
  expect(Number(reply.headers.get(SERVER_TIME_HEADER))).toBe(
    server.clock.now().getTime(),
  );
});

test.each(['POST /auth/sign-out', 'DELETE /account'])(
  '%s takes an empty body that is labelled as JSON',
  async route => {
    const { call } = await server.signIn();
    expect((await call(...route.split(' '), { body: '' })).status).toBe(204);
    expect((await call('GET', '/account')).status).toBe(401);
  },
);

test('replies carry security headers', async () => {
  for (const path of ['/health', '/account', '/nowhere']) {
    const { headers } = await server.call('GET', path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test('OpenAPI lists 401 where a session is needed, and 400 where input is taken', async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const operations = Object.values(paths).flatMap(Object.values);
  for (const { requestBody, parameters, responses } of operations) {
    expect('400' in responses).toBe(Boolean(requestBody || parameters));
  }
  for (const { responses } of operations.filter(each => each.security)) {
    expect(responses).toHaveProperty('401');
  }
  expect(Object.keys(paths['/tickets'].get.responses)).toEqual([
    '200',
    '400',
    '401',
  ]);
});

test('OpenAPI describes the routes from their schemas, and all but a few need a session', async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const { schema } =
    paths['/ai/draft'].post.requestBody.content['application/json'];
  expect(schema.properties.roughNote.maxLength).toBe(LIMITS.note);

  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      path,
      method,
      security,
    })),
  );
  expect(
    routes.filter(route => !route.security).map(route => route.path),
  ).toEqual([
    '/health',
    '/auth/request',
    '/auth/verify',
    '/auth/refresh',
    '/entitlements/notifications/{store}',
  ]);
  for (const { method, path } of routes.filter(route => route.security)) {
    const reply = await server.call(
      method.toUpperCase(),
      path.replace(/{\w+}/, user.user.id),
    );
    expect(reply).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  }
});

test('the log holds no address, code, token, key or note, even when things fail', async () => {
  const email = 'private@example.com';
  await server.call('POST', '/auth/request', { body: { email } });
  const code = codeIn(server.mails.at(-1).text);
  const { body } = await server.call('POST', '/auth/verify', {
    body: { email, code },
  });
  await server.call('POST', '/auth/refresh', { body });

  // PostgreSQL quotes the whole row when it refuses one.
  await server.deps.pool.query(
    'alter table draft_replies add constraint broken check (draft is null)',
  );
  for (const step of [
    replies(400, NOTE),
    replies(200, 'outlets'),
    completes({ content: '{outlets}' }),
    drafts(),
  ]) {
    model.script(step);
    const reply = await askForDraft(server, { token: body.token, key: 'k' });
    expect(reply.body.message).toMatch(/Try again/);
  }
  await server.deps.pool.query(
    'alter table draft_replies drop constraint broken',
  );

  const log = logged.join('').replace(/"(pid|time|responseTime)":[\d.]+/g, '');
  expect(log).toContain('The provider answered 400');
  expect(log).toContain('violates check constraint');
  for (const secret of [
    email,
    code,
    body.token,
    body.refreshToken,
    'model-key',
    'outlets',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('the server outlives its database going away, idle or mid-transaction', async () => {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const admin = text =>
    onDatabaseServer(server.databaseUrl, client => client.query(text));
  const transaction = await server.deps.pool.connect();
  await transaction.query('begin');

  await admin(`alter database ${name} allow_connections false`);
  await admin(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
  );
  await expect(transaction.query('commit')).rejects.toThrow();
  transaction.release();
  expect((await server.call('GET', '/health')).status).toBe(503);
  expect((await user.call('GET', '/account')).body.code).toBe('server_error');

  await admin(`alter database ${name} allow_connections true`);
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect((await user.call('GET', '/account')).status).toBe(200);
});
