import { sql } from 'kysely';
import { subjectOf } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import { idsLeadingTo } from '../buildings/building-queries';
import { notify } from '../notifications/notify';
import { SOUGHT_COLUMNS, waitingFor } from './saved-address-keys';

const SAVERS = sql<string[]>`array(
  select user_id from saved_places where place_id = places.id
  union select user_id from saved_buildings
  where building_id = any(${idsLeadingTo(sql.ref('places.buildingId'))}))`;

const findVisible = prepare((db, { reviewId }: Slots<{ reviewId: string }>) =>
  db
    .selectFrom('reviews')
    .innerJoin('places', 'places.id', 'placeId')
    .select([...SOUGHT_COLUMNS, 'unit', 'lat', 'lon', 'authorId', SAVERS.as('savers')])
    .where('reviews.id', '=', reviewId)
    .where(sql<boolean>`counted and listed`),
);

/**
 * Tells of a new review, if readers can see it: once each, all whose shortlist covers its place.
 * Call it after `recalcPlace`, which lists a new address and gives it its building.
 */
export async function alertShortlists(trx: Db, reviewId: string, createdAt: Date) {
  const [visible] = await findVisible(trx, { reviewId });
  if (!visible) return;
  const { savers, authorId, ...place } = visible;
  const waiting = await waitingFor(trx, place);
  for (const userId of [authorId, ...savers]) waiting.delete(userId);

  const review = subjectOf('review', reviewId);
  const readers = savers.filter((userId) => userId !== authorId);
  await notify(trx, readers, review, { action: 'saved_place_reviewed', createdAt });
  await notify(trx, [...waiting], review, { action: 'saved_address_reviewed', createdAt });
}
