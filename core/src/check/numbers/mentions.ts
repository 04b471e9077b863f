import type { Certainty } from '../../quantities/certainty';
import { isAmount, isWhole, type Figure } from '../../quantities/figure';
import { behind } from '../../quantities/phrases';
import { priceSense } from '../../quantities/prices';
import { lengthOf, tokensIn } from '../../quantities/tokens';
import { isPlural } from '../../quantities/wordClasses';
import { capAfter, capOn, type Cap } from '../boundaries/caps';
import { flatMap } from '../lists';
import { overlap, termsIn } from '../terms';
import { contextsOf, nameOf, withRole, type Context } from './context';

/** One number of a figure, with what it is said of. A size or a range has several. */
export interface Mention extends Omit<Figure, 'parts' | 'retracted'> {
  figure: Figure;
  key: number;
  /** Said outright and not taken back. */
  firm: boolean;
  price: Certainty;
  cap: Cap | undefined;
  /** The terms that name what is counted or measured. */
  thing: string[];
  /** A whole number of things, such as "six anchors". */
  counts: boolean;
  /** Worked out on first use, since most numbers pair up without it. */
  near(): Context;
}

/** Equal for equal values, whatever rounding the reading left. Values set `apart` equal only each other. */
export const keyOf = (value: number, apart?: unknown): number =>
  Math.round(value * (apart ? -1000 : 1000));

export const mentionsIn = (figures: Figure[]): Mention[] => {
  let contexts: Context[] | undefined;
  return flatMap(figures, (figure, index) => {
    const { from, to, kind, unsure } = figure;
    const named = nameOf(figure, figures[index + 1]);
    const firm = !unsure && !figure.retracted;
    const cap = unsure ? undefined : capOn(figure);
    const price = priceSense(figure);
    const thing = termsIn(named);
    if (!unsure) markTokens(figure, firm, cap);
    return figure.parts.map(({ value, unit, borrows }, side) => ({
      from,
      to,
      value,
      unit,
      borrows,
      kind,
      unsure,
      figure,
      key: keyOf(value, kind === 'weekday'),
      firm,
      price,
      cap,
      thing,
      counts:
        isAmount(figure) &&
        !unit &&
        isWhole(figure) &&
        figures[index - 1]?.to !== from &&
        tokensIn(named).some(isPlural),
      near() {
        const context = (contexts ??= contextsOf(figures))[index] as Context;
        return kind === 'range' && behind(from, 'from')
          ? withRole(context, side ? 'NEW' : 'OLD')
          : context;
      },
    }));
  });
};

const markTokens = (figure: Figure, firm: boolean, cap?: Cap): void => {
  const caps =
    cap && (cap.firm || lengthOf(cap) > 2)
      ? [cap, capAfter(figure) ?? cap]
      : [];
  for (const run of [figure, ...caps]) {
    for (const token of tokensIn(run)) {
      token.taken = true;
      if (run === figure && firm && figure.kind !== 'weekday')
        token.figure = figure;
    }
  }
};

/** How far two mentions have the same words around them. */
export const affinity = (one: Mention, other: Mention): number => {
  let sum = 0;
  const theirs = other.near();
  one.near().forEach((weight, term) => {
    sum += weight * (theirs.get(term) ?? 0);
  });
  return sum;
};

/** How closely a term belongs to a mention. */
export const weightOf = (mention: Mention, term: string): number =>
  mention.near().get(term) ?? 0;

export const sameKind = (one: Mention, other: Mention): boolean =>
  one.kind === other.kind;

export const sameThing = (one: Mention, other: Mention): boolean =>
  overlap(one.thing, other.thing) > 0;

export const isNamed = (mention: Mention): boolean => mention.thing.length > 0;
