create table helpful_votes (
  review_id uuid not null references reviews on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (review_id, user_id)
);
create index helpful_votes_by_user on helpful_votes (user_id);

-- "Hide this reviewer". It names the review, so that nobody can learn what else its author wrote.
create table hidden_reviews (
  review_id uuid not null references reviews on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (review_id, user_id)
);
create index hidden_reviews_by_user on hidden_reviews (user_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  review_id uuid references reviews on delete cascade,
  revision int,
  place_id uuid references places on delete cascade,
  source text not null constraint reports_source check (source in ('user', 'notice', 'flag', 'hidden_reviewer')),
  reporter_id uuid references users on delete cascade,
  reason text not null constraint reports_reason check (reason in ('false', 'personal_data', 'abusive', 'spam', 'other')),
  note text,
  status text not null default 'open' constraint reports_status check (status in ('open', 'upheld', 'dismissed')),
  created_at timestamptz not null,
  constraint reports_one_target check (num_nonnulls(review_id, place_id) = 1),
  constraint reports_once_per_revision unique (review_id, reporter_id, source, revision)
);
create unique index reports_one_open on reports (review_id, reporter_id, source) where status = 'open';
create index reports_by_place on reports (place_id) where place_id is not null;
create index reports_by_reporter on reports (reporter_id, source, status);

-- Where to mail a notice's outcome. Apart from the reports, since moderators never see addresses.
create table notice_contacts (
  report_id uuid primary key references reports on delete cascade,
  email text not null,
  locale text not null
);

create table appeals (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null references reviews on delete cascade,
  text text not null,
  status text not null default 'open' constraint appeals_status check (status in ('open', 'granted', 'denied')),
  moderator_note text,
  created_at timestamptz not null
);
create index appeals_by_review on appeals (review_id);
create unique index appeals_one_open on appeals (review_id) where status = 'open';

-- Why users.suspended_at is set. Its id lets moderators name an account without learning whose it is.
create table suspensions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null constraint suspensions_one_per_user unique references users on delete cascade,
  review_id uuid references reviews on delete set null,
  reason text not null,
  created_at timestamptz not null
);
create index suspensions_by_review on suspensions (review_id);
create index suspensions_by_age on suspensions (created_at, id);

create index events_by_place on events (place_id, id) where place_id is not null;
