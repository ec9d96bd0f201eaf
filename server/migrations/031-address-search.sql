-- What address search reads, kept by indexPlace. It is apart from places because every review
-- rewrites a place's row and all its index entries.
create table address_terms (
  place_id uuid not null references places on delete cascade,
  -- How many letters the term shares with the place's previous one, or -1 for its first. A prefix
  -- longer than that has not matched the place before, so no search finds a place twice.
  shared_letters int not null,
  term text collate "C" not null,
  kind text collate "C" not null,
  door text collate "C" not null,
  type text collate "C" not null,
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null
);

create unique index address_terms_by_place on address_terms (place_id, term);

-- One index per district level, so that a search reads only its own range, however common the name.
create index address_terms_anywhere on address_terms (term, door, place_id, kind, type, shared_letters);
create index address_terms_in_city on address_terms (city, term, door, place_id, kind, type, shared_letters);
create index address_terms_in_county on address_terms (county, term, door, place_id, kind, type, shared_letters) include (city);
create index address_terms_in_neighbourhood on address_terms (neighbourhood, term, door, place_id, kind, type, shared_letters) include (county, city);

-- The flats of one building have the same value here. A place without a door number has no row.
create table place_buildings (
  place_id uuid not null references places on delete cascade,
  building text collate "C" not null
);

create unique index place_buildings_by_place on place_buildings (place_id);
create index place_buildings_by_building on place_buildings (building);
