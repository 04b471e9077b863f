import { readCardinal } from './cardinals';
import { chain } from './chains';
import {
  amountOf,
  figureOf,
  isAmount,
  joined,
  lookUp,
  partOf,
  unsureIf,
  type Figure,
  type Part,
  type Reader,
  type Reading,
  type Readings,
} from './figure';
import { isContactDetail, isDoubtful, standsForANoun } from './lookalikes';
import { measure } from './measures';
import { readAnyNumber, readNumber, readPieces } from './numbers';
import { SMALL, TENS } from './numberWords';
import { inThousands, otherReadings } from './otherReadings';
import { ahead, behind } from './phrases';
import { countsThings, thingOf } from './things';
import { lengthOf, runOf } from './tokens';
import { isOneOf } from './words';

const LABELS = `
#|r|number|unit|apartment|apt|suite|ste|room|rm|building|bldg|block|lot|plot|zone|level|type|code
schedule|sch|class|cat|category|phase|stage|model|size|circuit|ckt|bay|space|merv, !below|above|to grade`;

/** A number with all that belongs to it, and the other ways that it could be meant. */
export const readAmounts: Reader<Readings> = from => {
  const number = readAnyNumber(from);
  if (!number) return;
  const whole = build(withEcho(number));
  const split = readSplit(whole, number);
  if (
    split &&
    readPieces(from) &&
    (ahead(whole.to, 'pitch|slope') ||
      (namesASize(whole) && countsThings(whole)))
  )
    return [split, [whole]];
  // "10k" is ten thousand, and "3000K" a colour of light.
  return whole.unit === 'K' && whole.value < 1000
    ? [[inThousands(whole)], [whole]]
    : [[whole], ...otherReadings(whole), ...(split ? [split] : [])];
};

const build = (number: Part): Figure => {
  const { value, from, to } = number;
  const figure = chain(measure(number));
  const { unit } = figure;
  const personal = isContactDetail(figure);
  if (personal || !isAmount(figure)) return unsureIf(personal, figure);
  const labelled = isLabelled(number);
  if (!to.gap && /^[a-rt-w]$/.test(to.text) && (!unit || labelled))
    return figureOf('label', partOf(value, from, to.next, unit || to.text));
  return !unit && labelled
    ? figureOf('label', number)
    : unsureIf(isDoubtful(figure), figure);
};

/** "Unit 12", "#10", "No. 3", "R-13", "FD30". */
const isLabelled = ({ from, value }: Part): unknown =>
  behind(from, LABELS) ||
  // "Flat 12" is a home, and "flat 1200" a price.
  (behind(from, '!a flat') && (value < 100 || value % 25)) ||
  (from.prev.word && ahead(from, '!x _ ^DIGITS')) ||
  (from.prev.dotted && behind(from, 'no'));

/** "Three (3)" says one number twice. */
const withEcho = (number: Part): Part => {
  const echo = ahead(number.to, '(') && readNumber(number.to.next);
  return echo?.value === number.value && ahead(echo.to, ')')
    ? joined(number, runOf(echo.to))
    : number;
};

/** The same words as two numbers: "two twenty amp breakers", "2 1/2 inch valves". */
const readSplit = (whole: Figure, number: Part): Reading | undefined => {
  const { from } = whole;
  if (lengthOf(number) < 2) return;
  const longest = readCardinal(from);
  const count =
    longest && longest.to.at < number.to.at
      ? longest
      : (lookUp(from, TENS) ?? lookUp(from, SMALL));
  const rest = count && readAnyNumber(count.to);
  if (!rest) return;
  // "One twenty amp breaker" may become "a 20-amp breaker".
  const meansA =
    count.value === 1 &&
    rest.value > 9 &&
    ((namesASize(whole) && thingOf(whole)[0]) ||
      (standsForANoun(from) && !behind(from, 'a|the')));
  return [unsureIf(meansA, amountOf(count)), build(rest)];
};

const namesASize = ({ unit, to }: Figure): unknown =>
  unit && !isOneOf(unit, 'V mm mil') && !behind(to, 'PLURAL');
