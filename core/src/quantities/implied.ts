import { chain } from './chains';
import {
  amountOf,
  figureOf,
  joined,
  lookUp,
  partOf,
  unsureIf,
  type Figure,
  type Reader,
} from './figure';
import { readAndFraction } from './fractions';
import { measure, readLoneUnit } from './measures';
import { SOUNDALIKES } from './numberWords';
import { ahead, behind } from './phrases';
import { measures } from './units';

// After these words "to" and "for" make no sense as themselves.
const EXPECTS_A_NUMBER = `
HEDGE|another|take+|took|add~|need+|want+|install|replace|swap|hang
use~|the|those|these|all|with|of|at|in|on|for|to|plus|only|just|theres|found|got|thats|its
figure|least|than`;

/** Words that can stand for a number without being one. */
export const IMPLIED = {
  0.25: 'quarter',
  0.5: 'half',
  1: 'single|once|ones|a|an|another, [all] day, [the whole|entire] day',
  2: 'both|double|doubled|dual|twin|twice|either, me|myself and|&|+|plus, and me|myself',
  3: 'triple|treble|trio',
  4: 'quad',
};
const SECOND = 'another coat|trip|visit|layer|pass, extra coat|trip';

/** A number that dictation wrote as another word: "add for outlets", "to by for". */
export const readSoundalike: Reader<Figure> = from => {
  const { next } = from;
  const number = lookUp(from, SOUNDALIKES);
  if (!number || ahead(next, 'VERB') || readLoneUnit(next)) return;
  const added = readAndFraction(next);
  const part = measure(
    added ? joined(number, added, number.value + added.value) : number,
  );
  const size = ahead(part.to, 'by') && chain(part);
  if (size?.kind === 'size') return size;

  const expected =
    behind(from, EXPECTS_A_NUMBER) ??
    ahead(from, 'PLURAL and _ to, so|PAUSE _ to');
  const counts = ahead(
    next,
    'more|new|extra|additional? PLURAL|of|inch|foot|gallon|ton|hour',
  );
  // "Leaking for days" and "switch to sheets" are plain English, but "to hours" is not.
  const plainEnglish =
    !part.unit ||
    measures(part.unit, from.text === 'for' ? 'pack time' : 'pack');
  const sure = added || (counts && (expected || !plainEnglish));
  if (sure || expected || ahead(next, 'WORD|DIGITS|of|in|on|for|at|by|per'))
    return unsureIf(!sure, amountOf(part));
};

/** A number that a word only implies: "both", "a bag", "quarter turn". */
export const readImplied: Reader<Figure> = from => {
  const second = ahead(from, SECOND);
  if (second)
    return unsureIf(second, figureOf('ordinal', partOf(2, from, second.to)));
  const number = lookUp(from, IMPLIED);
  const part = number && measure(number);
  if (part && (part.unit || !ahead(from, 'a|an|another')))
    return unsureIf(!ahead(from, 'single coat'), amountOf(part));
};
