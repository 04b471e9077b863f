import { wordGroups } from '../../quantities/wordSet';
import { nearby } from '../lists';
import type { DraftPassage } from '../passage';
import { isPlaceTerm, overlap } from '../terms';
import type { Limit } from './limits';

export type DraftLimit = Limit<DraftPassage>;

/** One thing that the note limits, and the draft's limits that could stand for it. */
export interface Claim {
  limit: Limit;
  subject: string[];
  /** The draft's limit that names the same thing. */
  carrier: DraftLimit | undefined;
  /** A limit that nothing else in the note explains, and so may be this one in other words. */
  rewording: DraftLimit | undefined;
}

const DIRECTIONS = wordGroups(
  'above|below before|after inside|outside left|right upper|lower',
);

export function claimsOf(said: Limit[], wrote: DraftLimit[]): Claim[] {
  const uses = new Map<DraftLimit, number>();
  const claims = said.flatMap((limit, index) =>
    (limit.subjects.length > 0 ? limit.subjects : [[]]).map(subject => {
      const carriers = nearby(wrote, index / said.length).filter(other =>
        carries(other, limit, subject),
      );
      for (const carrier of carriers) {
        if (limit.certainty !== 'possible' || names(carrier, subject))
          uses.set(carrier, (uses.get(carrier) ?? 0) + 1);
      }
      const [carrier] = carriers.sort(
        (a, b) => closeness(b, subject) - closeness(a, subject),
      );
      return { limit, subject, carrier };
    }),
  );
  const spare = nearby(
    wrote.filter(
      limit => (uses.get(limit) ?? 0) < Math.max(1, limit.subjects.length),
    ),
    0,
  );
  return claims.map(claim => ({
    ...claim,
    rewording: spare.find(other => mayReword(other, claim.limit)),
  }));
}

const names = (limit: Limit, subject: string[]): number =>
  overlap(subject, limit.subjects.flat());

function carries(wrote: DraftLimit, said: Limit, subject: string[]): boolean {
  if (said.kind === 'condition') return wrote.kind === 'condition';
  if (wrote.kind === 'condition') return wrote.cue === said.cue;
  if (pointsTheOtherWay(wrote, said)) return false;
  if (subject.length === 0) return wrote.certainty === 'plain';
  const related =
    (said.kind === 'only') === (wrote.kind === 'only') ||
    said.kind === 'stop' ||
    wrote.kind === 'stop';
  return related && overlap(subject, wrote.sentence) > 0;
}

const closeness = (wrote: DraftLimit, subject: string[]): number =>
  names(wrote, subject) +
  Number(wrote.certainty === 'plain') +
  Number(wrote.passage.field === 'scope');

function mayReword(wrote: DraftLimit, said: Limit): boolean {
  if (
    said.kind === 'condition' ||
    wrote.kind === 'condition' ||
    pointsTheOtherWay(wrote, said)
  )
    return false;
  if (said.kind === 'only') {
    const meant = said.subjects.flat();
    const elsewhere = wrote.subjects
      .flat()
      .some(term => isPlaceTerm(term) && !meant.includes(term));
    // "Front only" is kept by "all except the back", but not by "all except the front" or "back only".
    if (wrote.cue === 'except' && overlap(meant, wrote.sentence) > 0)
      return elsewhere;
    if (wrote.kind === 'only' && elsewhere && meant.every(isPlaceTerm))
      return false;
  }
  if (wrote.kind === 'handOff' && wrote.certainty !== 'plain')
    return said.kind === 'handOff';
  return (
    wrote.certainty === 'plain' ||
    wrote.passage.field === 'scope' ||
    ((said.certainty !== 'plain' || said.cue === 'not') &&
      said.to < said.passage.tokens.length - 1)
  );
}

/** "Below the rail only" against "above the rail only". */
function pointsTheOtherWay(wrote: Limit, said: Limit): boolean {
  if (said.kind !== 'only' || wrote.kind !== 'only') return false;
  const [one, other] = [said, wrote].map(({ passage, from, to }) =>
    passage.tokens.slice(Math.max(0, from - 2), to),
  );
  return DIRECTIONS.some(pair => {
    const [meant, written] = [one, other].map(
      tokens => tokens?.find(({ text }) => pair.includes(text))?.text,
    );
    return meant && written && meant !== written;
  });
}
