import { sql, type NotNull } from 'kysely';
import { BURST_SPAN, fingerprintsOf, RATING_NAMES, type Posted } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { withTenancyMonths } from '../reviews/review-columns';

/** Of each kind of evidence, so that a check costs the same however much has been written. */
const MOST = sql.lit(50);

/** Leaves out reports on moderators' reviews, since the flag would tell them who reported. */
const REPORTED_OTHERS = sql<boolean>`exists (select from reports
  join reviews as reported on reported.id = reports.subject_id
  join users as author on author.id = reported.author_id
  where ${isSamePerson('reporterId', sql.ref('users.id'))} and source = 'user'
    and reports.status = 'open' and reported.place_id = reviews.place_id
    and author.role <> 'moderator')`.as('reportedOthers');

/** Those of the reviews that readers see. A flag must never rest on one that they do not. */
export async function readPublished(db: Db, ids: string[]): Promise<Posted[]> {
  const rows = await db
    .selectFrom('reviews')
    .innerJoin('places', 'places.id', 'placeId')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['reviews.id', 'body', ...RATING_NAMES])
    .select(['tenancyStart', 'tenancyEnd', 'publishedAt', 'placeId', 'buildingId', 'type', 'unit'])
    .select(['personId', 'users.createdAt as joinedAt', REPORTED_OTHERS])
    .where(sql<boolean>`reviews.id = any(${ids}) and counted and listed`)
    .$narrowType<{ publishedAt: NotNull }>()
    .execute();
  return rows.map(withTenancyMonths);
}

/** The newest reviews of its place, its building and its author, and those that may share its text. */
export async function readEvidence(db: Db, review: Posted) {
  const since = Date.parse(review.publishedAt) - BURST_SPAN;
  const newest = sql`and counted order by reviews.newest_rank desc limit ${MOST}`;
  const { rows } = await sql<{ id: string }>`
    (select id from reviews where place_id = ${review.placeId} ${newest})
    union (select id from reviews where newest_rank >= ${since} and place_id = any(array(
      select id from places where building_id = ${review.buildingId} and listed)) ${newest})
    union (select id from reviews where author_id = any(array(
      select id from users where person_id = ${review.personId})) ${newest})
    union select review_id from text_fingerprints
      where fingerprint = any(${fingerprintsOf(review.body)})`.execute(db);
  return readPublished(
    db,
    rows.map(({ id }) => id),
  );
}

/** A fingerprint leads only to its latest review, whose ring holds the earlier copies. */
export async function rememberText(db: Db, { id, body }: Posted) {
  await sql`
    insert into text_fingerprints
    select unnest(${fingerprintsOf(body)}::int[]), id
    from (select id from reviews where id = ${id} for key share) as review
    on conflict (fingerprint) do update set review_id = excluded.review_id`.execute(db);
}
