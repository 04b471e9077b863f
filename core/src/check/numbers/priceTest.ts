import { LIKELY, PLAIN, POSSIBLE } from '../../quantities/certainty';
import { behind } from '../../quantities/phrases';
import { isRate } from '../../quantities/prices';
import { isNamed, type Mention } from './mentions';

const LEADS_TO_A_SUM = 'for|at|PAUSE|HEDGE';
const SMALLEST_SUM = 20;

/** A draft's number is a price if it is plainly money, or is the price that the note named. */
export const priceTest = (said: Mention[]): ((wrote: Mention) => unknown) => {
  const named = new Map<number, number>();
  const quantities = new Set<number>();
  for (const { key, price, firm, unit } of said) {
    if (price > (unit ? POSSIBLE : 0)) named.set(key, price);
    else if (firm) quantities.add(key);
  }

  return wrote => {
    const { key, price, unit, value, from } = wrote;
    const spoken = named.get(key);
    const rate = price && isRate(wrote);
    if (price === PLAIN) return true;
    if (quantities.has(key)) return spoken && rate;
    if (!spoken)
      return rate && (price === LIKELY || (!unit && behind(from, 'at')));

    // A number of nothing, or of pounds.
    const bare =
      wrote.kind === 'amount' && (!unit || unit === 'lb') && !isNamed(wrote);
    if (spoken > POSSIBLE) return bare || price;

    // The note may have meant a price, so it depends on how the draft treats the number.
    if (value < SMALLEST_SUM) return rate && behind(from, 'at|is');
    return (
      rate ||
      price === LIKELY ||
      (bare &&
        (price === POSSIBLE ||
          behind(from, spoken === POSSIBLE ? LEADS_TO_A_SUM : 'for')))
    );
  };
};
