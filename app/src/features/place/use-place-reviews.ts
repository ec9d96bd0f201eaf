import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlaceDetail, PublicReview } from '@rental/domain';
import type { Pages } from '../../components/loading/pages';
import { useApiPages } from '../../data/queries';
import type { ReviewView } from '../../components/reviews/reviews-heading';

/** The newest reviews came with the place. Others load once the reader scrolls or asks for them. */
export function usePlaceReviews(
  id: string,
  detail: UseQueryResult<PlaceDetail>,
  view: ReviewView,
): Pages<PublicReview> {
  const [wantsMore, setWantsMore] = useState(false);
  const isUsualView = view.sort === 'newest' && !view.verified;
  const first = isUsualView ? detail.data?.reviews : undefined;
  const cursor = first?.nextCursor ?? undefined;
  const enabled = !isUsualView || (wantsMore && cursor !== undefined);
  const later = useApiPages('listPlaceReviews', { id, ...view, cursor }, { enabled, staleTime: 0 });
  if (!isUsualView) return later;

  const laterItems = enabled ? later.data : undefined;
  return {
    data: first && [...first.items, ...(laterItems ?? [])],
    error: first ? later.error : detail.error,
    isFetching: detail.isFetching || later.isFetching,
    hasNextPage: laterItems ? later.hasNextPage : cursor !== undefined,
    fetchNextPage: enabled ? later.fetchNextPage : () => setWantsMore(true),
    refetch: detail.refetch,
  };
}
