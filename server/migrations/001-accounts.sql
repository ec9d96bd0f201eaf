create table users (
  id uuid primary key default gen_random_uuid(),
  email text constraint users_email_unique unique,
  display_name text not null,
  role text not null default 'user' constraint users_role check (role in ('user', 'moderator')),
  locale text not null,
  push_token text,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email_hash text not null,
  code_hash text not null,
  locale text not null,
  wrong_guesses int not null default 0,
  created_at timestamptz not null
);
create index sign_in_codes_by_email on sign_in_codes (email_hash);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  last_used_hash text,
  last_used_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- Spent tokens stay, so that the use of a stolen one is recognised.
create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_hash text,
  created_at timestamptz not null
);
create index refresh_tokens_by_session on refresh_tokens (session_id);

create table rate_limits (
  subject text not null,
  name text not null,
  used int not null,
  resets_at timestamptz not null,
  primary key (subject, name)
);
