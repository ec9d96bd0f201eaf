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
    const onePage = sql`order by review_count desc, id desc limit ${pageLimit(PLACES_PER_PAGE)}`;
    // The best of each block's best, so that no block is read to its end.
    return sql<StoredCard & Position>`
      select id, card, photo_id, review_count as rank from places where id = any(array(
        select id from unnest(${partsOf(survivingBuilding(buildingId))}) as part_id, lateral (
          select id, review_count from places where listed and building_id = part_id ${rest} ${onePage}
        ) as best ${onePage}))
      ${onePage}`;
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
