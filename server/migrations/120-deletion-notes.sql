-- Notes of deletions that have yet to reach the file store, where they outlive this database.
create table deletion_notes (
  hash text primary key
);
