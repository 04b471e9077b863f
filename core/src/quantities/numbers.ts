import { leansRight, readBelowHundred, readCardinal } from './cardinals';
import {
  isWhole,
  joined,
  lookUp,
  partOf,
  type Part,
  type Reader,
} from './figure';
import { readAddedFraction, readAndFraction, readFraction } from './fractions';
import { MULTIPLIERS, ORDINALS, SCALES, TENS } from './numberWords';
import { ahead, skip } from './phrases';
import type { Token } from './tokens';
import { readUnit } from './units';

const PAIR = { 2: 'a? couple|pair' };

/** A whole number, a fraction, both together, or a group such as "half a dozen". */
export const readNumber: Reader = from =>
  from.numeric ? (from.number ??= parseNumber(from)) : undefined;

const parseNumber: Reader = from => {
  const share = readFraction(from) ?? lookUp(from, PAIR);
  if (share) return multiplied(share, skipOfA(share.to));
  const whole = readCardinal(from);
  const added = whole && isWhole(whole) && readAddedFraction(whole.to);
  if (!added) return whole && multiplied(whole);
  const scale = lookUp(whole.to.prev, SCALES)?.value ?? 1;
  return multiplied(joined(whole, added, whole.value + added.value * scale));
};

const multiplied = (number: Part, at = number.to): Part => {
  const times = lookUp(at, MULTIPLIERS);
  if (!times) return number;
  const added = readAndFraction(times.to);
  const value = number.value + (added?.value ?? 0);
  return joined(number, added ?? times, value * times.value);
};

/** Steps over the middle of "three quarters of an hour" or "a couple of days". */
export const skipOfA = (token: Token): Token => skip(token, 'of, of? a|an');

/** A number said in pieces: "one twenty", "three oh six", "nineteen forty eight", "eight one one". */
export const readPieces: Reader = from => {
  const head = readBelowHundred(from);
  const tail = head && readBelowHundred(skip(head.to, 'oh|o'));
  if (!tail || !head.value || readFraction(from)) return;
  const hundreds = head.value * 100;
  const whole = joined(head, tail, hundreds + tail.value);
  if (tail.from !== head.to) return tail.value < 10 ? whole : undefined;
  if (tail.value > 9)
    return leansRight(head.to) || ahead(tail.to, MULTIPLIERS)
      ? undefined
      : whole;
  const third = readBelowHundred(tail.to);
  if (
    third &&
    head.value < 10 &&
    third.value < 10 &&
    !readFraction(tail.to) &&
    !readUnit(third.to)
  )
    return joined(head, third, hundreds + tail.value * 10 + third.value);
};

export const readAnyNumber: Reader = from =>
  readPieces(from) ?? readNumber(from);

export const readOrdinal: Reader = from => {
  if (+from.text) {
    const ending = ahead(from.next, '^st|nd|rd|th');
    return ending && partOf(+from.text, from, ending.to);
  }
  const tens = lookUp(from, TENS) ?? partOf(0, from, from);
  const last = lookUp(tens.to, ORDINALS);
  if (last && !readFraction(from))
    return joined(tens, last, tens.value + last.value);
};
