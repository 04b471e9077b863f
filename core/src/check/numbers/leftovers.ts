import { ahead, around, behind, findPhrases } from '../../quantities/phrases';
import { lengthOf, type Token } from '../../quantities/tokens';
import { measures } from '../../quantities/units';
import { termsIn } from '../terms';
import { restates, unitsAgree } from './agreement';
import {
  isNamed,
  sameKind,
  sameThing,
  weightOf,
  type Mention,
} from './mentions';
import { plausible, type Pair } from './pairing';

const refersBack = (mention: Mention): unknown =>
  behind(mention.from, 'the|those|these|all|that');

/** Whether a number that the note says twice needs saying only once. */
export const isCoveredBy = (mention: Mention, [said, wrote]: Pair): unknown =>
  restates(mention, wrote) &&
  restates(mention, said) &&
  (wrote.unit || !mention.unit) &&
  (sameKind(mention, said) || mention.value > 99) &&
  (!isNamed(mention) ||
    !isNamed(said) ||
    sameThing(mention, said) ||
    refersBack(mention) ||
    ahead(wrote.to, '!STOP?4 each|both|apiece') ||
    // "Two coats on the walls and ceiling".
    (!mention.counts &&
      mention.thing.some(term => weightOf(wrote, term)) &&
      ahead(mention.to, '!of')));

/** Whether a draft's second mention of a number is about the same thing as its first. */
export const repeats = (mention: Mention, [said, wrote]: Pair): unknown => {
  const { unit } = mention;
  const isOfAnotherThing = unit
    ? measures(unit) && !measures(unit, 'pack')
    : mention.counts &&
      mention.from.all === wrote.from.all &&
      isNamed(mention) &&
      isNamed(said) &&
      !sameThing(mention, said) &&
      !sameThing(mention, wrote) &&
      !refersBack(mention);
  return (
    plausible(said, mention) &&
    unitsAgree(wrote, mention) &&
    !(wrote.counts && isOfAnotherThing) &&
    (restates(said, mention) || restates(wrote, mention))
  );
};

/** "One valve" says no more than "a valve". */
export const isJustOne = ({ value, kind, unit }: Mention): boolean =>
  value === 1 && kind === 'amount' && (!unit || measures(unit, 'pack'));

/** A number that a writer adds for the grammar's sake: "the two rooms", "a second visit". */
export const addsNothing = (mention: Mention): unknown => {
  const { value, unit, from, to } = mention;
  if (mention.kind === 'ordinal')
    return (
      behind(from, 'first *|PAUSE?9') ||
      (value === 2 && around(mention, 'a _ !coat'))
    );
  return (
    isJustOne(mention) ||
    (value === 1 && unit === 'coat' && lengthOf(mention) > 2) ||
    (behind(to, 'the|these two|2') && to.gap !== '-' && from.field !== 'scope')
  );
};

/** Of the numbers that only the note has, those that a reader would miss. */
export const dropped = (onlySaid: Mention[], draft: Token[]): Mention[] => {
  let singles: Set<string> | undefined;
  // The draft names it as a single thing: "a glass shelf".
  const isSingle = (term: string): boolean =>
    (singles ??= new Set(
      findPhrases(draft, 'a|an|another|the|this|that')
        .flatMap(({ to }) => ahead(to, '[!PLURAL?5] !PLURAL') ?? [])
        .flatMap(termsIn),
    )).has(term);
  return onlySaid.filter(mention =>
    isJustOne(mention) && !mention.unit
      ? isNamed(mention) && !mention.thing.some(isSingle)
      : // A weekday is as often chatter, and the 0 of a "3-0" door goes unsaid.
        mention.kind !== 'weekday' &&
        (mention.value || !mention.figure.parts[1]),
  );
};

/** Of the numbers that only the draft has, those that the note gives no ground for. */
export const invented = (onlyWritten: Mention[], note: Token[]): Mention[] =>
  onlyWritten[0] && findPhrases(note, 'weekend+|wknd|weekday+, m f')[0]
    ? onlyWritten.filter(mention => mention.kind !== 'weekday')
    : onlyWritten;
