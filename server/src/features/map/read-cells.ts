import { sql, type RawBuilder } from 'kysely';
import {
  PLACE_TYPES,
  type Box,
  type MapPin,
  type PlaceType,
  boxOfCells,
  cellsCovering,
  cellSize,
  ZOOMS,
  type CellRange,
} from '@rental/domain';
import { prepare, prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { boxText, isInBox } from '../places/place-queries';
import { passesFilters, type PlaceFilters } from '../search/filters';

export type Crowd = [x: number, y: number, count: number, lat: number, lon: number, oneSpot: 0 | 1];

/** As one row, since the driver takes longer over many small values than Postgres does to join them. */
const asMarkers = (cells: RawBuilder<unknown>) => sql<{
  crowds: Crowd[] | null;
  pins: MapPin[] | null;
}>`
  select to_json(array_agg(array[x, y, count, lat, lon, one_spot::int]) filter (where id is null)) as crowds,
    json_agg(cell) filter (where id is not null) as pins
  from (${cells}) as cell`;

type Criteria = PlaceFilters & ReturnType<typeof cellSize>;

/** About 5 m: pins this close would cover each other at any zoom. */
const ONE_SPOT_DEGREES = 0.00005;

/** In a fuller cell, the only place that passes the filters stays a cluster of one. */
const MOST_PLACES_TO_SIFT = 12;

const TALLY_DIGITS = 8;
const TALLIED_RATINGS = [0, ...Array.from({ length: 41 }, (_, step) => (10 + step) / 10)];

/** Where the count for a minimum rating starts in a tally's text. See `rating_tally` in SQL. */
const tallyOffset = (minRating = 0) =>
  '0.'.length + 1 + TALLY_DIGITS * TALLIED_RATINGS.findIndex((rating) => rating >= minRating);

const storedCells = prepareSql((given: Slots<Criteria & CellRange & { offset: number }>) => {
  const { width, height, type } = given;
  const tallies = PLACE_TYPES.map((each) => sql.ref(each));
  const choices = PLACE_TYPES.map((each) => sql`when ${sql.lit(each)} then ${sql.ref(each)}`);
  const tally = type
    ? sql`case ${type}::text ${sql.join(choices, sql` `)} end`
    : sql.join(tallies, sql` + `);
  const matches =
    type || given.minRating
      ? sql`nullif(substr((${tally})::text, ${given.offset}, ${sql.lit(TALLY_DIGITS)}), '')::int`
      : sql`places`;
  // "offset 0" keeps Postgres from reading the tally anew for each use of the count.
  return asMarkers(sql`
    select x, y, count, false as one_spot, id, type, avg_overall, review_count,
      coalesce(pin.lat, (lat_sum / places)::float8 / 1e6) as lat,
      coalesce(pin.lon, (lon_sum / places)::float8 / 1e6) as lon
    from (
      select x, y, places, lat_sum, lon_sum, ${matches} as count
      from map_cells
      where zoom = ${given.zoom} and y between ${given.south} and ${given.north}
        and x = any(array(select generate_series(${given.west}::int, ${given.east}::int)))
      offset 0
    ) as cell
    left join lateral (
      select id, type, lat, lon, avg_overall, review_count from places
      where count = 1 and cell.places <= ${sql.lit(MOST_PLACES_TO_SIFT)} and ${passesFilters(given)}
        and point(lon, lat) <@ box(
          point(x * ${width}::float8, y * ${height}::float8),
          point((x + 1) * ${width}::float8, (y + 1) * ${height}::float8))
        and floor(lon / ${width}) = x and floor(lat / ${height}) = y
      limit 1
    ) as pin on true
    where count > 0`);
});

// The least of one value is that value, so a lone place's columns come through as they are.
const countedCells = prepareSql((given: Slots<Criteria & { box: string }>) =>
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
  const criteria = { type, minRating, ...cellSize(cells.zoom) };
  return cells.zoom > ZOOMS.lastStored
    ? countedCells(db, { box: boxText(boxOfCells(cells)), ...criteria })
    : storedCells(db, { offset: tallyOffset(minRating), ...criteria, ...cells });
}
