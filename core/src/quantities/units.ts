import type { Reader } from './figure';
import { ahead, type Match } from './phrases';
import { UNIT_SPELLINGS } from './unitTable';
import { isOneOf } from './words';

const UNITS: Record<string, string> = {};
const DIMENSIONS: Record<string, string> = {};
for (const [dimension, units] of Object.entries(UNIT_SPELLINGS)) {
  for (const spellings of units.trim().split('\n')) {
    const unit = spellings.replace(/[+|,].*/, '');
    UNITS[unit] = spellings.toLowerCase();
    DIMENSIONS[unit] = dimension;
  }
}
export { UNITS };

const BEFORE_A_UNIT =
  'more|extra|additional|further|full|whole|solid|total|added|addl|xtra|ish|odd|plus|+|something';
const NOT_A_UNIT = `
bar stool+|sink|lights
square posts|columns|tiles|boxes|edge|corners|d
sheet metal|vinyl|rock
tube|night|sec light+|shift+|cam*
load bearing|center+|calc*
box gutter+|room|vents|fans
yard drains|lights|hydrants
meter base+|socket+|box+
a|w|c /
a|w|c|f|t &
a|w|c|f|t ^DIGITS`;
// "4 in pvc" and "6 in deep", but not "3 in the hall" or "2 in kitchen".
const INCHES = `
DIGITS _ in WORD|x|by|of|to|from|off|above|below|on|at
DIGITS _ in !*`;

/** Whether a unit is of one of these dimensions from the table, or of any. */
export const measures = (unit: string, dimensions?: string): boolean => {
  const dimension = DIMENSIONS[unit];
  return !!dimension && isOneOf(dimension, dimensions ?? dimension);
};

/** A unit's name, with no number before it. */
export const readUnitName: Reader<Match> = from =>
  from.text[1] && from.text !== 'in' ? ahead(from, UNITS) : undefined;

/** The unit of the number that ends at this token. */
export const readUnit: Reader<Match> = from => {
  if (ahead(from, BEFORE_A_UNIT)) return readUnitName(from.next);
  const unit = ahead(from, UNITS);
  const isAWord =
    unit &&
    from.gap === ' ' &&
    (ahead(from, NOT_A_UNIT) ||
      (ahead(from, 'a|w|c|f|t') && !from.capital) ||
      (from.text === 'in' &&
        !from.dotted &&
        (!ahead(from, INCHES) || ahead(from, 'in PLACE'))));
  return isAWord ? undefined : unit;
};
