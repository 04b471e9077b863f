/**
 * Words written with "|" or spaces between them.
 * "bag+" stands for bag and bags. "waive~" stands for waive, waives, waived and waiving.
 * An American spelling stands for the British one too.
 */
export const wordList = (written: string): string[] =>
  written
    .replace(/(\w*(?:met|lit|cent))er([\w+*]*)/g, '$& $1re$2')
    .replace(/(lab|neighb)or([\w+]*)/g, '$& $1our$2')
    .split(/[|\s]/)
    .flatMap(each => {
      const [, word, mark] = /^(\w+)([+~])$/.exec(each) ?? [];
      if (!word) return each || [];
      const root = word.replace(/e$/, '');
      const forms = [
        word,
        word.replace(/([cs]h|[sx])$/, '$1e').replace(/([^aeou])y$/, '$1ie') +
          's',
      ];
      return mark === '+' ? forms : [...forms, root + 'ed', root + 'ing'];
    });

export const wordSet = (written: string): ReadonlySet<string> =>
  new Set(wordList(written));

/** Spaces part the groups, and "|" the words of a group. */
export const wordGroups = (written: string): string[][] =>
  written.trim().split(/\s/).map(wordList);

/** A phrase table of numbers in a row, with each group of words under its value. */
export const numbered = (
  written: string,
  lowest = 1,
  step = 1,
): Record<number, string> =>
  Object.fromEntries(
    wordGroups(written).map((words, index) => [
      lowest + index * step,
      words.join('|'),
    ]),
  );

export const isOneOf = (name: string, names: string): boolean =>
  names.includes(name) && ` ${names} `.includes(` ${name} `);
