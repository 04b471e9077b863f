import { DAY } from '../../server/src/time';
import { runUpkeep } from '../../server/src/upkeep';
import { askForDraft } from '../support/scriptedModel';
import { startTestServer } from '../support/server';

const TABLES = [
  'sign_in_codes',
  'budgets',
  'draft_attempts',
  'draft_replies',
  'session_tokens',
  'users',
];
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function tablesLeftAt(time) {
  const log = { warn: jest.fn(), error: jest.fn() };
  server.clock.set(time);
  await Promise.all([1, 2, 3].map(() => runUpkeep(server.deps, log)));
  expect(log.error).not.toHaveBeenCalled();
  const rows = await Promise.all(
    TABLES.map(table => server.db.selectFrom(table).selectAll().execute()),
  );
  return TABLES.filter((_, index) => rows[index].length > 0);
}

test('upkeep, run three times at once, purges each kind of record when it is due and no sooner', async () => {
  const start = Date.parse('2027-03-10T12:00:00Z');
  server.clock.set(start);
  await server.call('POST', '/auth/request', {
    body: { email: 'pat@example.com' },
  });
  await askForDraft(await server.signIn(), { key: 'k' });

  expect(await tablesLeftAt(start)).toEqual(TABLES);
  expect(await tablesLeftAt('2027-03-31T23:59:59Z')).toEqual([
    'draft_attempts',
    'draft_replies',
    'session_tokens',
    'users',
  ]);
  expect(await tablesLeftAt('2027-04-01T00:00:00Z')).toEqual([
    'draft_replies',
    'session_tokens',
    'users',
  ]);
  expect(await tablesLeftAt(start + 35 * DAY - 1)).toContain('draft_replies');
  expect(await tablesLeftAt(start + 35 * DAY)).toEqual([
    'session_tokens',
    'users',
  ]);
  expect(await tablesLeftAt(start + 90 * DAY)).toEqual(['users']);
});
