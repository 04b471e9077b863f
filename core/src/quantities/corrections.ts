import type { Figure } from './figure';
import { phraseTable } from './phrases';
import { thingOf } from './things';
import { textAt, type Tokens } from './tokens';
import { isPlural } from './wordClasses';

const CUES = phraseTable({
  sure: `no wait|sorry|actually|no, wait|actually|sorry no, scratch|strike|scrap|cancel|forget that,
         make that|it, i mean|meant|lied, correction, hang|hold on, my bad|mistake, or rather,
         tell a lie, take that back, better say|make, lets say|do|make`,
  hesitant:
    'no|nope|nah|sorry|wait|actually|oops|rather|well|er|erm|eh|uh|um|hmm, call it',
});
const FILLER =
  /^(um|uh|oh|its|it|is|was|thats|theres|a|an|the|more|like|about|say|just|only|at|on|make|that|ok|okay)$/;
const FARTHEST_BEFORE = 6;
const FARTHEST_AFTER = 9;
const FARTHEST_SLIP = 24;
const FIGURES_BACK = 4;

/** Marks what the speaker took back: the three of "three, no wait, four". */
export function markRetractions(tokens: Tokens, figures: Figure[]): Figure[] {
  const firm = figures.filter(figure => !figure.tentative);
  const slips = new Map<Figure, Figure>();
  firm.forEach((figure, index) => {
    const slip = slipBefore(
      tokens,
      figure,
      firm.slice(Math.max(0, index - FIGURES_BACK), index).reverse(),
    );
    if (slip) slips.set(figure, slip);
  });
  if (slips.size === 0) return figures;
  const retracted = new Set(slips.values());
  return figures.map(figure => {
    if (retracted.has(figure)) return { ...figure, retracted: true };
    const slip = slips.get(figure);
    if (!slip) return figure;
    // "Twenty feet, no, thirty" is still in feet.
    const unit = thingOf(tokens, figure).some(isPlural) ? null : unitOf(slip);
    return {
      ...figure,
      corrects: slip,
      parts: figure.parts.map(part => ({ ...part, unit: part.unit ?? unit })),
    };
  });
}

/** Which of the earlier figures, nearest first, this one corrects. */
function slipBefore(
  tokens: Tokens,
  right: Figure,
  earlier: Figure[],
): Figure | undefined {
  const [previous] = earlier;
  const cue = previous && cueBetween(tokens, previous, right);
  if (!cue) return undefined;
  const alike = earlier.find(
    left =>
      right.from - left.to < FARTHEST_SLIP && resembles(tokens, left, right),
  );
  const brokenOff =
    !unitOf(previous) &&
    previous.kind === right.kind &&
    onlyFiller(tokens, previous.to, previous.to + 1) &&
    Number.isInteger(previous.parts[0]?.value);
  let slip = alike;
  if (cue !== 'loose') slip = brokenOff ? previous : (alike ?? previous);
  else if (alike && alike !== previous && !sameThing(tokens, alike, right))
    return undefined;
  return slip &&
    !sameValues(slip, right) &&
    (cue === 'sure' || comparable(slip, right))
    ? slip
    : undefined;
}

function sameThing(tokens: Tokens, left: Figure, right: Figure): boolean {
  const thing = thingOf(tokens, right);
  return thingOf(tokens, left).some(word => thing.includes(word));
}

/** A `loose` cue has other words around it, so it corrects only a like quantity. */
function cueBetween(
  tokens: Tokens,
  left: Figure,
  right: Figure,
): 'sure' | 'tight' | 'loose' | null {
  const last = Math.min(right.from, left.to + FARTHEST_BEFORE + 1);
  let found: 'loose' | null = null;
  for (let at = left.to; at < last; at++) {
    const cue = CUES.at(tokens, at);
    if (!cue || tokens[at]?.dotted || right.from - cue.to > FARTHEST_AFTER)
      continue;
    const restarts =
      onlyFiller(tokens, left.to, at) &&
      textAt(tokens, right.from - 1) === textAt(tokens, left.from - 1) &&
      right.from - cue.to <= 4;
    if (cue.tag === 'sure') return 'sure';
    if (restarts) return 'tight';
    const leadsStraightOn = onlyFiller(tokens, cue.to, right.from);
    if (
      leadsStraightOn &&
      (onlyFiller(tokens, left.to, at) || textAt(tokens, at) === 'sorry') &&
      sameMeasure(left, right)
    )
      return 'tight';
    if (
      (leadsStraightOn && textAt(tokens, at) !== 'call') ||
      textAt(tokens, at) === 'sorry' ||
      textAt(tokens, right.from - 1) === textAt(tokens, left.from - 1)
    )
      found = 'loose';
  }
  return found;
}

const onlyFiller = (tokens: Tokens, from: number, to: number): boolean =>
  tokens
    .slice(from, to)
    .every(
      (token, offset) =>
        token.kind === 'mark' ||
        FILLER.test(token.text) ||
        CUES.at(tokens, from + offset),
    );

const unitOf = (figure: Figure): string | null =>
  figure.parts.at(-1)?.unit ?? null;

const sameMeasure = (left: Figure, right: Figure): boolean =>
  !unitOf(left) || !unitOf(right) || unitOf(left) === unitOf(right);

function resembles(tokens: Tokens, left: Figure, right: Figure): boolean {
  if (
    (left.kind === 'weekday') !== (right.kind === 'weekday') ||
    left.parts.length !== right.parts.length
  )
    return false;
  if (unitOf(right)) return unitOf(left) === unitOf(right);
  const thing = thingOf(tokens, right);
  return (
    thing.length === 0 ||
    (left.kind === right.kind && left.kind !== 'amount') ||
    sameThing(tokens, left, right) ||
    (!unitOf(left) && thingOf(tokens, left).length === 0)
  );
}

const sameValues = (left: Figure, right: Figure): boolean =>
  sameMeasure(left, right) &&
  left.parts.every((part, index) => part.value === right.parts[index]?.value);

/** A slip is seldom far from what was meant. */
function comparable(left: Figure, right: Figure): boolean {
  const ratio = (left.parts[0]?.value ?? 0) / (right.parts[0]?.value ?? 0);
  return (
    left.parts.length === right.parts.length &&
    ((ratio <= 5 && ratio >= 1 / 5) || left.kind !== 'amount')
  );
}
