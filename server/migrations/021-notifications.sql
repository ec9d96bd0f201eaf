create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null constraint notifications_type
    check (type in ('report_outcome', 'appeal_decided', 'proof_decided', 'saved_place_reviewed')),
  action text,
  review_id uuid not null references reviews on delete cascade,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
create index notifications_by_review on notifications (review_id);

create table notification_settings (
  user_id uuid primary key references users on delete cascade,
  muted text[] not null
);

-- A hash index, because a token may be longer than a B-tree's entries can be.
create index users_by_push_token on users using hash (push_token);
