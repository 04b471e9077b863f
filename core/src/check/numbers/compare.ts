import { textAt } from '../../quantities/tokens';
import { dimensionOf } from '../../quantities/units';
import { groupBy, nearby } from '../lists';
import { overlap } from '../terms';
import { restates, unitsAgree } from './agreement';
import { isFirm, type DraftMention, type Mention } from './mentions';
import {
  keeps,
  keyOf,
  likeness,
  pairEqualValues,
  pairUp,
  plausible,
  type Pair,
} from './pairing';
import { findSwaps } from './swaps';

export interface Comparison {
  kept: Pair[];
  changed: Pair[];
  unit: Pair[];
  swapped: Pair[];
  dropped: Mention[];
  invented: DraftMention[];
}

const ALIKE_ENOUGH = 3;

/** Accounts for every number of the note and of the draft, prices aside. */
export function compare(said: Mention[], wrote: DraftMention[]): Comparison {
  const settled = new Set<Mention>();
  const settle = (pairs: Pair[]): Pair[] => {
    pairs.forEach(pair => settled.add(pair.said).add(pair.wrote));
    return pairs;
  };
  const open = <Each extends Mention>(mentions: Each[]): Each[] =>
    mentions.filter(mention => isFirm(mention) && !settled.has(mention));
  const owed = (): Mention[] => open(said).filter(mention => !mention.price);

  const equal = settle(pairEqualValues(said, wrote, keeps));
  const otherUnit = settle(pairEqualValues(owed(), open(wrote), likeness));
  const swapped = findSwaps(
    [...equal, ...otherUnit].filter(
      pair => isFirm(pair.said) && isFirm(pair.wrote),
    ),
  );
  const moved = new Set(swapped.map(pair => pair.said));
  const inPlace = (pair: Pair): boolean => !moved.has(pair.said);

  const byValue = groupBy(equal, pair => keyOf(pair.said));
  const earlier = (mention: Mention): readonly Pair[] =>
    nearby(
      byValue.get(keyOf(mention)) ?? [],
      mention.part.first / mention.passage.tokens.length,
    );
  const saidAgain = settle(
    owed().flatMap(mention => {
      const pair = earlier(mention).find(each => isCoveredBy(mention, each));
      return pair ? [{ said: mention, wrote: pair.wrote }] : [];
    }),
  );
  const revived = equal
    .filter(pair => pair.said.figure.retracted && isFirm(pair.wrote))
    .map(pair => pair.wrote);
  const changed = settle(
    pairUp(owed(), [...open(wrote), ...revived], (one, other) => {
      const score = likeness(one, other);
      return score >= ALIKE_ENOUGH ? score : null;
    }),
  );
  const writtenAgain = settle(
    open(wrote).flatMap(mention => {
      const pair = earlier(mention).find(
        each =>
          plausible(each.said, mention) &&
          unitsAgree(each.wrote, mention) &&
          (restates(each.said, mention) || restates(each.wrote, mention)),
      );
      return pair ? [{ said: pair.said, wrote: mention }] : [];
    }),
  );
  const measured = (pair: Pair): boolean =>
    pair.said.figure.kind !== 'time' && pair.said.figure.kind !== 'label';
  return {
    kept: [...equal, ...saidAgain, ...writtenAgain].filter(inPlace),
    changed: [
      ...changed,
      ...otherUnit.filter(pair => inPlace(pair) && !measured(pair)),
    ],
    unit: otherUnit.filter(pair => inPlace(pair) && measured(pair)),
    swapped,
    dropped: owed().filter(mention => mention.figure.kind !== 'weekday'),
    invented: open(wrote).filter(mention => !isJustOne(mention)),
  };
}

/** Whether a number that the note says twice needs saying only once. */
function isCoveredBy(mention: Mention, { said, wrote }: Pair): boolean {
  if (!restates(mention, wrote) || !restates(mention, said)) return false;
  if (mention.part.unit && !wrote.part.unit) return false;
  const shared = textAt(wrote.passage.tokens, wrote.figure.next) === 'each';
  return (
    shared ||
    mention.thing.length === 0 ||
    said.thing.length === 0 ||
    overlap(mention.thing, said.thing) > 0
  );
}

/** "Install one valve" adds nothing to "install valve". */
function isJustOne({ part, figure }: Mention): boolean {
  return (
    part.value === 1 &&
    figure.kind === 'amount' &&
    (!part.unit || dimensionOf(part.unit) === 'pack')
  );
}
