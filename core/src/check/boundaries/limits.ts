import { POSSIBLE, type Certainty } from '../../quantities/certainty';
import { behind, findPhrases } from '../../quantities/phrases';
import {
  covering,
  positionOf,
  type Run,
  type Token,
} from '../../quantities/tokens';
import { isOneOf } from '../../quantities/words';
import { termsIn } from '../terms';
import {
  asACondition,
  asAHandOff,
  asAnExclusion,
  asANegation,
  asAParty,
  asAStop,
  asOnly,
  asOthers,
  type Judge,
} from './judges';
import { LIMIT_CUES } from './cues';
import { sentenceAround, subjectsOf } from './subjects';

/** Words that say where the work ends: "kitchen only", "no patching", "stop at the wall". */
export interface Limit extends Run {
  kind: 'only' | 'not' | 'stop' | 'by' | 'if';
  /** How surely the words limit the work, rather than describe the site. */
  sure: Certainty;
  /** The first word of the cue, such as "except". */
  cue: string;
  /** The terms of each thing that the limit names. */
  names: string[][];
  /** The terms of the sentence around it. */
  near: string[];
  /** Who takes the work on, in "that's Dale's job". */
  who: string[];
}

const CUES: Partial<Record<keyof typeof LIMIT_CUES, [Limit['kind'], Judge?]>> =
  {
    only: ['only', asOnly],
    narrow: ['only'],
    exclude: ['not', asAnExclusion],
    negate: ['not', asANegation],
    stop: ['stop', asAStop],
    handOff: ['by', asAHandOff],
    others: ['by', asOthers],
    party: ['by', asAParty],
    condition: ['if', asACondition],
    proviso: ['if'],
  };

export const limitsIn = (tokens: Token[]): Limit[] =>
  findPhrases(tokens, LIMIT_CUES).flatMap(cue => {
    const { from } = cue;
    const [kind, judge] = CUES[cue.tag] ?? [];
    // A cap on a quantity is checked with its number.
    if (!kind || from.taken || (from.dotted && judge === asANegation))
      return [];
    const sure = judge?.(cue, positionOf(cue)) ?? POSSIBLE;
    if (!sure) return [];
    const subjects = subjectsOf(cue);
    return {
      ...subjects.reduce(covering, cue),
      kind,
      sure,
      cue: from.text,
      names: subjects.map(tellingTerms).filter(terms => terms[0]),
      near: sentenceAround(cue),
      who: kind === 'by' && behind(cue.to, 'job') ? termsIn(cue) : [],
    };
  });

/** In "sidewalk repair" it is the sidewalk that tells this limit from another. */
const tellingTerms = (subject: Run): string[] => {
  const terms = termsIn(subject);
  const particular = terms.filter(
    term => !isOneOf(term, 'repair area side room'),
  );
  return particular[0] ? particular : terms;
};
