import { sql } from 'kysely';
import {
  boxOfCells,
  cellSize,
  groupBy,
  ZOOMS,
  type CellRange,
  type MapPin,
  type Point,
} from '@rental/domain';
import { prepare, prepareSql, type Slots } from '../../infra/database/prepare';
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
      where zoom = ${given.zoom} and y between ${given.south} and ${given.north}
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

const findPins = prepare((db, given: Slots<PlaceFilters & { box: string }>) =>
  db
    .selectFrom('places')
    .select(['id', 'type', 'lat', 'lon', 'avgOverall', 'reviewCount'])
    .where(isInBox(given.box))
    .where(passesFilters(given)),
);

/** About 5 m: pins this close would cover each other at any zoom. */
const ONE_SPOT_DEGREES = 0.00005;

const spanOf = (degrees: number[]) => Math.max(...degrees) - Math.min(...degrees);

/** To a millionth, like a stored cell's. */
const meanOf = (degrees: number[]) =>
  Math.round(degrees.reduce((sum, each) => sum + Math.round(each * 1e6), 0) / degrees.length) / 1e6;

function clusterPins(pins: MapPin[], zoom: number): (MapPin | Crowd)[] {
  const { width, height } = cellSize(zoom);
  const column = ({ lon }: Point) => Math.floor(lon / width);
  const row = ({ lat }: Point) => Math.floor(lat / height);
  const cells = groupBy(pins, (pin) => `${column(pin)} ${row(pin)}`);

  const markers = [...cells.values()].map((inCell) => {
    const [first] = inCell;
    if (inCell.length === 1) return first;
    const [lats, lons] = [inCell.map(({ lat }) => lat), inCell.map(({ lon }) => lon)];
    return {
      id: null,
      x: column(first),
      y: row(first),
      count: inCell.length,
      lat: meanOf(lats),
      lon: meanOf(lons),
      oneSpot: Math.max(spanOf(lats), spanOf(lons)) < ONE_SPOT_DEGREES,
    };
  });
  // Storage order would shift with writes that readers must not notice.
  return markers.sort((a, b) => a.lon - b.lon || a.lat - b.lat);
}

/** A marker for each cell that holds a match: the place itself if it is alone, else a crowd. */
export async function readCells(db: Reader, cells: CellRange, { type, minRating }: PlaceFilters) {
  if (cells.zoom > ZOOMS.lastStored) {
    const box = boxText(boxOfCells(cells));
    return clusterPins(await findPins(db, { box, type, minRating }), cells.zoom);
  }
  // Postgres counts from one.
  const step = 1 + RATING_STEPS.findIndex((rating) => rating >= (minRating ?? 0));
  return findStoredCells(db, { step, type, minRating, ...cells });
}
