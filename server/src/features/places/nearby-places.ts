import {
  boxAround,
  buildingAddressOf,
  distanceMetres,
  DUPLICATE_RADIUS_METRES,
  isSameUnit,
  LONGEST_LIST,
  type PinnedAddress,
  type PlaceType,
  type Point,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import type { Reader } from '../../infra/database/tables';
import { parseCard } from '../../infra/photo-links';
import { findBuilding } from '../buildings/find-building';
import { boxText, CARD_COLUMNS, IS_LISTED, isInBox } from './place-queries';
import { requireAddress } from './require-address';
import { sameUnitsIn } from './same-place';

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

function shareStreet(a: PinnedAddress, b: PinnedAddress) {
  const [ours = [], theirs = []] = [a, b].map((each) => buildingAddressOf(each).street?.keys);
  return ours.some((key) => theirs.includes(key));
}

/** The places of the building that an address would join, and those of them with its type and unit. */
async function inBuildingOf(db: Reader, address: PinnedAddress, type: PlaceType | undefined) {
  const { buildingId } = await findBuilding(db, address);
  if (!buildingId) return undefined;
  const places = db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where('buildingId', '=', buildingId)
    .where(IS_LISTED)
    .orderBy('id')
    .limit(LONGEST_LIST);
  const same = type ? await sameUnitsIn(db, buildingId, { ...address, type }) : [];
  return { same, all: [...same, ...(await places.execute())] };
}

export const listNearbyPlaces: Handler<'listNearbyPlaces'> = async ({ db }, input, { links }) => {
  const { type, addressText, city = '', county = '', neighbourhood = '' } = input;
  const pin = { lat: input.lat, lon: input.lon, approximate: input.approximate === 'true' };
  const address = addressText
    ? { ...pin, ...requireAddress({ addressText, unit: input.unit, city, county, neighbourhood }) }
    : undefined;
  const { unit } = address ?? input;

  // Approximate pins gather on the centres of districts, where nearness says nothing.
  const around = (await placesAround(db, pin, DUPLICATE_RADIUS_METRES)).filter(
    (place) =>
      !address || !(pin.approximate || parseCard(place).approximate) || shareStreet(place, address),
  );
  const building = address && (await inBuildingOf(db, address, type));
  const same = [
    ...(building?.same ?? []),
    ...around.filter((place) => type && isSameUnit(place, { type, unit })),
  ];
  const places = new Map([...around, ...(building?.all ?? [])].map((place) => [place.id, place]));
  return wholeList(
    [...places.values()]
      .map((place) => ({
        ...links.card(place),
        distanceMetres: Math.round(distanceMetres(place, pin)),
        likelySame: same.some(({ id }) => id === place.id),
      }))
      .sort(
        (a, b) =>
          Number(b.likelySame) - Number(a.likelySame) || a.distanceMetres - b.distanceMetres,
      ),
  );
};
