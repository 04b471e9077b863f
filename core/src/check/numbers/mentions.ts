import type { Figure, Part } from '../../quantities/figure';
import { priceSense, type PriceSense } from '../../quantities/prices';
import { thingRun } from '../../quantities/things';
import { textAt } from '../../quantities/tokens';
import { isPlural } from '../../quantities/wordClasses';
import { termsIn, type DraftPassage, type Passage } from '../passage';
import { surroundings, withRole, type Context } from './context';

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
  context: Context;
}

export type DraftMention = Mention<DraftPassage>;

export function mentionsIn<In extends Passage>(
  passage: In,
  figures: Figure[],
): Mention<In>[] {
  const { tokens } = passage;
  const contextOf = surroundings(passage, figures);
  return figures.flatMap((figure, index) => {
    // The "two" of "two 8 ft rods" counts the rods.
    const size = figures[index + 1];
    const sized =
      figure.kind === 'amount' &&
      !figure.parts[0]?.unit &&
      size?.first === figure.next &&
      !size.tentative;
    const named = thingRun(tokens, sized ? size : figure);
    const thing = termsIn(passage, named);
    const price = priceSense(tokens, figure);
    const context = contextOf(figure, named);
    const plural =
      figure.kind === 'amount' &&
      figures[index - 1]?.next !== figure.first &&
      named.next > named.first &&
      isPlural(textAt(tokens, named.next - 1));
    return figure.parts.map((part, side) => ({
      passage,
      figure,
      part,
      price,
      thing,
      counts: plural && !part.unit && Number.isInteger(part.value),
      context:
        figure.kind === 'range' && textAt(tokens, figure.first - 1) === 'from'
          ? withRole(context, side === 0 ? '<old>' : '<new>')
          : context,
    }));
  });
}

/** Said outright and not taken back. */
export function isFirm({ figure }: Mention): boolean {
  return !figure.tentative && !figure.retracted;
}
