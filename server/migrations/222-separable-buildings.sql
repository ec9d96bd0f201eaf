-- The buildings between this one and `merged_into`, nearest first, so that any join can be undone.
alter table buildings add joined_via uuid[] not null default '{}';
