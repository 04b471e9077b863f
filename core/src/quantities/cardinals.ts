import { DENOMINATORS, SCALES, SMALL, TENS } from './numberWords';
import { hasAt, textAt, type Tokens } from './tokens';

export interface Cardinal {
  value: number;
  to: number;
}

/** "1,200", "7,5", "a hundred and twenty", "twenty two hundred", "two point five". */
export function readCardinal(tokens: Tokens, at: number): Cardinal | null {
  const head = readHundreds(tokens, at);
  if (!head) return null;
  const scale = SCALES.get(textAt(tokens, head.to));
  if (!scale) return head;
  const scaled = { value: head.value * scale, to: head.to + 1 };
  return withRest(
    scaled,
    readHundreds(tokens, afterAnd(tokens, scaled.to)),
    tokens,
  );
}

function readHundreds(tokens: Tokens, at: number): Cardinal | null {
  const head = readMultiplier(tokens, at);
  if (!head) return null;
  if (
    textAt(tokens, head.to) !== 'hundred' ||
    (tokens[at]?.kind === 'digits' && leansRight(tokens, head.to))
  )
    return withDecimals(head, tokens);
  const hundreds = { value: head.value * 100, to: head.to + 1 };
  const rest = readPlain(tokens, afterAnd(tokens, hundreds.to));
  return withDecimals(
    withRest(hundreds, rest && rest.value < 100 ? rest : null, tokens),
    tokens,
  );
}

function readMultiplier(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (isScale(word)) return { value: 1, to: at };
  if (word === 'a' && isScale(textAt(tokens, at + 1)))
    return { value: 1, to: at + 1 };
  const bareDecimal =
    word === 'point' &&
    !hasAt(tokens, at - 1, 'that this one some') &&
    (isOh(tokens, at + 1) || readBelowHundred(tokens, at + 1));
  return bareDecimal ? { value: 0, to: at } : readPlain(tokens, at);
}

function readPlain(tokens: Tokens, at: number): Cardinal | null {
  const token = tokens[at];
  return token?.kind === 'digits'
    ? { value: digitsValue(token.text), to: at + 1 }
    : readBelowHundred(tokens, at);
}

export function readBelowHundred(tokens: Tokens, at: number): Cardinal | null {
  const small = SMALL.get(textAt(tokens, at));
  if (small !== undefined) return { value: small, to: at + 1 };
  const tens = TENS.get(textAt(tokens, at));
  if (!tens) return null;
  const ones = SMALL.get(textAt(tokens, at + 1));
  return ones && ones < 10 && !leansRight(tokens, at + 1)
    ? { value: tens + ones, to: at + 2 }
    : { value: tens, to: at + 1 };
}

/** In "twenty four-inch lights" the hyphen gives "four" to "inch". */
export const leansRight = (tokens: Tokens, at: number): boolean =>
  tokens[at]?.gap === 'space' &&
  tokens[at + 1]?.gap === 'hyphen' &&
  !SMALL.has(textAt(tokens, at + 1));

const withRest = (
  head: Cardinal,
  rest: Cardinal | null,
  tokens: Tokens,
): Cardinal =>
  rest &&
  rest.value > 0 &&
  rest.value < head.value &&
  textAt(tokens, rest.to) !== 'hundred' &&
  (SCALES.get(textAt(tokens, rest.to)) ?? Infinity) > head.value &&
  !DENOMINATORS.has(textAt(tokens, rest.to))
    ? { value: head.value + rest.value, to: rest.to }
    : head;

function withDecimals(whole: Cardinal, tokens: Tokens): Cardinal {
  if (textAt(tokens, whole.to) !== 'point') return whole;
  let decimals = '';
  let to = whole.to + 1;
  while (decimals.length < 3) {
    const digit = isOh(tokens, to)
      ? { value: 0, to: to + 1 }
      : readBelowHundred(tokens, to);
    if (!digit) break;
    decimals += digit.value;
    to = digit.to;
  }
  return decimals
    ? { value: whole.value + Number(`0.${decimals}`), to }
    : whole;
}

export const isOh = (tokens: Tokens, at: number): boolean =>
  textAt(tokens, at) === 'oh' || textAt(tokens, at) === 'o';

const isScale = (word: string): boolean =>
  word === 'hundred' || SCALES.has(word);

export const afterAnd = (tokens: Tokens, at: number): number =>
  hasAt(tokens, at, 'and & n') ? at + 1 : at;

function digitsValue(text: string): number {
  const plain = Number(text);
  if (!Number.isNaN(plain)) return plain;
  const [top, bottom] = text.normalize('NFKD').split('⁄');
  if (bottom) return Number(top) / Number(bottom);
  const decimalComma = /,\d\d?$/.test(text);
  return Number(
    decimalComma
      ? text.replace(/\./g, '').replace(',', '.')
      : text.replace(/[^\d.]/g, ''),
  );
}
