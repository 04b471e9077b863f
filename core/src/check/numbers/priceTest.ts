import { LIKELY, PLAIN, POSSIBLE } from '../../quantities/certainty';
import { around, behind } from '../../quantities/phrases';
import { isRate, rateAfter } from '../../quantities/prices';
import { measures } from '../../quantities/units';
import { isNamed, type Mention } from './mentions';

const LEADS_TO_A_SUM = 'for|at|PAUSE|about|approximately|around|roughly';
const SMALLEST_SUM = 20;
const SMALLEST_RATE = 5;

/** A draft's number is a price if it is plainly money, or is the price that the note named. */
export const priceTest = (said: Mention[]): ((wrote: Mention) => unknown) => {
  const named = new Map<number, number>();
  const quantities = new Set<number>();
  for (const { key, price, firm } of said) {
    if (price) named.set(key, price);
    else if (firm) quantities.add(key);
  }
  const weighs = said.some(mention => mention.unit === 'lb');

  return wrote => {
    const { key, price, unit, value, from } = wrote;
    const spoken = named.get(key);
    const rate = price && isRate(wrote);
    if (price === PLAIN) return true;
    if (quantities.has(key)) return spoken && rate;
    if (!spoken)
      return rate && !unit && (price === LIKELY || behind(from, 'at'));

    // A number of nothing, or of pounds.
    const bare =
      wrote.kind === 'amount' &&
      wrote.firm &&
      (!unit || unit === 'lb') &&
      !isNamed(wrote);
    if (spoken > POSSIBLE) return bare || price;

    // The note may have meant a price, so it depends on how the draft treats the number.
    if (unit && weighs) return false;
    if (value < SMALLEST_SUM)
      return (
        rate &&
        value >= SMALLEST_RATE &&
        (measures(rateAfter(wrote)?.tag ?? '', 'length area time')
          ? behind(from, 'at|is')
          : !unit && around(wrote, 'at _ each|apiece'))
      );
    return (
      rate ||
      price === LIKELY ||
      (bare &&
        (price === POSSIBLE ||
          behind(from, spoken === POSSIBLE ? LEADS_TO_A_SUM : 'for')))
    );
  };
};
