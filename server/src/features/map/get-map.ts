import { formatBox, parseBox, type Box, type MapCluster } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { boxOfCells, cellsCovering } from './grid';
import { readCells, type Crowd } from './read-cells';

/** A cell is now the size of a building, and not every map can go closer. */
const BUILDING_ZOOM = 18;
const ZOOM_PER_TAP = 2;

const toCluster = (zoom: number, { x, y, lat, lon, count, oneSpot }: Crowd): MapCluster => ({
  key: `${zoom}/${x}/${y}`,
  lat,
  lon,
  count,
  bbox: formatBox(boxOfCells({ zoom, west: x, south: y, east: x, north: y })),
  expandZoom:
    oneSpot || zoom >= BUILDING_ZOOM ? null : Math.min(zoom + ZOOM_PER_TAP, BUILDING_ZOOM),
});

export const getMap: Handler<'getMap'> = async ({ db }, { bbox, zoom, type, minRating }) => {
  const cells = cellsCovering(parseBox(bbox) as Box, zoom);
  const rows = await readCells(db, cells, { type, minRating: minRating || undefined });
  return {
    clusters: rows.filter((row) => row.id === null).map((crowd) => toCluster(cells.zoom, crowd)),
    places: rows.filter((row) => row.id !== null),
  };
};
