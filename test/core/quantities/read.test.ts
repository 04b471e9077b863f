import { readQuantities } from '@sayslip/core';
import fc from 'fast-check';
import { spoken } from './spoken';

const SEEDED = { seed: 3, numRuns: 500 };
const valuesIn = text =>
  readQuantities(text).map(quantity =>
    quantity.values.map(value => +value.toFixed(3)),
  );

describe('one quantity', () => {
  test.each([
    ['a hundred and twenty', 'amount', [120], null],
    ['twenty two hundred square feet', 'amount', [2200], 'sq ft'],
    ['one twenty volt', 'amount', [120], 'V'],
    ['three oh six', 'amount', [306], null],
    ['nineteen forty eight', 'amount', [1948], null],
    ['point nine', 'amount', [0.9], null],
    ['45k', 'amount', [45000], null],
    ['3000K', 'amount', [3000], 'K'],
    ['½"', 'amount', [0.5], 'in'],
    ['1-1/4"', 'amount', [1.25], 'in'],
    ['1½”', 'amount', [1.5], 'in'],
    ['inch and a half', 'amount', [1.5], 'in'],
    ['five eighths', 'amount', [0.625], null],
    ['five quarter', 'amount', [1.25], null],
    ['two and a half hours', 'amount', [2.5], 'hr'],
    ['three quarters of an hour', 'amount', [0.75], 'hr'],
    ['1 hr 15 min', 'amount', [1.25], 'hr'],
    ['5 more hrs', 'amount', [5], 'hr'],
    [`6' 8"`, 'amount', [6.667], 'ft'],
    ['six foot eight', 'amount', [6.667], 'ft'],
    ['20A', 'amount', [20], 'A'],
    ['7,5 m2', 'amount', [7.5], 'm²'],
    ['1,200.5 kg', 'amount', [1200.5], 'kg'],
    ['1.200,5 kg', 'amount', [1200.5], 'kg'],
    ['１２ ft', 'amount', [12], 'ft'],
    ['half a dozen', 'amount', [6], null],
    ['a pair', 'amount', [2], null],
    ['a couple of days', 'amount', [2], 'day'],
    ['three (3)', 'amount', [3], null],
    ['2x4', 'size', [2, 4], null],
    ['two by four', 'size', [2, 4], null],
    ['to by for', 'size', [2, 4], null],
    ['600 × 1400 mm', 'size', [600, 1400], 'mm'],
    ['12/2', 'size', [12, 2], null],
    ['twelve two', 'size', [12, 2], null],
    ['three to four days', 'range', [3, 4], 'day'],
    ['5–7 business days', 'range', [5, 7], 'day'],
    ['2:30 p.m', 'time', [2.5], 'pm'],
    ['14:30', 'time', [2.5], 'pm'],
    ['quarter past nine', 'time', [9.25], null],
    ['March 18th', 'date', [3, 18], null],
    ['third of May', 'date', [5, 3], null],
    ['twenty first', 'ordinal', [21], null],
    ['$1.2k', 'price', [1200], null],
    ['€45 a metre', 'price', [45], null],
    ['four fifty bucks', 'price', [450], null],
    ['60 an hour', 'price', [60], null],
    ['a grand', 'price', [1000], null],
  ])('%s', (text, kind, values, unit) => {
    expect(valuesIn(text)).toEqual([values]);
    expect(readQuantities(text)).toMatchObject([
      { kind, unit, start: 0, end: text.length },
    ]);
  });
});

test.each([
  ['#10 screws and R-13 batts', [[10], [13]]],
  ['two twenty amp breakers', [[2], [20]]],
  ['two four by four posts', [[2], [4, 4]]],
  ['twenty four-inch lights', [[20], [4]]],
  ['40 ft 2 inch pipe', [[40], [2]]],
  ['ten feet and a half inch valve', [[10], [0.5]]],
  ['units 22,24,26', [[22], [24], [26]]],
  ['add for outlets about to hours', [[4], [2]]],
  ['9am-1pm', [[9], [1]]],
])('%s holds several', (text, values) => {
  expect(valuesIn(text)).toEqual(values);
});

test.each([
  'the one by the door',
  'the big antique one',
  'quarter round in the half bath',
  'give me a second',
  'call first',
  'no one is home',
  'leaking for days',
  'going to need a pump',
  '1. Sand.\n2. Paint.',
  '',
])('%j holds none', text => {
  expect(readQuantities(text)).toEqual([]);
});

test('marks what the speaker took back', () => {
  expect(readQuantities('three, no wait, four')).toMatchObject([
    { values: [3], retracted: true },
    { values: [4], retracted: false },
  ]);
});

describe('any number reads the same however it is put', () => {
  const style = fc.record({ and: fc.boolean(), hyphen: fc.boolean() });
  const lead = fc.constantFrom(
    '',
    'at ',
    'the ',
    'no ',
    'all in ',
    'and ',
    'run ',
  );

  test('whole numbers', () => {
    const whole = fc.oneof(
      ...[20, 2000, 999_999].map(max => fc.integer({ min: 1, max })),
    );
    fc.assert(
      fc.property(whole, style, lead, (number, how, before) => {
        for (const text of [
          spoken(number, how),
          spoken(number).toUpperCase(),
          number,
          number.toLocaleString('en-US'),
        ]) {
          expect(valuesIn(`${before}${text} feet`)).toEqual([[number]]);
        }
      }),
      SEEDED,
    );
  });

  test('decimals', () => {
    fc.assert(
      fc.property(
        fc.nat(30),
        fc.integer({ min: 1, max: 9 }),
        lead,
        (whole, tenths, before) => {
          for (const text of [
            `${whole}.${tenths}`,
            `${whole},${tenths}`,
            `${spoken(whole)} point ${spoken(tenths)}`,
          ]) {
            expect(valuesIn(`${before}${text} metres`)).toEqual([
              [Number(`${whole}.${tenths}`)],
            ]);
          }
        },
      ),
      SEEDED,
    );
  });

  test('mixed fractions', () => {
    const fraction = fc.constantFrom(
      [0.5, '1/2', '½', 'a half'],
      [0.5, '1/2', '½', 'one-half'],
      [0.75, '3/4', '¾', 'three quarters'],
      [0.125, '1/8', '⅛', 'an eighth'],
      [0.625, '5/8', '⅝', 'five eighths'],
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 120 }),
        fraction,
        (whole, [value, slashed, glyph, words]) => {
          for (const text of [
            `${whole} ${slashed}`,
            `${whole}-${slashed}`,
            `${whole}${glyph}`,
            `${spoken(whole)} and ${words}`,
          ]) {
            expect(valuesIn(`${text} inches`)).toEqual([[whole + value]]);
          }
        },
      ),
      SEEDED,
    );
  });
});
