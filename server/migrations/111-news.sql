alter table notifications rename review_id to subject_id;
alter index notifications_by_review rename to notifications_by_subject;
update notifications set action = type where action is null;
alter table notifications
  drop constraint notifications_type,
  drop constraint notifications_review_id_fkey,
  alter subject_id drop not null,
  alter action set not null,
  add subject_type text default 'review',
  -- False for what exists already, so that an upgrade mails no old news.
  add awaits_mail boolean not null default false;
alter table notifications alter subject_type drop default, alter awaits_mail set default true;
create index notifications_awaiting_mail on notifications (created_at) where awaits_mail;

alter table notification_settings alter muted set default '{}', add mail boolean not null default true;

-- Mail that the mail server has not taken yet.
create table outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete cascade,
  recipient text not null,
  subject text not null,
  text text not null,
  unsubscribe_url text,
  attempts int not null default 0,
  due_at timestamptz not null
);
create index outbox_by_due_time on outbox (due_at);
create index outbox_by_user on outbox (user_id);
