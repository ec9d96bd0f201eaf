import { sql } from 'kysely';
import { notFound } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { BUILDING_OF_PLACE, survivingBuilding } from './building-queries';
import { lockCounties } from './lock-counties';
import { setEstate } from './set-estate';

// These lie on top of what the addresses give, so a rebuild leaves them as they are.

export async function lockBuildings(trx: Db, ids: string[]) {
  const found = await trx
    .selectFrom('buildings')
    .select(['city', 'county'])
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  if (found.length < new Set(ids).size) throw notFound();
  await lockCounties(trx, found);
}

/** Null goes back to the title that the addresses give. */
export async function renameBuilding(trx: Db, id: string, givenName: string | null) {
  await trx
    .updateTable('buildings')
    .set({ givenName })
    .where('id', '=', survivingBuilding(id))
    .execute();
}

/** Those that no longer belong to the building that they have stored. */
async function placesLeaving(trx: Db, buildingId: string) {
  const places = await trx
    .selectFrom('places')
    .select('id')
    .where(
      sql<boolean>`listed and building_id = ${buildingId} and building_id <> ${BUILDING_OF_PLACE}`,
    )
    .execute();
  return places.map(({ id }) => id);
}

/**
 * Makes a building lead to another, or an estate to another, for its later places too. Gives the places
 * whose building that changes, for `recalcFreePlaces`.
 */
export async function joinBuildings(trx: Db, fromId: string, intoId: string): Promise<string[]> {
  await lockBuildings(trx, [fromId, intoId]);
  const { from, into } = await trx
    .selectNoFrom([survivingBuilding(fromId).as('from'), survivingBuilding(intoId).as('into')])
    .executeTakeFirstOrThrow();
  if (from === into) return [];

  const onward = sql`(select id || joined_via from buildings where id = ${intoId} and merged_into is not null)`;
  const buildings = trx.updateTable('buildings');
  await buildings
    .set({
      mergedInto: into,
      joinedVia: sql`array_remove(joined_via || ${from}::uuid, id) || ${onward}`,
    })
    .where((eb) => eb.or({ id: from, mergedInto: from }))
    .execute();
  await setEstate(trx, sql`estate_id = ${from}`, into);
  await buildings
    .set({
      givenName: sql`coalesce(given_name, (select given_name from buildings where id = ${from}))`,
    })
    .where('id', '=', into)
    .execute();
  return placesLeaving(trx, from);
}

/**
 * Undoes the join of a locked building or estate. It takes along the name that it brought, and those
 * that were joined to it. Gives the places whose building that changes.
 */
export async function separateBuilding(trx: Db, id: string, fromId: string): Promise<string[]> {
  const buildings = trx.updateTable('buildings');
  await buildings
    .set({
      mergedInto: sql`nullif(${id}::uuid, id)`,
      joinedVia: sql`coalesce(joined_via[:array_position(joined_via, ${id}::uuid) - 1], '{}')`,
    })
    .where(sql<boolean>`merged_into = ${fromId} and ${id} = any(id || joined_via)`)
    .execute();
  await buildings
    .set({ givenName: null })
    .where('id', '=', fromId)
    .where('givenName', '=', trx.selectFrom('buildings').select('givenName').where('id', '=', id))
    .execute();
  const matchedEstate = survivingBuilding(sql.ref('buildings.matchedEstateId'));
  await setEstate(trx, sql`estate_id = ${fromId}`, matchedEstate);
  return placesLeaving(trx, fromId);
}

/** Null goes back to the building that its address gives. The caller holds its lock, and recalculates it. */
export async function movePlace(trx: Db, placeId: string, movedTo: string | null) {
  if (movedTo) await lockBuildings(trx, [movedTo]);
  await trx.updateTable('placeBuildings').set({ movedTo }).where('placeId', '=', placeId).execute();
}
