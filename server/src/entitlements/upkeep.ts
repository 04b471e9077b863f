import { sql } from 'kysely';
import { after, MINUTE } from '../time';
import type { Context } from './context';
import { reread } from './readings';
import type { SubscriptionRow } from './tables';

const READS_AT_ONCE = 4;
const CLAIM = 10 * MINUTE;

async function claimDueRows(
  { db, now }: Context,
  dueBy: Date,
): Promise<SubscriptionRow[]> {
  const { rows } = await sql<SubscriptionRow>`
    with due as materialized (
      select store, id from subscriptions
      where state <> 'ended' and check_at <= ${dueBy} and claimed_until <= ${dueBy}
      order by check_at
      limit ${READS_AT_ONCE}
      for update skip locked
    )
    update subscriptions set claimed_until = ${after(now(), CLAIM)}
    where (store, id) in (select store, id from due)
    returning *
  `.execute(db);
  return rows;
}

/** Re-reads what has fallen due, so that nothing waits for its user to open the app. */
export async function rereadDueRows(context: Context): Promise<void> {
  const startedAt = context.now();
  for (;;) {
    const rows = await claimDueRows(context, startedAt);
    if (rows.length === 0) return;
    await Promise.all(rows.map(row => reread(context, row)));
  }
}
