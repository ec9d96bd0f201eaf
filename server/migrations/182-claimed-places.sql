-- It has been claimed at some time. Readers look for a previous owner only where this is set.
alter table places add claimed boolean not null default false;
update places set claimed = true where id in (select place_id from claims);
