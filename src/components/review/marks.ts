import type { DraftCheck, DraftField, Span } from '@sayslip/core';

export type MarkKind = 'flagged' | 'price' | 'kept';
export type Mark = Span & { kind: MarkKind };

const as = (kind: MarkKind, spans: (Span | null)[]): Mark[] =>
  spans.flatMap(span => (span ? [{ ...span, kind }] : []));

export function noteMarks({ findings, prices, kept }: DraftCheck): Mark[] {
  return [
    ...as(
      'flagged',
      findings.map(finding => finding.note),
    ),
    ...as('price', prices),
    ...as(
      'kept',
      kept.map(item => item.note),
    ),
  ];
}

export function draftMarks(
  { findings, kept }: DraftCheck,
  field: DraftField,
): Mark[] {
  return [
    ...as(
      'flagged',
      findings
        .map(finding => finding.draft)
        .filter(span => span?.field === field),
    ),
    ...as(
      'kept',
      kept.flatMap(item => item.draft).filter(span => span.field === field),
    ),
  ];
}

/** Cuts text into plain and marked pieces. Where marks overlap, the one listed first wins. */
export function splitByMarks(
  text: string,
  marks: Mark[],
): { text: string; kind?: MarkKind }[] {
  const cuts = [
    ...new Set([
      0,
      text.length,
      ...marks.flatMap(mark => [mark.start, mark.end]),
    ]),
  ].sort((a, b) => a - b);
  return cuts.slice(0, -1).map((start, index) => ({
    text: text.slice(start, cuts[index + 1]),
    kind: marks.find(mark => mark.start <= start && start < mark.end)?.kind,
  }));
}
