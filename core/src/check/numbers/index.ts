import { FAINT, LIKELY } from '../../quantities/certainty';
import type { Figure } from '../../quantities/figure';
import { isEvidentPrice, withItsRate } from '../../quantities/prices';
import { positionOf, type Token } from '../../quantities/tokens';
import { isOneOf } from '../../quantities/words';
import { checkCaps } from '../boundaries/checkCaps';
import { groupBy, indexBy, nearby } from '../lists';
import type { FindingKind } from '../types';
import type { Verdicts } from '../verdicts';
import { inSmallestUnit } from './agreement';
import { changes, contradicts, displaces } from './changes';
import { addsNothing, dropped, isCoveredBy, repeats } from './leftovers';
import type { Mention } from './mentions';
import {
  keeps,
  likeness,
  pairEqualValues,
  pairUp,
  type Pair,
  type Scorer,
} from './pairing';
import { priceTest } from './priceTest';
import { findSwaps } from './swaps';

/** Accounts for every number of the note and of the draft, surest matches first. */
export const checkNumbers = (
  spoken: Mention[],
  written: Mention[],
  note: Token[],
  draft: Token[],
  verdicts: Verdicts,
): void => {
  const prices = written.filter(priceTest(spoken));
  const settled = new Set(prices);
  const said = spoken.filter(mention => mention.price < LIKELY);
  const wrote = written.filter(mention => !settled.has(mention));
  const settle = (pairs: Pair[]): Pair[] =>
    pairs.filter(([one, other]) => settled.add(one).add(other));
  const open = (mentions: Mention[]): Mention[] =>
    mentions.filter(mention => mention.firm && !settled.has(mention));
  // A bare number that could be a price nearly always is one, if the draft leaves it out.
  const owed = (): Mention[] =>
    open(said).filter(
      ({ price, figure }) => price !== FAINT && !isEvidentPrice(figure, price),
    );
  const strays = (): Mention[] =>
    open(wrote).filter(mention => !addsNothing(mention));

  const equal = settle(pairEqualValues(said, wrote, keeps));
  const converted = settle(
    pairEqualValues(
      owed().filter(inSmallestUnit),
      open(wrote),
      likeness,
      inSmallestUnit,
    ),
  );

  const withValue = indexBy(equal, ([one]) => one.key);
  /** A pair of the same value that a mention says over again. */
  const echoed = (
    mention: Mention,
    saysAgain: (mention: Mention, pair: Pair) => unknown,
  ): Pair | undefined =>
    nearby(withValue(mention.key), positionOf(mention)).find(pair =>
      saysAgain(mention, pair),
    );
  const sources = new Map(
    open(wrote).map(mention => [mention, echoed(mention, repeats)?.[0]]),
  );
  const unlessARepeat =
    (scoreOf: Scorer): Scorer =>
    (one, other) => {
      const source = sources.get(other);
      return !source || displaces(one, other, source) ? scoreOf(one, other) : 0;
    };
  const otherUnit = settle(
    pairEqualValues(owed(), open(wrote), unlessARepeat(likeness)),
  );
  const swapped = findSwaps(
    [...equal, ...otherUnit].filter(([one, other]) => one.firm && other.firm),
  );
  const revived = equal.flatMap(([one, other]) =>
    one.figure.retracted && other.firm ? other : [],
  );
  const changed = settle(
    pairUp(open(said), [...open(wrote), ...revived], unlessARepeat(changes)),
  );
  const again = settle(
    [
      ...owed().map(mention => [mention, echoed(mention, isCoveredBy)?.[1]]),
      ...open(wrote).map(mention => [sources.get(mention), mention]),
    ].filter((pair): pair is Pair => pair.every(Boolean)),
  );
  // A number may be right in one field and wrong in another.
  const keptAs = new Map(equal);
  const contradicted = settle(
    pairUp(said, strays(), (one, other) =>
      keptAs.get(one)?.from.all === other.from.all
        ? 0
        : contradicts(one, other),
    ),
  );

  const faulted = new Set<Figure | undefined>();
  const fault = (kind: FindingKind, one?: Mention, other?: Mention): void => {
    faulted.add(one?.figure);
    verdicts.fault(kind, one, other?.price ? withItsRate(other) : other);
  };
  const moved = new Map(swapped);
  for (const price of prices) fault('price', undefined, price);
  for (const pair of swapped) fault('swapped', ...pair);
  for (const pair of [...changed, ...contradicted]) fault('changed', ...pair);
  for (const [one, other] of otherUnit) {
    if (!moved.has(one))
      fault(isOneOf(one.kind, 'time label') ? 'changed' : 'unit', one, other);
  }
  for (const one of dropped(owed(), draft)) fault('dropped', one);
  for (const other of strays()) fault('invented', undefined, other);

  const kept = [...equal, ...converted, ...again].filter(
    ([{ figure, firm }, other]) =>
      !faulted.has(figure) && !figure.retracted && (firm || other.firm),
  );
  groupBy(kept, ([one]) => one.figure).forEach((pairs, figure) =>
    verdicts.keep(
      'quantity',
      figure,
      // The sides of one size share a span.
      [...new Set(pairs.map(pair => pair[1].figure))],
    ),
  );
  checkCaps(kept, note, verdicts);
};
