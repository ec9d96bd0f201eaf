import { sql } from 'kysely';
import { canRemove } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { CaseEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { lockAnyPlace, takeTurnForSeveralPlaces } from '../places/lock-place';
import { changeStatus } from '../reviews/change-status';
import { lockReviewToModerate } from './moderator-reviews';

export type Sanction = Omit<CaseEvent, 'action'> & { actorId: string; reason: string };

/** Gives the ids of these people's reviews, having locked their places and those of `otherIds`. */
export async function lockAllBy(trx: Db, userIds: string[], otherIds: string[] = []) {
  await takeTurnForSeveralPlaces(trx);
  const theirs = await trx
    .selectFrom('reviews')
    .select('id')
    .where(OPEN_TO_MODERATORS)
    .where(
      sql<boolean>`author_id = any(array(select alias.id from users
      join users as alias using (person_id) where users.id = any(${userIds})))`,
    )
    .execute();
  const ids = theirs.map(({ id }) => id);
  const places = await trx
    .selectFrom('reviews')
    .select('placeId')
    .distinct()
    .where(sql<boolean>`id = any(${[...ids, ...otherIds]})`)
    .execute();
  for (const { placeId } of places) await lockAnyPlace(trx, placeId);
  return ids;
}

/** Removes reviews one by one, so that each has its own notification and its own appeal. */
export async function removeAll(trx: Db, ids: string[], sanction: Sanction) {
  for (const id of ids) {
    const review = await lockReviewToModerate(trx, id, sanction.actorId);
    if (canRemove(review)) await changeStatus(trx, review, { ...sanction, action: 'uphold' });
  }
}
