import { sql } from 'kysely';
import { prepareSql, type Slots } from '../../infra/database/prepare';

type Attempt = { authorId: string; placeId: string; idempotencyKey: string; now: Date };

type EarlierReview =
  | { outcome: 'retry' | 'key_reused' | 'already_reviewed'; reviewId: string }
  | { outcome: 'review_deleted' | 'review_blocked'; reviewId: null };

/** The first reason, if any, for which an author's earlier review rules out storing a new one. */
export const findEarlierReview = prepareSql(
  ({ authorId, placeId, idempotencyKey, now }: Slots<Attempt>) => sql<EarlierReview>`
    select 1 as precedence, id as review_id,
      case place_id when ${placeId} then 'retry' else 'key_reused' end as outcome
    from reviews where author_id = ${authorId} and idempotency_key = ${idempotencyKey}
    union all select 2, null, 'review_deleted'
    from deleted_review_keys where author_id = ${authorId} and idempotency_key = ${idempotencyKey}
    union all select 3, id, 'already_reviewed'
    from reviews where author_id = ${authorId} and place_id = ${placeId} and not superseded
    union all select 4, null, 'review_blocked'
    from review_blocks where author_id = ${authorId} and place_id = ${placeId}
      and coalesce(expires_at > ${now}, true)
    order by precedence limit 1`,
);
