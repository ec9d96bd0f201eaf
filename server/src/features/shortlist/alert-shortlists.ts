import { sql } from 'kysely';
import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { idsLeadingTo } from '../buildings/building-queries';
import { notify } from '../notifications/notify';
import { SOUGHT_COLUMNS, waitingFor } from './saved-address-keys';

const SAVERS = sql<string[]>`array(
  select user_id from saved_places where place_id = places.id
  union select user_id from saved_buildings
  where building_id = any(${idsLeadingTo(sql.ref('places.buildingId'))}))`;

/** Tells of a review that has just appeared: once each, all whose shortlist covers its place. */
export async function alertShortlists(trx: Db, reviewId: string, createdAt: Date) {
  const { savers, authorId, ...place } = await trx
    .selectFrom('reviews')
    .innerJoin('places', 'places.id', 'placeId')
    .select([...SOUGHT_COLUMNS, 'unit', 'lat', 'lon', 'authorId', SAVERS.as('savers')])
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow();
  const waiting = await waitingFor(trx, place);
  for (const userId of [authorId, ...savers]) waiting.delete(userId);

  const review = subjectOf('review', reviewId);
  const readers = savers.filter((userId) => userId !== authorId);
  await notify(trx, readers, review, { action: 'saved_place_reviewed', createdAt });
  await notify(trx, [...waiting], review, { action: 'saved_address_reviewed', createdAt });
}
