import { lineTotal, ticketTotals, type Priced } from '../../money/totals';
import { readHalves } from '../../quantities/numbers';
import { hasAt } from '../../quantities/tokens';
import type { Ticket } from '../../tickets/schema';
import { readPassage, spokenFigures } from '../passage';
import type { MoneyHint } from '../types';
import { decimal } from './decimal';
import { namedPrices } from './namedPrices';
import { scopeHours } from './scopeHours';

type Worded = Priced & Pick<Ticket, 'roughNote' | 'scope'>;

/** Where the lines disagree with the price in the note or the hours in the scope. */
export function checkMoney(ticket: Worded): MoneyHint[] {
  return [...priceHints(ticket), ...hoursHints(ticket)];
}

function priceHints(ticket: Worded): MoneyHint[] {
  const note = readPassage(ticket.roughNote);
  const amounts = amountsOn(ticket);
  const total = Number(ticketTotals(ticket).total);
  return namedPrices(note.tokens, spokenFigures(note))
    .filter(({ figure, basis }) => {
      const values = figure.parts.map(part => Number(decimal(part.value)));
      if (basis === 'cap') return total > Math.max(...values);
      const fits = (amount: number): boolean =>
        amount >= Math.min(...values) && amount <= Math.max(...values);
      // "Four fifty" is 450 or 4.50.
      const maybeCents =
        readHalves(note.tokens, figure.from) !== null ||
        hasAt(note.tokens, figure.to - 1, 'cent cents pence');
      return !amounts.some(
        amount =>
          fits(amount) || (maybeCents && fits(Math.round(amount * 100))),
      );
    })
    .map(({ span }) => ({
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
