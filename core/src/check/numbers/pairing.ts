import { SOUNDALIKES } from '../../quantities/numberWords';
import { ahead } from '../../quantities/phrases';
import { flatMap, groupBy, indexBy, nearby } from '../lists';
import { sameUnit, unitsAgree } from './agreement';
import {
  affinity,
  isNamed,
  sameKind,
  sameThing,
  type Mention,
} from './mentions';

export type Pair = [said: Mention, wrote: Mention];

/** A score above 0 allows a pair. Without `rivals`, any such score will do. */
export type Scorer = (
  said: Mention,
  wrote: Mention,
  rivals?: boolean,
) => number;

/** Pairs mentions one to one, best score first. */
export const pairUp = (
  said: Mention[],
  wrote: Mention[],
  scoreOf: Scorer,
): Pair[] => {
  const candidates: [number, Pair][] = [];
  const taken = new Set<Mention>();
  said.forEach((one, index) => {
    for (const other of nearby(wrote, index / said.length)) {
      const score = scoreOf(one, other, said.length + wrote.length > 2);
      if (score) candidates.push([score, [one, other]]);
    }
  });
  return candidates
    .sort((a, b) => b[0] - a[0])
    .map(candidate => candidate[1])
    .filter(
      ([one, other]) =>
        !taken.has(one) && !taken.has(other) && taken.add(one).add(other),
    );
};

export const pairEqualValues = (
  said: Mention[],
  wrote: Mention[],
  scoreOf: Scorer,
  keyOf = (mention: Mention): unknown => mention.key,
): Pair[] => {
  const written = indexBy(wrote, keyOf);
  return flatMap([...groupBy(said, keyOf)], ([key, group]) =>
    pairUp(group, written(key), scoreOf),
  );
};

/** How well the draft's mention carries the note's, given that their values are equal. */
export const keeps: Scorer = (said, wrote, rivals) => {
  if (
    !unitsAgree(said, wrote) ||
    !plausible(said, wrote) ||
    !plausible(wrote, said)
  )
    return 0;
  return rivals
    ? likeness(said, wrote) +
        (said.firm && !said.price ? 20 : 0) +
        (wrote.firm ? 10 : 0)
    : 1;
};

/** How alike two mentions are in all but their values, from 1 up. */
export const likeness: Scorer = (said, wrote) =>
  (sameUnit(said, wrote) ? (said.unit ? 8 : 1) : 0) +
  (sameKind(said, wrote) ? (said.kind === 'amount' ? 2 : 6) : 0) +
  (wrote.from.field === 'scope' ? 1.5 : 1) +
  Math.min(6, affinity(said, wrote));

/** A "to" or a "both" stands for a number only beside the same thing. */
const plausible = (one: Mention, other: Mention): unknown => {
  const { kind, unit } = other;
  if (!one.unsure) return true;
  if (!ahead(one.from, SOUNDALIKES))
    return (
      (sameUnit(one, other) || (one.from.numeric && sameThing(one, other))) &&
      (one.kind !== 'ordinal' || kind !== 'amount')
    );
  if (kind === 'ordinal') return false;
  if (one.unit) return sameUnit(one, other);
  return isNamed(one)
    ? sameThing(one, other)
    : !(unit || other.counts) || kind === 'time' || ahead(one.to, 'of');
};
