import { readNumber } from './numbers';
import { skip } from './phrases';
import { runOf, tokensIn, type Run, type Token } from './tokens';
import { isContentWord, isPlural } from './wordClasses';

const LONGEST_NAME = 5;

/** The words that name what a quantity counts or measures: "ridge tiles", "of drip edge". */
export const thingRun = (quantity: Run): Run => {
  let from = skip(quantity.to, ')|x|nr, ^no');
  if (from.dotted) from = skip(from, 'no');
  let to = (from = skip(from, 'of the|those|these|them|her|his|their?'));
  while (
    to.at < from.at + LONGEST_NAME &&
    isContentWord(to) &&
    !readNumber(to) &&
    (to === from || !isPlural(to.prev))
  )
    to = to.next;
  return runOf(from, to);
};

export const thingOf = (quantity: Run): Token[] => tokensIn(thingRun(quantity));

export const countsThings = (quantity: Run): boolean =>
  thingOf(quantity).some(isPlural);
