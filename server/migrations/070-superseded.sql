-- A review that a merge set aside is its author's alone, so nothing of it waits for a moderator.
create or replace view waiting_work (queue, id, urgent, waiting_since) as
  select 'reports', id, status = 'hidden', greatest(published_at, coalesce(
    (select min(created_at) from reports where review_id = reviews.id and status = 'open'),
    (select max(created_at) from events where review_id = reviews.id and action in ('hide', 'auto_hide'))
  ))
  from reviews
  where not superseded and (status = 'hidden'
    or status = 'published' and (select count(*) from reports where review_id = reviews.id and status = 'open') > 0)
union all
  select 'reports', place_id, false, min(created_at)
  from reports where place_id is not null and status = 'open' group by place_id
union all
  select 'appeals', review_id, false, created_at from appeals where status = 'open'
union all
  select 'proofs', review_id, false, greatest(submitted_at, published_at)
  from proof_documents proof join reviews on reviews.id = review_id
  where proof.status = 'submitted' and reviews.status <> 'pending' and not superseded;

create function dequeue_review() returns trigger language plpgsql as $$
begin
  delete from queue_items where id = new.id;
  return null;
end $$;
create trigger dequeue after update of superseded on reviews
for each row when (new.superseded) execute function dequeue_review();

-- Earlier merges did not wait for disputes to end. Those are closed, and readers see no change.
delete from notice_contacts using reports, reviews
where reports.id = report_id and reviews.id = review_id and superseded and reports.status = 'open';
update reports set status = 'dismissed' from reviews
where reviews.id = review_id and superseded and reports.status = 'open';
update appeals set status = 'denied' from reviews
where reviews.id = review_id and superseded and appeals.status = 'open';
update reviews set status = 'published', removal_reason = null where superseded and status = 'hidden';
update reviews set status = 'removed' where superseded and status = 'appealed';
delete from queue_items using reviews where reviews.id = queue_items.id and superseded;
