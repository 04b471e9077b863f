import {
  isOh,
  leansRight,
  readBelowHundred,
  readCardinal,
  type Cardinal,
} from './cardinals';
import { readAddedFraction, readFraction } from './fractions';
import { ORDINALS, SCALES, SMALL, TENS } from './numberWords';
import { phraseList } from './phrases';
import { isArticle, mayStartANumber, textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { numbered, wordSet } from './wordSet';

const MULTIPLIERS = new Map([
  ...SCALES,
  ['hundred', 100],
  ...numbered('dozen+|doz|dz', 12),
]);
const TWO = phraseList('a couple|pair, couple|pair');
const OF_A = phraseList('of a|an, a|an, of');
const ORDINAL_ENDINGS = wordSet('st nd rd th');

/** A whole number, a fraction, both together, or a group such as "half a dozen". */
export function readNumber(tokens: Tokens, at: number): Cardinal | null {
  if (!mayStartANumber(tokens, at)) return null;
  const part = readFraction(tokens, at) ?? readGroup(tokens, at);
  if (part) return multiplied(part, tokens, skipOfA(tokens, part.to));
  const whole = readCardinal(tokens, at);
  if (!whole) return null;
  const added =
    Number.isInteger(whole.value) && readAddedFraction(tokens, whole.to);
  const scale = SCALES.get(textAt(tokens, whole.to - 1)) ?? 1;
  const number = added
    ? { value: whole.value + added.value * scale, to: added.to }
    : whole;
  return multiplied(number, tokens, number.to);
}

function readGroup(tokens: Tokens, at: number): Cardinal | null {
  const two = TWO.at(tokens, at);
  if (two) return { value: 2, to: two.to };
  const to = isArticle(textAt(tokens, at)) ? at + 1 : at;
  return textAt(tokens, to) === 'dozen' ? { value: 1, to } : null;
}

function multiplied(number: Cardinal, tokens: Tokens, at: number): Cardinal {
  const times = MULTIPLIERS.get(textAt(tokens, at));
  if (!times) return number;
  const added =
    textAt(tokens, at + 1) === 'and' ? readAddedFraction(tokens, at + 1) : null;
  return {
    value: (number.value + (added?.value ?? 0)) * times,
    to: added?.to ?? at + 1,
  };
}

/** Steps over the middle of "three quarters of an hour" or "a couple of days". */
export const skipOfA = (tokens: Tokens, at: number): number =>
  OF_A.at(tokens, at)?.to ?? at;

/** A number said in two halves: "one twenty", "three oh six", "nineteen forty eight". */
export function readHalves(tokens: Tokens, at: number): Cardinal | null {
  const head =
    tokens[at + 1]?.numeric || isOh(tokens, at + 1)
      ? readBelowHundred(tokens, at)
      : null;
  if (!head?.value || readFraction(tokens, at)) return null;
  if (isOh(tokens, head.to)) {
    const digit = SMALL.get(textAt(tokens, head.to + 1)) ?? 10;
    return digit < 10
      ? { value: head.value * 100 + digit, to: head.to + 2 }
      : null;
  }
  const tail = readBelowHundred(tokens, head.to);
  const third =
    tail &&
    tail.value < 10 &&
    head.value < 10 &&
    readBelowHundred(tokens, tail.to);
  // Digit by digit: "eight one one".
  if (
    tail &&
    third &&
    third.value < 10 &&
    !readFraction(tokens, tail.to) &&
    !readUnit(tokens, third.to)
  ) {
    return {
      value: head.value * 100 + tail.value * 10 + third.value,
      to: third.to,
    };
  }
  if (!tail || tail.value < 10 || leansRight(tokens, head.to)) return null;
  return MULTIPLIERS.has(textAt(tokens, tail.to))
    ? null
    : { value: head.value * 100 + tail.value, to: tail.to };
}

export function readOrdinal(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (tokens[at]?.kind === 'digits') {
    const ordinal =
      tokens[at + 1]?.gap === 'none' &&
      ORDINAL_ENDINGS.has(textAt(tokens, at + 1));
    return ordinal && Number(word) > 0
      ? { value: Number(word), to: at + 2 }
      : null;
  }
  const tens = TENS.get(word) ?? 0;
  const last = tens ? at + 1 : at;
  const value = ORDINALS.get(textAt(tokens, last));
  return value && !readFraction(tokens, at)
    ? { value: tens + value, to: last + 1 }
    : null;
}
