import { afterAnd, type Cardinal } from './cardinals';
import { figureOf, type Figure } from './figure';
import { readHalves, readNumber, skipOfA } from './numbers';
import { phraseList, phraseTable } from './phrases';
import { isArticle, textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { isContentWord } from './wordClasses';

export const CURRENCY_SIGNS = '$|£|€|usd|gbp|eur|aud|cad|nzd';
const BEFORE = phraseList(`${CURRENCY_SIGNS}, ${CURRENCY_SIGNS} $`);
const AFTER = phraseTable({
  whole: `${CURRENCY_SIGNS}|dollar+|buck+|quid|euro+, us dollars, pounds sterling`,
  thousands: 'grand',
  cents: 'cent+|pence',
});
const BANKNOTES = new Map(
  Object.entries({ fiver: 5, tenner: 10, grand: 1000, buck: 1, dollar: 1 }),
);

export const MONEY = 'money';

/** An amount with a currency: "$175", "USD 40", "four fifty bucks", "a grand". */
export function readMoney(tokens: Tokens, from: number): Figure | null {
  const amount = readWithCurrency(tokens, from) ?? readBanknote(tokens, from);
  if (!amount) return null;
  const { value, to } = withCents(tokens, amount);
  return figureOf('price', [{ value, unit: MONEY, from, to }]);
}

function readWithCurrency(tokens: Tokens, from: number): Cardinal | null {
  const sign = BEFORE.at(tokens, from);
  const at = sign?.to ?? from;
  const number = readHalves(tokens, at) ?? readNumber(tokens, at);
  if (!number) return null;
  const amount =
    textAt(tokens, number.to) === 'k'
      ? { value: number.value * 1000, to: number.to + 1 }
      : number;
  const name = AFTER.at(
    tokens,
    amount.value <= 2 ? skipOfA(tokens, amount.to) : amount.to,
  );
  // In "unit 4 $75" the sign belongs to the next number.
  const opensNext =
    name &&
    tokens[name.to]?.kind === 'digits' &&
    tokens[name.to]?.gap === 'none';
  if (name && !opensNext)
    return {
      value: amount.value * (name.tag === 'thousands' ? 1000 : 1),
      to: name.to,
    };
  return sign && amount;
}

function readBanknote(tokens: Tokens, from: number): Cardinal | null {
  const value =
    isArticle(textAt(tokens, from)) && BANKNOTES.get(textAt(tokens, from + 1));
  // "A grand staircase", "a grand total".
  const describes =
    value === 1000 &&
    (isContentWord(tokens, from + 2) || textAt(tokens, from + 3) === 'of');
  return value && !describes ? { value, to: from + 2 } : null;
}

function withCents(tokens: Tokens, whole: Cardinal): Cardinal {
  if (tokens[whole.to - 1]?.kind === 'digits') return whole;
  const at = afterAnd(tokens, whole.to);
  const cents = readNumber(tokens, at);
  if (!cents || cents.value >= 100 || !Number.isInteger(cents.value))
    return whole;
  const name = AFTER.at(tokens, cents.to);
  const value = whole.value + cents.value / 100;
  if (name) return name.tag === 'cents' ? { value, to: name.to } : whole;
  const bare = !isContentWord(tokens, cents.to) && !readUnit(tokens, cents.to);
  return bare && (at === whole.to || !tokens[cents.to])
    ? { value, to: cents.to }
    : whole;
}
