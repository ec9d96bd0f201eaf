-- A home also counts toward a second set of cells, under its number of rooms. '' stands for any.
alter table map_cells
  add rooms text collate "C" not null default '',
  drop constraint map_cells_pkey,
  add primary key (zoom, x, rooms, y, type);
