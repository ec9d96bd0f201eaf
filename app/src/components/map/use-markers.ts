import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  closeUp,
  formatBox,
  markersOf,
  PLACES_PER_PAGE,
  SECOND,
  type MapCluster,
  type Viewport,
} from '@rental/domain';
import { call } from '../../data/call';
import { keyOf } from '../../data/query-client';
import type { Input } from '../../data/request';

type Wanted = Pick<Input<'getMap'>, 'type' | 'rooms' | 'minRating'>;

/** The markers in a viewport. The last ones stay until the next have come, so that none flickers. */
export function useMarkers(viewport: Viewport | undefined, wanted: Wanted) {
  const focused = useIsFocused();
  const input = viewport && { ...wanted, bbox: formatBox(viewport.box), zoom: viewport.zoom };
  const { data, error, refetch } = useQuery({
    queryKey: keyOf('getMap', { ...input }),
    queryFn: input ? async () => markersOf(await call('getMap', input), input.zoom) : skipToken,
    enabled: focused,
    staleTime: 2 * SECOND,
  });
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);
  return { markers: last ?? [], none: last?.length === 0 && !error, error, refetch };
}

/**
 * Where a tap on a cluster leads, or null if its places are on one spot. A small cluster's places
 * are looked up, so that one tap does what would otherwise take six.
 */
export async function cameraInto(
  { lat, lon, bbox, count, expandZoom }: MapCluster,
  wanted: Wanted,
) {
  if (expandZoom === null) return null;
  if (count > PLACES_PER_PAGE) return { lat, lon, zoom: expandZoom };
  const camera = closeUp((await call('searchPlaces', { ...wanted, bbox })).items);
  // Anything that rounds to `expandZoom` is close enough for the server to part the cluster.
  return camera && { ...camera, zoom: Math.max(camera.zoom, expandZoom - 0.4) };
}
