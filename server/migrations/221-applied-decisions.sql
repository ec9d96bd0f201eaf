-- What a moderator has lately decided, by which a request that is sent again is known.
create table applied_decisions (
  moderator_id uuid not null references users on delete cascade,
  fingerprint text not null,
  applied_at timestamptz not null
);
create index applied_decisions_by_moderator on applied_decisions (moderator_id, applied_at);
