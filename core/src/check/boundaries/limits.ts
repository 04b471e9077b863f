import { findPhrases } from '../../quantities/phrases';
import { covering, hasAt, textAt, type Run } from '../../quantities/tokens';
import { wordSet } from '../../quantities/wordSet';
import { figuresOf, termsIn, type Passage } from '../passage';
import { capAfter, capOn } from './caps';
import {
  conditionCertainty,
  exclusionCertainty,
  handOffCertainty,
  negationCertainty,
  onlyCertainty,
  othersCertainty,
  stopCertainty,
  type Certainty,
} from './certainty';
import { LIMIT_CUES } from './cues';
import { sentenceAround, subjectsOf } from './subjects';

/** Words that say where the work ends: "kitchen only", "no patching", "stop at the wall". */
export interface Limit<In extends Passage = Passage> extends Run {
  passage: In;
  kind: 'only' | 'exclude' | 'stop' | 'handOff' | 'condition';
  certainty: Certainty;
  /** The first word of the cue, such as "except". */
  cue: string;
  /** The terms of each thing that the limit names. */
  subjects: string[][];
  /** The terms of the sentence around it. */
  sentence: string[];
  /** Who takes the work on, in "that's Dale's job". */
  party: string[];
}

const merelyPossible = (): Certainty => 'possible';
const CUES = {
  only: { kind: 'only', certaintyOf: onlyCertainty },
  narrow: { kind: 'only', certaintyOf: merelyPossible },
  exclude: { kind: 'exclude', certaintyOf: exclusionCertainty },
  negate: { kind: 'exclude', certaintyOf: negationCertainty },
  stop: { kind: 'stop', certaintyOf: stopCertainty },
  handOff: { kind: 'handOff', certaintyOf: handOffCertainty },
  condition: { kind: 'condition', certaintyOf: conditionCertainty },
  proviso: { kind: 'condition', certaintyOf: merelyPossible },
  others: { kind: 'handOff', certaintyOf: othersCertainty },
  party: { kind: 'handOff', certaintyOf: merelyPossible },
} as const;
const GENERAL_TERMS = wordSet('repair area side room');

export function limitsIn<In extends Passage>(passage: In): Limit<In>[] {
  const { tokens } = passage;
  const cues = findPhrases(LIMIT_CUES, tokens);
  if (cues.length === 0) return [];
  const numeric = numericTokens(passage);
  return cues.flatMap(({ tag, from, to }) => {
    if (
      tag === 'none' ||
      numeric.has(from) ||
      (tag === 'negate' && tokens[from]?.dotted)
    )
      return [];
    // "Declan will dig" names a party, and "walls will be patched" none.
    if (
      tag === 'party' &&
      hasAt(tokens, to, 'be also take add include need require not')
    )
      return [];
    const cue = { tokens, numeric, from, to };
    const certainty = CUES[tag].certaintyOf(cue);
    // "By the door" is no hint of a limit, but "done by the parish" is.
    if (
      tag === 'others' &&
      certainty === 'possible' &&
      !(
        textAt(tokens, from - 1).endsWith('ed') ||
        hasAt(tokens, from - 1, 'done out is be')
      )
    )
      return [];
    const subjects = subjectsOf(tokens, cue, numeric);
    return {
      passage,
      kind: CUES[tag].kind,
      certainty,
      cue: textAt(tokens, from),
      subjects: subjects
        .map(subject => telling(termsIn(passage, subject)))
        .filter(terms => terms.length > 0),
      sentence: termsIn(passage, sentenceAround(tokens, cue)),
      party:
        tag === 'handOff' && textAt(tokens, to - 1) === 'job'
          ? termsIn(passage, cue)
          : [],
      ...covering([cue, ...subjects]),
    };
  });
}

/** The tokens of quantities and of their caps, which are checked with the numbers. */
function numericTokens(passage: Passage): Set<number> {
  const { tokens } = passage;
  const numeric = new Set<number>();
  for (const figure of figuresOf(passage)) {
    if (figure.tentative) continue;
    const cap = capOn(tokens, figure);
    for (const run of cap && (cap.firm || cap.to - cap.from > 2)
      ? [figure, cap, capAfter(tokens, figure) ?? cap]
      : [figure]) {
      for (let at = run.from; at < run.to; at++) numeric.add(at);
    }
  }
  return numeric;
}

/** In "sidewalk repair" it is the sidewalk that tells this limit from another. */
function telling(terms: string[]): string[] {
  const particular = terms.filter(term => !GENERAL_TERMS.has(term));
  return particular.length > 0 ? particular : terms;
}
