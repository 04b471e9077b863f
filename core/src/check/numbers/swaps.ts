import { isWhole } from '../../quantities/figure';
import { indexBy, nearby } from '../lists';
import { eitherWay, sameUnit, unitsAgree } from './agreement';
import type { Role } from './context';
import { affinity, sameKind, weightOf, type Mention } from './mentions';
import type { Pair } from './pairing';

// Unlike quantities seldom trade places, so they need more evidence.
const MARGIN_IF_ALIKE = 0.5;
const MARGIN_IF_UNLIKE = 2.5;
const CLEAR_LEAD = 0.45;

/** The pairs whose values have traded places, each now paired by what it is said of. */
export const findSwaps = (pairs: Pair[]): Pair[] => {
  // A unit or a room that is named twice has no one place to be in.
  const withValue = indexBy(pairs, ([said]) => said.key);
  const ordered = pairs
    .filter(
      ([said, wrote]) => wrote.kind !== 'label' || !withValue(said.key)[1],
    )
    .sort(([one], [other]) => one.from.at - other.from.at);
  const swapped = new Set<Pair>();
  return ordered.flatMap((one, index): Pair[] => {
    const other =
      !swapped.has(one) &&
      nearby(ordered, index / ordered.length).find(
        pair => !swapped.has(pair) && traded(...one, ...pair),
      );
    if (!other) return [];
    swapped.add(one).add(other);
    return [
      [one[0], other[1]],
      [other[0], one[1]],
    ];
  });
};

/** A test of two pairs: what the note said and the draft wrote with one value, then with another. */
type CrossTest = (
  said: Mention,
  wrote: Mention,
  otherSaid: Mention,
  otherWrote: Mention,
) => unknown;

const traded: CrossTest = (said, wrote, otherSaid, otherWrote) => {
  type Test = (one: Mention, other: Mention) => boolean;
  const straight = (test: Test): boolean =>
    test(said, wrote) && test(otherSaid, otherWrote);
  const crossed = (test: Test): boolean =>
    test(said, otherWrote) && test(otherSaid, wrote);

  if (said.key === otherSaid.key || !crossed(unitsAgree)) return false;
  if (!straight(unitsAgree)) return crossed(sameUnit);
  const unlikeUnits = !sameUnit(said, otherSaid);
  const counts = said.counts || otherSaid.counts;
  // "Three 2-inch boots" became "two 3-inch boots".
  if (
    unlikeUnits &&
    crossed(sameUnit) &&
    (counts || said.to === otherSaid.from)
  )
    return true;

  const couldTrade = eitherWay(wrote, otherWrote, one => one.kind === 'time')
    ? sameKind(wrote, otherWrote)
    : !(unlikeUnits && straight(sameUnit)) &&
      (!counts || (isWhole(said) && isWhole(otherSaid))) &&
      !(
        straight(sameKind) &&
        (said.kind === 'size') !== (otherSaid.kind === 'size')
      );
  return couldTrade && wordsCross(said, wrote, otherSaid, otherWrote);
};

const wordsCross: CrossTest = (said, wrote, otherSaid, otherWrote) => {
  const oldBecame = (role: Role): number =>
    weightOf(said, 'OLD') * weightOf(wrote, role) +
    weightOf(otherSaid, 'OLD') * weightOf(otherWrote, role);
  // The old size told in the reason, and the new one in the scope.
  if (
    wrote.from.field !== otherWrote.from.field &&
    oldBecame('OLD') &&
    !oldBecame('NEW')
  )
    return false;

  const gain =
    affinity(said, otherWrote) +
    affinity(otherSaid, wrote) -
    affinity(said, wrote) -
    affinity(otherSaid, otherWrote);
  return sameKind(wrote, otherWrote)
    ? gain > MARGIN_IF_ALIKE ||
        (tookPlaceOf(said, wrote, otherSaid, otherWrote) &&
          tookPlaceOf(otherSaid, otherWrote, said, wrote))
    : gain > MARGIN_IF_UNLIKE;
};

/** Whether a term that clearly had one quantity in the note clearly has the other in the draft. */
const tookPlaceOf: CrossTest = (said, wrote, otherSaid, otherWrote) =>
  !wrote.counts &&
  [...said.near()].some(
    ([term, weight]) =>
      weight - weightOf(otherSaid, term) > CLEAR_LEAD &&
      weightOf(otherWrote, term) - weightOf(wrote, term) > CLEAR_LEAD,
  );
