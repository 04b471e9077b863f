import { figuresIn } from '../../quantities';
import { ahead, behind } from '../../quantities/phrases';
import { tokenize } from '../../quantities/tokenize';
import { lengthOf, walk } from '../../quantities/tokens';
import { capOn } from '../boundaries/caps';
import { laborIn, type Labor } from './labor';

export interface ScopeHours {
  /** The sum of the figures as they stand. */
  named: number;
  least: number;
  most: number;
}

// Twenty minutes goes on a line as 0.33 hours.
const ROUNDING = 0.006;
const BY_THE_PIECE = 'per|daily|apiece, a|each|every day|night|week|visit';
const SUM_REACH = 6;

/** The labor that a scope states, with crews multiplied out. Null if it gives no sum. */
export function scopeHours(scope: string): ScopeHours | null {
  const tokens = tokenize(scope);
  const stated = laborIn(tokens, figuresIn(tokens));
  if (stated.length === 0 || stated.some(isByThePiece)) return null;
  const sum = { named: 0, least: 0, most: 0 };
  for (const labor of stated) {
    if (restatesTheSum(labor, sum.named)) continue;
    // "Stood by for 3 hours" sets no cap.
    const limit = capOn(labor.figure);
    const cap = limit && !ahead(limit.from, 'by|until|till|til') && limit.tag;
    sum.named += labor.people * labor.most;
    sum.least += cap === 'most' ? 0 : labor.people * labor.least - ROUNDING;
    sum.most +=
      cap === 'least' ? Infinity : labor.people * labor.most + ROUNDING;
  }
  return sum;
}

/** "3 hours a day", or "2 hours each" with no crew. */
function isByThePiece({ figure: { to }, people }: Labor): boolean {
  const perWorker = people > 1 && ahead(to, 'apiece, * person|worker|man');
  return ahead(to, BY_THE_PIECE)
    ? !perWorker
    : to.text === 'each' && people === 1;
}

/** "Two workers for 3 hours each, 6 hours in total". */
const restatesTheSum = ({ figure, most }: Labor, sum: number): unknown =>
  most === sum &&
  (behind(figure.from, 'the') ||
    walk(figure.to.next, 'prev', lengthOf(figure) + SUM_REACH).some(token =>
      ahead(token, 'total*|all|altogether|man|labor|('),
    ));
