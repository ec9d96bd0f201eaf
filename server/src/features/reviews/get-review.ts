import { notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { IS_LISTED } from '../places/place-queries';
import { forReaders, publicReviews } from '../places/public-reviews';
import { PLACE } from './review-columns';

export const getReview: Handler<'getReview'> = async ({ db }, { id }, { links }) => {
  const found = await publicReviews(db)
    .innerJoin('places', 'places.id', 'reviews.placeId')
    .select(PLACE)
    .where('reviews.id', '=', id)
    .where(IS_LISTED)
    .execute();
  const [review] = await forReaders(db, found, links);
  if (!review) throw notFound();
  return review;
};
