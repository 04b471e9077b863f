import { ahead, behind } from '../../quantities/phrases';
import { measures } from '../../quantities/units';
import { isOneOf, wordList } from '../../quantities/words';
import { keyOf, sameKind, sameThing, weightOf, type Mention } from './mentions';

// What the trades say for short: "yards" of soil, "mil" for millimetres, "pounds" of pressure.
const SAID_FOR = new Set(
  'yd=cu yd,yd=sq yd,mil=mm,mil=mL,mm=mm²,mil=mm²,°=°F,°=°C,lb=psi,square=m²,g=gal,g=gauge,gal=gpf,d=penny,d=day,K=kW,gal=gpm,L=L/min,day=night'.split(
    ',',
  ),
);

const FILMS = wordList('plastic pol vapor liner film tpo epdm wear membran');

/** Whether a test holds for two mentions in either order. */
export const eitherWay = (
  one: Mention,
  other: Mention,
  test: (first: Mention, second: Mention) => unknown,
): boolean => !!(test(one, other) || test(other, one));

export const sameUnit = (one: Mention, other: Mention): boolean =>
  one.unit === other.unit || eitherWay(one, other, isSaidFor);

const isSaidFor = (short: Mention, full: Mention): unknown =>
  short.unit &&
  full.unit &&
  SAID_FOR.has(short.unit + '=' + full.unit) &&
  // A film's "mil" is a thousandth of an inch.
  !(
    short.unit === 'mil' &&
    short.value < 100 &&
    (behind(short.to, 'mils') ||
      FILMS.some(term => weightOf(short, term) + weightOf(full, term)))
  );

/** Whether the draft's unit is the note's, or one that the note left unsaid. */
export const unitsAgree = (said: Mention, wrote: Mention): boolean =>
  sameUnit(said, wrote) ||
  eitherWay(
    said,
    wrote,
    (bare, measured) =>
      bare.borrows || !(bare.unit || (bare.counts && isExtent(measured))),
  );

/** "Forty feet of fence" says how much, where "a 40-foot ladder" says which. */
const isExtent = ({ unit, to }: Mention): unknown =>
  measures(unit, 'time') ||
  (measures(unit, 'length area volume weight rating') &&
    ahead(to, 'PLURAL _ of'));

/** Whether a second mention of a value says the same thing again. */
export const restates = (one: Mention, other: Mention): boolean => {
  if (one.unit && other.unit) return sameUnit(one, other);
  return (
    (sameThing(one, other) && sameKind(one, other)) ||
    !eitherWay(
      one,
      other,
      ({ kind, counts }, second) =>
        (second.kind !== kind && (counts || kind === 'size')) ||
        (second.unit &&
          (counts || isOneOf(kind, 'label ordinal')) &&
          second.kind !== 'label'),
    )
  );
};

// Units that convert exactly, each as a multiple of the smallest.
const EXACT_MULTIPLES: Record<string, number>[] = [
  { min: 1, hr: 60 },
  { day: 1, week: 7 },
  { in: 1, ft: 12 },
  { mm: 1, cm: 10, m: 1000 },
];

/** Equal for "half an hour" and "30 minutes". Empty for a unit with no exact multiple. */
export const inSmallestUnit = ({ value, unit }: Mention): string =>
  EXACT_MULTIPLES.flatMap(({ [unit]: times }, system) =>
    times ? [system, keyOf(value * times)] : [],
  ).join();
