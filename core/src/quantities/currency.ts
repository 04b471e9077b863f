import { afterAnd } from './cardinals';
import {
  figureOf,
  isWhole,
  joined,
  lookUp,
  partOf,
  type Figure,
  type Part,
  type Reader,
} from './figure';
import { readAnyNumber, readNumber, skipOfA } from './numbers';
import { ahead, behind, skip } from './phrases';
import { readUnit } from './units';

export const CURRENCY_SIGNS = '$|£|€|usd|gbp|eur|aud|cad|nzd';
const BEFORE = CURRENCY_SIGNS + ' $?';
const AFTER = {
  1: `${CURRENCY_SIGNS}|dollar+|buck+|quid|euro+|cent+|pence, [^p] each|a|per|more|extra, us dollars, pounds sterling`,
  1000: 'grand',
};
// Not "a grand staircase" or "a grand total of".
const BANKNOTES = {
  1: 'a buck|dollar',
  5: 'a fiver',
  125: 'a? buck and a quarter',
  10: 'a tenner',
  1000: '[a grand] !WORD !of',
};

/** An amount with a currency: "$175", "USD 40", "four fifty bucks", "a grand". */
export const readMoney: Reader<Figure> = from => {
  const amount = readWithCurrency(from) ?? lookUp(from, BANKNOTES);
  const sum = amount && withCents(amount);
  return sum && figureOf('price', partOf(sum.value, from, sum.to, '$'));
};

const readWithCurrency: Reader = from => {
  const number = readAnyNumber(skip(from, BEFORE));
  if (!number) return;
  const to = skip(number.to, 'k');
  const value = number.value * (to === number.to ? 1 : 1000);
  const name = lookUp(value > 2 ? to : skipOfA(to), AFTER);
  // In "unit 4 $75" the sign belongs to the next number.
  if (name && !ahead(name.to, '^DIGITS'))
    return joined(number, name, value * name.value);
  if (number.from !== from) return partOf(value, from, to);
};

const withCents = (whole: Part): Part => {
  const cents = !behind(whole.to, 'DIGITS') && readNumber(afterAnd(whole.to));
  if (!cents || cents.value > 99 || !isWhole(cents)) return whole;
  const { from, to } = cents;
  const named = ahead(to, 'cent+|pence');
  const bare =
    !ahead(to, 'WORD|$|£|€') &&
    !readUnit(to) &&
    (from === whole.to || !to.text);
  return named || bare
    ? joined(whole, named ?? cents, whole.value + cents.value / 100)
    : whole;
};
