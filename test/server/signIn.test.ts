import { sessionSchema } from '@sayslip/core';
import { codeIn } from '../../dev/server/mailbox';
import { DAY, HOUR, MINUTE } from '../../server/src/time';
import { everyRow } from '../support/database';
import { startTestServer } from '../support/server';

const email = 'pat@example.com';
let server;

beforeAll(async () => {
  server = await startTestServer({
    log: { level: 'silent' },
    trustProxy: 'loopback',
  });
});
afterAll(() => server.close());
beforeEach(() => server.clock.advance(2 * DAY));

const ask = (address = email, headers = {}) =>
  server.call('POST', '/auth/request', { body: { email: address }, headers });
const verify = (code, address = email) =>
  server.call('POST', '/auth/verify', { body: { email: address, code } });
const otherThan = code => (code === '000000' ? '000001' : '000000');
const atOnce = (length, call) =>
  Promise.all(Array.from({ length }, () => call()));

async function mailedCode(address = email) {
  expect((await ask(address)).status).toBe(204);
  return codeIn(server.mails.at(-1).text);
}

async function wasteThreeCodes() {
  for (let round = 0; round < 3; round++) {
    const code = await mailedCode();
    await atOnce(5, () => verify(otherThan(code)));
  }
}

test('a mailed code opens a session that works', async () => {
  const { body } = await verify(await mailedCode());
  const { token, user } = sessionSchema.parse(body);
  expect(user.email).toBe(email);
  expect((await server.call('GET', '/account', { token })).body.user).toEqual(
    user,
  );
});

test('case and spaces in an address or a code make no difference', async () => {
  const first = await verify(await mailedCode());
  const code = await mailedCode('  Pat@Example.COM\u00a0');
  expect(server.mails.at(-1).to).toBe(email);
  const second = await verify(
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    'PAT@example.com ',
  );
  expect(second.body.user).toEqual(first.body.user);
});

test.each([
  ['dana @example. com', 'dana@example.com'],
  ['\u202ada\u200bna@exam\u00adple.com\ufffc\u202c', 'dana@example.com'],
  ['ｄａｎａ＠example.com', 'dana@example.com'],
  ['Smith&Sons@example.com', 'smith&sons@example.com'],
  ['dana@BU\u0308CHER.example', 'dana@bücher.example'],
  ['dana@xn--bcher-kva.example', 'dana@bücher.example'],
])('%j signs in as %s', async (typed, address) => {
  const code = await mailedCode(typed);
  expect(server.mails.at(-1).to).toBe(address);
  expect((await verify(code, typed)).body.user.email).toBe(address);
});

test.each([
  'dana@example.com pat@example.com',
  'dana,pat@example.com',
  'dana，pat@example.com',
  'dana;pat@example.com',
  'crew:pat@example.com',
  'Dana <dana@example.com>',
  '"dana"@example.com',
  'dana(home)@example.com',
  'dana%example.org@example.com',
  'dana@example.com\r\nBcc: pat',
  'dana..r@example.com',
  'dana@example',
  'dana@xn--a.example',
  `${'a'.repeat(250)}@example.com`,
])('address %# is not one mailbox, and gets no mail', async address => {
  const sent = server.mails.length;
  expect((await ask(address)).body.message).toMatch(/^email: /);
  expect(server.mails).toHaveLength(sent);
});

test('a code works once, even when it is sent ten times at once', async () => {
  const code = await mailedCode();
  const answers = await atOnce(10, () => verify(code));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('a code lasts ten minutes', async () => {
  const inTime = await mailedCode();
  server.clock.advance(10 * MINUTE - 1);
  expect((await verify(inTime)).status).toBe(200);

  const late = await mailedCode();
  server.clock.advance(10 * MINUTE);
  expect(await verify(late)).toMatchObject({
    status: 400,
    body: { code: 'code_expired' },
  });
});

test('the fifth try may be the right one', async () => {
  const code = await mailedCode();
  await atOnce(4, () => verify(otherThan(code)));
  expect((await verify(code)).status).toBe(200);
});

test('a code allows five tries, however many arrive at once', async () => {
  const code = await mailedCode();
  const answers = await atOnce(20, () => verify(otherThan(code)));
  expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(
    5,
  );
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('a code belongs to its address, and a new one replaces it', async () => {
  const old = await mailedCode();
  expect((await verify(old, 'sam@example.com')).status).toBe(400);
  let newer = old;
  while (newer === old) newer = await mailedCode();
  expect((await verify(old)).body.code).toBe('wrong_code');
  expect((await verify(newer)).status).toBe(200);
});

test("a new code does not reset the address's budget of wrong tries", async () => {
  await wasteThreeCodes();
  const refused = await verify(await mailedCode());
  expect(refused).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
  expect(refused.headers.get('retry-after')).toBe('3600');

  server.clock.advance(HOUR);
  await wasteThreeCodes();
  server.clock.advance(HOUR);
  expect((await verify(await mailedCode())).headers.get('retry-after')).toBe(
    String(22 * 3600),
  );

  server.clock.advance(22 * HOUR);
  expect((await verify(await mailedCode())).status).toBe(200);
});

test('an address gets five unused codes in a quarter of an hour', async () => {
  const answers = await atOnce(30, ask);
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(5);
  expect((await ask()).headers.get('retry-after')).toBe('900');
  expect((await ask('sam@example.com')).status).toBe(204);
  server.clock.advance(15 * MINUTE);
  expect((await ask()).status).toBe(204);
});

test('signing in often uses up no budget', async () => {
  for (let round = 0; round < 35; round++) {
    expect((await verify(await mailedCode())).status).toBe(200);
  }
});

test('each caller behind the proxy has its own limit on codes', async () => {
  let sent = 0;
  const from = ip =>
    ask(`user${sent++}@example.com`, { 'x-forwarded-for': ip });
  while (sent < 600) await atOnce(10, () => from('192.0.2.1'));
  expect((await from('192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.2')).status).toBe(204);
});

test('a failed mail says so, costs no budget and leaves the earlier code working', async () => {
  const code = await mailedCode();
  const send = jest
    .spyOn(server.deps.mailer, 'send')
    .mockRejectedValue(new Error('down'));
  for (let round = 0; round < 8; round++) {
    expect(await ask()).toMatchObject({
      status: 502,
      body: { code: 'mail_failed' },
    });
  }
  send.mockRestore();
  expect((await verify(code)).status).toBe(200);
});

test('the database holds no code or token, and no address that never signed in', async () => {
  const { body } = await verify(await mailedCode());
  const code = await mailedCode('stranger@example.com');
  const stored = await everyRow(server.deps.pool);
  expect(stored).toContain(email);
  for (const secret of [
    `>${code}<`,
    body.token,
    body.refreshToken,
    'stranger',
  ]) {
    expect(stored).not.toContain(secret);
  }
});
