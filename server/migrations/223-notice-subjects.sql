-- The log outlives a review, and tells by this what had been decided before the review was deleted.
alter table notices add subject_id uuid;
update notices set subject_id = reports.subject_id from reports where reports.id = notices.id;
