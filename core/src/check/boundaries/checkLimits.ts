import { findPhrases, phraseList } from '../../quantities/phrases';
import { spanOf, textAt } from '../../quantities/tokens';
import { nearby } from '../lists';
import {
  draftSpan,
  termsIn,
  type DraftPassage,
  type Passage,
} from '../passage';
import { overlap } from '../terms';
import type { DraftSpan, Finding, Kept } from '../types';
import { limitsIn, type Limit } from './limits';

type DraftLimit = Limit<DraftPassage>;

const INCLUDES = phraseList(
  'is|are also? included, including|includes|include, will also, as well, continue|continues|continuing|extending past|beyond',
);

export function checkLimits(
  note: Passage,
  draft: DraftPassage[],
): { findings: Finding[]; kept: Kept[] } {
  const said = limitsIn(note);
  const wrote = draft.flatMap(limitsIn);
  const claimed = new Set<DraftLimit>();
  const matches = said.map((limit, index) => {
    const found = nearby(wrote, index / said.length).filter(other =>
      carries(limit, other),
    );
    if (limit.firm) found.forEach(other => claimed.add(other));
    return found;
  });
  const spare = wrote.filter(
    limit =>
      !claimed.has(limit) && (limit.firm || limit.passage.field === 'scope'),
  );
  const inclusions =
    said.length > 0 ? inclusionsIn(draft) : new Map<string, DraftSpan>();

  const findings: Finding[] = [];
  const kept: Kept[] = [];
  said.forEach((limit, index) => {
    const span = spanOf(note.tokens, limit);
    const direct = matches[index] ?? [];
    const reversal =
      direct.length === 0 && limit.kind !== 'only'
        ? limit.subject.map(term => inclusions.get(term)).find(Boolean)
        : undefined;
    if (!limit.firm) return;
    // A draft may put a limit in words that share nothing with the note's.
    const carriers = direct.length > 0 || reversal ? direct : spare.slice(0, 1);
    if (carriers.length === 0)
      findings.push({ kind: 'boundary', note: span, draft: reversal ?? null });
    else
      kept.push({
        kind: 'boundary',
        note: span,
        draft: carriers.map(other => draftSpan(other.passage, other)),
      });
  });
  return { findings, kept };
}

function carries(said: Limit, wrote: DraftLimit): boolean {
  if (wrote.passage.field === 'reason' && !wrote.firm)
    return overlap(said.subject, wrote.subject) > 0 && said.kind === wrote.kind;
  const related =
    said.kind === wrote.kind || said.kind === 'stop' || wrote.kind === 'stop';
  return related && overlap(said.subject, wrote.sentence) > 0;
}

/** The terms that the draft says are part of the work after all. */
function inclusionsIn(draft: DraftPassage[]): Map<string, DraftSpan> {
  return new Map(
    draft.flatMap(field =>
      findPhrases(INCLUDES, field.tokens)
        .filter(cue => textAt(field.tokens, cue.first - 1) !== 'not')
        .flatMap(cue =>
          termsIn(field, {
            first: Math.max(0, cue.first - 3),
            next: cue.next + 3,
          }).map(term => [term, draftSpan(field, cue)] as const),
        ),
    ),
  );
}
