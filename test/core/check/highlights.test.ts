import { checkDraft } from '@sayslip/core';
import { draftOf, wordsAt } from './support';

const NOTE =
  'ok so she wants three outlets moved up six inches cause the new backsplash covers them kitchen only about two and a half hours told her 60 an hour';

function keptWords(note, draft) {
  return checkDraft(note, draft).kept.map(kept => [
    kept.kind,
    wordsAt(note, kept.note),
    ...kept.draft.map(span => wordsAt(draft[span.field], span)),
  ]);
}

test('marks what was kept in both texts, in the order of the note', () => {
  const draft = draftOf(
    'Move three outlets up six inches, in the kitchen only. About 2.5 hours of labor.',
    { title: 'Raise 3 outlets' },
  );
  expect(keptWords(NOTE, draft)).toEqual([
    ['quantity', 'three', 'three', '3'],
    ['quantity', 'six inches', 'six inches'],
    ['boundary', 'kitchen only', 'kitchen only'],
    ['quantity', 'two and a half hours', '2.5 hours'],
  ]);
});

test('marks a cap beside its quantity', () => {
  expect(keptWords('4 hours tops', draftOf('Up to four hours.'))).toEqual([
    ['quantity', '4 hours', 'four hours'],
    ['boundary', 'tops', 'Up to'],
  ]);
});

test('a size with one wrong side is not kept', () => {
  expect(keptWords('2x8 joist', draftOf('Add a 2x6 joist.'))).toEqual([]);
});

test('a note with no quantities keeps none', () => {
  expect(keptWords('new wax ring', draftOf('Fit one wax ring.'))).toEqual([]);
});

test.each([
  [NOTE, ['60 an hour']],
  ['$75 lockout + $40 rekey', ['$75', '$40']],
  ['told him 400, no wait, 450', ['450']],
  ['patch the roof, two bundles, three seventy five', ['three seventy five']],
  ['pressure is 120', []],
])('sets aside the prices in %j', (note, prices) => {
  expect(
    checkDraft(note, draftOf('')).prices.map(span => wordsAt(note, span)),
  ).toEqual(prices);
});
