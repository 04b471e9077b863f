import type { Figure } from '../../quantities/figure';
import { evidentPrice, isApiece } from '../../quantities/prices';
import { spanOf, type Tokens } from '../../quantities/tokens';
import type { Span } from '../types';

export interface NamedPrice {
  span: Span;
  figure: Figure;
  /** For the whole job, not by the hour or the piece. */
  flat: boolean;
}

/** The sums of money that a note names. A percentage is none. */
export function namedPrices(tokens: Tokens, figures: Figure[]): NamedPrice[] {
  return figures.flatMap(figure => {
    const price =
      !figure.retracted &&
      figure.parts[0]?.unit !== '%' &&
      evidentPrice(tokens, figure);
    if (!price) return [];
    return {
      span: spanOf(tokens, { from: figure.from, to: price.to }),
      figure,
      flat: price.to === figure.to && !isApiece(tokens, figure),
    };
  });
}
