delete from sign_in_codes where wrong_guesses >= 5;

alter table sign_in_codes
  drop wrong_guesses,
  add mailbox_hash text,
  add network_hash text,
  add length int,
  add expires_at timestamptz,
  add past_cap boolean not null default false,
  -- The hashed network of each wrong guess.
  add guessed_from text[] not null default '{}';

update sign_in_codes set
  mailbox_hash = email_hash, network_hash = '', length = 6,
  expires_at = created_at + interval '10 minutes';

alter table sign_in_codes
  alter mailbox_hash set not null,
  alter network_hash set not null,
  alter length set not null,
  alter expires_at set not null;

drop index sign_in_codes_by_email;
create index sign_in_codes_by_mailbox on sign_in_codes (mailbox_hash);
