import { chain } from './chains';
import { figureOf, type Figure } from './figure';
import {
  isArticle,
  NAMED_AFTER_A_FRACTION,
  readAddedFraction,
} from './fractions';
import { measure } from './measures';
import { DENOMINATORS, IMPLIED_NUMBERS, SOUNDALIKES } from './numberWords';
import { textAt, type Tokens } from './tokens';
import { dimensionOf } from './units';
import { isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';

// After these words "to" and "for" make no sense as themselves.
const EXPECTS_A_NUMBER = wordSet(`
  about around like roughly maybe another take takes took add adding need needs want wants
  install replace swap hang use used the those these all with of at in on for to plus only
  just thats its figure probably least than`);
const QUALIFIERS = wordSet('more new extra additional');

/** A number that dictation wrote as another word: "add for outlets", "to by for". */
export function readSoundalike(tokens: Tokens, first: number): Figure | null {
  const word = textAt(tokens, first);
  const value = SOUNDALIKES.get(word);
  if (!value) return null;
  const added =
    textAt(tokens, first + 1) === 'and'
      ? readAddedFraction(tokens, first + 1)
      : null;
  const part = measure(tokens, first, {
    value: value + (added?.value ?? 0),
    next: added?.next ?? first + 1,
  });
  const size = textAt(tokens, part.next) === 'by' && chain(tokens, part);
  if (size && size.kind === 'size') return size;

  const figure = figureOf('amount', [part]);
  const expected = EXPECTS_A_NUMBER.has(textAt(tokens, first - 1));
  const noun = textAt(
    tokens,
    first + (QUALIFIERS.has(textAt(tokens, first + 1)) ? 2 : 1),
  );
  // "Leaking for days" and "switch to sheets" are plain English, but "to hours" is not.
  const plainEnglish =
    dimensionOf(part.unit) === 'pack' ||
    (word === 'for' && dimensionOf(part.unit) === 'duration');
  const measured =
    part.unit !== null &&
    (isPlural(noun) || /^(inch|foot|gallon|ton|hour)$/.test(noun));
  if (
    added ||
    (measured && !plainEnglish) ||
    (expected && (measured || isPlural(noun)))
  )
    return figure;
  const mayCount =
    isContentWord(tokens, first + 1) ||
    tokens[first + 1]?.kind === 'digits' ||
    noun === 'of' ||
    expected;
  return mayCount ? { ...figure, tentative: true } : null;
}

/** A number that a word only implies: "both", "a bag", "quarter turn". */
export function readImplied(tokens: Tokens, first: number): Figure | null {
  const word = textAt(tokens, first);
  const one = isArticle(word) || word === 'another';
  const named =
    NAMED_AFTER_A_FRACTION.at(tokens, first) && DENOMINATORS.get(word);
  const value = one ? 1 : named ? 1 / named : IMPLIED_NUMBERS.get(word);
  if (!value) return null;
  const part = measure(tokens, first, { value, next: first + 1 });
  return one && !part.unit
    ? null
    : { ...figureOf('amount', [part]), tentative: true };
}
