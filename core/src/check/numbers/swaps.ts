import { nearby } from '../lists';
import { isPlaceTerm } from '../terms';
import { sameUnit, unitsAgree } from './agreement';
import { affinity } from './context';
import type { Mention } from './mentions';
import { keyOf, type Pair } from './pairing';

// Unlike quantities seldom trade places, so they need more evidence.
const MARGIN = { alike: 0.5, unlike: 2.5 };
const CLEAR_LEAD = 0.45;

/** The pairs whose values have traded places, each now paired by what it is said of. */
export function findSwaps(pairs: Pair[]): Pair[] {
  const ordered = [...pairs].sort(
    (a, b) => a.said.part.first - b.said.part.first,
  );
  const swapped = new Set<Pair>();
  return ordered.flatMap((one, index) => {
    if (swapped.has(one)) return [];
    const other = nearby(ordered, index / ordered.length).find(
      pair => !swapped.has(pair) && traded(one, pair),
    );
    if (!other) return [];
    swapped.add(one).add(other);
    return [
      { said: one.said, wrote: other.wrote },
      { said: other.said, wrote: one.wrote },
    ];
  });
}

function traded(one: Pair, other: Pair): boolean {
  if (keyOf(one.said) === keyOf(other.said)) return false;
  if (!unitsAgree(one.said, other.wrote) || !unitsAgree(other.said, one.wrote))
    return false;
  const unitsCross =
    sameUnit(one.said, other.wrote) && sameUnit(other.said, one.wrote);
  if (
    unitsCross &&
    !sameUnit(one.said, other.said) &&
    (one.said.counts ||
      other.said.counts ||
      one.said.figure.next === other.said.figure.first)
  )
    return true;
  if (!unitsAgree(one.said, one.wrote) || !unitsAgree(other.said, other.wrote))
    return unitsCross;
  // A count and a measure that both kept their units stayed put.
  if (
    [one, other].every(pair => sameUnit(pair.said, pair.wrote)) &&
    !sameUnit(one.said, other.said) &&
    one.said.figure.kind !== 'time' &&
    other.said.figure.kind !== 'time'
  )
    return false;
  if (
    (one.wrote.figure.kind === 'time') !==
    (other.wrote.figure.kind === 'time')
  )
    return false;
  if (
    [one, other].some(pair => pair.said.counts) &&
    [one, other].some(pair => !Number.isInteger(pair.said.part.value))
  )
    return false;
  const keptRole = (role: string): boolean =>
    [one, other].some(
      pair => pair.said.context.has(role) && pair.wrote.context.has(role),
    );
  const lostRole = [one, other].some(
    ({ said, wrote }) =>
      (said.context.has('<old>') && wrote.context.has('<new>')) ||
      (said.context.has('<new>') && wrote.context.has('<old>')),
  );
  if (
    keptRole('<old>') &&
    !lostRole &&
    one.wrote.passage !== other.wrote.passage
  )
    return false;
  const crossed =
    affinity(one.said.context, other.wrote.context) +
    affinity(other.said.context, one.wrote.context);
  const straight =
    affinity(one.said.context, one.wrote.context) +
    affinity(other.said.context, other.wrote.context);
  const alike =
    one.wrote.figure.kind === other.wrote.figure.kind &&
    (one.wrote.figure.kind === 'time' ||
      sameUnit(one.wrote, other.wrote) ||
      (one.said.part.unit !== null && sameUnit(one.said, other.said)));
  if (alike && tookPlaceOf(one, other) && tookPlaceOf(other, one)) return true;
  return crossed - straight > (alike ? MARGIN.alike : MARGIN.unlike);
}

/** Whether a place that clearly had one quantity in the note clearly has the other in the draft. */
function tookPlaceOf(one: Pair, other: Pair): boolean {
  const lead = (term: string, near: Mention, far: Mention): number =>
    (near.context.get(term) ?? 0) - (far.context.get(term) ?? 0);
  return [...one.said.context.keys()].some(
    term =>
      isPlaceTerm(term) &&
      lead(term, one.said, other.said) > CLEAR_LEAD &&
      lead(term, other.wrote, one.wrote) > CLEAR_LEAD,
  );
}
