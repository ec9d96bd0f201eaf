-- What waits for a moderator. A pending review waits only from the moment it is published.
create view waiting_work (queue, id, urgent, waiting_since) as
  select 'reports', id, status = 'hidden', greatest(published_at, coalesce(
    (select min(created_at) from reports where review_id = reviews.id and status = 'open'),
    (select max(created_at) from events where review_id = reviews.id and action in ('hide', 'auto_hide'))
  ))
  from reviews
  where status = 'hidden'
    or status = 'published' and (select count(*) from reports where review_id = reviews.id and status = 'open') > 0
union all
  select 'reports', place_id, false, min(created_at)
  from reports where place_id is not null and status = 'open' group by place_id
union all
  select 'appeals', review_id, false, created_at from appeals where status = 'open'
union all
  select 'proofs', review_id, false, greatest(submitted_at, published_at)
  from proof_documents proof join reviews on reviews.id = review_id
  where proof.status = 'submitted' and reviews.status <> 'pending';

-- The same, stored, so that a page costs the same however much waits. Triggers keep it up, and so
-- cover deletions by cascade and the expiry of proofs too.
create table queue_items (
  queue text collate "C" not null,
  id uuid not null,
  urgent boolean not null,
  waiting_since timestamptz not null,
  rank bigint not null generated always as (
    (not urgent)::int * 10000000000000 + extract(epoch from waiting_since at time zone 'UTC') * 1000
  ) stored,
  primary key (id, queue)
);
create index queue_items_in_order on queue_items (queue, rank, id);
create index queue_items_by_age on queue_items (queue, waiting_since);

create function requeue(target_queue text, target uuid) returns void language plpgsql as $$
begin
  insert into queue_items (queue, id, urgent, waiting_since)
  select * from waiting_work where queue = target_queue and id = target
  on conflict (id, queue) do update set urgent = excluded.urgent, waiting_since = excluded.waiting_since;
  if not found then
    delete from queue_items where id = target and queue = target_queue;
  end if;
end $$;

create function requeue_reported() returns trigger language plpgsql as $$
begin
  perform requeue('reports', target)
  from (select distinct unnest(array[old.review_id, old.place_id, new.review_id, new.place_id]) as target) targets
  where target is not null;
  return null;
end $$;
create trigger requeue after insert or update or delete on reports
for each row execute function requeue_reported();

create function requeue_its_review() returns trigger language plpgsql as $$
begin
  perform requeue(tg_argv[0], coalesce(new.review_id, old.review_id));
  return null;
end $$;
create trigger requeue after insert or update of status or delete on appeals
for each row execute function requeue_its_review('appeals');
create trigger requeue after insert or update of status or delete on proof_documents
for each row execute function requeue_its_review('proofs');

create function requeue_review() returns trigger language plpgsql as $$
begin
  perform requeue('reports', old.id);
  if old.status = 'pending' then
    -- Expiry does not take the review's lock.
    perform from proof_documents where review_id = old.id for share;
    perform requeue('proofs', old.id);
  end if;
  return null;
end $$;
create trigger requeue after update of status or delete on reviews
for each row execute function requeue_review();

-- A queue's size is the sum of its rows, which a job folds into one. A single counter row would
-- make every report and decision wait for the others.
create table queue_tallies (
  queue text not null,
  change int not null
);

create function tally_queue() returns trigger language plpgsql as $$
begin
  insert into queue_tallies values (coalesce(new.queue, old.queue), case tg_op when 'INSERT' then 1 else -1 end);
  return null;
end $$;
create trigger tally after insert or delete on queue_items for each row execute function tally_queue();
