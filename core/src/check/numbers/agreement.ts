import { MONTH_OF_YEAR } from '../../quantities/dates';
import { textAt } from '../../quantities/tokens';
import { dimensionOf } from '../../quantities/units';
import { isPlural } from '../../quantities/wordClasses';
import { wordList } from '../../quantities/wordSet';
import { overlap } from '../terms';
import type { Mention } from './mentions';
import { valueKey } from './readings';

// What the trades say for short: "yards" of soil, "mil" for millimetres, "pounds" of pressure.
const SAID_FOR = new Set(
  `yd=cu yd,yd=sq yd,mil=mm,mil=mL,mm=mm²,mil=mm²,°=°F,°=°C,lb=psi,square=m²,g=gal,g=gauge,gal=gpf,d=penny,d=day,K=kW,gal=gpm,L=L/min,day=night`
    .split(',')
    .flatMap(pair => [pair, pair.split('=').reverse().join('=')]),
);

const FILMS = wordList('plastic pol vapor liner film tpo epdm wear membran');

export function sameUnit(one: Mention, other: Mention): boolean {
  if (one.part.unit === other.part.unit) return true;
  if (!one.part.unit || !other.part.unit) return false;
  return (
    SAID_FOR.has(`${one.part.unit}=${other.part.unit}`) &&
    !isFilmGauge(one, other)
  );
}

/** A film's "mil" is a thousandth of an inch. */
const isFilmGauge = (one: Mention, other: Mention): boolean =>
  [one.part.unit, other.part.unit].includes('mil') &&
  one.part.value < 100 &&
  (textAt(one.passage.tokens, one.part.to - 1) === 'mils' ||
    FILMS.some(term => one.context().has(term) || other.context().has(term)));

/** Whether the draft's unit is the note's, or one that the note left unsaid. */
export function unitsAgree(said: Mention, wrote: Mention): boolean {
  if (sameUnit(said, wrote)) return true;
  if (said.part.borrowedUnit || wrote.part.borrowedUnit) return true;
  if (said.part.unit && wrote.part.unit) return false;
  const [bare, measured] = said.part.unit ? [wrote, said] : [said, wrote];
  return !(bare.counts && isExtent(measured));
}

/** "Forty feet of fence" says how much, where "a 40-foot ladder" says which. */
function isExtent({ passage, part }: Mention): boolean {
  const dimension = dimensionOf(part.unit);
  if (!dimension || dimension === 'pack' || dimension === 'layer') return false;
  return (
    dimension === 'duration' ||
    (textAt(passage.tokens, part.to) === 'of' &&
      isPlural(textAt(passage.tokens, part.to - 1)))
  );
}

/** Whether a second mention of a value says the same thing again. */
export function restates(one: Mention, other: Mention): boolean {
  if (!unitsAgree(one, other)) return false;
  if (one.part.unit && other.part.unit) return sameUnit(one, other);
  if (
    overlap(one.thing, other.thing) > 0 &&
    one.figure.kind === other.figure.kind
  )
    return true;
  if (one.part.unit === MONTH_OF_YEAR || other.part.unit === MONTH_OF_YEAR)
    return one.figure.parts.length > 1 && other.figure.parts.length > 1;
  const names = [one, other].some(
    ({ figure }) => figure.kind === 'label' || figure.kind === 'ordinal',
  );
  if (
    names &&
    [one, other].some(({ part }) => dimensionOf(part.unit)) &&
    !sameUnit(one, other)
  )
    return false;
  if ((one.figure.kind === 'size') !== (other.figure.kind === 'size'))
    return false;
  return (
    !(one.counts || other.counts) ||
    (one.figure.kind === other.figure.kind && sameUnit(one, other))
  );
}

const EXACT_MULTIPLES = new Map<string | null, [number, string]>([
  ['min', [1, 'min']],
  ['hr', [60, 'min']],
  ['day', [1, 'day']],
  ['week', [7, 'day']],
  ['in', [1, 'in']],
  ['ft', [12, 'in']],
  ['mm', [1, 'mm']],
  ['cm', [10, 'mm']],
  ['m', [1000, 'mm']],
]);

/** Equal for "half an hour" and "30 minutes". Null for a unit with no exact multiple. */
export function inSmallestUnit({ part }: Mention): string | null {
  const multiple = EXACT_MULTIPLES.get(part.unit);
  return multiple
    ? `${valueKey(part.value * multiple[0])} ${multiple[1]}`
    : null;
}

const RIVAL_SYSTEMS = [
  [wordList('in ft yd'), wordList('mm cm m')],
  [wordList('gal qt'), wordList('L mL')],
  [wordList('psi'), wordList('bar kPa')],
  [wordList('lb'), wordList('kg')],
  [wordList('°F'), wordList('°C')],
].flatMap(systems => [systems, [...systems].reverse()]);

/** Whether the draft gave a bare number a unit from a system that the note doesn't use. */
export function isForeignUnit(
  said: Mention,
  wrote: Mention,
  noteUnits: ReadonlySet<string | null>,
): boolean {
  const { unit, value } = wrote.part;
  // Metric trades still buy timber and fittings by the inch, and others post sizes in millimetres.
  if (
    said.part.unit ||
    !unit ||
    (unit === 'mm'
      ? value >= 50
      : (unit === 'in' || unit === 'ft') && value <= 12)
  )
    return false;
  const used = (system: string[] = []): boolean =>
    system.some(each => noteUnits.has(each));
  return RIVAL_SYSTEMS.some(
    ([own, rival]) => own?.includes(unit) && !used(own) && used(rival),
  );
}
