import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColors } from './types';

/** Turkey's coast, lakes and district names, from our own server: no third party learns where people look. */
export function outlineStyle({ land, water, label }: MapColors): StyleSpecification {
  const fill = (kind: string, color: string): LayerSpecification => ({
    id: kind,
    type: 'fill',
    source: 'outline',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'fill-color': color },
  });
  const names = (kind: string, minzoom: number, maxzoom: number): LayerSpecification => ({
    id: kind,
    type: 'symbol',
    source: 'outline',
    filter: ['==', ['get', 'kind'], kind],
    minzoom,
    maxzoom,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], 'text-size': 13 },
    paint: { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1.5 },
  });

  return {
    version: 8,
    sources: {
      outline: {
        type: 'geojson',
        data: `${location.origin}/vendor/outline.json`,
        attribution: '© OpenStreetMap, GeoNames',
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      fill('land', land),
      fill('lake', water),
      names('county', 7.5, 24),
      names('city', 0, 7.5),
    ],
  };
}
