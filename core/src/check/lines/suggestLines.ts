import { LIMITS } from '../../limits';
import { spanOf, type Tokens } from '../../quantities/tokens';
import { readPassage, spokenFigures } from '../passage';
import type { LineSuggestion } from '../types';
import { decimal } from './decimal';
import { laborIn, type Labor } from './labor';
import { materialsIn } from './materials';
import { namedPrices } from './namedPrices';

/** The lines that the note's own words suggest, in the note's order. */
export function suggestLines(note: string): LineSuggestion[] {
  const passage = readPassage(note);
  const { tokens } = passage;
  const figures = spokenFigures(passage);
  return [
    ...laborIn(tokens, figures).flatMap(labor => laborLines(tokens, labor)),
    ...materialsIn(note, tokens, figures),
    ...namedPrices(tokens, figures)
      .filter(price => price.basis === 'flat')
      .map(({ span }): LineSuggestion => ({ kind: 'flatPrice', span })),
  ].sort((a, b) => a.span.start - b.span.start);
}

function laborLines(tokens: Tokens, labor: Labor): LineSuggestion[] {
  const { people, most } = labor;
  const total = Number(decimal(people * most));
  const length = Math.ceil(total / LIMITS.hoursPerLine);
  if (length < 1 || length > LIMITS.lines) return [];
  return [
    {
      kind: 'labor',
      span: spanOf(tokens, labor),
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
