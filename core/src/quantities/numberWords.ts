import { numbered } from './wordSet';

export const SMALL = new Map(
  numbered(
    `zero|nought|naught one two three four five six seven eight nine ten eleven twelve
     thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
    0,
  ),
);

export const TENS = new Map(
  numbered(
    'twenty thirty forty|fourty fifty sixty seventy eighty ninety',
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

/** The last word of "two by fours". */
export const PLURAL_NUMBERS = new Map(
  numbered(
    'twos threes fours fives sixes sevens eights nines tens elevens twelves',
    2,
  ),
);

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
    'single|once both|double|doubled|dual|twin|twice|either triple|treble|trio quad',
    1,
  ),
);
