import type { InfiniteData } from '@tanstack/react-query';
import type { OwnReview, Page } from '@rental/domain';
import { call } from './call';
import { deviceCopyOf } from './device-cache';
import { Failure } from './failure';
import { itemsOf, prefetchApi } from './queries';
import { keyOf } from './query-client';
import type { Output } from './request';

/** The signed-in user's review of a place, or of the place that it was merged into. */
export const fetchOwnReview = async (placeId: string): Promise<OwnReview | undefined> =>
  (await call('listMyReviews', { placeId })).items[0];

/** For a review that was sent by address, and whose place the device does not know. */
export async function findOwnReview(id?: string, cursor?: string): Promise<OwnReview | undefined> {
  const { items, nextCursor } = await call('listMyReviews', { cursor });
  const found = items.find((review) => review.id === id && !review.superseded);
  return found ?? (nextCursor ? findOwnReview(id, nextCursor) : undefined);
}

/** Puts it on the device, so that it can be edited offline. */
export const keepOwnReview = (placeId: string) => prefetchApi('listMyReviews', { placeId });

/** The newest copy on the device. Rejects if it has none of a review that it knows to exist. */
export async function keptOwnReview(placeId: string): Promise<OwnReview | undefined> {
  const [alone, inProfile, reactions] = await Promise.all([
    deviceCopyOf<Page<OwnReview>>(keyOf('listMyReviews', { placeId })),
    deviceCopyOf<InfiniteData<Page<OwnReview>>>([...keyOf('listMyReviews', {}), 'pages']),
    deviceCopyOf<Output<'getMyReactions'>>(keyOf('getMyReactions', { id: placeId })),
  ]);
  const copies = [
    alone?.data.items[0],
    inProfile &&
      itemsOf(inProfile.data).find((review) => review.placeId === placeId && !review.superseded),
  ];
  if (alone && inProfile && inProfile.savedAt > alone.savedAt) copies.reverse();
  const review = copies.find(Boolean);
  if (!review && reactions?.data.ownReviewId) throw new Failure('offline');
  return review;
}
