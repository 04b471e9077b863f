import { findPhrases } from '../../quantities/phrases';
import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import { endsClause, isContentWord } from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import { termsIn, type Passage } from '../passage';
import { capAfter, capOn } from './caps';
import {
  KINDS_OF_WORK,
  LIMIT_CUES,
  ONLY_DESCRIBES,
  ONLY_LIMITS,
  STATES,
} from './cues';
import { sentenceAround, subjectsOf } from './subjects';

/** Words that say where the work ends: "kitchen only", "no patching", "stop at the wall". */
export interface Limit<In extends Passage = Passage> extends Run {
  passage: In;
  kind: 'only' | 'exclude' | 'stop' | 'handOff';
  /** How surely the words limit the work, rather than describe the site. */
  certainty: Certainty;
  /** The terms of each thing that the limit names. */
  subjects: string[][];
  /** The terms of the sentence around it. */
  sentence: string[];
}

type Certainty = 'plain' | 'likely' | 'possible';

const KINDS = {
  only: 'only',
  narrow: 'only',
  exclude: 'exclude',
  negate: 'exclude',
  stop: 'stop',
  handOff: 'handOff',
  party: 'handOff',
} as const;
const DESCRIBES = wordSet(
  'is was are were its theres has have had got found thats with theyre ive hes shes basically almost to',
);
const GENERAL_TERMS = wordSet('repair area side room');
const ASKS = wordSet('told tell asked ask for with the call called per');
const THIRD_PERSON = wordSet('he she they it that');
const HISTORY = wordSet(
  'was were tried did supposed put built had ran hung laid bought broke found hit cut asked requested approved reported flagged damaged caused noticed okd signed left',
);
const ONLY_PRESENT = wordSet(
  'be call confirm approve sign pay let meet decide need want',
);
const LEFT_HOW = wordSet(
  'on running open off with for overnight wet dry cold hot up',
);

export function limitsIn<In extends Passage>(passage: In): Limit<In>[] {
  const { tokens } = passage;
  const cues = findPhrases(LIMIT_CUES, tokens);
  if (cues.length === 0) return [];
  const numeric = numericTokens(passage);
  return cues.flatMap(({ tag, ...cue }) => {
    if (
      tag === 'none' ||
      numeric.has(cue.first) ||
      (tag === 'negate' && tokens[cue.first]?.dotted)
    )
      return [];
    const subjects = subjectsOf(tokens, cue, numeric);
    return {
      passage,
      kind: KINDS[tag],
      certainty: certaintyOf(tag, tokens, cue, numeric),
      subjects: subjects
        .map(subject => telling(termsIn(passage, subject)))
        .filter(terms => terms.length > 0),
      sentence: termsIn(passage, sentenceAround(tokens, cue)),
      first: Math.min(cue.first, ...subjects.map(subject => subject.first)),
      next: Math.max(cue.next, ...subjects.map(subject => subject.next)),
    };
  });
}

/** The tokens of quantities and of their caps, which are checked with the numbers. */
function numericTokens({ tokens, stretches }: Passage): Set<number> {
  const numeric = new Set<number>();
  for (const figure of stretches.flatMap(readings => readings[0])) {
    if (figure.tentative) continue;
    const cap = capOn(tokens, figure);
    for (const run of cap?.firm
      ? [figure, cap, capAfter(tokens, figure) ?? cap]
      : [figure]) {
      for (let at = run.first; at < run.next; at++) numeric.add(at);
    }
  }
  return numeric;
}

function certaintyOf(
  tag: keyof typeof KINDS,
  tokens: Tokens,
  cue: Run,
  numeric: Set<number>,
): Certainty {
  const before = textAt(tokens, cue.first - 1);
  const beforeAnAmount =
    numeric.has(cue.next) ||
    (numeric.has(cue.next + 1) &&
      /^(a|an|about|like|at)$/.test(textAt(tokens, cue.next)));
  switch (tag) {
    case 'only': {
      // "It's only a hundred amp" limits nothing.
      const small =
        beforeAnAmount &&
        textAt(tokens, cue.first) === 'only' &&
        (!isContentWord(tokens, cue.first - 1) ||
          tokens[cue.first - 1]?.contracted);
      const describes =
        DESCRIBES.has(before) &&
        !/^(the|for|doing)$/.test(textAt(tokens, cue.next));
      const adverb =
        textAt(tokens, cue.first) === 'only' &&
        tokens[cue.first - 1]?.kind === 'word' &&
        !isContentWord(tokens, cue.first - 1) &&
        !numeric.has(cue.first - 1) &&
        !endsClause(textAt(tokens, cue.next)) &&
        !ONLY_LIMITS.has(textAt(tokens, cue.next)) &&
        !textAt(tokens, cue.next).endsWith('ing');
      if (adverb || small || describes || ONLY_DESCRIBES.at(tokens, cue.first))
        return 'possible';
      return textAt(tokens, cue.first) === 'just' ? 'likely' : 'plain';
    }
    case 'negate':
      // "We're not hauling" reads as "were".
      return (DESCRIBES.has(before) &&
        !(before === 'were' && textAt(tokens, cue.first) === 'not')) ||
        beforeAnAmount
        ? 'possible'
        : negationCertainty(tokens, cue, numeric);
    case 'handOff':
      return handsWorkOff(tokens, cue) ? 'plain' : 'possible';
    case 'exclude':
      return THIRD_PERSON.has(before) &&
        /^(wont|never|dont|doesnt)$/.test(textAt(tokens, cue.first)) &&
        textAt(tokens, cue.next - 1) !== 'include'
        ? 'possible'
        : 'plain';
    case 'narrow':
    case 'party':
      return 'possible';
    default:
      return 'plain';
  }
}

/** "No patching" and "not the bar" leave work out. "No floor drain" and "not draining" don't. */
function negationCertainty(
  tokens: Tokens,
  cue: Run,
  numeric: Set<number>,
): Certainty {
  const after = textAt(tokens, cue.next);
  const isWork =
    KINDS_OF_WORK.has(after) || (after.endsWith('ing') && !STATES.has(after));
  const ahead = tokens.slice(cue.next, cue.next + 6).map(token => token.text);
  switch (textAt(tokens, cue.first)) {
    case 'no':
      // A note opens with what is wrong and closes with what is left out.
      if (
        cue.first < tokens.length / 4 ||
        (tokens[cue.first - 1]?.kind === 'digits' && !isWork)
      )
        return 'possible';
      if (
        isWork ||
        (isContentWord(tokens, cue.next) && KINDS_OF_WORK.has(ahead[1] ?? ''))
      )
        return 'plain';
      return cue.first > tokens.length * 0.6 &&
        isContentWord(tokens, cue.next) &&
        ![...ahead, textAt(tokens, cue.first - 1)].includes('so')
        ? 'likely'
        : 'possible';
    case 'not':
      if (after === 'the')
        return numeric.has(cue.next + 1) ? 'possible' : 'plain';
      if (isContentWord(tokens, cue.first - 1)) return 'possible';
      return isWork ? 'plain' : 'possible';
    case 'nothing':
      return /^(in|inside|on|outside|upstairs|downstairs|above|below|under|behind)$/.test(
        after,
      )
        ? 'plain'
        : 'possible';
    case 'leave':
    case 'leaving':
      return /^(a|an|it|them|at)$/.test(after) ||
        ahead.slice(0, 4).some(word => LEFT_HOW.has(word))
        ? 'possible'
        : 'plain';
    case 'stay':
    case 'stays':
      return endsClause(after) ? 'plain' : 'possible';
    default:
      return 'possible';
  }
}

/** In "sidewalk repair" it is the sidewalk that tells this limit from another. */
function telling(terms: string[]): string[] {
  const particular = terms.filter(term => !GENERAL_TERMS.has(term));
  return particular.length > 0 ? particular : terms;
}

/** "Backfill by owner" hands work to someone else. "He wired it himself" is history. */
function handsWorkOff(tokens: Tokens, cue: Run): boolean {
  if (/^(to|will)$/.test(textAt(tokens, cue.next - 1))) {
    return (
      !ASKS.has(textAt(tokens, cue.first - 1)) &&
      !ONLY_PRESENT.has(textAt(tokens, cue.next))
    );
  }
  const reflexive = /sel(f|ves)$/.test(textAt(tokens, cue.first));
  return !tokens
    .slice(Math.max(0, cue.first - (reflexive ? 9 : 2)), cue.first)
    .some(
      ({ text }) => HISTORY.has(text) || (reflexive && /[^e]ed$/.test(text)),
    );
}
