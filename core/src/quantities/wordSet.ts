export function wordList(words: string): string[] {
  return words.trim().split(/\s+/);
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(wordList(words));
}

/** Numbers a list of words. Spellings of one word are joined by "|". */
export function numbered(
  words: string,
  first: number,
  step = 1,
): [string, number][] {
  return wordList(words).flatMap((spellings, index) =>
    spellings
      .split('|')
      .map((word): [string, number] => [word, first + index * step]),
  );
}
