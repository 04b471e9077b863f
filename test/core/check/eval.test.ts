import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readLabelledFile } from '../../../scripts/eval/labelledFile';
import { scoreCheck, scoreValues } from '../../../scripts/eval/scores';
import {
  drafts,
  replies,
  startScriptedModel,
} from '../../support/scriptedModel';
import { draftOf } from './support';

const folder = mkdtempSync(join(tmpdir(), 'sayslip-eval-'));
afterAll(() => rmSync(folder, { recursive: true }));

const row = (note, scope, expected = 'ok') => ({
  note,
  draft: draftOf(scope),
  expect: expected,
});
const GOOD = JSON.stringify(row('2 doors', 'Two doors.'));

function fileOf(text) {
  const path = join(folder, 'set.jsonl');
  writeFileSync(path, text);
  return path;
}

function runEval(path, env = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/eval/main.ts', path],
    {
      cwd: join(__dirname, '../../..'),
      env,
    },
  );
}

test('a fault counts as caught only if its faithful twin passes', () => {
  expect(
    scoreCheck([
      row('2 doors', 'Two doors.'),
      row('2 doors', 'Three doors.', 'changed'),
      row('4 posts', 'Posts.'),
      row('4 posts', 'Five posts.', 'changed'),
    ]),
  ).toMatchObject({
    caught: { count: 1, of: 2 },
    rightKind: { count: 1, of: 1 },
    falseAlarms: { count: 1, of: 2 },
  });
});

test('values are exact only when none is missing or extra', () => {
  expect(
    scoreValues([
      { text: 'four by two', values: [2, 4] },
      { text: '2x4', values: [2] },
    ]),
  ).toEqual({ count: 1, of: 2 });
});

test('reads a file saved with a byte order mark, CRLF and blank lines', () => {
  expect(
    readLabelledFile(fileOf(`\ufeff${GOOD}\r\n\r\n${GOOD}\r\n`)).drafts,
  ).toHaveLength(2);
});

test.each([
  [`${GOOD}\n\n{"note":`, /line 3: not JSON/],
  [JSON.stringify(row('a', 'b', 'wrong')), /line 1: expect: /],
  ['{"text":"two","values":["2"]}', /line 1: values\.0: /],
  ['null', /line 1: row: /],
  ['\n', /has no rows/],
])('refuses %j', (text, message) => {
  expect(() => readLabelledFile(fileOf(text))).toThrow(message);
});

test('the command fails on a bad file with one line', async () => {
  await expect(runEval(fileOf('nonsense'))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*line 1: not JSON.*\n$/),
  });
});

test("the command scores a model through the server's prompt and adapter", async () => {
  const model = await startScriptedModel();
  try {
    const scopes = ['Two doors.', 'Doors.', 'Three doors.', 'Doors.', 'Doors.'];
    model.script(...scopes.map(scope => drafts({ scope })), replies(500, {}));
    const rows = [2, 2, 3, 4, 5].map(count =>
      JSON.stringify(row(`${count} doors`, `${count} doors.`)),
    );
    const { stdout } = await runEval(fileOf(rows.join('\n')), {
      MODEL_URL: model.url,
      MODEL_NAME: 'scripted',
      MODEL_KEY: 'key',
    });

    for (const line of [
      'Clean at once',
      'Clean when asked again',
      'Shown with a warning',
      'dropped',
      'The provider answered 500.',
    ]) {
      expect(stdout).toMatch(new RegExp(`${line} +25.0% +1 of 4`));
    }
    expect(model.requests[0]).toMatchObject({
      headers: { authorization: 'Bearer key' },
      body: {
        model: 'scripted',
        messages: [
          { role: 'system' },
          { content: expect.stringContaining('2 doors') },
        ],
      },
    });
  } finally {
    await model.close();
  }
});
