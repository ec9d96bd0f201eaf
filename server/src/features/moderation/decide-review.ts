import { canRemove, isProofDecision, notFound, Refusal } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { flushDeletionNotes, noteDeletion } from '../../infra/files/deletion-notes';
import { decideProof } from '../media/decide-proof';
import { erasePhoto } from '../media/photos';
import { recalcPlace } from '../places/recalc-place';
import { changeStatus } from '../reviews/change-status';
import { recordAction } from '../reviews/record-action';
import { decision, madeBy } from './decision';
import { lockReviewToModerate } from './moderator-reviews';
import { readReviewCase } from './review-case';

export async function lockReviewAsSeen(
  trx: Db,
  seen: { id: string; version: number },
  moderatorId: string,
) {
  const review = await lockReviewToModerate(trx, seen.id, moderatorId);
  if (review.version !== seen.version) throw new Refusal('stale_version');
  return review;
}

export const decideReview = decision<'decideReview'>({
  async apply(trx, { action, reason, note, ...seen }, viewer) {
    const review = await lockReviewAsSeen(trx, seen, viewer.user.id);
    if (!review.actions.includes(action)) throw new Refusal('wrong_status');

    const event = { reason, note, ...madeBy(viewer) };
    if (isProofDecision(action)) await decideProof(trx, review, { ...event, action });
    else await changeStatus(trx, review, { ...event, action });
  },
  answer: (db, { id }, viewer) => readReviewCase(db, id, viewer),
});

export const askForCorrection = decision<'askForCorrection'>({
  async apply(trx, { reason, note, ...seen }, viewer) {
    const review = await lockReviewAsSeen(trx, seen, viewer.user.id);
    if (!canRemove(review)) throw new Refusal('wrong_status');
    await recordAction(trx, review, { action: 'ask_correction', reason, note, ...madeBy(viewer) });
  },
  answer: (db, { id }, viewer) => readReviewCase(db, id, viewer),
});

export const takeDownPhoto = decision<'takeDownPhoto'>({
  async apply(trx, { photoId, reason, note, ...seen }, viewer) {
    const review = await lockReviewAsSeen(trx, seen, viewer.user.id);
    if (!(await erasePhoto(trx, review.id, photoId))) throw notFound();
    await noteDeletion(trx, photoId);
    await recordAction(trx, review, { action: 'take_down_photo', reason, note, ...madeBy(viewer) });
    await recalcPlace(trx, review.placeId);
  },
  follow: flushDeletionNotes,
  answer: (db, { id }, viewer) => readReviewCase(db, id, viewer),
});
