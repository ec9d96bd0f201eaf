import type { InferType } from 'yup';
import { LENGTHS } from '../limits';
import type { Endpoints } from './endpoint';
import { fields, line, queryNumber } from './fields';
import { placeCard } from './place-views';
import { bbox, placeFilters } from './places';
import { pageOf, reply } from './replies';

/** What a result's point stands for, finest first. */
const PRECISIONS = ['address', 'street', 'neighbourhood', 'county', 'city'] as const;
export type Precision = (typeof PRECISIONS)[number];

const geoResult = reply.object({
  formatted: reply.text,
  lat: reply.number,
  lon: reply.number,
  city: reply.text,
  county: reply.text.nullable(),
  suburb: reply.text.nullable(),
  precision: reply.oneOf(PRECISIONS),
  addressText: reply.text.nullable().meta({ description: 'What a place here has as its address' }),
  buildingId: reply.id.nullable().meta({ description: 'Set for a known building or estate' }),
});
export type GeoResult = InferType<typeof geoResult>;

export const MAX_GEO_RESULTS = 10;
export const MAX_MAP_MARKERS = 200;

const mapPin = placeCard.pick(['id', 'type', 'lat', 'lon', 'avgOverall', 'reviewCount']);
export type MapPin = InferType<typeof mapPin>;

const mapCluster = reply.object({
  key: reply.text.meta({ description: 'The same for as long as the zoom is' }),
  lat: reply.number,
  lon: reply.number,
  count: reply.count,
  bbox: reply.text.meta({ description: 'Lists exactly these places through GET /places' }),
  expandZoom: reply.count
    .nullable()
    .meta({ description: 'The zoom to go to on a tap; null when that would not part the places' }),
});
export type MapCluster = InferType<typeof mapCluster>;

const mapView = reply.object({
  clusters: reply.list(mapCluster, MAX_MAP_MARKERS),
  places: reply.list(mapPin, MAX_MAP_MARKERS),
});
export type MapView = InferType<typeof mapView>;

export const geoEndpoints = {
  getMap: {
    method: 'GET',
    path: '/map',
    summary: 'Give a cluster or a pin for each grid cell that a box touches, 200 at most',
    access: 'public',
    input: fields({
      bbox: bbox.required(),
      zoom: queryNumber().min(0).max(24).required(),
      ...placeFilters,
    }),
    output: mapView,
  },
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary: 'Find where an address is, best answer first',
    access: 'public',
    input: fields({ q: line(LENGTHS.query).required() }),
    output: pageOf(geoResult, MAX_GEO_RESULTS),
  },
} as const satisfies Endpoints;
