import { phraseList } from '../../quantities/phrases';
import { hasAt, textAt, type Tokens } from '../../quantities/tokens';
import { capOn } from '../boundaries/caps';
import { readPassage, spokenFigures } from '../passage';
import { laborIn, type Labor } from './labor';

export interface ScopeHours {
  /** The sum of the figures as they stand. */
  named: number;
  least: number;
  most: number;
}

// Twenty minutes goes on a line as 0.33 hours.
const ROUNDING = 0.006;
const BY_THE_PIECE = phraseList(
  'per|daily|apiece, a|each|every day|night|week|visit',
);

/** The labor that a scope states, with crews multiplied out. Null if it gives no sum. */
export function scopeHours(scope: string): ScopeHours | null {
  const passage = readPassage(scope);
  const { tokens } = passage;
  const stated = laborIn(tokens, spokenFigures(passage));
  if (stated.length === 0 || stated.some(labor => isByThePiece(tokens, labor)))
    return null;
  const sum = { named: 0, least: 0, most: 0 };
  for (const labor of stated) {
    if (restatesTheSum(tokens, labor, sum.named)) continue;
    const cap = capOn(tokens, labor.figure)?.tag;
    sum.named += labor.people * labor.most;
    sum.least += cap === 'most' ? 0 : labor.people * labor.least - ROUNDING;
    sum.most +=
      cap === 'least' ? Infinity : labor.people * labor.most + ROUNDING;
  }
  return sum;
}

/** "3 hours a day", or "2 hours each" with no crew. */
function isByThePiece(tokens: Tokens, { figure, people }: Labor): boolean {
  const word = textAt(tokens, figure.to);
  const match = BY_THE_PIECE.at(tokens, figure.to);
  const perWorker =
    people > 1 &&
    (word === 'apiece' || hasAt(tokens, figure.to + 1, 'person worker man'));
  return match ? !perWorker : word === 'each' && people === 1;
}

/** "Two workers for 3 hours each, 6 hours in total". */
function restatesTheSum(
  tokens: Tokens,
  { figure, most }: Labor,
  sum: number,
): boolean {
  const around = tokens.slice(Math.max(0, figure.from - 4), figure.to + 2);
  return (
    most === sum &&
    (textAt(tokens, figure.from - 1) === 'the' ||
      around.some(token =>
        /^(total\w*|all|altogether|man|labou?r|\()$/.test(token.text),
      ))
  );
}
