import { numbered, wordList } from './wordSet';

export const SMALL = new Map(
  numbered(
    `zero|nought|naught one two+ three+ four+ five+ six+
     seven+ eight+ nine ten+ eleven twelve+ thirteen fourteen+
     fifteen+ sixteen+ seventeen eighteen nineteen`,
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
    `half|halves third+ quarter+|fourth+ fifth+ sixth+
     seventh+ eighth+|eights ninth+ tenth+`,
    2,
  ),
  ...numbered('sixteenth+', 16),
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

export const NUMBER_WORDS = new Set([
  ...[SMALL, TENS, SCALES, ORDINALS, DENOMINATORS].flatMap(table => [
    ...table.keys(),
  ]),
  ...wordList(
    'hundred point dozen couple pair noon midday midnight fiver tenner grand buck dollar',
  ),
]);
