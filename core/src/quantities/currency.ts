import { afterAnd, type Cardinal } from './cardinals';
import { figureOf, type Figure } from './figure';
import { isArticle } from './fractions';
import { readHalves, readNumber } from './numbers';
import { phraseList, phraseTable } from './phrases';
import { textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { isContentWord } from './wordClasses';

const CODES = 'usd|gbp|eur|aud|cad|nzd|zar|inr|chf|mxn';
const SIGNS = '$|£|€|¥|₹';
const BEFORE = phraseList(`${SIGNS}|${CODES}, ${CODES}|au|nz|ca $`);
const AFTER = phraseTable({
  '1': `${SIGNS}|${CODES}|dollar|dollars|buck|bucks|quid|euro|euros|rand|rupees|pesos,
        us|canadian|australian dollar|dollars, pounds sterling`,
  '1000': 'grand',
  '0.01': 'cent|cents|¢|pence',
});
const BANKNOTES = new Map([
  ['fiver', 5],
  ['tenner', 10],
  ['grand', 1000],
  ['buck', 1],
  ['dollar', 1],
  ['quid', 1],
]);

export const MONEY = 'money';

/** An amount with a currency: "$175", "USD 40", "four fifty bucks", "a grand". */
export function readMoney(tokens: Tokens, first: number): Figure | null {
  const amount = readWithCurrency(tokens, first) ?? readBanknote(tokens, first);
  if (!amount) return null;
  const { value, next } = withCents(tokens, amount);
  return figureOf('price', [{ value, unit: MONEY, first, next }]);
}

function readWithCurrency(tokens: Tokens, first: number): Cardinal | null {
  const sign = BEFORE.at(tokens, first);
  const at = sign?.next ?? first;
  const number = readHalves(tokens, at) ?? readNumber(tokens, at);
  if (!number) return null;
  const amount =
    textAt(tokens, number.next) === 'k'
      ? { value: number.value * 1000, next: number.next + 1 }
      : number;
  const name = AFTER.at(tokens, amount.next);
  // In "unit 4 $75" the sign belongs to the next number.
  const opensNext =
    name &&
    tokens[name.next]?.kind === 'digits' &&
    tokens[name.next]?.gap === 'none';
  if (name && !opensNext)
    return { value: amount.value * Number(name.tag), next: name.next };
  return sign && amount;
}

function readBanknote(tokens: Tokens, first: number): Cardinal | null {
  const value =
    isArticle(textAt(tokens, first)) &&
    BANKNOTES.get(textAt(tokens, first + 1));
  // "A grand staircase", "a grand total".
  const describes =
    value === 1000 &&
    (isContentWord(tokens, first + 2) || textAt(tokens, first + 3) === 'of');
  return value && !describes ? { value, next: first + 2 } : null;
}

function withCents(tokens: Tokens, whole: Cardinal): Cardinal {
  if (tokens[whole.next - 1]?.kind === 'digits') return whole;
  const at = afterAnd(tokens, whole.next);
  const cents = readNumber(tokens, at);
  if (!cents || cents.value >= 100 || !Number.isInteger(cents.value))
    return whole;
  const name = AFTER.at(tokens, cents.next);
  const value = whole.value + cents.value / 100;
  if (name) return name.tag === '0.01' ? { value, next: name.next } : whole;
  const bare =
    !isContentWord(tokens, cents.next) && !readUnit(tokens, cents.next);
  return bare && (at === whole.next || !tokens[cents.next])
    ? { value, next: cents.next }
    : whole;
}
