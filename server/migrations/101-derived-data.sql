-- What triggers kept is now computed in TypeScript. The server fills these tables when it starts.
alter table places alter card drop expression, alter card set not null;
drop function card_json, rating_tally, note_map_change, note_review_change, note_place_change,
  note_whole_place, district_share cascade;
drop type place_card;
drop table map_cells, map_changes, district_scores, district_rents, district_changes;
delete from jobs where name in ('fold map changes', 'fold-few-district-changes', 'fold-district-changes');

-- The version of the code that each kind of derived data was last rebuilt with.
create table derivations (
  name text primary key,
  version text not null
);

-- What waits to be recomputed. A key may be here many times, so that writers never wait on each other.
create table stale_keys (
  queue text collate "C" not null,
  key text collate "C" not null
);
create index stale_keys_in_order on stale_keys (queue, key);

create table place_totals (
  place_id uuid primary key references places on delete cascade,
  reviews int not null,
  -- Sums of stars.
  overall int not null,
  owner int not null,
  building int not null,
  location int not null,
  fees int not null,
  -- How many gave each answer: {"damp.yes": 2}.
  answers jsonb not null,
  -- How many paid a rent in each band, by currency, year and the band's middle: {"TRY 2026 21500": 2}.
  rents jsonb not null,
  -- What the place's page says of its reviews.
  summary jsonb not null
);

-- A city's row has no county and a county's no neighbourhood: those are ''.
create table district_totals (
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  type text collate "C" not null,
  places int not null,
  reviews int not null,
  overall int not null,
  owner int not null,
  building int not null,
  location int not null,
  fees int not null,
  answers jsonb not null,
  median_rents jsonb not null,
  rents jsonb not null,
  primary key (city, county, neighbourhood, type)
) with (fillfactor = 80);

-- The places of one type in one cell of the grid that domain/src/map/grid.ts describes.
create table map_cells (
  zoom int not null,
  x int not null,
  y int not null,
  places int not null,
  -- In whole millionths of a degree, so that the order of adding makes no difference.
  lat_sum double precision not null,
  lon_sum double precision not null,
  best_place_id uuid not null,
  type text collate "C" not null,
  -- How many are rated at least 1.0, at least 1.1, and so on up to the best one's rating.
  rated_at_least int[] not null,
  primary key (zoom, x, y, type)
) with (fillfactor = 90);
