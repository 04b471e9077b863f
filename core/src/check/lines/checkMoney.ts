import { lineTotal, ticketTotals, type Priced } from '../../money/totals';
import { readHalves } from '../../quantities/numbers';
import type { Ticket } from '../../tickets/schema';
import { capOn } from '../boundaries/caps';
import { readPassage, spokenFigures } from '../passage';
import type { MoneyHint } from '../types';
import { decimal } from './decimal';
import { laborIn } from './labor';
import { namedPrices } from './namedPrices';

type Worded = Priced & Pick<Ticket, 'roughNote' | 'scope'>;

// Twenty minutes goes on a line as 0.33 hours.
const ROUNDING = 0.006;

/** Where the lines disagree with the price in the note or the hours in the scope. */
export function checkMoney(ticket: Worded): MoneyHint[] {
  return [...priceHints(ticket), ...hoursHints(ticket)];
}

function priceHints(ticket: Worded): MoneyHint[] {
  const note = readPassage(ticket.roughNote);
  const amounts = amountsOn(ticket);
  return namedPrices(note.tokens, spokenFigures(note))
    .filter(({ figure }) => {
      const values = figure.parts.map(part => Number(decimal(part.value)));
      const fits = (amount: number): boolean =>
        amount >= Math.min(...values) && amount <= Math.max(...values);
      // "Four fifty" is 450 or 4.50.
      const maybeCents = readHalves(note.tokens, figure.first) !== null;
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
  const scope = readPassage(ticket.scope);
  const stated = laborIn(scope.tokens, spokenFigures(scope));
  if (ticket.noCharge || stated.length === 0) return [];
  let [least, most, named] = [0, 0, 0];
  for (const labor of stated) {
    const cap = capOn(scope.tokens, labor.figure)?.tag;
    least += cap === 'most' ? 0 : labor.people * labor.least - ROUNDING;
    most += cap === 'least' ? Infinity : labor.people * labor.most + ROUNDING;
    named += labor.people * labor.most;
  }
  const onLines = ticket.laborLines.reduce(
    (sum, line) => sum + Number(line.hours),
    0,
  );
  return onLines >= least && onLines <= most
    ? []
    : [
        {
          kind: 'hours',
          scopeHours: decimal(named),
          lineHours: decimal(onLines),
        },
      ];
}
