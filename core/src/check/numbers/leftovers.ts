import { ahead, behind } from '../../quantities/phrases';
import type { Token } from '../../quantities/tokens';
import { measures } from '../../quantities/units';
import { isPlural } from '../../quantities/wordClasses';
import { restates } from './agreement';
import {
  isNamed,
  sameKind,
  sameThing,
  weightOf,
  type Mention,
} from './mentions';
import type { Pair } from './pairing';

const refersBack = (mention: Mention): unknown =>
  behind(mention.from, 'THE|all');

/** Whether a number that the note says twice needs saying only once. */
export const isCoveredBy = (mention: Mention, [said, wrote]: Pair): unknown =>
  restates(mention, wrote) &&
  (wrote.unit || !mention.unit) &&
  sameKind(mention, said) &&
  (!isNamed(mention) ||
    sameThing(mention, said) ||
    refersBack(mention) ||
    ahead(wrote.to, '!STOP?4 each|both|apiece') ||
    // "Two coats on the walls and ceiling".
    (!mention.counts && mention.thing.some(term => weightOf(wrote, term))));

/** Whether a draft's second mention of a number is about the same thing as its first. */
export const repeats = (mention: Mention, [said, wrote]: Pair): unknown => {
  const { unit } = mention;
  const isOfAnotherThing = unit
    ? !measures(unit, 'pack')
    : mention.counts &&
      mention.from.all === wrote.from.all &&
      isNamed(mention) &&
      !sameThing(mention, said) &&
      !sameThing(mention, wrote) &&
      !refersBack(mention);
  return (
    !(wrote.counts && isOfAnotherThing) &&
    (restates(said, mention) || restates(wrote, mention))
  );
};

/** "One valve" says no more than "a valve". */
export const isJustOne = ({ value, kind, unit }: Mention): boolean =>
  value === 1 && kind === 'amount' && (!unit || measures(unit, 'pack'));

/** A number that a writer adds for the grammar's sake: "the two rooms", "a second visit". */
export const addsNothing = (mention: Mention): unknown =>
  isJustOne(mention) ||
  ahead(
    mention.from,
    `a _ second !coat
first *|PAUSE?9 _ second|third
the|these _ two PLURAL
one|an * coat
monday to|through friday
monday to|through _ friday`,
  );

/** Of the numbers that only the note has, those that a reader would miss. */
export const dropped = (onlySaid: Mention[], draft: Token[]): Mention[] => {
  // "One glass shelf" is kept by "a glass shelf", but not by "glass shelves".
  const singles = new Set<unknown>(
    (onlySaid[0] ? draft : []).map(token => !isPlural(token) && token.term),
  );
  return onlySaid.filter(mention =>
    isJustOne(mention) && !mention.unit
      ? isNamed(mention) && !singles.has(mention.thing.at(-1))
      : // A weekday is as often chatter, and the 0 of a "3-0" door goes unsaid.
        mention.kind !== 'weekday' &&
        (mention.value || !mention.figure.parts[1]),
  );
};
