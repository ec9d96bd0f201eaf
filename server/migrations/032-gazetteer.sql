-- What import-map has loaded. A row is a house number, a street (no door) or a neighbourhood's own
-- position (no term). A street has a row for each neighbourhood it touches and each term that finds it.
create table gazetteer (
  lat double precision not null,
  lon double precision not null,
  term text collate "C" not null,
  -- Whether the term is all of the name, and not just its last words.
  whole boolean not null,
  kind text collate "C" not null,
  door text collate "C" not null,
  name text not null,
  city text collate "C" not null,
  county text collate "C" not null,
  -- Empty where the map has only the county's boundary.
  neighbourhood text collate "C" not null
);

create index gazetteer_streets on gazetteer (term, door, city);
create index gazetteer_neighbourhoods on gazetteer (neighbourhood, county, city) where term = '';
