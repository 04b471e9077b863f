import type { Figure, QuantityKind } from '../../quantities/figure';
import { phraseList, phraseTable } from '../../quantities/phrases';
import { thingRun } from '../../quantities/things';
import { textAt, type Run, type Tokens } from '../../quantities/tokens';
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
    'new|need~|want+|to|with|install|now|requires|required|should, call+ for',
});
const LOCATES = phraseList('in|on|for|at|to the|a|an, in|on|for');
const TAKES = wordSet('get+ need+ take+ :');
const PAUSES = wordSet(
  ', and plus but so then + & — - while because whereas both all',
);
const EXTENTS = wordSet('wide high tall deep long thick apart');
const NAMES: QuantityKind[] = ['label', 'ordinal'];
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

interface Scene extends Pick<Passage, 'tokens' | 'terms'> {
  figureAt: ReadonlyMap<number, Figure>;
}

interface Item {
  figure: Figure;
  /** The words after the figure that may name its thing. */
  named: Run;
  ownsName: boolean;
}

/** The context of each figure, in their order. */
export function contextsOf(
  { tokens, terms }: Passage,
  figures: Figure[],
): Context[] {
  const figureAt = new Map<number, Figure>();
  for (const figure of figures) {
    if (figure.tentative || figure.retracted || figure.kind === 'weekday')
      continue;
    for (let at = figure.from; at < figure.to; at++) figureAt.set(at, figure);
  }
  const scene = { tokens, terms, figureAt };
  let last: Item | undefined;

  return figures.map((figure, index) => {
    const context = new Map<string, number>();
    const named = nameOf(tokens, figure, figures[index + 1]);
    // A run-on list keeps one order: "14 posts 19 panels 2 gates".
    const listed =
      last?.figure.kind === figure.kind && last.named.to === figure.from
        ? last
        : undefined;
    const ownsName = listed?.ownsName ?? ownsItsName(scene, figure, named);
    const thing =
      named.to > named.from || !last || !sharesItsThing(figure, last)
        ? named
        : last.named;
    if (ownsName || named.from > figure.to) {
      for (let at = thing.from; at < thing.to; at++)
        raise(context, terms[at], WEIGHT.named);
    }
    if (figure.tentative) return context;
    if (named.to > named.from) last = { figure, named, ownsName };

    const place = LOCATES.at(tokens, named.to)?.to;
    const subject = TAKES.has(textAt(tokens, figure.from - 1))
      ? figure.from - 2
      : ownsName
        ? undefined
        : figure.from - 1;
    for (const at of [place, subject]) {
      if (at !== undefined && !figureAt.has(at))
        raise(context, terms[at], WEIGHT.attached);
    }
    spread(scene, context, figure, 1, ownsName ? 1 : WEIGHT.disputed);
    spread(scene, context, figure, -1, listed?.ownsName ? WEIGHT.disputed : 1);
    raise(context, roleOf(scene, figure), 1);
    return context;
  });
}

/** The words that name a figure's thing. The "two" of "two 8 ft rods" counts the rods. */
export function nameOf(
  tokens: Tokens,
  figure: Figure,
  following?: Figure,
): Run {
  const sized =
    figure.kind === 'amount' &&
    !figure.parts[0]?.unit &&
    following?.from === figure.to &&
    !following.tentative;
  return thingRun(tokens, sized ? following : figure);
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
  const origin = step > 0 ? figure.to : figure.from - 1;
  let weight = startingWeight;
  for (
    let at = origin;
    Math.abs(at - origin) < REACH && weight > WEIGHT.faint;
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
        raise(context, `#${other.parts.map(part => part.value)}`, weight);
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
  if (named.from > figure.to || EXTENTS.has(textAt(tokens, named.from)))
    return true;
  const [before, after] = [
    textAt(tokens, figure.from - 1),
    textAt(tokens, named.to),
  ];
  const runsOn =
    figureAt.has(named.to) ||
    (figureAt.has(named.to + 1) && !PAUSES.has(after) && !endsSentence(after));
  const counted =
    !figure.parts[0]?.unit &&
    isPlural(textAt(tokens, named.to - 1)) &&
    !isPlural(before);
  const labelled =
    (isContentWord(tokens, figure.from - 1) &&
      !figureAt.has(figure.from - 1)) ||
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
    figure.from - last.named.to < REACH &&
    (!part.unit || part.unit === earlier.unit)
  );
}

function roleOf({ tokens, figureAt }: Scene, figure: Figure): Role | undefined {
  const from = figure.kind === 'label' ? figure.from - 1 : figure.from;
  for (let at = from; at > from - ROLE_REACH && !figureAt.has(at - 1); at--) {
    const role = ROLES.before(tokens, at);
    if (role || isContentWord(tokens, at - 1)) return role?.tag;
  }
  return undefined;
}

export const withRole = (context: Context, role: Role): Context =>
  new Map([...context].filter(([term]) => !term.startsWith('<'))).set(
    role,
    WEIGHT.named,
  );
