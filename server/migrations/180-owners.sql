-- An owner's claim to a place, or a manager's to a building. One that has lost either is erased by a job.
create table claims (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  role text not null constraint claims_role check (role in ('owner', 'manager')),
  place_id uuid references places on delete set null,
  building_id uuid references buildings on delete set null,
  -- A year and no month, since it is compared with tenancies, of which readers know only the years.
  owned_since int,
  accepted boolean not null default false,
  created_at timestamptz not null
);
create index claims_by_user on claims (user_id);
create index claims_by_place on claims (place_id);
create index claims_by_building on claims (building_id);

alter table proof_documents drop constraint proof_documents_pkey;
alter table proof_documents
  alter review_id drop not null,
  add unique (review_id),
  add claim_id uuid unique references claims on delete cascade,
  add constraint proof_documents_one_subject check (num_nonnulls(review_id, claim_id) = 1);
alter table proof_documents
  add subject_id uuid generated always as (coalesce(review_id, claim_id)) stored primary key;

create table answers (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null references reviews on delete cascade,
  claim_id uuid not null references claims,
  -- Its claim's, so that reading a review needs no second lookup.
  role text not null,
  text text not null,
  revision int not null default 1,
  status text not null constraint answers_status check (status in ('waiting', 'published', 'rejected')),
  reason text,
  written_at timestamptz not null,
  constraint answers_once unique (review_id, claim_id)
);
create index answers_by_claim on answers (claim_id);

-- An answer to it has been published at some time. Readers look for answers only where this is set.
alter table reviews add answered boolean not null default false;
