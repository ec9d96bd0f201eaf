import { sql } from 'kysely';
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

/** Approximate pins gather on the centres of districts, without bound. */
const MOST_AROUND = sql.lit(1000);

async function placesAround(db: Reader, centre: Point) {
  const inBox = await db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where(IS_LISTED)
    .where(isInBox(boxText(boxAround(centre, DUPLICATE_RADIUS_METRES))))
    .orderBy(sql`abs(lat - ${centre.lat}) + abs(lon - ${centre.lon})`)
    // Storage order would shift with writes that readers must not notice.
    .orderBy('id')
    .limit(MOST_AROUND)
    .execute();
  return inBox.filter((place) => distanceMetres(place, centre) <= DUPLICATE_RADIUS_METRES);
}

function shareStreet(a: PinnedAddress, b: PinnedAddress) {
  const [ours = [], theirs = []] = [a, b].map((each) => buildingAddressOf(each).street?.keys);
  return ours.some((key) => theirs.includes(key));
}

const placesIn = (db: Reader, buildingId: string) =>
  db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where('buildingId', '=', buildingId)
    .where(IS_LISTED)
    .orderBy('id')
    .limit(LONGEST_LIST)
    .execute();

/** The listed places at a pin or in an address's building: the likely same first, then the nearest. */
export async function findNearbyPlaces(
  db: Reader,
  wanted: Point & { type?: PlaceType; unit?: string | null },
  address?: PinnedAddress & { buildingId: string | null },
) {
  const { type, unit } = wanted;
  // Between approximate pins, nearness alone says nothing.
  const around = (await placesAround(db, wanted)).filter(
    (place) =>
      !address ||
      !(address.approximate || parseCard(place).approximate) ||
      shareStreet(place, address),
  );
  const same = around.filter((place) => type && isSameUnit(place, { type, unit }));
  if (type && address?.buildingId)
    same.push(...(await sameUnitsIn(db, address.buildingId, { ...address, type })));
  const neighbours = address?.buildingId ? await placesIn(db, address.buildingId) : [];

  const places = new Map([...around, ...same, ...neighbours].map((place) => [place.id, place]));
  return [...places.values()]
    .map((place) => ({
      ...place,
      distanceMetres: Math.round(distanceMetres(place, wanted)),
      likelySame: same.some(({ id }) => id === place.id),
    }))
    .sort(
      (a, b) => Number(b.likelySame) - Number(a.likelySame) || a.distanceMetres - b.distanceMetres,
    );
}

export const listNearbyPlaces: Handler<'listNearbyPlaces'> = async ({ db }, input, { links }) => {
  const { type, addressText, unit, city = '', county = '', neighbourhood = '', lat, lon } = input;
  if (!addressText) return wholeList((await findNearbyPlaces(db, input)).map(links.card));
  const address = {
    ...requireAddress({ addressText, unit, city, county, neighbourhood }),
    lat,
    lon,
    approximate: input.approximate === 'true',
  };
  const { buildingId } = await findBuilding(db, address);
  const places = await findNearbyPlaces(db, { ...address, type }, { ...address, buildingId });
  return wholeList(places.map(links.card));
};
