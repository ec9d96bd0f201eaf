import type { Precision } from '../api/geo';
import type { Box } from '../geo';

/** What a map shows. Zoom is on the usual web map scale: the world is 256 × 2^zoom points wide. */
export interface Viewport {
  box: Box;
  zoom: number;
}

/** As far as the web map goes: enough for a tall screen to show Turkey's whole width. */
export const MAP_EXTENT: Box = { west: 15, south: 15, east: 55, north: 58 };

export const degreesPerPoint = (zoom: number): number => 360 / 256 / 2 ** zoom;

export const ZOOM_FOR: Record<Precision, number> = {
  address: 18,
  street: 17,
  neighbourhood: 15,
  county: 13,
  city: 10,
};

/** Whether a geocoder's answer stands for a whole district. */
export const isCoarse = (precision: Precision): boolean => ZOOM_FOR[precision] < ZOOM_FOR.street;

const STEP_IN_POINTS = 32;

/**
 * The viewport to ask the server about: a little larger, and moved onto a grid. A nudge then needs
 * no request, and the middle of a map centred on someone does not give away their position.
 */
export function roundViewport({ box, zoom }: Viewport): Viewport {
  const step = STEP_IN_POINTS * degreesPerPoint(Math.round(zoom));
  function widen(low: number, high: number, limit: number) {
    const middle = Math.round((low + high) / 2 / step) * step;
    const reach = Math.ceil((high - low + step) / 2 / step) * step;
    return [Math.max(middle - reach, -limit), Math.min(middle + reach, limit)] as const;
  }
  const [west, east] = widen(box.west, box.east, 180);
  const [south, north] = widen(box.south, box.north, 90);
  return { box: { west, south, east, north }, zoom: Math.round(zoom) };
}
