import type { DraftField } from '../drafts';

/** UTF-16 offsets, as `String.slice` takes them. */
export interface Span {
  start: number;
  end: number;
}

export interface DraftSpan extends Span {
  field: DraftField;
}

export type FindingKind =
  | 'dropped'
  | 'changed'
  | 'unit'
  | 'swapped'
  | 'invented'
  | 'price'
  | 'legal'
  | 'boundary';

/**
 * `dropped` and a lost boundary have only `note`. `invented`, `legal` and an added
 * boundary have only `draft`. `price` always has `draft`. The rest have both.
 */
export interface Finding {
  kind: FindingKind;
  note: Span | null;
  draft: DraftSpan | null;
}

export interface Kept {
  kind: 'quantity' | 'boundary';
  note: Span;
  draft: DraftSpan[];
}

export interface DraftCheck {
  findings: Finding[];
  kept: Kept[];
  /** Prices spoken in the note. They belong on a line, not in the wording. */
  prices: Span[];
}

/** A line that the note's own words suggest. None carries a rate or a price. */
export type LineSuggestion =
  | {
      kind: 'labor';
      span: Span;
      /** One entry a line, each within the limit of hours. */
      hours: string[];
      crew: { people: number; hoursEach: string; totalHours: string } | null;
    }
  | {
      kind: 'material';
      span: Span;
      description: string;
      quantity: string;
      unit: string;
    }
  | { kind: 'flatPrice'; span: Span };

export type MoneyHint =
  /** `said` is the note's own words for a price that no line or total matches. */
  | { kind: 'price'; said: string }
  | { kind: 'hours'; scopeHours: string; lineHours: string };
