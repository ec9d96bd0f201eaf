import { sql } from 'kysely';
import {
  boxOfCells,
  cellsCovering,
  cellSize,
  ZOOMS,
  type Box,
  type CellRange,
  type MapPin,
  type Point,
} from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { boxText, isInBox } from '../places/place-queries';
import { passesFilters, type PlaceFilters } from '../search/filters';
import { RATING_STEPS } from './tables';

/** Several places in one cell. */
export interface Crowd extends Point {
  id: null;
  x: number;
  y: number;
  count: number;
  oneSpot?: boolean;
}

const findStoredCells = prepareSql((given: Slots<PlaceFilters & CellRange & { step: number }>) => {
  const matches = given.minRating ? sql`rated_at_least[${given.step}]` : sql`places`;
  // A lone place is read afresh, so that its pin agrees with its card, and goes when it does.
  return sql<MapPin | Crowd>`
    select x, y, count, id, type, avg_overall, review_count,
      coalesce(pin.lat, cell.lat) as lat, coalesce(pin.lon, cell.lon) as lon
    from (
      select x, y, sum(${matches}) as count,
        round(sum(lat_sum) / sum(places)) / 1e6 as lat, round(sum(lon_sum) / sum(places)) / 1e6 as lon,
        min(best_place_id::text collate "C") filter (where ${matches} = 1) as best_place_id
      from map_cells
      where zoom = ${given.zoom} and rooms = ${given.rooms ?? sql.lit('')}
        and y between ${given.south} and ${given.north}
        and x = any(array(select generate_series(${given.west}::int, ${given.east}::int)))
        and ${matches} > 0 ${given.type ? sql`and type = ${given.type}` : sql``}
      group by x, y
    ) as cell
    left join lateral (
      select id, type, lat, lon, avg_overall, review_count from places
      where count = 1 and id = best_place_id::uuid and ${passesFilters(given)} limit 1
    ) as pin on true
    where count > 1 or id is not null`;
});

/** About 5 m: pins this close would cover each other at any zoom. */
const ONE_SPOT_DEGREES = 0.00005;

/** In whole millionths, like a stored cell's: a sum of floats would depend on the rows' order. */
const meanOf = (column: 'lat' | 'lon') => sql`
  case count(*) when 1 then min(${sql.ref(column)})
  else round(avg(round(${sql.ref(column)} * 1e6::float8))) / 1e6 end`;

/** A view that holds this many places gets the smallest stored cells instead. */
export const MOST_COUNTED = 5000;

type CloseView = PlaceFilters & { box: string; width: number; height: number };

/** For zooms closer than any stored cells. */
const countCells = prepareSql(
  // The least of one value is that value, so a lone place's columns come through as they are.
  (given: Slots<CloseView>) => sql<(MapPin | Crowd) & { count: number }>`
    select floor(lon / ${given.width})::int as x, floor(lat / ${given.height})::int as y, count(*)::int,
      ${meanOf('lat')} as lat, ${meanOf('lon')} as lon,
      greatest(max(lat) - min(lat), max(lon) - min(lon)) < ${sql.lit(ONE_SPOT_DEGREES)} as one_spot,
      case count(*) when 1 then (array_agg(id))[1] end as id,
      min(type) as type, min(avg_overall) as avg_overall, min(review_count) as review_count
    from (
      select id, type, lat, lon, avg_overall, review_count from places
      where ${isInBox(given.box)} and ${passesFilters(given)} limit ${sql.lit(MOST_COUNTED)}
    ) as place
    group by 1, 2 order by 1, 2`,
);

/** A marker for each cell that holds a match: the place itself if it is alone, else a crowd. */
export async function readCells(
  db: Reader,
  view: Box,
  wantedZoom: number,
  filters: PlaceFilters,
): Promise<{ zoom: number; markers: (MapPin | Crowd)[] }> {
  const cells = cellsCovering(view, wantedZoom);
  const { zoom } = cells;
  if (zoom <= ZOOMS.lastStored) {
    // Postgres counts from one.
    const step = 1 + RATING_STEPS.findIndex((rating) => rating >= (filters.minRating ?? 0));
    return { zoom, markers: await findStoredCells(db, { step, ...filters, ...cells }) };
  }
  const box = boxText(boxOfCells(cells));
  const markers = await countCells(db, { box, ...filters, ...cellSize(zoom) });
  const isWhole = markers.reduce((sum, { count }) => sum + count, 0) < MOST_COUNTED;
  return isWhole ? { zoom, markers } : readCells(db, view, ZOOMS.lastStored, filters);
}
