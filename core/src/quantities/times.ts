import { readBelowHundred, readCardinal, type Cardinal } from './cardinals';
import type { Figure, Part } from './figure';
import { readHalves } from './numbers';
import { phraseTable } from './phrases';
import { hasAt, textAt, type Tokens } from './tokens';
import { readUnit } from './units';

const HALF_OF_DAY = phraseTable({
  am: 'am, in the morning, this|tomorrow morning, oclock in the morning',
  pm: 'pm|tonight, in the afternoon|evening, this afternoon|evening, oclock in the afternoon|evening',
  either: 'oclock, o clock',
});
const OFFSETS = phraseTable({
  '0.5': 'half past, half',
  '0.25': 'quarter past|after, a quarter past|after',
  '-0.25': 'quarter to|till|til, a quarter to|till|til',
});
const NAMED_HOURS = new Map([
  ['noon', 'pm'],
  ['midday', 'pm'],
  ['midnight', 'am'],
]);

/** A plain clock time, as hours on a 12-hour dial: "2:30 pm" and "14:30" are both 2.5 pm. */
export function readTime(tokens: Tokens, from: number): Part | null {
  const named = NAMED_HOURS.get(textAt(tokens, from));
  if (named) return { value: 12, unit: named, from, to: from + 1 };
  const plainly = readWithColon(tokens, from) ?? readWithOffset(tokens, from);
  const number =
    plainly ?? readHalves(tokens, from) ?? readCardinal(tokens, from);
  if (!number) return null;
  const noon =
    number.value === 12 && NAMED_HOURS.get(textAt(tokens, number.to));
  if (noon) return { value: 12, unit: noon, from, to: number.to + 1 };
  const half =
    HALF_OF_DAY.at(tokens, number.to) ?? readInitial(tokens, from, number.to);
  const hours = plainly ? number.value : half && asHours(number.value);
  if (hours === null) return null;
  const unit = half && half.tag !== 'either' ? half.tag : null;
  return onDial({ value: hours, unit, from, to: half?.to ?? number.to });
}

/** The same numbers as clock times, if they can be: "seven thirty", "0800", "2.30". */
export function asTime(figure: Figure): Figure | null {
  if (
    figure.parts.every(part => Number.isInteger(part.value) && part.value < 100)
  )
    return null;
  const parts: Part[] = [];
  for (const part of figure.parts) {
    const value = asHours(part.value);
    if (value === null || part.unit) return null;
    parts.push(onDial({ ...part, value }));
  }
  return { ...figure, kind: 'time', parts };
}

function asHours(number: number): number | null {
  if (Number.isInteger(number) && number < 100)
    return number <= 24 ? number : null;
  const digits = number < 24 ? Math.round(number * 100) : number;
  const minutes = digits % 100;
  return digits >= 100 && digits < 2400 && minutes < 60
    ? (digits - minutes) / 100 + minutes / 60
    : null;
}

function onDial(time: Part): Part {
  if (time.value < 1)
    return { ...time, value: time.value + 12, unit: time.unit ?? 'am' };
  return time.value < 13
    ? time
    : { ...time, value: time.value - 12, unit: 'pm' };
}

function readWithColon(tokens: Tokens, at: number): Cardinal | null {
  if (textAt(tokens, at + 1) !== ':' || tokens[at + 2]?.gap !== 'none')
    return null;
  if (hasAt(tokens, at + 3, 'pitch slope fall ratio mix gradient roof scale'))
    return null;
  const hours = Number(textAt(tokens, at));
  const minutes = textAt(tokens, at + 2);
  return tokens[at]?.kind === 'digits' &&
    hours <= 24 &&
    /^[0-5]\d$/.test(minutes)
    ? { value: hours + Number(minutes) / 60, to: at + 3 }
    : null;
}

function readWithOffset(tokens: Tokens, at: number): Cardinal | null {
  const offset = OFFSETS.at(tokens, at);
  if (!offset) return null;
  const bareHalf = offset.to === at + 1;
  const hour = (bareHalf ? readBelowHundred : readCardinal)(tokens, offset.to);
  return hour &&
    hour.value >= 1 &&
    hour.value <= 12 &&
    !readUnit(tokens, hour.to)
    ? { value: hour.value + Number(offset.tag), to: hour.to }
    : null;
}

/** "10p-4a" and "7a to 3p". Alone, "4a" is amps. */
function readInitial(
  tokens: Tokens,
  from: number,
  at: number,
): { tag: string; to: number } | null {
  const letter = textAt(tokens, at);
  if ((letter !== 'a' && letter !== 'p') || tokens[at]?.gap !== 'none')
    return null;
  const withPm = tokens
    .slice(Math.max(0, from - 2), at + 6)
    .some(token => token.text === 'p' && token.gap === 'none');
  return withPm ? { tag: `${letter}m`, to: at + 1 } : null;
}
