import { afterAnd, readBelowHundred, readPlain } from './cardinals';
import { lookUp, partOf, type Part, type Reader } from './figure';
import { DENOMINATORS } from './numberWords';
import { ahead, skip } from './phrases';
import type { Token } from './tokens';

const NAMED_AFTER_A_FRACTION = `
quarter|half round+|turn|sawn|bend+|moon|lap
half bath+|bathroom|wall+|way|hot|landing|lite|glazed|term|switched|height`;

// "A third coat" is an ordinal, and "a third of the wall" a fraction.
const NO_ORDINAL = `
!third|*th
* of|inch|horse|horsepower|hp|full
!the _ eighth|sixteenth !floor
and a|an _ * !WORD`;

/** "¾", "3/4", "three quarters", "an eighth", "half". */
export const readFraction: Reader = from =>
  readWritten(from) ?? readSpoken(from);

const readWritten: Reader = from => {
  if (!from.digits) return;
  if (/[¼-¾⅐-⅞]/.test(from.text)) return readPlain(from);
  // Any other pair with a slash is a cable, a roof pitch, a rating or a date.
  const bottom = ahead(from.next, '[/ 2|3|4|5|6|8|10|16|32|64 th+?] !/');
  return bottom && fraction(+from.text, +from.next.next.text, from, bottom.to);
};

const readSpoken: Reader = from => {
  if (!from.next.numeric && !ahead(from, DENOMINATORS)) return;
  const top = (ahead(from, '3|5|7') ? readPlain : readBelowHundred)(from);
  const name = top?.to ?? skip(from, 'a|an');
  const bottom = lookUp(name, DENOMINATORS);
  if (
    bottom &&
    (bottom.value < 32 || (top && top.value % 2)) &&
    !ahead(name, NAMED_AFTER_A_FRACTION) &&
    (ahead(name, NO_ORDINAL) || (top && !ahead(bottom.to, 'floor')))
  )
    return fraction(top?.value ?? 1, bottom.value, from, bottom.to);
};

/** The "and a half" of "two and a half". "Two and half a day" is two things. */
export const readAndFraction: Reader = from =>
  afterAnd(from) === from || ahead(from.next, 'half a|an')
    ? undefined
    : readFraction(from.next);

/** What follows the whole in "1-1/4", "2½" and "two and a half". */
export const readAddedFraction: Reader = from =>
  readWritten(from) ??
  (from.next.numeric
    ? (readAndFraction(from) ?? readWritten(skip(from, '^-')))
    : undefined);

/** Five-quarter decking is the one top-heavy fraction that the trades use. */
const fraction = (
  top: number,
  bottom: number,
  from: Token,
  to: Token,
): Part | undefined =>
  top < bottom || (top === 5 && bottom === 4)
    ? partOf(top / bottom, from, to)
    : undefined;
