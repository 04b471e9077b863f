import { MEASURED } from '../../quantities/prices';
import { textAt, type Run, type Tokens } from '../../quantities/tokens';
import {
  endsClause,
  endsSentence,
  isContentWord,
  isPlace,
  WORK_VERBS,
} from '../../quantities/wordClasses';
import { isOneOf, wordSet } from '../../quantities/wordSet';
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
const HANDED_OVER = wordSet(
  'do supply provide handle connect clear haul arrange buy get sort empty wire water disconnect',
);
const LEFT_HOW = wordSet(
  'on running open off with for overnight wet dry cold hot up key+ note invoice',
);
const OF_THE_SPEAKER = wordSet(
  'going getting looking kidding joking saying charging seeing finding feeling liking loving buying taking risking holding complaining eating',
);
const LACKED = wordSet(
  'leaks drips room access space questions issue+ problems damage trouble sign+ pressure smell',
);
const CLAUSE_REACH = 8;

const wordBefore = ({ tokens, from }: Cue): string => textAt(tokens, from - 1);
const wordAfter = ({ tokens, to }: Cue): string => textAt(tokens, to);
const opening = ({ tokens, from }: Cue): string => textAt(tokens, from);
const closing = ({ tokens, to }: Cue): string => textAt(tokens, to - 1);

/** A note opens with what is wrong, and closes with what is left out. */
const position = ({ tokens, from }: Cue): number =>
  from / Math.max(1, tokens.length - 2);

/** "There's no drain, so..." gives a cause. */
function givesACause({ tokens, to }: Cue): boolean {
  for (
    let at = to;
    at < to + CLAUSE_REACH && !endsSentence(textAt(tokens, at));
    at++
  ) {
    if (textAt(tokens, at) === 'so') return true;
  }
  return false;
}

const leadsToAnAmount = (cue: Cue): boolean =>
  cue.numeric.has(cue.to) ||
  (cue.numeric.has(cue.to + 1) &&
    isOneOf(wordAfter(cue), 'a an about like at the'));

/** "Kitchen only" limits the work. "It's only a hundred amp" and "the fan only hums" don't. */
export function onlyCertainty(cue: Cue): Certainty {
  const { tokens, from, numeric } = cue;
  const after = wordAfter(cue);
  if (DESCRIBES.has(wordBefore(cue)) && !isOneOf(after, 'the for doing'))
    return 'possible';
  if (opening(cue) === 'just') return 'likely';
  if (opening(cue) !== 'only' || endsClause(after)) return 'plain';
  if (
    ONLY_DESCRIBES.at(tokens, from) ||
    (MEASURED.has(wordBefore(cue)) && numeric.has(cue.to))
  )
    return 'possible';
  if (
    !ONLY_LIMITS.has(after) &&
    after !== 'doing' &&
    /(s|ed|ing)$/.test(after) &&
    numeric.has(cue.to + 1) &&
    position(cue) < 0.4
  )
    return 'possible';
  const limits = ONLY_LIMITS.has(after) || after.endsWith('ing');
  const trailing =
    (isContentWord(tokens, from - 1) && !tokens[from - 1]?.contracted) ||
    numeric.has(from - 1);
  if (trailing) {
    const beforeAVerb =
      isContentWord(tokens, cue.to) &&
      /[^s]s$|ed$/.test(after) &&
      position(cue) < 0.5;
    return beforeAVerb && !limits ? 'possible' : 'plain';
  }
  if (leadsToAnAmount(cue) && after !== 'the') return 'possible';
  return limits || tokens[from - 1]?.kind !== 'word' ? 'plain' : 'possible';
}

export function exclusionCertainty(cue: Cue): Certainty {
  const before = wordBefore(cue);
  if (
    THIRD_PERSON.has(before) &&
    isOneOf(opening(cue), 'wont never dont doesnt') &&
    closing(cue) !== 'include'
  )
    return 'possible';
  if (SOUND.has(before) && isOneOf(opening(cue), 'except other apart'))
    return 'possible';
  // "Got another job today" and "somebody else wired it" are chatter.
  const mayBeChatter = isOneOf(
    opening(cue),
    'another new different own someone somebody',
  );
  const chatter =
    isOneOf(before, 'got have at to from') ||
    (position(cue) < 0.4 && !isOneOf(before, 'is thats a')) ||
    /ed$|^for$/.test(wordAfter(cue));
  return mayBeChatter && chatter ? 'possible' : 'plain';
}

export function stopCertainty(cue: Cue): Certainty {
  const errand = cue.tokens
    .slice(cue.to, cue.to + 3)
    .some(({ text }) =>
      isOneOf(text, 'supply supplier store shop merchants office depot'),
    );
  return errand ||
    (opening(cue).endsWith('s') && opening(cue) !== 'as' && givesACause(cue))
    ? 'possible'
    : 'plain';
}

/** "Backfill by owner" hands work to someone else. "He wired it himself" is history. */
export function handOffCertainty(cue: Cue): Certainty {
  const { tokens, from, to } = cue;
  if (isOneOf(closing(cue), 'to will')) {
    return ASKS.has(wordBefore(cue)) ||
      !(WORK_VERBS.has(wordAfter(cue)) || HANDED_OVER.has(wordAfter(cue)))
      ? 'possible'
      : 'plain';
  }
  if (
    isOneOf(wordAfter(cue), 'like want not in out') &&
    !isOneOf(opening(cue), 'by not')
  )
    return 'possible';
  if (closing(cue) === 'job') {
    return /s$|^(her|their|your|another|separate|different)$/.test(
      textAt(tokens, to - 2),
    )
      ? 'plain'
      : 'possible';
  }
  const reflexive = /sel(f|ves)$/.test(opening(cue));
  const past = tokens
    .slice(Math.max(0, from - (reflexive ? CLAUSE_REACH + 1 : 2)), from)
    .some(
      ({ text }) => HISTORY.has(text) || (reflexive && /[^e]ed$/.test(text)),
    );
  return past ? 'possible' : 'plain';
}

/** "No patching" and "not the bar" leave work out. "No floor drain" and "not draining" don't. */
export function negationCertainty(cue: Cue): Certainty {
  const { tokens, from, to } = cue;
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
    .slice(Math.max(0, from - 4), from)
    .some(({ text }) => isOneOf(text, 'its was has theres'));
  switch (opening(cue)) {
    case 'no':
      if (
        position(cue) < 0.25 ||
        (tokens[from - 1]?.kind === 'digits' && !isWork) ||
        (diagnoses && before === 'and')
      )
        return 'possible';
      if (!isContentWord(tokens, to) || LACKED.has(after)) return 'possible';
      return isWork || KINDS_OF_WORK.has(textAt(tokens, to + 1))
        ? 'plain'
        : asAfterthought;
    case 'not':
      if (after === 'the')
        return diagnoses || textAt(tokens, to + 2) === 'one'
          ? 'possible'
          : 'plain';
      if (
        (weAre || before === 'im') &&
        after.endsWith('ing') &&
        !OF_THE_SPEAKER.has(after) &&
        position(cue) > 0.5
      )
        return 'plain';
      if (
        isContentWord(tokens, from - 1) &&
        !(isWork && before.endsWith('ing') && !STATES.has(before))
      )
        return 'possible';
      if (
        isOneOf(
          after,
          'behind under inside into past beyond above below around',
        )
      )
        return 'plain';
      if (
        isWork ||
        (after === 'a' && KINDS_OF_WORK.has(textAt(tokens, to + 1)))
      )
        return 'plain';
      return isOneOf(after, 'in on outside upstairs downstairs') ||
        (isContentWord(tokens, to) && /[^st]s$/.test(after))
        ? asAfterthought
        : 'possible';
    case 'nothing':
      return isOneOf(
        after,
        'in inside on outside upstairs downstairs above below under behind gets goes',
      )
        ? 'plain'
        : 'possible';
    case 'leave':
    case 'leaving':
      return !(
        isOneOf(after, 'the that those her his their') ||
        isContentWord(tokens, to)
      ) ||
        after.endsWith('ly') ||
        tokens.slice(to, to + 4).some(({ text }) => LEFT_HOW.has(text))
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

/** "As long as we're here" sets no condition. */
export const conditionCertainty = (cue: Cue): Certainty =>
  isOneOf(wordAfter(cue), 'we were im i ive weve youre') ||
  position(cue) < 0.2 ||
  isOneOf(wordBefore(cue), 'owner customer client he she they twice')
    ? 'possible'
    : 'plain';

/** "Oiling by the parish" names who does it, and "patching by the door" where. */
export function othersCertainty(cue: Cue): Certainty {
  if (position(cue) < 0.5) return 'possible';
  if (opening(cue) === 'their')
    return closing(cue) === 'will' ? handOffCertainty(cue) : 'plain';
  const { tokens, from, to } = cue;
  const wholeClause =
    endsClause(textAt(tokens, from - 2)) &&
    [1, 2].some(on => endsClause(textAt(tokens, to + on)));
  const work = wordBefore(cue).endsWith('ing') && !STATES.has(wordBefore(cue));
  return wholeClause &&
    work &&
    !isPlace(wordAfter(cue)) &&
    !isOneOf(wordAfter(cue), 'door window sink stairs gate')
    ? 'plain'
    : 'possible';
}
