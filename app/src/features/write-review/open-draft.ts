import type { OwnReview, PlaceAddress } from '@rental/domain';
import { call } from '../../data/call';
import { withCarriedTenancy } from '../../data/carried-tenancy';
import {
  asNewReview,
  forReview,
  goesByAddress,
  hasChanges,
  newDraft,
  type Draft,
} from '../../data/drafts/draft';
import {
  changeDraft,
  discardDraft,
  draftsOf,
  latest,
  loadDrafts,
  savedVersionOf,
} from '../../data/drafts/drafts';
import { fetchOwnReview, keptOwnReview } from '../../data/own-review';
import { rememberedCard } from '../../data/places';
import { readApi } from '../../data/queries';

export interface Opened {
  draft: Draft;
  /** Differs from the draft's own after a merge, which the server follows when it is sent. */
  place: PlaceAddress;
  /** What the server has, as far as is known. */
  review?: OwnReview;
  resumed: boolean;
}

async function draftMergedInto(place: PlaceAddress, drafts: Draft[]) {
  const nearby = drafts.filter((draft) => !goesByAddress(draft) && draft.place.city === place.city);
  const places = await Promise.all(
    nearby.map((draft) => call('getPlace', { id: draft.place.id }).catch(() => draft.place)),
  );
  return nearby.find((_draft, index) => places[index]?.id === place.id);
}

async function readOwnReview(placeId: string) {
  try {
    return { review: await fetchOwnReview(placeId), fresh: true };
  } catch {
    return { review: await keptOwnReview(placeId), fresh: false };
  }
}

/**
 * What the form starts from: an unsent draft, else the review already written, else nothing.
 * Offline it may not know of that review, so sending asks before it replaces one.
 */
export async function openDraft(accountId: string, placeId: string): Promise<Opened> {
  const drafts = await loadDrafts(accountId).catch(() => draftsOf(accountId));
  const own = drafts.find((draft) => draft.place.id === placeId);
  if (own && goesByAddress(own))
    return { draft: own, place: own.place, resumed: own.payload.overall !== null };

  const ownReview = readOwnReview(placeId);
  const [{ review, fresh }, place] = await Promise.all([
    ownReview,
    // Also fails for a place whose only review is scheduled.
    readApi('getPlace', { id: placeId }).catch(async (error: unknown) => {
      const known = own?.place ?? rememberedCard(placeId) ?? (await ownReview).review?.place;
      if (!known) throw error;
      return known;
    }),
  ]);
  const saved = own ?? (await draftMergedInto(place, drafts));
  if (!saved || !savedVersionOf(saved)) {
    const draft = newDraft(accountId, place, review);
    // One whose changes were all taken back.
    if (savedVersionOf(draft) && !hasChanges(latest(draft))) await discardDraft(draft);
    if (!review) draft.payload = withCarriedTenancy(draft.payload);
    return { draft, place, review, resumed: false };
  }

  if (fresh && review) await changeDraft(saved, (draft) => forReview(draft, review));
  else if (fresh && saved.reviewId) await changeDraft(saved, asNewReview);
  return { draft: latest(saved), place, review, resumed: true };
}
