/** A number as a ticket stores it: at most 2 decimals, and no trailing zeros. */
export function decimal(value: number): string {
  return String(Math.round(value * 100) / 100);
}
