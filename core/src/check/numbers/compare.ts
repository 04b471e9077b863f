import { textAt } from '../../quantities/tokens';
import { groupBy, nearby } from '../lists';
import type { DraftPassage } from '../passage';
import { inSmallestUnit, isForeignUnit, sameUnit } from './agreement';
import { affinity } from './context';
import {
  isCoveredBy,
  isJustOne,
  onlyRefersBack,
  repeats,
  singleThings,
} from './leftovers';
import { isFirm, type DraftMention, type Mention } from './mentions';
import {
  keeps,
  keyOf,
  likeness,
  pairEqualValues,
  pairUp,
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
const SAME_SUBJECT = 1;

/** Accounts for every number of the note and of the draft, prices aside. */
export function compare(
  said: Mention[],
  wrote: DraftMention[],
  draft: DraftPassage[],
): Comparison {
  const settled = new Set<Mention>();
  const settle = (pairs: Pair[]): Pair[] => {
    pairs.forEach(pair => settled.add(pair.said).add(pair.wrote));
    return pairs;
  };
  const open = <Each extends Mention>(mentions: Each[]): Each[] =>
    mentions.filter(mention => isFirm(mention) && !settled.has(mention));
  const owed = (): Mention[] => open(said).filter(mention => !mention.price);

  const noteUnits = new Set(said.map(mention => mention.part.unit));
  const equal = settle(
    pairEqualValues(said, wrote, (one, other) =>
      isForeignUnit(one, other, noteUnits) ? null : keeps(one, other),
    ),
  );
  const converted = settle(
    pairEqualValues(
      owed().filter(inSmallestUnit),
      open(wrote),
      likeness,
      inSmallestUnit,
    ),
  );
  const byValue = groupBy(equal, pair => keyOf(pair.said));
  const twin = (
    mention: Mention,
    fits: (pair: Pair) => boolean,
  ): Pair | undefined =>
    nearby(
      byValue.get(keyOf(mention)) ?? [],
      mention.part.first / mention.passage.tokens.length,
    ).find(fits);
  const firstWritten = (mention: DraftMention): Pair | undefined =>
    twin(mention, pair => repeats(mention, pair));
  const repeated = new Map(
    open(wrote).map(mention => [mention, firstWritten(mention)?.said]),
  );
  // A number that the draft has already used is a repeat, unless it stands in another's place.
  const standsFor = (one: Mention, other: DraftMention): boolean => {
    const source = repeated.get(other);
    return (
      !source || likeness(one, other) > likeness(source, other) + SAME_SUBJECT
    );
  };

  const otherUnit = settle(
    pairEqualValues(owed(), open(wrote), (one, other) =>
      standsFor(one, other) ? likeness(one, other) : null,
    ),
  );
  const swapped = findSwaps(
    [...equal, ...otherUnit].filter(
      pair => isFirm(pair.said) && isFirm(pair.wrote),
    ),
  );
  const revived = equal
    .filter(pair => pair.said.figure.retracted && isFirm(pair.wrote))
    .map(pair => pair.wrote);
  const changed = settle(
    pairUp(open(said), [...open(wrote), ...revived], (one, other) => {
      const takenBack = one.figure.corrects?.parts.some(
        part => part.value === other.part.value,
      );
      const score =
        likeness(one, other) +
        (takenBack || couldName(one, other) ? ALIKE_ENOUGH : 0);
      const related =
        takenBack ||
        !(one.price || isJustOne(one) || isJustOne(other)) ||
        affinity(one.context, other.context) >= SAME_SUBJECT;
      const sameOrder =
        !one.price ||
        Math.abs(Math.log10(one.part.value / other.part.value)) < 0.4;
      return score >= ALIKE_ENOUGH &&
        related &&
        sameOrder &&
        standsFor(one, other)
        ? score
        : null;
    }),
  );
  const again = settle([
    ...owed().flatMap(mention => {
      const pair = twin(mention, each => isCoveredBy(mention, each));
      return pair ? { said: mention, wrote: pair.wrote } : [];
    }),
    ...open(wrote).flatMap(mention => {
      const pair = firstWritten(mention);
      return pair ? { said: pair.said, wrote: mention } : [];
    }),
  ]);
  const unexplained = (): DraftMention[] =>
    open(wrote).filter(
      mention => !isJustOne(mention) && !onlyRefersBack(mention),
    );
  const fieldOf = new Map(equal.map(pair => [pair.said, pair.wrote.passage]));
  // Right in one field and wrong in another.
  const contradicted = settle(
    pairUp(
      said.filter(
        mention =>
          isFirm(mention) ||
          textAt(mention.passage.tokens, mention.figure.first) === 'both',
      ),
      unexplained(),
      (one, other) => {
        const alike =
          sameUnit(one, other) &&
          one.figure.kind === other.figure.kind &&
          fieldOf.get(one) !== other.passage;
        const subject = affinity(one.context, other.context);
        return alike && subject >= (other.counts ? 4 : SAME_SUBJECT)
          ? subject
          : null;
      },
    ),
  );

  const moved = new Set(swapped.map(pair => pair.said));
  const inPlace = (pair: Pair): boolean => !moved.has(pair.said);
  const measured = ({ said: { figure } }: Pair): boolean =>
    figure.kind !== 'time' && figure.kind !== 'label';
  return {
    kept: [...equal, ...converted, ...again].filter(inPlace),
    changed: [
      ...changed,
      ...contradicted,
      ...otherUnit.filter(pair => inPlace(pair) && !measured(pair)),
    ],
    unit: otherUnit.filter(pair => inPlace(pair) && measured(pair)),
    swapped,
    dropped: missed(owed(), draft),
    invented: unexplained(),
  };
}

function missed(unmatched: Mention[], draft: DraftPassage[]): Mention[] {
  const singles = unmatched.some(isJustOne) ? singleThings(draft) : new Set();
  return unmatched.filter(mention => {
    if (
      mention.figure.kind === 'weekday' ||
      (mention.part.value === 0 && mention.figure.parts.length > 1)
    )
      return false;
    if (!isJustOne(mention) || mention.part.unit) return true;
    return (
      mention.thing.length > 0 && !mention.thing.some(term => singles.has(term))
    );
  });
}

/** A note says "in five twelve" or "at nine" where a draft has a label or a time. */
function couldName(said: Mention, wrote: Mention): boolean {
  return (
    !said.part.unit &&
    !said.counts &&
    ['label', 'time', 'date'].includes(wrote.figure.kind)
  );
}
