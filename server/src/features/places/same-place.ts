import { sql } from 'kysely';
import {
  groupIntoBuildings,
  parseBuilding,
  Refusal,
  type PinnedAddress,
  type PlaceType,
} from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db, Reader } from '../../infra/database/tables';
import { findBuilding } from '../buildings/find-building';
import { lockAnyPlace } from './lock-place';
import { CARD_COLUMNS, IS_LISTED, pinnedPlaces } from './place-queries';

// Two addresses are one place when their building, type and unit agree.

type PlaceToMatch = PinnedAddress & { type: PlaceType };

/** Without the block, which is part of the building wherever it was typed. */
const unitOf = (place: PinnedAddress) => parseBuilding(place).unit ?? '';

/** A condition on `places` that spares parsing most of those with another type or unit. */
const mayBeSameUnit = (wanted: PlaceToMatch) =>
  sql<boolean>`type = ${wanted.type}
    and coalesce(unit, '') like ${`%${/[1-9]\d*/.exec(unitOf(wanted))?.[0] ?? ''}%`}`;

/** The listed places of a building that have this type and unit, oldest first. */
export async function sameUnitsIn(db: Reader, buildingId: string, wanted: PlaceToMatch) {
  const unit = unitOf(wanted);
  const candidates = await db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .where('buildingId', '=', buildingId)
    .where(IS_LISTED)
    .where(mayBeSameUnit(wanted))
    .orderBy('createdAt')
    .execute();
  return candidates.filter((place) => unitOf(place) === unit);
}

/** For a place that is not listed, and so is in no building. */
const isSameAs = (wanted: PlaceToMatch) => (place: PlaceToMatch) =>
  place.type === wanted.type &&
  unitOf(place) === unitOf(wanted) &&
  groupIntoBuildings<PinnedAddress>([place, wanted]).buildings.length === 1;

async function findListedAs(db: Reader, wanted: PlaceToMatch) {
  const { buildingId } = await findBuilding(db, wanted);
  return buildingId ? (await sameUnitsIn(db, buildingId, wanted))[0] : undefined;
}

async function findWithdrawnAs(db: Reader, wanted: PlaceToMatch) {
  const { city, county } = wanted;
  const withdrawn = await pinnedPlaces(db)
    .where((eb) => eb.and({ city, county, concealed: false }))
    .where('withdrawnAt', 'is not', null)
    .where(mayBeSameUnit(wanted))
    .execute();
  return withdrawn.find(isSameAs(wanted));
}

/** A withdrawal holds for the address, unless it only took away the twin of a listed place. */
export async function refuseWithdrawnAddress(db: Reader, wanted: PlaceToMatch) {
  if ((await findWithdrawnAs(db, wanted)) && !(await findListedAs(db, wanted)))
    throw new Refusal('address_withdrawn');
}

/**
 * Locks the listed place at this address, or else the withdrawn one. If there is neither, nobody else
 * can add it meanwhile.
 */
export async function lockKnownAs(trx: Db, wanted: PlaceToMatch) {
  await lockName(trx, `unit ${wanted.county} ${wanted.type} ${unitOf(wanted)}`);
  const same = (await findListedAs(trx, wanted)) ?? (await findWithdrawnAs(trx, wanted));
  return same && lockAnyPlace(trx, same.id);
}

export const concealedPlaces = (db: Reader) => pinnedPlaces(db).where('concealed', '=', true);

/** Locks the place that someone has added at a concealed one's address. */
export async function lockKnownTwin(trx: Db, id: string) {
  const concealed = await concealedPlaces(trx).where('id', '=', id).executeTakeFirst();
  return concealed && lockKnownAs(trx, concealed);
}

/** Locks the concealed place at this address on which an author has a review waiting. */
export async function lockAwaitedAs(trx: Db, wanted: PlaceToMatch, authorId: string) {
  const reviewed = trx.selectFrom('reviews').select('placeId').where('authorId', '=', authorId);
  const theirs = await concealedPlaces(trx).where('id', 'in', reviewed).execute();
  const same = theirs.find(isSameAs(wanted));
  return same && lockAnyPlace(trx, same.id);
}
