-- What a shortlist holds that has no page yet. Without a text it is a whole neighbourhood.
create table saved_addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  address_text text,
  city text not null,
  county text not null,
  neighbourhood text,
  saved_at timestamptz not null,
  constraint saved_addresses_name_something check (address_text is not null or neighbourhood is not null)
);
create index saved_addresses_by_user on saved_addresses (user_id);

create table saved_address_keys (
  key text collate "C" not null,
  saved_id uuid not null references saved_addresses on delete cascade,
  primary key (key, saved_id)
);
create index saved_address_keys_by_address on saved_address_keys (saved_id);
