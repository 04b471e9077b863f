import type { Token } from '../quantities/tokens';
import { isGrammarWord, PLACES } from '../quantities/wordClasses';
import { wordGroups, wordSet } from '../quantities/wordSet';
import { SYNONYMS } from './synonyms';

// Words that any note or draft may hold, so that sharing one says nothing.
const EMPTY_WORDS = wordSet(`
  new extra additional more add~ install~ installation supply provide fit put putting use~ work+
  job customer owner homeowner client approve approval described estimated estimate allow take+
  required requires requested please one+ thing+ stuff same right way bit lot anything everything
  nothing else part include~ change order ticket scope existing current another s`);

function stem(word: string): string {
  if (word.length < 4) return word;
  const root = word.replace(
    /(?<=...)(?:ie[sd]|y|ed|(?:ing|e?ment|e)s?|(?<![su])s|ys)$/,
    '',
  );
  return root.length > 3 && root.at(-1) === root.at(-2)
    ? root.slice(0, -1)
    : root;
}

const MEANINGS = new Map(
  wordGroups(SYNONYMS).flatMap(group => {
    const stems = group.map(stem);
    return stems.map(each => [each, stems[0] ?? each] as const);
  }),
);

/** What a word is about, alike across its forms and synonyms. Empty for a word that says nothing. */
export function termOf({ kind, text }: Token): string {
  if (kind !== 'word' || isGrammarWord(text) || EMPTY_WORDS.has(text))
    return '';
  return meaningOf(text);
}

function meaningOf(word: string): string {
  const root = stem(word);
  return MEANINGS.get(root) ?? root;
}

const PLACE_TERMS = new Set([...PLACES].map(meaningOf));

export const isPlaceTerm = (term: string): boolean => PLACE_TERMS.has(term);

export const overlap = (
  some: readonly string[],
  others: readonly string[],
): number => some.filter(term => others.includes(term)).length;
