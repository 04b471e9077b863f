import { nearby } from '../lists';
import { sameUnit, unitsAgree } from './agreement';
import { affinity } from './context';
import type { Mention } from './mentions';
import { keyOf, type Pair } from './pairing';

const CLEAR_MARGIN = 0.8;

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
  if (
    !unitsAgree(one.said, one.wrote) !== !unitsAgree(other.said, other.wrote) &&
    !(sameUnit(one.said, other.wrote) && sameUnit(other.said, one.wrote))
  )
    return false;
  if (
    sameUnit(one.said, one.wrote) &&
    one.said.part.unit &&
    !sameUnit(one.said, other.wrote) &&
    other.wrote.part.unit
  )
    return false;
  if (
    (one.wrote.figure.kind === 'time') !==
    (other.wrote.figure.kind === 'time')
  )
    return false;
  const there = fit(one.said, other.wrote);
  const back = fit(other.said, one.wrote);
  return (
    there + back - fit(one.said, one.wrote) - fit(other.said, other.wrote) >
    CLEAR_MARGIN
  );
}

function fit(said: Mention, wrote: Mention): number {
  const unit = !unitsAgree(said, wrote)
    ? -20
    : said.part.unit && sameUnit(said, wrote)
      ? 8
      : 0;
  return (
    unit +
    (said.figure.kind === wrote.figure.kind ? 4 : 0) +
    affinity(said.context, wrote.context)
  );
}
