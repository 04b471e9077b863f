import type { Figure } from '../quantities/figure';
import { isEvidentPrice } from '../quantities/prices';

/** The sums of money that a note names. A percentage is none. */
export const namedPrices = (figures: Figure[]): Figure[] =>
  figures.filter(
    figure =>
      !figure.retracted && figure.unit !== '%' && isEvidentPrice(figure),
  );
