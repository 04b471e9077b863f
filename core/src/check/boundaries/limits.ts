import type { Figure } from '../../quantities/figure';
import { findPhrases, phraseList } from '../../quantities/phrases';
import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import {
  endsClause,
  endsSentence,
  isContentWord,
} from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import { termsIn, type Passage } from '../passage';
import { capOn } from './caps';
import { KINDS_OF_WORK, LIMIT_CUES, STATES } from './cues';

/** Words that say where the work ends: "kitchen only", "no patching", "stop at the wall". */
export interface Limit<In extends Passage = Passage> extends Run {
  passage: In;
  kind: 'only' | 'exclude' | 'stop';
  /** Plainly a limit on the work, so losing it is a fault. */
  firm: boolean;
  cue: Run;
  /** The terms that the limit is about. */
  subject: string[];
  /** The terms of the sentence around it. */
  sentence: string[];
}

const KINDS = {
  only: 'only',
  narrow: 'only',
  exclude: 'exclude',
  negate: 'exclude',
  stop: 'stop',
} as const;
const DESCRIBES = wordSet(
  'is was are were its theres has have had got found thats with theyre ive hes shes',
);
const ONLY_DESCRIBES = phraseList(`
  only has|have|had|got|gets|getting|took|takes|found|been|rated|reads|reading|shows|goes|works|runs|lasted|held|had|noticed|told|came`);
const BREAKS = wordSet(
  'so but because cause then plus since while if i we she he they ill well its thats and',
);
const SUBJECT_WORDS = 3;
const SUBJECT_REACH = 7;
const SENTENCE_REACH = 16;

export function limitsIn<In extends Passage>(passage: In): Limit<In>[] {
  const { tokens } = passage;
  const cues = findPhrases(LIMIT_CUES, tokens);
  if (cues.length === 0) return [];
  const numeric = numericTokens(
    tokens,
    passage.stretches.flatMap(readings => readings[0]),
  );
  return cues.flatMap(cue => {
    if (
      cue.tag === 'none' ||
      numeric.has(cue.first) ||
      tokens[cue.first]?.dotted
    )
      return [];
    const words = subjectOf(tokens, cue, numeric);
    const subject = termsIn(passage, {
      first: words.first,
      next: cue.first,
    }).concat(
      termsIn(passage, { first: cue.first + 1, next: cue.next - 1 }),
      termsIn(passage, { first: cue.next, next: words.next }),
    );
    const firm =
      cue.tag === 'only'
        ? !describesAnAmount(tokens, cue, numeric)
        : cue.tag === 'negate'
          ? leavesWorkOut(tokens, cue)
          : cue.tag !== 'narrow';
    return {
      passage,
      kind: KINDS[cue.tag],
      firm,
      cue,
      subject,
      sentence: termsIn(passage, sentenceAround(tokens, cue)),
      ...words,
    };
  });
}

/** The tokens of quantities and of their caps, which are checked with the numbers. */
function numericTokens(tokens: Tokens, figures: Figure[]): Set<number> {
  const numeric = new Set<number>();
  for (const figure of figures) {
    if (figure.tentative) continue;
    for (const run of [figure, capOn(tokens, figure) ?? figure]) {
      for (let at = run.first; at < run.next; at++) numeric.add(at);
    }
  }
  return numeric;
}

/** "It's only a hundred amp". */
function describesAnAmount(
  tokens: Tokens,
  cue: Run,
  numeric: Set<number>,
): boolean {
  if (ONLY_DESCRIBES.at(tokens, cue.first)) return true;
  const amount =
    numeric.has(cue.next) ||
    (numeric.has(cue.next + 1) && tokens[cue.next]?.kind === 'word');
  return (
    DESCRIBES.has(textAt(tokens, cue.first - 1)) ||
    (amount && !isContentWord(tokens, cue.first - 1))
  );
}

/** "No patching" and "not the bar", but not "no floor drain" or "not draining". */
function leavesWorkOut(tokens: Tokens, cue: Run): boolean {
  const word = textAt(tokens, cue.first);
  const after = textAt(tokens, cue.next);
  if (DESCRIBES.has(textAt(tokens, cue.first - 1))) return false;
  const isWork = (at: number): boolean => {
    const text = textAt(tokens, at);
    return (
      KINDS_OF_WORK.has(text) || (text.endsWith('ing') && !STATES.has(text))
    );
  };
  switch (word) {
    case 'no':
      return (
        isWork(cue.next) ||
        (isContentWord(tokens, cue.next) &&
          KINDS_OF_WORK.has(textAt(tokens, cue.next + 1)))
      );
    case 'not':
      return after === 'the'
        ? isContentWord(tokens, cue.next + 1)
        : isWork(cue.next) && !isContentWord(tokens, cue.first - 1);
    case 'nothing':
      return [
        'in',
        'inside',
        'on',
        'outside',
        'upstairs',
        'downstairs',
        'else',
        'above',
        'below',
      ].includes(after);
    default:
      return false;
  }
}

/** The cue with the words that it limits, which come after it or, failing that, before. */
function subjectOf(tokens: Tokens, cue: Run, numeric: Set<number>): Run {
  const reach = (from: number, step: 1 | -1): number | null => {
    let [last, taken]: [number | null, number] = [null, 0];
    for (
      let at = from;
      Math.abs(at - from) < SUBJECT_REACH && taken < SUBJECT_WORDS;
      at += step
    ) {
      const text = textAt(tokens, at);
      if (endsClause(text) || BREAKS.has(text)) break;
      if (isContentWord(tokens, at) && !numeric.has(at))
        [last, taken] = [at, taken + 1];
      else if (taken > 0 && text !== 'or') break;
    }
    return last;
  };
  const before = reach(cue.first - 1, -1);
  const after = reach(cue.next, 1);
  const closing = textAt(tokens, cue.next - 1);
  const follows =
    FOLLOWS_ITS_SUBJECT.has(closing) ||
    (closing === 'only' &&
      before !== null &&
      isContentWord(tokens, cue.first - 1) &&
      textAt(tokens, cue.next) !== 'the');
  if (closing === 'alone' && cue.next - cue.first > 3)
    return { first: cue.first, next: cue.next };
  return after === null || (follows && before !== null)
    ? { first: before ?? cue.first, next: cue.next }
    : { first: cue.first, next: after + 1 };
}

const FOLLOWS_ITS_SUBJECT = wordSet(`
  included excluded covered touched untouched others else elses separate separately ticket job quote
  scope stay stays staying put as remain remains ours mine him her them alone this unchanged`);

export function sentenceAround(tokens: Tokens, run: Run): Run {
  let { first, next } = run;
  while (
    run.first - first < SENTENCE_REACH &&
    !endsSentence(textAt(tokens, first - 1))
  )
    first--;
  while (
    next - run.next < SENTENCE_REACH &&
    !endsSentence(textAt(tokens, next))
  )
    next++;
  return { first, next };
}
