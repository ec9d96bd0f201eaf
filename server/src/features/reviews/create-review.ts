import { randomUUID } from 'node:crypto';
import {
  notFound,
  Refusal,
  rentYear,
  reviewContentFields,
  DAY,
  type Api,
  type InputOf,
  type PlaceAddress,
  type ReviewContent,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { groupCommit } from '../../infra/database/group-commit';
import { prepareInsert, withId } from '../../infra/database/many-rows';
import type { Db } from '../../infra/database/tables';
import { spend } from '../../infra/rate-limits';
import { lockPlaces } from '../places/lock-place';
import { recalcPlace } from '../places/recalc-place';
import { logEvent } from './events';
import { readOwnReview } from './own-reviews';
import { flagPersonalData, holdsPersonalData } from './personal-data-flag';
import { findPrecedents } from './precedents';
import { alertShortlists } from './publish-review';
import { withTenancyDates } from './review-columns';

const REVIEWS_PER_DAY = { name: 'reviews', max: 20, window: DAY };

const toRow = (input: InputOf<Api['createReview']>, authorId: string, now: Date) => ({
  id: randomUUID() as string,
  facts: {},
  publishMonth: null,
  authorId,
  rentYear: rentYear(input, now),
  status: input.publishMonth ? ('pending' as const) : ('published' as const),
  createdAt: now.toISOString(),
  publishedAt: input.publishMonth ? null : now.toISOString(),
  ...input,
});
type NewReview = ReturnType<typeof toRow>;

const insertReviews = prepareInsert('reviews', [
  ...(Object.keys(reviewContentFields) as (keyof ReviewContent)[]),
  ...(['id', 'placeId', 'authorId', 'idempotencyKey', 'rentYear'] as const),
  ...(['status', 'publishMonth', 'createdAt', 'publishedAt'] as const),
]);

/** An empty place would tell its owner that a review is on the way. */
async function concealIfAddedForReview(trx: Db, { placeId, authorId }: NewReview) {
  await trx
    .updateTable('places')
    .set({ concealed: true })
    .where((eb) => eb.and({ id: placeId, createdBy: authorId, reviewCount: 0 }))
    .execute();
}

/** The caller holds the places' locks. */
async function store(trx: Db, reviews: NewReview[]) {
  if (!reviews[0]) return;
  const at = new Date(reviews[0].createdAt);
  const all = (column: 'id' | 'placeId' | 'authorId') => reviews.map((review) => review[column]);
  await Promise.all([
    insertReviews(trx, ...reviews),
    spend(trx, REVIEWS_PER_DAY, all('authorId'), at),
    logEvent(
      trx,
      ...reviews.map(({ id, authorId, createdAt }) => ({
        action: 'create',
        actorId: authorId,
        reviewId: id,
        createdAt,
      })),
    ),
    recalcPlace(trx, ...all('placeId')),
    alertShortlists(trx, all('id')),
  ]);
  for (const review of reviews) {
    if (review.publishMonth) await concealIfAddedForReview(trx, review);
    if (holdsPersonalData(review)) await flagPersonalData(trx, review, at);
  }
}

type Outcome = { place: PlaceAddress; retryOf?: string | null };

async function createAll(trx: Db, attempts: readonly NewReview[]): Promise<Outcome[]> {
  const placeIds = attempts.map(({ placeId }) => placeId);
  const [places, precedents] = await Promise.all([
    lockPlaces(trx, { ids: placeIds }),
    findPrecedents(trx, attempts),
  ]);
  if (places.some(({ mergedInto }) => mergedInto)) {
    const following = attempts.map(({ placeId, ...attempt }) => ({
      ...attempt,
      placeId: withId(placeId, places).mergedInto ?? placeId,
    }));
    return createAll(trx, following);
  }

  const outcomes = attempts.map(({ id, placeId }) => {
    const place = withId(placeId, places);
    const { kind, reviewId } = precedents.get(id) ?? {};
    if (kind === 'retry') return { place, retryOf: reviewId };
    if (place.withdrawnAt) throw notFound();
    if (kind) throw new Refusal(kind, { reviewId: reviewId ?? undefined });
    return { place };
  });
  await store(
    trx,
    attempts.filter(({ id }) => !precedents.has(id)),
  );
  return outcomes;
}

const creating = groupCommit(createAll);

/** What every review starts with. Reading it back would cost more than it tells. */
const UNTOUCHED = {
  photos: [],
  proof: null,
  verified: false,
  helpfulCount: 0,
  editedAt: null,
  removalReason: null,
  final: false,
  superseded: false,
};

export const createReview: Handler<'createReview'> = async (
  { db, engine, now },
  input,
  { user, links },
) => {
  const review = toRow(input, user.id, now());
  const { place, retryOf } = await creating(engine)(withTenancyDates(review)).catch(
    (error: Error & { constraint?: string }) => {
      // One key sent to two places at once: each request holds only its own place's lock.
      throw error.constraint === 'reviews_key_unique' ? new Refusal('key_reused') : error;
    },
  );
  if (retryOf) return readOwnReview(db, retryOf, links);
  return { place, ...UNTOUCHED, ...review, placeId: place.id };
};
