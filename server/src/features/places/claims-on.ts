import { sql, type Expression } from 'kysely';
import { Refusal } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { idsLeadingTo } from '../buildings/building-queries';
import { findBuilding } from '../buildings/find-building';
import { concealedPlaces } from './same-place';

type Id = string | Expression<unknown>;

/** A condition on `claims`: it is to this building, or to its estate. */
export const coversBuilding = (buildingId: string | Expression<string | null>) =>
  sql<boolean>`claims.building_id = any(${idsLeadingTo(buildingId)})`;

/** A condition on `claims`: it is to this place, or to its building or estate. */
export const coversPlace = (placeId: Id) =>
  sql<boolean>`(claims.place_id = ${placeId} or ${coversBuilding(
    sql`(select building_id from places as claimed where claimed.id = ${placeId})`,
  )})`;

const hasClaim = (userId: Id, matching: Expression<boolean>) =>
  sql<boolean>`exists (select from claims join proof_documents as proof on proof.claim_id = claims.id
    where ${isSamePerson('claims.userId', userId)} and proof.status in ('submitted', 'accepted')
      and ${matching})`;

/** Whether this person has a claim that covers the place, accepted or still waiting. */
export const hasClaimed = (userId: Id, placeId: Id) => hasClaim(userId, coversPlace(placeId));

/** The same once `fromId`, with its owners' claims, has been merged into the place. */
export const hasClaimedAfterMerge = (userId: Id, fromId: Id, placeId: Id) =>
  hasClaim(userId, sql`(claims.place_id = ${fromId} or ${coversPlace(placeId)})`);

/** The same for a concealed place. It has no building yet, so this goes by the one it would join. */
export async function hasClaimedConcealed(db: Db, userId: string, placeId: string) {
  const place = await concealedPlaces(db)
    .where('id', '=', placeId)
    .where(hasClaim(userId, sql`claims.role = 'manager'`))
    .executeTakeFirst();
  if (!place) return false;
  const { buildingId, estateId } = await findBuilding(db, place);
  const { claimed } = await db
    .selectNoFrom(hasClaim(userId, coversBuilding(sql.val(buildingId ?? estateId))).as('claimed'))
    .executeTakeFirstOrThrow();
  return claimed;
}

/** An account's accepted claim that covers the place. An owner who also manages answers as the owner. */
export const claimToAnswerWith = (db: Db, userId: string, placeId: Id) =>
  db
    .selectFrom('claims')
    .where((eb) => eb.and({ userId, accepted: true }))
    .where(coversPlace(placeId))
    .orderBy(sql`role = 'owner'`, 'desc')
    .limit(1);

export async function isClaimant(db: Db, userId: string, placeId: string) {
  const { claimed } = await db
    .selectNoFrom(hasClaimed(userId, placeId).as('claimed'))
    .executeTakeFirstOrThrow();
  return claimed;
}

export async function refuseClaimant(db: Db, userId: string, placeId: string) {
  if (await isClaimant(db, userId, placeId)) throw new Refusal('own_property');
}
