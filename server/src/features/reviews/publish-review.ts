import { sql } from 'kysely';
import { currentMonth, MINUTE, Refusal, statusAfter } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import { IS_SUSPENDED } from '../accounts/people';
import { alertShortlists } from '../shortlist/alert-shortlists';
import { changeStatus } from './change-status';
import { joinListedPlace } from './join-listed-place';
import { forEachLockedReview, lockOwnReview } from './lock-review';
import { readOwnReview } from './own-reviews';
import type { ReviewRow } from './tables';
import { checkLater } from './unchecked-reviews';

async function publish(trx: Db, scheduled: ReviewRow, at: Date) {
  if (!statusAfter(scheduled, 'publish')) throw new Refusal('wrong_status');
  const review = await joinListedPlace(trx, scheduled, at);
  if (review.superseded) return;
  await changeStatus(trx, review, { action: 'publish', actorId: review.authorId, createdAt: at });
  await alertShortlists(trx, review.id, at);
  await checkLater(trx, review.id);
}

export const publishReview: Handler<'publishReview'> = ({ db, now }, { id }, { user, links }) =>
  db.transaction().execute(async (trx) => {
    await publish(trx, await lockOwnReview(trx, id, user.id), now());
    return readOwnReview(trx, id, links);
  });

const dueReviews = (db: Db, now: Date) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select('reviews.id')
    // One that was set aside would reach no reader, only the moderators.
    .where(sql<boolean>`status = 'pending' and not superseded`)
    .where(sql<boolean>`not ${IS_SUSPENDED} and deleted_at is null`)
    .where('publishMonth', '<=', currentMonth(now));

export const publishDueReviews: Job = {
  name: 'publish-due-reviews',
  every: 10 * MINUTE,
  async run({ db, now }) {
    // Ids are random, so the order of publication tells nothing of the order of writing.
    const due = await dueReviews(db, now()).orderBy('reviews.id').execute();

    await forEachLockedReview(db, due, async (trx, review) => {
      // Its author may have put it off, or left, since the list was made.
      if (await dueReviews(trx, now()).where('reviews.id', '=', review.id).executeTakeFirst())
        await publish(trx, review, now());
    });
  },
};
