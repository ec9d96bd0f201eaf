create table open_cases (
  moderator_id uuid primary key references users on delete cascade,
  subject_id uuid not null,
  seen_at timestamptz not null
);
