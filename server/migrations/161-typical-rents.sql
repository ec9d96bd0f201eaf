alter table district_totals
  -- By rooms or floor area: the rents, and the buildings that reported last.
  add rents_by_size jsonb not null default '{}',
  -- {"2+1": {"rent": 41000, "count": 12}}
  add typical_rents jsonb not null default '{}';

-- The years whose tenancies count toward typical rents, and what a lira of each is worth today.
create table recent_years (
  year int primary key,
  worth double precision not null
);
