import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';

/** Has a job look for patterns around a review, so that no writer waits for that. */
export async function checkLater(trx: Db, reviewId: string) {
  await trx.insertInto('uncheckedReviews').values({ reviewId }).execute();
}

/** The same for a person's published review of a place, if they have one. */
export async function checkTheirsLater(trx: Db, userId: string, placeId: string) {
  const theirs = trx
    .selectFrom('reviews')
    .select('id')
    .where(isSamePerson('authorId', userId))
    .where('placeId', '=', placeId)
    .where(sql<boolean>`counted`);
  await trx.insertInto('uncheckedReviews').columns(['reviewId']).expression(theirs).execute();
}

export async function markChecked(db: Db, id: number) {
  await db.deleteFrom('uncheckedReviews').where('id', '=', id).execute();
}
