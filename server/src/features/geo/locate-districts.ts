import { sql } from 'kysely';
import {
  broadestFirst,
  districtResult,
  largestCityFirst,
  MAX_GEO_RESULTS,
  type FoundDistrict,
  type GeoResult,
  type Point,
} from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { IS_LISTED } from '../places/place-queries';
import { IS_PINNED, PINS_SAMPLED } from './pins';

const IN_DISTRICT = sql`(city, county, neighbourhood) = (asked.city, asked.county, asked.suburb)`;

const likeliest = prepareSql(
  ({ results }: Slots<{ results: string }>) => sql<Partial<Point> & { position: number }>`
    select position::int, lat, lon from (
      select *, suburb is null or coalesce(
        (select true from places where ${IS_LISTED} and ${IN_DISTRICT} order by newest_rank limit 1), false) as leads
      from rows from (json_to_recordset(${results}::text::json) as (city text, county text, suburb text))
        with ordinality as asked (city, county, suburb, position)
      order by leads desc, position limit ${sql.lit(MAX_GEO_RESULTS)}
    ) as asked
    left join lateral (
      select lat, lon from gazetteer where term = '' and ${IN_DISTRICT}
      union all
      select percentile_cont(0.5) within group (order by lat),
        percentile_cont(0.5) within group (order by lon)
      from (select lat, lon from places where ${IS_PINNED} and ${IN_DISTRICT} order by newest_rank limit ${PINS_SAMPLED}) as pins
      having count(*) > 0
      limit 1
    ) as known on true
    order by leads desc, position`,
);

/**
 * Cities and counties, then neighbourhoods that have places, then those of the larger cities.
 * A neighbourhood is where the imported map has it, else amid its pins, else at its county.
 */
export async function locateDistricts(db: Reader, groups: FoundDistrict[][]): Promise<GeoResult[]> {
  const districts = new Set(groups.flatMap((group) => group.toSorted(largestCityFirst)));
  const results = [...districts].sort(broadestFirst).map(districtResult);
  if (!results.some(({ suburb }) => suburb)) return results;

  const rows = await likeliest(db, {
    results: JSON.stringify(results, ['city', 'county', 'suburb']),
  });
  return rows.flatMap(({ position, lat, lon }) => {
    const result = results[position - 1];
    return result && lat && lon
      ? { ...result, lat, lon, precision: 'neighbourhood' }
      : (result ?? []);
  });
}
