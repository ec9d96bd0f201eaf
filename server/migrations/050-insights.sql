alter table reviews add facts jsonb not null default '{}', add publish_month text;
create index reviews_pending on reviews (publish_month) where status = 'pending';

create table saved_places (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  saved_at timestamptz not null,
  primary key (user_id, place_id)
);
create index saved_places_by_place on saved_places (place_id);

create function move_saved_places() returns trigger language plpgsql as $$
begin
  with moved as (delete from saved_places where place_id = new.id returning user_id, saved_at)
  insert into saved_places select user_id, new.merged_into, saved_at from moved on conflict do nothing;
  return null;
end $$;
create trigger move_saved_places after update of merged_into on places
for each row when (new.merged_into is not null) execute function move_saved_places();

-- Running counts per district and type: one row of scores and facts, whose part is empty, and
-- one row of rents for each part such as 'TRY 2025'.
create table district_tallies (
  district text collate "C" not null,
  type text collate "C" not null,
  part text collate "C" not null,
  tally text not null,
  total int not null,
  median double precision,
  primary key (district, type, part)
) with (fillfactor = 80);

-- Writers append here and a job adds it up, so that they never wait on a city's row.
create table district_changes (
  sign smallint not null,
  city text not null,
  county text not null,
  neighbourhood text not null,
  type text not null,
  review json,
  id bigint primary key generated always as identity
);

create function tallied_fields(review reviews) returns json language sql stable as $$
  select json_build_object(
    'overall', review.overall, 'owner', review.owner, 'building', review.building,
    'location', review.location, 'fees', review.fees, 'facts', review.facts,
    'rent', review.rent, 'currency', review.currency, 'rent_year', review.rent_year)
$$;

create function note_review_change() returns trigger language plpgsql as $$
begin
  if old.counted then
    insert into district_changes
    select -1, city, county, neighbourhood, type, tallied_fields(old) from places where id = old.place_id and listed;
  end if;
  if new.counted then
    insert into district_changes
    select 1, city, county, neighbourhood, type, tallied_fields(new) from places where id = new.place_id and listed;
  end if;
  return null;
end $$;
create trigger note_review_change after insert or delete or update of
  place_id, status, superseded, overall, owner, building, location, fees, facts, rent, currency, rent_year
on reviews for each row execute function note_review_change();

create function note_whole_place(place places, sign int) returns void language sql as $$
  insert into district_changes
  select sign, place.city, place.county, place.neighbourhood, place.type, review
  from (
    select null::json as review
    union all select tallied_fields(reviews) from reviews where place_id = place.id and counted
  ) as contents
  where place.listed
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
