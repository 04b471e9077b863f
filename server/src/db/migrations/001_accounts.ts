import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      auth_subject text not null,
      created_at timestamptz not null
    );

    create table profiles (
      user_id uuid primary key references users on delete cascade,
      profile jsonb not null,
      logo_id uuid generated always as ((profile ->> 'logoId')::uuid) stored
    );

    create table photo_removals (user_id uuid primary key);

    create table sign_in_codes (
      auth_subject text primary key,
      code_hash text not null,
      tries_left integer not null,
      expires_at timestamptz not null
    );

    create table budgets (
      name text not null,
      holder text not null,
      spent integer not null,
      resets_at timestamptz not null,
      primary key (holder, name)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      started_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table session_tokens (
      session_id uuid not null references sessions on delete cascade,
      generation integer not null,
      token_hash text not null unique,
      refresh_hash text not null unique,
      issued_at timestamptz not null,
      used boolean not null default false,
      primary key (session_id, generation)
    );
  `.execute(db);
}
