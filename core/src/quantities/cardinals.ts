import { DENOMINATORS, SCALES, SMALL, TENS } from './numberWords';
import { textAt, type Tokens } from './tokens';

export interface Cardinal {
  value: number;
  next: number;
}

/** "1,200", "7,5", "a hundred and twenty", "twenty two hundred", "two point five". */
export function readCardinal(tokens: Tokens, at: number): Cardinal | null {
  const head = readHundreds(tokens, at);
  if (!head) return null;
  const scale = SCALES.get(textAt(tokens, head.next));
  if (!scale) return head;
  const scaled = { value: head.value * scale, next: head.next + 1 };
  return withRest(
    scaled,
    readHundreds(tokens, afterAnd(tokens, scaled.next)),
    tokens,
  );
}

function readHundreds(tokens: Tokens, at: number): Cardinal | null {
  const head = readMultiplier(tokens, at);
  if (!head) return null;
  if (
    textAt(tokens, head.next) !== 'hundred' ||
    (tokens[at]?.kind === 'digits' && leansRight(tokens, head.next))
  )
    return withDecimals(head, tokens);
  const hundreds = { value: head.value * 100, next: head.next + 1 };
  const rest = readPlain(tokens, afterAnd(tokens, hundreds.next));
  return withDecimals(
    withRest(hundreds, rest && rest.value < 100 ? rest : null, tokens),
    tokens,
  );
}

function readMultiplier(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  if (isScale(word)) return { value: 1, next: at };
  if (word === 'a' && isScale(textAt(tokens, at + 1)))
    return { value: 1, next: at + 1 };
  const bareDecimal =
    word === 'point' &&
    !/^(the|that|this|a|one|some)$/.test(textAt(tokens, at - 1)) &&
    (isOh(tokens, at + 1) || readBelowHundred(tokens, at + 1));
  return bareDecimal ? { value: 0, next: at } : readPlain(tokens, at);
}

function readPlain(tokens: Tokens, at: number): Cardinal | null {
  const token = tokens[at];
  return token?.kind === 'digits'
    ? { value: digitsValue(token.text), next: at + 1 }
    : readBelowHundred(tokens, at);
}

export function readBelowHundred(tokens: Tokens, at: number): Cardinal | null {
  const small = SMALL.get(textAt(tokens, at));
  if (small !== undefined) return { value: small, next: at + 1 };
  const tens = TENS.get(textAt(tokens, at));
  if (!tens) return null;
  const ones = SMALL.get(textAt(tokens, at + 1));
  return ones && ones < 10 && !leansRight(tokens, at + 1)
    ? { value: tens + ones, next: at + 2 }
    : { value: tens, next: at + 1 };
}

/** In "twenty four-inch lights" the hyphen gives "four" to "inch". */
export function leansRight(tokens: Tokens, at: number): boolean {
  return (
    tokens[at]?.gap === 'space' &&
    tokens[at + 1]?.gap === 'hyphen' &&
    !SMALL.has(textAt(tokens, at + 1))
  );
}

function withRest(
  head: Cardinal,
  rest: Cardinal | null,
  tokens: Tokens,
): Cardinal {
  return rest &&
    rest.value > 0 &&
    rest.value < head.value &&
    textAt(tokens, rest.next) !== 'hundred' &&
    (SCALES.get(textAt(tokens, rest.next)) ?? Infinity) > head.value &&
    !DENOMINATORS.has(textAt(tokens, rest.next))
    ? { value: head.value + rest.value, next: rest.next }
    : head;
}

function withDecimals(whole: Cardinal, tokens: Tokens): Cardinal {
  if (textAt(tokens, whole.next) !== 'point') return whole;
  let decimals = '';
  let next = whole.next + 1;
  while (decimals.length < 3) {
    const digit = isOh(tokens, next)
      ? { value: 0, next: next + 1 }
      : readBelowHundred(tokens, next);
    if (!digit) break;
    decimals += digit.value;
    next = digit.next;
  }
  return decimals
    ? { value: whole.value + Number(`0.${decimals}`), next }
    : whole;
}

export function isOh(tokens: Tokens, at: number): boolean {
  return textAt(tokens, at) === 'oh' || textAt(tokens, at) === 'o';
}

function isScale(word: string): boolean {
  return word === 'hundred' || SCALES.has(word);
}

export function afterAnd(tokens: Tokens, at: number): number {
  return ['and', '&', 'n'].includes(textAt(tokens, at)) ? at + 1 : at;
}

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
