import { sql } from 'kysely';
import { LONGEST_LIST, type ReviewCase } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import type { Viewer } from './case-parts';
import { listedReviews } from './listed-reviews';
import { logLinkedView } from './log-linked-view';

const stillFlagged = (db: Db) =>
  db.selectFrom('ringMembers').where(sql<boolean>`exists (select from reports
    where subject_id = review_id and status = 'open' and pattern is not null)`);

/** A ring's victims come first in the Queue, so their cases lead to it too. */
export async function readRing(
  db: Db,
  reviewId: string,
  viewer: Viewer,
): Promise<ReviewCase['ring']> {
  const byItsReporters = sql`array(select reviews.id from reports
    join reviews on author_id = reporter_id
      and place_id = (select place_id from reviews where id = ${reviewId})
    where subject_id = ${reviewId} and reports.status = 'open' and source = 'user')`;
  const member = await stillFlagged(db)
    .select('ringId')
    .where(sql<boolean>`review_id = any(${byItsReporters} || ${reviewId}::uuid)`)
    .orderBy(sql`review_id = ${reviewId}`, 'desc')
    .executeTakeFirst();
  if (!member) return null;

  const members = stillFlagged(db).select('reviewId').where('ringId', '=', member.ringId);
  const listed = listedReviews(db, viewer.now)
    .where((eb) => eb.not(isSamePerson('authorId', viewer.user.id)))
    .orderBy('publishedAt')
    .limit(LONGEST_LIST);
  const reviews = await listed.where(sql<boolean>`reviews.id = any(array${members})`).execute();
  if (reviews.length < 2) return null;

  const ids = reviews.map(({ id }) => id);
  const hidden = await listed
    .where('status', '=', 'hidden')
    .where(
      sql<boolean>`reviews.id <> all(${ids}) and reviews.id = any(array(
      select subject_id from reports join reviews as theirs on theirs.author_id = reporter_id
      where theirs.id = any(${ids}) and reports.status = 'open' and counts))`,
    )
    .execute();
  await logLinkedView(db, reviewId, viewer);
  return { reviews, hidden };
}
