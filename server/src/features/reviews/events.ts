import type { Insertable } from 'kysely';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db, Tables } from '../../infra/database/tables';
import type { ReviewRow } from './tables';

type Event = Insertable<Tables['events']>;

const insertEvent = prepare((db, event: Slots<Event>) => db.insertInto('events').values(event));

export async function logEvent(trx: Db, event: Event) {
  await insertEvent(trx, event);
}

/** Logs an author's change to a locked review, and makes stale any decision that has not seen it. */
export async function recordAuthorChange(
  trx: Db,
  { id, authorId, version }: ReviewRow,
  action: string,
  createdAt: Date,
) {
  await trx
    .updateTable('reviews')
    .set({ version: version + 1 })
    .where('id', '=', id)
    .execute();
  await logEvent(trx, { action, actorId: authorId, reviewId: id, createdAt });
}
