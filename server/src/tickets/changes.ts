import type { TicketChanges } from '@sayslip/core';
import type { Pool } from 'pg';

const PAGE_ROWS = 200;
/** Small enough to arrive on a weak signal. The ticket that passes it ends the page. */
const PAGE_BYTES = 256 * 1024;

interface Row {
  lastChange: number;
  highestNumber: number;
  history: string;
  /** Null in the one row of a page without changes. */
  id: string | null;
  change: number | null;
  json: string | null;
}

/** One page of `TicketChanges`, as JSON. Tickets go from the database to the reply without being parsed. */
export async function changesSince(
  pool: Pool,
  userId: string,
  since: number,
): Promise<string> {
  const { rows } = await pool.query<Row>({
    name: 'ticket changes',
    // The subselects hide their values, so PostgreSQL keeps one plan that walks the index.
    // Planning each call would take longer than running it.
    text: `
      select last_change as "lastChange", highest_number as "highestNumber", history,
        id, change, case when not deleted then body::text end as json
      from ticket_counters counter left join lateral (
        select id, change, deleted, body,
          sum(bytes) over (order by change) - bytes as bytes_before
        from tickets
        where user_id = counter.user_id and change > (select $2::bigint)
        order by change
        limit (select ${PAGE_ROWS})
      ) page on bytes_before < ${PAGE_BYTES}
      where user_id = $1
      order by change`,
    values: [userId, since],
  });
  const {
    lastChange = 0,
    highestNumber = 0,
    history = null,
    change,
  } = rows.at(-1) ?? {};
  const cursor = change ?? lastChange;
  const rest: Omit<TicketChanges, 'tickets'> = {
    deleted: rows.flatMap(({ id, json }) => (id && !json ? id : [])),
    cursor,
    more: cursor < lastChange,
    highestNumber,
    history,
  };
  const tickets = rows.flatMap(({ json }) => json ?? []);
  return `{"tickets":[${tickets.join()}],${JSON.stringify(rest).slice(1)}`;
}
