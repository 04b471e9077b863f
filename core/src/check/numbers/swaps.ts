import { textAt } from '../../quantities/tokens';
import { groupBy, nearby } from '../lists';
import { isPlaceTerm } from '../terms';
import { sameUnit, unitsAgree } from './agreement';
import type { Role } from './context';
import { affinity, type Mention } from './mentions';
import { keyOf, type Pair } from './pairing';

// Unlike quantities seldom trade places, so they need more evidence.
const MARGIN = { alike: 0.5, unlike: 2.5 };
const ROLES: Role[] = ['<old>', '<new>'];
const CLEAR_LEAD = 0.45;

/** The pairs whose values have traded places, each now paired by what it is said of. */
export function findSwaps(pairs: Pair[]): Pair[] {
  if (pairs.length < 2) return [];
  // A unit or a room that is named twice has no one place to be in.
  const byValue = groupBy(pairs, pair => keyOf(pair.said));
  const ordered = pairs
    .filter(
      pair =>
        pair.wrote.figure.kind !== 'label' ||
        byValue.get(keyOf(pair.said))?.length === 1,
    )
    .sort((a, b) => a.said.part.from - b.said.part.from);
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
  if (!unitsAgree(one.said, one.wrote) || !unitsAgree(other.said, other.wrote))
    return unitsCross;
  // "Three 2-inch boots" became "two 3-inch boots".
  const countAndSize =
    one.said.counts ||
    other.said.counts ||
    one.said.figure.to === other.said.figure.from;
  if (unitsCross && countAndSize && !sameUnit(one.said, other.said))
    return true;
  return (
    couldTrade(one, other) &&
    !keptTheirRoles(one, other) &&
    wordsCross(one, other)
  );
}

function couldTrade(one: Pair, other: Pair): boolean {
  const both = [one, other];
  const times = both.filter(pair => pair.wrote.figure.kind === 'time').length;
  if (times > 0) return times === 2;
  const keptUnlikeUnits =
    both.every(pair => sameUnit(pair.said, pair.wrote)) &&
    !sameUnit(one.said, other.said);
  const fractionalCount =
    both.some(pair => pair.said.counts) &&
    both.some(pair => !Number.isInteger(pair.said.part.value));
  const keptUnlikeShapes =
    both.every(pair => pair.said.figure.kind === pair.wrote.figure.kind) &&
    both.filter(pair => pair.said.figure.kind === 'size').length === 1;
  return !keptUnlikeShapes && !keptUnlikeUnits && !fractionalCount;
}

/** The old size told in the reason, and the new one in the scope. */
function keptTheirRoles(one: Pair, other: Pair): boolean {
  const went = (origin: Role, target: Role): boolean =>
    [one, other].some(
      ({ said, wrote }) =>
        said.context().has(origin) && wrote.context().has(target),
    );
  return (
    one.wrote.passage !== other.wrote.passage &&
    went('<old>', '<old>') &&
    !went('<old>', '<new>') &&
    !went('<new>', '<old>')
  );
}

function wordsCross(one: Pair, other: Pair): boolean {
  const { kind } = one.wrote.figure;
  const oneUnit =
    sameUnit(one.wrote, other.wrote) ||
    (one.said.part.unit !== null && sameUnit(one.said, other.said));
  const alike =
    kind === other.wrote.figure.kind && (kind === 'time' || oneUnit);
  if (alike && tookPlaceOf(one, other) && tookPlaceOf(other, one)) return true;
  const replaces =
    isReplacement(one.wrote, other.wrote) ||
    isReplacement(other.wrote, one.wrote);
  const fit = ({ said }: Pair, { wrote }: Pair): number =>
    replaces
      ? Number(
          ROLES.some(
            role => said.context().has(role) && wrote.context().has(role),
          ),
        )
      : affinity(said, wrote);
  return (
    fit(one, other) + fit(other, one) - fit(one, one) - fit(other, other) >
    (alike ? MARGIN.alike : MARGIN.unlike)
  );
}

/** Whether a place that clearly had one quantity in the note clearly has the other in the draft. */
function tookPlaceOf(one: Pair, other: Pair): boolean {
  const leads = (term: string, near: Mention, far: Mention): boolean =>
    (near.context().get(term) ?? 0) - (far.context().get(term) ?? 0) >
    CLEAR_LEAD;
  return [...one.said.context().keys()].some(
    term =>
      isPlaceTerm(term) &&
      leads(term, one.said, other.said) &&
      leads(term, other.wrote, one.wrote),
  );
}

/** In "replace the 1/2 lines with 3/4 lines" the other words are about both, and only old and new tell. */
function isReplacement(old: Mention, fresh: Mention): boolean {
  const { passage, figure } = fresh;
  const afterWith = [1, 2].some(
    back => textAt(passage.tokens, figure.from - back) === 'with',
  );
  return (
    afterWith &&
    old.passage === passage &&
    old.context().has('<old>') &&
    fresh.context().has('<new>')
  );
}
