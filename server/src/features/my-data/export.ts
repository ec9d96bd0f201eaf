import type { Handler } from '../../http/handler';
import { USER_COLUMNS } from '../accounts/users';
import { exportParticipation } from './participation';
import { savedPlaces } from '../shortlist/saved-places';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { ownReviews } from '../reviews/own-reviews';
import { toInsiderView } from '../reviews/review-columns';

export const exportMyData: Handler<'exportMyData'> = async (
  { db, now },
  _input,
  { user: { id }, links },
) => {
  const reviews = await ownReviews(db).where('authorId', '=', id).orderBy('createdAt').execute();
  return {
    exportedAt: now().toISOString(),
    account: await db
      .selectFrom('users')
      .select([...USER_COLUMNS, 'email', 'pushToken'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    appleAccounts: await db
      .selectFrom('appleAccounts')
      .select('subject')
      .where('userId', '=', id)
      .execute(),
    signIns: await db
      .selectFrom('sessions')
      .select('lastUsedAt')
      .where('userId', '=', id)
      .execute(),
    reviews: reviews.map((review) => toInsiderView(review, links)),
    earlierTexts: await db
      .selectFrom('reviewRevisions')
      .innerJoin('reviews', 'reviews.id', 'reviewId')
      .selectAll('reviewRevisions')
      .where('authorId', '=', id)
      .execute(),
    placesAdded: await db
      .selectFrom('places')
      .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'createdAt'])
      .where('createdBy', '=', id)
      .execute(),
    placesBarredFrom: await db
      .selectFrom('reviewBlocks')
      .select(['placeId', 'expiresAt'])
      .where('authorId', '=', id)
      .execute(),
    shortlist: await savedPlaces(db, id)
      .select([...ADDRESS_COLUMNS, 'savedAt'])
      .execute(),
    ...(await exportParticipation(db, id)),
  };
};
