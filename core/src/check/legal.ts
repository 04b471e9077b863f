import { findPhrases } from '../quantities/phrases';
import { LEGAL_WORDING, SPOKEN_TERMS } from './legalTerms';
import { draftSpan, type DraftPassage, type Passage } from './passage';
import type { Finding } from './types';

/** Legal wording on a topic that the note never raised, and any overtime rate. */
export function checkLegal(note: Passage, draft: DraftPassage[]): Finding[] {
  const written = draft.flatMap(field =>
    findPhrases(LEGAL_WORDING, field.tokens)
      .filter(match => match.tag !== 'harmless')
      .map(match => ({ topic: match.tag, span: draftSpan(field, match) })),
  );
  if (written.length === 0) return [];
  const raised = new Set<string>(
    [
      ...findPhrases(LEGAL_WORDING, note.tokens),
      ...findPhrases(SPOKEN_TERMS, note.tokens),
    ].map(match => match.tag),
  );
  return written
    .filter(({ topic }) => topic === 'overtime' || !raised.has(topic))
    .map(({ topic, span }) => ({
      kind: topic === 'overtime' ? 'price' : 'legal',
      note: null,
      draft: span,
    }));
}
