import { isOh, readBelowHundred, readCardinal } from './cardinals';
import type { Figure } from './figure';
import { phraseList } from './phrases';
import { hasAt, textAt, type Tokens } from './tokens';
import { readUnit } from './units';
import { endsSentence, isContentWord } from './wordClasses';
import { wordSet } from './wordSet';

const IDIOMS = phraseList(`
  one sec|second|moment, one more|other|last? thing, one on one, one way or, one another,
  one and the same,
 one look|glance|reason|word|idea|problem|catch|issue|question|option|bit|heck|hell|time|point|way|good|whiff|touch|poke|tug|snag|note|quick|too|wrinkle|surprise,
 one of those things|days|jobs, at one point, in one go|piece|shot,
  all in one, day|square one, one at a time, second thought+|guess|opinion|hand,
  third party|parties, first thing|off|aid, first of all, at first, twenty four seven,
  24 / 7, fifty fifty, two cents worth, my two cents, two birds, one stone, six of one,
  a million times|things|pieces, like a million, what a day|week, a day|week from hell, not an inch, half the guys|crew|morning|night,
 half the time, time and a|one half, half down|upfront|now|deposit, half up front, half a mind, other|better half,
  the|nice|young|old|older|elderly|lovely couple, a couple of? things, couple of? things, two things, couple|pair it|them|in|on|onto|to|the|up|with,
  a hundred percent sure|certain|behind|agree|right|happy, a hundred percent on board, nine times out of ten,
 second|third|fourth|fifth|tenth|hundredth time, not a hundred percent, two and two together, think twice,
 with a ten foot pole, fifth wheel, whole nine yards, two left feet, in two minds, ones|tens of,
 100 % sure|certain,  call it a day, two secs|ticks, b 4, h 2 o`);
const POINTS_AT_ONE = wordSet(
  'the that this which each every any another a an other new old same either no',
);
const ORDERED = wordSet(
  'floor story storey level coat fix course row step stair tread of',
);
const CALENDAR_LEADS = phraseList('on|by|before|until|till|after|from|for the');
const GUESSED = phraseList(
  'counted|thought|guessed, thought it|there was|were, started with|at',
);
const HALF_DONE =
  /ed$|^(rotten|gone|done|dead|off|open|shut|out|asleep|bad|broken|decent)$/;

/** Where a phrase that only sounds like a quantity ends: "one sec", a list's "2." */
export function skipLookalike(tokens: Tokens, at: number): number | null {
  // "b4" is "before", and "B4" a label.
  const label =
    textAt(tokens, at) === 'b' &&
    (tokens[at]?.capital || tokens[at + 1]?.gap !== 'none');
  const idiom = label ? null : IDIOMS.at(tokens, at);
  const decimal =
    idiom &&
    textAt(tokens, idiom.to - 1) === 'point' &&
    (isOh(tokens, idiom.to) || readBelowHundred(tokens, idiom.to));
  // "In one" is an idiom, and "in one hour" is not.
  const runsOn =
    idiom &&
    textAt(tokens, idiom.to - 1) === 'one' &&
    isContentWord(tokens, idiom.to) &&
    (readUnit(tokens, idiom.to) ||
      readCardinal(tokens, idiom.to - 1)?.to !== idiom.to);
  return idiom && !decimal && !runsOn ? idiom.to : null;
}

/** The tokens that number a list: "1." or "(1)", then "2." and so on. */
export function listNumbers(tokens: Tokens): Set<number> {
  const lists: number[][] = [];
  tokens.forEach((token, at) => {
    if (token.kind !== 'digits' || !hasAt(tokens, at + 1, '. )')) return;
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
        ([from = 0, second]) => second || textAt(tokens, from - 1) !== '(',
      )
      .flat(),
  );
}

/** "The one by the door", "call first", "half rotted": they may not count anything. */
export function isDoubtful(tokens: Tokens, figure: Figure): boolean {
  const { from, to } = figure;
  // A first guess that the note goes on to better: "I counted four, then found another".
  if (
    GUESSED.before(tokens, from) &&
    !figure.parts[0]?.unit &&
    !isContentWord(tokens, to)
  )
    return true;
  if (
    textAt(tokens, to) === 'times' &&
    hasAt(tokens, from - 1, 'like me him her them mind')
  )
    return true;
  if (
    figure.kind === 'ordinal' &&
    hasAt(tokens, to, 'we i trip visit') &&
    (figure.parts[0]?.value ?? 0) <= 2
  )
    return true;
  if (to > from + 1) return false;
  const after = textAt(tokens, to);
  switch (textAt(tokens, from)) {
    case 'one':
      return (
        POINTS_AT_ONE.has(textAt(tokens, from - 1)) ||
        after === 'of' ||
        // "One side is rotten" tells which, not how many.
        tokens[to]?.contracted === true ||
        hasAt(tokens, to + 1, 'is was has had') ||
        (!isContentWord(tokens, to) && standsForANoun(tokens, from))
      );
    case 'first':
      return (
        !ORDERED.has(after) &&
        !(CALENDAR_LEADS.before(tokens, from) && !isContentWord(tokens, to))
      );
    case 'second':
      return !isContentWord(tokens, to) && textAt(tokens, from - 1) !== 'the';
    case 'zero':
      return (
        isContentWord(tokens, to) || hasAt(tokens, from - 1, 'below above sub')
      );
    case 'half':
      return HALF_DONE.test(after);
    default:
      return false;
  }
}

/** "The big antique one", "a 236cm one". */
export function standsForANoun(tokens: Tokens, one: number): boolean {
  for (let at = one - 1; at >= Math.max(0, one - 4); at--) {
    if (POINTS_AT_ONE.has(textAt(tokens, at))) return true;
    if (!isContentWord(tokens, at) && tokens[at]?.kind !== 'digits')
      return false;
  }
  return false;
}

export const LOOKALIKE_OPENERS = IDIOMS.openers;
