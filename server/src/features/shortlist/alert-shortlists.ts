import { sql } from 'kysely';
import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { idsLeadingTo } from '../buildings/building-queries';
import { notify } from '../notifications/notify';

/** Tells those who saved a place, its building or its estate of a review that has just appeared there. */
export async function alertShortlists(trx: Db, reviewId: string, createdAt: Date) {
  const savers = await sql<{ userId: string }>`
    select user_id from reviews join places on places.id = place_id, lateral (
      select user_id from saved_places where place_id = places.id
      union select user_id from saved_buildings
      where building_id = any(${idsLeadingTo(sql.ref('places.buildingId'))})
    ) as savers
    where reviews.id = ${reviewId} and user_id <> author_id`.execute(trx);
  const userIds = savers.rows.map(({ userId }) => userId);
  await notify(trx, userIds, subjectOf('review', reviewId), {
    action: 'saved_place_reviewed',
    createdAt,
  });
}
