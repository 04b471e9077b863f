import { textAt, type Run, type Tokens } from './tokens';
import { wordList } from './wordSet';

export interface PhraseMatch<Tag> extends Run {
  tag: Tag;
}

export interface Phrases<Tag> {
  /** The longest phrase that starts at this token. */
  at(tokens: Tokens, first: number): PhraseMatch<Tag> | null;
  /** The longest phrase that ends just before this token. */
  before(tokens: Tokens, next: number): PhraseMatch<Tag> | null;
}

interface Slot {
  words: string[];
  optional: boolean;
}

interface Pattern<Tag> {
  tag: Tag;
  slots: Slot[];
}

/**
 * A vocabulary table. Each tag lists its phrases with commas between them.
 * In a phrase, "a|b" is either word, "a?" is optional and "*" is any word.
 * The first and last words of a phrase are never optional or "*".
 */
export function phraseTable<Tag extends string>(
  table: Record<Tag, string>,
): Phrases<Tag> {
  const patterns = (Object.keys(table) as Tag[]).flatMap(tag =>
    table[tag]
      .split(',')
      .map(phrase => ({ tag, slots: wordList(phrase).map(toSlot) })),
  );
  const forward = byFirstWord(patterns);
  const backward = byFirstWord(
    patterns.map(({ tag, slots }) => ({ tag, slots: [...slots].reverse() })),
  );
  return {
    at(tokens, first) {
      const found = longest(forward, tokens, first, 1);
      return found && { tag: found.tag, first, next: first + found.length };
    },
    before(tokens, next) {
      const found = longest(backward, tokens, next - 1, -1);
      return found && { tag: found.tag, first: next - found.length, next };
    },
  };
}

export function phraseList(phrases: string): Phrases<'phrase'> {
  return phraseTable({ phrase: phrases });
}

/** Every phrase of the table in the text, left to right, without overlaps. */
export function findPhrases<Tag>(
  table: Phrases<Tag>,
  tokens: Tokens,
): PhraseMatch<Tag>[] {
  const found: PhraseMatch<Tag>[] = [];
  for (let at = 0; at < tokens.length;) {
    const match = table.at(tokens, at);
    if (match) found.push(match);
    at = match?.next ?? at + 1;
  }
  return found;
}

function toSlot(written: string): Slot {
  const optional = written.endsWith('?');
  return {
    words: (optional ? written.slice(0, -1) : written).split('|'),
    optional,
  };
}

function byFirstWord<Tag>(
  patterns: Pattern<Tag>[],
): Map<string, Pattern<Tag>[]> {
  const index = new Map<string, Pattern<Tag>[]>();
  for (const pattern of patterns) {
    for (const word of pattern.slots[0]?.words ?? []) {
      index.set(word, [...(index.get(word) ?? []), pattern]);
    }
  }
  return index;
}

function longest<Tag>(
  index: Map<string, Pattern<Tag>[]>,
  tokens: Tokens,
  from: number,
  step: 1 | -1,
): { tag: Tag; length: number } | null {
  const candidates = index.get(textAt(tokens, from));
  if (!candidates) return null;
  let best = null;
  for (const { tag, slots } of candidates) {
    const length = matchedLength(slots, 1, tokens, from + step, step) + 1;
    if (length > (best?.length ?? 0)) best = { tag, length };
  }
  return best;
}

/** How many tokens the slots from `index` on take, or -Infinity if they don't fit. */
function matchedLength(
  slots: Slot[],
  index: number,
  tokens: Tokens,
  at: number,
  step: number,
): number {
  const slot = slots[index];
  if (!slot) return 0;
  const text = textAt(tokens, at);
  const fits =
    slot.words[0] === '*'
      ? text !== '' && tokens[at]?.kind !== 'mark'
      : slot.words.includes(text);
  const taken = fits
    ? 1 + matchedLength(slots, index + 1, tokens, at + step, step)
    : -Infinity;
  return taken < 0 && slot.optional
    ? matchedLength(slots, index + 1, tokens, at, step)
    : taken;
}
