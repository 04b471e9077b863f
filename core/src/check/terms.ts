import { tokensIn, type Run, type Token } from '../quantities/tokens';
import { isGrammarWord, PLACES } from '../quantities/wordClasses';
import { wordGroups, wordList, wordSet } from '../quantities/words';
import { SYNONYMS } from './synonyms';

// Words that any note or draft may hold, so that sharing one says nothing.
const EMPTY_WORDS = wordSet(`
new extra additional more add~ install~ supply provide fit put putting use~ work+
job customer owner homeowner client approve approval described estimate~ allow take+
require~ requested please one+ thing+ same right way anything everything
nothing else part include~ change order ticket scope existing current another s`);

const stem = (word: string): string => {
  const root = word.replace(
    /(?<=...)(ie[sd]|ys?|ed|(ing|e?ment|e)s?|(?<![su])s)$/,
    '',
  );
  return root[3] && root.at(-1) === root.at(-2) ? root.slice(0, -1) : root;
};

const MEANINGS = new Map<string, string>();
for (const [first = '', ...others] of wordGroups(SYNONYMS))
  for (const word of others) MEANINGS.set(stem(word), stem(first));

const meaningOf = (word: string): string => {
  const root = stem(word);
  return MEANINGS.get(root) ?? root;
};

/** What a word is about, alike across its forms and synonyms. Empty for a word that says nothing. */
export const termOf = (token: Token): string =>
  !token.word || isGrammarWord(token) || EMPTY_WORDS.has(token.text)
    ? ''
    : meaningOf(token.text);

export const termsIn = (run: Run): string[] =>
  tokensIn(run)
    .map(token => token.term)
    .filter(Boolean);

const PLACE_TERMS = wordList(PLACES).map(meaningOf);

export const isPlaceTerm = (term: string): boolean =>
  PLACE_TERMS.includes(term);

export const overlap = (some: string[], others: string[]): number =>
  some.filter(term => others.includes(term)).length;
