import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table draft_attempts (
      id uuid primary key,
      holders text[] not null,
      started_at timestamptz not null,
      lease_ends_at timestamptz,
      counted boolean not null default false
    );
    create index on draft_attempts using gin (holders) with (fastupdate = off);

    create table draft_replies (
      user_id uuid not null references users on delete cascade,
      idempotency_key text not null,
      request_hash text not null,
      attempt_id uuid not null,
      draft jsonb,
      created_at timestamptz not null,
      primary key (user_id, idempotency_key)
    );
  `.execute(db);
}
