import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { rateLimited } from '../http/errors';
import { after } from '../time';

export interface Budget {
  name: string;
  limit: number;
  windowMs: number;
  refusal: string;
}

/** Takes one from each budget, or throws a 429. In a transaction, a refusal takes from none. */
export async function spend(
  db: Database,
  holder: string,
  budgets: Budget[],
  now: Date,
): Promise<void> {
  for (const { name, limit, windowMs, refusal } of budgets) {
    const lapsed = sql`budgets.resets_at <= ${now}`;
    const { spent, resets_at } = await db
      .insertInto('budgets')
      .values({ name, holder, spent: 1, resets_at: after(now, windowMs) })
      .onConflict(conflict =>
        conflict.columns(['holder', 'name']).doUpdateSet({
          spent: sql`case when ${lapsed} then 1 else budgets.spent + 1 end`,
          resets_at: sql`case when ${lapsed} then excluded.resets_at else budgets.resets_at end`,
        }),
      )
      .returning(['spent', 'resets_at'])
      .executeTakeFirstOrThrow();
    if (spent > limit) throw rateLimited(refusal, now, resets_at);
  }
}

export async function refund(
  db: Database,
  holder: string,
  budgets: Budget[],
): Promise<void> {
  for (const { name } of budgets) {
    await db
      .updateTable('budgets')
      .set({ spent: sql`greatest(spent - 1, 0)` })
      .where('holder', '=', holder)
      .where('name', '=', name)
      .execute();
  }
}
