import type { Figure } from '../../quantities/figure';
import { priceSense } from '../../quantities/prices';
import { spanOf, textAt, type Tokens } from '../../quantities/tokens';
import { wordSet } from '../../quantities/wordSet';
import type { Span } from '../types';

export interface NamedPrice {
  span: Span;
  figure: Figure;
  /** For the whole job, not by the hour or the piece. */
  flat: boolean;
}

const EACH = wordSet('each apiece ea per');

/** The sums of money that a note names. A percentage is none. */
export function namedPrices(tokens: Tokens, figures: Figure[]): NamedPrice[] {
  return figures.flatMap(figure => {
    const price =
      !figure.retracted &&
      figure.parts[0]?.unit !== '%' &&
      priceSense(tokens, figure);
    if (!price) return [];
    return {
      span: spanOf(tokens, { first: figure.first, next: price.next }),
      figure,
      flat: price.next === figure.next && !EACH.has(textAt(tokens, price.next)),
    };
  });
}
