import { textAt, type Run, type Tokens } from './tokens';
import { wordSet } from './wordSet';

export interface PhraseMatch<Tag> extends Run {
  tag: Tag;
}

export interface Phrases<Tag> {
  /** The words that a phrase may start with. */
  openers: string[];
  /** The longest phrase that starts at this token. */
  at(tokens: Tokens, from: number): PhraseMatch<Tag> | null;
  /** The longest phrase that ends just before this token. */
  before(tokens: Tokens, to: number): PhraseMatch<Tag> | null;
}

interface Slot {
  /** Null for any word. */
  words: ReadonlySet<string> | null;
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
      .map(phrase => ({ tag, slots: phrase.trim().split(/\s+/).map(toSlot) })),
  );
  const forward = byFirstWord(patterns);
  const backward = byFirstWord(
    patterns.map(({ tag, slots }) => ({ tag, slots: [...slots].reverse() })),
  );
  return {
    openers: [...forward.keys()],
    at(tokens, from) {
      const found = longest(forward, tokens, from, 1);
      return found && { tag: found.tag, from, to: from + found.length };
    },
    before(tokens, to) {
      const found = longest(backward, tokens, to - 1, -1);
      return found && { tag: found.tag, from: to - found.length, to };
    },
  };
}

export const phraseList = (phrases: string): Phrases<'phrase'> =>
  phraseTable({ phrase: phrases });

/** Every phrase of the table in the text, left to right, without overlaps. */
export function findPhrases<Tag>(
  table: Phrases<Tag>,
  tokens: Tokens,
): PhraseMatch<Tag>[] {
  const found: PhraseMatch<Tag>[] = [];
  for (let at = 0; at < tokens.length;) {
    const match = table.at(tokens, at);
    if (match) found.push(match);
    at = match?.to ?? at + 1;
  }
  return found;
}

function toSlot(written: string): Slot {
  const optional = written.endsWith('?');
  return {
    words: written.startsWith('*')
      ? null
      : wordSet(optional ? written.slice(0, -1) : written),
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
  origin: number,
  step: 1 | -1,
): { tag: Tag; length: number } | null {
  const candidates = index.get(textAt(tokens, origin));
  if (!candidates) return null;
  let best = null;
  for (const { tag, slots } of candidates) {
    const length = matchedLength(slots, 1, tokens, origin + step, step) + 1;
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
    slot.words?.has(text) ?? (text !== '' && tokens[at]?.kind !== 'mark');
  const taken = fits
    ? 1 + matchedLength(slots, index + 1, tokens, at + step, step)
    : -Infinity;
  return taken < 0 && slot.optional
    ? matchedLength(slots, index + 1, tokens, at, step)
    : taken;
}
