import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkDraft, draftSchema, LIMITS } from '@sayslip/core';
import fc from 'fast-check';
import { createStandInModel } from '../../dev/server/model';
import { composeDraft } from '../../server/src/drafts/compose';

const SPOKEN =
  'ok so she wants three outlets moved up six inches cause the new backsplash covers them kitchen only about two and a half hours told her 60 an hour';

function draftOf(roughNote, mode = 'faithful') {
  const model = Object.assign(createStandInModel(), { mode });
  return composeDraft(
    model,
    { type: 'changeOrder', roughNote },
    new AbortController().signal,
  );
}

test('a dictated note becomes a titled draft that passes the check', async () => {
  const draft = await draftOf(SPOKEN);
  expect(draft).toEqual({
    title: 'Move outlets',
    scope:
      'Move three outlets up six inches. Kitchen only. About two and a half hours of labor.',
    reason: 'The new backsplash covers them.',
    approvalWording: 'I approve the extra work described above.',
  });
  expect(checkDraft(SPOKEN, draft).findings).toEqual([]);
});

test.each([
  ['filler', 'um so uh add a gfci in the garage', 'Add a GFCI in the garage.'],
  ['chatter', "replace the valve he's not thrilled", 'Replace the valve.'],
  [
    'a price',
    'patch 3 holes, 2 hrs at $85/hr',
    'Patch 3 holes. 2 hrs of labor.',
  ],
  [
    'a retracted value',
    'run twenty feet of conduit no wait thirty',
    'Run thirty feet of conduit.',
  ],
  [
    'a retracted value ahead of a size',
    'run forty five feet of six three no wait fifty five feet',
    'Run fifty five feet of six three.',
  ],
  ['a gate code', 'replace the valve gate code is 4471', 'Replace the valve.'],
  [
    'a lockbox code',
    'lockbox four four seven one replace the trap',
    'Replace the trap.',
  ],
  [
    'talk of getting paid',
    "add two outlets he's slow to pay so get it signed first",
    'Add two outlets.',
  ],
  [
    'a reminder',
    'note to self, call the supplier. patch 3 holes',
    'Patch 3 holes.',
  ],
  [
    'the reminding, but not the work',
    "replace the valve and don't forget to cap the old line",
    'Replace the valve and cap the old line.',
  ],
  [
    'who was told, but not the limit',
    'paint the trim. told her up to 4 hours',
    'Paint the trim. Up to 4 hours of labor.',
  ],
])('it leaves out %s, and invents no reason', async (_name, note, scope) => {
  expect(await draftOf(note)).toMatchObject({ scope, reason: '' });
});

test.each([
  ['she wants four more can lights in the kitchen', 'Add can lights'],
  ['t and m today me and two guys nine hours each', 'Time and materials'],
  ['inspector flagged the grounding. need two rods', 'Correct grounding'],
  ['couple rafter tails rotted. sister those', 'Sister rafter tails'],
  ['kitchen only, not the bar', 'Extra work'],
])('"%s" is titled "%s"', async (note, title) => {
  expect(await draftOf(note)).toMatchObject({ title });
});

test.each([
  [
    'the subfloor is rotted replace two sheets of plywood',
    'Replace two sheets of plywood.',
    'The subfloor is rotted.',
  ],
  [
    'joists are rotted. sister those',
    'The joists are rotted. Sister those.',
    'The joists are rotted.',
  ],
  ['replace the cracked tile', 'Replace the cracked tile.', ''],
])('"%s" is parted into scope and reason', async (note, scope, reason) => {
  expect(await draftOf(note)).toMatchObject({ scope, reason });
});

test('a thing that showed up stays the subject', async () => {
  const { scope } = await draftOf('the hot tub showed up so add a disconnect');
  expect(scope).toContain('hot tub');
});

test('every site note gives a titled draft that passes the check', async () => {
  const rows = readFileSync(join(__dirname, '../data/site-notes.jsonl'), 'utf8')
    .trim()
    .split('\n');
  for (const note of new Set(rows.map(row => JSON.parse(row).note))) {
    const draft = await draftOf(note);
    expect([draft.title, draft.scope]).not.toContain('');
    expect([note, checkDraft(note, draft).findings]).toEqual([note, []]);
  }
});

test('asked to drop a number, it drops one', async () => {
  const { findings } = checkDraft(SPOKEN, await draftOf(SPOKEN, 'dropNumber'));
  expect(
    findings.map(({ kind, note }) => [
      kind,
      SPOKEN.slice(note.start, note.end),
    ]),
  ).toEqual([['dropped', 'six inches']]);
});

test('any note gives a draft that the server lets out', async () => {
  const word = fc.constantFrom(
    ...SPOKEN.split(' '),
    ...'$ 12/2 , . no wait bucks each warranty __q7 \n'.split(' '),
  );
  const notes = fc.oneof(
    fc
      .array(word, { maxLength: 60, size: 'max' })
      .map(words => words.join(' ')),
    fc.string({ unit: 'grapheme' }),
  );
  const longest = ['a', 'w ', '1 '].map(piece => [
    ''.padEnd(LIMITS.note, piece),
  ]);
  await fc.assert(
    fc.asyncProperty(
      notes.filter(note => note.trim() !== ''),
      async note => {
        expect(draftSchema.parse(await draftOf(note)).scope).not.toMatch(
          /^$|__/,
        );
      },
    ),
    { seed: 1, numRuns: 300, examples: longest },
  );
});
