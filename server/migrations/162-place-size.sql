-- Rooms or floor area, as most of the place's tenants gave it.
alter table places add size text;

-- The sort indexes hold it too, so that a filter that few places pass does not read the table.
drop index places_newest, places_highest, places_most_reviewed,
  places_city_newest, places_city_highest, places_city_most_reviewed,
  places_county_newest, places_county_highest, places_county_most_reviewed,
  places_neighbourhood_newest, places_neighbourhood_highest, places_neighbourhood_most_reviewed;
create index places_newest on places (newest_rank, id, lat, lon, type, avg_overall, size) where listed;
create index places_highest on places (highest_rank, id, lat, lon, type, avg_overall, size) where listed;
create index places_most_reviewed on places (review_count, id, lat, lon, type, avg_overall, size) where listed;
create index places_city_newest on places (city, newest_rank, id, type, avg_overall, size) where listed;
create index places_city_highest on places (city, highest_rank, id, type, avg_overall, size) where listed;
create index places_city_most_reviewed on places (city, review_count, id, type, avg_overall, size) where listed;
create index places_county_newest on places (county, city, newest_rank, id, type, avg_overall, size) where listed;
create index places_county_highest on places (county, city, highest_rank, id, type, avg_overall, size) where listed;
create index places_county_most_reviewed on places (county, city, review_count, id, type, avg_overall, size) where listed;
create index places_neighbourhood_newest on places (neighbourhood, county, city, newest_rank, id, type, avg_overall, size) where listed;
create index places_neighbourhood_highest on places (neighbourhood, county, city, highest_rank, id, type, avg_overall, size) where listed;
create index places_neighbourhood_most_reviewed on places (neighbourhood, county, city, review_count, id, type, avg_overall, size) where listed;
