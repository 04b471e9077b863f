import type { Cardinal } from './cardinals';
import { figureOf, type Figure, type Part } from './figure';
import { measure } from './measures';
import { readHalves, readNumber, readOrdinal } from './numbers';
import { SOUNDALIKES } from './numberWords';
import { readTime } from './times';
import { textAt, type Tokens } from './tokens';
import { dimensionOf } from './units';
import { isOneOf, wordSet } from './wordSet';

const RANGE_WORDS = wordSet('to through thru or till til until -');
const MOST_SIDES = 4;

/** Extends a measure into a size ("2x4", "12/2") or a range ("3 to 4 days"). */
export function chain(tokens: Tokens, head: Part): Figure {
  const sides: [Part, ...Part[]] = [head];
  for (
    let last = head;
    sides.length < MOST_SIDES && joinsSides(tokens, last);
  ) {
    const side = readPart(
      tokens,
      last.to + 1,
      readSpokenSide(tokens, last.to + 1),
    );
    if (
      !side ||
      (!last.unit && textAt(tokens, last.to) === 'x' && isCounted(side))
    )
      break;
    sides.push(side);
    last = side;
  }
  if (sides.length > 1) return shareUnit(figureOf('size', sides));

  const conductors = readConductors(tokens, head);
  if (conductors) return figureOf('size', [head, conductors]);
  const top = joinsRange(tokens, head) && readPart(tokens, head.to + 1, null);
  return top && (!head.unit || head.unit === top.unit)
    ? shareUnit(figureOf('range', [scaledLike(tokens, head, top), top]))
    : figureOf('amount', [head]);
}

function joinsSides(tokens: Tokens, last: Part): boolean {
  // "3 hrs x 2 techs" is no size.
  if (dimensionOf(last.unit) === 'duration') return false;
  const word = textAt(tokens, last.to);
  return (
    word === 'x' ||
    word === 'by' ||
    ((word === '/' || word === '*' || word === ':') &&
      tokens[last.to + 1]?.gap === 'none')
  );
}

function joinsRange(tokens: Tokens, head: Part): boolean {
  const word = textAt(tokens, head.to);
  if (word === 'and') return textAt(tokens, head.from - 1) === 'between';
  if (word === '-' && tokens[head.to]?.gap === 'space') {
    return head.value < Number(textAt(tokens, head.to + 1));
  }
  return RANGE_WORDS.has(word);
}

function readPart(
  tokens: Tokens,
  at: number,
  fallback: Cardinal | null,
): Part | null {
  if (readOrdinal(tokens, at) || readTime(tokens, at)) return null;
  const number = readHalves(tokens, at) ?? readNumber(tokens, at) ?? fallback;
  return number && measure(tokens, at, number);
}

function readSpokenSide(tokens: Tokens, at: number): Cardinal | null {
  const word = textAt(tokens, at);
  const value = SOUNDALIKES.get(word);
  return value && textAt(tokens, at - 1) === 'by'
    ? { value, to: at + 1 }
    : null;
}

/** The second half of a cable's name: "twelve two", "14-3", "four aught". */
function readConductors(tokens: Tokens, gauge: Part): Part | null {
  if (
    /^[ao]ught$/.test(textAt(tokens, gauge.to)) &&
    textAt(tokens, gauge.to + 1) !== 'to'
  )
    return { value: 0, unit: null, from: gauge.to, to: gauge.to + 1 };
  if (gauge.unit || ![6, 8, 10, 12, 14, 16, 18].includes(gauge.value))
    return null;
  const at = textAt(tokens, gauge.to) === '-' ? gauge.to + 1 : gauge.to;
  const part = readPart(tokens, at, null);
  const sameStyle = tokens[at]?.kind === tokens[gauge.from]?.kind;
  return part &&
    sameStyle &&
    !part.unit &&
    [2, 3, 4, 5].includes(part.value) &&
    !joinsSides(tokens, part)
    ? part
    : null;
}

function shareUnit(figure: Figure): Figure {
  const unit = figure.parts.at(-1)?.unit;
  if (!unit) return figure;
  const parts = figure.parts.map(part =>
    part.unit ? part : { ...part, unit, borrowedUnit: true },
  );
  return { ...figure, parts };
}

/** "Seven to eight hundred" starts at 700. */
function scaledLike(tokens: Tokens, bottom: Part, top: Part): Part {
  const words = tokens.slice(top.from, top.to).map(token => token.text);
  const scale = words.includes('thousand')
    ? 1000
    : words.includes('hundred')
      ? 100
      : 1;
  return bottom.value * scale < top.value
    ? { ...bottom, value: bottom.value * scale }
    : bottom;
}

/** The 4 of "4 x 20A" or "4 x 25kg" is a count. */
const isCounted = ({ unit }: Part): boolean =>
  isOneOf(dimensionOf(unit), 'rating weight volume pack');
