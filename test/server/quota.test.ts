import { setTimeout as sleep } from 'node:timers/promises';
import { SPARE_ATTEMPTS } from '../../server/src/drafts/quota';
import { DAY, HOUR, MINUTE } from '../../server/src/time';
import { runUpkeep } from '../../server/src/upkeep';
import {
  askForDraft,
  DRAFT,
  drafts,
  held,
  NOTE,
  replies,
  startScriptedModel,
} from '../support/scriptedModel';
import { startTestServer } from '../support/server';
import { createPlans } from '../support/serverPlans';

const plans = createPlans();
let model, server, user;

beforeAll(async () => {
  model = await startScriptedModel();
  server = await startTestServer({
    model: model.adapter,
    stores: plans.stores,
  });
});
afterAll(() => Promise.all([server.close(), model.close()]));
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  model.script(drafts());
  user = await server.signIn();
});

const usage = async () => (await user.call('GET', '/account')).body.usage;

async function expectStatuses(status, times) {
  for (let round = 0; round < times; round++) {
    expect((await askForDraft(user)).status).toBe(status);
  }
}

/** Starts a draft, and returns once the model has it. Later drafts are answered at once. */
async function startDraft(options = {}) {
  const call = held();
  model.script(call.step, drafts());
  const reply = askForDraft(user, options).catch(error => error);
  await call.reached;
  return { ...call, finish: () => call.answer().then(() => reply) };
}

async function remakeAccount(email) {
  await user.call('DELETE', '/account');
  user = await server.signIn(email);
}

describe('the allowance', () => {
  test('is three free drafts; the fourth is a 402 that reaches no model', async () => {
    for (const used of [1, 2, 3]) {
      expect((await askForDraft(user)).body).toMatchObject({
        used,
        allowance: 3,
      });
    }
    expect(await askForDraft(user)).toMatchObject({
      status: 402,
      body: { code: 'quota_spent', used: 3, allowance: 3 },
    });
    expect(model.requests).toHaveLength(3);
  });

  test('resets on the 1st in UTC', async () => {
    await expectStatuses(200, 3);
    server.clock.set('2027-03-31T23:59:59.999Z');
    await expectStatuses(402, 1);
    server.clock.advance(1);
    expect((await askForDraft(user)).body.used).toBe(1);
  });

  test.each([
    ['t25', 25],
    ['t100', 100],
    ['t300', 300],
  ])('rises at once with %s, and keeps the count', async (tier, allowance) => {
    await expectStatuses(200, 3);
    await plans.buy(user, tier);
    expect((await askForDraft(user)).body).toMatchObject({
      used: 4,
      allowance,
    });
  });

  test('takes in an upgrade that only the store knows of before a 402, and falls with a downgrade', async () => {
    const subscription = await plans.buy(user, 't25');
    await expectStatuses(200, 25);
    subscription.tier = 't100';
    expect((await askForDraft(user)).body).toMatchObject({
      used: 26,
      allowance: 100,
    });

    subscription.tier = 't25';
    await plans.restore(user, subscription);
    expect(await askForDraft(user)).toMatchObject({
      status: 402,
      body: { used: 26, allowance: 25 },
    });
  });

  test('falls to three on expiry', async () => {
    const subscription = await plans.buy(user, 't25', new Date('2027-03-11'));
    await expectStatuses(200, 5);
    subscription.state = 'ended';
    server.clock.advance(DAY);
    expect(await askForDraft(user)).toMatchObject({
      status: 402,
      body: { used: 5, allowance: 3 },
    });
  });

  test('gives a 429, not a 402, while only a reservation fills it', async () => {
    await expectStatuses(200, 2);
    const last = await startDraft();
    expect(await askForDraft(user)).toMatchObject({
      status: 429,
      body: { code: 'draft_in_flight' },
    });
    expect((await usage()).used).toBe(2);
    await last.finish();
    await expectStatuses(402, 1);
  });
});

describe('an idempotency key', () => {
  test('replays a lost reply for nothing, even with no drafts left', async () => {
    model.script(drafts({ title: 'Outlets' }), drafts());
    await askForDraft(user, { key: 'lost' });
    await expectStatuses(200, 2);
    expect((await askForDraft(user, { key: 'lost' })).body).toEqual({
      ...DRAFT,
      title: 'Outlets',
      used: 3,
      allowance: 3,
    });
    expect(model.requests).toHaveLength(3);
  });

  test('is told to wait while its draft is in flight', async () => {
    const first = await startDraft({ key: 'k' });
    const early = await askForDraft(user, { key: 'k' });
    expect(early).toMatchObject({
      status: 429,
      body: { code: 'draft_in_flight' },
    });
    expect(early.headers.get('retry-after')).toBe('1');
    const { body } = await first.finish();
    expect((await askForDraft(user, { key: 'k' })).body).toEqual(body);
    expect(model.requests).toHaveLength(1);
  });

  test('belongs to one user, note and type', async () => {
    model.script(drafts({ title: 'Private' }), drafts());
    await askForDraft(user, { key: 'k' });
    for (const change of [{ type: 'tm' }, { roughNote: 'Paint the door' }]) {
      expect(
        await askForDraft(user, { key: 'k', body: { ...NOTE, ...change } }),
      ).toMatchObject({
        status: 422,
        body: { code: 'key_reused' },
      });
    }
    expect(
      (await askForDraft(await server.signIn(), { key: 'k' })).body.title,
    ).toBe(DRAFT.title);
    expect((await usage()).used).toBe(1);
  });
});

describe('looking a key up', () => {
  const lookUp = () => user.call('GET', '/ai/draft?key=k');

  test('says to wait, then gives the counted draft for nothing', async () => {
    const draft = await startDraft({ key: 'k' });
    expect((await lookUp()).body.code).toBe('draft_in_flight');
    await draft.finish();
    expect((await lookUp()).body).toEqual(DRAFT);
    expect((await usage()).used).toBe(1);
  });

  test("finds the draft after its month's attempts are purged", async () => {
    await askForDraft(user, { key: 'k' });
    server.clock.advance(30 * DAY);
    await runUpkeep(server.deps, server.app.log);
    expect((await lookUp()).body).toEqual(DRAFT);
  });

  test('finds and starts nothing if the key is new, failed or lapsed', async () => {
    expect((await lookUp()).status).toBe(404);
    expect(model.requests).toEqual([]);

    model.script(replies(500, {}));
    await askForDraft(user, { key: 'k' });
    expect((await lookUp()).status).toBe(404);

    const stalled = await startDraft({ key: 'k' });
    server.clock.advance(MINUTE);
    expect((await lookUp()).status).toBe(404);
    await stalled.finish();
    expect((await usage()).used).toBe(0);
  });
});

describe('a draft in flight', () => {
  test('holds no database connection', async () => {
    const draft = await startDraft();
    expect(server.deps.pool.idleCount).toBe(server.deps.pool.totalCount);
    await draft.finish();
  });

  test('stops, and costs nothing, when the caller hangs up', async () => {
    await expectStatuses(200, 2);
    const caller = new AbortController();
    const draft = await startDraft({ key: 'k', signal: caller.signal });
    caller.abort();
    await draft.hungUp;

    let again;
    while ((again = await askForDraft(user, { key: 'k' })).status === 429)
      await sleep(20);
    expect(again.body).toMatchObject({ ...DRAFT, used: 3 });
    expect(model.requests).toHaveLength(2);
  });

  test('is not counted once its lease has lapsed', async () => {
    const stalled = await startDraft();
    server.clock.advance(MINUTE);
    expect((await stalled.finish()).status).toBe(504);
    expect((await usage()).used).toBe(0);
  });

  test('is not counted by a slower clock after its place was given away', async () => {
    await expectStatuses(200, 2);
    const stalled = await startDraft();
    server.clock.advance(MINUTE);
    await expectStatuses(200, 1);
    server.clock.advance(-MINUTE);
    expect((await stalled.finish()).status).toBe(504);
    expect((await usage()).used).toBe(3);
  });

  test('over midnight on the 1st counts once, to the old month', async () => {
    await server.db.deleteFrom('draft_attempts').execute();
    server.clock.set('2027-03-31T23:59:59Z');
    const draft = await startDraft({ key: 'k' });
    server.clock.set('2027-04-01T00:00:01Z');
    await runUpkeep(server.deps, server.app.log);

    expect((await draft.finish()).body).toEqual({
      ...DRAFT,
      used: 0,
      allowance: 3,
    });
    expect((await askForDraft(user, { key: 'k' })).body.used).toBe(0);
    expect(
      await server.db.selectFrom('draft_attempts').selectAll().execute(),
    ).toMatchObject([
      { counted: true, started_at: new Date('2027-03-31T23:59:59Z') },
    ]);
    await expectStatuses(200, 3);
  });

  test('is neither returned nor counted if the account is deleted', async () => {
    const draft = await startDraft({ key: 'k' });
    await remakeAccount(user.user.email);
    expect((await draft.finish()).body.code).toBe('draft_failed');
    await expectStatuses(200, 3);
  });
});

describe('after an account is deleted, the count', () => {
  test('follows the address', async () => {
    await expectStatuses(200, 2);
    await remakeAccount(user.user.email);
    expect((await askForDraft(user)).body.used).toBe(3);
    await expectStatuses(402, 1);
  });

  test('follows the subscription to another address', async () => {
    await expectStatuses(200, 3);
    const subscription = await plans.buy(user, 't25');
    await expectStatuses(200, 2);
    await remakeAccount();
    expect((await askForDraft(user)).body.used).toBe(1);
    await plans.restore(user, subscription);
    expect(await usage()).toMatchObject({ used: 6, allowance: 25 });
  });

  test('is not doubled when both come back', async () => {
    const subscription = await plans.buy(user, 't25');
    await expectStatuses(200, 4);
    await remakeAccount(user.user.email);
    await plans.restore(user, subscription);
    expect(await usage()).toMatchObject({ used: 4, allowance: 25 });
  });
});

test('failed attempts are limited by the hour and the day, also for a remade account', async () => {
  const hourly = 3 + SPARE_ATTEMPTS.hourly;
  const daily = 3 + SPARE_ATTEMPTS.daily;
  model.script(replies(500, {}));
  for (const attempts of [hourly, hourly, daily - 2 * hourly]) {
    server.clock.advance(HOUR);
    await expectStatuses(502, attempts);
    await expectStatuses(429, 2);
  }
  await remakeAccount(user.user.email);
  const refused = await askForDraft(user);
  expect(refused.body.code).toBe('rate_limited');
  expect(refused.headers.get('retry-after')).toBe(String(22 * 3600));
  expect(model.requests).toHaveLength(daily);

  server.clock.advance(22 * HOUR);
  model.script(drafts());
  expect((await askForDraft(user)).body.used).toBe(1);
});
