-- A box's list either sorts the box's places or walks a sorted index. Both now skip the rows.
drop index places_by_position, places_newest, places_highest, places_most_reviewed;

create index places_by_position on places using gist (point(lon, lat))
  include (lat, lon, avg_overall, newest_rank, highest_rank, id, review_count, type) where listed;

create index places_newest on places (newest_rank, id, lat, lon, type, avg_overall) where listed;
create index places_highest on places (highest_rank, id, lat, lon, type, avg_overall) where listed;
create index places_most_reviewed on places (review_count, id, lat, lon, type, avg_overall) where listed;
