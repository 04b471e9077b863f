import { textAt } from '../../quantities/tokens';
import { isFirm, type DraftMention, type Mention } from './mentions';
import { keyOf } from './pairing';

/** A draft's number is a price if it is plainly money, or is the price that the note named. */
export function priceTest(said: Mention[]): (wrote: DraftMention) => boolean {
  const named = new Map(
    said
      .filter(mention => mention.price)
      .map(mention => [keyOf(mention), mention]),
  );
  const quantities = new Set(
    said.filter(mention => !mention.price && isFirm(mention)).map(keyOf),
  );
  return wrote => {
    if (wrote.price?.certainty === 'plain') return true;
    const spoken = named.get(keyOf(wrote));
    const { tokens } = wrote.passage;
    const rate =
      wrote.price !== null &&
      (wrote.price.next > wrote.figure.next ||
        /^(each|apiece)$/.test(textAt(tokens, wrote.figure.next)));
    if (quantities.has(keyOf(wrote))) return rate && spoken !== undefined;
    if (!spoken)
      return (
        (rate &&
          wrote.price?.certainty === 'likely' &&
          !Number.isInteger(wrote.part.value)) ||
        (rate && wrote.part.value >= 40 && !wrote.part.unit)
      );
    const bare =
      wrote.figure.kind === 'amount' &&
      isFirm(wrote) &&
      (!wrote.part.unit || wrote.part.unit === 'lb') &&
      wrote.thing.length === 0;
    if (spoken.price?.certainty !== 'possible')
      return bare || wrote.price !== null;
    return (
      (rate &&
        (wrote.part.unit === 'lb' ||
          textAt(tokens, wrote.figure.first - 1) === 'at')) ||
      wrote.price?.certainty === 'likely' ||
      (bare &&
        /^(for|total)$/.test(
          textAt(
            tokens,
            wrote.figure.first -
              (/^(:|of|is)$/.test(textAt(tokens, wrote.figure.first - 1))
                ? 2
                : 1),
          ),
        ) &&
        wrote.part.value >= 40)
    );
  };
}
