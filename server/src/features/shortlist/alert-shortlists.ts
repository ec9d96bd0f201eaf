import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { notify } from '../notifications/notify';

/** Tells those who saved a place of a review that has just appeared there. */
export async function alertShortlists(trx: Db, reviewId: string, createdAt: Date) {
  const savers = await trx
    .selectFrom('reviews')
    .innerJoin('savedPlaces', 'savedPlaces.placeId', 'reviews.placeId')
    .select('userId')
    .where('reviews.id', '=', reviewId)
    .whereRef('userId', '!=', 'authorId')
    .execute();
  const userIds = savers.map(({ userId }) => userId);
  await notify(trx, userIds, subjectOf('review', reviewId), {
    action: 'saved_place_reviewed',
    createdAt,
  });
}
