import { parseBox, PLACES_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { readCursor, toPage } from '../../infra/database/paging';
import { resolveDistrict } from '../places/districts';
import { listPlaces, type Criteria } from './list-places';
import { searchByAddress } from './search-by-address';

export const searchPlaces: Handler<'searchPlaces'> = async ({ db }, input, { links }) => {
  const { q, city, county, neighbourhood, type, minRating, bbox, sort = 'newest', cursor } = input;
  const criteria: Criteria = {
    city,
    county,
    neighbourhood,
    ...resolveDistrict(input),
    type,
    // A minimum of 0 is no minimum, so it keeps the unrated places.
    minRating: minRating || undefined,
    box: (bbox && parseBox(bbox)) || undefined,
    sort,
  };
  const { items, nextCursor } = q
    ? await searchByAddress(db, q, criteria, cursor)
    : toPage(await listPlaces(db, criteria, readCursor(cursor)), PLACES_PER_PAGE);
  return { items: items.map(links.card), nextCursor };
};
