-- A job writes these two. They have no foreign keys, so that it and the writers never wait on each other.

-- What the places of a building or an estate have in common.
create table building_totals (
  building_id uuid primary key,
  -- The estate that it last counted toward.
  estate_id uuid,
  pooled jsonb not null
);

-- The reviews of all those places, in the orders that readers ask for.
create table building_reviews (
  building_id uuid not null,
  review_id uuid not null,
  newest_rank bigint not null,
  helpful_rank bigint not null,
  verified boolean not null,
  -- The building's problems that it reports: {damp,noise}.
  problems text[] not null,
  primary key (building_id, newest_rank, review_id)
);
create index building_reviews_most_helpful on building_reviews (building_id, helpful_rank, review_id);

-- The same two views of a single place's reviews.
create index reviews_most_helpful on reviews
  (place_id, (helpful_count * 100000::bigint + (newest_rank + 10800000) / 86400000), id) where counted;
create index reviews_verified on reviews (place_id, newest_rank, id) where counted and verified;
