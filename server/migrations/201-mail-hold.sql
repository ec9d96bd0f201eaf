-- While this has a row, the outbox sends nothing. A restore adds one, since it may be a rehearsal.
create table mail_holds (
  since timestamptz not null
);
