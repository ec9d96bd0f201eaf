import { sql } from 'kysely';
import { canRemove } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import type { CaseEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { lockAnyPlace } from '../places/lock-place';
import { changeStatus } from '../reviews/change-status';
import { lockReviewToModerate } from './moderator-reviews';

export type Sanction = Omit<CaseEvent, 'action'> & { actorId: string; reason: string };

const isOneOf = (column: string, userIds: string[]) =>
  sql<boolean>`(${sql.join(
    userIds.map((id) => isSamePerson(column, id)),
    sql` or `,
  )})`;

/** Removes these people's reviews one by one, so that each has its own notice and its own appeal. */
export async function removeAllBy(trx: Db, userIds: string[], sanction: Sanction) {
  const reviews = await trx
    .selectFrom('reviews')
    .select(['id', 'placeId'])
    .where(OPEN_TO_MODERATORS)
    .where(isOneOf('authorId', userIds))
    .execute();
  // In order of id, as whoever locks several places does.
  for (const placeId of reviews.map((review) => review.placeId).sort())
    await lockAnyPlace(trx, placeId);

  for (const { id } of reviews) {
    const review = await lockReviewToModerate(trx, id, sanction.actorId);
    if (canRemove(review)) await changeStatus(trx, review, { ...sanction, action: 'uphold' });
  }
}
