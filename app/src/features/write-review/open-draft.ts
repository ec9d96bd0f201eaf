import { call } from '../../data/call';
import { readDraft, type Draft } from '../../data/drafts/drafts';
import { BLANK_FORM, formOf } from '../../data/drafts/review-form';
import { rememberedCard } from '../../data/places';
import { randomId } from '../../platform/random-id';

/** What the form starts from: an unsent draft, else the review already written, else nothing. */
export async function openDraft(accountId: string, placeId: string): Promise<Draft> {
  const [
    saved,
    place,
    {
      items: [review],
    },
  ] = await Promise.all([
    readDraft(accountId, placeId),
    rememberedCard(placeId) ?? call('getPlace', { id: placeId }),
    call('listMyReviews', { placeId }),
  ]);
  return {
    localId: randomId(),
    accountId,
    place,
    payload: review ? formOf(review) : BLANK_FORM,
    updatedAt: new Date().toISOString(),
    ...saved,
    reviewId: review?.id ?? null,
  };
}
