-- Cells are now stored up to zoom 16, so the job counts every place anew.
truncate map_cells, map_changes;
insert into map_changes (lat, lon, rating, delta, type)
select lat, lon, avg_overall, 1, type from places where listed;
