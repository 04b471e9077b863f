import type { Token } from './tokens';
import { WORD_CLASSES, type WordClass } from './wordClasses';
import { wordList } from './words';

/**
 * Phrases with commas or line breaks between them, or a table of them by tag.
 * Each is compiled once and kept, so a table must be a constant.
 *
 *   a|b      either word; see words.ts for "bag+" and "waive~"
 *   *        any word or number; "*ing" and "indemn*" match part of a word
 *   PLURAL   a class from wordClasses.ts
 *   !a|b     any token but these
 *   ^a       with no space before it
 *   a? a?3   optional, or up to three times
 *   a [b] c  b, where a comes before it and c after
 *   a _ b    b, where a comes before it
 *
 * The last two are for matching forward only.
 */
export type Phrases<Tag extends string = string> = string | Record<Tag, string>;

/** One place in a phrase, and the places beyond it. */
export interface Slot {
  words: Set<string>;
  /** For the classes and partial words among them. */
  test?: WordClass;
  not?: string;
  attached?: string;
  /** How often an optional slot may repeat. 0 if it is required. */
  most: number;
  rest?: Slot;
}

interface Phrase {
  tag: string;
  lead?: Slot;
  body?: Slot;
  trail?: Slot;
}

export interface Index {
  /** The phrases that may start with a word. */
  byWord: Map<string, Phrase[]>;
  /** Those that may start with any other token. */
  open: Phrase[];
}

const slotOf = (rest: Slot | undefined, written: string): Slot => {
  const [, not, attached, choices = '', optional, times] =
    /^(!?)(\^?)([^?]+)(\??)(.?)/.exec(written) ?? [];
  const words = wordList(choices);
  const tests = words.flatMap((word): WordClass | [] => {
    const shape = /\*/.test(word) && RegExp(`^${word.replace('*', '.*')}$`);
    return WORD_CLASSES[word] ?? (shape ? token => shape.test(token.text) : []);
  });
  const most = optional ? +(times || 1) : 0;
  const test = tests[1]
    ? (token: Token) => tests.some(each => each(token))
    : tests[0];
  return { words: new Set(words), test, not, attached, most, rest };
};

const slotsIn = (written = '', forward?: boolean): Slot | undefined => {
  const slots: string[] = written.match(/\S+/g) ?? [];
  return (forward ? slots.reverse() : slots).reduce(slotOf, undefined);
};

export const compile = (phrases: Phrases, forward: boolean): Index => {
  const byWord = new Map<string, Phrase[]>();
  const open: Phrase[] = [];
  const file = (phrase: Phrase, slot?: Slot): void => {
    const isOpen = !slot || slot.not || slot.test;
    for (const word of isOpen ? byWord.keys() : slot.words)
      byWord.set(word, [...(byWord.get(word) ?? open), phrase]);
    if (isOpen) open.push(phrase);
    else if (slot.most) file(phrase, slot.rest);
  };
  for (const [tag, list] of Object.entries(
    typeof phrases === 'string' ? [phrases] : phrases,
  )) {
    for (const written of list.match(/[^,\n]+/g) ?? []) {
      const [lead, body, trail] = written.split(/[[\]_]/);
      const phrase = {
        tag,
        lead: slotsIn(lead === written ? '' : lead),
        body: slotsIn(body ?? written, forward),
        trail: slotsIn(trail, true),
      };
      file(phrase, phrase.body);
    }
  }
  return { byWord, open };
};
