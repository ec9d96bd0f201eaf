import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { buildingAddressOf, groupIntoBuildings, matchKeys } from '@rental/domain';
import { upsertRows } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import { markStale, type Derivation } from '../../infra/derived/derivation';
import { eraseCase } from '../cases/cases';
import { BUILDING_OF_PLACE, survivingBuilding } from './building-queries';
import { joinBuildings } from './corrections';
import { keepIds } from './keep-ids';
import { lockCounties } from './lock-counties';
import { oldestFirst, placesToGroup, relatedPlaces, type PlaceToGroup } from './related-places';
import { setEstate } from './set-estate';

/** Deletes those of some buildings that nothing refers to, by their own ids or by ones joined to them. */
async function deleteUnused(trx: Db, ids: (string | null)[]) {
  const deleted = await sql<{ id: string; matchedEstateId: string | null }>`
    with unused as (
      select array_agg(id) as ids from buildings
      where id = any(array(select coalesce(merged_into, id) from buildings where id = any(${ids})))
        and not exists (
          select from buildings as joined where (joined.id = buildings.id or joined.merged_into = buildings.id) and (
            exists (select from place_buildings where matched_id = joined.id or moved_to = joined.id)
            or exists (select from buildings as block where block.matched_estate_id = joined.id or block.estate_id = joined.id))))
    delete from buildings using unused where id = any(ids) or merged_into = any(ids)
    returning id, matched_estate_id`.execute(trx);
  for (const { id } of deleted.rows) await eraseCase(trx, id);
  const estateIds = deleted.rows.flatMap(({ matchedEstateId }) => matchedEstateId ?? []);
  if (estateIds.length > 0) await deleteUnused(trx, estateIds);
}

/** Stores the buildings and estates of some places, among which are all that are related to any of them. */
async function storeBuildings(trx: Db, places: PlaceToGroup[], changedId?: string) {
  const { buildings, estates } = groupIntoBuildings(
    places.filter(({ listed }) => listed).sort(oldestFirst),
  );
  const placesOf = ({ members }: (typeof buildings)[number]) => members.map(({ place }) => place);
  const buildingIds = keepIds(buildings, placesOf, 'matchedId', changedId);
  const estateIds = keepIds(
    estates,
    ({ members }) => members.flatMap(placesOf),
    'matchedEstateId',
    changedId,
  );
  const estateOf = new Map(
    estates.flatMap((estate) => estate.members.map((block) => [block, estateIds.idOf(estate)])),
  );

  const changed = await upsertRows(
    trx,
    'buildings',
    ['id'],
    [
      ...estates.map((each) => ({
        id: estateIds.idOf(each),
        matchedEstateId: null,
        ...each.description,
      })),
      ...buildings.map((each) => ({
        id: buildingIds.idOf(each),
        matchedEstateId: estateOf.get(each) ?? null,
        ...each.description,
      })),
    ],
  );
  // An upsert locks even the rows that it leaves alone, and an estate may have thousands.
  const memberships = buildings.flatMap((each) => {
    const matchedId = buildingIds.idOf(each);
    return each.members
      .filter(
        ({ place, keys }) => place.matchedId !== matchedId || !isDeepStrictEqual(place.keys, keys),
      )
      .map(({ place, keys }) => ({ placeId: place.id, matchedId, keys }));
  });
  await upsertRows(trx, 'placeBuildings', ['placeId'], memberships);
  await setEstate(
    trx,
    sql`id = any(${changed.map(({ id }) => id)})`,
    survivingBuilding(sql.ref('buildings.matchedEstateId')),
  );

  const ids = places.map(({ id }) => id);
  for (const [from, into] of [...buildingIds.redirects, ...estateIds.redirects])
    ids.push(...(await joinBuildings(trx, from, into)));
  const outdated = await trx
    .selectFrom('places')
    .select('id')
    .where(sql<boolean>`id = any(${ids}) and building_id is distinct from ${BUILDING_OF_PLACE}`)
    .execute();
  return outdated.map(({ id }) => id);
}

/** Locks the counties where a place is and was, and gives it first among the places that it may affect. */
async function withRelated(trx: Db, id: string): Promise<[PlaceToGroup, ...PlaceToGroup[]]> {
  const counties = await sql<{ city: string; county: string }>`
    select city, county from places where id = ${id}
    union all select city, county from buildings join place_buildings on matched_id = id where place_id = ${id}`.execute(
    trx,
  );
  await lockCounties(trx, counties.rows);
  const place = await placesToGroup(trx).where('id', '=', id).executeTakeFirstOrThrow();
  const related = await relatedPlaces(trx, [
    ...(place.keys ?? []),
    ...matchKeys(buildingAddressOf(place)),
  ]);
  return [place, ...related.filter((each) => each.id !== id)];
}

/**
 * Follows a change to a place's address, pin or being listed. The caller holds its lock. Gives the
 * places whose `buildingId` must now be recalculated.
 */
export async function assignBuilding(trx: Db, id: string): Promise<string[]> {
  const places = await withRelated(trx, id);
  const outdated = await storeBuildings(trx, places, id);
  if (places[0].matchedEstateId) await deleteUnused(trx, [places[0].matchedEstateId]);
  return outdated;
}

/** The same for a place that is about to be deleted. A building that only it described goes with it. */
export async function leaveBuilding(trx: Db, id: string): Promise<string[]> {
  const [place, ...others] = await withRelated(trx, id);
  const left = await trx
    .deleteFrom('placeBuildings')
    .where('placeId', '=', id)
    .returning('movedTo')
    .executeTakeFirst();
  const outdated = await storeBuildings(trx, others);
  await deleteUnused(trx, [place.matchedId, left?.movedTo ?? null, place.matchedEstateId]);
  return outdated;
}

export const buildingsByCounty: Derivation = {
  name: 'buildings',
  version: '2',
  tables: ['buildings', 'placeBuildings'],
  allKeys: sql`select concat_ws('|', city, county) from places`,
  batchSize: 1,
  feedsOthers: true,
  hasSeparateKeys: true,
  async recompute(trx, [key = '']) {
    const [city = '', county = ''] = key.split('|');
    await lockCounties(trx, [{ city, county }]);
    const places = await placesToGroup(trx)
      .where(sql<boolean>`listed and city = ${city} and county = ${county}`)
      .execute();
    const outdated = await storeBuildings(trx, places);
    await markStale(trx, { places: sql`select unnest(${outdated}::uuid[])` });
  },
};
