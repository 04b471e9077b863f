import type { Figure, Reading, Readings } from '../../quantities/figure';

/** Equal for equal values, whatever rounding the reading left. */
export const valueKey = (value: number): number => Math.round(value * 1000);

/** Picks, from the ways to read ambiguous words, the one that the other text bears out. */
export function chooserFor(
  otherTexts: Figure[][],
): (readings: Readings) => Reading {
  const values = new Set<number>();
  const dated = new Set<number>();
  for (const figures of otherTexts) {
    for (const figure of figures) {
      if (figure.tentative || figure.kind === 'weekday') continue;
      for (const part of figure.parts) {
        values.add(valueKey(part.value));
        if (isWhen(figure)) dated.add(valueKey(part.value));
      }
    }
  }
  // A less likely reading as a time or a date needs a time or a date to bear it out.
  return readings =>
    (readings.length > 1 &&
      readings.find((reading, index) =>
        reading.every(figure => {
          const known = index > 0 && isWhen(figure) ? dated : values;
          return (
            figure.tentative ||
            figure.parts.every(part => known.has(valueKey(part.value)))
          );
        }),
      )) ||
    readings[0];
}

const isWhen = ({ kind }: Figure): boolean =>
  kind === 'time' || kind === 'date';
