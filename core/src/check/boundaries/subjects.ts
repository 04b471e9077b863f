import { ahead, behind, skip } from '../../quantities/phrases';
import {
  covering,
  lengthOf,
  runOf,
  walk,
  type Run,
  type Step,
  type Token,
} from '../../quantities/tokens';
import { endsSentence, isContentWord } from '../../quantities/wordClasses';
import { termsIn } from '../terms';
import { FOLLOWS_ITS_SUBJECT } from './cues';

const BREAKS =
  'PAUSE|so|but|because|cause|then|plus|since|while|if|i|we|she|he|they|ill|well|its|thats|and|or|no|not';
const JOINERS = 'and|or|nor|+|&|/';
const LONGEST_SUBJECT = 3;
const MOST_SUBJECTS = 4;
const SUBJECT_REACH = 7;
const SENTENCE_REACH = 20;

const isNameWord = (token: Token): boolean =>
  isContentWord(token) && !token.taken;

const listFrom = (origin: Token, step: Step, most = MOST_SUBJECTS): Run[] => {
  const first = walk(origin, step, SUBJECT_REACH, token =>
    ahead(token, BREAKS),
  ).find(isNameWord);
  const last =
    first &&
    walk(first, step, LONGEST_SUBJECT, token => !isNameWord(token)).pop();
  if (!last || !most) return [];
  const joiner = last[step];
  const others = ahead(joiner, JOINERS)
    ? listFrom(joiner[step], step, most - 1)
    : [];
  const [second] = others;
  // In run-on speech "and" may start a new thought, unless its words end the clause.
  const newThought =
    second &&
    joiner.text === 'and' &&
    !ahead(step === 'next' ? second.to : second.from.prev, 'PAUSE');
  return [covering(runOf(first), runOf(last)), ...(newThought ? [] : others)];
};

/** What a cue limits, nearest first. "Excludes sod and sidewalk" has two subjects. */
export const subjectsOf = (cue: Run): Run[] => {
  const { from, to } = cue;
  if (behind(to, 'alone') && lengthOf(cue) > 2)
    return [runOf(from.next, to.prev)];
  const before = listFrom((behind(from, ':') ?? cue).from.prev, 'prev');
  const after = listFrom(skip(to, ':'), 'next');
  const follows =
    ahead(from, 'by, WORD|QTY _ only !the|doing|do') ||
    (behind(to, FOLLOWS_ITS_SUBJECT) && from.text !== 'as');
  return (follows && before[0]) || !after[0] ? before : after;
};

/** The terms of the sentence around a run. */
export const sentenceAround = (run: Run): string[] => [
  ...termsIn(run),
  ...[
    ...walk(run.from.prev, 'prev', SENTENCE_REACH, endsSentence),
    ...walk(run.to, 'next', SENTENCE_REACH, endsSentence),
  ].map(token => token.term),
];
