import { canRemove, isProofDecision, notFound, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { decideProof } from '../media/decide-proof';
import { erasePhoto } from '../media/photos';
import { recalcPlace } from '../places/recalc-place';
import { changeStatus } from '../reviews/change-status';
import { recordAction } from '../reviews/record-action';
import { lockReviewToModerate } from './moderator-reviews';
import { readReviewCase } from './review-case';

export async function lockAsSeen(
  trx: Db,
  seen: { id: string; version: number },
  moderatorId: string,
) {
  const review = await lockReviewToModerate(trx, seen.id, moderatorId);
  if (review.version !== seen.version) throw new Refusal('stale_version');
  return review;
}

export const decideReview: Handler<'decideReview'> = (
  { db, now },
  { action, reason, note, ...seen },
  caller,
) =>
  db.transaction().execute(async (trx) => {
    const actorId = caller.user.id;
    const review = await lockAsSeen(trx, seen, actorId);
    if (!review.actions.includes(action)) throw new Refusal('wrong_status');

    const event = { actorId, reason, note, createdAt: now() };
    if (isProofDecision(action)) await decideProof(trx, review, { ...event, action });
    else await changeStatus(trx, review, { ...event, action });
    return readReviewCase(trx, review.id, { ...caller, now: now() });
  });

export const askForCorrection: Handler<'askForCorrection'> = (
  { db, now },
  { reason, note, ...seen },
  caller,
) =>
  db.transaction().execute(async (trx) => {
    const event = { actorId: caller.user.id, reason, note, createdAt: now() };
    const review = await lockAsSeen(trx, seen, event.actorId);
    if (!canRemove(review)) throw new Refusal('wrong_status');
    await recordAction(trx, review, { ...event, action: 'ask_correction' });
    return readReviewCase(trx, review.id, { ...caller, now: now() });
  });

export const takeDownPhoto: Handler<'takeDownPhoto'> = (
  services,
  { photoId, reason, note, ...seen },
  caller,
) =>
  deletingTransaction(services, async (trx) => {
    const actorId = caller.user.id;
    const review = await lockAsSeen(trx, seen, actorId);
    if (!(await erasePhoto(trx, review.id, photoId))) throw notFound();
    await noteDeletion(trx, photoId);
    const event = { actorId, reason, note, createdAt: services.now() };
    await recordAction(trx, review, { ...event, action: 'take_down_photo' });
    await recalcPlace(trx, review.placeId);
    return readReviewCase(trx, review.id, { ...caller, now: services.now() });
  });
