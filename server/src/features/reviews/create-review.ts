import { notFound, Refusal, rentYear, subjectOf, type Api, type InputOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { logEvent } from '../cases/events';
import { lockPlace } from '../places/lock-place';
import { recalcPlace } from '../places/recalc-place';
import { concealIfAddedBy } from '../places/update-place';
import { alertShortlists } from '../shortlist/alert-shortlists';
import { findEarlierReview } from './earlier-reviews';
import { readOwnReview } from './own-reviews';
import { flagPersonalData, holdsPersonalData } from './personal-data-flag';
import { withTenancyDates } from './review-columns';

const insertReview = (trx: Db, input: InputOf<Api['createReview']>, authorId: string, now: Date) =>
  trx
    .insertInto('reviews')
    .values({
      ...withTenancyDates(input),
      authorId,
      rentYear: rentYear(input, now),
      status: input.publishMonth ? 'pending' : 'published',
      createdAt: now,
      publishedAt: input.publishMonth ? null : now,
    })
    // One key sent to two places at once: each request holds only its own place's lock.
    .onConflict((conflict) => conflict.constraint('reviews_key_unique').doNothing())
    .returning(['id', 'title', 'body', 'revision'])
    .executeTakeFirstOrThrow(() => new Refusal('key_reused'));

export const createReview: Handler<'createReview'> = (services, input, { user, links, spend }) =>
  services.db.transaction().execute(async (trx) => {
    const now = services.now();
    const { id: placeId, withdrawnAt } = await lockPlace(trx, input.placeId);

    const attempt = { authorId: user.id, placeId, idempotencyKey: input.idempotencyKey, now };
    const [earlier] = await findEarlierReview(trx, attempt);
    if (earlier?.outcome === 'retry') return readOwnReview(trx, earlier.reviewId, links);
    if (withdrawnAt) throw notFound();
    if (earlier) throw new Refusal(earlier.outcome, { reviewId: earlier.reviewId ?? undefined });

    await spend(trx);
    const review = await insertReview(trx, { ...input, placeId }, user.id, now);
    await logEvent(trx, subjectOf('review', review.id), {
      action: 'create',
      actorId: user.id,
      createdAt: now,
    });
    if (holdsPersonalData(review)) await flagPersonalData(trx, review, now);
    if (input.publishMonth) await concealIfAddedBy(trx, placeId, user.id);
    else await alertShortlists(trx, review.id, now);
    await recalcPlace(trx, placeId);
    return readOwnReview(trx, review.id, links);
  });
