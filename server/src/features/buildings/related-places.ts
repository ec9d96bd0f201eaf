import { sql } from 'kysely';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';

/** Places with their addresses, and with the building and estate that those last gave. */
export const placesToGroup = (db: Reader) =>
  db
    .selectFrom('places')
    .leftJoin('placeBuildings', 'placeId', 'places.id')
    .select(['id', 'listed', 'createdAt', 'addressText', 'unit', 'city', 'county', 'neighbourhood'])
    .select(['lat', 'lon', 'approximate', 'matchedId', 'keys'])
    .select(
      sql<string | null>`(select matched_estate_id from buildings where id = matched_id)`.as(
        'matchedEstateId',
      ),
    );

export type PlaceToGroup = Awaited<ReturnType<ReturnType<typeof placesToGroup>['execute']>>[number];

export const oldestFirst = (a: PlaceToGroup, b: PlaceToGroup) =>
  a.createdAt + a.id < b.createdAt + b.id ? -1 : 1;

const withAnyKey = prepare((db, { keys }: Slots<{ keys: string[] }>) =>
  placesToGroup(db).where(
    sql<boolean>`listed and id = any(array(select place_id from place_buildings where keys && ${keys}::text[]))`,
  ),
);

/** The listed places that share one of some keys, those that share one of theirs, and so on. */
export async function relatedPlaces(db: Reader, firstKeys: string[]): Promise<PlaceToGroup[]> {
  const places = new Map<string, PlaceToGroup>();
  const tried = new Set<string>();
  for (let keys = firstKeys; keys.length > 0;) {
    for (const key of keys) tried.add(key);
    const found = await withAnyKey(db, { keys });
    for (const place of found) places.set(place.id, place);
    keys = [...new Set(found.flatMap((place) => place.keys ?? []))].filter(
      (key) => !tried.has(key),
    );
  }
  return [...places.values()];
}
