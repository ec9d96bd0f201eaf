import type { Db } from '../../infra/database/tables';
import { eraseReview } from '../reviews/delete-review';
import { forEachLockedReview } from '../reviews/lock-review';

export const reviewsBy = (db: Db, authorId: string) =>
  db.selectFrom('reviews').select(['id', 'counted']).where('authorId', '=', authorId).execute();

export const eraseReviews = (db: Db, reviews: { id: string }[], now: Date) =>
  forEachLockedReview(db, reviews, (trx, review) => eraseReview(trx, review, now));
