import {
  pricedLine,
  totalRows,
  workTitle,
  type AmountRow,
  type PricedLine,
} from '../facts';
import { markup, paragraph, type Html } from './html';
import type { Sheet } from './sheet';

export function workDescription({ ticket, t }: Sheet): Html {
  const passages = (['scope', 'reason'] as const)
    .filter(field => ticket[field].trim())
    .map(
      field =>
        markup`<h3>${t(`fields.${field}`)}</h3>${paragraph(ticket[field])}`,
    );
  return markup`
    <section class="work">
      <h2 dir="auto">${workTitle(ticket)}</h2>
      ${passages}
    </section>`;
}

function lineRow(line: PricedLine): Html {
  return markup`
    <tr>
      <td>${paragraph(line.description)}</td>
      <td class="quantity">${line.quantity}</td>
      <td class="figure">${line.price}</td>
      <td class="figure">${line.amount}</td>
    </tr>`;
}

function lineTable(lines: PricedLine[], headings: string[]): Html | false {
  return (
    lines.length > 0 &&
    markup`
      <table class="lines">
        <thead><tr>${headings.map(text => markup`<th scope="col">${text}</th>`)}</tr></thead>
        <tbody>${lines.map(lineRow)}</tbody>
      </table>`
  );
}

function amountRow({ label, amount }: AmountRow): Html {
  return markup`<tr><th scope="row">${label}</th><td class="figure">${amount}</td></tr>`;
}

export function prices({ ticket, t }: Sheet): Html {
  const { currency } = ticket.business;
  const labor = ticket.laborLines.map(line => pricedLine(line, currency, t));
  const materials = ticket.materialLines.map(line =>
    pricedLine(line, currency, t),
  );
  const { steps, total } = totalRows(ticket, currency, t);
  const amount = t('documents.amount');
  return markup`
    ${lineTable(labor, [t('ticket.labor'), t('fields.hours'), t('fields.rate'), amount])}
    ${lineTable(materials, [t('ticket.materials'), t('fields.quantity'), t('fields.unitPrice'), amount])}
    <section class="totals">
      <table>${[...steps, total].map(amountRow)}</table>
      ${!ticket.noCharge && markup`<p class="figure small">${t('documents.amountsIn', { currency })}</p>`}
    </section>`;
}
