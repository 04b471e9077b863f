import {
  derivedId,
  suggestLines,
  type LineSuggestion,
  type Ticket,
} from '@sayslip/core';

export interface OfferedLine {
  suggestion: LineSuggestion;
  /** The note's own words for it. */
  words: string;
  /** The id that its line takes, by which an offer is known to be taken, however the line is then edited. */
  lineId: string;
}

export function offeredLines({
  roughNote,
  reference,
}: Pick<Ticket, 'roughNote' | 'reference'>): OfferedLine[] {
  const timesSaid = new Map<string, number>();
  return suggestLines(roughNote).map(suggestion => {
    const words = roughNote.slice(suggestion.span.start, suggestion.span.end);
    timesSaid.set(words, (timesSaid.get(words) ?? 0) + 1);
    return {
      suggestion,
      words,
      lineId: derivedId(
        'line',
        JSON.stringify([reference, words, timesSaid.get(words)]),
      ),
    };
  });
}
