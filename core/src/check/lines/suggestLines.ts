import { LIMITS } from '../../limits';
import { figuresIn } from '../../quantities';
import { tokenize } from '../../quantities/tokenize';
import { spanOf } from '../../quantities/tokens';
import { namedPrices } from '../namedPrices';
import type { LineSuggestion } from '../types';
import { decimal } from './decimal';
import { laborIn, type Labor } from './labor';
import { materialsIn } from './materials';
import { basisOf } from './priceBasis';

/** The lines that the note's own words suggest, in the note's order. */
export function suggestLines(note: string): LineSuggestion[] {
  const tokens = tokenize(note);
  const figures = figuresIn(tokens);
  return [
    ...laborIn(tokens, figures).flatMap(laborLines),
    ...materialsIn(note, figures),
    ...namedPrices(figures)
      .filter(price => basisOf(price) === 'flat')
      .map((price): LineSuggestion => ({
        kind: 'flatPrice',
        span: spanOf(price),
      })),
  ].sort((a, b) => a.span.start - b.span.start);
}

function laborLines(labor: Labor): LineSuggestion[] {
  const { people, most } = labor;
  const total = Number(decimal(people * most));
  const length = Math.ceil(total / LIMITS.hoursPerLine);
  if (length < 1 || length > LIMITS.lines) return [];
  return [
    {
      kind: 'labor',
      span: spanOf(labor),
      hours: Array.from({ length }, (_, line) =>
        decimal(
          Math.min(LIMITS.hoursPerLine, total - line * LIMITS.hoursPerLine),
        ),
      ),
      crew:
        people > 1
          ? { people, hoursEach: decimal(most), totalHours: decimal(total) }
          : null,
    },
  ];
}
