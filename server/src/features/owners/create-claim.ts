import { sql } from 'kysely';
import { invalidField, notFound, Refusal, subjectOf, type Api, type InputOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { IS_SUSPENDED, isSamePerson } from '../accounts/people';
import { requireBuilding } from '../buildings/building-queries';
import { recordChange } from '../cases/events';
import { uploadUrlOf, verifyUploadUrl } from '../media/slots';
import { readProof, receiveProof } from '../media/store-proof';
import { coversPlace } from '../places/claims-on';
import { lockPlace } from '../places/lock-place';
import { markClaimed } from '../places/update-place';
import { HAS_PROOF, hasTarget, lockClaim, targetExists } from './claim-queries';
import { discountClaimants } from './discount-claimants';

async function lockClaimed(trx: Db, input: InputOf<Api['createClaim']>) {
  if (input.placeId) {
    const { id, withdrawnAt } = await lockPlace(trx, input.placeId);
    if (withdrawnAt) throw notFound();
    await markClaimed(trx, id);
    return { role: 'owner', placeId: id, buildingId: null, ownedSince: input.ownedSince } as const;
  }
  if (!input.buildingId) throw invalidField('placeId', 'required');
  const buildingId = await requireBuilding(trx, input.buildingId);
  return { role: 'manager', placeId: null, buildingId, ownedSince: null } as const;
}

/** Whether a claim still lacks its proof. Refuses if its claimant may not send one. */
async function needsProof(db: Db, id: string) {
  const claim = await db
    .selectFrom('claims')
    .innerJoin('users', 'users.id', 'claims.userId')
    .select([
      HAS_PROOF.as('sent'),
      IS_SUSPENDED.as('suspended'),
      sql<boolean>`exists (select from reviews where ${isSamePerson('authorId', sql.ref('users.id'))}
        and not superseded and not final and ${coversPlace(sql.ref('reviews.placeId'))})`.as(
        'reviewed',
      ),
    ])
    .where('claims.id', '=', id)
    .where('users.deletedAt', 'is', null)
    .where(targetExists(db))
    .executeTakeFirstOrThrow(notFound);
  if (claim.sent) return false;
  if (claim.suspended) throw new Refusal('account_suspended');
  if (claim.reviewed) throw new Refusal('claimant_has_review');
  return true;
}

/** Asking again gives the same claim, until that is rejected or expires. */
export const createClaim: Handler<'createClaim'> = (services, input, { user, request, spend }) =>
  services.db.transaction().execute(async (trx) => {
    await lockName(trx, `claims ${user.id}`);
    const claim = {
      ...(await lockClaimed(trx, input)),
      userId: user.id,
      createdAt: services.now(),
    };
    const earlier = await trx
      .selectFrom('claims')
      .leftJoin('proofDocuments', 'claimId', 'claims.id')
      .select('claims.id')
      .where('userId', '=', user.id)
      .where(hasTarget(claim))
      .where(sql<boolean>`(status in ('submitted', 'accepted')) is not false`)
      .forUpdate('claims')
      .executeTakeFirst();
    if (!earlier) await spend(trx);
    const { id } =
      earlier ??
      (await trx.insertInto('claims').values(claim).returning('id').executeTakeFirstOrThrow());
    const uploaded = !(await needsProof(trx, id));
    if (earlier && !uploaded)
      await trx.updateTable('claims').set(claim).where('id', '=', id).execute();
    return { id, uploadUrl: uploadUrlOf(services, request, 'claim', id), uploaded };
  });

export const uploadClaimProof: Handler<'uploadClaimProof'> = async (
  services,
  input,
  { request, spend },
) => {
  const { db, now } = services;
  const { id } = input;
  verifyUploadUrl(services, 'claim', input);
  if (await needsProof(db, id)) {
    await spend(db, id);
    await receiveProof(services, request, {
      id,
      of: { claimId: id },
      isWanted: (trx) => needsProof(trx, id),
      lock: (trx) => lockClaim(trx, id),
      record: (trx) =>
        recordChange(trx, subjectOf('claim', id), { action: 'submit_proof', createdAt: now() }),
    });
  }
  await discountClaimants(services, sql`id = ${id}`);
  return readProof(db, id, id);
};
