import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../infra/database/tables';

export async function logEvent(trx: Db, event: Insertable<Tables['events']>) {
  const { action, actorId, reviewId, placeId, reason, note, createdAt } = event;
  await trx
    .insertInto('events')
    .values({ action, actorId, reviewId, placeId, reason, note, createdAt })
    .execute();
}
