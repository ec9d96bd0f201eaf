-- A building that has since been joined to another stays here under its old id.
create table saved_buildings (
  user_id uuid not null references users on delete cascade,
  building_id uuid not null references buildings on delete cascade,
  saved_at timestamptz not null,
  primary key (user_id, building_id)
);
create index saved_buildings_by_building on saved_buildings (building_id);
