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

/** Whether a quantity is what was there or what takes its place. It counts as a term. */
export type Role = '<old>' | '<new>';

const ROLES = phraseTable<Role>({
  '<old>': `existing|old|current|currently|original|originally|not|was|were|only|quoted|bid|planned|from,
    replace|replacing|swap|remove|specified|allowed|figured|shows|showed, instead of, rather than, in place|lieu of`,
  '<new>':
    'new|needs|need|needed|wants|want|to|with|install|now|requires|required|should, calls|call for',
});
const LOCATES = phraseList('in|on|for|at|to the|a|an, in|on|for');
const TAKES = wordSet('get gets need needs take takes :');
const PAUSES = wordSet(
  ', and plus but so then + & — - while because whereas both all',
);
const EXTENTS = wordSet('wide high tall deep long thick apart');
const NAMES: QuantityKind[] = ['label', 'ordinal', 'weekday'];
const ROLE_REACH = 3;
const REACH = 14;
const WEIGHT = {
  named: 2,
  attached: 1.5,
  disputed: 0.7,
  nextTerm: 0.88,
  pastQuantity: 0.3,
  pastPause: 0.3,
  faint: 0.1,
};

interface Scene extends Passage {
  figureAt: ReadonlyMap<number, Figure>;
}

interface Item {
  figure: Figure;
  /** The words after the figure that may name its thing. */
  named: Run;
  ownsName: boolean;
}

/** Gives each figure's context. Ask for the figures in their order. */
export function surroundings(
  passage: Passage,
  figures: Figure[],
): (figure: Figure, named: Run) => Context {
  const figureAt = new Map<number, Figure>();
  for (const figure of figures) {
    if (figure.tentative || figure.retracted) continue;
    for (let at = figure.first; at < figure.next; at++)
      figureAt.set(at, figure);
  }
  const { tokens, terms, stretches } = passage;
  const scene = { tokens, terms, stretches, figureAt };
  let last: Item | undefined;

  return (figure, named) => {
    const context = new Map<string, number>();
    // A run-on list keeps one order: "5 men saturday 3 men sunday".
    const listed =
      last?.figure.kind === figure.kind && last.named.next === figure.first
        ? last
        : undefined;
    const ownsName = listed?.ownsName ?? ownsItsName(scene, figure, named);
    const thing =
      named.next > named.first || !last || !sharesItsThing(figure, last)
        ? named
        : last.named;
    if (ownsName || named.first > figure.next) {
      for (let at = thing.first; at < thing.next; at++)
        raise(context, terms[at], WEIGHT.named);
    }
    if (figure.tentative) return context;
    if (named.next > named.first) last = { figure, named, ownsName };

    const place = LOCATES.at(tokens, named.next)?.next;
    const subject = TAKES.has(textAt(tokens, figure.first - 1))
      ? figure.first - 2
      : ownsName
        ? undefined
        : figure.first - 1;
    for (const at of [place, subject]) {
      if (at !== undefined && !figureAt.has(at))
        raise(context, terms[at], WEIGHT.attached);
    }
    spread(scene, context, figure, 1, ownsName ? 1 : WEIGHT.disputed);
    spread(scene, context, figure, -1, listed?.ownsName ? WEIGHT.disputed : 1);
    raise(context, roleOf(scene, figure), 1);
    return context;
  };
}

function raise(
  context: Map<string, number>,
  term: string | undefined,
  weight: number,
): void {
  if (term && weight > (context.get(term) ?? 0)) context.set(term, weight);
}

/** Walks away from a figure, taking in terms ever more faintly. */
function spread(
  { tokens, terms, figureAt }: Scene,
  context: Map<string, number>,
  figure: Figure,
  step: 1 | -1,
  startingWeight: number,
): void {
  const from = step > 0 ? figure.next : figure.first - 1;
  let weight = startingWeight;
  for (
    let at = from;
    Math.abs(at - from) < REACH && weight > WEIGHT.faint;
    at += step
  ) {
    const text = textAt(tokens, at);
    if (endsSentence(text)) return;
    const other = figureAt.get(at);
    if (other) {
      // In "12 ft of 1/2 pex" both quantities are about the pex.
      const joinedTo = figureAt.get(
        textAt(tokens, at - step) === 'of' ? at - 2 * step : at - step,
      );
      // A label or a size tells one thing from another as a word does.
      if (
        joinedTo === figure ||
        (NAMES.includes(other.kind) && other.kind !== figure.kind)
      ) {
        raise(
          context,
          `${other.kind === 'weekday' ? 'day' : '#'}${other.parts.map(part => part.value)}`,
          weight,
        );
      }
      if (!joinedTo && (other.kind !== 'label' || figure.kind === 'label'))
        weight *= WEIGHT.pastQuantity;
    } else if (PAUSES.has(text)) {
      weight *= WEIGHT.pastPause;
    } else if (terms[at]) {
      raise(context, terms[at], weight);
      weight *= WEIGHT.nextTerm;
    }
  }
}

/** In "walls 2 coats ceiling 1 coat" the ceiling is not what the 2 measures. */
function ownsItsName(
  { tokens, figureAt }: Scene,
  figure: Figure,
  named: Run,
): boolean {
  if (named.first > figure.next || EXTENTS.has(textAt(tokens, named.first)))
    return true;
  const [before, after] = [
    textAt(tokens, figure.first - 1),
    textAt(tokens, named.next),
  ];
  const runsOn =
    figureAt.has(named.next) ||
    (figureAt.has(named.next + 1) &&
      !PAUSES.has(after) &&
      !endsSentence(after));
  const counted =
    !figure.parts[0]?.unit &&
    isPlural(textAt(tokens, named.next - 1)) &&
    !isPlural(before);
  const labelled =
    (isContentWord(tokens, figure.first - 1) &&
      !figureAt.has(figure.first - 1)) ||
    before === after;
  return !runsOn || counted || !labelled;
}

/** In "4 outlets in the den and 2 in the hall" both numbers count outlets. */
function sharesItsThing(figure: Figure, last: Item): boolean {
  const [part, earlier] = [figure.parts[0], last.figure.parts[0]];
  if (!part || !earlier || figure.tentative || figure.kind !== last.figure.kind)
    return false;
  const ratio = part.value / earlier.value;
  return (
    ratio > 0.05 &&
    ratio < 20 &&
    figure.first - last.named.next < REACH &&
    (!part.unit || part.unit === earlier.unit)
  );
}

function roleOf(
  { tokens, figureAt }: Scene,
  { first }: Figure,
): Role | undefined {
  for (let at = first; at > first - ROLE_REACH && !figureAt.has(at - 1); at--) {
    const role = ROLES.before(tokens, at);
    if (role || isContentWord(tokens, at - 1)) return role?.tag;
  }
  return undefined;
}

export function withRole(context: Context, role: Role): Context {
  return new Map([...context].filter(([term]) => !term.startsWith('<'))).set(
    role,
    WEIGHT.named,
  );
}

export function affinity(one: Context, other: Context): number {
  let sum = 0;
  one.forEach((weight, term) => {
    sum += weight * (other.get(term) ?? 0);
  });
  return sum;
}
