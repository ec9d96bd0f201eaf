import { sql } from 'kysely';
import { groupBy } from '@rental/domain';
import { updateRows, upsertRows } from '../../infra/database/bulk';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import { assignBuilding } from '../buildings/assign-buildings';
import { BUILDING_OF_PLACE } from '../buildings/building-queries';
import { CARD_SHAPE } from './card';
import { findCountedReviews } from './counted-reviews';
import { indexPlaces } from './index-place';
import { markTotalsStale } from './mark-stale';
import { perPlace } from './per-place';
import { ADDRESS_COLUMNS } from './place-queries';
import { sumUpPlace } from './sum-up-place';

const findPlaces = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('places')
    .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'approximate', 'concealed'])
    .select([
      BUILDING_OF_PLACE.as('buildingId'),
      'buildingId as formerBuildingId',
      'size as formerSize',
    ])
    .where(sql<boolean>`id = any(${ids})`),
);

async function recalcPlaces(trx: Db, ids: string[]) {
  const reviewsAt = groupBy(await findCountedReviews(trx, { ids }), ({ placeId }) => placeId);
  const stored = await findPlaces(trx, { ids });
  const places = stored.map((place) => {
    const { columns, totals } = sumUpPlace(place, reviewsAt.get(place.id) ?? []);
    const concealed = place.concealed && totals.reviews === 0;
    const moved = place.buildingId !== place.formerBuildingId || columns.size !== place.formerSize;
    return { moved, totals, columns: { concealed, ...columns } };
  });
  const movedIds = places.flatMap(({ moved, columns }) => (moved ? columns.id : []));
  // The totals that they leave: a building's, or the map's for a number of rooms.
  if (movedIds.length > 0) await markTotalsStale(trx, movedIds);

  const [columns, totals] = [places.map((each) => each.columns), places.map((each) => each.totals)];
  await updateRows(trx, 'places', columns);
  const changed = await upsertRows(trx, 'placeTotals', ['placeId'], totals);
  const changedIds = changed.map(({ placeId }) => placeId);
  await markTotalsStale(trx, [...changedIds, ...movedIds]);

  // Its first published review lists a place.
  for (const { id, concealed } of stored) {
    const [review] = reviewsAt.get(id) ?? [];
    if (concealed && review) await listPlace(trx, id, review.publishedAt);
  }
}

/** Lists and buildings go by a place's age, which must not tell how long its review waited. */
async function listPlace(trx: Db, id: string, createdAt: string) {
  await trx.updateTable('places').set({ createdAt }).where('id', '=', id).execute();
  await followAddress(trx, id);
}

/** Recomputes what a place stores about its published reviews. The caller holds `lockPlace`. */
export const recalcPlace = (trx: Db, id: string) => recalcPlaces(trx, [id]);

export const placeTotals = perPlace({
  name: 'places',
  version: `2 ${CARD_SHAPE}`,
  tables: ['places', 'placeTotals'],
  recompute: recalcPlaces,
  feedsOthers: true,
});

/** `recalcPlace` for places whose locks the caller lacks. A busy one is left to the job. */
export const recalcFreePlaces = placeTotals.recompute;

/** `recalcPlace` for a place that is new, or whose address, pin or being listed has changed. */
export async function followAddress(trx: Db, id: string): Promise<void> {
  await indexPlaces(trx, [id]);
  await recalcFreePlaces(trx, [...new Set([id, ...(await assignBuilding(trx, id))])]);
}
