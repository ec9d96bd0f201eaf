-- What address search reads: the `addressTerms` of each listed place. It is apart from places because
-- every review rewrites a place's row and all its index entries. The server fills it when it starts.
drop table address_terms;
create table address_terms (
  place_id uuid not null references places on delete cascade,
  whole boolean not null,
  term text collate "C" not null,
  kind text collate "C" not null,
  door text collate "C" not null,
  entrance text collate "C" not null,
  phase text collate "C" not null,
  block text collate "C" not null,
  flat text collate "C" not null,
  beside text collate "C" not null,
  -- 'İstanbul|Kadıköy|Caferağa|', so that a district of any level is one range.
  district text collate "C" not null
);

create index address_terms_by_place on address_terms (place_id);
create index address_terms_by_name on address_terms (term, district)
  include (place_id, whole, kind, door, entrance, phase, block, flat, beside);
create index address_terms_by_door on address_terms ((term || ' ' || door), district) where door <> '';
create index address_terms_by_neighbourhood on address_terms ((district || term)) where term <> '';
