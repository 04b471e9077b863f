import { joined, lookUp, partOf, type Part, type Reader } from './figure';
import { DENOMINATORS, SCALES, SMALL, TENS } from './numberWords';
import { ahead, skip } from './phrases';
import type { Token } from './tokens';

/** "1,200", "7,5", "a hundred and twenty", "twenty two hundred", "two point five". */
export const readCardinal: Reader = from => {
  const head = readHundreds(from);
  const scale = head?.to.numeric && lookUp(head.to, SCALES);
  return scale ? scaled(head, scale, readHundreds) : head;
};

// The number that goes unsaid in "point five" and "a hundred".
const UNSAID = {
  0: '!that|this|one|some [] point',
  1: '[a?] hundred|thousand|million|dozen',
};

const readHundreds: Reader = from => {
  const head = readPlain(from) ?? lookUp(from, UNSAID);
  const number =
    head &&
    withDecimals(
      head.to.text === 'hundred' && !(from.digits && leansRight(head.to))
        ? scaled(head, partOf(100, head.to), readPlain)
        : head,
    );
  // A "point" with no digits after it is no number.
  if (number?.value || number?.to !== from) return number;
};

export const readPlain: Reader = from =>
  from.digits
    ? partOf(+from.text || digitsValue(from.text), from)
    : readBelowHundred(from);

export const readBelowHundred: Reader = from => {
  if (!from.numeric || from.digits) return;
  const tens = lookUp(from, TENS);
  const ones = lookUp(tens?.to ?? from, SMALL);
  return tens && ones?.value && ones.value < 10 && !leansRight(tens.to)
    ? joined(tens, ones, tens.value + ones.value)
    : (tens ?? ones);
};

const readDigits: Reader = from =>
  ahead(from, 'oh|o') ? partOf(0, from) : readBelowHundred(from);

/** In "twenty four-inch lights" the hyphen gives "four" to "inch". */
export const leansRight = ({ gap, next }: Token): boolean =>
  gap === ' ' && next.gap === '-' && !ahead(next, SMALL);

export const afterAnd = (token: Token): Token => skip(token, 'and|&|n');

const scaled = (head: Part, scale: Part, readRest: Reader): Part => {
  const value = head.value * scale.value;
  const rest = readRest(afterAnd(scale.to));
  return rest?.value &&
    rest.value < scale.value &&
    !ahead(rest.to, 'hundred|dozen') &&
    !ahead(rest.to, DENOMINATORS) &&
    !(scale.value > 100 && ahead(rest.to, SCALES))
    ? joined(head, rest, value + rest.value)
    : joined(head, scale, value);
};

const withDecimals = (whole: Part): Part => {
  let number = whole;
  let decimals = '.';
  for (
    let digits = whole.to.text === 'point' && readDigits(whole.to.next);
    digits && decimals.length < 4;
    digits = readDigits(digits.to)
  ) {
    decimals += digits.value;
    number = joined(whole, digits, whole.value + +decimals);
  }
  return number;
};

const digitsValue = (text: string): number => {
  const [top = '', bottom = 1] = text.normalize('NFKD').split('⁄');
  const plain = /,\d\d?$/.test(top)
    ? top.replace(/\./g, '').replace(',', '.')
    : top.replace(/[, ]/g, '');
  return +plain / +bottom;
};
