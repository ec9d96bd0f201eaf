import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { DAY, notFound, Refusal, rentYear } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { spend } from '../../infra/rate-limits';
import { lockPlace } from '../places/lock-place';
import { recalcPlace } from '../places/recalc-place';
import { logEvent } from './events';
import { readOwnReview } from './own-reviews';
import { flagPersonalData } from './personal-data-flag';
import { alertShortlists } from './publish-review';
import { withTenancyDates } from './review-columns';

const REVIEWS_PER_DAY = { name: 'reviews', max: 20, window: DAY };

interface Attempt {
  authorId: string;
  placeId: string;
  idempotencyKey: string;
}

/** Gives the review that a retry already made, and refuses an attempt that may not make one. */
async function findEarlierResult(
  trx: Db,
  { authorId, placeId, idempotencyKey }: Attempt,
  now: Date,
) {
  const own = trx.selectFrom('reviews').select('id').where('authorId', '=', authorId);
  const { retried, existingId, deleted, blocked } = await trx
    .selectNoFrom((eb) => [
      jsonObjectFrom(own.select('placeId').where('idempotencyKey', '=', idempotencyKey)).as(
        'retried',
      ),
      own
        .where('placeId', '=', placeId)
        .where(sql<boolean>`not superseded`)
        .as('existingId'),
      eb
        .exists(
          eb.selectFrom('deletedReviewKeys').where((key) => key.and({ authorId, idempotencyKey })),
        )
        .as('deleted'),
      eb
        .exists(
          eb
            .selectFrom('reviewBlocks')
            .where((block) => block.and({ authorId, placeId }))
            .where(sql<boolean>`coalesce(expires_at > ${now}, true)`),
        )
        .as('blocked'),
    ])
    .executeTakeFirstOrThrow();

  if (retried?.placeId === placeId) return retried.id;
  if (deleted) throw new Refusal('review_deleted');
  if (existingId) throw new Refusal('already_reviewed', { reviewId: existingId });
  if (blocked) throw new Refusal('review_blocked');
  return null;
}

/** An empty place would tell its owner that a review is on the way. */
async function concealIfAddedForReview(trx: Db, { placeId, authorId }: Attempt) {
  await trx
    .updateTable('places')
    .set({ concealed: true })
    .where((eb) => eb.and({ id: placeId, createdBy: authorId, reviewCount: 0 }))
    .execute();
}

export const createReview: Handler<'createReview'> = ({ db, now }, input, { user, links }) =>
  db.transaction().execute(async (trx) => {
    const place = await lockPlace(trx, input.placeId);
    if (place.withdrawnAt) throw notFound();
    const createdAt = now();
    const review = { ...withTenancyDates(input), placeId: place.id, authorId: user.id };

    const earlierId = await findEarlierResult(trx, review, createdAt);
    if (earlierId) return readOwnReview(trx, earlierId, links);

    await spend(trx, REVIEWS_PER_DAY, user.id, createdAt);
    const { id } = await trx
      .insertInto('reviews')
      .values({
        ...review,
        rentYear: rentYear(input, createdAt),
        status: input.publishMonth ? 'pending' : 'published',
        createdAt,
        publishedAt: input.publishMonth ? null : createdAt,
      })
      .onConflict((conflict) => conflict.constraint('reviews_key_unique').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('key_reused'));
    await logEvent(trx, { action: 'create', actorId: user.id, reviewId: id, createdAt });
    await flagPersonalData(trx, { ...review, id }, createdAt);
    if (input.publishMonth) {
      await concealIfAddedForReview(trx, review);
    } else {
      await recalcPlace(trx, place.id);
      await alertShortlists(trx, { ...review, id }, createdAt);
    }
    return readOwnReview(trx, id, links);
  });
