import { readNumber } from './numbers';
import { textAt, type Run, type Tokens } from './tokens';
import { isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const LEAD_INS = wordSet('the those these them her his their');
const LONGEST_NAME = 5;

/** The words that name what a quantity counts or measures: "ridge tiles", "of drip edge". */
export function thingRun(tokens: Tokens, quantity: Run): Run {
  let from = quantity.to;
  if (
    textAt(tokens, from) === ')' ||
    textAt(tokens, from) === 'x' ||
    textAt(tokens, from) === 'nr'
  )
    from++;
  if (
    textAt(tokens, from) === 'no' &&
    (tokens[from]?.dotted || tokens[from]?.gap === 'none')
  )
    from++;
  if (textAt(tokens, from) === 'of')
    from += LEAD_INS.has(textAt(tokens, from + 1)) ? 2 : 1;
  let to = from;
  while (
    to < from + LONGEST_NAME &&
    isContentWord(tokens, to) &&
    !readNumber(tokens, to)
  ) {
    if (isPlural(textAt(tokens, to++))) break;
  }
  return { from, to };
}

export function thingOf(tokens: Tokens, quantity: Run): string[] {
  const { from, to } = thingRun(tokens, quantity);
  return tokens.slice(from, to).map(token => token.text);
}
