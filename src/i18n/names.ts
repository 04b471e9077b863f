import { formatDate, type Ticket } from '@sayslip/core';
import type { TFunction } from 'i18next';

/** "Change order #12", with its revision once it has more than one. */
export function ticketName(
  {
    type,
    number,
    revision,
    status,
  }: Pick<Ticket, 'type' | 'number' | 'revision' | 'status'>,
  t: TFunction,
): string {
  const key =
    revision > 1 || status === 'voided' ? 'ticket.revisedName' : 'ticket.name';
  return t(key, { type: t(`ticket.types.${type}`), number, revision });
}

/** "Today", "5 Jan" this year, and otherwise "5 Jan 2025". */
export function dayName(time: string, now: string, t: TFunction): string {
  const [day, today] = [formatDate(time), formatDate(now)];
  if (day === today) return t('list.today');
  return day.slice(-4) === today.slice(-4) ? day.slice(0, -5) : day;
}
