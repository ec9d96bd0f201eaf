import { cleanLine, type Rooms } from '@rental/domain';
import { filters } from '../../data/filters';
import { useApiPages } from '../../data/queries';
import { useSettled } from '../forms/use-settled';

interface Wanted {
  /** An address to look for, as it is being typed. */
  typed?: string;
  /** A part of the map, which takes the chosen district's place. */
  bbox?: string;
  /** Only Search offers it, since the map's clusters are not counted by rooms. */
  rooms?: Rooms;
}

/** The places that pass the filters. Call it in an observer. */
export function usePlaceSearch({ typed = '', bbox, rooms }: Wanted) {
  const { district, type, minRating, sort } = filters;
  const settled = useSettled(typed);
  const input = {
    ...(bbox ? { bbox } : district),
    q: settled || undefined,
    type,
    rooms,
    minRating,
    sort,
  };
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useApiPages(
    'searchPlaces',
    input,
  );
  // Until typing pauses, the answer in hand is to an earlier text.
  const current = settled === cleanLine(typed);
  return {
    typed: settled,
    /** Changes whenever this becomes another list. */
    question: JSON.stringify(input),
    data: current ? data : undefined,
    error: current ? error : null,
    ...{ hasNextPage, isFetching, fetchNextPage, refetch },
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
