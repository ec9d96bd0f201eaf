-- The map's clusters: what each cell of the grid holds, for the wider zooms. features/map/grid.ts
-- describes the grid.
create table map_cells (
  zoom int not null,
  x int not null,
  y int not null,
  places int not null,
  -- In millionths of a degree, because sums of floats would drift.
  lat_sum bigint not null,
  lon_sum bigint not null,
  -- One rating tally for each type of place.
  home numeric not null,
  business numeric not null,
  office numeric not null,
  primary key (zoom, x, y)
) with (fillfactor = 70);

-- A tally holds 42 counts of 8 digits after its decimal point: all places, those rated at least
-- 1.0, at least 1.1, and so on to 5.0. It is a number rather than an array so that + and sum()
-- add all the counts at once. This is the tally of a single place.
create function rating_tally(rating double precision) returns numeric language sql immutable
return ('0.' || repeat('00000001', coalesce(round(rating * 10)::int - 8, 1)))::numeric;

-- Writers only append here, since all of them would wait on the same few cells. A job folds it in.
create table map_changes (
  lat double precision not null,
  lon double precision not null,
  rating double precision,
  delta int not null,
  type text not null
);

create function note_map_change() returns trigger language plpgsql as $$
begin
  insert into map_changes (lat, lon, rating, delta, type)
  select old.lat, old.lon, old.avg_overall, -1, old.type where old.listed
  union all
  select new.lat, new.lon, new.avg_overall, 1, new.type where new.listed;
  return null;
end $$;

create trigger map_place_added_or_deleted after insert or delete on places
for each row execute function note_map_change();

create trigger map_place_changed after update on places
for each row when (
  (old.listed, old.lat, old.lon, old.type, old.avg_overall) is distinct from
  (new.listed, new.lat, new.lon, new.type, new.avg_overall)
) execute function note_map_change();
