-- Districts' totals move from JSON that the server added up to columns that Postgres adds up.
drop function note_review_change, note_place_change, note_whole_place, tallied_fields cascade;
drop table district_tallies, district_changes;

-- In both tables, a city's row has no county and a county's no neighbourhood: those are ''.
create table district_scores (
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  type text collate "C" not null,
  places int not null,
  reviews int not null,
  -- Sums of stars.
  overall int not null,
  owner int not null,
  building int not null,
  location int not null,
  fees int not null,
  -- How many gave each answer: {"damp.yes": 2}.
  answers jsonb not null,
  primary key (city, county, type, neighbourhood)
) with (fillfactor = 70);

create table district_rents (
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  type text collate "C" not null,
  currency text collate "C" not null,
  year smallint not null,
  count int not null,
  -- How many paid each amount: {"12500": 2}.
  amounts jsonb not null,
  median double precision,
  -- How many paid less than the median, and how many more.
  cheaper int,
  dearer int,
  primary key (city, county, neighbourhood, type, currency, year)
) with (fillfactor = 70, toast_tuple_target = 8160);

-- A review, or with no stars a place, that enters (1) or leaves (-1) a district's totals. Writers
-- append here and a job adds it up, so that they never wait on a city's row.
create table district_changes (
  sign int not null,
  city text collate "C" not null,
  county text collate "C" not null,
  neighbourhood text collate "C" not null,
  type text collate "C" not null,
  overall smallint not null default 0,
  owner smallint not null default 0,
  building smallint not null default 0,
  location smallint not null default 0,
  fees smallint not null default 0,
  facts jsonb,
  rent double precision,
  currency text collate "C",
  year smallint
);

-- What a review adds to the districts of a place.
create function district_share(place places, review reviews, sign int) returns setof district_changes
language sql stable as $$
  select sign, place.city, place.county, place.neighbourhood, place.type,
    review.overall, review.owner, review.building, review.location, review.fees,
    review.facts, review.rent, review.currency, review.rent_year
  where place.listed and review.counted
$$;

create function note_review_change() returns trigger language plpgsql as $$
begin
  if old.counted then
    insert into district_changes
    select share.* from places, district_share(places, old, -1) as share where id = old.place_id;
  end if;
  if new.counted then
    insert into district_changes
    select share.* from places, district_share(places, new, 1) as share where id = new.place_id;
  end if;
  return null;
end $$;
create trigger note_review_change after insert or delete or update of
  place_id, status, superseded, overall, owner, building, location, fees, facts, rent, currency, rent_year
on reviews for each row execute function note_review_change();

create function note_whole_place(place places, sign int) returns void language sql as $$
  insert into district_changes
  select sign, place.city, place.county, place.neighbourhood, place.type where place.listed;
  insert into district_changes
  select share.* from reviews, district_share(place, reviews, sign) as share where place_id = place.id
$$;

create function note_place_change() returns trigger language plpgsql as $$
begin
  perform note_whole_place(old, -1), note_whole_place(new, 1);
  return null;
end $$;
create trigger note_place_change after insert or delete on places
for each row execute function note_place_change();
create trigger note_place_move after update on places for each row
when ((old.listed, old.city, old.county, old.neighbourhood, old.type)
  is distinct from (new.listed, new.city, new.county, new.neighbourhood, new.type))
execute function note_place_change();

select count(note_whole_place(places, 1)) from places;
