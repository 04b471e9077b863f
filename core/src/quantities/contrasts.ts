import type { Figure } from './figure';
import { readHalves, readNumber } from './numbers';
import { phraseTable } from './phrases';
import type { Tokens } from './tokens';
import { dimensionOf, readUnit } from './units';
import { isOneOf } from './wordSet';

const LEADS = phraseTable({
  requires: 'need+|want+|takes|requires, calls for, need+|has to be',
  reads: 'nameplate|plate|gauge|spec+|code says',
  states: 'its|is|theyre|thats|actually|really|but, should be',
});
const REACH = 20;
const DENIAL_REACH = 6;
const FARTHEST_RATIO = 4;

/** A bare number set against a like measure: "not 120 volt, it's 240", "only 100 amp, needs 200". */
export function answersAMeasure(tokens: Tokens, figure: Figure): boolean {
  const lead = LEADS.before(tokens, figure.from);
  if (!lead) return false;
  if (lead.tag === 'reads') return true;
  for (let at = Math.max(0, lead.from - REACH); at < lead.from; at++) {
    const number = readHalves(tokens, at) ?? readNumber(tokens, at);
    const sort =
      number && dimensionOf(readUnit(tokens, number.to)?.unit ?? null);
    if (!number || !sort || sort === 'duration') continue;
    const ratio = number.value / (figure.parts[0]?.value ?? 0);
    // "Only 200 square feet so it's four fifty" is a price.
    const denials =
      sort === 'rating'
        ? 'not isnt wasnt thought only'
        : 'not isnt wasnt thought';
    const denied = tokens
      .slice(Math.max(0, at - DENIAL_REACH), at)
      .some(token => isOneOf(token.text, denials));
    if (
      Math.max(ratio, 1 / ratio) <= FARTHEST_RATIO &&
      (denied || lead.tag === 'requires')
    )
      return true;
  }
  return false;
}
