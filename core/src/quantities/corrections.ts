import { LIKELY, PLAIN, POSSIBLE, type Certainty } from './certainty';
import { isAmount, ratioOf, type Figure } from './figure';
import { ahead } from './phrases';
import { countsThings, thingOf } from './things';
import { runOf, tokensIn, walk, type Token } from './tokens';

const CUES = {
  sure: `correction
no wait|sorry|actually|no
wait|actually|sorry no
wait|actually i measured|counted
scratch|strike|scrap|cancel|forget that
make that|it
i mean|meant|lied
hang|hold on
my bad|mistake
or rather
tell a lie
take that back
better|lets say|make
lets do`,
  '': 'no|nope|nah|naw|sorry|wait|actually|oops|rather|well|er|erm|eh|uh|um|hmm, call it',
};
const FILLER =
  'oh|it+|is|was|that+|theres|a|an|the|more|nearer|like|about|say|just|only|at|on|make|ok|okay, !*';
const FARTHEST_BEFORE = 7;
const FARTHEST_AFTER = 9;
const FARTHEST_SLIP = 24;
const FIGURES_BACK = 4;
const FARTHEST_RATIO = 5;

/** Marks what the speaker took back: the three of "three, no wait, four". */
export const markRetractions = (figures: Figure[]): Figure[] => {
  let earlier: Figure[] = [];
  for (const figure of figures) {
    if (figure.unsure) continue;
    const slip = slipBefore(figure, earlier);
    earlier = [figure, ...earlier].slice(0, FIGURES_BACK);
    if (!slip) continue;
    slip.retracted = true;
    figure.slip = slip;
    // Cutting the chain keeps the check linear.
    slip.slip = undefined;
    // "Twenty feet, no, thirty" is still in feet.
    if (!countsThings(figure))
      for (const part of [figure, ...figure.parts]) part.unit ||= slip.unit;
  }
  return figures;
};

/** Which of the earlier figures, nearest first, this one corrects. */
const slipBefore = (right: Figure, earlier: Figure[]): Figure | undefined => {
  const [last] = earlier;
  const cue = last && cueBetween(last, right);
  if (!cue) return;
  const alike = earlier.find(
    left =>
      right.from.at - left.to.at < FARTHEST_SLIP && resembles(left, right),
  );
  const brokenOff =
    !last.unit && last.kind === right.kind && onlyFiller(last.to);
  const slip =
    cue > POSSIBLE
      ? (!brokenOff && alike) || last
      : alike && (alike === last || sameThing(alike, right)) && alike;
  if (
    slip &&
    !sameValues(slip, right) &&
    (cue === PLAIN || isNear(slip, right))
  )
    return slip;
};

const sameThing = (left: Figure, right: Figure): boolean =>
  thingOf(left).some(word =>
    thingOf(right).some(other => other.text === word.text),
  );

/** A merely possible cue has other words around it, so it corrects only a like quantity. */
const cueBetween = (left: Figure, right: Figure): Certainty => {
  const { from } = right;
  const sameLeadIn = from.prev.text === left.from.prev.text;
  let found = 0;
  for (const token of walk(
    left.to,
    'next',
    FARTHEST_BEFORE,
    each => each === from,
  )) {
    const cue = !token.dotted && ahead(token, CUES);
    if (!cue || from.at - cue.to.at > FARTHEST_AFTER) continue;
    if (cue.tag) return PLAIN;
    const breaksOff = onlyFiller(left.to, token);
    const leadsOn = onlyFiller(cue.to, from);
    const sorry = token.text === 'sorry';
    if (
      (breaksOff && sameLeadIn) ||
      (leadsOn && (sorry || (breaksOff && sameMeasure(left, right)))) ||
      (breaksOff && !left.unit && ahead(token, 'no|actually !WORD|more'))
    )
      return LIKELY;
    if ((leadsOn && token.text !== 'call') || sorry || sameLeadIn)
      found = POSSIBLE;
  }
  return found;
};

const onlyFiller = (from: Token, to?: Token): boolean =>
  tokensIn(runOf(from, to)).every(
    token => ahead(token, FILLER) || ahead(token, CUES),
  );

const sameMeasure = (left: Figure, right: Figure): boolean =>
  !left.unit || !right.unit || left.unit === right.unit;

const sameShape = (left: Figure, right: Figure): boolean =>
  left.parts.length === right.parts.length;

const resembles = (left: Figure, right: Figure): boolean =>
  (left.kind === 'weekday') === (right.kind === 'weekday') &&
  sameShape(left, right) &&
  (right.unit
    ? left.unit === right.unit
    : !thingOf(right)[0] ||
      sameThing(left, right) ||
      (!left.unit && !thingOf(left)[0]));

const sameValues = (left: Figure, right: Figure): boolean =>
  sameMeasure(left, right) &&
  left.parts.every((part, index) => part.value === right.parts[index]?.value);

/** A slip is seldom far from what was meant. */
const isNear = (left: Figure, right: Figure): boolean =>
  sameShape(left, right) &&
  (ratioOf(left, right) <= FARTHEST_RATIO || !isAmount(left));
