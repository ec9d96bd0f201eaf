import type { InfiniteData } from '@tanstack/react-query';
import type { OwnReview, Page, PlaceAddress } from '@rental/domain';
import { call } from '../../data/call';
import { withCarriedTenancy } from '../../data/carried-tenancy';
import { asNewReview, forReview, newDraft, type Draft } from '../../data/drafts/draft';
import {
  changeDraft,
  draftsOf,
  latest,
  loadDrafts,
  savedVersionOf,
} from '../../data/drafts/drafts';
import { fetchOwnReview } from '../../data/drafts/send-text';
import { rememberedCard } from '../../data/places';
import { itemsOf, readApi } from '../../data/queries';
import { keyOf, queryClient } from '../../data/query-client';

export interface Opened {
  draft: Draft;
  /** Differs from the draft's own after a merge, which the server follows when it is sent. */
  place: PlaceAddress;
  /** What the server has, as far as is known. */
  review?: OwnReview;
  resumed: boolean;
}

function reviewSeenInProfile(placeId: string) {
  const key = [...keyOf('listMyReviews', {}), 'pages'];
  const seen = queryClient.getQueryData<InfiniteData<Page<OwnReview>>>(key);
  return seen && itemsOf(seen).find((review) => review.placeId === placeId && !review.superseded);
}

async function draftMergedInto(place: PlaceAddress, drafts: Draft[]) {
  const nearby = drafts.filter((draft) => draft.place.city === place.city);
  const places = await Promise.all(
    nearby.map((draft) => call('getPlace', { id: draft.place.id }).catch(() => draft.place)),
  );
  return nearby.find((_draft, index) => places[index]?.id === place.id);
}

async function findPlaceAndDraft(accountId: string, placeId: string) {
  const drafts = await loadDrafts(accountId).catch(() => draftsOf(accountId));
  const saved = drafts.find((draft) => draft.place.id === placeId);
  const place: PlaceAddress = await readApi('getPlace', { id: placeId }).catch((error: unknown) => {
    const known = saved?.place ?? rememberedCard(placeId) ?? reviewSeenInProfile(placeId)?.place;
    if (!known) throw error;
    return known;
  });
  return { place, saved: saved ?? (await draftMergedInto(place, drafts)) };
}

/**
 * What the form starts from: an unsent draft, else the review already written, else nothing.
 * Offline it may not know of that review, so sending asks before it replaces one.
 */
export async function openDraft(accountId: string, placeId: string): Promise<Opened> {
  const [{ place, saved }, { review, fresh }] = await Promise.all([
    findPlaceAndDraft(accountId, placeId),
    fetchOwnReview(placeId).then(
      (review) => ({ review, fresh: true }),
      () => ({ review: reviewSeenInProfile(placeId), fresh: false }),
    ),
  ]);
  if (!saved || !savedVersionOf(saved)) {
    const draft = newDraft(accountId, place, review);
    if (!review) draft.payload = withCarriedTenancy(draft.payload);
    return { draft, place, review, resumed: false };
  }

  if (fresh && review) await changeDraft(saved, (draft) => forReview(draft, review));
  else if (fresh && saved.reviewId) await changeDraft(saved, asNewReview);
  return { draft: latest(saved), place, review, resumed: true };
}
