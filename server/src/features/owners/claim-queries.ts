import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { LONGEST_LIST, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import {
  BUILDING_COLUMNS,
  HAS_LISTED_PLACE,
  partsOf,
  survivingBuilding,
} from '../buildings/building-queries';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { proofStateOf } from '../reviews/review-columns';
import type { ClaimRow } from './tables';

const claimedPlace = (db: Db) =>
  db
    .selectFrom('places')
    .select(ADDRESS_COLUMNS)
    .where(sql<boolean>`places.id = claims.place_id and not concealed`);

const PARTS = partsOf(sql.ref('buildings.id'));

const HAS_WITHDRAWN_PLACE = sql`exists (select from place_buildings join places on places.id = place_buildings.place_id
  where (matched_id = any(${PARTS}) or moved_to = any(${PARTS})) and withdrawn_at is not null and not concealed)`;

/** A withdrawal can be undone, so a claim outlasts it. */
const claimedBuilding = (db: Db) =>
  db
    .selectFrom('buildings')
    .select(BUILDING_COLUMNS)
    .where('buildings.id', '=', survivingBuilding(sql.ref('claims.buildingId')))
    .where(sql<boolean>`(${HAS_LISTED_PLACE} or ${HAS_WITHDRAWN_PLACE})`);

// Conditions on `claims`.

export const HAS_PROOF = sql<boolean>`exists (select from proof_documents where claim_id = claims.id)`;

/** A place that only a scheduled review keeps counts as gone, or its claimant would learn of that review. */
export const targetExists = (db: Db) =>
  sql<boolean>`(exists ${claimedPlace(db)} or exists ${claimedBuilding(db)})`;

export const hasTarget = ({ placeId, buildingId }: Pick<ClaimRow, 'placeId' | 'buildingId'>) =>
  placeId
    ? sql<boolean>`claims.place_id = ${placeId}`
    : sql<boolean>`claims.building_id = any(array(
        select id from buildings where merged_into = ${survivingBuilding(sql.val(buildingId))})
        || ${survivingBuilding(sql.val(buildingId))})`;

/** The claims whose proof has arrived, as their claimants see them. */
export const sentClaims = (db: Db) =>
  db
    .selectFrom('claims')
    .select([
      'claims.id',
      'role',
      'ownedSince',
      jsonObjectFrom(claimedPlace(db)).as('place'),
      jsonObjectFrom(claimedBuilding(db)).as('building'),
      proofStateOf('claims.id').$notNull().as('proof'),
    ])
    .where(HAS_PROOF)
    .where(targetExists(db));

export const lockClaim = (trx: Db, id: string) =>
  trx
    .selectFrom('claims')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);

export const listMyClaims: Handler<'listMyClaims'> = async ({ db }, _input, { user }) => ({
  items: await sentClaims(db)
    .where('userId', '=', user.id)
    .orderBy('createdAt', 'desc')
    .limit(LONGEST_LIST)
    .execute(),
});
