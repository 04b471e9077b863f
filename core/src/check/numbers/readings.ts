import type { Figure, Part, Reading, Readings } from '../../quantities/figure';

/** Equal for equal values, whatever rounding the reading left. */
export function valueKey(value: number): number {
  return Math.round(value * 1000);
}

/** Picks, from the ways to read ambiguous words, the one that the other text bears out. */
export function chooserFor(
  otherText: Figure[],
): (readings: Readings) => Reading {
  const values = new Set<number>();
  const dated = new Set<number>();
  for (const figure of otherText) {
    if (figure.tentative || figure.kind === 'weekday') continue;
    for (const part of figure.parts) {
      values.add(valueKey(part.value));
      if (isWhen(figure)) dated.add(valueKey(part.value));
    }
  }
  const borneOut = (reading: Reading, index: number): boolean =>
    reading.every(
      figure =>
        figure.tentative ||
        figure.parts.every((part: Part) =>
          (index > 0 && isWhen(figure) ? dated : values).has(
            valueKey(part.value),
          ),
        ),
    );
  return readings =>
    (readings.length > 1 && readings.find(borneOut)) || readings[0];
}

function isWhen({ kind }: Figure): boolean {
  return kind === 'time' || kind === 'date';
}
