create table places (
  id uuid primary key default gen_random_uuid(),
  type text collate "C" not null constraint places_type check (type in ('home', 'business', 'office')),
  address_text text not null,
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  floor text,
  unit text,
  lat double precision not null,
  lon double precision not null,
  approximate boolean not null default false,
  created_by uuid references users on delete set null,
  idempotency_key text,
  created_at timestamptz not null,
  merged_into uuid references places constraint places_not_merged_into_itself check (merged_into <> id),
  withdrawn_at timestamptz,
  -- Added for a review that is not published yet. The first published one ends this.
  concealed boolean not null default false,

  -- Kept by recalcPlace.
  avg_overall double precision,
  avg_owner double precision,
  avg_building double precision,
  avg_location double precision,
  avg_fees double precision,
  review_count int not null default 0,
  last_reviewed_at timestamptz,
  photo_id uuid,

  -- Whether lists, the map and the geocoder may know of the place.
  listed boolean not null generated always as (merged_into is null and withdrawn_at is null and not concealed) stored,

  -- Each sort is one number, so that one kind of cursor serves all three.
  newest_rank bigint not null generated always as (
    extract(epoch from coalesce(last_reviewed_at, created_at) at time zone 'UTC') * 1000
  ) stored,
  highest_rank bigint not null generated always as (
    (coalesce(avg_overall, 0) * 10)::bigint * 1000000 + review_count
  ) stored
);

create unique index places_by_creator on places (created_by, idempotency_key) where created_by is not null;
create index places_by_merge_target on places (merged_into) where merged_into is not null;
create index places_by_position on places using gist (point(lon, lat))
  include (lat, lon, avg_overall, id, review_count, type) where listed;

-- One index per district level and sort. The filters trail the key, so a page reads only its own rows.
create index places_newest on places (newest_rank, id, type, avg_overall) where listed;
create index places_highest on places (highest_rank, id, type, avg_overall) where listed;
create index places_most_reviewed on places (review_count, id, type, avg_overall) where listed;
create index places_city_newest on places (city, newest_rank, id, type, avg_overall) where listed;
create index places_city_highest on places (city, highest_rank, id, type, avg_overall) where listed;
create index places_city_most_reviewed on places (city, review_count, id, type, avg_overall) where listed;
create index places_county_newest on places (county, city, newest_rank, id, type, avg_overall) where listed;
create index places_county_highest on places (county, city, highest_rank, id, type, avg_overall) where listed;
create index places_county_most_reviewed on places (county, city, review_count, id, type, avg_overall) where listed;
create index places_neighbourhood_newest on places (neighbourhood, county, city, newest_rank, id, type, avg_overall) where listed;
create index places_neighbourhood_highest on places (neighbourhood, county, city, highest_rank, id, type, avg_overall) where listed;
create index places_neighbourhood_most_reviewed on places (neighbourhood, county, city, review_count, id, type, avg_overall) where listed;
