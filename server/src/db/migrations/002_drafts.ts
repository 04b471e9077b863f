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

    -- In the database, so that the user's lock never waits on a busy server.
    create function reserve_draft(
      attempt uuid, account uuid, subscriptions text[], request_key text, request text,
      allowance integer, hourly_attempts integer, daily_attempts integer,
      month_start timestamptz, moment timestamptz, lease_end timestamptz,
      out outcome text, out used integer, out kept_draft jsonb, out retry_at timestamptz
    ) language plpgsql as $$
    declare
      ours text[];
      tally record;
      earlier record;
    begin
      select subscriptions || auth_subject into ours
      from users where id = account for no key update;
      if not found then
        outcome := 'noAccount';
        return;
      end if;

      -- Taken away, not just ignored, or a server with a slower clock could still count it.
      update draft_attempts set lease_ends_at = null
      where holders && ours and lease_ends_at <= moment;

      select request_hash, draft, lease_ends_at is not null as in_flight into earlier
      from draft_replies left join draft_attempts on id = attempt_id
      where user_id = account and idempotency_key = request_key;

      select
        count(*) filter (where counted) as counted,
        count(lease_ends_at) as reserved,
        count(*) filter (where started_at > moment - interval '1 hour') as in_hour,
        min(started_at) filter (where started_at > moment - interval '1 hour') as hour_began,
        count(*) filter (where started_at > moment - interval '24 hours') as in_day,
        min(started_at) filter (where started_at > moment - interval '24 hours') as day_began
      into tally
      from draft_attempts where holders && ours and started_at >= month_start;
      used := tally.counted;

      if earlier.draft is not null or earlier.in_flight then
        if earlier.request_hash <> request then
          outcome := 'keyReused';
        elsif earlier.in_flight then
          outcome := 'inFlight';
        else
          outcome := 'replayed';
          kept_draft := earlier.draft;
        end if;
      elsif used >= allowance then
        outcome := 'spent';
      elsif used + tally.reserved >= allowance then
        outcome := 'inFlight';
      elsif tally.in_day >= daily_attempts then
        outcome := 'rateLimited';
        retry_at := tally.day_began + interval '24 hours';
      elsif tally.in_hour >= hourly_attempts then
        outcome := 'rateLimited';
        retry_at := tally.hour_began + interval '1 hour';
      else
        outcome := 'reserved';
        -- A reservation lost in a crash charges nobody, so it need not wait for the disk.
        set local synchronous_commit = off;
        insert into draft_attempts (id, holders, started_at, lease_ends_at)
        values (attempt, ours, moment, lease_end);
        if request_key is not null then
          insert into draft_replies (user_id, idempotency_key, request_hash, attempt_id, created_at)
          values (account, request_key, request, attempt, moment)
          on conflict (user_id, idempotency_key) do update
          set request_hash = request, attempt_id = attempt, created_at = moment;
        end if;
      end if;
    end
    $$;
  `.execute(db);
}
