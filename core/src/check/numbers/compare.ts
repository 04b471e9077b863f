import { isOneOf } from '../../quantities/wordSet';
import { inSmallestUnit, isForeignUnit } from './agreement';
import { changes, contradicts, displaces } from './changes';
import { echoes, openLedger } from './ledger';
import { addsNothing, isCoveredBy, repeats } from './leftovers';
import { isFirm, type DraftMention, type Mention } from './mentions';
import {
  keeps,
  likeness,
  pairEqualValues,
  pairUp,
  type Pair,
  type Scorer,
} from './pairing';
import { findSwaps } from './swaps';

export interface Comparison {
  kept: Pair[];
  changed: Pair[];
  unit: Pair[];
  swapped: Pair[];
  onlySaid: Mention[];
  onlyWritten: DraftMention[];
}

/** Accounts for every number of the note and of the draft, surest matches first. */
export function compare(said: Mention[], wrote: DraftMention[]): Comparison {
  const open = openLedger(said, wrote);
  const noteUnits = new Set(said.map(mention => mention.part.unit));
  const equal = open.settle(
    pairEqualValues(said, wrote, (one, other, rivals) =>
      isForeignUnit(one, other, noteUnits) ? null : keeps(one, other, rivals),
    ),
  );
  const converted = open.settle(
    pairEqualValues(
      open.owed().filter(inSmallestUnit),
      open.wrote(),
      likeness,
      inSmallestUnit,
    ),
  );

  const repeated = echoes(open.wrote(), equal, repeats);
  const unlessARepeat =
    (score: Scorer): Scorer =>
    (one, other) => {
      const source = repeated.get(other)?.said;
      return !source || displaces(one, other, source)
        ? score(one, other)
        : null;
    };
  const otherUnit = open.settle(
    pairEqualValues(open.owed(), open.wrote(), unlessARepeat(likeness)),
  );
  const swapped = findSwaps(
    [...equal, ...otherUnit].filter(
      pair => isFirm(pair.said) && isFirm(pair.wrote),
    ),
  );
  const revived = equal
    .filter(pair => pair.said.figure.retracted && isFirm(pair.wrote))
    .map(pair => pair.wrote);
  const changed = open.settle(
    pairUp(open.said(), [...open.wrote(), ...revived], unlessARepeat(changes)),
  );

  const again = open.settle([
    ...Array.from(
      echoes(open.owed(), equal, isCoveredBy),
      ([mention, pair]) => ({ said: mention, wrote: pair.wrote }),
    ),
    ...Array.from(echoes(open.wrote(), equal, repeats), ([mention, pair]) => ({
      said: pair.said,
      wrote: mention,
    })),
  ]);
  // A number may be right in one field and wrong in another.
  const fieldOf = new Map(equal.map(pair => [pair.said, pair.wrote.passage]));
  const strays = (): DraftMention[] =>
    open.wrote().filter(mention => !addsNothing(mention));
  const contradicted = open.settle(
    pairUp(said, strays(), (one, other) =>
      fieldOf.get(one) === other.passage ? null : contradicts(one, other),
    ),
  );

  const moved = new Set(swapped.map(pair => pair.said));
  const inPlace = (pair: Pair): boolean => !moved.has(pair.said);
  const isMeasure = (pair: Pair): boolean =>
    !isOneOf(pair.said.figure.kind, 'time label');
  return {
    kept: [...equal, ...converted, ...again].filter(inPlace),
    changed: [
      ...changed,
      ...contradicted,
      ...otherUnit.filter(pair => inPlace(pair) && !isMeasure(pair)),
    ],
    unit: otherUnit.filter(pair => inPlace(pair) && isMeasure(pair)),
    swapped,
    onlySaid: open.owed(),
    onlyWritten: strays(),
  };
}
