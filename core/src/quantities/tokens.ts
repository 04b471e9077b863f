import type { DraftField } from '../drafts';
import type { Figure, Part } from './figure';

export interface Token {
  /** Lower case, without apostrophes or dots inside a word. */
  text: string;
  /** A token that is neither a word nor digits is a mark. */
  word: boolean;
  digits: boolean;
  start: number;
  end: number;
  /** What stands between this token and the one before. */
  gap: '' | '-' | ' ';
  /** Digits, or a word that a number may start with, such as the "a" of "a dozen". */
  numeric: boolean;
  capital: boolean;
  /** Written with an apostrophe or a dot inside, which tells "we're" from "were". */
  elided: boolean;
  /** Written with an abbreviation's dot, as in "6 in." */
  dotted: boolean;
  /** The tokens of the whole text, and this one's index among them. */
  all: Token[];
  at: number;
  /** Past each end of the text is an empty mark that leads on to itself. */
  prev: Token;
  next: Token;
  /** The number that starts here, once it has been read. */
  number?: Part;
  /** The draft's field that holds the token. A note has none. */
  field?: DraftField;

  // The check fills in the rest.
  /** What the word is about, alike across its forms and synonyms. */
  term: string;
  /** The quantity that the token is part of. */
  figure?: Figure;
  /** Part of a quantity or of its cap. */
  taken: boolean;
}

/** The tokens from `from` up to, but not including, `to`. */
export interface Run {
  from: Token;
  to: Token;
}

export type Step = 'next' | 'prev';

export const runOf = (from: Token, to = from.next): Run => ({ from, to });

export const lengthOf = (run: Run): number => run.to.at - run.from.at;

export const tokensIn = ({ from, to }: Run): Token[] =>
  from.all.slice(from.at, to.at);

/** A token and those beyond it, nearest first, as far as one that `stops`. */
export const walk = (
  token: Token,
  step: Step,
  reach: number,
  stops?: (token: Token) => unknown,
): Token[] => {
  const passed = [];
  for (; passed.length < reach && !stops?.(token); token = token[step])
    passed.push(token);
  return passed;
};

export const covering = (one: Run, other: Run): Run =>
  runOf(
    (one.from.at < other.from.at ? one : other).from,
    (one.to.at > other.to.at ? one : other).to,
  );

export const spanOf = (run: Run): { start: number; end: number } => ({
  start: run.from.start,
  end: run.to.prev.end,
});

/** How far into its text a run starts, from 0 to 1. */
export const positionOf = ({ from }: Run): number =>
  Math.min(1, from.at / Math.max(1, from.all.length - 2));
