import { sql, type Expression } from 'kysely';
import type { ReviewObstacle } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import { isSamePerson, personOf } from '../accounts/people';
import { hasClaimed } from '../places/claims-on';

type Attempt = { authorId: string; placeId: string; idempotencyKey: string; now: Date };

type EarlierReview =
  | { outcome: 'retry' | 'key_reused' | 'already_reviewed'; reviewId: string }
  | { outcome: 'review_deleted' | ReviewObstacle; reviewId: null };

export const isBarInForce = (now: Date | Expression<Date>) =>
  sql<boolean>`coalesce(review_blocks.expires_at > ${now}, true)`;

/** What keeps an account that has no review of a place from writing one, or null. */
export const obstacleToReviewing = (
  userId: string | Expression<string>,
  placeId: Expression<unknown>,
  now: Date | Expression<Date>,
) => sql<ReviewObstacle | null>`case
  when exists (select from reviews where place_id = ${placeId} and not superseded
    and ${isSamePerson('authorId', userId)} and author_id <> ${userId}) then 'reviewed_from_another_account'
  when exists (select from review_blocks where place_id = ${placeId}
    and person_id = ${personOf(userId)} and ${isBarInForce(now)}) then 'review_blocked'
  when ${hasClaimed(userId, placeId)} then 'own_property'
  end`;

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
    union all select 4, null, obstacle
    from (select ${obstacleToReviewing(authorId, placeId, now)}) as found (obstacle) where obstacle is not null
    order by precedence limit 1`,
);
