import { readCardinal } from './cardinals';
import { figureOf, type Figure, type Part } from './figure';
import { readOrdinal } from './numbers';
import { ORDINALS } from './numberWords';
import { textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { numbered } from './wordSet';

export const MONTHS = new Map(
  numbered(
    `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
     september|sep|sept october|oct november|nov december|dec`,
    1,
  ),
);
export const WEEKDAYS = new Map(
  numbered(
    `monday+|mon tuesday+|tue+ wednesday+|wed+
     thursday+|thu|thur+ friday+|fri saturday+|sat sunday+|sun`,
    1,
  ),
);

export const MONTH_OF_YEAR = 'month of year';

/** "March 18", "March the 18th", "18 March", "the third of May": month, then day. */
export function readDate(tokens: Tokens, from: number): Figure | null {
  const leading = readMonth(tokens, from);
  if (leading) {
    const day = readDay(
      tokens,
      from + (textAt(tokens, from + 1) === 'the' ? 2 : 1),
    );
    return day && !readUnit(tokens, day.to)
      ? figureOf('date', [leading, day])
      : null;
  }
  const day = readDay(tokens, from);
  if (!day) return null;
  const saidOf = textAt(tokens, day.to) === 'of';
  const month = readMonth(tokens, saidOf ? day.to + 1 : day.to);
  // "Two may need replacing" names no month.
  const verb =
    textAt(tokens, day.to) === 'may' &&
    !tokens[day.to]?.capital &&
    !readOrdinal(tokens, from);
  return month && !verb ? figureOf('date', [month, day]) : null;
}

export function readWeekday(tokens: Tokens, from: number): Figure | null {
  const word = textAt(tokens, from);
  const value = WEEKDAYS.get(word);
  if (!value) return null;
  const day = figureOf('weekday', [{ value, unit: null, from, to: from + 1 }]);
  return { ...day, tentative: word === 'sat' || word === 'sun' };
}

function readMonth(tokens: Tokens, from: number): Part | null {
  const value = MONTHS.get(textAt(tokens, from));
  return value ? { value, unit: MONTH_OF_YEAR, from, to: from + 1 } : null;
}

function readDay(tokens: Tokens, from: number): Part | null {
  const named = ORDINALS.get(textAt(tokens, from));
  const day = named
    ? { value: named, to: from + 1 }
    : (readOrdinal(tokens, from) ?? readCardinal(tokens, from));
  return day && Number.isInteger(day.value) && day.value <= 31
    ? { value: day.value, unit: null, from, to: day.to }
    : null;
}
