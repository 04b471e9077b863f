import { joined, partOf, type Part, type Reader } from './figure';
import { readAndFraction } from './fractions';
import { readNumber, skipOfA } from './numbers';
import { ahead, around, behind, skip } from './phrases';
import { readUnit, readUnitName } from './units';

const SUBUNITS: Record<string, [unit: string, per: number]> = {
  ft: ['in', 12],
  hr: ['min', 60],
  lb: ['oz', 16],
};
export const ONE = `
a|an|another|extra|xtra|addl|additional|full
a|an|another|the extra|additional|further|added
a|an|another full|whole|good|solid|entire`;
const ROUGHLY = 'tops|max|ish|extra|more, or so|two|less';
const SAID_WITHOUT_ONE =
  'hour|hr|day|week|month|year|inch|foot|yard|meter|mile|gallon|quart|liter|tonne|pound|acre';

/** A number with its unit, if it has one: "six inches", "6' 8"", "two hours and a half". */
export const measure = (number: Part): Part => {
  const { value, from, to } = number;
  const unit =
    readUnit(to) ??
    ((value < 1 || behind(to, 'couple')) && readUnitName(skipOfA(to)));
  return unit ? withRemainder(partOf(value, from, unit.to, unit.tag)) : number;
};

/** One of a unit, with no number said: "an hour", "extra day", "inch and a half". */
export const readLoneUnit: Reader = from => {
  const name = skip(from, ONE);
  if (name.text === 'fortnight') return partOf(2, from, name.next, 'week');
  const unit = readUnitName(name);
  if (!unit || behind(unit.to, 'PLURAL')) return;
  const part = withRemainder(partOf(1, from, unit.to, unit.tag));
  const counted =
    (name !== from ||
      (ahead(unit.to, ROUGHLY) && !behind(from, 'THE|per|next|same|each'))) &&
    behind(unit.to, SAID_WITHOUT_ONE);
  const runsOn = part.value > 1 && !behind(from, 'per');
  if (counted || runsOn) return part;
};

const withRemainder = (whole: Part): Part => {
  const { value, unit, to } = whole;
  const added = readAndFraction(to);
  // In "ten feet and a half inch valve" the half has a unit of its own.
  if (added && unit !== 'A' && !readUnit(added.to))
    return joined(whole, added, value + added.value);

  const [smaller, per = 0] = SUBUNITS[unit] ?? [];
  const rest = smaller && readNumber(skip(to, '^-, and|&|n'));
  if (!rest || (rest.value && rest.value < 1) || rest.value >= per)
    return whole;
  const named = readUnit(rest.to);
  const tail = partOf(rest.value, rest.from, (named ?? rest).to, smaller);
  const belongs = named
    ? named.tag === smaller || around(rest, 'h _ m')
    : around(rest, "foot|'|h|hour _ !/|x|by");
  // "40 ft 2 inch pipe" is a length and a size, and "six foot eight door" one height.
  const namesProduct =
    unit === 'ft' &&
    value > 9 &&
    ahead(tail.to, 'WORD') &&
    !ahead(tail.to, 'long|wide|high|tall|deep');
  return belongs && !namesProduct
    ? {
        ...joined(whole, tail, value + rest.value / per),
        pieces: [whole, tail],
      }
    : whole;
};
