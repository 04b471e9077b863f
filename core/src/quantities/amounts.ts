import { readCardinal, type Cardinal } from './cardinals';
import { chain } from './chains';
import { figureOf, type Figure, type Reading, type Readings } from './figure';
import { isContactDetail, isDoubtful } from './lookalikes';
import { measure } from './measures';
import { readHalves, readNumber } from './numbers';
import { SMALL, TENS } from './numberWords';
import { thingOf } from './things';
import { asTime } from './times';
import { textAt, type Tokens } from './tokens';
import { isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const LABELS = wordSet(`
  # number unit apartment apt flat suite ste room rm building bldg block lot plot zone level
  type code schedule sch class grade cat category phase stage model size circuit ckt bay merv`);

/** A number with all that belongs to it, and the other ways that it could be meant. */
export function readAmounts(tokens: Tokens, first: number): Readings | null {
  const halves = readHalves(tokens, first);
  const number = halves ?? readNumber(tokens, first);
  if (!number) return null;
  const whole = build(tokens, first, withEcho(tokens, number));
  const split = readSplit(tokens, whole, number);
  const others = [
    asTime(whole),
    asThousands(whole),
    asPair(tokens, whole),
    asPieces(whole),
    asGrouped(tokens, whole),
    asYear(tokens, whole),
  ].flatMap(other => (other ? [[other]] : []));
  const pitch = /^(pitch|slope)$/.test(textAt(tokens, whole.next));
  if (
    split &&
    halves &&
    (pitch ||
      (namesASize(tokens, whole) && thingOf(tokens, whole).some(isPlural)))
  )
    return [split, [whole]];
  const thousands =
    whole.parts[0] && whole.parts[0].value < 1000 && asThousands(whole);
  return thousands
    ? [[thousands], [whole]]
    : [[whole], ...others, ...(split ? [split] : [])];
}

function build(tokens: Tokens, first: number, number: Cardinal): Figure {
  const part = measure(tokens, first, number);
  const letter = tokens[number.next];
  const lettered = letter?.gap === 'none' && /^[a-rt-w]$/.test(letter.text);
  const figure = chain(tokens, part);
  if (isContactDetail(tokens, figure)) return { ...figure, tentative: true };
  if (figure.kind !== 'amount') return figure;
  if (lettered && (!part.unit || isLabelled(tokens, first))) {
    return figureOf('label', [
      { ...part, unit: part.unit ?? letter.text, next: number.next + 1 },
    ]);
  }
  if (!part.unit && isLabelled(tokens, first))
    return { ...figure, kind: 'label' };
  return isDoubtful(tokens, figure) ? { ...figure, tentative: true } : figure;
}

/** "Unit 12", "#10", "No. 3", "R-13", "FD30". */
function isLabelled(tokens: Tokens, first: number): boolean {
  const before = tokens[first - 1];
  if (!before || (before.text === 'flat' && textAt(tokens, first - 2) === 'a'))
    return false;
  const attached =
    before.kind === 'word' &&
    before.text !== 'x' &&
    tokens[first]?.gap !== 'space' &&
    tokens[first]?.kind === 'digits';
  return (
    attached ||
    LABELS.has(before.text) ||
    before.text === 'r' ||
    (before.text === 'no' && before.dotted)
  );
}

/** "Three (3)" says one number twice. */
function withEcho(tokens: Tokens, number: Cardinal): Cardinal {
  const echo =
    textAt(tokens, number.next) === '(' && readNumber(tokens, number.next + 1);
  return echo &&
    echo.value === number.value &&
    textAt(tokens, echo.next) === ')'
    ? { value: number.value, next: echo.next + 1 }
    : number;
}

/** The same words as two numbers: "two twenty amp breakers", "2 1/2 inch valves". */
function readSplit(
  tokens: Tokens,
  whole: Figure,
  number: Cardinal,
): Reading | null {
  const { first } = whole;
  if (number.next === first + 1) return null;
  const word = textAt(tokens, first);
  const longest = readCardinal(tokens, first);
  const firstWord = TENS.get(word) ?? SMALL.get(word);
  const count =
    longest && longest.next < number.next
      ? longest
      : firstWord && { value: firstWord, next: first + 1 };
  const rest =
    count && (readHalves(tokens, count.next) ?? readNumber(tokens, count.next));
  if (!count || !rest) return null;
  // "One twenty amp breaker" may become "a 20-amp breaker".
  const tentative =
    count.value === 1 &&
    rest.value >= 10 &&
    ((namesASize(tokens, whole) && thingOf(tokens, whole).length > 0) ||
      /^(new|old|other|another|that|this|each)$/.test(
        textAt(tokens, first - 1),
      ));
  return [
    { ...figureOf('amount', [{ ...count, unit: null, first }]), tentative },
    build(tokens, count.next, rest),
  ];
}

function namesASize(tokens: Tokens, whole: Figure): boolean {
  const unit = whole.parts[0]?.unit;
  return (
    Boolean(unit) &&
    unit !== 'V' &&
    unit !== 'mm' &&
    unit !== 'mil' &&
    !isPlural(textAt(tokens, whole.next - 1))
  );
}

/** "10k" is ten thousand, and "3000K" a colour of light. */
function asThousands(figure: Figure): Figure | null {
  if (figure.parts.at(-1)?.unit !== 'K') return null;
  return {
    ...figure,
    parts: figure.parts.map(part => ({
      ...part,
      value: part.value * 1000,
      unit: null,
    })),
  };
}

/** "3/4" may be a date. */
function asPair(tokens: Tokens, { first, next }: Figure): Figure | null {
  if (next !== first + 3 || textAt(tokens, first + 1) !== '/') return null;
  const [month, day] = [first, first + 2].map(at => ({
    value: Number(textAt(tokens, at)),
    unit: null,
    first: at,
    next: at + 1,
  }));
  return month && day && month.value <= 31 && day.value <= 31
    ? figureOf('date', [month, day])
    : null;
}

/** 6' 8" is said "six eight". */
function asPieces(figure: Figure): Figure | null {
  const parts = figure.parts.flatMap(
    part => part.pieces?.filter(piece => piece.value > 0) ?? part,
  );
  return parts.length > figure.parts.length ? { ...figure, parts } : null;
}

/** "1.200 mm" has a thousands separator in much of the world. */
function asGrouped(tokens: Tokens, figure: Figure): Figure | null {
  if (
    figure.parts.length > 1 ||
    !/^[1-9]\d{0,2}\.\d{3}$/.test(textAt(tokens, figure.first))
  )
    return null;
  return {
    ...figure,
    parts: figure.parts.map(part => ({ ...part, value: part.value * 1000 })),
  };
}

/** "A '98", "the seventies", "built in sixty two". */
function asYear(tokens: Tokens, figure: Figure): Figure | null {
  const [part, second, year] = figure.parts;
  if (
    part &&
    second &&
    year &&
    textAt(tokens, year.first - 1) === '/' &&
    year.value < 100
  ) {
    return {
      ...figure,
      parts: [part, second, { ...year, value: year.value + 2000 }],
    };
  }
  if (
    !part ||
    second ||
    part.unit ||
    part.value >= 100 ||
    !/^('|the|in|from|since|a|early|late)$/.test(
      textAt(tokens, figure.first - 1),
    )
  )
    return null;
  return {
    ...figure,
    parts: [{ ...part, value: part.value + (part.value < 20 ? 2000 : 1900) }],
  };
}
