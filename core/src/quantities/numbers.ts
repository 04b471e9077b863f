import {
  isOh,
  leansRight,
  readBelowHundred,
  readCardinal,
  type Cardinal,
} from './cardinals';
import { isArticle, readAddedFraction, readFraction } from './fractions';
import { ORDINALS, SCALES, SMALL, TENS } from './numberWords';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { numbered, wordSet } from './wordSet';

const MULTIPLIERS = new Map([
  ...SCALES,
  ['hundred', 100],
  ...numbered('dozen|dozens|doz|dz', 12),
]);
const TWO = phraseList('a couple|pair, couple|pair|coupla');
const OF_A = phraseList('of a|an, a|an, of');
const ORDINAL_ENDINGS = wordSet('st nd rd th');

/** A whole number, a fraction, both together, or a group such as "half a dozen". */
export function readNumber(tokens: Tokens, at: number): Cardinal | null {
  const part = readFraction(tokens, at) ?? readGroup(tokens, at);
  if (part) return multiplied(part, tokens, skipOfA(tokens, part.next));
  const whole = readCardinal(tokens, at);
  if (!whole) return null;
  const added =
    Number.isInteger(whole.value) && readAddedFraction(tokens, whole.next);
  const scale = SCALES.get(textAt(tokens, whole.next - 1)) ?? 1;
  const number = added
    ? { value: whole.value + added.value * scale, next: added.next }
    : whole;
  return multiplied(number, tokens, number.next);
}

function readGroup(tokens: Tokens, at: number): Cardinal | null {
  const two = TWO.at(tokens, at);
  if (two) return { value: 2, next: two.next };
  const next = isArticle(textAt(tokens, at)) ? at + 1 : at;
  return textAt(tokens, next) === 'dozen' ? { value: 1, next } : null;
}

function multiplied(number: Cardinal, tokens: Tokens, at: number): Cardinal {
  const times = MULTIPLIERS.get(textAt(tokens, at));
  if (!times) return number;
  const added =
    textAt(tokens, at + 1) === 'and' ? readAddedFraction(tokens, at + 1) : null;
  return {
    value: (number.value + (added?.value ?? 0)) * times,
    next: added?.next ?? at + 1,
  };
}

/** Steps over the middle of "three quarters of an hour" or "a couple of days". */
export function skipOfA(tokens: Tokens, at: number): number {
  return OF_A.at(tokens, at)?.next ?? at;
}

/** A number said in two halves: "one twenty", "three oh six", "nineteen forty eight". */
export function readHalves(tokens: Tokens, at: number): Cardinal | null {
  const head = readBelowHundred(tokens, at);
  if (!head?.value || readFraction(tokens, at)) return null;
  if (isOh(tokens, head.next)) {
    const digit = SMALL.get(textAt(tokens, head.next + 1)) ?? 10;
    return digit < 10
      ? { value: head.value * 100 + digit, next: head.next + 2 }
      : null;
  }
  const tail = readBelowHundred(tokens, head.next);
  const third =
    tail &&
    tail.value < 10 &&
    head.value < 10 &&
    readBelowHundred(tokens, tail.next);
  // Digit by digit: "eight one one".
  if (
    tail &&
    third &&
    third.value < 10 &&
    !readFraction(tokens, tail.next) &&
    !readUnit(tokens, third.next)
  ) {
    return {
      value: head.value * 100 + tail.value * 10 + third.value,
      next: third.next,
    };
  }
  if (!tail || tail.value < 10 || leansRight(tokens, head.next)) return null;
  return MULTIPLIERS.has(textAt(tokens, tail.next))
    ? null
    : { value: head.value * 100 + tail.value, next: tail.next };
}

export function readOrdinal(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (tokens[at]?.kind === 'digits') {
    const ordinal =
      tokens[at + 1]?.gap === 'none' &&
      ORDINAL_ENDINGS.has(textAt(tokens, at + 1));
    return ordinal && Number(word) > 0
      ? { value: Number(word), next: at + 2 }
      : null;
  }
  const tens = TENS.get(word) ?? 0;
  const last = tens ? at + 1 : at;
  const value = ORDINALS.get(textAt(tokens, last));
  return value && !readFraction(tokens, at)
    ? { value: tens + value, next: last + 1 }
    : null;
}
