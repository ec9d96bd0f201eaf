import { readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { MAP_EXTENT } from '@rental/domain';

const OUTLINE = new URL('../../../data/outline.json', import.meta.url);

/** All that the map can show, with Turkey's land cut out. */
export function drawSea(): Feature<Polygon> {
  const { features } = JSON.parse(readFileSync(OUTLINE, 'utf8')) as FeatureCollection<MultiPolygon>;
  const shores = features
    .filter(({ properties }) => properties?.kind === 'land')
    .flatMap(({ geometry }) => geometry.coordinates.flatMap((rings) => rings.slice(0, 1)));
  const { west, south, east, north } = MAP_EXTENT;
  const edge = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: { kind: 'sea' },
    geometry: { type: 'Polygon', coordinates: [edge, ...shores] },
  };
}
