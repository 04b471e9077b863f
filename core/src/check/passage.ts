import type { DraftField } from '../drafts';
import { markRetractions } from '../quantities/corrections';
import type { Figure, Reading, Readings } from '../quantities/figure';
import { scan } from '../quantities/scan';
import { spanOf, tokenize, type Run, type Tokens } from '../quantities/tokens';
import { termOf } from './terms';
import type { DraftSpan } from './types';

/** A note, or one field of a draft, read once for all the checks. */
export interface Passage {
  tokens: Tokens;
  /** One for each token. */
  terms: string[];
  stretches: Readings[];
}

export interface DraftPassage extends Passage {
  field: DraftField;
}

export function readPassage(text: string): Passage {
  const tokens = tokenize(text);
  return { tokens, terms: tokens.map(termOf), stretches: scan(tokens) };
}

type Chooser = (readings: Readings) => Reading;

export function figuresOf({ stretches }: Passage, choose?: Chooser): Figure[] {
  const figures: Figure[] = [];
  for (const readings of stretches)
    figures.push(...(choose?.(readings) ?? readings[0]));
  return figures;
}

/** The figures of a spoken passage, with what the speaker took back marked. */
export const spokenFigures = (passage: Passage, choose?: Chooser): Figure[] =>
  markRetractions(passage.tokens, figuresOf(passage, choose));

export const termsIn = ({ terms }: Passage, { from, to }: Run): string[] =>
  terms.slice(from, to).filter(Boolean);

export function draftSpan(
  { tokens, field }: DraftPassage,
  run: Run,
): DraftSpan {
  const { start, end } = spanOf(tokens, run);
  return { field, start, end };
}
