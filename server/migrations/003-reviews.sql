create table reviews (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places,
  author_id uuid not null references users,
  idempotency_key text not null,
  overall smallint not null,
  owner smallint not null,
  building smallint not null,
  location smallint not null,
  fees smallint not null,
  title text not null,
  body text not null,
  tenancy_start date not null,
  tenancy_end date,
  rent numeric(10, 2),
  currency text,
  rent_year smallint,
  verified boolean not null default false,
  status text not null
    constraint reviews_status check (status in ('pending', 'published', 'hidden', 'appealed', 'removed')),
  removal_reason text,
  final boolean not null default false,
  superseded boolean not null default false,
  helpful_count int not null default 0,
  -- Goes up when the title or body changes.
  revision int not null default 1,
  -- Goes up with every change that a moderator's decision could rest on.
  version int not null default 1,
  created_at timestamptz not null,
  published_at timestamptz,
  edited_at timestamptz,

  -- Whether readers see the review and averages include it.
  counted boolean generated always as (status = 'published' and not superseded) stored,
  newest_rank bigint generated always as (extract(epoch from published_at at time zone 'UTC') * 1000) stored,

  constraint reviews_key_unique unique (author_id, idempotency_key)
);
create unique index reviews_one_per_place on reviews (author_id, place_id) where not superseded;
create index reviews_by_place on reviews (place_id, newest_rank, id);

-- The texts that edits replaced.
create table review_revisions (
  review_id uuid not null references reviews on delete cascade,
  revision int not null,
  title text not null,
  body text not null,
  replaced_at timestamptz not null,
  primary key (review_id, revision)
);

-- So that a late retry cannot bring a deleted review back.
create table deleted_review_keys (
  author_id uuid not null references users on delete cascade,
  idempotency_key text not null,
  primary key (author_id, idempotency_key)
);

-- So that deleting a review and posting it again does not undo its moderation.
create table review_blocks (
  author_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  expires_at timestamptz,
  primary key (author_id, place_id)
);
create index review_blocks_by_place on review_blocks (place_id);

-- What authors and moderators did. It outlives reviews and places, and holds none of their text.
create table events (
  id bigint primary key generated always as identity,
  action text not null,
  actor_id uuid references users on delete set null,
  review_id uuid,
  place_id uuid,
  reason text,
  note text,
  created_at timestamptz not null
);
create index events_by_review on events (review_id, id);
create index events_by_actor on events (actor_id);
