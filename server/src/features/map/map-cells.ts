import { sql } from 'kysely';
import { cellSize, ZOOMS, type MapPin, type PlaceType } from '@rental/domain';
import { rowsAsQuery } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { parentsOf, replaceSums } from '../../infra/derived/replace-sums';
import { KEY_OF_PLACE } from '../places/mark-stale';
import { RATING_STEPS, type CellKey, type CellTotals } from './tables';

const { width, height } = cellSize(ZOOMS.lastStored);

const parentOf = ({ zoom, x, y, type, rooms }: CellKey): CellKey => ({
  zoom: zoom - 1,
  x: x >> 1,
  y: y >> 1,
  type,
  rooms,
});

/** The places in some of the smallest cells, each as a cell's totals would be with it alone. */
async function placesIn(trx: Db, cells: CellKey[]) {
  const [wide, high] = [sql`${width}::float8`, sql`${height}::float8`];
  // "offset 0" keeps it to one search of the index for each cell.
  const { rows } = await sql<Omit<MapPin, 'reviewCount'> & Omit<CellKey, 'zoom'>>`
    select x, y, rooms, place.* from (${rowsAsQuery('mapCells', cells)}) as cell, lateral (
      select id, type, lat, lon, avg_overall from places
      where listed and type = cell.type and (rooms = '' or rooms = size)
        and point(lon, lat) <@ box(point(x * ${wide}, y * ${high}), point((x + 1) * ${wide}, (y + 1) * ${high}))
        and lon < (x + 1) * ${wide} and lat < (y + 1) * ${high}
      offset 0
    ) as place`.execute(trx);
  return rows.map(({ x, y, rooms, id, type, lat, lon, avgOverall }) => ({
    zoom: ZOOMS.lastStored,
    x,
    y,
    type,
    rooms,
    places: 1,
    latSum: Math.round(lat * 1e6),
    lonSum: Math.round(lon * 1e6),
    bestPlaceId: id,
    ratedAtLeast: RATING_STEPS.filter((step) => step <= (avgOverall ?? 0)).map(() => 1),
  }));
}

/** The totals of some cells' quarters, under the positions of those cells. */
async function partsOf(trx: Db, cells: CellKey[]) {
  // The driver reads JSON several times as fast as an array.
  const { rows } = await sql<CellKey & CellTotals>`
    select * from (${rowsAsQuery('mapCells', cells)}) as cell, lateral (
      select places, lat_sum, lon_sum, best_place_id, to_json(rated_at_least) as rated_at_least
      from map_cells
      where (zoom, rooms, type) = (cell.zoom + 1, cell.rooms, cell.type)
        and x = any(array[2 * cell.x, 2 * cell.x + 1]) and y between 2 * cell.y and 2 * cell.y + 1
      offset 0
    ) as quarter`.execute(trx);
  return rows;
}

/** The id breaks ties, so that the result does not depend on the order of adding. */
const hasBetterPlace = (a: CellTotals, b: CellTotals) =>
  a.ratedAtLeast.length === b.ratedAtLeast.length
    ? a.bestPlaceId > b.bestPlaceId
    : a.ratedAtLeast.length > b.ratedAtLeast.length;

function add(a: CellTotals, b: CellTotals): CellTotals {
  const [best, other] = hasBetterPlace(a, b) ? [a, b] : [b, a];
  return {
    places: a.places + b.places,
    latSum: a.latSum + b.latSum,
    lonSum: a.lonSum + b.lonSum,
    bestPlaceId: best.bestPlaceId,
    ratedAtLeast: best.ratedAtLeast.map((count, step) => count + (other.ratedAtLeast[step] ?? 0)),
  };
}

const EMPTY: CellTotals = { places: 0, latSum: 0, lonSum: 0, bestPlaceId: '', ratedAtLeast: [] };

const sum = (parts: CellTotals[]) => parts.reduce(add, EMPTY);

/** The smallest cells are sums of their places, and every other cell of its four quarters. */
export const mapCells: Derivation = {
  name: 'map',
  version: '2',
  tables: ['mapCells'],
  allKeys: sql`select ${KEY_OF_PLACE.map} from places where listed
    union all select concat_ws('|', x, y, type, rooms) from map_cells where zoom = ${ZOOMS.lastStored}`,
  batchSize: 1000,
  async recompute(trx, keys) {
    let cells = keys.map((key) => {
      const [x, y, type, rooms] = key.split('|') as [string, string, PlaceType, CellKey['rooms']];
      return { zoom: ZOOMS.lastStored, x: Number(x), y: Number(y), type, rooms };
    });
    await replaceSums(trx, 'mapCells', cells, await placesIn(trx, cells), sum);
    for (let zoom = ZOOMS.lastStored; zoom > ZOOMS.widest; zoom--) {
      cells = parentsOf(cells, parentOf);
      await replaceSums(trx, 'mapCells', cells, await partsOf(trx, cells), sum);
    }
  },
};
