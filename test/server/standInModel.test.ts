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
    'who was told, but not the limit',
    'paint the trim. told her up to 4 hours',
    'Paint the trim. Up to 4 hours of labor.',
  ],
])('it leaves out %s, and invents no reason', async (_name, note, scope) => {
  expect(await draftOf(note)).toMatchObject({ scope, reason: '' });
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
