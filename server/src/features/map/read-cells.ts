import { sql, type RawBuilder } from 'kysely';
import { type Box, type MapPin, boxOfCells, cellSize, ZOOMS, type CellRange } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { boxText, isInBox } from '../places/place-queries';
import { passesFilters, type PlaceFilters } from '../search/filters';
import { RATING_STEPS } from './tables';

export type Crowd = [x: number, y: number, count: number, lat: number, lon: number, oneSpot: 0 | 1];

/** As one row, since the driver takes longer over many small values than Postgres does to join them. */
const asMarkers = (cells: RawBuilder<unknown>) => sql<{
  crowds: Crowd[] | null;
  pins: MapPin[] | null;
}>`
  select to_json(array_agg(array[x, y, count, lat, lon, one_spot::int]) filter (where id is null)) as crowds,
    json_agg(cell) filter (where id is not null) as pins
  from (${cells}) as cell`;

type Criteria = PlaceFilters & ReturnType<typeof cellSize> & { box: string };

/** About 5 m: pins this close would cover each other at any zoom. */
const ONE_SPOT_DEGREES = 0.00005;

const storedCells = prepareSql((given: Slots<PlaceFilters & CellRange & { step: number }>) => {
  const matches = given.minRating ? sql`rated_at_least[${given.step}]` : sql`places`;
  // A lone place is read afresh, so that its pin agrees with its card, and goes when it does.
  return asMarkers(sql`
    select x, y, count, false as one_spot, id, type, avg_overall, review_count,
      coalesce(pin.lat, cell.lat) as lat, coalesce(pin.lon, cell.lon) as lon
    from (
      select x, y, sum(${matches}) as count,
        round(sum(lat_sum) / sum(places)) / 1e6 as lat, round(sum(lon_sum) / sum(places)) / 1e6 as lon,
        (min(best_place_id::text collate "C") filter (where ${matches} = 1))::uuid as best_place_id
      from map_cells
      where zoom = ${given.zoom} and y between ${given.south} and ${given.north}
        and x = any(array(select generate_series(${given.west}::int, ${given.east}::int)))
        and ${matches} > 0 ${given.type ? sql`and type = ${given.type}` : sql``}
      group by x, y
    ) as cell
    left join lateral (
      select id, type, lat, lon, avg_overall, review_count from places
      where count = 1 and id = best_place_id and ${passesFilters(given)} limit 1
    ) as pin on true
    where count > 1 or id is not null`);
});

// The least of one value is that value, so a lone place's columns come through as they are.
const countedCells = prepareSql((given: Slots<Criteria>) =>
  asMarkers(sql`
    select floor(lon / ${given.width})::int as x, floor(lat / ${given.height})::int as y,
      count(*), avg(lat) as lat, avg(lon) as lon,
      greatest(max(lat) - min(lat), max(lon) - min(lon)) < ${sql.lit(ONE_SPOT_DEGREES)} as one_spot,
      case count(*) when 1 then min(id::text collate "C") end as id,
      min(type) as type, min(avg_overall) as avg_overall, min(review_count) as review_count
    from places where ${isInBox(given.box)} and ${passesFilters(given)}
    group by 1, 2`),
);

/** A marker for each cell that holds a match: the place itself if it is alone, else a crowd. */
export function readCells(db: Reader, cells: CellRange, { type, minRating }: PlaceFilters) {
  if (cells.zoom > ZOOMS.lastStored) {
    const box = boxText(boxOfCells(cells));
    return countedCells(db, { box, type, minRating, ...cellSize(cells.zoom) });
  }
  // Postgres counts from one.
  const step = 1 + RATING_STEPS.findIndex((rating) => rating >= (minRating ?? 0));
  return storedCells(db, { step, type, minRating, ...cells });
}
