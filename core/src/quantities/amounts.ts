import { readCardinal, type Cardinal } from './cardinals';
import { chain } from './chains';
import { isContactDetail } from './contactDetails';
import { figureOf, type Figure, type Reading, type Readings } from './figure';
import { isDoubtful, standsForANoun } from './lookalikes';
import { measure } from './measures';
import { readHalves, readNumber } from './numbers';
import { SMALL, TENS } from './numberWords';
import { asThousands, otherReadings } from './otherReadings';
import { thingOf } from './things';
import { hasAt, textAt, type Tokens } from './tokens';
import { isPlural } from './wordClasses';
import { wordSet } from './wordSet';

const LABELS = wordSet(`
  # number unit apartment apt flat suite ste room rm building bldg block lot plot zone level
  type code schedule sch class grade cat category phase stage model size circuit ckt bay space merv`);

/** A number with all that belongs to it, and the other ways that it could be meant. */
export function readAmounts(tokens: Tokens, from: number): Readings | null {
  const halves = readHalves(tokens, from);
  const number = halves ?? readNumber(tokens, from);
  if (!number) return null;
  const whole = build(tokens, from, withEcho(tokens, number));
  const split = readSplit(tokens, whole, number);
  const pitch = hasAt(tokens, whole.to, 'pitch slope');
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
    : [[whole], ...otherReadings(tokens, whole), ...(split ? [split] : [])];
}

function build(tokens: Tokens, from: number, number: Cardinal): Figure {
  const part = measure(tokens, from, number);
  const letter = tokens[number.to];
  const lettered = letter?.gap === 'none' && /^[a-rt-w]$/.test(letter.text);
  const figure = chain(tokens, part);
  if (isContactDetail(tokens, figure)) return { ...figure, tentative: true };
  if (figure.kind !== 'amount') return figure;
  if (lettered && (!part.unit || isLabelled(tokens, from))) {
    return figureOf('label', [
      { ...part, unit: part.unit ?? letter.text, to: number.to + 1 },
    ]);
  }
  if (!part.unit && isLabelled(tokens, from))
    return { ...figure, kind: 'label' };
  return isDoubtful(tokens, figure) ? { ...figure, tentative: true } : figure;
}

/** "Unit 12", "#10", "No. 3", "R-13", "FD30". */
function isLabelled(tokens: Tokens, from: number): boolean {
  const before = tokens[from - 1];
  if (!before || (before.text === 'flat' && textAt(tokens, from - 2) === 'a'))
    return false;
  const attached =
    before.kind === 'word' &&
    before.text !== 'x' &&
    tokens[from]?.gap !== 'space' &&
    tokens[from]?.kind === 'digits';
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
    textAt(tokens, number.to) === '(' && readNumber(tokens, number.to + 1);
  return echo && echo.value === number.value && textAt(tokens, echo.to) === ')'
    ? { value: number.value, to: echo.to + 1 }
    : number;
}

/** The same words as two numbers: "two twenty amp breakers", "2 1/2 inch valves". */
function readSplit(
  tokens: Tokens,
  whole: Figure,
  number: Cardinal,
): Reading | null {
  const { from } = whole;
  if (number.to === from + 1) return null;
  const word = textAt(tokens, from);
  const longest = readCardinal(tokens, from);
  const firstWord = TENS.get(word) ?? SMALL.get(word);
  const count =
    longest && longest.to < number.to
      ? longest
      : firstWord && { value: firstWord, to: from + 1 };
  const rest =
    count && (readHalves(tokens, count.to) ?? readNumber(tokens, count.to));
  if (!count || !rest) return null;
  // "One twenty amp breaker" may become "a 20-amp breaker".
  const tentative =
    count.value === 1 &&
    rest.value >= 10 &&
    ((namesASize(tokens, whole) && thingOf(tokens, whole).length > 0) ||
      (!hasAt(tokens, from - 1, 'a the') &&
        whole.parts[0]?.unit !== 'V' &&
        standsForANoun(tokens, from)));
  return [
    { ...figureOf('amount', [{ ...count, unit: null, from }]), tentative },
    build(tokens, count.to, rest),
  ];
}

function namesASize(tokens: Tokens, whole: Figure): boolean {
  const unit = whole.parts[0]?.unit;
  return (
    Boolean(unit) &&
    unit !== 'V' &&
    unit !== 'mm' &&
    unit !== 'mil' &&
    !isPlural(textAt(tokens, whole.to - 1))
  );
}
