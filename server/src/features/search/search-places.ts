import { parseBox, PLACES_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { Serialized } from '../../http/serialized';
import { toPage } from '../../infra/database/paging';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import { resolveDistrict } from '../places/districts';
import { listStoredCards, type Criteria } from './list-places';
import { searchByAddress } from './search-by-address';

export const searchPlaces: Handler<'searchPlaces'> = async ({ db, secret }, input, { links }) => {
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
  const cursors = sealedCursors(secret);
  if (q) {
    const { items, nextCursor } = await searchByAddress(db, q, criteria, cursors, cursor);
    return { items: items.map(links.card), nextCursor };
  }

  const { items, nextCursor } = toPage(
    await listStoredCards(db, criteria, cursors.read(cursor)),
    PLACES_PER_PAGE,
    cursors.write,
  );
  const cards = items.map(
    ({ card, photoId }) =>
      `${card.slice(0, -1)},"photo":${photoId && JSON.stringify(links.thumbnail(photoId))}}`,
  );
  return new Serialized(`{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
};
