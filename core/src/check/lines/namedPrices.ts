import type { Figure } from '../../quantities/figure';
import { evidentPrice, isApiece } from '../../quantities/prices';
import { spanOf, type Tokens } from '../../quantities/tokens';
import { capOn } from '../boundaries/caps';
import type { Span } from '../types';

export interface NamedPrice {
  span: Span;
  figure: Figure;
  /** By the hour or the piece, the most that the job may cost, or the sum for all of it. */
  basis: 'rate' | 'cap' | 'flat';
}

/** The sums of money that a note names. A percentage is none. */
export function namedPrices(tokens: Tokens, figures: Figure[]): NamedPrice[] {
  return figures.flatMap(figure => {
    const price =
      !figure.retracted &&
      figure.parts[0]?.unit !== '%' &&
      evidentPrice(tokens, figure);
    if (!price) return [];
    const cap = capOn(tokens, figure);
    const sum = cap?.firm && cap.tag === 'most' ? 'cap' : 'flat';
    return {
      span: spanOf(tokens, { from: figure.from, to: price.to }),
      figure,
      basis: price.to > figure.to || isApiece(tokens, figure) ? 'rate' : sum,
    };
  });
}
