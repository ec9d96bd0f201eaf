create index places_withdrawn on places (city, county) where withdrawn_at is not null;
