import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColors } from './types';

export const MARKERS = 'rental-markers';
export const NAMES = 'names';
export const COVERED_NAMES = 'covered-names';
export const GRID = 'grid';

/** The zoom at which counties' names take over from cities'. */
const COUNTIES_FROM = 7;

const ofKind = (kind: string) => ({
  source: 'outline',
  filter: ['==', ['get', 'kind'], kind] as ExpressionSpecification,
});

/** The names that suit the zoom, of those that meet a condition. */
export const namesWhere = (
  condition: ExpressionSpecification | boolean,
): ExpressionSpecification => [
  'all',
  ['==', ['get', 'kind'], ['step', ['zoom'], 'city', COUNTIES_FROM, 'county']],
  condition,
];

/** Turkey's coast, lakes and district names, from our own server: no third party learns where people look. */
export function outlineStyle({ sunken, water, muted, border }: MapColors): StyleSpecification {
  const names = (id: string, covered: boolean): LayerSpecification => ({
    id,
    type: 'symbol',
    source: 'outline',
    filter: namesWhere(!covered),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['sans-serif'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 4, 11, 10, 13],
      'text-padding': covered ? 0 : 4,
      ...(covered && {
        'text-variable-anchor-offset': [
          'center',
          [0, 0],
          'top',
          [0, 2.4],
          'bottom',
          [0, -2.4],
          'left',
          [2, 0],
          'right',
          [-2, 0],
        ],
      }),
    },
    paint: { 'text-color': muted, 'text-halo-color': sunken, 'text-halo-width': 1.5 },
  });

  return {
    version: 8,
    sources: {
      outline: {
        type: 'geojson',
        data: `${location.origin}/vendor/outline.json`,
        attribution: '© OpenStreetMap, GeoNames',
      },
      [MARKERS]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      {
        id: 'abroad',
        type: 'fill',
        ...ofKind('abroad'),
        // Too rough to be seen from close by.
        paint: {
          'fill-color': sunken,
          'fill-opacity': ['interpolate', ['linear'], ['zoom'], 6, 0.45, 9, 0],
        },
      },
      { id: 'land', type: 'fill', ...ofKind('land'), paint: { 'fill-color': sunken } },
      // Inland there is nothing else to show that the map moves.
      {
        id: GRID,
        type: 'fill',
        ...ofKind('land'),
        minzoom: COUNTIES_FROM,
        paint: { 'fill-pattern': GRID, 'fill-opacity': 0.13 },
      },
      { id: 'lake', type: 'fill', ...ofKind('lake'), paint: { 'fill-color': water } },
      {
        id: 'coast',
        type: 'line',
        ...ofKind('land'),
        paint: { 'line-color': border, 'line-opacity': 0.4, 'line-width': 0.75 },
      },
      names(NAMES, false),
      names(COVERED_NAMES, true),
      // Markers are page elements, which MapLibre cannot see. An invisible letter holds their room.
      {
        id: MARKERS,
        type: 'symbol',
        source: MARKERS,
        layout: {
          'text-field': 'W',
          'text-font': ['sans-serif'],
          'text-size': 36,
          'text-padding': 0,
          'text-allow-overlap': true,
        },
        paint: { 'text-opacity': 0 },
      },
    ],
  };
}
