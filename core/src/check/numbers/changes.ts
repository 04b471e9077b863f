import { ratioOf } from '../../quantities/figure';
import { ahead } from '../../quantities/phrases';
import { eitherWay, sameUnit } from './agreement';
import { isJustOne } from './leftovers';
import { affinity, sameKind, type Mention } from './mentions';
import { likeness, type Scorer } from './pairing';

const ALIKE_ENOUGH = 4;
const BENEFIT_OF_DOUBT = 3;
const SAME_SUBJECT = 1;
const SAME_THING = 4;
const FARTHEST_RATIO = 2.5;

/** How surely the draft's number is the note's with another value. */
export const changes: Scorer = (said, wrote) => {
  const takenBack = said.figure.slip?.parts.some(
    part => part.value === wrote.value,
  );
  if (
    (said.price && ratioOf(said, wrote) > FARTHEST_RATIO) ||
    (!takenBack &&
      eitherWay(said, wrote, isJustOne) &&
      affinity(said, wrote) < SAME_SUBJECT)
  )
    return 0;
  // A note's "in five twelve" or "at 3.6" may be a label, a time or a length.
  const couldBeAnything = !said.unit && !said.counts;
  const score =
    likeness(said, wrote) +
    (takenBack || couldBeAnything ? BENEFIT_OF_DOUBT : 0);
  return score < ALIKE_ENOUGH ? 0 : score;
};

/** Whether a number that the draft has already used now stands in another's place. */
export const displaces = (
  said: Mention,
  wrote: Mention,
  source: Mention,
): boolean => likeness(said, wrote) > likeness(source, wrote) + SAME_SUBJECT;

/** How surely a number left over in the draft is about something that the note counted otherwise. */
export const contradicts: Scorer = (said, wrote) => {
  const subject =
    (said.firm || ahead(said.from, 'both|twice')) &&
    sameUnit(said, wrote) &&
    sameKind(said, wrote)
      ? affinity(said, wrote)
      : 0;
  return subject < (wrote.counts ? SAME_THING : SAME_SUBJECT) ? 0 : subject;
};
