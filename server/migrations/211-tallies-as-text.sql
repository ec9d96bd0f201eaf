-- Tallies become text, such as 'damp.yes=2;noise.no=1;'. Joining such texts adds them up, so a whole
-- district is read as one row. The server fills both tables again when it starts.
truncate place_totals, district_totals;

alter table place_totals
  alter answers type text,
  -- By size, currency, year and the middle of the band: '2+1 TRY 2026 21500=2;'.
  alter rents type text,
  -- By size, the buildings that reported a rent last: '2+1 2026 <id>;'.
  add rented_buildings text not null;

-- The long columns go last, out of readers' way, and stay in the row uncompressed.
alter table district_totals
  drop rents,
  drop rents_by_size,
  alter answers type text,
  add rents text not null,
  add rented_buildings text not null,
  set (toast_tuple_target = 8160);

-- The counties of one city are read together.
drop index district_totals_above_neighbourhoods;
create index district_totals_above_neighbourhoods on district_totals (city, county, type) where neighbourhood = '';
