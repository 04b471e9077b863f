import { markRetractions } from './corrections';
import type { Figure, QuantityKind } from './figure';
import { isEvidentPrice, withItsRate } from './prices';
import { scan } from './scan';
import { tokenize } from './tokenize';
import { runOf, spanOf, type Token } from './tokens';

export interface Quantity {
  kind: QuantityKind;
  /** One value, or several for a range, a size or a date. A time is in hours on a 12-hour dial. */
  values: number[];
  /** A short name such as "ft", "hr" or "sq ft". */
  unit: string | null;
  /** The speaker took it back, as with the three of "three, no wait, four". */
  retracted: boolean;
  start: number;
  end: number;
}

/** A text's sure figures in their likeliest reading. */
export const figuresIn = (tokens: Token[]): Figure[] =>
  markRetractions(scan(tokens).flatMap(readings => readings[0])).filter(
    figure => !figure.unsure,
  );

export const readQuantities = (text: string): Quantity[] =>
  figuresIn(tokenize(text))
    .filter(figure => figure.kind !== 'weekday')
    .map((figure, index, all) => {
      const price = isEvidentPrice(figure);
      const { from, to } = price ? withItsRate(figure) : figure;
      const next = all[index + 1]?.from ?? to;
      return {
        kind: price ? 'price' : figure.kind,
        values: figure.parts.map(part => part.value),
        unit: (!price && figure.unit) || null,
        retracted: figure.retracted,
        ...spanOf(runOf(from, next.at < to.at ? next : to)),
      };
    });
