import { openers } from './phrases';
import { numbered } from './words';

export const SMALL = numbered(
  `zero|nought|naught one two+ three+ four+ five+ six+ seven+ eight+ nine ten+
eleven twelve+ thirteen fourteen+ fifteen+ sixteen+ seventeen eighteen+ nineteen`,
  0,
);

export const TENS = numbered(
  `twenty+ thirty+ fourty|forty+ fifty+ sixty+
seventy+ eighty+ ninety+`,
  20,
  10,
);

export const SCALES = { 1e3: 'thousand', 1e6: 'million' };

export const MULTIPLIERS = { ...SCALES, 100: 'hundred', 12: 'dozen+|doz|dz' };

export const ORDINALS = {
  ...numbered(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`),
  ...numbered('twentieth thirtieth fortieth fiftieth', 20, 10),
};

export const DENOMINATORS = {
  ...numbered(
    'half|halves third+ quarter+|fourth+ fifth+ sixth+ seventh+ eighth+|eights ninth+ tenth+',
    2,
  ),
  16: 'sixteenth+',
  32: 'thirty seconds',
};

/** What dictation writes in place of a number. */
export const SOUNDALIKES = { 1: 'won', 2: 'to|too', 4: 'for|fore', 8: 'ate' };

export const NUMBER_WORDS = openers(
  SMALL,
  TENS,
  MULTIPLIERS,
  ORDINALS,
  DENOMINATORS,
  'point|couple|pair|noon|midday|midnight|fiver|tenner|grand|buck|dollar',
);
