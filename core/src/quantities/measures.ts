import { afterAnd, type Cardinal } from './cardinals';
import type { Part } from './figure';
import { readAddedFraction } from './fractions';
import { readNumber, skipOfA } from './numbers';
import { phraseList } from './phrases';
import { hasAt, textAt, type Tokens } from './tokens';
import { dimensionOf, readUnit, readUnitName, UNIT_OPENERS } from './units';
import { isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const SUBUNITS = new Map([
  ['ft', { unit: 'in', per: 12 }],
  ['hr', { unit: 'min', per: 60 }],
  ['lb', { unit: 'oz', per: 16 }],
]);
const ONE = phraseList(`
  a|an|another|extra|xtra|addl|additional, a|an|another|the extra|additional|further|added,
  a|an|another full|whole|good|solid|entire, full`);
const ROUGHLY = phraseList('or so|two|less, tops|max|ish|extra|more');
const SAID_WITHOUT_ONE = wordSet(
  'hour hr day week month year inch foot yard metre mile gallon quart litre liter tonne pound acre',
);

/** A number with its unit, if it has one: "six inches", "6' 8"", "two hours and a half". */
export function measure(tokens: Tokens, from: number, number: Cardinal): Part {
  const takesOf =
    number.value < 1 || textAt(tokens, number.to - 1) === 'couple';
  const read =
    readUnit(tokens, number.to) ??
    (takesOf ? readUnitName(tokens, skipOfA(tokens, number.to)) : null);
  const part = {
    value: number.value,
    unit: read?.unit ?? null,
    from,
    to: read?.to ?? number.to,
  };
  return read ? withRemainder(tokens, part) : part;
}

/** One of a unit, with no number said: "an hour", "extra day", "inch and a half". */
export function readLoneUnit(tokens: Tokens, from: number): Part | null {
  const at = ONE.at(tokens, from)?.to ?? from;
  if (textAt(tokens, at) === 'fortnight')
    return { value: 2, unit: 'week', from, to: at + 1 };
  const read = readUnitName(tokens, at);
  if (!read || isPlural(textAt(tokens, read.to - 1))) return null;
  const part = withFraction(tokens, {
    value: 1,
    unit: read.unit,
    from,
    to: read.to,
  });
  if (part.value > 1) return part;
  const withMinutes = part.unit === 'hr' && withRemainder(tokens, part);
  if (
    withMinutes &&
    withMinutes.value > 1 &&
    textAt(tokens, from - 1) !== 'per'
  )
    return withMinutes;
  const counted =
    (at > from ||
      (ROUGHLY.at(tokens, read.to) !== null &&
        !hasAt(tokens, from - 1, 'the per that this next same each'))) &&
    SAID_WITHOUT_ONE.has(textAt(tokens, read.to - 1));
  return counted ? withRemainder(tokens, part) : null;
}

function withFraction(tokens: Tokens, part: Part): Part {
  const said =
    afterAnd(tokens, part.to) > part.to && Number.isInteger(part.value);
  const added = said && readAddedFraction(tokens, part.to);
  if (!added || dimensionOf(part.unit) === 'rating') return part;
  // In "ten feet and a half inch valve" the half has a unit of its own.
  return readUnit(tokens, added.to)
    ? part
    : { ...part, value: part.value + added.value, to: added.to };
}

function withRemainder(tokens: Tokens, whole: Part): Part {
  const part = withFraction(tokens, whole);
  const smaller = SUBUNITS.get(part.unit ?? '');
  if (!smaller || !Number.isInteger(part.value)) return part;
  const hyphen =
    textAt(tokens, part.to) === '-' && tokens[part.to]?.gap === 'none';
  const at = hyphen ? part.to + 1 : afterAnd(tokens, part.to);
  const rest = readNumber(tokens, at);
  if (!rest || (rest.value > 0 && rest.value < 1) || rest.value >= smaller.per)
    return part;
  const unit = readUnit(tokens, rest.to);
  const to = unit?.to ?? rest.to;
  // "40 ft 2 inch pipe" is a length and a size, and "six foot eight door" one height.
  const namesProduct =
    part.unit === 'ft' &&
    part.value > 9 &&
    isContentWord(tokens, to) &&
    !hasAt(tokens, to, 'long wide high tall deep');
  const understood =
    at === part.to &&
    hasAt(tokens, at - 1, "foot ' h hour") &&
    !hasAt(tokens, to, '/ x by');
  const belongs = unit
    ? unit.unit === smaller.unit ||
      (unit.unit === 'm' && textAt(tokens, at - 1) === 'h')
    : understood;
  return belongs && !namesProduct
    ? {
        ...part,
        value: part.value + rest.value / smaller.per,
        to,
        pieces: [part, { value: rest.value, unit: smaller.unit, from: at, to }],
      }
    : part;
}

export const LONE_UNIT_OPENERS = [...ONE.openers, ...UNIT_OPENERS, 'fortnight'];
