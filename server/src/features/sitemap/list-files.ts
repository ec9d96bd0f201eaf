import { sql } from 'kysely';
import { districtSlug } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import {
  buildingPages,
  districtPages,
  FIXED_PAGES,
  placePages,
  type Entry,
  type IdRange,
} from './list-pages';

/** Far below the protocol's 50,000, so that no file holds up other requests. */
export const PLACES_PER_FILE = 2000;

/** Ids are random, so equal ranges hold about as many. Doubling their number moves them seldom. */
function idRanges(places: number): IdRange[] {
  const count = 2 ** Math.max(0, Math.ceil(Math.log2(places / PLACES_PER_FILE)));
  const size = 2 ** 32 / count;
  const hex = (start: number) => start.toString(16).padStart(8, '0');
  return Array.from({ length: count }, (_, index) => ({
    first: `${hex(index * size)}-0000-0000-0000-000000000000`,
    last: `${hex((index + 1) * size - 1)}-ffff-ffff-ffff-ffffffffffff`,
  }));
}

/**
 * The sitemap's files by name. Their number comes from the cities' public totals: a table's size
 * would also count the places of scheduled reviews.
 */
export async function listFiles(db: Db) {
  const cities = await db
    .selectFrom('districtTotals')
    .select([
      'city',
      sql<number>`sum(places)::int`.as('places'),
      sql<boolean>`sum(reviews) > 0`.as('reviewed'),
    ])
    .where(sql<boolean>`county = '' and neighbourhood = ''`)
    .groupBy('city')
    .orderBy('city')
    .execute();
  const reviewed = cities.filter((city) => city.reviewed);
  const places = cities.reduce((sum, city) => sum + city.places, 0);

  const files = new Map<string, () => Entry[] | Promise<Entry[]>>([['pages', () => FIXED_PAGES]]);
  // The protocol has no empty files.
  if (reviewed.length === 0) return files;
  for (const { city } of reviewed)
    files.set(`districts-${districtSlug(city)}`, () => districtPages(db, city));
  for (const [index, range] of idRanges(places).entries()) {
    files.set(`buildings-${index + 1}`, () => buildingPages(db, range));
    files.set(`places-${index + 1}`, () => placePages(db, range));
  }
  return files;
}
