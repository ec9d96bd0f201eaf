import { compareStructural } from 'mobx';
import { placeTitle, reviewContent, type OwnReview } from '@rental/domain';
import { call } from '../call';
import { centreOf } from '../districts';
import { failedWith, Failure } from '../failure';
import { fetchOwnReview, findOwnReview } from '../own-review';
import { session } from '../session';
import { asNewReview, goesByAddress, shownPlace, type Draft, type Pin } from './draft';
import { changeDraft, latest } from './drafts';
import { formOf, type Submission } from './review-form';

/** Asks the author before a send does what they may not expect. */
export type Ask = (
  question: 'replace' | 'overwrite' | 'repost' | 'loseBadge' | 'cannotWait' | 'publishNow',
) => Promise<boolean>;

export const clearsBadge = (review: OwnReview | undefined, tenancyStart: string | null): boolean =>
  review?.verified === true && review.tenancyStart !== tenancyStart;

export const saysTheSame = (review: OwnReview, { publishMonth: _, ...content }: Submission) =>
  compareStructural(reviewContent.cast(review), content);

const matches = (review: OwnReview, content: Submission) =>
  formOf(review).publishMonth === content.publishMonth && saysTheSame(review, content);

/** A review that has appeared meanwhile is not thereby changed. */
const isAsDraftFoundIt = (review: OwnReview, { base }: Draft) =>
  compareStructural(formOf(review), {
    ...base?.form,
    ...(review.status !== 'pending' && { publishMonth: null }),
  });

async function pinOf({ pin, place }: Draft): Promise<Pin> {
  if (pin) return pin;
  try {
    return await call('getPlace', { id: place.id });
  } catch (error) {
    // Nobody can read a place that is not listed.
    const centre = failedWith(error, 'not_found') && (await centreOf(place));
    if (!centre) throw error;
    return { ...centre, approximate: true };
  }
}

async function destinationOf(draft: Draft) {
  const { id, ...address } = shownPlace(draft);
  if (!goesByAddress(draft)) return { placeId: id };
  const { lat, lon, approximate } = await pinOf(draft);
  return { place: { ...address, lat, lon, approximate } };
}

/** Creates nothing if the place already has the author's review, or had this one. */
async function create(draft: Draft, content: Submission) {
  const request = { idempotencyKey: draft.localId, ...(await destinationOf(draft)), ...content };
  try {
    return { created: await call('createReview', request) };
  } catch (error) {
    if (!failedWith(error, 'already_reviewed', 'review_deleted')) throw error;
    return { earlierId: error.details.reviewId };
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
  const { created, earlierId } = draft.reviewId
    ? { earlierId: draft.reviewId }
    : await create(draft, content);
  // After a lost reply the server answers with the first try, which may have been changed since.
  if (created && draft.corrected && placeTitle(created.place) !== placeTitle(shownPlace(draft))) {
    await call('deleteReview', { id: created.id });
    await changeDraft(draft, (current) => ({ ...asNewReview(current), corrected: false }));
    return sendText(latest(draft), content, ask);
  }
  if (created) return matches(created, content) ? created : edit(created, content, ask);

  const existing = await (goesByAddress(draft)
    ? findOwnReview(earlierId)
    : fetchOwnReview(draft.place.id));
  if (!existing) {
    if (!(await ask('repost'))) return;
    await changeDraft(draft, asNewReview);
    return sendText(latest(draft), content, ask);
  }
  const isKnown = existing.id === draft.reviewId && draft.base !== undefined;
  const losesNothing = (isKnown && isAsDraftFoundIt(existing, draft)) || matches(existing, content);
  if (!losesNothing && !(await ask(isKnown ? 'overwrite' : 'replace'))) return;
  return edit(existing, content, ask);
}
