import { MAX_MAP_MARKERS } from '../api/geo';
import { TURKEY, type Box } from '../geo';

/** `map_cells` holds the zooms from `widest` to `lastStored`. Closer ones are counted on request. */
export const ZOOMS = { widest: 3, lastStored: 16, closest: 20 };

export interface Cell {
  zoom: number;
  x: number;
  y: number;
}

/** A rectangle of cells, edges included. */
export interface CellRange extends Box {
  zoom: number;
}

/**
 * In degrees: about 90 points square on a screen, at Turkey's latitudes. Binary fractions, so
 * that Postgres and Node agree exactly on which side of an edge a place lies.
 */
export const cellSize = (zoom: number) => ({ width: 128 / 2 ** zoom, height: 96 / 2 ** zoom });

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

/** The cells that a box touches: at the zoom asked for, or wider if they would be too many. */
export function cellsCovering(box: Box, wantedZoom = ZOOMS.closest): CellRange {
  const zoom = clamp(Math.round(wantedZoom), ZOOMS.widest, ZOOMS.closest);
  const { width, height } = cellSize(zoom);
  // Judged by the box's size alone, so that panning never flips between two zooms.
  const columns = Math.ceil(Math.min(box.east - box.west, TURKEY.east - TURKEY.west) / width) + 1;
  const rows = Math.ceil(Math.min(box.north - box.south, TURKEY.north - TURKEY.south) / height) + 1;
  if (columns * rows > MAX_MAP_MARKERS) return cellsCovering(box, zoom - 1);

  const column = (lon: number) => Math.floor(clamp(lon, TURKEY.west, TURKEY.east) / width);
  const row = (lat: number) => Math.floor(clamp(lat, TURKEY.south, TURKEY.north) / height);
  return {
    zoom,
    west: column(box.west),
    south: row(box.south),
    east: column(box.east),
    north: row(box.north),
  };
}

/** A box includes its edges, while a cell's far edges belong to its neighbours. */
const justBelow = (edge: number) => edge * (1 - Number.EPSILON / 2);

export function boxOfCells({ zoom, west, south, east, north }: CellRange): Box {
  const { width, height } = cellSize(zoom);
  return {
    west: west * width,
    south: south * height,
    east: justBelow((east + 1) * width),
    north: justBelow((north + 1) * height),
  };
}
