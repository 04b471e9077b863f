import { readAmounts } from './amounts';
import { chain } from './chains';
import { CURRENCY_SIGNS, readMoney } from './currency';
import { MONTHS, readDate, readWeekday, WEEKDAYS } from './dates';
import { figureOf, type Figure, type Readings } from './figure';
import { IMPLIED_OPENERS, readImplied, readSoundalike } from './implied';
import {
  isDoubtful,
  listNumbers,
  LOOKALIKE_OPENERS,
  skipLookalike,
} from './lookalikes';
import { LONE_UNIT_OPENERS, readLoneUnit } from './measures';
import { readOrdinal } from './numbers';
import { readTime } from './times';
import { hasAt, mayStartANumber, textAt, type Tokens } from './tokens';

const LEADS_IN = new Set([...MONTHS.keys(), ...CURRENCY_SIGNS.split('|')]);

const OPENERS = new Set([
  ...LEADS_IN,
  ...WEEKDAYS.keys(),
  ...LOOKALIKE_OPENERS,
  ...LONE_UNIT_OPENERS,
  ...IMPLIED_OPENERS,
]);

/** Every stretch of the text that holds a quantity, left to right. */
export function scan(tokens: Tokens): Readings[] {
  const bullets = listNumbers(tokens);
  const found: Readings[] = [];
  let previous: Figure | undefined;
  for (let at = 0; at < tokens.length;) {
    // Most words start no quantity, and one look-up says so.
    if (!tokens[at]?.numeric && !OPENERS.has(textAt(tokens, at))) {
      at++;
      continue;
    }
    const skipTo = bullets.has(at) ? at + 1 : skipLookalike(tokens, at);
    const readings = skipTo === null ? readAt(tokens, at, previous) : null;
    if (readings) found.push(readings);
    previous = readings?.[0].at(-1) ?? previous;
    at = Math.max(skipTo ?? 0, previous?.to ?? 0, at + 1);
  }
  return found;
}

function readAt(
  tokens: Tokens,
  at: number,
  previous?: Figure,
): Readings | null {
  if (mayStartANumber(tokens, at) || LEADS_IN.has(textAt(tokens, at))) {
    const plain =
      readMoney(tokens, at) ??
      readDate(tokens, at) ??
      readClock(tokens, at) ??
      readPosition(tokens, at);
    const perPair =
      previous?.to === at &&
      textAt(tokens, at + 1) === 'pair' &&
      !previous.tentative;
    const readings: Readings | null = plain
      ? [[plain]]
      : perPair
        ? null
        : readAmounts(tokens, at);
    if (readings) return readings;
  }
  const unsaid =
    readOneUnit(tokens, at, previous) ??
    readSoundalike(tokens, at) ??
    readImplied(tokens, at) ??
    readWeekday(tokens, at);
  return unsaid && [[unsaid]];
}

function readClock(tokens: Tokens, at: number): Figure | null {
  const time = readTime(tokens, at);
  return time && figureOf('time', [time]);
}

function readPosition(tokens: Tokens, from: number): Figure | null {
  const ordinal = readOrdinal(tokens, from);
  if (!ordinal) return null;
  const figure = figureOf('ordinal', [
    { value: ordinal.value, unit: null, from, to: ordinal.to },
  ]);
  return { ...figure, tentative: isDoubtful(tokens, figure) };
}

function readOneUnit(
  tokens: Tokens,
  at: number,
  previous?: Figure,
): Figure | null {
  const part = readLoneUnit(tokens, at);
  if (!part) return null;
  // In "60 an hour" and "twice a day" the article means "per".
  const follows =
    previous?.to === (hasAt(tokens, at - 1, 'more extra times') ? at - 1 : at);
  const per = follows && part.value === 1 && /^an?$/.test(textAt(tokens, at));
  return {
    ...chain(tokens, part),
    tentative: per || hasAt(tokens, part.to, 'ago late away rate'),
  };
}
