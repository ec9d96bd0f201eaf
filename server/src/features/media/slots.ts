import type { FastifyRequest } from 'fastify';
import { MINUTE, notFound, Refusal } from '@rental/domain';
import type { Caller } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { apiUrlOf, sign, verify } from '../../infra/signed-links';
import { IS_SUSPENDED } from '../accounts/people';
import { lockOwnReview } from '../reviews/lock-review';
import type { UploadKind } from './tables';

const UPLOAD_URL_LIFETIME = 15 * MINUTE;

/** A claim takes one file in its life, so it is its own slot. */
type SlotKind = UploadKind | 'claim';
type SignedUrl = { id: string; signature: string };

const grantOf = (kind: SlotKind, id: string) => `upload ${kind} ${id}`;

export function uploadUrlOf(
  services: Services,
  request: FastifyRequest,
  kind: SlotKind,
  id: string,
) {
  const expiresAt = services.now().getTime() + UPLOAD_URL_LIFETIME;
  const signature = sign(services, grantOf(kind, id), expiresAt);
  return `${apiUrlOf(services, request)}/uploads/${kind}s/${id}?signature=${signature}`;
}

export const verifyUploadUrl = (services: Services, kind: SlotKind, { id, signature }: SignedUrl) =>
  verify(services, signature, grantOf(kind, id));

/** Builds the handler that issues upload URLs. `refuseIfFull` spares a doomed upload its bytes. */
export const slotIssuer =
  (kind: UploadKind, refuseIfFull: (trx: Db, reviewId: string) => Promise<unknown>) =>
  (
    services: Services,
    { id: reviewId, idempotencyKey }: { id: string; idempotencyKey: string },
    { user, request, spend }: Caller<'requestPhotoUpload' | 'requestProofUpload'>,
  ) =>
    services.db.transaction().execute(async (trx) => {
      await lockOwnReview(trx, reviewId, user.id);
      const requestedAt = services.now();
      const key = { reviewId, kind, idempotencyKey };
      let slot = await trx
        .updateTable('uploads')
        .set({ requestedAt })
        .where((eb) => eb.and(key))
        .returningAll()
        .executeTakeFirst();
      if (!slot?.completed) await refuseIfFull(trx, reviewId);
      if (!slot) {
        await spend(trx);
        slot = await trx
          .insertInto('uploads')
          .values({ ...key, requestedAt })
          .returningAll()
          .executeTakeFirstOrThrow();
      }
      const uploadUrl = uploadUrlOf(services, request, kind, slot.id);
      return { id: slot.id, uploadUrl, uploaded: slot.completed };
    });

/** A slot, for as long as its author may still write. */
export async function readSlot(db: Db, id: string) {
  const slot = await db
    .selectFrom('uploads')
    .innerJoin('reviews', 'reviews.id', 'uploads.reviewId')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(['reviewId', 'completed', IS_SUSPENDED.as('suspended')])
    .where('uploads.id', '=', id)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  if (slot.suspended) throw new Refusal('account_suspended');
  return slot;
}

export function openSlot(services: Services, kind: UploadKind, url: SignedUrl) {
  verifyUploadUrl(services, kind, url);
  return readSlot(services.db, url.id);
}

export async function completeSlot(trx: Db, id: string) {
  await trx.updateTable('uploads').set({ completed: true }).where('id', '=', id).execute();
}
