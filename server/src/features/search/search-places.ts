import { parseBox, PLACES_PER_PAGE, type Page } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { toPage } from '../../infra/database/paging';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import { pageOfCards } from '../places/card';
import { resolveDistrict } from '../places/districts';
import { listPlaces, type Criteria } from './list-places';
import { searchByAddress } from './search-by-address';

export const searchPlaces: Handler<'searchPlaces'> = async (
  { db, secret, counters },
  input,
  { links, request },
) => {
  const { q, city, county, neighbourhood, type, minRating, bbox, sort = 'newest', cursor } = input;
  const district = resolveDistrict(input);
  const criteria: Criteria = {
    city,
    county,
    neighbourhood,
    ...district,
    type,
    rooms: input.rooms,
    // A minimum of 0 is no minimum, so it keeps the unrated places.
    minRating: minRating || undefined,
    box: (bbox && parseBox(bbox)) || undefined,
    sort,
  };
  const cursors = sealedCursors(secret);
  function countIfEmpty<Found extends Page<unknown>>(page: Found) {
    // Only a city on the list is kept, never what was typed. Moving the map is no search, and
    // nor is rendering a page, whose reader's app asks again.
    if (
      page.items.length === 0 &&
      !page.nextCursor &&
      !cursor &&
      !bbox &&
      !request.headers['sec-purpose']
    )
      counters.count('emptySearches', district.city);
    return page;
  }
  if (q) return countIfEmpty(await searchByAddress(db, q, criteria, { cursors, cursor, links }));

  const places = await listPlaces(db, criteria, cursors.read(cursor));
  return pageOfCards(countIfEmpty(toPage(places, PLACES_PER_PAGE, cursors.write)), links);
};
