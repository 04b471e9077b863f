import { readAmounts } from './amounts';
import { chain } from './chains';
import { CURRENCY_SIGNS, readMoney } from './currency';
import { MONTHS, readDate, readWeekday, WEEKDAYS } from './dates';
import {
  figureOf,
  unsureIf,
  type Figure,
  type Reader,
  type Readings,
} from './figure';
import { IMPLIED, readImplied, readSoundalike } from './implied';
import { IDIOMS, isDoubtful, listNumbers } from './lookalikes';
import { ONE, readLoneUnit } from './measures';
import { readOrdinal } from './numbers';
import { SOUNDALIKES } from './numberWords';
import { ahead, behind, openers } from './phrases';
import { readTime } from './times';
import type { Token } from './tokens';
import { UNITS } from './units';

const LEADS_IN = openers(MONTHS, CURRENCY_SIGNS);
const OPENERS = openers(
  WEEKDAYS,
  IDIOMS,
  ONE,
  UNITS,
  IMPLIED,
  SOUNDALIKES,
  'fortnight',
);

/** Every stretch of the text that holds a quantity, left to right. */
export const scan = (tokens: Token[]): Readings[] => {
  const bullets = listNumbers(tokens);
  const found: Readings[] = [];
  let last: Figure | undefined;
  for (let token = tokens[0]; token?.text;) {
    const numeric = token.numeric || LEADS_IN.has(token.text);
    let to = token.next;
    // Most words start no quantity, and a look-up says so.
    if ((numeric || OPENERS.has(token.text)) && !bullets.has(token)) {
      const idiom = ahead(token, IDIOMS);
      const readings =
        !idiom &&
        ((numeric && readSaid(token, last)) || readUnsaid(token, last));
      if (readings) {
        found.push(readings);
        last = readings[0].at(-1);
      }
      to = (readings ? last : idiom)?.to ?? to;
    }
    token = to;
  }
  return found;
};

const readSaid = (from: Token, last?: Figure): Readings | undefined => {
  // "b4" is "before", and "B4" a label.
  if (ahead(from, 'b _ ^4') && !from.prev.capital) return;
  const time = readTime(from);
  const plain =
    readMoney(from) ??
    readDate(from) ??
    (time ? figureOf('time', time) : readPosition(from));
  const perPair = last?.to === from && !last.unsure && ahead(from, 'a pair');
  return plain ? [[plain]] : perPair ? undefined : readAmounts(from);
};

const readPosition: Reader<Figure> = from => {
  const ordinal = readOrdinal(from);
  const figure = ordinal && figureOf('ordinal', ordinal);
  return figure && unsureIf(isDoubtful(figure), figure);
};

const readUnsaid = (from: Token, last?: Figure): Readings | undefined => {
  const one = readLoneUnit(from);
  // In "60 an hour" and "twice a day" the article means "per".
  const per =
    one?.value === 1 &&
    ahead(from, 'a|an') &&
    last?.to === behind(from, 'more|extra|times?')?.from;
  const figure = one
    ? unsureIf(per || ahead(one.to, 'ago|late|away|rate'), chain(one))
    : (readSoundalike(from) ?? readImplied(from) ?? readWeekday(from));
  return figure && [[figure]];
};
