import { sql } from 'kysely';
import { notFound } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { survivingBuilding } from './building-queries';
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

  const buildings = trx.updateTable('buildings');
  await buildings
    .set({ mergedInto: into })
    .where((eb) => eb.or({ id: from, mergedInto: from }))
    .execute();
  await setEstate(trx, sql`estate_id = ${from}`, into);
  await buildings
    .set({
      givenName: sql`coalesce(given_name, (select given_name from buildings where id = ${from}))`,
    })
    .where('id', '=', into)
    .execute();
  const places = await trx
    .selectFrom('places')
    .select('id')
    .where(sql<boolean>`listed and building_id = ${from}`)
    .execute();
  return places.map(({ id }) => id);
}

/** Null goes back to the building that its address gives. The caller holds its lock, and recalculates it. */
export async function movePlace(trx: Db, placeId: string, movedTo: string | null) {
  if (movedTo) await lockBuildings(trx, [movedTo]);
  await trx.updateTable('placeBuildings').set({ movedTo }).where('placeId', '=', placeId).execute();
}
