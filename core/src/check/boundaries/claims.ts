import { PLAIN, POSSIBLE } from '../../quantities/certainty';
import { runOf, tokensIn } from '../../quantities/tokens';
import { wordGroups } from '../../quantities/words';
import { nearby } from '../lists';
import { isPlaceTerm, overlap } from '../terms';
import type { Limit } from './limits';

/**
 * One thing that the note limits, the draft's limit that names the same thing, and
 * a limit that nothing else in the note explains, which may be this one in other words.
 */
export type Claim = [
  limit: Limit,
  subject: string[],
  carrier: Limit | undefined,
  rewording?: Limit,
];

const DIRECTIONS = wordGroups(
  'above|below before|after inside|outside left|right upper|lower',
);

export const isPlain = (limit: Limit): boolean => limit.sure === PLAIN;

export const isInScope = (limit: Limit): boolean =>
  limit.from.field === 'scope';

export const claimsOf = (said: Limit[], wrote: Limit[]): Claim[] => {
  const unused = new Map(wrote.map(limit => [limit, limit.names.length || 1]));
  const claims = said.flatMap((limit, index) =>
    (limit.names[0] ? limit.names : [[]]).map((subject): Claim => {
      const naming = (other: Limit): number =>
        overlap(subject, other.names.flat());
      const closeness = (other: Limit): number =>
        naming(other) + +isPlain(other) + +isInScope(other);
      const carriers = nearby(wrote, index / said.length)
        .filter(other => carries(other, limit, subject))
        .sort((a, b) => closeness(b) - closeness(a));
      for (const carrier of carriers) {
        if (limit.sure > POSSIBLE || naming(carrier))
          unused.set(carrier, (unused.get(carrier) || 1) - 1);
      }
      return [limit, subject, carriers[0]];
    }),
  );
  const spare = nearby(
    wrote.filter(limit => unused.get(limit)),
    0,
  );
  for (const claim of claims)
    claim.push(spare.find(other => mayReword(other, claim[0])));
  return claims;
};

const carries = (wrote: Limit, said: Limit, subject: string[]): unknown => {
  const kinds = [said.kind, wrote.kind];
  if (kinds.includes('if'))
    return (
      wrote.kind === 'if' && (said.kind === 'if' || wrote.cue === said.cue)
    );
  if (pointsTheOtherWay(wrote, said)) return false;
  const related =
    said.kind === wrote.kind ||
    !kinds.includes('only') ||
    kinds.includes('stop');
  return subject[0] ? related && overlap(subject, wrote.near) : isPlain(wrote);
};

const mayReword = (wrote: Limit, said: Limit): unknown => {
  const { kind } = wrote;
  if (said.kind === 'if' || kind === 'if' || pointsTheOtherWay(wrote, said))
    return false;
  if (said.kind === 'only') {
    const meant = said.names.flat();
    const elsewhere = wrote.names
      .flat()
      .some(term => isPlaceTerm(term) && !meant.includes(term));
    // "Front only" is kept by "all except the back", but not by "all except the front" or "back only".
    if (wrote.cue === 'except' && overlap(meant, wrote.near)) return elsewhere;
    if (kind === 'only' && elsewhere && meant.every(isPlaceTerm)) return false;
  }
  return (
    isPlain(wrote) ||
    (kind === 'by'
      ? said.kind === kind
      : isInScope(wrote) ||
        ((!isPlain(said) || said.cue === 'not') && said.to.next.text))
  );
};

/** "Below the rail only" against "above the rail only". */
const pointsTheOtherWay = (...limits: Limit[]): boolean =>
  limits.every(limit => limit.kind === 'only') &&
  DIRECTIONS.some(pair => {
    const [meant, written] = limits.map(
      ({ from, to }) =>
        [from.prev.prev, from.prev, ...tokensIn(runOf(from, to))].find(token =>
          pair.includes(token.text),
        )?.text,
    );
    return meant && written && meant !== written;
  });
