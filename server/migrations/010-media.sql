-- A slot that one upload URL fills. It stays afterwards, so that a retry adds nothing twice.
create table uploads (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null references reviews on delete cascade,
  kind text not null constraint uploads_kind check (kind in ('photo', 'proof')),
  idempotency_key text not null,
  requested_at timestamptz not null,
  completed boolean not null default false,
  constraint uploads_key_unique unique (review_id, kind, idempotency_key)
);
create index uploads_unfinished on uploads (requested_at) where not completed;

create table photos (
  id uuid primary key,
  review_id uuid not null references reviews on delete cascade,
  storage_key text not null,
  thumbnail_key text not null,
  width int not null,
  height int not null,
  "order" int not null
);
create index photos_by_review on photos (review_id, "order");

-- A review's latest proof. The row outlives its file, whose key is then null.
create table proof_documents (
  review_id uuid primary key references reviews on delete cascade,
  id uuid not null,
  storage_key text,
  size_bytes int not null,
  status text not null
    constraint proof_documents_status check (status in ('submitted', 'accepted', 'rejected', 'expired')),
  reason text,
  submitted_at timestamptz not null,
  decided_by uuid references users on delete set null,
  decided_at timestamptz
);
create index proof_documents_waiting on proof_documents (submitted_at, review_id) where status = 'submitted';
create index proof_documents_stored on proof_documents (status, coalesce(decided_at, submitted_at)) where storage_key is not null;
create index proof_documents_by_decider on proof_documents (decided_by);

-- Files that may have lost their row. A job removes those that have, so a crash strands none.
create table loose_files (
  id bigint primary key generated always as identity,
  review_id uuid not null,
  storage_key text not null,
  check_after timestamptz not null default 'epoch'
);

create function loosen_photo() returns trigger language plpgsql as $$
begin
  insert into loose_files (review_id, storage_key)
  values (old.review_id, old.storage_key), (old.review_id, old.thumbnail_key);
  return null;
end $$;
create trigger loosen_photo after delete on photos for each row execute function loosen_photo();

create function loosen_proof() returns trigger language plpgsql as $$
begin
  insert into loose_files (review_id, storage_key) values (old.review_id, old.storage_key);
  return null;
end $$;
create trigger loosen_proof after delete or update of storage_key on proof_documents
for each row when (old.storage_key is not null) execute function loosen_proof();
