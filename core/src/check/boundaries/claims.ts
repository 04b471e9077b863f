import { PLAIN } from '../../quantities/certainty';
import { lengthOf, walk } from '../../quantities/tokens';
import { wordGroups } from '../../quantities/words';
import { nearby } from '../lists';
import { isPlaceTerm, overlap } from '../terms';
import type { Cue, Limit } from './limits';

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

// A draft uses these as often to describe as to limit.
const DESCRIPTIVE = /^(leav|keep|instead|remaining|missing|lack)/;
const DIRECTIONS = wordGroups(
  'above|below before|after inside|outside left|right upper|lower',
);

export const isPlain = (cue: Cue): boolean => cue.sure === PLAIN;

export const isInScope = (cue: Cue): boolean => cue.from.field === 'scope';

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
        if (naming(carrier))
          unused.set(carrier, (unused.get(carrier) || 1) - 1);
      }
      return [limit, subject, carriers[0]];
    }),
  );
  const spare = nearby(
    wrote.filter(limit => unused.get(limit)),
    0,
  );
  // One rewording cannot stand for two kinds of limit.
  const standsFor = new Map<Limit | undefined, Limit['kind']>();
  for (const claim of claims) {
    const [limit, , carrier] = claim;
    const { kind } = limit;
    const rewording = spare.find(
      other =>
        (standsFor.get(other) ?? kind) === kind && mayReword(other, limit),
    );
    if (!carrier && isPlain(limit)) standsFor.set(rewording, kind);
    claim.push(rewording);
  }
  return claims;
};

const carries = (wrote: Limit, said: Limit, subject: string[]): unknown => {
  const kinds = [said.kind, wrote.kind];
  if (kinds.includes('if')) return said.kind === wrote.kind;
  if (pointsTheOtherWay(wrote, said)) return false;
  const related =
    said.kind === wrote.kind ||
    !kinds.includes('only') ||
    kinds.includes('stop');
  return subject[0] ? related && overlap(subject, wrote.near) : isPlain(wrote);
};

const mayReword = (wrote: Limit, said: Limit): unknown => {
  const { kind } = wrote;
  const meant = said.names.flat();
  if (said.kind === 'if' || kind === 'if' || pointsTheOtherWay(wrote, said))
    return false;
  // "Front only" is kept by "all except the back", but not by "all except the front" or "back only".
  if (
    said.kind === 'only' &&
    (wrote.names.flat().some(term => isPlaceTerm(term) && !meant.includes(term))
      ? kind === 'only' && meant.every(isPlaceTerm)
      : wrote.cue === 'except' && overlap(meant, wrote.near))
  )
    return false;
  return (
    isPlain(wrote) ||
    (kind === 'by'
      ? said.kind === kind
      : (isInScope(wrote) && !DESCRIPTIVE.test(wrote.cue)) ||
        ((!isPlain(said) || said.cue === 'not') && said.to.next.text))
  );
};

/** "Below the rail only" against "above the rail only". */
const pointsTheOtherWay = (...limits: Limit[]): boolean =>
  limits.every(limit => limit.kind === 'only') &&
  DIRECTIONS.some(pair => {
    const [meant, written] = limits.map(
      limit =>
        walk(limit.from.prev.prev, 'next', lengthOf(limit) + 2).find(token =>
          pair.includes(token.text),
        )?.text,
    );
    return meant && written && meant !== written;
  });
