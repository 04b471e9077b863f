import { numbered } from './wordSet';

export const SMALL = new Map(
  numbered(
    `zero|nought|naught one two|twos three|threes four|fours five|fives six|sixes
     seven|sevens eight|eights nine ten|tens eleven twelve|twelves thirteen fourteen|fourteens
     fifteen|fifteens sixteen|sixteens seventeen eighteen nineteen`,
    0,
  ),
);

export const TENS = new Map(
  numbered(
    `twenty|twenties thirty|thirties forty|fourty|forties fifty|fifties sixty|sixties
     seventy|seventies eighty|eighties ninety|nineties`,
    20,
    10,
  ),
);

export const SCALES = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
]);

export const ORDINALS = new Map([
  ...numbered(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
     thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`,
    1,
  ),
  ...numbered(
    'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth',
    20,
    10,
  ),
]);

export const DENOMINATORS = new Map([
  ...numbered(
    `half|halves third|thirds quarter|quarters|fourth|fourths fifth|fifths sixth|sixths
     seventh|sevenths eighth|eighths|eights ninth|ninths tenth|tenths`,
    2,
  ),
  ...numbered('sixteenth|sixteenths', 16),
]);

/** What dictation writes in place of a number. */
export const SOUNDALIKES = new Map([
  ['won', 1],
  ['to', 2],
  ['too', 2],
  ['for', 4],
  ['fore', 4],
  ['ate', 8],
]);

/** Words that can stand for a number without being one. */
export const IMPLIED_NUMBERS = new Map(
  numbered(
    'single|once|ones both|double|doubled|dual|twin|twice|either triple|treble|trio quad',
    1,
  ),
);
