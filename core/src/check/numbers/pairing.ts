import { SOUNDALIKES } from '../../quantities/numberWords';
import { textAt } from '../../quantities/tokens';
import { groupBy, nearby } from '../lists';
import { overlap } from '../terms';
import { sameUnit, unitsAgree } from './agreement';
import { affinity, isFirm, type DraftMention, type Mention } from './mentions';
import { valueKey } from './readings';

export interface Pair {
  said: Mention;
  wrote: DraftMention;
}

/** Without `rivals`, any score but null will do. */
export type Scorer = (
  said: Mention,
  wrote: DraftMention,
  rivals?: boolean,
) => number | null;

/** Pairs mentions one to one, best score first. A null score forbids a pair. */
export function pairUp(
  said: Mention[],
  wrote: DraftMention[],
  score: Scorer,
): Pair[] {
  if (wrote.length === 0) return [];
  const candidates: (Pair & { score: number })[] = [];
  said.forEach((one, index) => {
    for (const other of nearby(wrote, index / said.length)) {
      const scored = score(one, other, said.length + wrote.length > 2);
      if (scored !== null)
        candidates.push({ said: one, wrote: other, score: scored });
    }
  });
  if (candidates.length < 2) return candidates;
  const taken = new Set<Mention>();
  return candidates
    .sort((a, b) => b.score - a.score)
    .filter(
      pair =>
        !taken.has(pair.said) &&
        !taken.has(pair.wrote) &&
        taken.add(pair.said).add(pair.wrote),
    );
}

export const keyOf = ({ figure, part }: Mention): number =>
  figure.kind === 'weekday' ? -part.value : valueKey(part.value);

export function pairEqualValues(
  said: Mention[],
  wrote: DraftMention[],
  score: Scorer,
  key: (mention: Mention) => unknown = keyOf,
): Pair[] {
  if (said.length === 0 || wrote.length === 0) return [];
  const written = groupBy(wrote, key);
  const pairs: Pair[] = [];
  groupBy(said, key).forEach((group, value) => {
    for (const pair of pairUp(group, written.get(value) ?? [], score))
      pairs.push(pair);
  });
  return pairs;
}

/** How well the draft's mention carries the note's, given that their values are equal. */
export function keeps(
  said: Mention,
  wrote: DraftMention,
  rivals = true,
): number | null {
  if (
    !unitsAgree(said, wrote) ||
    !plausible(said, wrote) ||
    !plausible(wrote, said)
  )
    return null;
  if (!rivals) return 0;
  return (
    likeness(said, wrote) +
    (isFirm(said) && !said.price ? 20 : 0) +
    (isFirm(wrote) ? 10 : 0)
  );
}

/** How alike two mentions are in all but their values. */
export const likeness = (said: Mention, wrote: DraftMention): number =>
  (sameUnit(said, wrote) ? (said.part.unit ? 8 : 1) : 0) +
  (said.figure.kind === wrote.figure.kind
    ? said.figure.kind === 'amount'
      ? 2
      : 6
    : 0) +
  (wrote.passage.field === 'scope' ? 0.5 : 0) +
  Math.min(6, affinity(said, wrote));

/** A "to" or a "both" stands for a number only beside the same thing. */
export function plausible(one: Mention, other: Mention): boolean {
  if (!one.figure.tentative) return true;
  if (!SOUNDALIKES.has(textAt(one.passage.tokens, one.figure.from))) {
    if (one.figure.kind === 'ordinal' && other.figure.kind === 'amount')
      return false;
    return (
      sameUnit(one, other) ||
      (!other.part.unit && overlap(one.thing, other.thing) > 0)
    );
  }
  if (other.figure.kind === 'ordinal') return false;
  if (one.figure.kind === 'size') return other.figure.kind === 'size';
  return one.part.unit
    ? sameUnit(one, other)
    : overlap(one.thing, other.thing) > 0 ||
        (one.thing.length === 0 &&
          ((!other.part.unit && !other.counts) ||
            other.figure.kind === 'time' ||
            textAt(one.passage.tokens, one.figure.to) === 'of'));
}
