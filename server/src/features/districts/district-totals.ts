import { sql } from 'kysely';
import {
  addRentsBySize,
  addTotals,
  medianRentsOf,
  rentsOfPlace,
  SECOND,
  sizeOf,
  TOTALS,
  typicalRentsOf,
  type District,
  type PlaceType,
  type RecentYears,
  type RentsBySize,
  type Totals,
} from '@rental/domain';
import { matchesAny } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { parentsOf, replaceSums } from '../../infra/derived/replace-sums';
import { KEY_OF_PLACE } from '../places/mark-stale';
import { IS_LISTED } from '../places/place-queries';
import { readRecentYears } from './recent-years';

const COLUMNS = ['city', 'county', 'neighbourhood', 'type', ...TOTALS] as const;

type Key = District & { type: PlaceType };

const parentOf = ({ city, county, neighbourhood, type }: Key): Key => ({
  city,
  county: neighbourhood && county,
  neighbourhood: '',
  type,
});

async function placesIn(trx: Db, neighbourhoods: Key[]) {
  const places = await trx
    .selectFrom('places')
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select([...COLUMNS, 'buildingId', sql.lit(1).as('places')])
    .where(matchesAny('places', neighbourhoods))
    .where(IS_LISTED)
    .execute();
  return places.map((place) => {
    const { rents, answers, type, buildingId } = place;
    return { rentsBySize: rentsOfPlace(rents, sizeOf(answers, type), buildingId), ...place };
  });
}

/** The totals one level below some counties or cities, under the names of those. */
async function partsOf(trx: Db, parents: Key[], level: 'neighbourhood' | 'county') {
  const within = parents.map(({ city, county, neighbourhood, type }) =>
    level === 'county' ? { city, neighbourhood, type } : { city, county, type },
  );
  const parts = await trx
    .selectFrom('districtTotals')
    .select([...COLUMNS, 'places', 'rentsBySize'])
    .where(matchesAny('districtTotals', within))
    .where(level, '<>', '')
    .execute();
  return parts.map((part) => Object.assign(part, parentOf(part)));
}

type Part = Totals & { places: number; rentsBySize: RentsBySize };

function addParts(parts: Part[], years: RecentYears) {
  const totals = addTotals(parts);
  const places = parts.reduce((count, part) => count + part.places, 0);
  const rentsBySize = addRentsBySize(parts.map((part) => part.rentsBySize));
  const typicalRents = typicalRentsOf(rentsBySize, years);
  return { places, rentsBySize, typicalRents, medianRents: medianRentsOf(totals.rents), ...totals };
}

/** A neighbourhood is the sum of its places, a county of its neighbourhoods, a city of its counties. */
export const districtTotals: Derivation = {
  name: 'districts',
  version: '2',
  tables: ['districtTotals'],
  allKeys: sql`select ${KEY_OF_PLACE.districts} from places where listed
    union all select ${KEY_OF_PLACE.districts} from district_totals where neighbourhood <> ''`,
  // Each may hold thousands of places, which are all in memory at once.
  batchSize: 40,
  every: 5 * SECOND,
  async recompute(trx, keys) {
    const years = await readRecentYears(trx);
    const sum = (parts: Part[]) => addParts(parts, years);
    let districts = keys.map((key) => {
      const [city = '', county = '', neighbourhood = '', type] = key.split('|');
      return { city, county, neighbourhood, type: type as PlaceType };
    });
    await replaceSums(trx, 'districtTotals', districts, await placesIn(trx, districts), sum);
    for (const level of ['neighbourhood', 'county'] as const) {
      districts = parentsOf(districts, parentOf);
      await replaceSums(
        trx,
        'districtTotals',
        districts,
        await partsOf(trx, districts, level),
        sum,
      );
    }
  },
};
