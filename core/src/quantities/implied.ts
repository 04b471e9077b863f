import { chain } from './chains';
import { figureOf, type Figure } from './figure';
import { NAMED_AFTER_A_FRACTION, readAddedFraction } from './fractions';
import { measure, readLoneUnit } from './measures';
import { DENOMINATORS, IMPLIED_NUMBERS, SOUNDALIKES } from './numberWords';
import { phraseTable } from './phrases';
import { hasAt, isArticle, textAt, type Tokens } from './tokens';
import { dimensionOf } from './units';
import { isContentWord, isPlural, WORK_VERBS } from './wordClasses';
import { isOneOf, wordSet } from './wordSet';

// After these words "to" and "for" make no sense as themselves.
const EXPECTS_A_NUMBER = wordSet(`
  about around like roughly maybe another take+ took add adding need+ want+ install replace swap
  hang use used the those these all with of at in on for to plus only just theres found got thats
  its figure probably least than`);
const IMPLIED_PHRASES = phraseTable({
  day: 'all day, the whole|entire day',
  second: 'another coat|trip|visit|layer|pass, extra coat|trip',
  pair: 'me|myself and|&|+|plus, and me|myself',
});
const IMPLIED_PARTS = {
  day: { value: 1, unit: 'day' },
  second: { value: 2, unit: null },
  pair: { value: 2, unit: null },
};
const QUALIFIERS = wordSet('more new extra additional');

/** A number that dictation wrote as another word: "add for outlets", "to by for". */
export function readSoundalike(tokens: Tokens, from: number): Figure | null {
  const word = textAt(tokens, from);
  const value = SOUNDALIKES.get(word);
  if (
    !value ||
    WORK_VERBS.has(textAt(tokens, from + 1)) ||
    readLoneUnit(tokens, from + 1)
  )
    return null;
  const added =
    textAt(tokens, from + 1) === 'and'
      ? readAddedFraction(tokens, from + 1)
      : null;
  const part = measure(tokens, from, {
    value: value + (added?.value ?? 0),
    to: added?.to ?? from + 1,
  });
  const size = textAt(tokens, part.to) === 'by' && chain(tokens, part);
  if (size && size.kind === 'size') return size;

  const figure = figureOf('amount', [part]);
  const expected = EXPECTS_A_NUMBER.has(textAt(tokens, from - 1));
  const noun = textAt(
    tokens,
    from + (QUALIFIERS.has(textAt(tokens, from + 1)) ? 2 : 1),
  );
  // "Leaking for days" and "switch to sheets" are plain English, but "to hours" is not.
  const plainEnglish =
    dimensionOf(part.unit) === 'pack' ||
    (word === 'for' && dimensionOf(part.unit) === 'duration');
  const measured =
    part.unit !== null &&
    (isPlural(noun) || isOneOf(noun, 'inch foot gallon ton hour'));
  if (
    added ||
    (measured && !plainEnglish) ||
    (expected && (measured || isPlural(noun)))
  )
    return figure;
  const mayCount =
    isContentWord(tokens, from + 1) ||
    tokens[from + 1]?.kind === 'digits' ||
    hasAt(tokens, from + 1, 'of in on for at by more per') ||
    expected;
  return mayCount ? { ...figure, tentative: true } : null;
}

/** A number that a word only implies: "both", "a bag", "quarter turn". */
export function readImplied(tokens: Tokens, from: number): Figure | null {
  const word = textAt(tokens, from);
  const phrase = IMPLIED_PHRASES.at(tokens, from);
  if (phrase)
    return {
      ...figureOf(phrase.tag === 'second' ? 'ordinal' : 'amount', [
        { ...IMPLIED_PARTS[phrase.tag], from, to: phrase.to },
      ]),
      tentative: true,
    };
  const one = isArticle(word) || word === 'another';
  const named =
    NAMED_AFTER_A_FRACTION.at(tokens, from) && DENOMINATORS.get(word);
  const value = one ? 1 : named ? 1 / named : IMPLIED_NUMBERS.get(word);
  if (!value) return null;
  const part = measure(tokens, from, { value, to: from + 1 });
  return one && !part.unit
    ? null
    : {
        ...figureOf('amount', [part]),
        tentative: !(word === 'single' && part.unit === 'coat'),
      };
}

export const IMPLIED_OPENERS = [
  ...IMPLIED_PHRASES.openers,
  ...SOUNDALIKES.keys(),
  ...IMPLIED_NUMBERS.keys(),
];
