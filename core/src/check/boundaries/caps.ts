import type { Figure } from '../../quantities/figure';
import { readNumber } from '../../quantities/numbers';
import {
  phraseList,
  phraseTable,
  type Phrases,
} from '../../quantities/phrases';
import { hasAt, textAt, type Run, type Tokens } from '../../quantities/tokens';
import { dimensionOf, readUnitName } from '../../quantities/units';
import { isContentWord } from '../../quantities/wordClasses';
import { isOneOf, wordSet } from '../../quantities/wordSet';

type Direction = 'most' | 'least';

export interface Cap extends Run {
  tag: Direction;
  /** A loose cap, like the "under" of "under 3 windows", counts only when it is reversed. */
  firm: boolean;
}

const NOT =
  'no|not|never|dont|wont|cant|cannot|doesnt|shouldnt|mustnt|nothing|without';
const FIRM_BEFORE = phraseTable<Direction>({
  most: `up to, upto|max|maximum|capped|capping|nte|≤, at most, at the most, as many|much as, only as high|deep|far as, only up to,
    cap|limit of|is|at|it, cap|capping|limit|maximum|max * *? at|to|of|is, limited|held|restricted to,
    ${NOT} *? *? *? more|longer|higher|deeper|bigger|larger|wider|taller|further|farther|greater|later|heavier|hotter than,
    ${NOT} *? *? *? exceed~, ${NOT} to? go~|be|run? over|past|above|beyond|after, keep|keeping|kept|stay~ *? *? *? under|below|within`,
  least: `at least, atleast|min|minimum|≥, minimum|min * *? of|is,
    ${NOT} *? *? *? less|fewer|lower|smaller|shorter|closer|earlier|sooner|thinner|narrower|shallower than,
    ${NOT} to? go~|be|drop|start~? under|below|before`,
});
const LOOSE_BEFORE = phraseTable<Direction>({
  most: `within|under|below|before|by|until|till|til|only|just|first|<|cap|limit, less|fewer than, as high|deep|far as, hold it? to, to a height|depth, stop+|stopping|ends *? at|after, keep *? to, ${NOT} *? *? *? over|past|above|beyond|after`,
  least: `over|above|after|beyond|past|exceeds|exceeding|>, more|longer|greater than, in excess of,
    ${NOT} *? *? *? until|till|til|within|under|below|before`,
});
const AFTER = phraseTable<Direction>({
  most: `max|maximum|tops|limit, at the? very? most|outside|latest, or less|fewer|under|below|lower|earlier|sooner|before, no more|longer|higher|deeper|later, is|thats the|my|our cap|limit|max|most|ceiling`,
  least:
    'min|minimum, at the? very? least|earliest, at a? minimum, or more|longer|over|above|better|higher|greater|later|after, no less',
});
const RAISES = phraseList(`
  bump~|bring~|brought|raise|upsize|size|step|build|built|back|turn|crank|move|moved|went|go|going|gone|goes|were|come+|came|pushes|jumps|jumped|spikes|adds|opened|open|top|hook|hooked|upgrade *? *? *? up to`);
const LINKS = wordSet(
  'a an the of at to is be it about around approximately roughly like maybe say total additional extra further another : for height depth length width distance',
);
const REACH = 5;

/** The limit put on a quantity: "up to 4 hours", "two hours tops", "at least 5 feet". */
export function capOn(tokens: Tokens, figure: Figure): Cap | null {
  const before = capBefore(tokens, figure, FIRM_BEFORE);
  const firm =
    before && !namesATarget(tokens, figure, before)
      ? before
      : capAfter(tokens, figure);
  const cap = firm ?? before ?? looseCap(tokens, figure);
  if (cap) return { ...cap, firm: cap === firm };
  return figure.corrects ? capOn(tokens, figure.corrects) : null;
}

/** "Go up to 200 amp" and "up to the second floor" say where to get to. */
function namesATarget(tokens: Tokens, figure: Figure, cap: Run): boolean {
  if (textAt(tokens, cap.from) !== 'up') return false;
  const height =
    isOneOf(figure.parts[0]?.unit, 'in mm mil') &&
    !isContentWord(tokens, figure.to) &&
    textAt(tokens, figure.to) !== 'of';
  const named =
    isOneOf(figure.kind, 'label ordinal') ||
    hasAt(tokens, figure.from - 1, 'the a an');
  return height || named || RAISES.before(tokens, cap.to) !== null;
}

function looseCap(tokens: Tokens, figure: Figure): Omit<Cap, 'firm'> | null {
  const before = capBefore(tokens, figure, LOOSE_BEFORE);
  // "By" limits a time, but not "by 100 watt bulbs".
  const ofTime = before && hasAt(tokens, before.from, 'by until till til');
  if (before && !(ofTime && dimensionOf(figure.parts[0]?.unit ?? null)))
    return before;
  const plus = [figure.from + 1, figure.to].find(
    at => textAt(tokens, at) === '+' && tokens[at]?.gap === 'none',
  );
  if (plus) return { tag: 'least', from: plus, to: plus + 1 };
  const only = [figure.to, figure.to + 1, figure.to + 2].find(
    at => textAt(tokens, at) === 'only',
  );
  return only ? { tag: 'most', from: only, to: only + 1 } : null;
}

function capBefore(
  tokens: Tokens,
  { from }: Figure,
  table: Phrases<Direction>,
): Omit<Cap, 'firm'> | null {
  for (let at = from; at > from - REACH; at--) {
    const cap = table.before(tokens, at);
    if (cap) return endsAnotherQuantity(tokens, cap) ? null : cap;
    if (!LINKS.has(textAt(tokens, at - 1))) break;
  }
  return null;
}

export function capAfter(
  tokens: Tokens,
  { to }: Figure,
): Omit<Cap, 'firm'> | null {
  for (let at = to; at < to + REACH && !readNumber(tokens, at); at++) {
    const cap = AFTER.at(tokens, at);
    if (cap) {
      const opensAnother =
        (hasAt(tokens, at - 1, 'for with and to') && cap.to === at + 1) ||
        hasAt(tokens, cap.to, 'of than') ||
        (readNumber(tokens, cap.to) && !endsAnotherQuantity(tokens, cap));
      return opensAnother ? null : cap;
    }
    if (tokens[at]?.kind !== 'word' && !/^[,(]$/.test(textAt(tokens, at)))
      break;
  }
  return null;
}

/** The "max" of "4 hrs max 2 guys", or the "min" of "20 min". */
function endsAnotherQuantity(tokens: Tokens, cap: Run): boolean {
  const before = cap.from - 1;
  return (
    (cap.to === cap.from + 1 || textAt(tokens, cap.to - 1) === 'most') &&
    AFTER.at(tokens, cap.from) !== null &&
    (readUnitName(tokens, before) ?? readNumber(tokens, before)) !== null
  );
}
