import { findPhrases, type Phrases } from '../../quantities/phrases';
import { covering, spanOf } from '../../quantities/tokens';
import { groupBy } from '../lists';
import {
  draftSpan,
  termsIn,
  type DraftPassage,
  type Passage,
} from '../passage';
import type { DraftSpan, Finding, Kept, Verdicts } from '../types';
import { claimsOf, type Claim, type DraftLimit } from './claims';
import { INCLUSIONS, PUTS_WORK_OFF, STATED_EXCLUSIONS } from './cues';
import { limitsIn, type Limit } from './limits';
import { subjectsOf } from './subjects';

/** Whether each limit or exclusion of the note still stands in the draft. */
export function checkLimits(note: Passage, draft: DraftPassage[]): Verdicts {
  const hinted = limitsIn(note);
  if (hinted.length === 0)
    return { findings: addedExclusions(note, draft), kept: [] };
  const included = new Map(
    statements(INCLUSIONS, draft).flatMap(({ terms, span }) =>
      terms.map(term => [term, span]),
    ),
  );
  const said = hinted.filter(
    limit => limit.kind === 'exclude' || limit.certainty !== 'possible',
  );
  if (
    included.size === 0 &&
    said.every(limit => limit.certainty === 'possible')
  )
    return { findings: [], kept: [] };
  const wrote = draft
    .flatMap(limitsIn)
    .filter(
      limit =>
        limit.kind !== 'handOff' ||
        limit.certainty === 'plain' ||
        limit.passage.field === 'scope',
    );
  const needsSaying = needsSayingTest(note, draft, wrote);

  const lost = new Map<Limit, Finding>();
  const kept = new Map<Limit, Kept>();
  for (const claim of claimsOf(said, wrote)) {
    const { limit, subject } = claim;
    const span = spanOf(note.tokens, limit);
    const reversal = claim.carrier
      ? undefined
      : subject.map(term => included.get(term)).find(Boolean);
    const carrier = claim.carrier ?? claim.rewording;
    if (reversal || (!carrier && needsSaying(claim))) {
      lost.set(limit, {
        kind: 'boundary',
        note: span,
        draft: reversal ?? null,
      });
    } else if (carrier && limit.certainty === 'plain') {
      kept.set(limit, {
        kind: 'boundary',
        note: span,
        draft: [draftSpan(carrier.passage, carrier)],
      });
    }
  }
  lost.forEach((_, limit) => kept.delete(limit));
  return { findings: [...lost.values()], kept: [...kept.values()] };
}

/** Whether a draft that states no such limit has lost something. */
function needsSayingTest(
  note: Passage,
  draft: DraftPassage[],
  wrote: DraftLimit[],
): (claim: Claim) => boolean {
  const termsOf = (name: string): Set<string> =>
    new Set(draft.find(({ field }) => field === name)?.terms);
  const [scope, reason] = [termsOf('scope'), termsOf('reason')];
  const inNote = groupBy(note.terms, term => term);
  const limitsItsScope = wrote.some(
    limit => limit.passage.field === 'scope' && limit.kind !== 'handOff',
  );
  const excludesPlainly = wrote.some(
    limit =>
      limit.kind === 'exclude' &&
      limit.certainty === 'plain' &&
      limit.cue !== 'except',
  );

  return ({ limit, subject }) => {
    if (
      limit.certainty === 'possible' ||
      limit.party.some(term => scope.has(term))
    )
      return false;
    const inScope = subject.some(term => scope.has(term));
    const inReason = subject.some(term => reason.has(term));
    // "Walls only, no ceiling" stands if the draft has the walls and leaves the ceiling out.
    if (limit.kind === 'only')
      return !(
        inScope &&
        (limit.certainty === 'plain' ? excludesPlainly : limitsItsScope)
      );
    // "As far as the window" is kept by "to the window".
    if (limit.kind === 'stop' && limit.cue === 'as') return !inScope;
    if (limit.certainty === 'likely')
      return (
        !inReason &&
        !subject.some(term => scope.has(term) && inNote.get(term)?.length !== 1)
      );
    // "The shed, not the garage" may be told as the reason for the change.
    return !(limit.cue === 'not' && inReason && !inScope);
  };
}

/** Exclusions in a draft whose note has no hint of a limit. */
function addedExclusions(note: Passage, draft: DraftPassage[]): Finding[] {
  if (findPhrases(PUTS_WORK_OFF, note.tokens).length > 0) return [];
  return statements(STATED_EXCLUSIONS, draft).map(({ span }) => ({
    kind: 'boundary',
    note: null,
    draft: span,
  }));
}

/** Where the draft uses one of the phrases, and of what. */
const statements = (
  phrases: Phrases<string>,
  draft: DraftPassage[],
): { terms: string[]; span: DraftSpan }[] =>
  draft.flatMap(field =>
    findPhrases(phrases, field.tokens).map(cue => {
      const subjects = subjectsOf(field.tokens, cue, new Set());
      return {
        terms: subjects.flatMap(subject => termsIn(field, subject)),
        span: draftSpan(field, covering([cue, ...subjects])),
      };
    }),
  );
