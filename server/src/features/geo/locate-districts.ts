import { sql } from 'kysely';
import { districtResult, type FoundDistrict, type GeoResult, type Point } from '@rental/domain';
import type { Reader } from '../../infra/database/tables';
import { IS_PINNED, PINS_SAMPLED } from './pins';

const IN_DISTRICT = sql`(city, county, neighbourhood) = (asked.city, asked.county, asked.suburb)`;

/** A neighbourhood is where the imported map has it, else amid its pins, else at its county. */
export async function locateDistricts(
  db: Reader,
  districts: FoundDistrict[],
): Promise<GeoResult[]> {
  const results = districts.map(districtResult);
  if (!results.some(({ suburb }) => suburb)) return results;

  const { rows } = await sql<Point & { formatted: string }>`
    select formatted, lat, lon
    from json_to_recordset(${JSON.stringify(results)}::text::json)
      as asked (formatted text, city text, county text, suburb text)
    cross join lateral (
      select lat, lon from gazetteer where term = '' and ${IN_DISTRICT}
      union all
      select percentile_cont(0.5) within group (order by lat),
        percentile_cont(0.5) within group (order by lon)
      from (select lat, lon from places where ${IS_PINNED} and ${IN_DISTRICT} limit ${PINS_SAMPLED}) as pins
      having count(*) > 0
      limit 1
    ) as known`.execute(db);

  return results.map((result) => {
    const known = rows.find(({ formatted }) => formatted === result.formatted);
    return known ? { ...result, ...known, precision: 'neighbourhood' } : result;
  });
}
