import type { MapCluster, MapPin, MapView } from '../api/geo';
import { distanceMetres, formatBox, parseBox, type Box, type Point } from '../geo';
import { degreesPerPoint, ZOOM_FOR } from './viewport';

export type Marker = MapCluster | (MapPin & { key: string; count: 1 });

export const MARKER_GAP_IN_POINTS = 56;

export const pointsApart = (a: Point, b: Point, zoom: number): number =>
  distanceMetres(a, b) / distanceMetres(a, { lat: a.lat, lon: a.lon + degreesPerPoint(zoom) });

const boxOf = (marker: Marker): Box =>
  'bbox' in marker
    ? (parseBox(marker.bbox) as Box)
    : { west: marker.lon, south: marker.lat, east: marker.lon, north: marker.lat };

function absorb(larger: Marker, smaller: Marker, zoom: number): MapCluster {
  const [a, b] = [boxOf(larger), boxOf(smaller)];
  return {
    key: larger.key,
    lat: larger.lat,
    lon: larger.lon,
    count: larger.count + smaller.count,
    bbox: formatBox({
      west: Math.min(a.west, b.west),
      south: Math.min(a.south, b.south),
      east: Math.max(a.east, b.east),
      north: Math.max(a.north, b.north),
    }),
    expandZoom: zoom < ZOOM_FOR.address ? Math.min(zoom + 2, ZOOM_FOR.address) : null,
  };
}

const CLOSE_UP_IN_POINTS = 220;

/** Where to look to see some places apart, or null if they are on one spot. */
export function closeUp(
  places: Point[],
  acrossPoints = CLOSE_UP_IN_POINTS,
): (Point & { zoom: number }) | null {
  const [lats, lons] = [places.map(({ lat }) => lat), places.map(({ lon }) => lon)];
  const low = { lat: Math.min(...lats), lon: Math.min(...lons) };
  const high = { lat: Math.max(...lats), lon: Math.max(...lons) };
  const spread = pointsApart(low, high, ZOOM_FOR.address);
  if (places.length < 2 || spread < MARKER_GAP_IN_POINTS) return null;
  const zoom = ZOOM_FOR.address - Math.max(0, Math.log2(spread / acrossPoints));
  return { lat: (low.lat + high.lat) / 2, lon: (low.lon + high.lon) / 2, zoom };
}

const byKey = (a: Marker, b: Marker) => (a.key < b.key ? -1 : 1);

/**
 * What to draw for a reply. Markers on the two sides of a cell's edge can cover each other, so those
 * become one. They come in the order of their keys, because a phone redraws markers that swap places.
 */
export function markersOf({ clusters, places }: MapView, zoom: number): Marker[] {
  const pins = places.map((pin): Marker => ({ ...pin, key: pin.id, count: 1 }));
  const kept = new Map<string, Marker>();
  for (const marker of [...clusters, ...pins].sort((a, b) => b.count - a.count || byKey(a, b))) {
    const cover = [...kept.values()].find(
      (other) => pointsApart(other, marker, zoom) < MARKER_GAP_IN_POINTS,
    );
    const drawn = cover ? absorb(cover, marker, zoom) : marker;
    kept.set(drawn.key, drawn);
  }
  return [...kept.values()].sort(byKey);
}
