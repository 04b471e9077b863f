import {
  amountOf,
  figureOf,
  lookUp,
  partOf,
  type Figure,
  type Part,
  type QuantityKind,
  type Reader,
} from './figure';
import { measure } from './measures';
import { readAnyNumber, readOrdinal } from './numbers';
import { MULTIPLIERS, SOUNDALIKES } from './numberWords';
import { ahead, around, behind, skip } from './phrases';
import { readTime } from './times';
import { tokensIn } from './tokens';
import { measures } from './units';

const MOST_SIDES = 4;

/** Extends a measure into a size ("2x4", "12/2") or a range ("3 to 4 days"). */
export const chain = (head: Part): Figure => {
  const sides = [];
  for (
    let last = head, side;
    sides.length < MOST_SIDES - 1 && (side = readSide(last));
    last = side
  )
    sides.push(side);
  if (sides[0]) return inOneUnit('size', head, ...sides);

  const conductors = readConductors(head);
  if (conductors) return figureOf('size', head, conductors);
  const { to, value, unit } = head;
  const top =
    around(head, 'to|through|thru|or|till|til|until|-, between _ and') &&
    readPart(to.next);
  if (
    !top ||
    behind(to, 'the|front|back|other|old|new one') ||
    (unit && unit !== top.unit) ||
    (to.text === '-' && to.gap && !(value < +to.next.text))
  )
    return amountOf(head);
  // "Seven to eight hundred" starts at 700.
  const scale = Math.max(
    ...tokensIn(top).map(token => lookUp(token, MULTIPLIERS)?.value ?? 1),
  );
  const bottom = value * scale < top.value ? value * scale : value;
  return inOneUnit('range', { ...head, value: bottom }, top);
};

const readSide = ({ to, unit }: Part): Part | undefined => {
  // "3 hrs x 2 techs" is no size, and the 4 of "4 x 20A" is a count.
  const side =
    ahead(to, 'x|by, /|: ^*') && !measures(unit, 'time') && readPart(to.next);
  if (
    side &&
    (unit ||
      to.text !== 'x' ||
      !measures(side.unit, 'rating weight volume pack'))
  )
    return side;
};

const readPart: Reader = from => {
  const number =
    readAnyNumber(from) ?? (behind(from, 'by') && lookUp(from, SOUNDALIKES));
  if (number && !readOrdinal(from) && !readTime(from)) return measure(number);
};

/** The second half of a cable's name: "twelve two", "14-3", "four aught". */
const readConductors = ({ from, to, value, unit }: Part): Part | undefined => {
  if (ahead(to, 'aught|ought !to')) return partOf(0, to);
  const isAGauge = !unit && value > 5 && value < 19 && value % 2 === 0;
  const wires = isAGauge && readPart(skip(to, '-'));
  if (
    wires &&
    wires.from.word === from.word &&
    !wires.unit &&
    [2, 3, 4, 5].includes(wires.value) &&
    !readSide(wires)
  )
    return wires;
};

const inOneUnit = (kind: QuantityKind, ...parts: [Part, ...Part[]]): Figure => {
  const figure = figureOf(kind, ...parts);
  const { unit } = figure;
  figure.parts = parts.map(part =>
    part.unit || !unit ? part : { ...part, unit, borrows: true },
  );
  return figure;
};
