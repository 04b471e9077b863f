import type { Figure } from './figure';
import { ahead, around, behind } from './phrases';
import { lengthOf, walk, type Token } from './tokens';

/** Phrases that only sound like a quantity. */
export const IDIOMS = `
one sec|second|moment|another|look|reason|word|idea|problem|catch|issue|question|option|bit
one heck|hell|time|way|good|touch|snag|note|quick|too|surprise
[one point] !NUM|oh|o
one more|other|last? thing
one at a time
one of those things|days|jobs
in one go|piece|shot
[all in one] !NUM|hour|day|week|foot|feet|point
[day|square one] !NUM|hour|point
second thought+|guess|opinion|hand
second|third|fourth|fifth|tenth time
third party+
first thing|off|aid
first of all
twenty four seven
24 / 7
fifty fifty
two birds|things|secs
a million times|things|pieces
what a day|week
call~ it a day
half the guys|crew|morning|night|time
time and a|one half
half down|upfront|now|deposit
half up front
other|better half
the|nice|young|old|older couple
a? couple of? things
couple|pair it|them|in|on|onto|to|the|up|with
a hundred percent on? sure|certain|behind|agree|right|happy|board
not a hundred percent
100 % sure|certain
nine times out of ten
ones|tens of`;

const POINTS_AT_ONE =
  'the|that|this|which|each|every|any|another|a|an|other|new|old|same|either|no';
const AS_A_NOUN = POINTS_AT_ONE + ' WORD|DIGITS?3';

// "One side is rotten" tells which, not how many.
const DOUBTFUL_WORDS = `
${POINTS_AT_ONE} _ one
one of|stays|goes
PLACE _ one !WORD
one * is|was|has|had
!the _ second !WORD
zero WORD
below|above|sub _ zero
half *ed|rotten|gone|done|dead|off|open|out|broken|is|was
took|in|PLURAL _ half
halves`;
const FIRST_OF_SEVERAL = `
floor|story|storey|level|coat|fix|course|row|step|stair|tread|of
on|by|before|until|till|after|from|for the _ !WORD`;
// First guesses and asides: "I counted four, then found another", "she's ninety".
const ASIDES = `
counted|thought|guessed _ !WORD
thought it|there was|were _ !WORD
like|me|him|her|them|mind _ times
shes|hes _ !PLURAL
im in|on|at the *?3 _`;

/** "The one by the door", "call first", "half rotted": they may not count anything. */
export const isDoubtful = (figure: Figure): unknown => {
  const { from, to } = figure;
  return (
    ahead(to, 'on hold, from the shop, up there') ||
    (!figure.unit && around(figure, ASIDES)) ||
    behind(to.next, 'first|second we|i|trip|visit') ||
    (lengthOf(figure) < 2 &&
      (ahead(from, DOUBTFUL_WORDS) ||
        (from.text === 'first' && !around(figure, FIRST_OF_SEVERAL)) ||
        (from.text === 'one' &&
          (to.elided || (ahead(to, '!WORD') && standsForANoun(from))))))
  );
};

/** "The big antique one", "a 236cm one". */
export const standsForANoun = (one: Token): unknown => behind(one, AS_A_NOUN);

/** The tokens that number a list: "1." or "(1)", then "2." and so on. */
export const listNumbers = (tokens: Token[]): Set<Token> => {
  const lists: Token[][] = [];
  for (const token of tokens) {
    if (!token.digits || !ahead(token.next, '.|) !STOP')) continue;
    const opens = behind(token, 'STOP|: (?');
    const list = lists.at(-1);
    if (token.text === '1' && opens) lists.push([token]);
    else if (list?.length === +token.text - 1 && (opens || ahead(token, '* )')))
      list.push(token);
  }
  // A lone "(1)" is a count.
  return new Set(
    lists
      .filter(([first, second]) => second || first?.prev.text !== '(')
      .flat(),
  );
};

const STREETS =
  'WORD street|st|avenue|ave|road|rd|lane|ln|blvd|court|crescent|terrace';
const DIALLED = `
gate|door|alarm|lockbox|garage|entry|box code|pin
code is
lockbox|combo|phone is?`;

/** A street number, a phone number or a gate code, which a draft does well to leave out. */
export const isContactDetail = ({ from, to, value, unit }: Figure): unknown =>
  !unit &&
  ((ahead(to, STREETS) && ahead(to, '!PLURAL')) ||
    (value > 99 &&
      (behind(from, DIALLED) ||
        /\b\d{3} - (?!\d\d00)\d{4}\b|\d{10}/.test(
          walk(from.prev.prev, 'next', 7)
            .map(token => token.text)
            .join(' '),
        ))));
