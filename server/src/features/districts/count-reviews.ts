import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { requireDistrict } from '../places/districts';

export const countDistrictReviews: Handler<'countDistrictReviews'> = async ({ db }, typed) => {
  const { city, county } = requireDistrict(typed);
  const level = county ? 'neighbourhood' : city ? 'county' : 'city';
  const rowsOfLevel = {
    city: sql<boolean>`county = '' and neighbourhood = ''`,
    county: sql<boolean>`city = ${city} and county > '' and neighbourhood = ''`,
    neighbourhood: sql<boolean>`city = ${city} and county = ${county} and neighbourhood > ''`,
  };
  const counts = db
    .selectFrom('districtTotals')
    .select([`${level} as name`, sql<number>`sum(reviews)::int`.as('reviewCount')])
    .where(rowsOfLevel[level])
    .where('reviews', '>', 0)
    .groupBy(level)
    .orderBy(level);
  return wholeList(await counts.execute());
};
