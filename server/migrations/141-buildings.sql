-- Buildings and the estates above them, as the addresses of listed places describe them. Their ids
-- are in links, so a rebuild updates these rows and never replaces them.
create table buildings (
  id uuid primary key,
  kind text collate "C" not null constraint buildings_kind check (kind in ('building', 'estate')),
  name text,
  address_text text not null,
  block text,
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  lat double precision not null,
  lon double precision not null,
  approximate boolean not null,
  -- The estate that the addresses give, and the one that this leads to after any joins.
  matched_estate_id uuid references buildings,
  estate_id uuid references buildings,

  -- A moderator's corrections. A building that new addresses show to be another is merged too.
  given_name text,
  merged_into uuid references buildings on delete cascade
    constraint buildings_not_merged_into_itself check (merged_into <> id),

  title text not null generated always as (
    coalesce(given_name, case kind when 'estate' then name end, address_text)
  ) stored
);
create index buildings_by_matched_estate on buildings (matched_estate_id) where matched_estate_id is not null;
create index buildings_by_estate on buildings (estate_id) where estate_id is not null;
create index buildings_by_merge_target on buildings (merged_into) where merged_into is not null;

drop table place_buildings;
create table place_buildings (
  place_id uuid primary key references places on delete cascade,
  -- The building that the address gives. A withdrawn place keeps it, for when it is restored.
  matched_id uuid not null references buildings,
  -- A moderator's correction.
  moved_to uuid references buildings,
  -- Places that may share a building or an estate have one of these in common.
  keys text[] collate "C" not null
);
create index place_buildings_by_match on place_buildings (matched_id);
create index place_buildings_by_move on place_buildings (moved_to) where moved_to is not null;
create index place_buildings_by_key on place_buildings using gin (keys) with (fastupdate = off);

-- Where the corrections lead, for a listed place. Kept by recalcPlace.
alter table places add building_id uuid;
create index places_by_building on places (building_id, review_count, id) where listed;
