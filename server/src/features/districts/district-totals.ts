import { sql } from 'kysely';
import {
  bandsOf,
  latestBuildings,
  medianRentsOf,
  readTally,
  SECOND,
  STAR_SUMS,
  typicalRentsOf,
  writeTally,
  type District,
  type PlaceType,
  type RecentYears,
  type Totals,
} from '@rental/domain';
import { rowsAsQuery } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { parentsOf, replaceSums } from '../../infra/derived/replace-sums';
import { KEY_OF_PLACE } from '../places/mark-stale';
import { readRecentYears } from './recent-years';

type Key = District & { type: PlaceType };

const parentOf = ({ city, county, neighbourhood, type }: Key): Key => ({
  city,
  county: neighbourhood && county,
  neighbourhood: '',
  type,
});

/** From the smallest level up, the rows that a `whole` is the sum of. */
const PARTS = {
  neighbourhood: sql`
    select 1 as places, totals.* from places,
      lateral (select * from place_totals where place_id = id offset 0) as totals
    where listed and (city, county, neighbourhood, type) = (whole.city, whole.county, whole.neighbourhood, whole.type)`,
  county: sql`select * from district_totals
    where (city, county, type) = (whole.city, whole.county, whole.type) and neighbourhood > ''`,
  city: sql`select * from district_totals
    where (city, type) = (whole.city, whole.type) and county > '' and neighbourhood = ''`,
};

const SUMS = sql.raw(['places', ...STAR_SUMS].map((name) => `sum(${name}) as ${name}`).join());

type Joined = Key & Totals & { places: number };

/** One row for each district, however many parts it has. */
async function joinParts(trx: Db, districts: Key[], parts: (typeof PARTS)['city']) {
  const { rows } = await sql<Joined>`
    select * from (${rowsAsQuery('districtTotals', districts)}) as whole, lateral (
      select ${SUMS}, string_agg(answers, '') as answers, string_agg(rents, '') as rents,
        string_agg(rented_buildings, '') as rented_buildings
      from (${parts}) as part having count(*) > 0
    ) as joined`.execute(trx);
  return rows;
}

function sumUp(joined: Joined, years: RecentYears) {
  const rents = readTally(joined.rents);
  const bands = bandsOf(rents);
  const rentedBuildings = latestBuildings(joined.rentedBuildings);
  return Object.assign(joined, {
    answers: writeTally(readTally(joined.answers)),
    rents: writeTally(rents),
    rentedBuildings,
    medianRents: medianRentsOf(bands),
    typicalRents: typicalRentsOf(bands, rentedBuildings, years),
  });
}

/** A neighbourhood is the sum of its places, a county of its neighbourhoods, a city of its counties. */
export const districtTotals: Derivation = {
  name: 'districts',
  version: '3',
  tables: ['districtTotals'],
  allKeys: sql`select ${KEY_OF_PLACE.districts} from places where listed
    union all select ${KEY_OF_PLACE.districts} from district_totals where neighbourhood <> ''`,
  batchSize: 100,
  every: 5 * SECOND,
  async recompute(trx, keys) {
    const years = await readRecentYears(trx);
    let districts = keys.map((key) => {
      const [city = '', county = '', neighbourhood = '', type] = key.split('|');
      return { city, county, neighbourhood, type: type as PlaceType };
    });
    for (const parts of Object.values(PARTS)) {
      const joined = await joinParts(trx, districts, parts);
      await replaceSums(trx, 'districtTotals', districts, joined, ([row]) => sumUp(row, years));
      districts = parentsOf(districts, parentOf);
    }
  },
};
