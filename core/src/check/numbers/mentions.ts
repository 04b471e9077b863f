import type { Figure, Part } from '../../quantities/figure';
import { priceSense, type PriceSense } from '../../quantities/prices';
import { textAt } from '../../quantities/tokens';
import { isPlural } from '../../quantities/wordClasses';
import { termsIn, type DraftPassage, type Passage } from '../passage';
import { contextsOf, nameOf, withRole, type Context } from './context';

/** One number in a text, with what it is said of. A size or a range has several. */
export interface Mention<In extends Passage = Passage> {
  passage: In;
  figure: Figure;
  part: Part;
  price: PriceSense | null;
  /** The terms that name what is counted or measured. */
  thing: string[];
  /** A whole number of things, such as "six anchors". */
  counts: boolean;
  /** Worked out on first use, since most numbers pair up without it. */
  context(): Context;
}

export type DraftMention = Mention<DraftPassage>;

export function mentionsIn<In extends Passage>(
  passage: In,
  figures: Figure[],
): Mention<In>[] {
  const { tokens } = passage;
  const mentions: Mention<In>[] = [];
  let contexts: Context[] | undefined;
  figures.forEach((figure, index) => {
    const named = nameOf(tokens, figure, figures[index + 1]);
    const thing = termsIn(passage, named);
    const price = priceSense(tokens, figure);
    const plural =
      figure.kind === 'amount' &&
      figures[index - 1]?.to !== figure.from &&
      named.to > named.from &&
      isPlural(textAt(tokens, named.to - 1));
    const directed =
      figure.kind === 'range' && textAt(tokens, figure.from - 1) === 'from';
    for (const part of figure.parts) {
      mentions.push({
        passage,
        figure,
        part,
        price,
        thing,
        counts: plural && !part.unit && Number.isInteger(part.value),
        context() {
          contexts ??= contextsOf(passage, figures);
          const context = contexts[index] ?? new Map();
          return directed
            ? withRole(context, part === figure.parts[0] ? '<old>' : '<new>')
            : context;
        },
      });
    }
  });
  return mentions;
}

/** Said outright and not taken back. */
export const isFirm = ({ figure }: Mention): boolean =>
  !figure.tentative && !figure.retracted;

/** How far two mentions have the same words around them. */
export function affinity(one: Mention, other: Mention): number {
  const theirs = other.context();
  let sum = 0;
  one.context().forEach((weight, term) => {
    sum += weight * (theirs.get(term) ?? 0);
  });
  return sum;
}
