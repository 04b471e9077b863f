import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import {
  endsClause,
  endsSentence,
  isContentWord,
} from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import { FOLLOWS_ITS_SUBJECT } from './cues';

const BREAKS = wordSet(
  'so but because cause then plus since while if i we she he they ill well its thats and or no not',
);
const JOINERS = wordSet('and or nor + & /');
const LONGEST_SUBJECT = 3;
const MOST_SUBJECTS = 4;
const SUBJECT_REACH = 7;
const SENTENCE_REACH = 20;

/** What a cue limits, nearest first. "Excludes sod and sidewalk" has two subjects. */
export function subjectsOf(
  tokens: Tokens,
  cue: Run,
  numeric: ReadonlySet<number>,
): Run[] {
  function list(start: number, step: 1 | -1): Run[] {
    const subjects: Run[] = [];
    for (let from = start; subjects.length < MOST_SUBJECTS;) {
      const places = phrase(from, step);
      const last = places.at(-1);
      if (last === undefined) break;
      const joiner = textAt(tokens, last + step);
      // In run-on speech "and" may start a new thought, unless its words end the clause.
      if (
        subjects.length > 0 &&
        textAt(tokens, from - step) === 'and' &&
        !endsClause(joiner)
      )
        break;
      subjects.push({
        first: Math.min(...places),
        next: Math.max(...places) + 1,
      });
      if (!JOINERS.has(joiner)) break;
      from = last + 2 * step;
    }
    return subjects;
  }

  function phrase(from: number, step: 1 | -1): number[] {
    const places: number[] = [];
    for (
      let at = from;
      Math.abs(at - from) < SUBJECT_REACH && places.length < LONGEST_SUBJECT;
      at += step
    ) {
      const text = textAt(tokens, at);
      if (
        (endsClause(text) && !(at === from && text === ':')) ||
        BREAKS.has(text)
      )
        break;
      if (isContentWord(tokens, at) && !numeric.has(at)) places.push(at);
      else if (places.length > 0) break;
    }
    return places;
  }

  const closing = textAt(tokens, cue.next - 1);
  if (closing === 'alone' && cue.next - cue.first > 2)
    return [{ first: cue.first + 1, next: cue.next - 1 }];
  const before = list(cue.first - 1, -1);
  const after = list(cue.next, 1);
  const trailingOnly =
    closing === 'only' &&
    (isContentWord(tokens, cue.first - 1) || numeric.has(cue.first - 1)) &&
    !/^(the|doing|do)$/.test(textAt(tokens, cue.next));
  if (
    FOLLOWS_ITS_SUBJECT.has(closing) ||
    textAt(tokens, cue.first) === 'by' ||
    trailingOnly
  )
    return before.length > 0 ? before : after;
  return after.length > 0 ? after : before;
}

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
