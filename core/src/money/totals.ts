import Big from 'big.js';
import type { LaborLine, MaterialLine, Ticket } from '../tickets/schema';

export interface Totals {
  labor: string;
  materials: string;
  subtotal: string;
  tax: string;
  total: string;
}

export type Priced = Pick<
  Ticket,
  'laborLines' | 'materialLines' | 'taxPercent' | 'noCharge'
>;
type Line = LaborLine | MaterialLine;

const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

function exactLineTotal(line: Line): Big {
  const [count, price] =
    'hours' in line ? [line.hours, line.rate] : [line.quantity, line.unitPrice];
  return toCents(new Big(count || 0).times(price || 0));
}

function sum(lines: readonly Line[]): Big {
  return lines.reduce(
    (total, line) => total.plus(exactLineTotal(line)),
    new Big(0),
  );
}

export function lineTotal(line: Line): string {
  return exactLineTotal(line).toFixed(2);
}

/** A draft keeps its lines while "no charge" is ticked, but they cost nothing. */
export function ticketTotals(ticket: Priced): Totals {
  const labor = sum(ticket.noCharge ? [] : ticket.laborLines);
  const materials = sum(ticket.noCharge ? [] : ticket.materialLines);
  const subtotal = labor.plus(materials);
  const total = toCents(
    subtotal.times(new Big(ticket.taxPercent || 0).div(100).plus(1)),
  );
  return {
    labor: labor.toFixed(2),
    materials: materials.toFixed(2),
    subtotal: subtotal.toFixed(2),
    tax: total.minus(subtotal).toFixed(2),
    total: total.toFixed(2),
  };
}
