import {
  afterAnd,
  readBelowHundred,
  readCardinal,
  type Cardinal,
} from './cardinals';
import { DENOMINATORS } from './numberWords';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { isContentWord } from './wordClasses';

// Any other pair with a slash is a cable, a roof pitch, a rating or a date.
const WRITTEN_DENOMINATORS = new Set([2, 3, 4, 5, 6, 8, 10, 16, 32, 64]);

export const NAMED_AFTER_A_FRACTION = phraseList(`
  quarter|half round|rounds|turn|sawn|bend|bends|moon|lap,
  half bath|baths|bathroom|wall|walls|way|hot|landing|lite|glazed|term|switched|height`);

export function isArticle(word: string): boolean {
  return word === 'a' || word === 'an';
}

/** "¾", "3/4", "three quarters", "an eighth", "half". */
export function readFraction(tokens: Tokens, at: number): Cardinal | null {
  return readWritten(tokens, at) ?? readSpoken(tokens, at);
}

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
    next: at + (/^ths?$/.test(textAt(tokens, at + 3)) ? 4 : 3),
  };
}

function readSpoken(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  const top = readNumerator(tokens, at) ?? { value: 1, next: at };
  const name = textAt(tokens, top.next);
  if (
    top.next > at &&
    top.value % 2 === 1 &&
    top.value < 32 &&
    name === 'thirty' &&
    textAt(tokens, top.next + 1) === 'seconds'
  )
    return { value: top.value / 32, next: top.next + 2 };
  const bottom = DENOMINATORS.get(name);
  if (
    !bottom ||
    !isFraction(top.value, bottom) ||
    NAMED_AFTER_A_FRACTION.at(tokens, top.next)
  )
    return null;
  // "A third coat" is an ordinal, and "a third of the wall" a fraction.
  const couldBeOrdinal = name === 'third' || name.endsWith('th');
  const measures = /^(of|inch|horse|horsepower|hp|full)$/.test(
    textAt(tokens, top.next + 1),
  );
  const counted =
    top.next > at &&
    !isArticle(word) &&
    textAt(tokens, top.next + 1) !== 'floor';
  const added =
    isArticle(word) &&
    (bottom === 8 ||
      bottom === 16 ||
      (!isContentWord(tokens, top.next + 1) &&
        textAt(tokens, at - 1) === 'and'));
  return !couldBeOrdinal || measures || counted || added
    ? { value: top.value / bottom, next: top.next + 1 }
    : null;
}

function readNumerator(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (isArticle(word)) return { value: 1, next: at + 1 };
  if (['3', '5', '7'].includes(word))
    return { value: Number(word), next: at + 1 };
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
function isFraction(top: number, bottom: number): boolean {
  return top < bottom || (top === 5 && bottom === 4);
}
