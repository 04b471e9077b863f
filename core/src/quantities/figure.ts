import type { Phrases } from './notation';
import { ahead } from './phrases';
import { covering, type Run, type Token } from './tokens';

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

/** One number, and its unit or "". */
export interface Part extends Run {
  value: number;
  unit: string;
  /** The unit was said for a neighbour, as with the 3 of "3 to 4 days". */
  borrows?: boolean;
  /** The two numbers of a compound such as 6' 8". */
  pieces?: Part[];
}

/** A quantity in its place among the tokens. Its value and unit are its last part's. */
export interface Figure extends Part {
  kind: QuantityKind;
  parts: Part[];
  /** Perhaps no quantity at all, like "both" or "first". A draft may keep it or not. */
  unsure: boolean;
  /** The speaker took it back. */
  retracted: boolean;
  /** The retracted figure that this one corrects. */
  slip?: Figure;
}

/** One way to understand a stretch of words. */
export type Reading = Figure[];

/** The ways to understand one stretch of words, likeliest first. */
export type Readings = [Reading, ...Reading[]];

export type Reader<Found = Part> = (from: Token) => Found | undefined;

export const partOf = (
  value: number,
  from: Token,
  to = from.next,
  unit = '',
): Part => ({ from, to, value, unit });

/** A part that runs on through the tail's words. */
export const joined = (head: Part, tail: Run, value = head.value): Part =>
  partOf(value, head.from, tail.to, head.unit);

/** Reads a phrase of a table whose tags are numbers. */
export const lookUp = (from: Token, table: Phrases): Part | undefined => {
  const match = ahead(from, table);
  return match && partOf(+match.tag, from, match.to);
};

export const figureOf = (
  kind: QuantityKind,
  first: Part,
  ...others: Part[]
): Figure => {
  const last = others.at(-1) ?? first;
  const { from, to } = covering(first, last);
  return {
    from,
    to,
    value: last.value,
    unit: last.unit,
    kind,
    parts: [first, ...others],
    unsure: false,
    retracted: false,
  };
};

export const amountOf = (part: Part): Figure => figureOf('amount', part);

export const isAmount = (figure: Figure): boolean => figure.kind === 'amount';

export const unsureIf = (doubt: unknown, figure: Figure): Figure =>
  doubt ? { ...figure, unsure: true } : figure;

export const isWhole = (part: Part): boolean => part.value % 1 === 0;

/** How many times the larger value holds the smaller. */
export const ratioOf = (one: Part, other: Part): number =>
  Math.max(one.value / other.value, other.value / one.value);
