import type { ExpressionSpecification, GeoJSONSource, Map } from 'maplibre-gl';
import { boxAround, distanceMetres, type Box, type Point } from '@rental/domain';
import { COVERED_NAMES, GRID, MARKERS, NAMES, namesWhere, outlineStyle } from './outline-style';
import type { MapColors, MapMarker } from './types';

const MARKER_REACH_PIXELS = 56;
/** Any wider, and the map would name only cities. */
const WIDEST_PICTURE_METRES = 32_000;
const GRID_SIZE = 64;
const GREY = [128, 128, 128, 255];

function gridSquare() {
  const square = new ImageData(GRID_SIZE, GRID_SIZE);
  for (let along = 0; along < GRID_SIZE; along++)
    for (const pixel of [along, along * GRID_SIZE]) square.data.set(GREY, pixel * GREY.length);
  return square;
}

export function showOutline(map: Map, colors: MapColors) {
  map.setMissingStyleImageResolver(() => {
    if (!map.hasImage(GRID)) map.addImage(GRID, gridSquare());
  });
  map.setStyle(outlineStyle(colors), { diff: false });
  // Until the land has loaded, every pin would stand in the sea.
  const { style } = map.getCanvas();
  style.opacity = '0';
  void map.once('idle', () => style.removeProperty('opacity'));
}

/** Moves the outline's names out from under the markers, until the function that this gives is called. */
export function keepNamesClear(map: Map, markers: MapMarker[]) {
  const coordinates = markers.map(({ lat, lon }) => [lon, lat]);
  function update() {
    const source = map.getSource<GeoJSONSource>(MARKERS);
    if (!source) return;
    const points = { type: 'MultiPoint' as const, coordinates };
    const reach = map.unproject([0, 0]).distanceTo(map.unproject([MARKER_REACH_PIXELS, 0]));
    const covered =
      markers.length > 0 && (['<', ['distance', points], reach] as ExpressionSpecification);
    void source.setData(points);
    const standing = markers.every((marker) => marker.standing);
    map.setLayoutProperty(MARKERS, 'text-anchor', standing ? 'bottom' : 'center');
    map.setFilter(COVERED_NAMES, namesWhere(covered)).setFilter(NAMES, namesWhere(['!', covered]));
  }
  update();
  const loads = map.on('style.load', update);
  return () => loads.unsubscribe();
}

/** The outline has no streets, so its picture of a place reaches out to the two nearest names. */
export async function boxWithNames(place: Point): Promise<Box> {
  const cities = (await import('@rental/data/cities.json')).default;
  const [, second = 0] = cities
    .flatMap(({ counties }) => counties.map((county) => distanceMetres(place, county)))
    .sort((a, b) => a - b);
  return boxAround(place, Math.min(second * 1.3, WIDEST_PICTURE_METRES));
}
