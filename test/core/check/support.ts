import { checkDraft } from '@sayslip/core';

export function draftOf(scope, fields = {}) {
  return { title: '', scope, reason: '', approvalWording: '', ...fields };
}

export function wordsAt(text, span) {
  return span && text.slice(span.start, span.end);
}

/** Each finding as its kind, the note's words and the draft's words. */
export function findingsOf(note, scope, fields = {}) {
  const draft = draftOf(scope, fields);
  return checkDraft(note, draft).findings.map(finding => [
    finding.kind,
    wordsAt(note, finding.note),
    wordsAt(draft[finding.draft?.field], finding.draft),
  ]);
}

/** A table with a row on each line and " | " between cells. A dash is an empty cell. */
export function rows(table) {
  return table
    .trim()
    .split('\n')
    .map(line =>
      line
        .trim()
        .split(' | ')
        .map(cell => (cell === '-' ? null : cell)),
    );
}
