create table apple_accounts (
  subject text primary key,
  user_id uuid not null references users on delete cascade,
  refresh_token text not null
);
create index apple_accounts_by_user on apple_accounts (user_id);

-- Tokens of deleted accounts, kept until Apple confirms that they are revoked.
create table apple_revocations (
  refresh_token text primary key
);

create index users_awaiting_purge on users (deleted_at) where deleted_at is not null;
