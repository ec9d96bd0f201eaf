import { parseBox, PLACES_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { toPage } from '../../infra/database/paging';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import { pageOfCards } from '../places/card';
import { resolveDistrict } from '../places/districts';
import { listPlaces, type Criteria } from './list-places';
import { searchByAddress } from './search-by-address';

export const searchPlaces: Handler<'searchPlaces'> = async ({ db, secret }, input, { links }) => {
  const { q, city, county, neighbourhood, type, minRating, bbox, sort = 'newest', cursor } = input;
  const criteria: Criteria = {
    city,
    county,
    neighbourhood,
    ...resolveDistrict(input),
    type,
    rooms: input.rooms,
    // A minimum of 0 is no minimum, so it keeps the unrated places.
    minRating: minRating || undefined,
    box: (bbox && parseBox(bbox)) || undefined,
    sort,
  };
  const cursors = sealedCursors(secret);
  if (q) return searchByAddress(db, q, criteria, { cursors, cursor, links });

  const places = await listPlaces(db, criteria, cursors.read(cursor));
  return pageOfCards(toPage(places, PLACES_PER_PAGE, cursors.write), links);
};
