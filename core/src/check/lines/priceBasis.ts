import type { Figure } from '../../quantities/figure';
import { isRate } from '../../quantities/prices';
import { capOn } from '../boundaries/caps';

/** By the hour or the piece, the most that the job may cost, or the sum for all of it. */
export function basisOf(price: Figure): 'rate' | 'cap' | 'flat' {
  if (isRate(price)) return 'rate';
  const cap = capOn(price);
  return cap?.firm && cap.tag === 'most' ? 'cap' : 'flat';
}
