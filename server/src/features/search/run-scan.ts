import { sql } from 'kysely';
import { PLACES_PER_PAGE } from '@rental/domain';
import { pageLimit, type Position } from '../../infra/database/paging';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { passesFilters, type PlaceFilters } from './filters';
import { boxText, STORED_CARD, isInBox } from '../places/place-queries';
import { forEachSort, isAfter, listPlaces, type Criteria, type ListedPlace } from './list-places';
import { matchesOf, type Scan } from './scans';
import { soleDistrict } from './scopes';

/**
 * Matches are sorted in blocks of this many, so that a name that half the country uses costs no
 * more than a rare one. Paging goes on from block to block.
 */
const BLOCK = 100;

export interface ScanPosition {
  block: number;
  after?: Position;
}

type Values = Scan & PlaceFilters & Partial<Position> & { box?: string; skip: number };

const BLOCKS = forEachSort((rank) =>
  prepareSql(
    (given: Slots<Values>) => sql<ListedPlace & { blockSize: number }>`
      select * from (
        select *, count(*) over () as block_size from (
          select place.* from ${matchesOf(given)} cross join lateral (
            select ${sql.join(STORED_CARD.map((column) => sql.ref(column)))}, ${rank} as rank
            from places where id = place_id and ${passesFilters(given)}
              ${given.box ? sql`and ${isInBox(given.box)}` : sql``}
            limit 1
          ) as place
          offset ${given.skip} limit ${sql.lit(BLOCK)}
        ) as block
      ) as counted
      where ${isAfter(sql.ref('rank'), given)}
      order by rank desc, id desc limit ${pageLimit(PLACES_PER_PAGE)}`,
  ),
);

function readPage(
  db: Reader,
  scan: Scan,
  criteria: Criteria,
  { block, after }: ScanPosition,
): Promise<(ListedPlace & { blockSize?: number })[]> {
  const district = !(scan.term ?? scan.prefix ?? scan.door) && soleDistrict(scan);
  if (district) return listPlaces(db, { ...criteria, ...district }, after);

  const { sort, type, minRating, box } = criteria;
  const filters = { type, minRating, box: box && boxText(box) };
  return BLOCKS[sort](db, { skip: block * BLOCK, ...scan, ...filters, ...after });
}

/** Up to `count` places that a scan finds from a position on, and where any more would start. */
export async function runScan(
  db: Reader,
  scan: Scan,
  criteria: Criteria,
  from: ScanPosition,
  count: number,
): Promise<{ places: ListedPlace[]; next?: ScanPosition }> {
  const rows = await readPage(db, scan, criteria, from);
  const places = rows.slice(0, count);
  const last = places.at(-1);
  if (last && rows.length > count)
    return { places, next: { block: from.block, after: { rank: last.rank, id: last.id } } };
  return { places, next: last?.blockSize === BLOCK ? { block: from.block + 1 } : undefined };
}
