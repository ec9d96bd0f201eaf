-- Each place's `placeCard` as ready-made JSON, less its photo, whose URL expires. Reading and
-- serializing every field anew would be most of what a page of results costs.
create type place_card as (
  id uuid, type text, "addressText" text, city text, county text, neighbourhood text, floor text,
  unit text, lat float8, lon float8, approximate boolean, "avgOverall" float8, "avgOwner" float8,
  "avgBuilding" float8, "avgLocation" float8, "avgFees" float8, "reviewCount" int
);

-- row_to_json counts as mutable only because of dates, and a card has none.
create function card_json(card place_card) returns text language plpgsql immutable as $$
begin
  return row_to_json(card);
end $$;

alter table places add card text generated always as (card_json(row(
  id, type, address_text, city, county, neighbourhood, floor, unit, lat, lon, approximate,
  avg_overall, avg_owner, avg_building, avg_location, avg_fees, review_count
))) stored;
