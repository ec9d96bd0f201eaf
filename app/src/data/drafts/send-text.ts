import { compareStructural } from 'mobx';
import { reviewContent, type OwnReview } from '@rental/domain';
import { call } from '../call';
import { failedWith, Failure } from '../failure';
import { session } from '../session';
import { asNewReview, type Draft } from './draft';
import { changeDraft, latest } from './drafts';
import { formOf, type Submission } from './review-form';

/** Asks the author before a send does what they may not expect. */
export type Ask = (
  question: 'replace' | 'repost' | 'loseBadge' | 'cannotWait' | 'publishNow',
) => Promise<boolean>;

/** The signed-in user's review of a place, or of the place that it was merged into. */
export const fetchOwnReview = async (placeId: string): Promise<OwnReview | undefined> =>
  (await call('listMyReviews', { placeId })).items[0];

export const clearsBadge = (review: OwnReview | undefined, tenancyStart: string | null): boolean =>
  review?.verified === true && review.tenancyStart !== tenancyStart;

const matches = (review: OwnReview, { publishMonth, ...content }: Submission) =>
  formOf(review).publishMonth === publishMonth &&
  compareStructural(reviewContent.cast(review), content);

/** Gives nothing if the place already has the author's review, or had this one. */
async function create({ localId, place }: Draft, content: Submission) {
  try {
    return await call('createReview', { idempotencyKey: localId, placeId: place.id, ...content });
  } catch (error) {
    if (!failedWith(error, 'already_reviewed', 'review_deleted')) throw error;
  }
}

async function edit(review: OwnReview, { publishMonth, ...content }: Submission, ask: Ask) {
  const waits = publishMonth !== null && review.status === 'pending';
  if (publishMonth && !waits && !(await ask('cannotWait'))) return;
  if (clearsBadge(review, content.tenancyStart) && !(await ask('loseBadge'))) return;
  return call('editReview', { id: review.id, ...content, ...(waits && { publishMonth }) });
}

/** Creates or edits the draft's review. Gives nothing if the author says no to a question. */
export async function sendText(
  draft: Draft,
  content: Submission,
  ask: Ask,
): Promise<OwnReview | undefined> {
  // Someone else may have signed in, in another tab, while a question was open.
  if (session.user?.id !== draft.accountId) throw new Failure('sign_in_required');
  const created = draft.reviewId === null && (await create(draft, content));
  // After a lost reply the server answers with the first try, which may have been changed since.
  if (created) return matches(created, content) ? created : edit(created, content, ask);

  const existing = await fetchOwnReview(draft.place.id);
  if (!existing) {
    if (!(await ask('repost'))) return;
    await changeDraft(draft, asNewReview);
    return sendText(latest(draft), content, ask);
  }
  if (existing.id !== draft.reviewId && !(await ask('replace'))) return;
  return edit(existing, content, ask);
}
