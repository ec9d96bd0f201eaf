import type { PlaceAddress } from '@rental/domain';
import { store } from '../../platform/store';
import type { ReviewForm } from './review-form';

/** A review on its way to the server. An account has at most one per place. */
export interface Draft {
  /** Also the review's idempotency key. */
  localId: string;
  accountId: string;
  place: PlaceAddress;
  /** Set when the draft changes a review that the server already has. */
  reviewId: string | null;
  payload: ReviewForm;
  updatedAt: string;
}

const keyOf = (accountId: string, placeId: string) => `drafts/${accountId}/${placeId}`;

export const readDraft = (accountId: string, placeId: string) =>
  store.get<Draft>(keyOf(accountId, placeId));

export const saveDraft = (draft: Draft) =>
  store.set({
    [keyOf(draft.accountId, draft.place.id)]: { ...draft, updatedAt: new Date().toISOString() },
  });

export const discardDraft = (draft: Draft) => store.remove(keyOf(draft.accountId, draft.place.id));
