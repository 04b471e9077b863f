SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.protect_approval() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.reserve_draft(attempt uuid, account uuid, subscriptions text[], request_key text, request text, allowance integer, hourly_attempts integer, daily_attempts integer, month_start timestamp with time zone, moment timestamp with time zone, lease_end timestamp with time zone, OUT outcome text, OUT used integer, OUT kept_draft jsonb, OUT retry_at timestamp with time zone) RETURNS record
    LANGUAGE plpgsql
    AS $$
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
CREATE TABLE public.budgets (
    name text NOT NULL,
    holder text NOT NULL,
    spent integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.draft_attempts (
    id uuid NOT NULL,
    holders text[] NOT NULL,
    started_at timestamp with time zone NOT NULL,
    lease_ends_at timestamp with time zone,
    counted boolean DEFAULT false NOT NULL
);
CREATE TABLE public.draft_replies (
    user_id uuid NOT NULL,
    idempotency_key text NOT NULL,
    request_hash text NOT NULL,
    attempt_id uuid NOT NULL,
    draft jsonb,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.photo_removals (
    user_id uuid NOT NULL
);
CREATE TABLE public.photos (
    file uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    id uuid,
    content_type text,
    bytes integer,
    unused_since timestamp with time zone
);
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    profile jsonb NOT NULL,
    logo_id uuid GENERATED ALWAYS AS (((profile ->> 'logoId'::text))::uuid) STORED
);
CREATE TABLE public.session_tokens (
    session_id uuid NOT NULL,
    generation integer NOT NULL,
    token_hash text NOT NULL,
    refresh_hash text NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    used boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    started_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    auth_subject text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE SEQUENCE public.store_reads
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.subscriptions (
    store text NOT NULL,
    id text NOT NULL,
    user_id uuid NOT NULL,
    keys text[] NOT NULL,
    state text NOT NULL,
    tier text DEFAULT 'free'::text NOT NULL,
    next_tier text DEFAULT 'free'::text NOT NULL,
    expires_at timestamp with time zone,
    read_number bigint DEFAULT 0 NOT NULL,
    check_at timestamp with time zone,
    claimed_until timestamp with time zone DEFAULT '1970-01-01 00:00:00+00'::timestamp with time zone NOT NULL
);
CREATE TABLE public.ticket_counters (
    user_id uuid NOT NULL,
    last_change integer DEFAULT 0 NOT NULL,
    highest_number integer DEFAULT 0 NOT NULL,
    history uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.tickets (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    change integer NOT NULL,
    number integer,
    deleted boolean NOT NULL,
    image_ids uuid[] NOT NULL,
    body json NOT NULL,
    bytes integer GENERATED ALWAYS AS (octet_length((body)::text)) STORED
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    auth_subject text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
INSERT INTO public.budgets VALUES ('receipts', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 1, '2027-01-07 23:00:33.381+00');
INSERT INTO public.draft_attempts VALUES ('348baba1-1f8c-4a97-83a0-a93573e5e956', '{AI1lCUWzxFbXGupMuWpOhwF9sHAAcOzV4sf6gl4s2U4,RugzmO92pniZoX-IyjFhrtQsQt-qT-sSwEDtbFXQogc}', '2027-01-07 22:59:33.399+00', NULL, true);
INSERT INTO public.draft_replies VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 'fa216983-0631-4d35-864a-52fdb3acbac0', 'd93fa51087ba338e4317e0d39dbeee3453f8138d53869895856b7c17ef120578', '348baba1-1f8c-4a97-83a0-a93573e5e956', '{"scope": "Move three outlets higher. 2 hours of labor.", "title": "Move outlets", "reason": "", "approvalWording": "I approve the extra work described above."}', '2027-01-07 22:59:33.399+00');
INSERT INTO public.kysely_migration VALUES ('001_accounts', '2027-01-07T22:59:33.000Z');
INSERT INTO public.kysely_migration VALUES ('002_drafts', '2027-01-07T22:59:33.009Z');
INSERT INTO public.kysely_migration VALUES ('003_entitlements', '2027-01-07T22:59:33.017Z');
INSERT INTO public.kysely_migration VALUES ('004_tickets', '2027-01-07T22:59:33.035Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.photos VALUES ('fd2829b4-b018-40e3-8ddb-5474115d8e30', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '229e90aa-971b-4102-80d8-fde278c00bf2', 'image/png', 103, '2027-01-07 22:59:33.524+00');
INSERT INTO public.photos VALUES ('fd44c56e-9c45-4de7-8dc9-773756c962ec', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 'a9c5435c-fe5f-4e87-b506-bc0eea3d5dc8', 'image/png', 103, '2027-01-07 22:59:33.536+00');
INSERT INTO public.photos VALUES ('197b1019-2d06-4da4-b8a5-e5187cebe0bb', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '1b459db3-ca76-4fc7-a0bd-ba4f0de48af6', 'image/png', 103, '2027-01-07 22:59:33.543+00');
INSERT INTO public.profiles VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '{"phone": "", "logoId": "229e90aa-971b-4102-80d8-fde278c00bf2", "address": "", "currency": "USD", "updatedAt": "2027-01-07T22:59:33.337Z", "taxPercent": "", "defaultRate": "", "businessName": "Birch Electric", "licenseNumber": ""}', DEFAULT);
INSERT INTO public.session_tokens VALUES ('f8ed12d4-cd34-48c4-afb1-bf05c4e566b7', 0, '7qdx9X0X7CCxUz1SvmINVkPE1h0f_kp-Thn6p_LHOrg', 'yIdcBpxsVGwSr1dIkGy19nmTAewaXEhIMcohP7nEJs4', '2027-01-07 22:59:33.273+00', true);
INSERT INTO public.sessions VALUES ('f8ed12d4-cd34-48c4-afb1-bf05c4e566b7', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '2027-01-07 22:59:33.268+00', '2027-04-07 22:59:33.268+00');
INSERT INTO public.subscriptions VALUES ('apple', 'subscription-1', 'f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '{nw52rw-d3QsS0-ZV9SrDQiDWEz_-FiLEzqPqdFA8Exc}', 'live', 't25', 't25', '2027-02-06 22:59:32.868+00', 1, '2027-01-08 22:59:33.389+00', '1970-01-01 00:00:00+00');
INSERT INTO public.ticket_counters VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 7, 5, '928e3b4f-0ff5-4a37-a545-3b37302e75db');
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '042b4cb6-cda4-487e-b21e-800667bb7905', 1, 2, false, '{}', '{"id":"042b4cb6-cda4-487e-b21e-800667bb7905","number":2,"revision":1,"reference":"042B-4CB6","type":"changeOrder","status":"approved","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"95b23b42-f631-48bf-a8ca-5b23b7e462a1","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"fb48354e-e725-456e-8208-583746ae2852","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[],"removedPhotoIds":[],"approval":{"id":"e5c47154-60f5-48a9-a211-c8b4f819bfa4","method":"verbal","approverName":"Dana R.","approvedAt":"2025-03-14T14:42:00.000Z","utcOffsetMinutes":-300,"recordedAt":"2025-03-14T14:42:00.000Z","signatureSvg":null,"channel":null,"note":"","approvalLine":"Approved verbally by Dana R., 14 Mar 2025 9:42"},"business":{"businessName":"Birch Electric","phone":"","address":"","licenseNumber":"","logoId":null,"currency":"USD"},"copyOf":null,"createdAt":"2027-01-07T22:59:33.334Z","updatedAt":"2027-01-07T22:59:33.335Z","voidedAt":null}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '0675bc52-fecb-47e8-8e8d-4e9ebaaf75da', 2, 1, false, '{a9c5435c-fe5f-4e87-b506-bc0eea3d5dc8,229e90aa-971b-4102-80d8-fde278c00bf2}', '{"id":"0675bc52-fecb-47e8-8e8d-4e9ebaaf75da","number":1,"revision":1,"reference":"0675-BC52","type":"changeOrder","status":"voided","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"3681f99d-a701-4799-806a-cb04c7e9f166","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"c505e577-2fc4-48ce-8b0d-a22dec6b5bd7","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[{"id":"a9c5435c-fe5f-4e87-b506-bc0eea3d5dc8","kind":"evidence","caption":"","takenAt":"2027-01-07T22:59:33.338Z"}],"removedPhotoIds":[],"approval":{"id":"0121e216-e61a-473a-95f8-efe7e288c499","method":"signature","approverName":"Dana R.","approvedAt":"2027-01-07T22:59:33.338Z","utcOffsetMinutes":0,"recordedAt":"2027-01-07T22:59:33.338Z","signatureSvg":"<svg xmlns=\"http://www.w3.org/2000/svg\" viewBox=\"0 0 492 120\"><path d=\"M10 60L10 60 18 84 26 102 34 110 42 105 50 90 58 67 66 42 74 22 82 11 90 12 98 25 106 46 114 71 122 93 130 107 138 109 146 100 154 81 162 56 170 33 178 16 186 10 194 16 202 33 210 57 218 81 226 100 234 110 242 107 250 93 258 70 266 46 274 24 282 12 290 11 298 22 306 43 314 67 322 90 330 106 338 110 346 102 354 84 362 60 370 36 378 18 386 10 394 15 402 30 410 53 418 78 426 98 434 109 442 108 450 95 458 74 466 49 474 27 482 13\" fill=\"none\" stroke=\"#000\" stroke-width=\"5\" stroke-linecap=\"round\" stroke-linejoin=\"round\"/></svg>","channel":null,"note":"","approvalLine":"Approved by signature by Dana R., 7 Jan 2027 22:59"},"business":{"businessName":"Birch Electric","phone":"","address":"","licenseNumber":"","logoId":"229e90aa-971b-4102-80d8-fde278c00bf2","currency":"USD"},"copyOf":null,"createdAt":"2027-01-07T22:59:33.331Z","updatedAt":"2027-01-07T22:59:33.338Z","voidedAt":"2027-01-07T22:59:33.343Z"}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 'a14640ae-13cc-57bd-96a6-591d5fc115fc', 3, 2, false, '{1b459db3-ca76-4fc7-a0bd-ba4f0de48af6,229e90aa-971b-4102-80d8-fde278c00bf2}', '{"id":"a14640ae-13cc-57bd-96a6-591d5fc115fc","number":2,"revision":1,"reference":"042B-4CB6","type":"changeOrder","status":"approved","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"95b23b42-f631-48bf-a8ca-5b23b7e462a1","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"fb48354e-e725-456e-8208-583746ae2852","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[{"id":"1b459db3-ca76-4fc7-a0bd-ba4f0de48af6","kind":"replyScreenshot","caption":"","takenAt":"2027-01-07T22:59:33.373Z"}],"removedPhotoIds":[],"approval":{"id":"235b6a01-7107-4c8c-8d4e-9502d09ccc0d","method":"writtenReply","approverName":"Zoë","approvedAt":"2027-01-07T22:59:33.374Z","utcOffsetMinutes":0,"recordedAt":"2027-01-07T22:59:33.374Z","signatureSvg":null,"channel":"text","note":"","approvalLine":"Approved in writing by text by Zoë, 7 Jan 2027 22:59"},"business":{"businessName":"Birch Electric","phone":"","address":"","licenseNumber":"","logoId":"229e90aa-971b-4102-80d8-fde278c00bf2","currency":"USD"},"copyOf":"042b4cb6-cda4-487e-b21e-800667bb7905","createdAt":"2027-01-07T22:59:33.334Z","updatedAt":"2027-01-07T22:59:33.335Z","voidedAt":null}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '9ce05a95-dc2a-4d43-82a8-549b0b5a2761', 4, NULL, true, '{}', '{"id":"9ce05a95-dc2a-4d43-82a8-549b0b5a2761","status":"deleted","approvalId":null,"updatedAt":"2027-01-07T22:59:33.335Z","photoIds":[],"removedPhotoIds":[]}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 'a238cd40-e3fc-49e5-98a9-12c26451a844', 5, 4, false, '{}', '{"id":"a238cd40-e3fc-49e5-98a9-12c26451a844","number":4,"revision":1,"reference":"A238-CD40","type":"changeOrder","status":"draft","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"ec180402-babd-46f3-b589-f0fa03776f9c","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"232f44b6-cc4a-4c4c-a89b-18b41d0071f9","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[],"removedPhotoIds":[],"approval":null,"business":null,"copyOf":null,"createdAt":"2027-01-07T22:59:33.335Z","updatedAt":"2027-01-07T22:59:33.336Z","voidedAt":null}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '46649596-2ef9-4bb5-b31f-5c6a85548b2d', 6, 5, false, '{}', '{"id":"46649596-2ef9-4bb5-b31f-5c6a85548b2d","number":5,"revision":1,"reference":"4664-9596","type":"changeOrder","status":"draft","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"741c03ea-3496-4631-9901-201088d3c844","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"2847d921-47ec-4928-ac5e-7f6c0ce02633","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[],"removedPhotoIds":[],"approval":null,"business":null,"copyOf":null,"createdAt":"2027-01-07T22:59:33.336Z","updatedAt":"2027-01-07T22:59:33.337Z","voidedAt":null}', DEFAULT);
INSERT INTO public.tickets VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', '65e2e64c-2167-5f23-806a-1f85e195c99d', 7, 1, false, '{a9c5435c-fe5f-4e87-b506-bc0eea3d5dc8}', '{"id":"65e2e64c-2167-5f23-806a-1f85e195c99d","number":1,"revision":2,"reference":"0675-BC52","type":"changeOrder","status":"draft","jobName":"Kitchen","customerName":"Zoë O''Neil 李","customerPhone":"","siteAddress":"","roughNote":"Move three outlets higher, 2 hours","title":"","scope":"Move outlets.","reason":"","approvalWording":"","noCharge":false,"taxPercent":"","laborLines":[{"id":"3681f99d-a701-4799-806a-cb04c7e9f166","description":"Raise kitchen outlets","hours":"2.5","rate":"60"}],"materialLines":[{"id":"c505e577-2fc4-48ce-8b0d-a22dec6b5bd7","description":"Old-work box","quantity":"3","unit":"ea","unitPrice":"4.99"}],"photos":[{"id":"a9c5435c-fe5f-4e87-b506-bc0eea3d5dc8","kind":"evidence","caption":"","takenAt":"2027-01-07T22:59:33.338Z"}],"removedPhotoIds":[],"approval":null,"business":null,"copyOf":null,"createdAt":"2027-01-07T22:59:33.343Z","updatedAt":"2027-01-07T22:59:33.338Z","voidedAt":null}', DEFAULT);
INSERT INTO public.users VALUES ('f2ddffb1-67a1-4c57-8ac6-25d5903f4ca4', 'sam@example.com', 'RugzmO92pniZoX-IyjFhrtQsQt-qT-sSwEDtbFXQogc', '2027-01-07 22:59:33.266+00');
SELECT pg_catalog.setval('public.store_reads', 1, true);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_pkey PRIMARY KEY (holder, name);
ALTER TABLE ONLY public.draft_attempts
    ADD CONSTRAINT draft_attempts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.draft_replies
    ADD CONSTRAINT draft_replies_pkey PRIMARY KEY (user_id, idempotency_key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.photo_removals
    ADD CONSTRAINT photo_removals_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (file);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_id_key UNIQUE (user_id, id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (session_id, generation);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_refresh_hash_key UNIQUE (refresh_hash);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (auth_subject);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (store, id);
ALTER TABLE ONLY public.ticket_counters
    ADD CONSTRAINT ticket_counters_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX draft_attempts_holders_idx ON public.draft_attempts USING gin (holders) WITH (fastupdate=off);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX subscriptions_check_at_idx ON public.subscriptions USING btree (check_at) WHERE (state <> 'ended'::text);
CREATE INDEX subscriptions_user_id_idx ON public.subscriptions USING btree (user_id);
CREATE INDEX tickets_user_id_change_idx ON public.tickets USING btree (user_id, change);
CREATE INDEX tickets_user_id_number_idx ON public.tickets USING btree (user_id, number);
CREATE TRIGGER protect_approval BEFORE UPDATE ON public.tickets FOR EACH ROW EXECUTE FUNCTION public.protect_approval();
ALTER TABLE ONLY public.draft_replies
    ADD CONSTRAINT draft_replies_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ticket_counters
    ADD CONSTRAINT ticket_counters_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
