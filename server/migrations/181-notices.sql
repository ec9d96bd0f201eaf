-- What is left of a notice when its report goes with the review: enough to look up its reference.
create table notices (
  id uuid primary key,
  -- A hash of the request, by which a retry is known.
  fingerprint text unique,
  created_at timestamptz not null
);
insert into notices select id, null, created_at from reports where source = 'notice';

alter table notice_contacts drop constraint notice_contacts_report_id_fkey;
alter table notice_contacts rename report_id to notice_id;
alter table notice_contacts
  add foreign key (notice_id) references notices on delete cascade,
  add told text not null default 'open',
  add told_at timestamptz;
