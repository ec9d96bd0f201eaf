import { sql } from 'kysely';
import {
  groupIntoBuildings,
  parseBuilding,
  type PinnedAddress,
  type PlaceType,
} from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db, Reader } from '../../infra/database/tables';
import { findBuilding } from '../buildings/find-building';
import { lockAnyPlace } from './lock-place';
import { ADDRESS_COLUMNS, CARD_COLUMNS, IS_LISTED } from './place-queries';

// Two addresses are one place when their building, type and unit agree.

export type PlaceToMatch = PinnedAddress & { type: PlaceType };

/** Without the block, which is part of the building wherever it was typed. */
const unitOf = (place: PinnedAddress) => parseBuilding(place).unit ?? '';

/** The listed places of a building that have this type and unit, oldest first. */
export async function sameUnitsIn(db: Reader, buildingId: string, wanted: PlaceToMatch) {
  const unit = unitOf(wanted);
  const number = /[1-9]\d*/.exec(unit)?.[0] ?? '';
  const candidates = await db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where('buildingId', '=', buildingId)
    .where('type', '=', wanted.type)
    .where(IS_LISTED)
    // Spares parsing every address of a large building. Version 0.1.0 left units in addresses.
    .where(sql`coalesce(unit, address_text)`, 'like', `%${number}%`)
    .orderBy('createdAt')
    .execute();
  return candidates.filter((place) => unitOf(place) === unit);
}

/** Locks the listed place at this address. If there is none, nobody else can add it meanwhile. */
export async function lockListedAs(trx: Db, wanted: PlaceToMatch) {
  await lockName(trx, `unit ${wanted.county} ${wanted.type} ${unitOf(wanted)}`);
  const { buildingId } = await findBuilding(trx, wanted);
  const [same] = buildingId ? await sameUnitsIn(trx, buildingId, wanted) : [];
  return same && lockAnyPlace(trx, same.id);
}

export const concealedPlaces = (db: Reader) =>
  db
    .selectFrom('places')
    .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'approximate'])
    .where('concealed', '=', true);

/** Locks the listed place that someone has added at a concealed one's address. */
export async function lockListedTwin(trx: Db, id: string) {
  const concealed = await concealedPlaces(trx).where('id', '=', id).executeTakeFirst();
  return concealed && lockListedAs(trx, concealed);
}

/** Locks the concealed place at this address on which an author has a review waiting. */
export async function lockAwaitedAs(trx: Db, wanted: PlaceToMatch, authorId: string) {
  const reviewed = trx.selectFrom('reviews').select('placeId').where('authorId', '=', authorId);
  const same = (await concealedPlaces(trx).where('id', 'in', reviewed).execute()).find(
    (place) =>
      place.type === wanted.type &&
      unitOf(place) === unitOf(wanted) &&
      groupIntoBuildings<PinnedAddress>([place, wanted]).buildings.length === 1,
  );
  return same && lockAnyPlace(trx, same.id);
}
