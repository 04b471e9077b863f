import { checkMoney, suggestLines } from '@sayslip/core';
import { wordsAt } from './support';

const offered = note =>
  suggestLines(note).map(({ span, ...line }) => ({
    words: wordsAt(note, span),
    ...line,
  }));

describe('suggestLines', () => {
  test('offers the work in a note, and not its distance or rate', () => {
    expect(
      offered(
        'three outlets moved up six inches kitchen only about two and a half hours told her 60 an hour',
      ),
    ).toEqual([
      {
        kind: 'material',
        words: 'three outlets',
        description: 'outlets',
        quantity: '3',
        unit: 'ea',
      },
      {
        kind: 'labor',
        words: 'two and a half hours',
        hours: ['2.5'],
        crew: null,
      },
    ]);
  });

  test.each([
    ['add 90 minutes', '90 minutes', ['1.5']],
    ['20 min', '20 min', ['0.33']],
    ['3 to 4 hours', '3 to 4 hours', ['4']],
    ['two, no wait, three hours', 'three hours', ['3']],
    ['tear off 6 hours', '6 hours', ['6']],
    ['45 minutes to an hour', 'an hour', ['1']],
    ['50 hours', '50 hours', ['24', '24', '2']],
    ['2 guys, 16 man hours', '16 man hours', ['16']],
  ])('labor in %j', (note, words, hours) => {
    expect(offered(note)).toEqual([
      { kind: 'labor', words, hours, crew: null },
    ]);
  });

  test.each([
    ['2 guys 3 hours each', 2, '3', '6', ['6']],
    ['two of us for 4 hrs', 2, '4', '8', ['8']],
    ['me and my helper 90 minutes', 2, '1.5', '3', ['3']],
    ['me and Luis 3 hours each', 2, '3', '6', ['6']],
    ['crew of 4 for 8 hours', 4, '8', '32', ['24', '8']],
    ['5 hours with three men', 3, '5', '15', ['15']],
    ['3 hrs x 2 techs', 2, '3', '6', ['6']],
  ])('a crew in %j', (note, people, hoursEach, totalHours, hours) => {
    expect(offered(note)).toEqual([
      {
        kind: 'labor',
        words: note,
        hours,
        crew: { people, hoursEach, totalHours },
      },
    ]);
  });

  test.each([
    ['50 ft 12/2', '50', 'ft', '12/2'],
    ['12 ft of 1/2 pex', '12', 'ft', '1/2 pex'],
    ['two 8 ft rods', '2', 'ea', '8 ft rods'],
    ['two twenty amp breakers', '2', 'ea', 'twenty amp breakers'],
    ['4 x 20A breakers', '4', 'ea', '20A breakers'],
    ['six 2x4s', '6', 'ea', '2x4s'],
    ['ten bags postcrete', '10', 'bag', 'postcrete'],
    ['7,5 m2 of porcelain', '7.5', 'm²', 'porcelain'],
    ['a dozen sleeve anchors', '12', 'ea', 'sleeve anchors'],
    ['6 more cat6 drops', '6', 'ea', 'cat6 drops'],
    ['25m of 2.5mm T&E', '25', 'm', '2.5mm T&E'],
    ['25m of 2.5mm T & E', '25', 'm', '2.5mm T & E'],
    ['25m of 2.5mm T and E', '25', 'm', '2.5mm T and E'],
    ['four more can lights', '4', 'ea', 'can lights'],
    ['LED tape 16 ft 3000K', '16', 'ft', 'LED tape 3000K'],
    ['one dimmer', '1', 'ea', 'dimmer'],
  ])('material in %j', (note, quantity, unit, description) => {
    expect(offered(note)).toEqual([
      { kind: 'material', words: note, quantity, unit, description },
    ]);
  });

  test.each([
    ['told her 650 flat', '650'],
    ['said $175 he said fine', '$175'],
    ['I told them four fifty', 'four fifty'],
  ])('a flat price in %j', (note, words) => {
    expect(offered(note)).toEqual([{ kind: 'flatPrice', words }]);
  });

  test.each([
    'up six inches',
    'move it 3 feet left',
    'rods 6 ft apart',
    'foyer is 18 ft',
    'a 50 gallon heater',
    'swap in 50 gallon heater',
    'new 6 foot gate',
    'there at 2pm on the 14th',
    'unit 12 needs it',
    'tenant in 212 called back',
    'leave 24 hrs before top coat',
    'let it dry 4 hours',
    'water will be off for 2 hours',
    'a 30 min timer',
    'a 1 hour fire door',
    'ninety a sheet',
    '$12 each',
    'three days',
    'he needs two hundred so a full upgrade',
    'unit is from 2009 R22',
    'it has to stay open six hours each time',
    'it has to stay open like six hours each time',
    'not to exceed 600',
    '$600 tops',
    'been out 3 times',
  ])('nothing in %j', note => {
    expect(offered(note)).toEqual([]);
  });
});

describe('checkMoney', () => {
  const ticket = {
    roughNote: '',
    scope: '',
    laborLines: [
      { hours: '2.5', rate: '60' },
      { hours: '3.5', rate: '40' },
    ],
    materialLines: [
      { quantity: '20', unitPrice: '4.5' },
      { quantity: '1', unitPrice: '120' },
    ],
    taxPercent: '10',
    noCharge: false,
  };

  test.each([
    ['a rate', '60 an hour'],
    ['a unit price', 'four fifty a foot'],
    ['a line total', '$150'],
    ['the labor', 'told her 290'],
    ['the materials', '210 in parts'],
    ['the subtotal', 'five hundred plus tax'],
    ['the total', 'quoted five fifty'],
    ['a range', 'told him 520 to 560'],
    ['a spoken range', 'told him five to six hundred'],
    ['the corrected price', 'told him 999, no wait, 550'],
  ])('a named price is matched by %s', (_, roughNote) => {
    expect(checkMoney({ ...ticket, roughNote })).toEqual([]);
  });

  test.each([
    ['told her 650', '650'],
    ['2 hours, 95 an hour', '95 an hour'],
    ['told him seven to eight hundred', 'seven to eight hundred'],
  ])('%j names a price that nothing matches', (roughNote, said) => {
    expect(checkMoney({ ...ticket, roughNote })).toEqual([
      { kind: 'price', said },
    ]);
  });

  test.each([
    'Replace the valve.',
    'Labor: six hours.',
    'Two workers for 3 hours each.',
    'Demolition takes 2 hours and framing 4 hours.',
    'Two workers for 3 hours each, 6 hours in total.',
    'Allow 6 hours. The 6 hours include cleanup.',
    'Allow 5 to 7 hours.',
    'Up to 8 hours.',
    'At least 4 hours.',
    'Labor is 6 hours. Keep the tub dry for 24 hours.',
    'Allow 3 hours a day for two days.',
  ])('the lines agree with %j', scope => {
    expect(checkMoney({ ...ticket, scope })).toEqual([]);
  });

  test.each([
    ['About two and a half hours of labor.', '2.5'],
    ['A two-person crew will need 6 hours.', '12'],
    ['Allow 3 to 4 hours.', '4'],
    ['Up to 5 hours.', '5'],
    ['At least 7 hours.', '7'],
  ])('the lines differ from %j', (scope, scopeHours) => {
    expect(checkMoney({ ...ticket, scope })).toEqual([
      { kind: 'hours', scopeHours, lineHours: '6' },
    ]);
  });

  test('minutes agree with their rounded hours, and blank amounts count as nothing', () => {
    const laborLines = [
      { hours: '0.33', rate: '' },
      { hours: '', rate: '' },
    ];
    expect(
      checkMoney({ ...ticket, scope: 'Allow 20 minutes.', laborLines }),
    ).toEqual([]);
  });

  test('a cap is warned of only when the total is over it', () => {
    const hints = roughNote => checkMoney({ ...ticket, roughNote });
    expect(hints('not to exceed 600')).toEqual([]);
    expect(hints('not to exceed 290')).toEqual([
      { kind: 'price', said: '290' },
    ]);
  });

  test('no charge matches no price, and bills no hours', () => {
    expect(
      checkMoney({
        ...ticket,
        noCharge: true,
        roughNote: '$150',
        scope: '2 hours.',
      }),
    ).toEqual([{ kind: 'price', said: '$150' }]);
  });
});
