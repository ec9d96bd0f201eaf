import { LRUCache } from 'lru-cache';
import {
  formatBox,
  parseBox,
  type Box,
  type MapCluster,
  boxOfCells,
  type Cell,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { readCells, type Crowd } from './read-cells';

/** A cell is now the size of a building, and not every map can go closer. */
const BUILDING_ZOOM = 18;
const ZOOM_PER_TAP = 2;

/** Writing out a cell's edges is most of what a cluster costs, and everyone looks at the same cells. */
const labels = new LRUCache<number, Pick<MapCluster, 'key' | 'bbox'>, Cell>({
  max: 5000,
  memoMethod: (_number, _stale, { context: { zoom, x, y } }) => ({
    key: `${zoom}/${x}/${y}`,
    bbox: formatBox(boxOfCells({ zoom, west: x, south: y, east: x, north: y })),
  }),
});

function toCluster(
  zoom: number,
  { x, y, count, lat, lon, oneSpot }: Crowd,
  shownZoom: number,
): MapCluster {
  const { key, bbox } = labels.memo((x * 1e6 + y) * 100 + zoom, { context: { zoom, x, y } });
  const closer = Math.min(zoom + ZOOM_PER_TAP, BUILDING_ZOOM);
  const expandZoom = oneSpot || Math.round(shownZoom) >= BUILDING_ZOOM ? null : closer;
  return { key, lat, lon, count, bbox, expandZoom };
}

export const getMap: Handler<'getMap'> = async ({ db }, input) => {
  const filters = { type: input.type, rooms: input.rooms, minRating: input.minRating || undefined };
  const { zoom, markers } = await readCells(db, parseBox(input.bbox) as Box, input.zoom, filters);
  return {
    clusters: markers
      .filter((marker) => marker.id === null)
      .map((crowd) => toCluster(zoom, crowd, input.zoom)),
    places: markers.filter((marker) => marker.id !== null),
  };
};
