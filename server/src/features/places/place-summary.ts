import { sql } from 'kysely';
import { NEIGHBOURS_IN_SUMMARY, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { prepare, type Slots } from '../../infra/database/prepare';
import { readWithEstate } from '../buildings/building-card';
import { STORED_CARD, IS_LISTED, readablePlace } from './place-queries';

/** Null for the many places that have no neighbours, which so cost no further lookup. */
const SHARED_BUILDING = sql<string | null>`(
  select buildings.id from buildings
  join building_totals as whole on whole.building_id = coalesce(buildings.estate_id, buildings.id)
  where buildings.id = places.building_id and (pooled -> 'placeCount')::int > 1)`;

const findPlace = prepare((db, { id }: Slots<{ id: string }>) =>
  readablePlace(db, id)
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select(['places.id', 'summary', SHARED_BUILDING.as('buildingId')]),
);

const findOtherUnits = prepare((db, place: Slots<{ id: string; buildingId: string }>) =>
  db
    .selectFrom('places')
    .select(STORED_CARD)
    .where('buildingId', '=', place.buildingId)
    .where('id', '<>', place.id)
    .where(IS_LISTED)
    .orderBy('reviewCount', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(NEIGHBOURS_IN_SUMMARY)),
);

export const getPlaceSummary: Handler<'getPlaceSummary'> = async ({ db }, input, { links }) => {
  const [place] = await findPlace(db, input);
  if (!place) throw notFound();
  const { id, buildingId, summary } = place;
  if (!buildingId) return { building: null, ...summary };

  const [building, otherUnits] = await Promise.all([
    readWithEstate(db, buildingId),
    findOtherUnits(db, { id, buildingId }),
  ]);
  return {
    building: building && { otherUnits: otherUnits.map(links.card), ...building },
    ...summary,
  };
};
