import { sql } from 'kysely';
import {
  DISTRICT_LEVELS,
  parseBox,
  PLACES_PER_PAGE,
  type District,
  type PlaceType,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, toPage, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import { resolveDistrict } from '../places/districts';
import { boxText, CARD_COLUMNS, IS_LISTED, isInBox } from '../places/place-queries';

type Criteria = Partial<District & Position & { type: PlaceType; minRating: number; box: string }>;

const sortedBy = (rank: 'newestRank' | 'highestRank' | 'reviewCount') =>
  prepare((db, given: Slots<Criteria>) => {
    let query = db
      .selectFrom('places')
      .select(CARD_COLUMNS)
      .select(`${rank} as rank`)
      .where(IS_LISTED);
    for (const column of [...DISTRICT_LEVELS, 'type'] as const) {
      if (given[column]) query = query.where(column, '=', given[column]);
    }
    if (given.minRating) query = query.where('avgOverall', '>=', given.minRating);
    if (given.box) query = query.where(isInBox(given.box));
    if (given.id) {
      query = query.where(
        sql<boolean>`(${sql.ref(rank)}, id) < (${given.rank}::bigint, ${given.id})`,
      );
    }
    return query.orderBy(rank, 'desc').orderBy('id', 'desc').limit(pageLimit(PLACES_PER_PAGE));
  });

const SEARCHES = {
  newest: sortedBy('newestRank'),
  highest: sortedBy('highestRank'),
  most_reviewed: sortedBy('reviewCount'),
};

export const searchPlaces: Handler<'searchPlaces'> = async ({ db }, input, { links }) => {
  const { city, county, neighbourhood, type, minRating, bbox, sort = 'newest', cursor } = input;
  const box = bbox && parseBox(bbox);
  const rows = await SEARCHES[sort](db, {
    city,
    county,
    neighbourhood,
    ...resolveDistrict(input),
    type,
    // A minimum of 0 is no minimum, so it keeps the unrated places.
    minRating: minRating || undefined,
    box: box ? boxText(box) : undefined,
    ...readCursor(cursor),
  });
  return toPage(rows.map(links.card), PLACES_PER_PAGE);
};
