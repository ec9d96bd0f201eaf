import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import {
  canSendProof,
  notFound,
  PDF_HEAD_BYTES,
  PROOF,
  Refusal,
  startsLikePdf,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { lockReview } from '../reviews/lock-review';
import { recordAction } from '../reviews/record-action';
import { PROOF_STATE } from '../reviews/review-columns';
import { expectFiles } from '../files/loose-files';
import { receiveFile } from './receive';
import { completeSlot, openSlot, readSlot, slotIssuer } from './slots';

/** Storing holds a database connection, so a slow file store may only ever hold a few. */
const inTurn = pLimit(3);

async function refuseIfLocked(trx: Db, reviewId: string) {
  const review = await trx
    .selectFrom('reviews')
    .select(['verified', PROOF_STATE])
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(notFound);
  if (!canSendProof(review)) throw new Refusal('proof_locked');
}

export const requestProofUpload: Handler<'requestProofUpload'> = slotIssuer(
  'proof',
  refuseIfLocked,
);

async function storeProof(
  services: Services,
  id: string,
  reviewId: string,
  file: { path: string; size: number },
) {
  const { db, files, now } = services;
  if (!startsLikePdf(await buffer(createReadStream(file.path, { end: PDF_HEAD_BYTES }))))
    throw new Refusal('not_a_pdf');

  const storageKey = `proofs/${reviewId}.pdf`;
  await expectFiles(services, reviewId, [storageKey]);
  await db.transaction().execute(async (trx) => {
    // A review has one key, so checking and writing are one step: else a second upload could
    // replace the bytes that a moderator is looking at.
    await lockName(trx, storageKey);
    if ((await readSlot(trx, id)).completed) return;
    await refuseIfLocked(trx, reviewId);
    await files.put(storageKey, file);

    const review = await lockReview(trx, reviewId);
    await trx.deleteFrom('proofDocuments').where('reviewId', '=', reviewId).execute();
    await trx
      .insertInto('proofDocuments')
      .values({
        id,
        reviewId,
        storageKey,
        sizeBytes: file.size,
        status: 'submitted',
        submittedAt: now(),
      })
      .execute();
    await completeSlot(trx, id);
    await recordAction(trx, review, {
      action: 'submit_proof',
      actorId: review.authorId,
      createdAt: now(),
    });
  });
}

export const uploadProof: Handler<'uploadProof'> = async (services, input, { request, spend }) => {
  const { reviewId, completed } = await openSlot(services, 'proof', input);
  if (!completed) {
    await spend(services.db, input.id);
    await receiveFile(services, request, { ...PROOF, refusal: 'proof_too_large' }, (file) =>
      inTurn(storeProof, services, input.id, reviewId, file),
    );
  }
  return services.db
    .selectFrom('proofDocuments')
    .selectAll()
    .where((eb) => eb.and({ reviewId, id: input.id }))
    .executeTakeFirstOrThrow(notFound);
};
