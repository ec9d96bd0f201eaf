import type { Geometry, Position } from 'geojson';
import { boxAround, distanceMetres, type Point } from '@rental/domain';

/** A point of a feature, and a spot that stands for it when asking which district it is in. */
export type Probe = [at: Point, spot: Point];

const PROBE_SPACING_METRES = 40;
const MOST_PROBES_PER_LINE = 200;

/** Far enough to reach the houses, so that a street along a border is in both its districts. */
const KERB_METRES = 15;

function toPoint([lon = NaN, lat = NaN]: Position): Point {
  if (![lon, lat].every(Number.isFinite) || Math.abs(lon) > 180 || Math.abs(lat) > 90)
    throw new Error('its coordinates are not longitude and latitude');
  return { lat, lon };
}

/** Each polygon as its outline and then its holes. */
export function polygonsOf(geometry: Geometry): Point[][][] {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map((ring) => ring.map(toPoint)));
}

export function linesOf(geometry: Geometry): Point[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates.map(toPoint)];
  if (geometry.type === 'MultiLineString')
    return geometry.coordinates.map((line) => line.map(toPoint));
  return polygonsOf(geometry).flat();
}

/** The south-west and north-east corners of a box around some points, if there are any. */
export const cornersAround = (points: Point[]): Point[] =>
  (points.length > 0 ? [Math.min, Math.max] : []).map((outermost) =>
    points.reduce((a, b) => ({ lat: outermost(a.lat, b.lat), lon: outermost(a.lon, b.lon) })),
  );

const segmentsOf = (line: Point[]) =>
  line.slice(1).map((to, index) => [line[index] ?? to, to] as const);

/** The middle of the widest stretch across a shape. A centroid may lie outside a bent one. */
export function pointWithin(geometry: Geometry): Point | undefined {
  if (geometry.type === 'Point') return toPoint(geometry.coordinates);
  const rings = linesOf(geometry);
  const [largest = []] = rings.toSorted((a, b) => b.length - a.length);
  const lat = cornersAround(largest).reduce((middle, corner) => middle + corner.lat / 2, 0);
  const crossings = rings
    .flatMap(segmentsOf)
    .filter(([from, to]) => from.lat > lat !== to.lat > lat)
    .map(([from, to]) => from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon))
    .sort((a, b) => a - b);
  const [widest] = crossings
    .flatMap((west, index) =>
      index % 2 ? [] : [{ west, width: (crossings[index + 1] ?? west) - west }],
    )
    .sort((a, b) => b.width - a.width);
  return widest ? { lat, lon: widest.west + widest.width / 2 } : largest[0];
}

/** Evenly spaced along a road, on both sides of it. */
export function probesAlong(line: Point[]): Probe[] {
  const segments = segmentsOf(line).map(([from, to]) => ({
    from,
    to,
    metres: distanceMetres(from, to),
  }));
  const length = segments.reduce((total, { metres }) => total + metres, 0);
  const step = length / Math.min(Math.ceil(length / PROBE_SPACING_METRES), MOST_PROBES_PER_LINE);

  const probes: Probe[] = [];
  let ahead = step / 2;
  for (const { from, to, metres } of segments) {
    for (; ahead < metres; ahead += step) {
      const [north, east] = [(to.lat - from.lat) / metres, (to.lon - from.lon) / metres];
      const at = { lat: from.lat + north * ahead, lon: from.lon + east * ahead };
      const square = boxAround(at, 1);
      const lonPerLat = (square.east - square.west) / (square.north - square.south);
      for (const side of [KERB_METRES, -KERB_METRES]) {
        const lat = at.lat + (side * east) / lonPerLat;
        probes.push([at, { lat, lon: at.lon - side * north * lonPerLat }]);
      }
    }
    ahead -= metres;
  }
  return probes;
}
