import type { Figure, QuantityKind } from '../../quantities/figure';
import { phraseList, phraseTable } from '../../quantities/phrases';
import { textAt, type Run } from '../../quantities/tokens';
import {
  endsSentence,
  isContentWord,
  isPlural,
} from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import type { Passage } from '../passage';

/** The terms around a quantity, each weighted by how closely it belongs to it. */
export type Context = ReadonlyMap<string, number>;

/** Whether a quantity is what was there or what takes its place. These count as terms. */
const ROLES = phraseTable({
  '<old>': `existing|old|current|currently|original|originally|not|was|were|only|quoted|bid|planned|from,
    replace|replacing|swap|remove|specified|figured|shows|showed, instead of, rather than, in place|lieu of`,
  '<new>':
    'new|needs|need|needed|wants|want|to|with|install|now|requires|required|should',
});
const LOCATES = phraseList('in|on|for|at the|a|an, in|on|for');
const PAUSES = wordSet(
  ', and plus but so then + & — - while because whereas both all',
);
const EXTENTS = wordSet('wide high tall deep long thick apart');
const NAMES: QuantityKind[] = ['label', 'ordinal', 'weekday'];
const ROLE_REACH = 3;
const REACH = 14;
const WEIGHT = {
  named: 2,
  located: 1.5,
  disputed: 0.7,
  nextTerm: 0.88,
  pastQuantity: 0.3,
  pastPause: 0.3,
  faint: 0.1,
};

export function surroundings(
  passage: Passage,
  figures: Figure[],
): (figure: Figure, named: Run) => Context {
  const { tokens, terms } = passage;
  const inFigure = new Map<number, Figure>();
  for (const figure of figures) {
    if (figure.tentative || figure.retracted) continue;
    for (let at = figure.first; at < figure.next; at++)
      inFigure.set(at, figure);
  }

  function spread(
    context: Map<string, number>,
    figure: Figure,
    step: 1 | -1,
    weight = 1,
  ): void {
    const from = step > 0 ? figure.next : figure.first - 1;
    for (
      let at = from;
      Math.abs(at - from) < REACH && weight > WEIGHT.faint;
      at += step
    ) {
      const text = textAt(tokens, at);
      if (endsSentence(text)) return;
      const term = terms[at];
      const other = inFigure.get(at);
      if (other) {
        // In "12 ft of 1/2 pex" both quantities are about the pex.
        const joined =
          inFigure.has(at - step) ||
          (textAt(tokens, at - step) === 'of' && inFigure.has(at - 2 * step));
        const sizes =
          joined &&
          (at === from ||
            (at === from + step && textAt(tokens, from) === 'of'));
        // A label or a size tells one thing from another as a word does.
        if (sizes || NAMES.includes(other.kind)) {
          const name = `${other.kind === 'weekday' ? 'day' : '#'}${other.parts.map(part => part.value).join()}`;
          if (other.kind !== figure.kind || sizes)
            context.set(name, Math.max(weight, context.get(name) ?? 0));
        }
        if (!joined)
          weight *=
            other.kind === figure.kind || other.kind !== 'label'
              ? WEIGHT.pastQuantity
              : 1;
      } else if (PAUSES.has(text)) {
        weight *= WEIGHT.pastPause;
      } else if (term) {
        context.set(term, Math.max(weight, context.get(term) ?? 0));
        weight *= WEIGHT.nextTerm;
      }
    }
  }

  /** In "walls 2 coats ceiling 1 coat" the ceiling may belong to either number. */
  function ownsItsThing(figure: Figure, named: Run): boolean {
    if (named.first > figure.next || EXTENTS.has(textAt(tokens, named.first)))
      return true;
    const runsOn =
      inFigure.has(named.next) ||
      (inFigure.has(named.next + 1) &&
        !PAUSES.has(textAt(tokens, named.next)) &&
        !endsSentence(textAt(tokens, named.next)));
    const counted =
      !figure.parts[0]?.unit &&
      isPlural(textAt(tokens, named.next - 1)) &&
      !isPlural(textAt(tokens, figure.first - 1));
    return (
      !runsOn ||
      counted ||
      !(
        isContentWord(tokens, figure.first - 1) ||
        textAt(tokens, figure.first - 1) === textAt(tokens, named.next)
      )
    );
  }

  return (figure, named) => {
    const context = new Map<string, number>();
    const owns = ownsItsThing(figure, named);
    if (owns) {
      for (const term of terms.slice(named.first, named.next)) {
        if (term) context.set(term, WEIGHT.named);
      }
    }
    if (figure.tentative) return context;
    const located = LOCATES.at(tokens, named.next);
    const place = located && terms[located.next];
    if (place && !inFigure.has(located.next))
      context.set(place, WEIGHT.located);
    spread(context, figure, 1, owns ? 1 : WEIGHT.disputed);
    // In "5 men saturday 3 men sunday" the words before the 3 finish the last item.
    const listed =
      owns &&
      named.next > named.first &&
      [2, 3].some(
        back => inFigure.get(figure.first - back)?.kind === figure.kind,
      ) &&
      isContentWord(tokens, figure.first - 1);
    spread(context, figure, -1, listed ? WEIGHT.disputed : 1);
    for (
      let at = figure.first;
      at > figure.first - ROLE_REACH && !inFigure.has(at - 1);
      at--
    ) {
      const role = ROLES.before(tokens, at);
      if (role) return context.set(role.tag, 1);
    }
    return context;
  };
}

export function affinity(one: Context, other: Context): number {
  let sum = 0;
  one.forEach((weight, term) => {
    sum += weight * (other.get(term) ?? 0);
  });
  return sum;
}

export function withRole(context: Context, role: '<old>' | '<new>'): Context {
  return new Map([...context].filter(([term]) => !term.startsWith('<'))).set(
    role,
    WEIGHT.named,
  );
}
