import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence store_reads;

    create table subscriptions (
      store text not null,
      id text not null,
      user_id uuid not null references users on delete cascade,
      keys text[] not null,
      state text not null,
      tier text not null default 'free',
      next_tier text not null default 'free',
      expires_at timestamptz,
      read_number bigint not null default 0,
      check_at timestamptz,
      claimed_until timestamptz not null default 'epoch',
      primary key (store, id)
    );
    create index on subscriptions (user_id);
    create index on subscriptions (check_at) where state <> 'ended';
  `.execute(db);
}
