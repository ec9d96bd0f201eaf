-- Holds only the few reviews that wait for a moderator, so counting a place's costs next to nothing.
create index reviews_hidden on reviews (place_id) where status = 'hidden' and not superseded;
