import { DARK, LIGHT } from '../../../app/src/ui/tokens';

export const THEMES = {
  light: {
    ...LIGHT,
    land: '#EFEBE3',
    house: '#E2DCCF',
    park: '#CFE4C5',
    street: '#FFFFFF',
    avenue: '#FDF2D3',
    avenueEdge: '#EBD7A2',
  },
  dark: {
    ...DARK,
    land: '#202426',
    house: '#2B3033',
    park: '#213A2C',
    street: '#3B4145',
    avenue: '#55503F',
    avenueEdge: '#686048',
  },
};

const from = (source: string, kind: string) => ({ source, filter: ['==', ['get', 'kind'], kind] });
const fadeIn = (zoom: number) => ['interpolate', ['linear'], ['zoom'], zoom, 0, zoom + 1, 1];

/** A width on the ground. In Turkey a pixel is about a metre at zoom 16. */
const metres = (width: number) => [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  10,
  width / 40,
  16,
  width,
  20,
  width * 16,
];

const fill = (source: string, kind: string, color: string, minzoom = 0) => ({
  type: 'fill',
  ...from(source, kind),
  minzoom,
  paint: { 'fill-color': color, 'fill-opacity': fadeIn(minzoom) },
});

const stroke = (source: string, kind: string, color: string, width: number, minzoom: number) => ({
  type: 'line',
  ...from(source, kind),
  minzoom,
  layout: { 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': metres(width), 'line-opacity': fadeIn(minzoom) },
});

/** A MapLibre style. The sea is drawn over the towns, which cuts their streets off at the shore. */
export function demoStyle(colors: (typeof THEMES)['light'], folder: string) {
  const names = (source: string, kind: string, zooms: number[], layout: object = {}) => ({
    type: 'symbol',
    ...from(source, kind),
    minzoom: zooms[0],
    maxzoom: zooms[1],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['sans-serif'],
      'text-size': 12,
      ...layout,
    },
    paint: {
      'text-color': colors.muted,
      'text-halo-color': colors.surface,
      'text-halo-width': kind === 'park' ? 0 : 1.2,
    },
  });
  const layers = [
    { type: 'background', paint: { 'background-color': colors.land } },
    // From afar the straits close up, and the sea's one polygon would spill over the land.
    { type: 'background', paint: { 'background-color': colors.water }, maxzoom: 8 },
    { ...fill('outline', 'land', colors.land), maxzoom: 8 },
    fill('towns', 'park', colors.park, 11),
    fill('towns', 'house', colors.house, 14.2),
    stroke('towns', 'street', colors.street, 9, 11.5),
    stroke('towns', 'avenue', colors.avenueEdge, 19, 10),
    stroke('towns', 'avenue', colors.avenue, 16, 10),
    stroke('shore', 'sea', colors.street, 104, 11.5),
    stroke('shore', 'sea', colors.park, 80, 11),
    fill('shore', 'sea', colors.water, 8),
    { ...fill('outline', 'abroad', colors.house), maxzoom: 8 },
    fill('outline', 'lake', colors.water),
    names('towns', 'park', [15.3, 24], { 'text-size': 11 }),
    names('towns', 'name', [14, 24], {
      'symbol-placement': 'line',
      'symbol-spacing': ['step', ['zoom'], 140, 16, 320],
    }),
    names('outline', 'county', [7, 14], { 'text-size': 13 }),
    names('outline', 'city', [0, 7]),
  ];
  return {
    version: 8,
    sources: {
      outline: {
        type: 'geojson',
        data: '/vendor/outline.json',
        attribution: '© OpenStreetMap, GeoNames',
      },
      shore: { type: 'geojson', data: `${folder}/sea.json` },
      towns: {
        type: 'geojson',
        data: `${folder}/towns.json`,
        attribution: 'Örnek sokaklar (sample)',
      },
    },
    layers: layers.map((layer, index) => ({ id: `layer-${index}`, ...layer })),
  };
}
