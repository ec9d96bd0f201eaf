import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import {
  DAY,
  findPersonalData,
  notFound,
  Refusal,
  rentYear,
  type Api,
  type InputOf,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pipelinedTransaction } from '../../infra/database/pipelining';
import { prepare, prepareSql, type Slots } from '../../infra/database/prepare';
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
  createdAt: Date;
}

type Precedent = {
  kind: 'retry' | 'key_reused' | 'review_deleted' | 'already_reviewed' | 'review_blocked';
  id: string;
};

/** What stands in the way of an attempt, weightiest first. */
const findPrecedents = prepareSql(
  ({ authorId, placeId, idempotencyKey: key, createdAt }: Slots<Attempt>) => sql<Precedent>`
    select 1 as weight, case place_id when ${placeId} then 'retry' else 'key_reused' end as kind, id
    from reviews where author_id = ${authorId} and idempotency_key = ${key}
    union all select 2, 'review_deleted', null
    from deleted_review_keys where author_id = ${authorId} and idempotency_key = ${key}
    union all select 3, 'already_reviewed', id
    from reviews where author_id = ${authorId} and place_id = ${placeId} and not superseded
    union all select 4, 'review_blocked', null
    from review_blocks where author_id = ${authorId} and place_id = ${placeId}
      and coalesce(expires_at > ${createdAt}, true)
    order by weight`,
);

const toRow = (input: InputOf<Api['createReview']>, attempt: Attempt) => ({
  ...withTenancyDates(input),
  ...attempt,
  id: randomUUID(),
  rentYear: rentYear(input, attempt.createdAt),
  status: input.publishMonth ? ('pending' as const) : ('published' as const),
  publishedAt: input.publishMonth ? null : attempt.createdAt,
});

const insertReview = prepare((db, row: Slots<ReturnType<typeof toRow>>) =>
  db.insertInto('reviews').values(row),
);

/** An empty place would tell its owner that a review is on the way. */
async function concealIfAddedForReview(trx: Db, { placeId, authorId }: Attempt) {
  await trx
    .updateTable('places')
    .set({ concealed: true })
    .where((eb) => eb.and({ id: placeId, createdBy: authorId, reviewCount: 0 }))
    .execute();
}

export const createReview: Handler<'createReview'> = ({ engine, now }, input, { user, links }) => {
  async function createAt(trx: Db, placeId: string) {
    const attempt = {
      authorId: user.id,
      placeId,
      idempotencyKey: input.idempotencyKey,
      createdAt: now(),
    };
    const [place, [precedent]] = await Promise.all([
      lockPlace(trx, placeId),
      findPrecedents(trx, attempt),
    ]);
    if (place.id !== placeId) return createAt(trx, place.id);
    if (precedent?.kind === 'retry') return readOwnReview(trx, precedent.id, links);
    if (place.withdrawnAt) throw notFound();
    if (precedent) throw new Refusal(precedent.kind, { reviewId: precedent.id ?? undefined });

    const review = toRow(input, attempt);
    const { id, createdAt } = review;
    const [, created] = await Promise.all([
      insertReview(trx, review),
      readOwnReview(trx, id, links),
      spend(trx, REVIEWS_PER_DAY, user.id, createdAt),
      logEvent(trx, { action: 'create', actorId: user.id, reviewId: id, createdAt }),
      ...(review.publishMonth
        ? [concealIfAddedForReview(trx, attempt)]
        : [recalcPlace(trx, placeId), alertShortlists(trx, review, createdAt)]),
    ]);
    if (findPersonalData(`${review.title}\n${review.body}`).length > 0)
      await flagPersonalData(trx, review, createdAt);
    return created;
  }

  return pipelinedTransaction(engine, (trx) => createAt(trx, input.placeId)).catch(
    (error: Error & { constraint?: string }) => {
      // One key sent to two places at once: each request holds only its own place's lock.
      throw error.constraint === 'reviews_key_unique' ? new Refusal('key_reused') : error;
    },
  );
};
