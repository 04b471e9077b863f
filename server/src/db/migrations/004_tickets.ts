import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table ticket_counters (
      user_id uuid primary key references users on delete cascade,
      last_change integer not null default 0,
      highest_number integer not null default 0,
      history uuid not null default gen_random_uuid()
    );

    create table tickets (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      change integer not null,
      number integer,
      deleted boolean not null,
      image_ids uuid[] not null,
      -- Not jsonb: a pull sends the stored text as it is.
      body json not null,
      bytes integer generated always as (octet_length(body::text)) stored,
      primary key (user_id, id)
    );
    create index on tickets (user_id, change);
    create index on tickets (user_id, number);

    create function protect_approval() returns trigger language plpgsql as $$
    declare
      was jsonb := old.body;
      becomes jsonb := new.body;
      approval text := coalesce(was #>> '{approval,id}', was ->> 'approvalId');
      voiding text[] := '{status,voidedAt}';
    begin
      if approval is null
        or becomes = was
        or (becomes ->> 'status' = 'deleted' and becomes ->> 'approvalId' = approval)
        or (was ->> 'status' = 'approved' and becomes ->> 'status' = 'voided'
            and becomes - voiding = was - voiding)
      then
        return new;
      end if;
      raise check_violation using message = 'An approved ticket can only be voided or deleted.';
    end $$;

    create trigger protect_approval before update on tickets
      for each row execute function protect_approval();

    create table photos (
      file uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      id uuid,
      content_type text,
      bytes integer,
      unused_since timestamptz,
      unique (user_id, id)
    );
  `.execute(db);
}
