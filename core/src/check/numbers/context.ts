import type { Figure } from '../../quantities/figure';
import { textAt, type Run } from '../../quantities/tokens';
import { endsSentence } from '../../quantities/wordClasses';
import { wordSet } from '../../quantities/wordSet';
import type { Passage } from '../passage';

/** The terms around a quantity, each weighted by how closely it belongs to it. */
export type Context = ReadonlyMap<string, number>;

const OLD = wordSet(
  'existing old current original originally not instead place than lieu was only quoted bid planned from replace',
);
const NEW = wordSet('new needs need wants want to with install now upgrade');
const PAUSES = wordSet(', and plus but so then + & — while because');
const REACH = 9;
const NAMED = 2;

export function surroundings(
  passage: Passage,
  figures: Figure[],
): (figure: Figure, named: Run) => Context {
  const { tokens, terms } = passage;
  const owners = new Map<number, Figure>();
  for (const figure of figures) {
    if (figure.tentative || figure.retracted) continue;
    for (let at = figure.first; at < figure.next; at++) owners.set(at, figure);
  }

  function spread(
    context: Map<string, number>,
    from: number,
    step: 1 | -1,
  ): void {
    let weight = 1;
    for (
      let at = from;
      Math.abs(at - from) < REACH && weight > 0.1;
      at += step
    ) {
      const text = textAt(tokens, at);
      if (endsSentence(text)) return;
      const owner = owners.get(at);
      const term = terms[at];
      if (owner) {
        if (owner !== owners.get(at - step)) weight *= at === from ? 0.9 : 0.5;
      } else if (PAUSES.has(text)) weight *= 0.3;
      else if (term) {
        context.set(term, Math.max(weight, context.get(term) ?? 0));
        weight *= 0.85;
      }
    }
  }

  return (figure, named) => {
    const context = new Map<string, number>();
    for (const term of terms.slice(named.first, named.next)) {
      if (term) context.set(term, NAMED);
    }
    if (figure.tentative) return context;
    spread(context, figure.next, 1);
    spread(context, figure.first - 1, -1);
    for (
      let at = figure.first - 1;
      at >= figure.first - 3 && !owners.has(at);
      at--
    ) {
      const role = OLD.has(textAt(tokens, at))
        ? '<old>'
        : NEW.has(textAt(tokens, at))
          ? '<new>'
          : null;
      if (role) return context.set(role, 1);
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
