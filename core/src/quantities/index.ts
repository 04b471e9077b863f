import { markRetractions } from './corrections';
import type { QuantityKind } from './figure';
import { evidentPrice } from './prices';
import { scan } from './scan';
import { spanOf, tokenize } from './tokens';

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

export function readQuantities(text: string): Quantity[] {
  const tokens = tokenize(text);
  const likeliest = scan(tokens).flatMap(readings => readings[0]);
  return markRetractions(tokens, likeliest)
    .filter(figure => !figure.tentative && figure.kind !== 'weekday')
    .map((figure, index, all) => {
      const price = evidentPrice(tokens, figure);
      return {
        kind: price ? 'price' : figure.kind,
        values: figure.parts.map(part => part.value),
        unit: price ? null : (figure.parts.at(-1)?.unit ?? null),
        retracted: figure.retracted === true,
        ...spanOf(tokens, {
          from: figure.from,
          to: Math.min(
            price?.to ?? figure.to,
            all[index + 1]?.from ?? Infinity,
          ),
        }),
      };
    });
}
