import {
  figureOf,
  isWhole,
  partOf,
  type Figure,
  type Part,
  type Reading,
} from './figure';
import { ahead, behind } from './phrases';
import { asHours, onDial } from './times';

type Other = (figure: Figure) => Figure | false | undefined;

const withParts = (figure: Figure, parts: Part[]): Figure => ({
  ...figure,
  ...parts.at(-1),
  from: figure.from,
  to: figure.to,
  parts,
});

export const inThousands = (figure: Figure): Figure =>
  withParts(
    figure,
    figure.parts.map(part => ({
      ...part,
      value: part.value * 1000,
      unit: part.unit.replace('K', ''),
    })),
  );

/** "10k", and "1.200 mm" in much of the world. */
const asThousands: Other = figure =>
  (figure.unit === 'K' || /^[1-9]\d*\.\d{3}$/.test(figure.from.text)) &&
  inThousands(figure);

/** "Seven thirty", "0800", "2.30". */
const asTime: Other = figure => {
  const { parts } = figure;
  const times = parts.map(asHours);
  return (
    !figure.unit &&
    times.every(time => !!time) &&
    parts.some(part => !isWhole(part) || part.value > 99) && {
      ...withParts(
        figure,
        times.map(time => onDial(time)),
      ),
      kind: 'time',
    }
  );
};

/** "3/4" may be a date. */
const asDate: Other = figure => {
  const { from, to } = figure;
  return (
    ahead(from.next, '/ DIGITS')?.to === to &&
    figureOf('date', partOf(+from.text, from), partOf(+to.prev.text, to.prev))
  );
};

/** 6' 8" is said "six eight". */
const asPieces: Other = figure =>
  figure.parts.some(part => part.pieces?.[1]?.value) &&
  withParts(
    figure,
    figure.parts.flatMap(
      part => part.pieces?.filter(piece => piece.value) ?? part,
    ),
  );

/** "A '98", "the seventies", "built in sixty two", "3/14/27". */
const asYear: Other = figure => {
  const { value, unit, from, to, parts } = figure;
  return (
    !unit &&
    value < 100 &&
    (parts[2] || behind(from, "'|the|in|from|since|a|early|late")) &&
    withParts(figure, [
      ...parts.slice(0, -1),
      partOf(value + (value < 20 || parts[2] ? 2000 : 1900), from, to),
    ])
  );
};

/** The less likely things that the same words could mean. */
export const otherReadings = (figure: Figure): Reading[] =>
  [asTime, asThousands, asDate, asPieces, asYear]
    .map(read => read(figure))
    .filter(other => !!other)
    .map(other => [other]);
