import {
  amountSchema,
  checkDraft,
  checkMoney,
  readQuantities,
  suggestLines,
} from '@sayslip/core';
import fc from 'fast-check';
import { spoken } from '../quantities/spoken';
import { draftOf, findingsOf } from './support';

const SEEDED = { seed: 3, numRuns: 300 };

describe('a generated job', () => {
  const item = fc.record({
    count: fc.integer({ min: 2, max: 400 }),
    thing: fc.constantFrom(
      'outlets',
      'posts',
      'feet of pipe',
      'bags of mortar',
      'tiles',
      'gallons of primer',
      'hours',
    ),
  });
  const job = fc
    .uniqueArray(item, {
      minLength: 2,
      maxLength: 5,
      comparator: (a, b) => a.count === b.count || a.thing === b.thing,
    })
    .chain(items =>
      fc.tuple(fc.constant(items), fc.constantFrom(' ', ', ', ' and ')),
    );
  const noteOf = (items, joiner) =>
    `need ${items.map(({ count, thing }) => `${spoken(count)} ${thing}`).join(joiner)}`;
  const scopeOf = items =>
    items
      .map(({ count, thing }) => `Provide ${count} ${thing}.`)
      .reverse()
      .join(' ');

  test.each([
    ['respelled and reordered', [], items => items],
    ['with an item left out', ['dropped'], items => items.slice(1)],
    [
      'with an item added',
      ['invented'],
      items => [...items, { count: 777, thing: 'hinges' }],
    ],
    [
      'with a count altered',
      ['changed'],
      ([one, ...rest]) => [{ ...one, count: one.count + 1000 }, ...rest],
    ],
    [
      'with two counts traded',
      ['swapped'],
      ([one, other, ...rest]) => [
        { ...one, count: other.count },
        { ...other, count: one.count },
        ...rest,
      ],
    ],
  ])('%s gives %j', (_, kinds, alter) => {
    fc.assert(
      fc.property(job, ([items, joiner]) => {
        const found = findingsOf(noteOf(items, joiner), scopeOf(alter(items)));
        expect([...new Set(found.map(([kind]) => kind))]).toEqual(kinds);
      }),
      SEEDED,
    );
  });
});

describe('any text', () => {
  const word = fc.constantFrom(
    ...`0 1 2 12 60 007 1,200 2.5 .5 999999999999999999999 ½ one two twenty hundred thousand million half quarter
        dozen couple point oh third a an and to for by x of the in ft hours min bags guys each outlets pm march
        no not wait only up max told her per price liable leave alone constructor __proto__ $ € % / - : , . ( ) " ' # İ ß 👷`.split(
      /\s+/,
    ),
    '\n',
    '\ud83d',
    '\u0301',
    '\u200b',
  );
  const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 80 }), {
    weight: 4,
    arbitrary: fc
      .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', '', '-')), {
        maxLength: 30,
        size: 'max',
      })
      .map(pieces => pieces.flat().join('')),
  });
  const FUZZ = { ...SEEDED, numRuns: 2000 };

  function expectWithin(whole, { start, end }) {
    expect(start >= 0 && start < end && end <= whole.length).toBe(true);
  }

  test('reads as finite quantities in order', () => {
    fc.assert(
      fc.property(text, note => {
        readQuantities(note).forEach((quantity, index, all) => {
          expectWithin(note, quantity);
          expect(quantity.start).toBeGreaterThanOrEqual(
            all[index - 1]?.end ?? 0,
          );
          expect(quantity.values.every(Number.isFinite)).toBe(true);
        });
      }),
      FUZZ,
    );
  });

  test('is checked with valid offsets', () => {
    fc.assert(
      fc.property(text, text, text, (note, scope, title) => {
        const draft = draftOf(scope, { title });
        const { findings, kept, prices } = checkDraft(note, draft);
        const marks = [...findings, ...kept];
        [...prices, ...marks.flatMap(mark => mark.note ?? [])].forEach(span =>
          expectWithin(note, span),
        );
        marks
          .flatMap(mark => mark.draft ?? [])
          .forEach(span => expectWithin(draft[span.field], span));
        expect(findings.every(finding => finding.note || finding.draft)).toBe(
          true,
        );
      }),
      FUZZ,
    );
  });

  test('suggests only lines that a ticket can hold', () => {
    const [hours, quantity] = [amountSchema('hours'), amountSchema('quantity')];
    fc.assert(
      fc.property(text, note => {
        for (const line of suggestLines(note)) {
          expectWithin(note, line.span);
          line.hours?.forEach(each => hours.parse(each));
          quantity.parse(line.quantity ?? '');
        }
        const ticket = {
          roughNote: note,
          scope: note,
          laborLines: [],
          materialLines: [],
          taxPercent: '',
          noCharge: false,
        };
        expect(JSON.stringify(checkMoney(ticket))).not.toMatch(/NaN|Infinity/);
      }),
      FUZZ,
    );
  });
});
