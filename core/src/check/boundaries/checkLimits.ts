import { findPhrases } from '../../quantities/phrases';
import { spanOf, textAt } from '../../quantities/tokens';
import { nearby } from '../lists';
import {
  draftSpan,
  termsIn,
  type DraftPassage,
  type Passage,
} from '../passage';
import { isPlaceTerm, overlap } from '../terms';
import type { DraftSpan, Finding, Verdicts } from '../types';
import { INCLUSIONS, PUTS_WORK_OFF, STATED_EXCLUSIONS } from './cues';
import { limitsIn, type Limit } from './limits';
import { subjectsOf } from './subjects';

type DraftLimit = Limit<DraftPassage>;

/** One thing that the note limits, and the draft's limits that name it too. */
interface Claim {
  limit: Limit;
  subject: string[];
  carriers: readonly DraftLimit[];
}

/** Whether each limit or exclusion of the note still stands in the draft. */
export function checkLimits(note: Passage, draft: DraftPassage[]): Verdicts {
  const verdicts: Verdicts = { findings: [], kept: [] };
  const hinted = limitsIn(note);
  if (hinted.length === 0)
    return { findings: addedExclusions(note, draft), kept: [] };
  const said = hinted.filter(
    limit => limit.kind === 'exclude' || limit.certainty !== 'possible',
  );
  if (said.length === 0) return verdicts;
  const wrote = draft
    .flatMap(limitsIn)
    .filter(
      limit =>
        limit.kind !== 'handOff' ||
        limit.certainty === 'plain' ||
        limit.passage.field === 'scope',
    );
  const claims = said.flatMap((limit, index) =>
    (limit.subjects.length > 0 ? limit.subjects : [[]]).map(subject => ({
      limit,
      subject,
      carriers: nearby(wrote, index / said.length).filter(other =>
        carries(other, limit, subject),
      ),
    })),
  );
  const spare = nearby(unclaimed(wrote, claims), 0);
  const included = inclusionsIn(draft);
  const unlimited = wrote.every(
    limit => limit.passage.field !== 'scope' || limit.kind === 'handOff',
  );
  const excludesPlainly = wrote.some(
    limit =>
      limit.kind === 'exclude' &&
      limit.certainty === 'plain' &&
      !isException(limit),
  );
  const inScope = new Set(draft.find(({ field }) => field === 'scope')?.terms);
  const mentioned = new Set(draft.flatMap(field => field.terms));

  for (const { limit, subject, carriers } of claims) {
    const span = spanOf(note.tokens, limit);
    const reversal =
      carriers.length === 0 &&
      limit.kind !== 'only' &&
      subject.map(term => included.get(term)).find(Boolean);
    // A draft may put a limit in words that share nothing with the note's.
    const widened = subject.some(term => included.has(term));
    const [carrier] =
      carriers.length > 0
        ? closestFirst(carriers, subject)
        : spare.filter(other => !widened && mayReword(other, limit));
    const gone =
      !subject.some(term => mentioned.has(term)) ||
      (limit.kind === 'only' && unlimited);
    // "Walls only, no ceiling" stands if the draft has the walls and leaves the ceiling out.
    const impliedByTheRest =
      limit.kind === 'only' && excludesPlainly && !gone && !widened;
    // "The shed, not the garage" may be told as the reason for the change.
    const toldAsReason =
      textAt(note.tokens, limit.first) === 'not' &&
      !gone &&
      !subject.some(term => inScope.has(term));
    const owed =
      (limit.certainty === 'plain' && !impliedByTheRest && !toldAsReason) ||
      (limit.certainty === 'likely' && gone);
    if (reversal || (owed && !carrier)) {
      verdicts.findings.push({
        kind: 'boundary',
        note: span,
        draft: reversal || null,
      });
    } else if (
      carrier &&
      limit.certainty === 'plain' &&
      verdicts.kept.at(-1)?.note.start !== span.start
    ) {
      verdicts.kept.push({
        kind: 'boundary',
        note: span,
        draft: [draftSpan(carrier.passage, carrier)],
      });
    }
  }
  const lost = new Set(verdicts.findings.map(finding => finding.note?.start));
  return {
    ...verdicts,
    kept: verdicts.kept.filter(kept => !lost.has(kept.note.start)),
  };
}

function carries(wrote: DraftLimit, said: Limit, subject: string[]): boolean {
  if (subject.length === 0) return wrote.certainty === 'plain';
  const excludes = (limit: Limit): boolean =>
    limit.kind === 'exclude' || limit.kind === 'handOff';
  const related =
    excludes(said) === excludes(wrote) ||
    said.kind === 'stop' ||
    wrote.kind === 'stop';
  return related && overlap(subject, wrote.sentence) > 0;
}

function closestFirst(
  carriers: readonly DraftLimit[],
  subject: string[],
): DraftLimit[] {
  const closeness = (limit: DraftLimit): number =>
    overlap(subject, limit.subjects.flat()) +
    Number(limit.certainty === 'plain') +
    Number(limit.passage.field === 'scope');
  return [...carriers].sort((a, b) => closeness(b) - closeness(a));
}

function mayReword(wrote: DraftLimit, said: Limit): boolean {
  // "Only the front" is not kept by "all except the front".
  if (
    said.kind === 'only' &&
    isException(wrote) &&
    overlap(said.subjects.flat(), wrote.sentence) > 0 &&
    wrote.subjects
      .flat()
      .every(term => !isPlaceTerm(term) || said.subjects.flat().includes(term))
  )
    return false;
  if (wrote.kind === 'handOff' && wrote.certainty !== 'plain')
    return said.kind === 'handOff';
  return (
    wrote.certainty === 'plain' ||
    wrote.passage.field === 'scope' ||
    said.certainty !== 'plain'
  );
}

/** The draft's limits that name more things than the note's limits account for. */
function unclaimed(wrote: DraftLimit[], claims: Claim[]): DraftLimit[] {
  const uses = new Map<DraftLimit, number>();
  for (const { limit, subject, carriers } of claims) {
    carriers
      .filter(
        carrier =>
          limit.certainty !== 'possible' ||
          overlap(subject, carrier.subjects.flat()) > 0,
      )
      .forEach(carrier => uses.set(carrier, (uses.get(carrier) ?? 0) + 1));
  }
  return wrote.filter(
    limit => (uses.get(limit) ?? 0) < Math.max(1, limit.subjects.length),
  );
}

/** The terms that the draft says are part of the work. */
function inclusionsIn(draft: DraftPassage[]): Map<string, DraftSpan> {
  const included = new Map<string, DraftSpan>();
  for (const field of draft) {
    for (const cue of findPhrases(INCLUSIONS, field.tokens)) {
      for (const subject of subjectsOf(field.tokens, cue, new Set())) {
        const span = draftSpan(field, {
          first: Math.min(cue.first, subject.first),
          next: Math.max(cue.next, subject.next),
        });
        termsIn(field, subject).forEach(term => included.set(term, span));
      }
    }
  }
  return included;
}

/** Exclusions in a draft whose note has no hint of a limit. */
function addedExclusions(note: Passage, draft: DraftPassage[]): Finding[] {
  if (findPhrases(PUTS_WORK_OFF, note.tokens).length > 0) return [];
  return draft.flatMap(field =>
    findPhrases(STATED_EXCLUSIONS, field.tokens).map(cue => {
      const first = Math.min(
        cue.first,
        ...subjectsOf(field.tokens, cue, new Set()).map(
          subject => subject.first,
        ),
      );
      return {
        kind: 'boundary',
        note: null,
        draft: draftSpan(field, { first, next: cue.next }),
      };
    }),
  );
}

function isException({ passage, first, next }: Limit): boolean {
  return passage.tokens
    .slice(first, next)
    .some(token => token.text === 'except');
}
