import {
  boxAround,
  distanceMetres,
  DUPLICATE_RADIUS_METRES,
  isSameUnit,
  type Point,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import type { Reader } from '../../infra/database/tables';
import { boxText, CARD_COLUMNS, IS_LISTED, isInBox } from './place-queries';

/** Listed places within a radius, nearest first. */
export async function placesAround(db: Reader, centre: Point, metres: number) {
  const inBox = await db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where(IS_LISTED)
    .where(isInBox(boxText(boxAround(centre, metres))))
    // Storage order would shift with writes that readers must not notice.
    .orderBy('id')
    .execute();
  return inBox
    .filter((place) => distanceMetres(place, centre) <= metres)
    .map((place) => ({ ...place, distanceMetres: Math.round(distanceMetres(place, centre)) }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres);
}

export const listNearbyPlaces: Handler<'listNearbyPlaces'> = async (
  { db },
  { type, unit, ...pin },
  { links },
) => {
  const places = await placesAround(db, pin, DUPLICATE_RADIUS_METRES);
  return wholeList(
    places
      .map((place) => ({
        ...links.card(place),
        likelySame: type !== undefined && isSameUnit(place, { type, unit }),
      }))
      .sort((a, b) => Number(b.likelySame) - Number(a.likelySame)),
  );
};
