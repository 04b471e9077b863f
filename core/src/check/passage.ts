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

/** The figures of a spoken passage, with what the speaker took back marked. */
export function spokenFigures(
  { tokens, stretches }: Passage,
  choose: (readings: Readings) => Reading = readings => readings[0],
): Figure[] {
  return markRetractions(tokens, stretches.flatMap(choose));
}

export function termsIn({ terms }: Passage, { first, next }: Run): string[] {
  return terms.slice(first, next).filter(Boolean);
}

export function draftSpan(
  { tokens, field }: DraftPassage,
  run: Run,
): DraftSpan {
  return { field, ...spanOf(tokens, run) };
}
