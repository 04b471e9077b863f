import { covering, type Run } from './tokens';

export type QuantityKind =
  | 'amount'
  | 'size'
  | 'range'
  | 'time'
  | 'date'
  | 'weekday'
  | 'ordinal'
  | 'label'
  | 'price';

export interface Part extends Run {
  value: number;
  unit: string | null;
  /** The unit was said for a neighbour, as with the 3 of "3 to 4 days". */
  borrowedUnit?: boolean;
  /** The two numbers of a compound such as 6' 8". */
  pieces?: [Part, Part];
}

/** A quantity in its place among the tokens. */
export interface Figure extends Run {
  kind: QuantityKind;
  parts: Part[];
  /** Perhaps no quantity at all, like "both" or "first". A draft may keep it or not. */
  tentative?: boolean;
  /** The speaker took it back. */
  retracted?: boolean;
  /** The retracted figure that this one replaces. */
  corrects?: Figure;
}

/** One way to understand a stretch of words. */
export type Reading = Figure[];

/** The ways to understand one stretch of words, likeliest first. */
export type Readings = [Reading, ...Reading[]];

export function figureOf(kind: QuantityKind, parts: [Part, ...Part[]]): Figure {
  const { from, to } = covering(parts);
  return { kind, parts, from, to, tentative: false, retracted: false };
}
