import { readNumber } from './numbers';
import { textAt, type Run, type Tokens } from './tokens';
import { isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const LEAD_INS = wordSet('the those these them her his their');
const LONGEST_NAME = 5;

/** The words that name what a quantity counts or measures: "ridge tiles", "of drip edge". */
export function thingRun(tokens: Tokens, quantity: Run): Run {
  let first = quantity.next;
  if (
    textAt(tokens, first) === ')' ||
    textAt(tokens, first) === 'x' ||
    textAt(tokens, first) === 'nr'
  )
    first++;
  if (
    textAt(tokens, first) === 'no' &&
    (tokens[first]?.dotted || tokens[first]?.gap === 'none')
  )
    first++;
  if (textAt(tokens, first) === 'of')
    first += LEAD_INS.has(textAt(tokens, first + 1)) ? 2 : 1;
  let next = first;
  while (
    next < first + LONGEST_NAME &&
    isContentWord(tokens, next) &&
    !readNumber(tokens, next)
  ) {
    if (isPlural(textAt(tokens, next++))) break;
  }
  return { first, next };
}

export function thingOf(tokens: Tokens, quantity: Run): string[] {
  const { first, next } = thingRun(tokens, quantity);
  return tokens.slice(first, next).map(token => token.text);
}
