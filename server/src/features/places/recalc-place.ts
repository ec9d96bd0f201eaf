import { sql } from 'kysely';
import { groupBy } from '@rental/domain';
import { updateRows, upsertRows } from '../../infra/database/bulk';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import { CARD_SHAPE } from './card';
import { findCountedReviews } from './counted-reviews';
import { markTotalsStale } from './mark-stale';
import { perPlace } from './per-place';
import { ADDRESS_COLUMNS } from './place-queries';
import { sumUpPlace } from './sum-up-place';

const NEWEST_PHOTO = sql<string | null>`(
  select photos.id from reviews join photos on review_id = reviews.id
  where place_id = places.id and counted order by published_at desc, reviews.id, "order" limit 1)`;

const findPlaces = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('places')
    .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'approximate', 'concealed'])
    .select(NEWEST_PHOTO.as('photoId'))
    .where(sql<boolean>`id = any(${ids})`),
);

async function recalcPlaces(trx: Db, ids: string[]) {
  const reviewsAt = groupBy(await findCountedReviews(trx, { ids }), ({ placeId }) => placeId);
  const places = (await findPlaces(trx, { ids })).map((place) => {
    const { columns, totals } = sumUpPlace(place, reviewsAt.get(place.id) ?? []);
    return { totals, columns: { concealed: place.concealed && totals.reviews === 0, ...columns } };
  });
  const [columns, totals] = [places.map((each) => each.columns), places.map((each) => each.totals)];
  await updateRows(trx, 'places', columns);
  const changed = await upsertRows(trx, 'placeTotals', ['placeId'], totals);
  const changedIds = changed.map(({ placeId }) => placeId);
  await markTotalsStale(trx, changedIds);
}

/** Recomputes what a place stores about its published reviews. The caller holds `lockPlace`. */
export const recalcPlace = (trx: Db, id: string) => recalcPlaces(trx, [id]);

export const placeTotals = perPlace({
  name: 'places',
  version: `1 ${CARD_SHAPE}`,
  tables: ['places', 'placeTotals'],
  recompute: recalcPlaces,
});
