import { compareStructural } from 'mobx';
import { reviewContent, type OwnReview, type ReviewContent } from '@rental/domain';
import { call } from '../call';
import { Failure } from '../failure';
import { discardDraft, saveDraft, type Draft } from './drafts';
import { checkForm } from './review-form';

async function sendContent({ localId, place, reviewId }: Draft, content: ReviewContent) {
  if (reviewId) return call('editReview', { id: reviewId, ...content });
  const stored = await call('createReview', {
    idempotencyKey: localId,
    placeId: place.id,
    ...content,
  });
  // After a lost reply the server answers with the first try, which may have been changed since.
  return compareStructural(reviewContent.cast(stored), content)
    ? stored
    : call('editReview', { id: stored.id, ...content });
}

/** Stores the draft before sending and drops it only after, so a failure at any step loses nothing. */
export async function sendDraft(draft: Draft): Promise<OwnReview> {
  await saveDraft(draft);
  const { value, errors } = checkForm(draft.payload);
  if (errors) throw new Failure('invalid_input', { errors });
  const review = await sendContent(draft, value);
  await discardDraft(draft);
  return review;
}
