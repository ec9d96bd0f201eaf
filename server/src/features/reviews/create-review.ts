import { notFound, Refusal, rentYear, subjectOf, type Api, type InputOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { logEvent } from '../cases/events';
import { lockAnyPlace } from '../places/lock-place';
import { lockPlaceToReview } from '../places/place-to-review';
import { recalcPlace } from '../places/recalc-place';
import { alertShortlists } from '../shortlist/alert-shortlists';
import { findEarlierReview } from './earlier-reviews';
import { readOwnReview } from './own-reviews';
import { flagPersonalData, holdsPersonalData } from './personal-data-flag';
import { withTenancyDates } from './review-columns';
import { checkLater } from './unchecked-reviews';

type NewReview = Omit<InputOf<Api['createReview']>, 'place'> & { placeId: string };

const insertReview = (trx: Db, input: NewReview, authorId: string, now: Date) =>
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
    .returning(['id', 'title', 'body', 'revision'])
    .executeTakeFirstOrThrow();

/** The place of the review that was stored under this key. Requests with one key take turns. */
async function placeOfKey(trx: Db, authorId: string, idempotencyKey: string) {
  await lockName(trx, `review ${authorId} ${idempotencyKey}`);
  const stored = await trx
    .selectFrom('reviews')
    .select('placeId')
    .where('authorId', '=', authorId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return stored?.placeId;
}

export const createReview: Handler<'createReview'> = (
  services,
  { place, ...input },
  { user, links, spend },
) =>
  services.db.transaction().execute(async (trx) => {
    const now = services.now();
    // A retry must not look its address up again, since that may lead elsewhere by now.
    const storedAt = await placeOfKey(trx, user.id, input.idempotencyKey);
    const { id: placeId, withdrawnAt } =
      storedAt && (place || storedAt === input.placeId)
        ? await lockAnyPlace(trx, storedAt)
        : await lockPlaceToReview(trx, { place, placeId: input.placeId }, user.id, now);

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
    if (!input.publishMonth) await checkLater(trx, review.id);
    await recalcPlace(trx, placeId);
    await alertShortlists(trx, review.id, now);
    return readOwnReview(trx, review.id, links);
  });
