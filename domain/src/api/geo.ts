import type { InferType } from 'yup';
import { LENGTHS } from '../limits';
import type { Endpoints } from './endpoint';
import { fields, line } from './fields';
import { pageOf, reply } from './replies';

/** What a result's point stands for, finest first. */
export const PRECISIONS = ['address', 'street', 'neighbourhood', 'county', 'city'] as const;
export type Precision = (typeof PRECISIONS)[number];

const geoResult = reply.object({
  formatted: reply.text,
  lat: reply.number,
  lon: reply.number,
  city: reply.text,
  county: reply.text.nullable(),
  suburb: reply.text.nullable(),
  precision: reply.oneOf(PRECISIONS),
});
export type GeoResult = InferType<typeof geoResult>;

export const geoEndpoints = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary: 'Find where an address is, best answer first',
    access: 'public',
    input: fields({ q: line(LENGTHS.query).required() }),
    output: pageOf(geoResult),
  },
} as const satisfies Endpoints;
