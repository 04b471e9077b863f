import { lineTotal, ticketTotals, type Priced } from '../../money/totals';
import { figuresIn } from '../../quantities';
import { readPieces } from '../../quantities/numbers';
import { behind } from '../../quantities/phrases';
import { withItsRate } from '../../quantities/prices';
import { tokenize } from '../../quantities/tokenize';
import { spanOf } from '../../quantities/tokens';
import type { Ticket } from '../../tickets/schema';
import { namedPrices } from '../namedPrices';
import type { MoneyHint } from '../types';
import { decimal } from './decimal';
import { basisOf } from './priceBasis';
import { scopeHours } from './scopeHours';

type Worded = Priced & Pick<Ticket, 'roughNote' | 'scope'>;

/** Where the lines disagree with the price in the note or the hours in the scope. */
export function checkMoney(ticket: Worded): MoneyHint[] {
  return [...priceHints(ticket), ...hoursHints(ticket)];
}

function priceHints(ticket: Worded): MoneyHint[] {
  const amounts = amountsOn(ticket);
  const total = Number(ticketTotals(ticket).total);
  return namedPrices(figuresIn(tokenize(ticket.roughNote)))
    .filter(figure => {
      const values = figure.parts.map(part => Number(decimal(part.value)));
      if (basisOf(figure) === 'cap') return total > Math.max(...values);
      const fits = (amount: number): boolean =>
        amount >= Math.min(...values) && amount <= Math.max(...values);
      // "Four fifty" is 450 or 4.50.
      const maybeCents =
        readPieces(figure.from) ?? behind(figure.to, 'cent+|pence');
      return !amounts.some(
        amount =>
          fits(amount) || (maybeCents && fits(Math.round(amount * 100))),
      );
    })
    .map(price => spanOf(withItsRate(price)))
    .map(span => ({
      kind: 'price',
      said: ticket.roughNote.slice(span.start, span.end),
    }));
}

function amountsOn(ticket: Priced): number[] {
  const { labor, materials, subtotal, total } = ticketTotals(ticket);
  const lines = ticket.noCharge
    ? []
    : [...ticket.laborLines, ...ticket.materialLines];
  const onLines = lines.flatMap(line => [
    'rate' in line ? line.rate : line.unitPrice,
    lineTotal(line),
  ]);
  return [labor, materials, subtotal, total, ...onLines].map(Number);
}

function hoursHints(ticket: Worded): MoneyHint[] {
  const stated = ticket.noCharge ? null : scopeHours(ticket.scope);
  const onLines = ticket.laborLines.reduce(
    (sum, line) => sum + Number(line.hours),
    0,
  );
  return !stated || (onLines >= stated.least && onLines <= stated.most)
    ? []
    : [
        {
          kind: 'hours',
          scopeHours: decimal(stated.named),
          lineHours: decimal(onLines),
        },
      ];
}
