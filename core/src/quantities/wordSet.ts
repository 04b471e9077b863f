/**
 * Vocabulary is written as words with spaces between them, and "|" between a word's alternatives.
 * "bag+" stands for bag and bags. "waive~" stands for waive, waives, waived and waiving.
 */
export const wordGroups = (vocabulary: string): string[][] =>
  vocabulary
    .trim()
    .split(/\s+/)
    .map(group => group.split('|').flatMap(formsOf));

function formsOf(written: string): string[] {
  const [, word, mark] = /^(\w+)([+~])$/.exec(written) ?? [];
  if (!word) return [written];
  const root = word.replace(/e$/, '');
  const forms = [word, word + (/(ch|sh|s|x)$/.test(word) ? 'es' : 's')];
  return mark === '+' ? forms : [...forms, `${root}ed`, `${root}ing`];
}

export const wordList = (vocabulary: string): string[] =>
  wordGroups(vocabulary).flat();

export const wordSet = (vocabulary: string): ReadonlySet<string> =>
  new Set(wordList(vocabulary));

export const numbered = (
  vocabulary: string,
  lowest: number,
  step = 1,
): [string, number][] =>
  wordGroups(vocabulary).flatMap((words, index) =>
    words.map((word): [string, number] => [word, lowest + index * step]),
  );

/** For a few plain words that need no table of their own. */
export const isOneOf = (
  word: string | null | undefined,
  words: string,
): boolean =>
  !!word && words.includes(word) && ` ${words} `.includes(` ${word} `);
