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

/** Marks what the speaker took back: the three of "three, no wait, four". */
export function markRetractions(tokens: Tokens, figures: Figure[]): Figure[] {
  const firm = figures.filter(figure => !figure.tentative);
  const retracted = new Set<Figure>();
  const inherited = new Map<Figure, Figure>();
  firm.forEach((right, index) => {
    const previous = firm[index - 1];
    const cue = previous && cueBetween(tokens, previous, right);
    if (!cue) return;
    const candidates = firm.slice(Math.max(0, index - 3), index).reverse();
    const alike = candidates.find(
      left => right.first - left.next < 16 && resembles(tokens, left, right),
    );
    const unfinished =
      !unitOf(previous) &&
      previous.kind === right.kind &&
      cue !== 'loose' &&
      onlyFiller(tokens, previous.next, previous.next + 1) &&
      Number.isInteger(previous.parts[0]?.value);
    const wrong =
      cue === 'loose'
        ? alike === previous
          ? alike
          : null
        : unfinished
          ? previous
          : (alike ?? previous);
    if (
      !wrong ||
      sameValues(wrong, right) ||
      (cue !== 'sure' && !comparable(wrong, right))
    )
      return;
    retracted.add(wrong);
    inherited.set(right, wrong);
  });
  return figures.map(figure => {
    if (retracted.has(figure)) return { ...figure, retracted: true };
    const wrong = inherited.get(figure);
    if (!wrong) return figure;
    // "Twenty feet, no, thirty" is still in feet.
    const unit = thingOf(tokens, figure).some(isPlural) ? null : unitOf(wrong);
    return {
      ...figure,
      corrects: wrong,
      parts: figure.parts.map(part => ({ ...part, unit: part.unit ?? unit })),
    };
  });
}

/** A `loose` cue has other words around it, so it corrects only a like quantity. */
function cueBetween(
  tokens: Tokens,
  left: Figure,
  right: Figure,
): 'sure' | 'tight' | 'loose' | null {
  const last = Math.min(right.first, left.next + FARTHEST_BEFORE + 1);
  let found: 'loose' | null = null;
  for (let at = left.next; at < last; at++) {
    const cue = CUES.at(tokens, at);
    if (!cue || tokens[at]?.dotted || right.first - cue.next > FARTHEST_AFTER)
      continue;
    const restarts =
      onlyFiller(tokens, left.next, at) &&
      textAt(tokens, right.first - 1) === textAt(tokens, left.first - 1) &&
      right.first - cue.next <= 4;
    if (cue.tag === 'sure') return 'sure';
    if (restarts) return 'tight';
    const leadsStraightOn = onlyFiller(tokens, cue.next, right.first);
    if (
      leadsStraightOn &&
      (onlyFiller(tokens, left.next, at) || textAt(tokens, at) === 'sorry') &&
      sameMeasure(left, right)
    )
      return 'tight';
    if (
      (leadsStraightOn && textAt(tokens, at) !== 'call') ||
      textAt(tokens, at) === 'sorry' ||
      textAt(tokens, right.first - 1) === textAt(tokens, left.first - 1)
    )
      found = 'loose';
  }
  return found;
}

function onlyFiller(tokens: Tokens, first: number, next: number): boolean {
  return tokens
    .slice(first, next)
    .every(
      (token, offset) =>
        token.kind === 'mark' ||
        FILLER.test(token.text) ||
        CUES.at(tokens, first + offset),
    );
}

const unitOf = (figure: Figure): string | null =>
  figure.parts.at(-1)?.unit ?? null;

function sameMeasure(left: Figure, right: Figure): boolean {
  return !unitOf(left) || !unitOf(right) || unitOf(left) === unitOf(right);
}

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
    left.kind !== 'amount' ||
    thingOf(tokens, left).some(word => thing.includes(word)) ||
    thingOf(tokens, left).length === 0
  );
}

function sameValues(left: Figure, right: Figure): boolean {
  return (
    sameMeasure(left, right) &&
    left.parts.every((part, index) => part.value === right.parts[index]?.value)
  );
}

/** A slip is seldom far from what was meant. */
function comparable(left: Figure, right: Figure): boolean {
  const ratio = (left.parts[0]?.value ?? 0) / (right.parts[0]?.value ?? 0);
  return (
    left.parts.length === right.parts.length &&
    ((ratio <= 5 && ratio >= 1 / 5) || left.kind !== 'amount')
  );
}
