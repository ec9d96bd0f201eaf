import { readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { MAP_EXTENT } from '@rental/domain';
import { ringAround } from './plan';

const OUTLINE = new URL('../../../data/outline.json', import.meta.url);

/** Cuts off every corner of a ring. The outline's coast is too angular for a street map. */
function rounded(ring: Position[]): Position[] {
  const cuts = ring
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map((share) =>
        to.map((end, axis) =>
          Number((end * share + (ring[index]?.[axis] ?? end) * (1 - share)).toFixed(5)),
        ),
      ),
    );
  return [...cuts, ...cuts.slice(0, 1)];
}

/** All that the map can show, with Turkey's land cut out. */
export function drawSea(): Feature<Polygon> {
  const { features } = JSON.parse(readFileSync(OUTLINE, 'utf8')) as FeatureCollection<MultiPolygon>;
  const shores = features
    .filter(({ properties }) => properties?.kind === 'land')
    .flatMap(({ geometry }) => geometry.coordinates.flatMap((rings) => rings.slice(0, 1)))
    .map((shore) => rounded(rounded(shore)));
  return {
    type: 'Feature',
    properties: { kind: 'sea' },
    geometry: { type: 'Polygon', coordinates: [ringAround(MAP_EXTENT), ...shores] },
  };
}
