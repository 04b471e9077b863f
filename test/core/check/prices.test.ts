import { checkDraft, checkMoney, suggestLines } from '@sayslip/core';
import { draftOf, findingsOf, wordsAt } from './support';

const TUB =
  'its not the plug in one twenty volt kind like he told me when I bid it its two forty so needs a disconnect';
const PANEL = 'its only a hundred amp and he really needs two hundred';
const UNPRICED = {
  scope: '',
  laborLines: [],
  materialLines: [],
  taxPercent: '0',
  noCharge: false,
};

test.each([
  [TUB, []],
  [PANEL, []],
  [`${PANEL} so full service upgrade`, []],
  ['add 300 lattice on top', []],
  ['the nameplate says thirty five', []],
  ['tvs changed. 75 in lobby', []],
  ["one leg's at one forty eight", []],
  ['fee 310 pass thru', ['310']],
  ['30 hours total, flat 1200', ['1200']],
  ['new tap, flat 12', []],
  ['new tap, flat 304', []],
  ['add a 240 volt outlet, its four fifty', ['four fifty']],
  ['only 200 square feet so its four fifty', ['four fifty']],
  ['only a hundred amp, told him two hundred', ['two hundred']],
  [
    "it's going to be around nineteen hundred and he agreed",
    ['nineteen hundred'],
  ],
])(
  'the check, the lines and the hints name the same prices in %j',
  (note, prices) => {
    const words = span => wordsAt(note, span);
    expect(checkDraft(note, draftOf('')).prices.map(words)).toEqual(prices);
    expect(
      suggestLines(note)
        .filter(line => line.kind === 'flatPrice')
        .map(line => words(line.span)),
    ).toEqual(prices);
    expect(checkMoney({ ...UNPRICED, roughNote: note })).toEqual(
      prices.map(said => ({ kind: 'price', said })),
    );
  },
);

test.each([
  [
    TUB,
    'Add a disconnect, as it is not the 120-volt plug-in kind.',
    'two forty',
  ],
  [PANEL, 'The service is only 100 amps.', 'two hundred'],
])('a draft of %j has to keep the bare number', (note, scope, lost) => {
  expect(findingsOf(note, scope)).toContainEqual(['dropped', lost, null]);
});

describe('a promise of no charge', () => {
  const NOTE = 'Move three outlets higher, 2 hours';

  test.each([
    ['There is no charge for this work.', 'no charge'],
    ['This is free of charge.', 'free of charge'],
    ['This is at no extra cost to you.', 'no extra cost'],
    ['You will not be billed.', 'not be billed'],
  ])('%j is a price that the note never gave', (promise, words) => {
    expect(findingsOf(NOTE, `${NOTE}. ${promise}`)).toContainEqual([
      'price',
      null,
      words,
    ]);
  });

  test.each([
    'no charge',
    'free',
    "it's on me",
    'on the house',
    'n/c',
    'not charging her',
  ])('may follow %j', said => {
    expect(
      findingsOf(`${NOTE}, ${said}`, `${NOTE}, at no extra cost.`),
    ).toEqual([]);
  });

  test('is not found in other uses of its words', () => {
    expect(
      findingsOf('lead free valve', 'Fit a lead-free valve at no cost.'),
    ).toEqual([['price', null, 'no cost']]);
    expect(findingsOf('dead battery', 'The battery holds no charge.')).toEqual(
      [],
    );
  });
});
