import { sql } from 'kysely';
import { addTotals, medianRentsOf, TOTALS, type District, type Totals } from '@rental/domain';
import { matchesAny } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { KEY_OF_PLACE } from '../places/mark-stale';
import { IS_LISTED } from '../places/place-queries';
import { parentsOf, sumByType } from '../places/sum-by-type';

const COLUMNS = ['city', 'county', 'neighbourhood', 'type', ...TOTALS] as const;

const parentOf = ({ city, county, neighbourhood }: District): District => ({
  city,
  county: neighbourhood && county,
  neighbourhood: '',
});

const placesIn = (trx: Db, neighbourhoods: District[]) =>
  trx
    .selectFrom('places')
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select([...COLUMNS, sql.lit(1).as('places')])
    .where(matchesAny('places', neighbourhoods))
    .where(IS_LISTED)
    .execute();

/** The totals one level below some counties or cities, under the names of those. */
async function partsOf(trx: Db, parents: District[], level: 'neighbourhood' | 'county') {
  const within = parents.map(({ city, county, neighbourhood }) =>
    level === 'county' ? { city, neighbourhood } : { city, county },
  );
  const parts = await trx
    .selectFrom('districtTotals')
    .select([...COLUMNS, 'places'])
    .where(matchesAny('districtTotals', within))
    .where(level, '<>', '')
    .execute();
  return parts.map((part) => Object.assign(part, parentOf(part)));
}

function sum(parts: (Totals & { places: number })[]) {
  const totals = addTotals(parts);
  const places = parts.reduce((count, part) => count + part.places, 0);
  return { places, medianRents: medianRentsOf(totals.rents), ...totals };
}

/** A neighbourhood is the sum of its places, a county of its neighbourhoods, a city of its counties. */
export const districtTotals: Derivation = {
  name: 'districts',
  version: '1',
  tables: ['districtTotals'],
  allKeys: sql`select ${KEY_OF_PLACE.districts} from places where listed
    union all select ${KEY_OF_PLACE.districts} from district_totals where neighbourhood <> ''`,
  batchSize: 100,
  async recompute(trx, keys) {
    let districts = keys.map((key) => {
      const [city = '', county = '', neighbourhood = ''] = key.split('|');
      return { city, county, neighbourhood };
    });
    await sumByType(trx, 'districtTotals', districts, await placesIn(trx, districts), sum);
    for (const level of ['neighbourhood', 'county'] as const) {
      districts = parentsOf(districts, parentOf);
      await sumByType(trx, 'districtTotals', districts, await partsOf(trx, districts, level), sum);
    }
  },
};
