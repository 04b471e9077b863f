import { PLAIN, POSSIBLE, type Certainty } from '../../quantities/certainty';
import { around, findPhrases } from '../../quantities/phrases';
import {
  covering,
  positionOf,
  type Run,
  type Token,
} from '../../quantities/tokens';
import { isOneOf } from '../../quantities/words';
import { termsIn } from '../terms';
import { asAHandOff, asANegation, asOnly, type Judge } from './judges';
import { LIMIT_CUES } from './cues';
import { sentenceAround, subjectsOf } from './subjects';

/** Words that say where the work ends: "only", "no", "stop at". */
export interface Cue extends Run {
  /** `by` hands work to someone else, and `if` sets a condition. */
  kind: 'only' | 'not' | 'stop' | 'by' | 'if';
  /** How surely the words limit the work, rather than describe the site. */
  sure: Certainty;
}

/** A cue with what it limits: "kitchen only", "no patching". */
export interface Limit extends Cue {
  /** The first word of the cue, such as "except". */
  cue: string;
  /** The terms of each thing that the limit names. */
  names: string[][];
  /** It only points back at something, as in "that's not on us". */
  echoes: boolean;
  /** The terms of the sentence around it. */
  near: string[];
}

// The stems of words that fit any job.
const GENERAL_TERMS = 'repair area sid room';

const JUDGES: Record<string, Judge> = {
  only: asOnly,
  'not?': asANegation,
  by: asAHandOff,
};

export const cuesIn = (tokens: Token[]): Cue[] =>
  findPhrases(tokens, LIMIT_CUES)
    // A cap on a quantity is checked with its number, and "No. 3" denies nothing.
    .filter(
      ({ tag, from }) => tag && !from.taken && !(from.dotted && tag === 'not?'),
    )
    .map(match => {
      const { tag } = match;
      const kind = tag.replace('?', '') as Cue['kind'];
      return {
        from: match.from,
        to: match.to,
        kind,
        sure:
          JUDGES[tag]?.(match, positionOf(match)) ??
          (kind === tag ? PLAIN : POSSIBLE),
      };
    });

export const limitOf = (cue: Cue): Limit => {
  const subjects = subjectsOf(cue);
  return {
    ...cue,
    ...subjects.reduce(covering, cue),
    cue: cue.from.text,
    echoes: !!around(cue, 'that+|those|it _, * with? it|that'),
    names: subjects.map(tellingTerms).filter(terms => terms[0]),
    near: sentenceAround(cue),
  };
};

/** In "sidewalk repair" it is the sidewalk that tells this limit from another. */
const tellingTerms = (subject: Run): string[] => {
  const terms = termsIn(subject);
  const particular = terms.filter(term => !isOneOf(term, GENERAL_TERMS));
  return particular[0] ? particular : terms;
};
