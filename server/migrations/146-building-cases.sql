create index buildings_by_position on buildings using gist (point(lon, lat));
