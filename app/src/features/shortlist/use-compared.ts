import { useQueries } from '@tanstack/react-query';
import type { PlaceCard, PlaceSummary } from '@rental/domain';
import { failedWith } from '../../data/failure';
import { queryOf } from '../../data/queries';
import { useShortlist } from '../../data/shortlist';

export interface Compared {
  place: PlaceCard;
  /** Missing if it could not be loaded. */
  summary: PlaceSummary | undefined;
}

/** Reads each place as its own screen does, so that one failure costs only that place. */
export function useCompared(ids: string[]) {
  const { cardOf } = useShortlist('place');
  const places = useQueries({
    queries: ids.map((id) => ({ ...queryOf('getPlace', { id }), staleTime: 0 })),
  });
  const summaries = useQueries({
    queries: ids.map((id) => ({ ...queryOf('getPlaceSummary', { id }), staleTime: 0 })),
  });
  const queries = [...places, ...summaries];
  const isGone = places.map(({ error }) => failedWith(error, 'not_found'));
  const loaded = ids.flatMap((id, index): Compared[] => {
    const place = places[index]?.data ?? cardOf(id);
    return place && !isGone[index] ? [{ place, summary: summaries[index]?.data }] : [];
  });
  const compared = [...new Map(loaded.map((each) => [each.place.id, each])).values()];
  const gone = isGone.filter(Boolean).length;
  return {
    compared,
    gone,
    merged: compared.length < loaded.length,
    unloaded: ids.length - loaded.length - gone,
    loading: queries.some(({ isPending }) => isPending),
    error: queries.find(({ error }) => error)?.error,
    retry: () => queries.forEach((query) => void query.refetch()),
  };
}
