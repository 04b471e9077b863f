import { readCardinal } from './cardinals';
import {
  figureOf,
  isWhole,
  lookUp,
  unsureIf,
  type Figure,
  type Reader,
} from './figure';
import { readOrdinal } from './numbers';
import { ORDINALS } from './numberWords';
import { ahead, skip } from './phrases';
import { readUnit } from './units';
import { numbered } from './words';

export const MONTHS = numbered(`
january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
september|sep|sept october|oct november|nov december|dec`);
export const WEEKDAYS = numbered(`
monday+|mon tuesday+|tue+ wednesday+|wed+ thursday+|thu|thur+ friday+|fri saturday+|sat sunday+|sun`);

/** The unit of a date's month. */
const MONTH = 'of year';

/** "March 18", "March the 18th", "18 March", "the third of May": month, then day. */
export const readDate: Reader<Figure> = from => {
  const leading = lookUp(from, MONTHS);
  const day = readDay(leading ? skip(leading.to, 'the') : from);
  if (!day) return;
  const { to } = day;
  const month = leading ?? lookUp(skip(to, 'of'), MONTHS);
  // "Two may need replacing" names no month.
  const isAVerb = to.text === 'may' && !to.capital && !readOrdinal(from);
  if (month && !(leading ? readUnit(to) : isAVerb))
    return figureOf('date', { ...month, unit: MONTH }, day);
};

export const readWeekday: Reader<Figure> = from => {
  const day = lookUp(from, WEEKDAYS);
  return day && unsureIf(ahead(from, 'sat|sun'), figureOf('weekday', day));
};

const readDay: Reader = from => {
  const day = lookUp(from, ORDINALS) ?? readOrdinal(from) ?? readCardinal(from);
  if (day && isWhole(day) && day.value < 32) return day;
};
