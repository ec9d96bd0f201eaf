-- The reason of the decision that a notification tells of.
alter table notifications add reason text;

update notifications item set reason = events.reason from events
where (events.review_id, events.action, events.created_at) = (item.review_id, item.action, item.created_at);
