import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlaceDetail, PublicReview } from '@rental/domain';
import type { Pages } from '../../components/endless-list';
import { useApiPages } from '../../data/queries';

/** The first page came with the place. The rest load once the reader scrolls that far. */
export function usePlaceReviews(
  id: string,
  detail: UseQueryResult<PlaceDetail>,
): Pages<PublicReview> {
  const [wantsMore, setWantsMore] = useState(false);
  const first = detail.data?.reviews;
  const cursor = first?.nextCursor ?? undefined;
  const enabled = wantsMore && cursor !== undefined;
  const later = useApiPages('listPlaceReviews', { id, cursor }, { enabled, staleTime: 0 });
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
