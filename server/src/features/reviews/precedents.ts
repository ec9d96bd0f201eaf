import { sql } from 'kysely';
import { packRows, unpackRows } from '../../infra/database/many-rows';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import type { ReviewRow } from './tables';

type Attempt = Pick<ReviewRow, 'id' | 'authorId' | 'placeId' | 'idempotencyKey' | 'createdAt'>;

interface Precedent {
  attemptId: string;
  kind: 'retry' | 'key_reused' | 'review_deleted' | 'already_reviewed' | 'review_blocked';
  reviewId: string | null;
}

const find = prepareSql(
  ({ packed }: Slots<{ packed: string }>) => sql<Precedent>`
    select attempt.id as attempt_id, precedent.*
    from ${unpackRows('reviews', packed)} as attempt, lateral (
      select 1, case place_id when attempt.place_id then 'retry' else 'key_reused' end, id
      from reviews where author_id = attempt.author_id and idempotency_key = attempt.idempotency_key
      union all select 2, 'review_deleted', null
      from deleted_review_keys
      where author_id = attempt.author_id and idempotency_key = attempt.idempotency_key
      union all select 3, 'already_reviewed', id
      from reviews where author_id = attempt.author_id and place_id = attempt.place_id and not superseded
      union all select 4, 'review_blocked', null
      from review_blocks where author_id = attempt.author_id and place_id = attempt.place_id
        and coalesce(expires_at > attempt.created_at, true)
      order by 1 limit 1
    ) as precedent (weight, kind, review_id)`,
);

/** The weightiest thing that stands in each attempt's way, by the attempt's id. */
export async function findPrecedents(trx: Db, attempts: readonly Attempt[]) {
  const packed = packRows(
    attempts.map(({ id, authorId, placeId, idempotencyKey, createdAt }) => ({
      id,
      authorId,
      placeId,
      idempotencyKey,
      createdAt,
    })),
  );
  return new Map((await find(trx, { packed })).map((found) => [found.attemptId, found]));
}
