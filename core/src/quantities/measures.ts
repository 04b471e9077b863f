import { afterAnd, type Cardinal } from './cardinals';
import type { Part } from './figure';
import { readAddedFraction } from './fractions';
import { readNumber, skipOfA } from './numbers';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { dimensionOf, readUnit, readUnitName } from './units';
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
export function measure(tokens: Tokens, first: number, number: Cardinal): Part {
  const takesOf =
    number.value < 1 || textAt(tokens, number.next - 1) === 'couple';
  const read =
    readUnit(tokens, number.next) ??
    (takesOf ? readUnitName(tokens, skipOfA(tokens, number.next)) : null);
  const part = {
    value: number.value,
    unit: read?.unit ?? null,
    first,
    next: read?.next ?? number.next,
  };
  return read ? withRemainder(tokens, part) : part;
}

/** One of a unit, with no number said: "an hour", "extra day", "inch and a half". */
export function readLoneUnit(tokens: Tokens, first: number): Part | null {
  const at = ONE.at(tokens, first)?.next ?? first;
  if (textAt(tokens, at) === 'fortnight')
    return { value: 2, unit: 'week', first, next: at + 1 };
  const read = readUnitName(tokens, at);
  if (!read || isPlural(textAt(tokens, read.next - 1))) return null;
  const part = withFraction(tokens, {
    value: 1,
    unit: read.unit,
    first,
    next: read.next,
  });
  if (part.value > 1) return part;
  const withMinutes = part.unit === 'hr' && withRemainder(tokens, part);
  if (
    withMinutes &&
    withMinutes.value > 1 &&
    textAt(tokens, first - 1) !== 'per'
  )
    return withMinutes;
  const counted =
    (at > first ||
      (ROUGHLY.at(tokens, read.next) !== null &&
        !/^(the|per|that|this|next|same|each)$/.test(
          textAt(tokens, first - 1),
        ))) &&
    SAID_WITHOUT_ONE.has(textAt(tokens, read.next - 1));
  return counted ? withRemainder(tokens, part) : null;
}

function withFraction(tokens: Tokens, part: Part): Part {
  const said =
    afterAnd(tokens, part.next) > part.next && Number.isInteger(part.value);
  const added = said && readAddedFraction(tokens, part.next);
  if (!added || dimensionOf(part.unit) === 'rating') return part;
  // In "ten feet and a half inch valve" the half has a unit of its own.
  return readUnit(tokens, added.next)
    ? part
    : { ...part, value: part.value + added.value, next: added.next };
}

function withRemainder(tokens: Tokens, whole: Part): Part {
  const part = withFraction(tokens, whole);
  const smaller = SUBUNITS.get(part.unit ?? '');
  if (!smaller || !Number.isInteger(part.value)) return part;
  const hyphen =
    textAt(tokens, part.next) === '-' && tokens[part.next]?.gap === 'none';
  const at = hyphen ? part.next + 1 : afterAnd(tokens, part.next);
  const rest = readNumber(tokens, at);
  if (!rest || (rest.value > 0 && rest.value < 1) || rest.value >= smaller.per)
    return part;
  const unit = readUnit(tokens, rest.next);
  const next = unit?.next ?? rest.next;
  // "40 ft 2 inch pipe" is a length and a size, and "six foot eight door" one height.
  const namesProduct =
    part.unit === 'ft' &&
    part.value > 9 &&
    isContentWord(tokens, next) &&
    !/^(long|wide|high|tall|deep)$/.test(textAt(tokens, next));
  const understood =
    at === part.next &&
    /^(foot|'|h|hour)$/.test(textAt(tokens, at - 1)) &&
    !/^(\/|x|by)$/.test(textAt(tokens, next));
  const belongs = unit
    ? unit.unit === smaller.unit ||
      (unit.unit === 'm' && textAt(tokens, at - 1) === 'h')
    : understood;
  return belongs && !namesProduct
    ? {
        ...part,
        value: part.value + rest.value / smaller.per,
        next,
        pieces: [
          part,
          { value: rest.value, unit: smaller.unit, first: at, next },
        ],
      }
    : part;
}
