import { isAmount, ratioOf, type Figure } from '../../quantities/figure';
import { ahead, behind } from '../../quantities/phrases';
import { thingRun } from '../../quantities/things';
import {
  lengthOf,
  tokensIn,
  walk,
  type Run,
  type Step,
  type Token,
} from '../../quantities/tokens';
import {
  among,
  endsSentence,
  isContentWord,
  isPlural,
} from '../../quantities/wordClasses';

/** The terms around a quantity, each weighted by how closely it belongs to it. */
export type Context = Map<string, number>;

/** Whether a quantity is what was there or what takes its place. It counts as a term. */
export type Role = 'OLD' | 'NEW';

const ROLES: Record<Role, string> = {
  OLD: `existing|old|current|currently|original|originally|not|was|were|only|quoted|bid|planned|from
replace|replacing|swap|remove|specified|allowed|figured|shows|showed
instead|place|lieu of, rather than`,
  NEW: 'new|need~|want+|to|with|install|now|requires|required|should, call+ for',
};
const isTurn = among(
  ', . ; — - + & and plus but so then while because whereas both all',
);
const ROLE_REACH = 3;
const REACH = 14;
const FARTHEST_RATIO = 20;

const NAMED = 2;
const ATTACHED = 1.5;
const DISPUTED = 0.7;
const FADE_BY_TERM = 0.88;
const FADE_AT_A_TURN = 0.3;

/** The context of each figure, in their order. */
export const contextsOf = (figures: Figure[]): Context[] => {
  let last: Figure | undefined;
  let lastName: Run;
  let lastOwned: unknown;

  return figures.map((figure, index) => {
    const { from, to, unit, unsure } = figure;
    const context: Context = new Map();
    const named = nameOf(figure, figures[index + 1]);
    const like = last?.kind === figure.kind && last;
    // A run-on list keeps one order: "14 posts 19 panels 2 gates".
    const listed = like && lastName.to === from;
    const ownsName = listed ? lastOwned : ownsItsName(figure, named);
    // In "4 outlets in the den and 2 in the hall" both numbers count outlets.
    const sharesName =
      like &&
      !lengthOf(named) &&
      ratioOf(figure, like) < FARTHEST_RATIO &&
      (!unit || unit === like.unit);
    if (ownsName) {
      for (const { term } of tokensIn(sharesName ? lastName : named))
        raise(context, term, NAMED);
    }
    if (unsure) return context;

    const place = ahead(named.to, 'in|on|for|at|to the|a|an, in|on|for')?.to;
    const subject = behind(from, '* get+|need+|take+|:, WORD * is')?.from;
    for (const token of [place, subject ?? (!ownsName && from.prev)]) {
      if (token) raise(context, token.term, ATTACHED);
    }
    spread(context, figure, to, 'next', ownsName ? 1 : DISPUTED);
    spread(context, figure, from.prev, 'prev', 1);
    raise(context, roleBefore(figure.kind === 'label' ? from.prev : from), 1);
    if (lengthOf(named))
      [last, lastName, lastOwned] = [figure, named, ownsName];
    return context;
  });
};

/** The words that name a figure's thing. The "two" of "two 8 ft rods" counts the rods. */
export const nameOf = (figure: Figure, following?: Figure): Run =>
  thingRun(
    following?.from === figure.to &&
      !following.unsure &&
      isAmount(figure) &&
      !figure.unit
      ? following
      : figure,
  );

const raise = (context: Context, term = '', weight: number): void => {
  if (term && weight > (context.get(term) ?? 0)) context.set(term, weight);
};

/** Walks away from a figure, taking in terms ever more faintly. */
const spread = (
  context: Context,
  figure: Figure,
  origin: Token,
  step: Step,
  weight: number,
): void => {
  // In "12 ft of 1/2 pex" both quantities are about the pex.
  let joinedTo: Figure | undefined = figure;
  for (const token of walk(origin, step, REACH, endsSentence)) {
    const { figure: other, term } = token;
    if (other) {
      // A label or a size tells one thing from another as a word does.
      if (joinedTo === figure || other.kind !== figure.kind)
        raise(context, `${other.parts.map(part => part.value)}`, weight);
      if (!joinedTo && other.kind !== 'label') weight *= FADE_AT_A_TURN;
    } else if (isTurn(token)) {
      weight *= FADE_AT_A_TURN;
    } else if (term) {
      raise(context, term, weight);
      weight *= FADE_BY_TERM;
    }
    if (token.text !== 'of') joinedTo = other;
  }
};

/** In "walls 2 coats ceiling 1 coat" the ceiling is not what the 2 measures. */
const ownsItsName = (figure: Figure, { from, to }: Run): unknown => {
  const before = figure.from.prev;
  const runsOn = to.figure || (to.next.figure && !isTurn(to));
  const labelled = isContentWord(before) && !before.figure;
  return (
    from !== figure.to ||
    !runsOn ||
    !labelled ||
    ahead(from, 'wide|high|tall|deep|long|thick|apart') ||
    (isPlural(to.prev) && !isPlural(before))
  );
};

const roleBefore = (token: Token, reach = ROLE_REACH): Role | undefined => {
  const { prev } = token;
  if (reach && !prev.figure)
    return (
      behind(token, ROLES)?.tag ??
      roleBefore(prev, isContentWord(prev) ? 0 : reach - 1)
    );
};

export const withRole = (context: Context, role: Role): Context =>
  new Map(context).set('OLD', 0).set('NEW', 0).set(role, NAMED);
