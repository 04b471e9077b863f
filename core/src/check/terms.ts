import { isGrammarWord, PLACES } from '../quantities/wordClasses';
import type { Token } from '../quantities/tokens';
import { wordList, wordSet } from '../quantities/wordSet';
import { SYNONYMS } from './synonyms';

// Words that any note or draft may hold, so that sharing one says nothing.
const EMPTY_WORDS = wordSet(`
  new extra additional more add added adds adding install installed installing installation supply
  provide fit put putting use using used work works job customer owner homeowner client approve
  approval described estimated estimate allow take takes required requires requested please
  one ones thing things stuff same right way bit lot anything everything nothing else part
  include includes included including change order ticket scope existing current another s`);

function stem(word: string): string {
  if (word.length < 4) return word;
  const root = word
    .replace(/ie[sd]$/, 'y')
    .replace(/([^su])s$/, '$1')
    .replace(/^(.{3,}?)(?:ing|ed|ment|e)$/, '$1');
  return root.length > 3 && root.at(-1) === root.at(-2)
    ? root.slice(0, -1)
    : root.replace(/^(.{3,})e$/, '$1');
}

const MEANINGS = new Map(
  wordList(SYNONYMS).flatMap(group => {
    const stems = group.split('|').map(stem);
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

export function isPlaceTerm(term: string): boolean {
  return PLACE_TERMS.has(term);
}

export function overlap(
  some: readonly string[],
  others: readonly string[],
): number {
  return some.filter(term => others.includes(term)).length;
}
