import { sql } from 'kysely';
import { PHOTO, RATING_NAMES, REPORTS_TO_HIDE } from '@rental/domain';
import type { Db } from '../server/src/infra/database/tables';

const ofReview = (table: string, condition = 'true') =>
  `(select count(*) from ${table} where ${table === 'reports' ? 'subject_id' : 'review_id'} = reviews.id and ${condition})`;

const queued = (queue: string, table = 'reviews') =>
  `exists (select from queue_items where subject_id = ${table}.id and queue = '${queue}')`;

const personOf = (column: string) => `(select person_id from users where users.id = ${column})`;

/** What always holds, each with the query for the rows that break it. */
const INVARIANTS = {
  "a place's count and averages are those of its published reviews": `select id from places
    where (review_count, ${RATING_NAMES.map((name) => `avg_${name}`).join()}) is distinct from (
      select row(count(*)::int, ${RATING_NAMES.map((name) => `round(avg(${name}), 1)::float8`).join()})
      from reviews where place_id = places.id and status = 'published' and not superseded)`,
  "a place's card and totals agree with it": `select id from places left join place_totals on place_id = id
    where (review_count, review_count, avg_overall, address_text) is distinct from (
      reviews, (card::json ->> 'reviewCount')::int, (card::json ->> 'avgOverall')::float8, card::json ->> 'addressText')`,
  "a place's photo belongs to one of its published reviews": `select id from places
    where photo_id is not null and not exists (select from photos join reviews on reviews.id = review_id
      where photos.id = photo_id and place_id = places.id and counted)`,
  'helpfulCount is the number of votes': `select id from reviews
    where helpful_count <> ${ofReview('helpful_votes')}`,
  'nobody votes on or reports their own review': `select id from reviews
    where ${ofReview('helpful_votes', `${personOf('user_id')} = ${personOf('author_id')}`)} + ${ofReview('reports', `${personOf('reporter_id')} = ${personOf('author_id')}`)} > 0`,
  'a person has one review that counts per place': `select place_id as id from reviews
    where not superseded group by place_id, ${personOf('author_id')} having count(*) > 1`,
  'a person has one vote per review': `select review_id as id from helpful_votes
    group by review_id, ${personOf('user_id')} having count(*) > 1`,
  'a person has one open report per review': `select subject_id as id from reports
    where status = 'open' and reporter_id is not null
    group by subject_id, source, ${personOf('reporter_id')} having count(*) > 1`,
  'a report counts only if it is from a user whom moderators have not overruled': `select report.id
    from reports report where status = 'open' and counts and (source <> 'user' or exists (
      select from reports earlier where (subject_id, source, status) = (report.subject_id, 'user', 'dismissed')
        and ${personOf('earlier.reporter_id')} = ${personOf('report.reporter_id')}))`,
  'a review that reports hid still has them for moderators to read': `select id from reviews
    where status = 'hidden' and 'auto_hide' = (select action from events
        where subject_id = reviews.id and action in ('hide', 'auto_hide') order by id desc limit 1)
      and ${ofReview('reports', `status = 'open' and source = 'user'`)} < ${REPORTS_TO_HIDE}`,
  'a published review has too few open reports that count to be hidden': `select id from reviews
    where status = 'published' and ${ofReview(
      'reports',
      `status = 'open' and counts
      and reporter_id in (select id from users where deleted_at is null)`,
    )} >= ${REPORTS_TO_HIDE}`,
  'a review is appealed exactly when it has an open appeal': `select id from reviews
    where (status = 'appealed')::int <> ${ofReview('appeals', `status = 'open'`)}`,
  'a removal has a reason, and only a removal is final': `select id from reviews
    where (status in ('removed', 'appealed') and removal_reason is null) or (final and status <> 'removed')`,
  'Reports holds exactly the hidden and the reported reviews': `select id from reviews
    where ${queued('reports')} <> (status = 'hidden' or counted and ${ofReview('reports', `status = 'open'`)} > 0)`,
  'Reports holds exactly the places with an open notice': `select id from places
    where ${queued('reports', 'places')} <> exists (select from reports where subject_id = places.id and status = 'open')`,
  'Appeals holds exactly the appealed reviews': `select id from reviews
    where ${queued('appeals')} <> (status = 'appealed')`,
  'Proofs holds exactly the waiting proofs, less those of pending and superseded reviews': `select id from reviews
    where ${queued('proofs')} <> (status <> 'pending' and not superseded and ${ofReview('proof_documents', `status = 'submitted'`)} > 0)`,
  'nothing deleted has a case or a notification': `select subject_id as id from (
      select subject_type, subject_id from cases
      union select subject_type, subject_id from notifications where subject_id is not null
      except select 'review', id from reviews except select 'place', id from places
      except select 'building', id from buildings except select 'claim', id from claims
      except select 'answer', id from answers) orphans`,
  'a merged place is empty and points at one that is not merged': `select merged.id
    from places merged join places target on target.id = merged.merged_into
    where target.merged_into is not null
      or exists (select from reviews where place_id = merged.id)
      or exists (select from reports where subject_id = merged.id)
      or exists (select from claims where place_id = merged.id)
      or exists (select from review_blocks where place_id = merged.id)`,
  'a claim is accepted exactly when its proof is, and waits in Proofs while that does': `select claims.id
    from claims left join proof_documents on claim_id = claims.id
    where (accepted, ${queued('proofs', 'claims')}) <> ((status = 'accepted') is true, (status = 'submitted') is true)`,
  'an answer has an accepted claim, and a person one answer per review': `select review_id as id
    from answers join claims on claims.id = claim_id
    group by review_id, ${personOf('user_id')} having count(*) > 1 or not every(accepted)`,
  'readers get an answer exactly when a moderator has accepted its latest words': `select answers.id
    from answers join reviews on reviews.id = review_id
    where (answers.status = 'published' and answered) <> (select action in ('accept_answer', 'keep_answer')
      from events where subject_id = answers.id and action ~ '^edit$|_answer$' order by id desc limit 1)`,
  'Reports holds exactly the waiting and the reported answers, less those to superseded reviews': `select answers.id
    from answers join reviews on reviews.id = review_id
    where ${queued('reports', 'answers')} <> (not superseded and (answers.status = 'waiting'
      or exists (select from reports where subject_id = answers.id and status = 'open')))`,
  'a review keeps to the photo limit': `select id from reviews
    where ${ofReview('photos')} > ${PHOTO.perReview}`,
  'a badge stands for an accepted proof': `select id from reviews
    where verified and ${ofReview('proof_documents', `status = 'accepted'`)} = 0`,
};

/** One line for each row that breaks an invariant, so an empty list for a sound database. */
export async function brokenInvariants(db: Db): Promise<string[]> {
  const checks = Object.entries(INVARIANTS).map(
    ([name, query]) => sql`select ${`${name}: `} || id as line from (${sql.raw(query)}) broken`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(checks, sql` union all `)}`.execute(db);
  return rows.map(({ line }) => line);
}
