import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';

/** Tells those who saved a place of a review that has just appeared there. */
export async function alertShortlists(trx: Db, reviewId: string) {
  await sql`
    insert into notifications (user_id, type, review_id, created_at)
    select user_id, 'saved_place_reviewed', id, published_at
    from reviews join saved_places using (place_id)
    where id = ${reviewId} and counted and user_id <> author_id`.execute(trx);
}
