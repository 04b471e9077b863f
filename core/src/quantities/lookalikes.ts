import type { Figure } from './figure';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { endsSentence, isContentWord } from './wordClasses';
import { wordSet } from './wordSet';

const IDIOMS = phraseList(`
  one sec|second|moment, one more|other|last? thing, one by|on one, one way or, one another,
  one and the same, one of those things|days|jobs, at one point, no one, in one go|piece|shot,
  all in one, day|square one, one at a time, second thought|thoughts|guess|opinion|hand,
  third party|parties, first thing|off|aid, first of all, at first, twenty four seven,
  24 / 7, fifty fifty, two cents worth, my two cents, two birds, one stone, six of one,
  a million times|things|pieces, half the time, half a mind, other|better half,
  the|nice|young|old|older|elderly|lovely couple, a couple of? things, couple of? things, two things,
  a hundred percent sure|certain, 100 % sure|certain, ten four, call it a day, two secs|ticks`);
const POINTS_AT_ONE = wordSet(
  'the that this which each every any another a an other new old same either',
);
const ORDERED = wordSet(
  'floor story storey level coat fix course row step stair tread of',
);
const CALENDAR_LEADS = phraseList('on|by|before|until|till|after|from|for the');
const HALF_DONE =
  /ed$|^(rotten|gone|done|dead|off|open|shut|out|asleep|bad|broken|decent)$/;

/** Where a phrase that only sounds like a quantity ends: "one sec", a list's "2." */
export function skipLookalike(tokens: Tokens, at: number): number | null {
  return IDIOMS.at(tokens, at)?.next ?? null;
}

/** The tokens that number a list: "1." or "(1)", then "2." and so on. */
export function listNumbers(tokens: Tokens): Set<number> {
  const lists: number[][] = [];
  tokens.forEach((token, at) => {
    if (token.kind !== 'digits' || !['.', ')'].includes(textAt(tokens, at + 1)))
      return;
    if (endsSentence(textAt(tokens, at + 2))) return;
    const before = textAt(
      tokens,
      at - (textAt(tokens, at - 1) === '(' ? 2 : 1),
    );
    const opens = endsSentence(before) || before === ':';
    const list = lists.at(-1);
    if (token.text === '1' && opens) lists.push([at]);
    else if (
      list?.length === Number(token.text) - 1 &&
      (opens || textAt(tokens, at + 1) === ')')
    )
      list.push(at);
  });
  return new Set(
    lists
      .filter(
        ([first = 0, second]) => second || textAt(tokens, first - 1) !== '(',
      )
      .flat(),
  );
}

/** "The one by the door", "call first", "half rotted": they may not count anything. */
export function isDoubtful(tokens: Tokens, figure: Figure): boolean {
  const { first, next } = figure;
  if (next > first + 1) return false;
  const after = textAt(tokens, next);
  switch (textAt(tokens, first)) {
    case 'one':
      return (
        POINTS_AT_ONE.has(textAt(tokens, first - 1)) ||
        after === 'of' ||
        (!isContentWord(tokens, next) && standsForANoun(tokens, first))
      );
    case 'first':
      return (
        !ORDERED.has(after) &&
        !(CALENDAR_LEADS.before(tokens, first) && !isContentWord(tokens, next))
      );
    case 'second':
      return (
        !isContentWord(tokens, next) && textAt(tokens, first - 1) !== 'the'
      );
    case 'half':
      return HALF_DONE.test(after);
    default:
      return false;
  }
}

/** "The big antique one", "a 236cm one". */
function standsForANoun(tokens: Tokens, one: number): boolean {
  for (let at = one - 1; at >= Math.max(0, one - 4); at--) {
    if (POINTS_AT_ONE.has(textAt(tokens, at))) return true;
    if (!isContentWord(tokens, at) && tokens[at]?.kind !== 'digits')
      return false;
  }
  return false;
}
