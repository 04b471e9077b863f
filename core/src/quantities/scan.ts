import { readAmounts } from './amounts';
import { chain } from './chains';
import { readMoney } from './currency';
import { readDate, readWeekday } from './dates';
import { figureOf, type Figure, type Readings } from './figure';
import { readImplied, readSoundalike } from './implied';
import { isDoubtful, listNumbers, skipLookalike } from './lookalikes';
import { readLoneUnit } from './measures';
import { readOrdinal } from './numbers';
import { readTime } from './times';
import { textAt, type Tokens } from './tokens';

/** Every stretch of the text that holds a quantity, left to right. */
export function scan(tokens: Tokens): Readings[] {
  const bullets = listNumbers(tokens);
  const found: Readings[] = [];
  let previous: Figure | undefined;
  for (let at = 0; at < tokens.length;) {
    const skipTo = bullets.has(at) ? at + 1 : skipLookalike(tokens, at);
    const readings = skipTo === null ? readAt(tokens, at, previous) : null;
    if (readings) found.push(readings);
    previous = readings?.[0].at(-1) ?? previous;
    at = Math.max(skipTo ?? 0, previous?.next ?? 0, at + 1);
  }
  return found;
}

function readAt(
  tokens: Tokens,
  at: number,
  previous?: Figure,
): Readings | null {
  const plain =
    readMoney(tokens, at) ??
    readDate(tokens, at) ??
    readClock(tokens, at) ??
    readPosition(tokens, at);
  if (plain) return [[plain]];
  const perPair =
    previous?.next === at &&
    !previous.tentative &&
    textAt(tokens, at + 1) === 'pair';
  const amounts = perPair ? null : readAmounts(tokens, at);
  if (amounts) return amounts;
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

function readPosition(tokens: Tokens, first: number): Figure | null {
  const ordinal = readOrdinal(tokens, first);
  if (!ordinal) return null;
  const figure = figureOf('ordinal', [
    { value: ordinal.value, unit: null, first, next: ordinal.next },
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
    previous?.next ===
    (/^(more|extra|times)$/.test(textAt(tokens, at - 1)) ? at - 1 : at);
  const per = follows && part.value === 1 && /^an?$/.test(textAt(tokens, at));
  return {
    ...chain(tokens, part),
    tentative: per || /^(ago|late|away|rate)$/.test(textAt(tokens, part.next)),
  };
}
