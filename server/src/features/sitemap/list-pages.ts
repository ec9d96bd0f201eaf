import { sql } from 'kysely';
import {
  currentDay,
  districtPagePath,
  INFO_PAGES,
  PUBLIC_PATHS,
  rankingPath,
  type Day,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { HAS_LISTED_PLACE } from '../buildings/building-queries';
import { IS_LISTED } from '../places/place-queries';

export interface Entry {
  path: string;
  /** The day of the newest review, which is all that readers see of its time. */
  lastmod?: Day;
}

export interface IdRange {
  first: string;
  last: string;
}

const { Search, RiseCheck, Rights, Checklist, Info, Place, Building } = PUBLIC_PATHS;

export const FIXED_PAGES: Entry[] = [
  ...[Search, RiseCheck, Checklist, Rights.replace('/:topic?', '')],
  ...INFO_PAGES.map((page) => Info.replace(':page', page)),
].map((path) => ({ path }));

/** A ranking opens on homes, and is empty without a review of one. */
export async function districtPages(db: Db, city: string): Promise<Entry[]> {
  const districts = await db
    .selectFrom('districtTotals')
    .select(['city', 'county', 'neighbourhood', sql<boolean>`bool_or(type = 'home')`.as('ofHomes')])
    .where('city', '=', city)
    .where('reviews', '>', 0)
    .groupBy(['city', 'county', 'neighbourhood'])
    .orderBy('county')
    .orderBy('neighbourhood')
    .execute();
  return districts.flatMap((district) => {
    const isRanked = district.county && !district.neighbourhood && district.ofHomes;
    return [
      { path: districtPagePath(district) },
      ...(isRanked ? [{ path: rankingPath(district) }] : []),
    ];
  });
}

const entryAt = (pattern: string) => (row: { id: string; newestRank: number }) => ({
  path: pattern.replace(':id', row.id),
  lastmod: currentDay(new Date(row.newestRank)),
});

export async function placePages(db: Db, { first, last }: IdRange): Promise<Entry[]> {
  const places = await db
    .selectFrom('places')
    .select(['id', 'newestRank'])
    .where((eb) => eb.between('id', first, last))
    .where(IS_LISTED)
    .where('lastReviewedAt', 'is not', null)
    .orderBy('id')
    .execute();
  return places.map(entryAt(Place));
}

export async function buildingPages(db: Db, { first, last }: IdRange): Promise<Entry[]> {
  const buildings = await db
    .selectFrom('buildings')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('buildingReviews')
        .select('newestRank')
        .whereRef('buildingId', '=', 'buildings.id')
        .orderBy('newestRank', 'desc')
        .limit(sql.lit(1))
        .as('newest'),
    )
    .select(['id', 'newestRank'])
    .where((eb) => eb.between('id', first, last))
    // `building_reviews` follows a withdrawal or a join only after some seconds.
    .where(HAS_LISTED_PLACE)
    .orderBy('id')
    .execute();
  return buildings.map(entryAt(Building));
}
