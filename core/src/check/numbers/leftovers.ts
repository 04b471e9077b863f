import { findPhrases, phraseList } from '../../quantities/phrases';
import { hasAt, textAt } from '../../quantities/tokens';
import { dimensionOf } from '../../quantities/units';
import { wordSet } from '../../quantities/wordSet';
import { termsIn, type Passage } from '../passage';
import { overlap } from '../terms';
import { restates, unitsAgree } from './agreement';
import type { DraftMention, Mention } from './mentions';
import { plausible, type Pair } from './pairing';

const SINGLES_OUT = wordSet('a an another the this that');
const SHARES = wordSet('each both apiece');
const SPANS_OF_DAYS = phraseList('weekend+|wknd|weekday+, m f');
const NAME_REACH = 5;
const ENUMERATION_REACH = 16;

/** Whether a number that the note says twice needs saying only once. */
export function isCoveredBy(mention: Mention, { said, wrote }: Pair): boolean {
  if (!restates(mention, wrote) || !restates(mention, said)) return false;
  if (mention.part.unit && !wrote.part.unit) return false;
  if (mention.figure.kind !== said.figure.kind && mention.part.value < 100)
    return false;
  if (
    mention.thing.length === 0 ||
    said.thing.length === 0 ||
    overlap(mention.thing, said.thing) > 0
  )
    return true;
  if (
    hasAt(
      mention.passage.tokens,
      mention.figure.from - 1,
      'the those these all that',
    )
  )
    return true;
  // "Two coats on the walls and ceiling".
  const following = wrote.passage.tokens.slice(
    wrote.figure.to,
    wrote.figure.to + NAME_REACH,
  );
  return (
    following.some(token => SHARES.has(token.text)) ||
    (!mention.counts &&
      mention.thing.some(term => wrote.context().has(term)) &&
      textAt(mention.passage.tokens, mention.figure.to) !== 'of')
  );
}

/** Whether a draft's second mention of a number is about the same thing as its first. */
export function repeats(mention: DraftMention, { said, wrote }: Pair): boolean {
  if (!plausible(said, mention) || !unitsAgree(wrote, mention)) return false;
  if (
    wrote.counts &&
    dimensionOf(mention.part.unit) &&
    dimensionOf(mention.part.unit) !== 'pack'
  )
    return false;
  const countsAnotherThing =
    mention.counts &&
    wrote.counts &&
    mention.passage === wrote.passage &&
    mention.thing.length > 0 &&
    overlap(mention.thing, [...said.thing, ...wrote.thing]) === 0 &&
    !hasAt(
      mention.passage.tokens,
      mention.figure.from - 1,
      'the those these all',
    ) &&
    said.thing.length > 0;
  return (
    !countsAnotherThing && (restates(said, mention) || restates(wrote, mention))
  );
}

/** "One valve" says no more than "a valve". */
export const isJustOne = ({ part, figure }: Mention): boolean =>
  part.value === 1 &&
  figure.kind === 'amount' &&
  (!part.unit || dimensionOf(part.unit) === 'pack');

/** The terms that a text names as single things: "a glass shelf". */
const singleThings = (passages: Passage[]): Set<string> =>
  new Set(
    passages.flatMap(passage =>
      passage.tokens.flatMap((token, at) => {
        if (!SINGLES_OUT.has(token.text)) return [];
        const named = passage.tokens.slice(at + 1, at + 1 + NAME_REACH);
        const plural = named.findIndex(each => /[^s]s$/.test(each.text));
        return termsIn(passage, {
          from: at + 1,
          to: at + 1 + (plural < 0 ? NAME_REACH : plural - 1),
        });
      }),
    ),
  );

/** A number that a writer adds for the grammar's sake: "the two rooms", "a second visit". */
function onlyRefersBack({ figure, part, passage }: DraftMention): boolean {
  if (part.value === 1 && part.unit === 'coat' && figure.to - figure.from > 2)
    return true;
  if (figure.kind === 'ordinal') {
    const enumerates = passage.tokens
      .slice(Math.max(0, figure.from - ENUMERATION_REACH), figure.from)
      .some(token => token.text === 'first');
    return (
      enumerates ||
      (part.value === 2 &&
        textAt(passage.tokens, figure.from - 1) === 'a' &&
        textAt(passage.tokens, figure.to) !== 'coat')
    );
  }
  return (
    part.value === 2 &&
    !part.unit &&
    figure.kind === 'amount' &&
    hasAt(passage.tokens, figure.from - 1, 'the these') &&
    passage.tokens[figure.to]?.gap !== 'hyphen' &&
    passage.field !== 'scope'
  );
}

export const addsNothing = (mention: DraftMention): boolean =>
  isJustOne(mention) || onlyRefersBack(mention);

/** Of the numbers that only the note has, those that a reader would miss. */
export function dropped(onlySaid: Mention[], draft: Passage[]): Mention[] {
  if (onlySaid.length === 0) return [];
  const singles = singleThings(onlySaid.some(isJustOne) ? draft : []);
  return onlySaid.filter(mention => {
    const { figure, part, thing } = mention;
    // A weekday is as often chatter, and the 0 of a "3-0" door goes unsaid.
    if (
      figure.kind === 'weekday' ||
      (part.value === 0 && figure.parts.length > 1)
    )
      return false;
    if (!isJustOne(mention) || part.unit) return true;
    return thing.length > 0 && !thing.some(term => singles.has(term));
  });
}

/** Of the numbers that only the draft has, those that the note gives no ground for. */
export function invented(
  onlyWritten: DraftMention[],
  note: Passage,
): DraftMention[] {
  const spansDays =
    onlyWritten.length > 0 &&
    findPhrases(SPANS_OF_DAYS, note.tokens).length > 0;
  return onlyWritten.filter(
    mention => !(spansDays && mention.figure.kind === 'weekday'),
  );
}
