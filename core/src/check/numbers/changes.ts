import { hasAt } from '../../quantities/tokens';
import { sameUnit } from './agreement';
import { isJustOne } from './leftovers';
import { affinity, isFirm, type DraftMention, type Mention } from './mentions';
import { likeness } from './pairing';

const ALIKE_ENOUGH = 3;
const AFFINITY = { sameSubject: 1, sameThing: 4 };
const FARTHEST_RATIO = 2.5;

/** How surely the draft's number is the note's with another value, or null if it is not. */
export function changes(said: Mention, wrote: DraftMention): number | null {
  const takenBack = said.figure.corrects?.parts.some(
    part => part.value === wrote.part.value,
  );
  if (
    said.price &&
    Math.max(
      said.part.value / wrote.part.value,
      wrote.part.value / said.part.value,
    ) > FARTHEST_RATIO
  )
    return null;
  const mayStandAlone =
    said.price?.certainty === 'possible' || isJustOne(said) || isJustOne(wrote);
  if (
    mayStandAlone &&
    !takenBack &&
    affinity(said, wrote) < AFFINITY.sameSubject
  )
    return null;
  // A note's "in five twelve" or "at 3.6" may be a label, a time or a length.
  const couldBeAnything =
    !said.part.unit &&
    !said.counts &&
    (said.thing.length === 0 ||
      !Number.isInteger(said.part.value) ||
      wrote.figure.kind !== 'amount');
  const score =
    likeness(said, wrote) + (takenBack || couldBeAnything ? ALIKE_ENOUGH : 0);
  return score >= ALIKE_ENOUGH ? score : null;
}

/** Whether a number that the draft has already used now stands in another's place. */
export const displaces = (
  said: Mention,
  wrote: DraftMention,
  source: Mention,
): boolean =>
  likeness(said, wrote) > likeness(source, wrote) + AFFINITY.sameSubject;

/** How surely a number left over in the draft is about something that the note counted otherwise. */
export function contradicts(said: Mention, wrote: DraftMention): number | null {
  const counted =
    isFirm(said) || hasAt(said.passage.tokens, said.figure.from, 'both twice');
  if (
    !counted ||
    !sameUnit(said, wrote) ||
    said.figure.kind !== wrote.figure.kind
  )
    return null;
  const subject = affinity(said, wrote);
  return subject >= (wrote.counts ? AFFINITY.sameThing : AFFINITY.sameSubject)
    ? subject
    : null;
}
