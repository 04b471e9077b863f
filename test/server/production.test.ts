import { setTimeout as sleep } from 'node:timers/promises';
import { codeIn } from '../../dev/server/mailbox';
import { serverSchema } from '../../server/settings';
import { SPARE_ATTEMPTS } from '../../server/src/drafts/quota';
import { MINUTE } from '../../server/src/time';
import { createTestDatabase } from '../support/database';
import {
  askForDraft,
  DRAFT,
  drafts,
  held,
  replies,
  startScriptedModel,
} from '../support/scriptedModel';
import { startScriptedSmtp } from '../support/scriptedSmtp';
import { startTestServer } from '../support/server';
import { clientOf } from '../support/serverClient';
import { createPlans } from '../support/serverPlans';
import { settingsBeside, spawnServer } from '../support/serverProcess';

const plans = createPlans();
const spawned = [];
let model, smtp, server, pair;

function spawnWith(changes) {
  spawned.push(
    spawnServer({ ...settingsBeside(server, { model, smtp }), ...changes }),
  );
  return spawned.at(-1);
}

async function startInstance(changes = {}) {
  const instance = spawnWith(changes);
  return { ...instance, call: clientOf(await instance.listening()) };
}

beforeAll(async () => {
  [model, smtp, server] = await Promise.all([
    startScriptedModel(),
    startScriptedSmtp(),
    startTestServer({ stores: plans.stores }),
  ]);
  pair = await Promise.all([
    startInstance({ MODEL_PROVIDER: 'Example AI' }),
    startInstance({ TRUST_PROXY: 'loopback, 192.0.2.1,10.0.0.0/8,fd00::/8' }),
  ]);
});
afterAll(async () => {
  await Promise.all(spawned.map(instance => instance.stop()));
  await Promise.all([server.close(), model.close(), smtp.close()]);
});
beforeEach(() => {
  server.clock.reset();
  model.script(drafts());
});

function hundredAtOnce({ token }, keyOf = index => `key ${index}`) {
  return Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      askForDraft(pair[index % 2], { token, key: keyOf(index) }),
    ),
  );
}

describe('at start, the server', () => {
  test('names each missing setting', async () => {
    const instance = spawnServer({ AUTH_SECRET: ' ' });
    expect(await instance.exited).toBe(1);
    expect(instance.output().match(/\w+(?= is not set)/g)).toEqual([
      'DATABASE_URL',
      'AUTH_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'MODEL_URL',
      'MODEL_NAME',
      'PHOTO_DIR',
    ]);
  });

  test('names wrong settings without quoting them', async () => {
    const instance = spawnWith({
      AUTH_SECRET: 'hunter2',
      SMTP_URL: 'me:hunter2@mail',
      PORT: 'eighty',
      TRUST_PROXY: 'true',
    });
    expect(await instance.exited).toBe(1);
    expect(instance.output().match(/^\w+(?=: must)/gm)).toEqual([
      'PORT',
      'AUTH_SECRET',
      'SMTP_URL',
      'TRUST_PROXY',
    ]);
    expect(instance.output()).not.toContain('hunter2');
  });

  test.each(['1', 'nginx', '10.0.0.1,', '10.0.0.0/33', '0.0.0.0/0'])(
    'refuses TRUST_PROXY=%s',
    value => {
      expect(serverSchema.shape.TRUST_PROXY.safeParse(value).success).toBe(
        false,
      );
    },
  );

  test.each([
    ['PHOTO_DIR', () => __filename],
    [
      'DATABASE_URL',
      () => server.databaseUrl.replace('sayslip_test', 'missing'),
    ],
  ])('names a %s that it cannot use', async (name, value) => {
    const instance = spawnWith({ [name]: value() });
    expect(await instance.exited).toBe(1);
    expect(instance.output()).toContain(`${name} can't be used`);
  });

  test('migrates an empty database while others do the same', async () => {
    const database = await createTestDatabase();
    try {
      const instances = await Promise.all(
        [1, 2, 3].map(() => startInstance({ DATABASE_URL: database.url })),
      );
      for (const { call, stop } of instances) {
        expect(
          (
            await call('POST', '/auth/request', {
              body: { email: 'a@example.com' },
            })
          ).status,
        ).toBe(204);
        expect(await stop('SIGTERM')).toBe(0);
      }
    } finally {
      await database.drop();
    }
  });
});

describe('two processes', () => {
  test('share one sign-in, from the mail to a draft', async () => {
    const [one, other] = pair;
    const email = 'pat@example.com';
    await one.call('POST', '/auth/request', { body: { email } });
    const code = codeIn(smtp.received.at(-1).raw.split('\r\n\r\n')[1]);
    const { body } = await other.call('POST', '/auth/verify', {
      body: { email, code },
    });
    const { token } = (await one.call('POST', '/auth/refresh', { body })).body;
    expect((await askForDraft(other, { token })).body).toMatchObject(DRAFT);
    expect((await one.call('GET', '/account', { token })).body).toMatchObject({
      usage: { used: 1 },
      aiProvider: 'Example AI',
    });
  });

  test('have no dev routes', async () => {
    expect((await pair[0].call('GET', '/dev/mailbox')).status).toBe(404);
  });

  test.each([
    [3, null],
    [25, 't25'],
  ])(
    'give exactly %i drafts to 100 requests at once',
    async (allowance, tier) => {
      const user = await server.signIn();
      if (tier) await plans.buy(user, tier);
      const statuses = (await hundredAtOnce(user)).map(({ status }) => status);
      expect(statuses.filter(status => ![402, 429].includes(status))).toEqual(
        Array(allowance).fill(200),
      );
      expect(model.requests).toHaveLength(allowance);
      expect((await user.call('GET', '/account')).body.usage.used).toBe(
        allowance,
      );
    },
  );

  test('make one draft for 100 requests with one key', async () => {
    const user = await server.signIn();
    await hundredAtOnce(user, () => 'same');
    expect(model.requests).toHaveLength(1);
    expect((await user.call('GET', '/account')).body.usage.used).toBe(1);
  });

  test('share the limit on attempts', async () => {
    const { token } = await server.signIn();
    model.script(replies(500, {}));
    for (let round = 0; round < 40; round++)
      await askForDraft(pair[round % 2], { token });
    expect(model.requests).toHaveLength(3 + SPARE_ATTEMPTS.hourly);
  });
});

test('a server killed mid-draft costs nothing, and its finished draft is replayed', async () => {
  const [user, doomed] = await Promise.all([server.signIn(), startInstance()]);
  const { token } = user;
  const call = held();
  model.script(drafts(), call.step);
  const finished = await askForDraft(doomed, { token, key: 'finished' });
  const cutShort = askForDraft(doomed, { token, key: 'cut short' }).catch(
    () => 'no reply',
  );
  await call.reached;
  await doomed.stop('SIGKILL');
  expect(await cutShort).toBe('no reply');

  expect((await askForDraft(user, { key: 'finished' })).body).toEqual(
    finished.body,
  );
  server.clock.advance(MINUTE);
  expect((await askForDraft(user, { key: 'cut short' })).body.used).toBe(2);
  expect((await askForDraft(user)).body.used).toBe(3);
});

test('on SIGTERM a server stops listening, finishes its draft and exits cleanly', async () => {
  const [{ token }, instance] = await Promise.all([
    server.signIn(),
    startInstance(),
  ]);
  const call = held();
  model.script(call.step);
  const reply = askForDraft(instance, { token });
  await call.reached;
  const exited = instance.stop('SIGTERM');
  while (await instance.call('GET', '/health').catch(() => null))
    await sleep(20);

  await call.answer();
  expect((await reply).body).toMatchObject({ ...DRAFT, used: 1 });
  expect(await exited).toBe(0);
});
