import type { Figure } from '../../quantities/figure';
import { readNumber } from '../../quantities/numbers';
import { ahead, behind, type Match } from '../../quantities/phrases';
import { runOf, walk, type Run } from '../../quantities/tokens';
import { readUnitName } from '../../quantities/units';
import { isOneOf } from '../../quantities/words';

type Direction = 'most' | 'least';

export interface Cap extends Match<Direction> {
  /** A loose cap, like the "under" of "under 3 windows", counts only when it is reversed. */
  firm?: boolean;
}

export const NOT =
  'no|not|never|dont|wont|cant|cannot|doesnt|shouldnt|mustnt|nothing|without';
const FIRM_BEFORE = {
  most: `upto|max|maximum|capped|capping|nte|≤
up to
only up to
at the? most
as many|much as
only as high|deep|far as
cap|limit|capping|maximum|max *?2 at|to|of|is|it
limited|held|restricted to
${NOT} *?3 more|longer|higher|deeper|bigger|larger|wider|taller|f*rther|greater|later|heavier|hotter than
${NOT} *?3 exceed~
${NOT} to? go~|be|run? over|past|above|beyond|after
keep~|kept|stay~ *?3 under|below|within`,
  least: `atleast|min|minimum|≥
at least
minimum|min * *? of|is
${NOT} *?3 less|fewer|lower|smaller|shorter|closer|earlier|sooner|thinner|narrower|shallower than
${NOT} to? go~|be|drop|start~? under|below|before`,
};
const LOOSE_BEFORE = {
  most: `within|under|below|before|by|until|till|til|only|just|first|<|cap|limit
less|fewer than
as high|deep|far as
hold|keep *? to
to a height|depth
stop+|stopping|ends *? at|after
${NOT} *?5 over|past|above|beyond|after`,
  least: `over|above|after|beyond|past|exceeds|exceeding|>
more|longer|greater than
in excess of
${NOT} *?5 until|till|til|within|under|below|before`,
};
const AFTER = {
  most: `max|maximum|tops|limit
at the? very? most|outside|latest
or less|fewer|under|below|lower|earlier|sooner|before
no more|longer|higher|deeper|later
is|thats the|my|our cap|limit|max|most|ceiling`,
  least: `min|minimum
at the|a? very? least|earliest|minimum
or more|longer|over|above|better|higher|greater|later|after
no less`,
};
const LOOSE_AFTER = { most: '*?2 only', least: '^+' };
const RAISES =
  'bump~|limb~|bring~|brought|raise|upsize|size|step|build|built|back|turn|crank|move~|went|go|going|gone|goes|were|come+|came|pushes|jump~|spikes|adds|open~|top|hook~|upgrade *?3 up to';
const LINKS = `
a|an|the|of|at|to|is|be|it|HEDGE|total|additional
extra|further|another|:|for|height|depth|length|width|distance`;
const REACH = 5;

/** The limit put on a quantity: "up to 4 hours", "two hours tops", "at least 5 feet". */
export const capOn = (figure: Figure): Cap | undefined => {
  const before = capBefore(figure, FIRM_BEFORE);
  const firm =
    before && !namesATarget(figure, before) ? before : capAfter(figure);
  return firm
    ? { ...firm, firm: true }
    : (before ??
        capBefore(figure, LOOSE_BEFORE) ??
        looseCapAfter(figure) ??
        (figure.slip && capOn(figure.slip)));
};

/** "Go up to 200 amp" and "up to the second floor" say where to get to. */
const namesATarget = ({ from, kind, unit }: Figure, cap: Run): unknown =>
  ahead(cap.from, 'up') &&
  (behind(from, 'the|a|an') ||
    kind === 'ordinal' ||
    unit === 'in' ||
    behind(cap.to, RAISES));

const looseCapAfter = (figure: Figure): Cap | undefined => {
  const after =
    ahead(figure.to, LOOSE_AFTER) ?? ahead(figure.from.next, LOOSE_AFTER);
  return after && { ...after, ...runOf(after.to.prev) };
};

const capBefore = (
  { from }: Figure,
  table: Record<Direction, string>,
): Cap | undefined => {
  for (const token of walk(from, 'prev', REACH)) {
    const cap = behind(token, table);
    if (cap) return endsAnotherQuantity(cap) ? undefined : cap;
    if (!behind(token, LINKS)) return;
  }
};

export const capAfter = ({ to }: Figure): Cap | undefined => {
  for (const token of walk(to, 'next', REACH)) {
    if (readNumber(token)) return;
    const cap = ahead(token, AFTER);
    if (cap) {
      const opensAnother =
        ahead(cap.to, 'of|than, for|with|and|to * _') ||
        (readNumber(cap.to) && !endsAnotherQuantity(cap));
      return opensAnother ? undefined : cap;
    }
    if (!token.word && !isOneOf(token.text, ', (')) return;
  }
};

/** The "max" of "4 hrs max 2 guys", or the "min" of "20 min". */
const endsAnotherQuantity = ({ from, to }: Run): unknown =>
  from.text !== 'or' &&
  ahead(from, AFTER)?.to === to &&
  (readUnitName(from.prev) ?? readNumber(from.prev));
