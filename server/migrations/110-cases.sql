drop function requeue_reported, requeue_its_review, requeue_review, dequeue_review, requeue, tally_queue,
  loosen_photo, loosen_proof cascade;
drop view waiting_work;
drop table queue_tallies;

-- Whatever moderators can decide on. A subject gets its row with the first change after its creation.
create table cases (
  subject_id uuid primary key,
  subject_type text not null,
  -- Goes up with every change that a decision could rest on.
  version int not null
);
insert into cases
  select id, 'review', version from reviews where version > 1
union
  select id, 'review', version from reviews
  where id in (select review_id from reports union select id from queue_items)
union
  select id, 'place', count(*) + 1 from places join (
    select place_id from reports union all select place_id from events
  ) changes on place_id = id group by id;
alter table reviews drop version;

alter table reports drop constraint reports_review_id_fkey, drop constraint reports_one_target;
alter table reports rename review_id to subject_id;
update reports set subject_id = place_id where place_id is not null;
alter table reports drop place_id, alter subject_id set not null,
  add foreign key (subject_id) references cases on delete cascade;

alter table queue_items rename id to subject_id;
alter table queue_items add foreign key (subject_id) references cases on delete cascade;

alter table events rename review_id to subject_id;
alter table events add subject_type text default 'review';
update events set subject_id = place_id, subject_type = case when place_id is not null then 'place' end
where subject_id is null;
alter table events drop place_id, alter subject_type drop default;
alter index events_by_review rename to events_by_subject;

alter table loose_files rename review_id to owner_id;
