import { sql } from 'kysely';
import { cellSize, ZOOMS } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { markStale } from '../../infra/derived/derivation';

const { width, height } = cellSize(ZOOMS.lastStored);

/** Under each derivation that adds places up, the keys that a row of `places` counts toward. */
export const KEY_OF_PLACE = {
  map: sql`concat_ws('|', floor(lon / ${sql.lit(width)}), floor(lat / ${sql.lit(height)}), type,
    unnest(array_remove(array['', case type when 'home' then size end], null)))`,
  districts: sql`concat_ws('|', city, county, neighbourhood, type)`,
  'building-totals': sql`building_id`,
};

/** Has the totals that these places now count toward recomputed. */
export function markTotalsStale(trx: Db, placeIds: string[]) {
  const queries = Object.entries(KEY_OF_PLACE).map(
    ([name, key]) =>
      [name, sql`select ${key} from places where id = any(${placeIds}) and listed`] as const,
  );
  return markStale(trx, Object.fromEntries(queries));
}

/** For a change that only the order of its building's reviews depends on. */
export const markBuildingStale = (trx: Db, placeId: string) =>
  markStale(trx, { 'building-totals': sql`select building_id from places where id = ${placeId}` });
