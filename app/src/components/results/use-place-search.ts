import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cleanLine, searchText, type SearchResults } from '@rental/domain';
import { filters } from '../../data/filters';
import { itemsOf, pagesQueryOf } from '../../data/queries';
import { useSettled } from '../forms/use-settled';

interface Wanted {
  /** An address to look for, as it is being typed. */
  typed?: string;
  /** A part of the map, which takes the chosen district's place. */
  bbox?: string;
}

const joinPages = (found: { pages: SearchResults[] }) => ({
  ...found.pages[0],
  items: itemsOf(found),
});

export function searchInput(text = '', bbox?: string) {
  const { district, type, rooms, minRating, sort } = filters;
  return { ...(bbox ? { bbox } : district), q: text || undefined, type, rooms, minRating, sort };
}

/** The places that pass the filters. Call it in an observer. */
export function usePlaceSearch({ typed = '', bbox }: Wanted) {
  const settled = useSettled(typed);
  const text = useMemo(() => searchText(settled), [settled]);
  const input = searchInput(text, bbox);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery<
    SearchResults,
    Error,
    ReturnType<typeof joinPages>,
    QueryKey,
    { cursor?: string }
  >({ ...pagesQueryOf('searchPlaces', input), select: joinPages });
  // Until typing pauses, the answer in hand is to an earlier text.
  const current = settled === cleanLine(typed);
  const found = current ? data : undefined;
  return {
    typed: text,
    /** Changes whenever this becomes another list. */
    question: JSON.stringify(input),
    data: found?.items,
    corrected: found?.corrected ?? false,
    near: found?.near ?? [],
    // A building with one place would only repeat that place's card.
    buildings:
      found?.buildings?.filter(({ kind, placeCount }) => kind === 'estate' || placeCount > 1) ?? [],
    district: found?.district,
    error: current ? error : null,
    ...{ hasNextPage, isFetching, fetchNextPage, refetch },
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
