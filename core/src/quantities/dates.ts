import { readCardinal } from './cardinals';
import { figureOf, type Figure, type Part } from './figure';
import { readOrdinal } from './numbers';
import { ORDINALS } from './numberWords';
import { textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { numbered } from './wordSet';

const MONTHS = new Map(
  numbered(
    `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
     september|sep|sept october|oct november|nov december|dec`,
    1,
  ),
);
const WEEKDAYS = new Map(
  numbered(
    `monday|mondays|mon tuesday|tuesdays|tue|tues wednesday|wednesdays|wed|weds
     thursday|thursdays|thu|thur|thurs friday|fridays|fri saturday|saturdays|sat sunday|sundays|sun`,
    1,
  ),
);

export const MONTH_OF_YEAR = 'month of year';

/** "March 18", "March the 18th", "18 March", "the third of May": month, then day. */
export function readDate(tokens: Tokens, first: number): Figure | null {
  const leading = readMonth(tokens, first);
  if (leading) {
    const day = readDay(
      tokens,
      first + (textAt(tokens, first + 1) === 'the' ? 2 : 1),
    );
    return day && !readUnit(tokens, day.next)
      ? figureOf('date', [leading, day])
      : null;
  }
  const day = readDay(tokens, first);
  if (!day) return null;
  const saidOf = textAt(tokens, day.next) === 'of';
  const month = readMonth(tokens, saidOf ? day.next + 1 : day.next);
  // "Two may need replacing" names no month.
  const verb =
    textAt(tokens, day.next) === 'may' &&
    !tokens[day.next]?.capital &&
    !readOrdinal(tokens, first);
  return month && !verb ? figureOf('date', [month, day]) : null;
}

export function readWeekday(tokens: Tokens, first: number): Figure | null {
  const word = textAt(tokens, first);
  const value = WEEKDAYS.get(word);
  if (!value) return null;
  const day = figureOf('weekday', [
    { value, unit: null, first, next: first + 1 },
  ]);
  return { ...day, tentative: word === 'sat' || word === 'sun' };
}

function readMonth(tokens: Tokens, first: number): Part | null {
  const value = MONTHS.get(textAt(tokens, first));
  return value ? { value, unit: MONTH_OF_YEAR, first, next: first + 1 } : null;
}

function readDay(tokens: Tokens, first: number): Part | null {
  const named = ORDINALS.get(textAt(tokens, first));
  const day = named
    ? { value: named, next: first + 1 }
    : (readOrdinal(tokens, first) ?? readCardinal(tokens, first));
  return day && Number.isInteger(day.value) && day.value <= 31
    ? { value: day.value, unit: null, first, next: day.next }
    : null;
}
