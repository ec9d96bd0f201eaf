import { sql } from 'kysely';
import { PLACES_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, toPage, type Position } from '../../infra/database/paging';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { StoredCard } from '../../infra/photo-links';
import { partsOf, requireBuilding, survivingBuilding } from '../buildings/building-queries';
import { pageOfCards } from '../places/card';

const findPlaces = prepareSql(
  ({ buildingId, rank, id }: Slots<{ buildingId: string } & Partial<Position>>) => {
    const rest = id ? sql`and (review_count, id) < (${rank}::bigint, ${id})` : sql``;
    const order = sql`order by review_count desc, id desc`;
    const ofPart = sql`select id, review_count from places where listed and building_id = part_id ${rest} ${order}`;
    const limit = pageLimit(PLACES_PER_PAGE);
    // Each block whose first place comes earlier leaves a block one line less of the page to fill.
    return sql<StoredCard & Position>`
      with parts as (
        select part_id, row_number() over (${order}) - 1 as earlier
        from unnest(${partsOf(survivingBuilding(buildingId))}) as part_id, lateral (${ofPart} limit 1) as first
        ${order} limit ${limit})
      select id, card, photo_id, review_count as rank from places where id = any(array(
        select id from parts, lateral (${ofPart} limit ${limit} - earlier) as best ${order} limit ${limit}))
      ${order}`;
  },
);

export const listBuildingPlaces: Handler<'listBuildingPlaces'> = async (
  { db },
  { id, cursor },
  { links },
) => {
  const places = await findPlaces(db, { buildingId: id, ...readCursor(cursor) });
  if (places.length === 0) await requireBuilding(db, id);
  return pageOfCards(toPage(places, PLACES_PER_PAGE), links);
};
