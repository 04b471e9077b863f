import { hasAt, textAt, type Run, type Tokens } from '../../quantities/tokens';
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
    for (let origin = start; subjects.length < MOST_SUBJECTS;) {
      const places = phrase(origin, step);
      const last = places.at(-1);
      if (last === undefined) break;
      const joiner = textAt(tokens, last + step);
      // In run-on speech "and" may start a new thought, unless its words end the clause.
      if (
        subjects.length > 0 &&
        textAt(tokens, origin - step) === 'and' &&
        !endsClause(joiner)
      )
        break;
      subjects.push({
        from: Math.min(...places),
        to: Math.max(...places) + 1,
      });
      if (!JOINERS.has(joiner)) break;
      origin = last + 2 * step;
    }
    return subjects;
  }

  function phrase(origin: number, step: 1 | -1): number[] {
    const places: number[] = [];
    for (
      let at = origin;
      Math.abs(at - origin) < SUBJECT_REACH && places.length < LONGEST_SUBJECT;
      at += step
    ) {
      const text = textAt(tokens, at);
      if (
        (endsClause(text) && !(at === origin && text === ':')) ||
        BREAKS.has(text)
      )
        break;
      if (isContentWord(tokens, at) && !numeric.has(at)) places.push(at);
      else if (places.length > 0) break;
    }
    return places;
  }

  const closing = textAt(tokens, cue.to - 1);
  if (closing === 'alone' && cue.to - cue.from > 2)
    return [{ from: cue.from + 1, to: cue.to - 1 }];
  const before = list(cue.from - 1, -1);
  const after = list(cue.to, 1);
  const trailingOnly =
    closing === 'only' &&
    (isContentWord(tokens, cue.from - 1) || numeric.has(cue.from - 1)) &&
    !hasAt(tokens, cue.to, 'the doing do');
  if (
    (FOLLOWS_ITS_SUBJECT.has(closing) && textAt(tokens, cue.from) !== 'as') ||
    textAt(tokens, cue.from) === 'by' ||
    trailingOnly
  )
    return before.length > 0 ? before : after;
  return after.length > 0 ? after : before;
}

export function sentenceAround(tokens: Tokens, run: Run): Run {
  let { from, to } = run;
  while (
    run.from - from < SENTENCE_REACH &&
    !endsSentence(textAt(tokens, from - 1))
  )
    from--;
  while (to - run.to < SENTENCE_REACH && !endsSentence(textAt(tokens, to)))
    to++;
  return { from, to };
}
