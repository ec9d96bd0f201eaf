import { sql } from 'kysely';
import { currentMonth, MINUTE, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import { changeStatus } from './change-status';
import { lockOwnReview, lockReview } from './lock-review';
import { readOwnReview } from './own-reviews';
import type { ReviewRow } from './tables';

const insertAlerts = prepareSql(
  ({
    id,
    placeId,
    authorId,
    at,
  }: Slots<Pick<ReviewRow, 'id' | 'placeId' | 'authorId'> & { at: Date }>) => sql`
    insert into notifications (user_id, type, review_id, created_at)
    select user_id, 'saved_place_reviewed', ${id}, ${at}
    from saved_places where place_id = ${placeId} and user_id <> ${authorId}`,
);

/** Tells those who saved a place of a review that has just appeared there. */
export async function alertShortlists(
  trx: Db,
  { id, placeId, authorId }: Pick<ReviewRow, 'id' | 'placeId' | 'authorId'>,
  at: Date,
) {
  await insertAlerts(trx, { id, placeId, authorId, at });
}

async function publish(trx: Db, review: ReviewRow, at: Date) {
  await changeStatus(trx, review, { action: 'publish', actorId: review.authorId, createdAt: at });
  if (!review.superseded) await alertShortlists(trx, review, at);
}

export const publishReview: Handler<'publishReview'> = ({ db, now }, { id }, { user, links }) =>
  db.transaction().execute(async (trx) => {
    await publish(trx, await lockOwnReview(trx, id, user.id), now());
    return readOwnReview(trx, id, links);
  });

export const publishDueReviews: Job = {
  name: 'publish-due-reviews',
  every: 10 * MINUTE,
  async run({ db, now }) {
    const month = currentMonth(now());
    const due = await db
      .selectFrom('reviews')
      .innerJoin('users', 'users.id', 'reviews.authorId')
      .select('reviews.id')
      .where(sql<boolean>`status = 'pending' and deleted_at is null and suspended_at is null`)
      .where('publishMonth', '<=', month)
      // Ids are random, so the order of publication tells nothing of the order of writing.
      .orderBy('reviews.id')
      .execute();

    for (const { id } of due) {
      await db
        .transaction()
        .execute(async (trx) => {
          const review = await lockReview(trx, id);
          if (review.publishMonth && review.publishMonth <= month)
            await publish(trx, review, now());
        })
        .catch((error: unknown) => {
          // Its author published or deleted it meanwhile.
          if (!(error instanceof Refusal)) throw error;
        });
    }
  },
};
