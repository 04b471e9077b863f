import { figureOf, type Figure, type Reading } from './figure';
import { asTime } from './times';
import { hasAt, textAt, type Tokens } from './tokens';

/** The less likely things that the same words could mean. */
export function otherReadings(tokens: Tokens, figure: Figure): Reading[] {
  return [
    asTime(figure),
    asThousands(figure),
    asPair(tokens, figure),
    asPieces(figure),
    asGrouped(tokens, figure),
    asYear(tokens, figure),
  ]
    .filter(other => other !== null)
    .map(other => [other]);
}

/** "10k" is ten thousand, and "3000K" a colour of light. */
export function asThousands(figure: Figure): Figure | null {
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
function asPair(tokens: Tokens, { from, to }: Figure): Figure | null {
  if (to !== from + 3 || textAt(tokens, from + 1) !== '/') return null;
  const [month, day] = [from, from + 2].map(at => ({
    value: Number(textAt(tokens, at)),
    unit: null,
    from: at,
    to: at + 1,
  }));
  return month && day && month.value <= 31 && day.value <= 31
    ? figureOf('date', [month, day])
    : null;
}

/** 6' 8" is said "six eight". */
function asPieces(figure: Figure): Figure | null {
  if (!figure.parts.some(part => part.pieces)) return null;
  const parts = figure.parts.flatMap(
    part => part.pieces?.filter(piece => piece.value > 0) ?? part,
  );
  return parts.length > figure.parts.length ? { ...figure, parts } : null;
}

/** "1.200 mm" has a thousands separator in much of the world. */
function asGrouped(tokens: Tokens, figure: Figure): Figure | null {
  if (
    figure.parts.length > 1 ||
    !/^[1-9]\d{0,2}\.\d{3}$/.test(textAt(tokens, figure.from))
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
    textAt(tokens, year.from - 1) === '/' &&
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
    !hasAt(tokens, figure.from - 1, "' the in from since a early late")
  )
    return null;
  return {
    ...figure,
    parts: [{ ...part, value: part.value + (part.value < 20 ? 2000 : 1900) }],
  };
}
