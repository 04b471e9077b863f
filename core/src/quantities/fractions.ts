import {
  afterAnd,
  readBelowHundred,
  readCardinal,
  type Cardinal,
} from './cardinals';
import { DENOMINATORS } from './numberWords';
import { phraseList } from './phrases';
import { hasAt, isArticle, textAt, type Tokens } from './tokens';
import { isContentWord } from './wordClasses';
import { isOneOf } from './wordSet';

// Any other pair with a slash is a cable, a roof pitch, a rating or a date.
const WRITTEN_DENOMINATORS = new Set([2, 3, 4, 5, 6, 8, 10, 16, 32, 64]);

export const NAMED_AFTER_A_FRACTION = phraseList(`
  quarter|half round+|turn|sawn|bend+|moon|lap,
  half bath+|bathroom|wall+|way|hot|landing|lite|glazed|term|switched|height`);

/** "¾", "3/4", "three quarters", "an eighth", "half". */
export const readFraction = (tokens: Tokens, at: number): Cardinal | null =>
  readWritten(tokens, at) ?? readSpoken(tokens, at);

function readWritten(tokens: Tokens, at: number): Cardinal | null {
  if (tokens[at]?.kind !== 'digits') return null;
  if (/[¼-¾⅐-⅞]/.test(textAt(tokens, at))) return readCardinal(tokens, at);
  if (textAt(tokens, at + 1) !== '/' || textAt(tokens, at + 3) === '/')
    return null;
  const top = Number(textAt(tokens, at));
  const bottom = Number(textAt(tokens, at + 2));
  if (!(isFraction(top, bottom) && WRITTEN_DENOMINATORS.has(bottom)))
    return null;
  return {
    value: top / bottom,
    to: at + (/^ths?$/.test(textAt(tokens, at + 3)) ? 4 : 3),
  };
}

function readSpoken(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (!DENOMINATORS.has(word) && !tokens[at + 1]?.numeric) return null;
  const top = readNumerator(tokens, at) ?? { value: 1, to: at };
  const name = textAt(tokens, top.to);
  if (
    top.to > at &&
    top.value % 2 === 1 &&
    top.value < 32 &&
    name === 'thirty' &&
    textAt(tokens, top.to + 1) === 'seconds'
  )
    return { value: top.value / 32, to: top.to + 2 };
  const bottom = DENOMINATORS.get(name);
  if (
    !bottom ||
    !isFraction(top.value, bottom) ||
    NAMED_AFTER_A_FRACTION.at(tokens, top.to)
  )
    return null;
  // "A third coat" is an ordinal, and "a third of the wall" a fraction.
  const couldBeOrdinal = name === 'third' || name.endsWith('th');
  const measures = hasAt(
    tokens,
    top.to + 1,
    'of inch horse horsepower hp full',
  );
  const counted =
    top.to > at && !isArticle(word) && textAt(tokens, top.to + 1) !== 'floor';
  const added =
    isArticle(word) &&
    (bottom === 8 ||
      bottom === 16 ||
      (!isContentWord(tokens, top.to + 1) && textAt(tokens, at - 1) === 'and'));
  return !couldBeOrdinal || measures || counted || added
    ? { value: top.value / bottom, to: top.to + 1 }
    : null;
}

function readNumerator(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (isArticle(word)) return { value: 1, to: at + 1 };
  if (isOneOf(word, '3 5 7')) return { value: Number(word), to: at + 1 };
  return readBelowHundred(tokens, at);
}

/** What follows the whole in "1-1/4", "2½" and "two and a half". */
export function readAddedFraction(tokens: Tokens, at: number): Cardinal | null {
  if (afterAnd(tokens, at) > at) {
    const fraction = readFraction(tokens, at + 1);
    // "Two and half a day" is two things.
    const startsAnother =
      textAt(tokens, at + 1) === 'half' && isArticle(textAt(tokens, at + 2));
    return startsAnother ? null : fraction;
  }
  const hyphen = textAt(tokens, at) === '-' && tokens[at]?.gap === 'none';
  return readWritten(tokens, hyphen ? at + 1 : at);
}

/** Five-quarter decking is the one top-heavy fraction that the trades use. */
const isFraction = (top: number, bottom: number): boolean =>
  top < bottom || (top === 5 && bottom === 4);
