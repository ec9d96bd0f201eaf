alter table reports add pattern text, add pattern_count int;

-- It starts empty, so an upgrade checks nothing that was written before it.
create table unchecked_reviews (
  id bigint generated always as identity primary key,
  review_id uuid not null
);

create table text_fingerprints (
  fingerprint int primary key,
  review_id uuid not null references reviews on delete cascade
);
create index text_fingerprints_by_review on text_fingerprints (review_id);

create table ring_members (
  review_id uuid primary key references reviews on delete cascade,
  ring_id uuid not null
);
create index ring_members_by_ring on ring_members (ring_id);
