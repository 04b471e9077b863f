import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import {
  endsClause,
  endsSentence,
  isContentWord,
} from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import { KINDS_OF_WORK, ONLY_DESCRIBES, ONLY_LIMITS, STATES } from './cues';

/** How surely words limit the work, rather than describe the site. */
export type Certainty = 'plain' | 'likely' | 'possible';

export interface Cue extends Run {
  tokens: Tokens;
  /** The places of the tokens that belong to quantities. */
  numeric: ReadonlySet<number>;
}

const DESCRIBES = wordSet(
  'is was are were its theres has have had got found thats with theyre ive hes shes basically almost to',
);
const ASKS = wordSet('told tell asked ask for with the call called per');
const THIRD_PERSON = wordSet('he she they it that');
const SOUND = wordSet('fine good ok okay solid sound dry works done');
const HISTORY = wordSet(`
  was were tried did supposed put built had ran hung laid bought broke found hit cut saw seen asked
  requested approved reported flagged damaged caused noticed okd signed left picked chosen selected`);
const ONLY_PRESENT = wordSet(
  'be call confirm approve sign pay let meet decide need want',
);
const LEFT_HOW = wordSet(
  'on running open off with for overnight wet dry cold hot up key keys note invoice',
);
const OF_THE_SPEAKER = wordSet(
  'going getting looking kidding joking saying charging seeing finding feeling liking loving buying taking risking holding complaining eating',
);
const CLAUSE_REACH = 8;

const wordBefore = ({ tokens, first }: Cue): string =>
  textAt(tokens, first - 1);
const wordAfter = ({ tokens, next }: Cue): string => textAt(tokens, next);
const opening = ({ tokens, first }: Cue): string => textAt(tokens, first);
const closing = ({ tokens, next }: Cue): string => textAt(tokens, next - 1);

/** A note opens with what is wrong, and closes with what is left out. */
const position = ({ tokens, first }: Cue): number =>
  first / Math.max(1, tokens.length - 2);

/** "There's no drain, so..." gives a cause. */
function givesACause({ tokens, next }: Cue): boolean {
  for (
    let at = next;
    at < next + CLAUSE_REACH && !endsSentence(textAt(tokens, at));
    at++
  ) {
    if (textAt(tokens, at) === 'so') return true;
  }
  return false;
}

function leadsToAnAmount(cue: Cue): boolean {
  return (
    cue.numeric.has(cue.next) ||
    (cue.numeric.has(cue.next + 1) &&
      /^(a|an|about|like|at|the)$/.test(wordAfter(cue)))
  );
}

/** "Kitchen only" limits the work. "It's only a hundred amp" and "the fan only hums" don't. */
export function onlyCertainty(cue: Cue): Certainty {
  const { tokens, first, numeric } = cue;
  const after = wordAfter(cue);
  if (DESCRIBES.has(wordBefore(cue)) && !/^(the|for|doing)$/.test(after))
    return 'possible';
  if (opening(cue) === 'just') return 'likely';
  if (opening(cue) !== 'only' || endsClause(after)) return 'plain';
  if (ONLY_DESCRIBES.at(tokens, first)) return 'possible';
  if (
    !ONLY_LIMITS.has(after) &&
    after !== 'doing' &&
    /(s|ed|ing)$/.test(after) &&
    numeric.has(cue.next + 1) &&
    position(cue) < 0.4
  )
    return 'possible';
  const limits = ONLY_LIMITS.has(after) || after.endsWith('ing');
  const trailing =
    (isContentWord(tokens, first - 1) && !tokens[first - 1]?.contracted) ||
    numeric.has(first - 1);
  if (trailing) {
    const beforeAVerb =
      isContentWord(tokens, cue.next) &&
      /[^s]s$|ed$/.test(after) &&
      position(cue) < 0.5;
    return beforeAVerb && !limits ? 'possible' : 'plain';
  }
  if (leadsToAnAmount(cue) && after !== 'the') return 'possible';
  return limits || tokens[first - 1]?.kind !== 'word' ? 'plain' : 'possible';
}

export function exclusionCertainty(cue: Cue): Certainty {
  const before = wordBefore(cue);
  if (
    THIRD_PERSON.has(before) &&
    /^(wont|never|dont|doesnt)$/.test(opening(cue)) &&
    closing(cue) !== 'include'
  )
    return 'possible';
  if (SOUND.has(before) && /^(except|other|apart)$/.test(opening(cue)))
    return 'possible';
  // "Got another job today" and "somebody else wired it" are chatter.
  const mayBeChatter = /^(another|new|different|own|someone|somebody)$/.test(
    opening(cue),
  );
  const chatter =
    /^(got|have|at|to|from)$/.test(before) ||
    (position(cue) < 0.4 && !/^(is|thats|a)$/.test(before)) ||
    /ed$|^for$/.test(wordAfter(cue));
  return mayBeChatter && chatter ? 'possible' : 'plain';
}

export function stopCertainty(cue: Cue): Certainty {
  const errand = cue.tokens
    .slice(cue.next, cue.next + 3)
    .some(({ text }) =>
      /^(supply|supplier|store|shop|merchants|office|depot)$/.test(text),
    );
  return errand ||
    (opening(cue).endsWith('s') && opening(cue) !== 'as' && givesACause(cue))
    ? 'possible'
    : 'plain';
}

/** "Backfill by owner" hands work to someone else. "He wired it himself" is history. */
export function handOffCertainty(cue: Cue): Certainty {
  const { tokens, first, next } = cue;
  if (/^(to|will)$/.test(closing(cue))) {
    return ASKS.has(wordBefore(cue)) || ONLY_PRESENT.has(wordAfter(cue))
      ? 'possible'
      : 'plain';
  }
  if (closing(cue) === 'job') {
    return /s$|^(her|their|your|another|separate|different)$/.test(
      textAt(tokens, next - 2),
    )
      ? 'plain'
      : 'possible';
  }
  const reflexive = /sel(f|ves)$/.test(opening(cue));
  const past = tokens
    .slice(Math.max(0, first - (reflexive ? CLAUSE_REACH + 1 : 2)), first)
    .some(
      ({ text }) => HISTORY.has(text) || (reflexive && /[^e]ed$/.test(text)),
    );
  return past ? 'possible' : 'plain';
}

/** "No patching" and "not the bar" leave work out. "No floor drain" and "not draining" don't. */
export function negationCertainty(cue: Cue): Certainty {
  const { tokens, first, next } = cue;
  const [before, after] = [wordBefore(cue), wordAfter(cue)];
  // "We're not hauling" reads as "were".
  const weAre = before === 'were' && opening(cue) === 'not';
  if ((DESCRIBES.has(before) && !weAre) || leadsToAnAmount(cue))
    return 'possible';
  const isWork =
    KINDS_OF_WORK.has(after) || (after.endsWith('ing') && !STATES.has(after));
  const asAfterthought =
    position(cue) > 0.6 && !givesACause(cue) ? 'likely' : 'possible';
  const diagnoses = tokens
    .slice(Math.max(0, first - 4), first)
    .some(({ text }) => /^(its|was|has|theres)$/.test(text));
  switch (opening(cue)) {
    case 'no':
      if (
        position(cue) < 0.25 ||
        (tokens[first - 1]?.kind === 'digits' && !isWork) ||
        (diagnoses && before === 'and')
      )
        return 'possible';
      if (!isContentWord(tokens, next)) return 'possible';
      return isWork || KINDS_OF_WORK.has(textAt(tokens, next + 1))
        ? 'plain'
        : asAfterthought;
    case 'not':
      if (after === 'the') return diagnoses ? 'possible' : 'plain';
      if (
        (weAre || before === 'im') &&
        after.endsWith('ing') &&
        !OF_THE_SPEAKER.has(after)
      )
        return 'plain';
      if (
        isContentWord(tokens, first - 1) &&
        !(isWork && before.endsWith('ing') && !STATES.has(before))
      )
        return 'possible';
      if (
        /^(behind|under|inside|into|past|beyond|above|below|around)$/.test(
          after,
        )
      )
        return 'plain';
      if (
        isWork ||
        (after === 'a' && KINDS_OF_WORK.has(textAt(tokens, next + 1)))
      )
        return 'plain';
      return /^(in|on|outside|upstairs|downstairs)$/.test(after) ||
        (isContentWord(tokens, next) && /[^st]s$/.test(after))
        ? asAfterthought
        : 'possible';
    case 'nothing':
      return /^(in|inside|on|outside|upstairs|downstairs|above|below|under|behind|gets|goes)$/.test(
        after,
      )
        ? 'plain'
        : 'possible';
    case 'leave':
    case 'leaving':
      return /^(a|an|it|them|at)$/.test(after) ||
        tokens.slice(next, next + 4).some(({ text }) => LEFT_HOW.has(text))
        ? 'possible'
        : 'plain';
    case 'keep':
      return before === 'but' && after === 'the' ? asAfterthought : 'possible';
    case 'stay':
    case 'stays':
      return endsClause(after) ? 'likely' : 'possible';
    default:
      return 'possible';
  }
}
