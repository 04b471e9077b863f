import {
  amountSchema,
  formatMoney,
  lineTotal,
  readAmount,
  ticketTotals,
} from '@sayslip/core';
import fc from 'fast-check';
import { draftTicket, laborLine, materialLine } from '../support/tickets';

const decimal = hundredths =>
  `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
const divideHalfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
const upTo = max => fc.oneof(fc.bigInt(0n, 999n), fc.bigInt(0n, max));

describe('totals', () => {
  test('2.5 h at 60 and 3 × 4.99, with 8% tax', () => {
    expect(ticketTotals(draftTicket())).toMatchObject({
      subtotal: '164.97',
      tax: '13.20',
      total: '178.17',
    });
  });

  test('0.5 × 8.03 rounds up, where floating point rounds down', () => {
    expect(
      lineTotal(materialLine({ quantity: '0.5', unitPrice: '8.03' })),
    ).toBe('4.02');
  });

  test('"no charge" costs nothing, whatever lines the draft still holds', () => {
    expect(ticketTotals(draftTicket({ noCharge: true })).total).toBe('0.00');
  });

  test('agree with integer arithmetic', () => {
    const lines = most =>
      fc.array(fc.tuple(upTo(most), upTo(999_999_999n)), { maxLength: 20 });
    fc.assert(
      fc.property(
        lines(2400n),
        lines(999_999_999n),
        upTo(10_000n),
        (labor, materials, tax) => {
          const subtotal = [...labor, ...materials].reduce(
            (sum, [count, price]) => sum + divideHalfUp(count * price, 100n),
            0n,
          );
          const total = divideHalfUp(subtotal * (10_000n + tax), 10_000n);
          const totals = ticketTotals({
            laborLines: labor.map(([hours, rate]) =>
              laborLine({ hours: decimal(hours), rate: decimal(rate) }),
            ),
            materialLines: materials.map(([count, price]) =>
              materialLine({
                quantity: decimal(count),
                unitPrice: decimal(price),
              }),
            ),
            taxPercent: decimal(tax),
          });
          expect(totals).toMatchObject({
            subtotal: decimal(subtotal),
            tax: decimal(total - subtotal),
            total: decimal(total),
          });
        },
      ),
      { seed: 5, numRuns: 1000 },
    );
  });
});

test.each([
  ['1234567.5', 'USD', '$1,234,567.50'],
  ['0', 'GBP', '£0.00'],
  ['999.99', 'EUR', '€999.99'],
  ['1000', 'AED', 'AED 1,000.00'],
])('%s in %s is written %s', (amount, currency, written) => {
  expect(formatMoney(amount, currency)).toBe(written);
});

describe('reading a typed number', () => {
  test.each([
    ['2,5', 'hours', '2.5'],
    ['.5', 'hours', '0.5'],
    ['2.', 'hours', '2'],
    ['2.5 hrs', 'hours', '2.5'],
    ['1½', 'hours', '1.5'],
    ['1 1/4', 'hours', '1.25'],
    ['24', 'hours', '24'],
    ['$60', 'money', '60'],
    [' $ 60/hr ', 'money', '60'],
    ['1,250.00', 'money', '1250'],
    ['$1,250', 'money', '1250'],
    ['1.250,50 €', 'money', '1250.5'],
    ['1\u202f250,5', 'money', '1250.5'],
    ['1,250,000', 'money', '1250000'],
    ['007', 'quantity', '7'],
    ['１２', 'quantity', '12'],
    ['٢٫٥', 'quantity', '2.5'],
    ['8.25%', 'percent', '8.25'],
    ['  ', 'percent', ''],
  ])('%j as %s is %j', (typed, kind, value) => {
    expect(readAmount(typed, kind)).toEqual({ value });
  });

  test.each([
    ['8.875', 'percent', 'tooManyDecimals'],
    ['0,125', 'quantity', 'tooManyDecimals'],
    ['1/3', 'hours', 'tooManyDecimals'],
    ['1,250', 'money', 'ambiguous'],
    ['1.250', 'money', 'ambiguous'],
    ['-5', 'money', 'negative'],
    ['24.01', 'hours', 'tooManyHours'],
    ['101', 'percent', 'percentTooLarge'],
    ['10000000', 'money', 'tooLarge'],
    ...[
      '2:30',
      '1e3',
      '0x10',
      '1.2.3',
      '1,2,3',
      '2 5',
      '3-4',
      '12/2',
      '1/0',
      '10²',
      'abc',
      '60k',
      '5%',
    ].map(typed => [typed, 'money', 'notANumber']),
  ])('%j as %s is refused: %s', (typed, kind, problem) => {
    expect(readAmount(typed, kind)).toEqual({ problem });
  });

  test('whatever is accepted is valid on the wire, and reads back the same', () => {
    const typing = fc.string({
      unit: fc.constantFrom(...'0123456789.,$ /½-h%'),
      maxLength: 10,
    });
    fc.assert(
      fc.property(
        typing,
        fc.constantFrom('money', 'quantity', 'hours', 'percent'),
        (typed, kind) => {
          const { value } = readAmount(typed, kind);
          fc.pre(value !== undefined);
          expect(amountSchema(kind).parse(value)).toBe(value);
          expect(readAmount(value, kind)).toEqual({ value });
        },
      ),
      { seed: 5, numRuns: 1000 },
    );
  });
});
