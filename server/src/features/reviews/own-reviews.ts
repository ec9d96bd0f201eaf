import { sql } from 'kysely';
import { notFound, REVIEWS_PER_PAGE, type OwnReview } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { survivorOfAny } from '../places/place-queries';
import { PHOTOS, REVIEW_COLUMNS } from '../places/public-reviews';
import { PLACE, PROOF_STATE, toInsiderView } from './review-columns';

export const ownReviews = (db: Reader) =>
  db
    .selectFrom('reviews')
    .select(REVIEW_COLUMNS)
    .select([
      'tenancyStart',
      'tenancyEnd',
      'status',
      sql<string | null>`case when status = 'pending' then publish_month end`.as('publishMonth'),
      'removalReason',
      'final',
      'superseded',
      'createdAt',
      'publishedAt',
      'editedAt',
      PHOTOS,
      PROOF_STATE,
      PLACE,
    ]);

const findOwnReview = prepare((db, { id }: Slots<{ id: string }>) =>
  ownReviews(db).where('id', '=', id),
);

export async function readOwnReview(db: Reader, id: string, links: PhotoLinks): Promise<OwnReview> {
  const [review] = await findOwnReview(db, { id });
  if (!review) throw notFound();
  return toInsiderView(review, links);
}

export const listMyReviews: Handler<'listMyReviews'> = async (
  { db },
  { placeId, cursor },
  { user, links },
) => {
  let query = ownReviews(db).where('authorId', '=', user.id);
  if (placeId)
    query = query
      .where('placeId', '=', survivorOfAny(db, placeId))
      .where(sql<boolean>`not superseded`);
  const { items, nextCursor } = await newestFirst(query, {
    table: 'reviews',
    size: REVIEWS_PER_PAGE,
    cursor,
  });
  return { items: items.map((row) => toInsiderView(row, links)), nextCursor };
};
