import type { InferType, NumberSchema } from 'yup';
import { ROOMS } from '../facts';
import { parseBox, TURKEY } from '../geo';
import { LENGTHS, LONGEST_LIST, PHOTOS_IN_STRIP, REVIEWS_PER_PAGE, type Bounds } from '../limits';
import { PLACE_TYPES } from '../place';
import { changesPerDay, type Endpoints } from './endpoint';
import { sizeChoice } from './fact-fields';
import {
  byId,
  choice,
  fields,
  idempotencyKey,
  line,
  queryNumber,
  rule,
  strictBoolean,
  strictNumber,
} from './fields';
import { photo } from './media-views';
import { placeCard } from './place-views';
import { pageOf, reply } from './replies';
import { publicReview } from './review-views';

export const districtName = line(LENGTHS.query);

export const bbox = line(LENGTHS.query).test(
  rule<string>('invalid', (value) => parseBox(value) !== null),
);

export const placeFilters = {
  type: choice(PLACE_TYPES),
  rooms: sizeChoice(ROOMS),
  minRating: queryNumber().min(0).max(5),
};

const between = (low: number, high: number) =>
  rule<number>('outside_turkey', (value) => value >= low && value <= high);

const pointInTurkey = (number: NumberSchema) => ({
  lat: number.test(between(TURKEY.south, TURKEY.north)).required(),
  lon: number.test(between(TURKEY.west, TURKEY.east)).required(),
});

/** A floor or unit. People fill one that does not apply with a dash, and programs send numbers. */
const dashForNone = (bounds: Bounds) =>
  line(bounds)
    .transform((value: unknown) => (Number.isInteger(value) ? String(value) : value))
    .transform((value: unknown) =>
      typeof value === 'string' && /^[-–—_./ ]+$/.test(value) ? null : value,
    )
    .nullable()
    .default(null);

export const placeFields = {
  type: choice(PLACE_TYPES).required(),
  addressText: line(LENGTHS.address).required(),
  city: districtName.required(),
  county: districtName.required(),
  neighbourhood: districtName.required(),
  floor: dashForNone(LENGTHS.floor),
  unit: dashForNone(LENGTHS.unit),
  ...pointInTurkey(strictNumber()),
  approximate: strictBoolean(),
};

/** A new address, sent with its first review. */
export const newPlace = fields(placeFields).default(undefined).optional();

const placeDetail = placeCard.shape({
  /** The newest, from all of its published reviews. */
  photos: reply.list(photo.shape({ reviewId: reply.id }), PHOTOS_IN_STRIP),
  /** Reviews that are hidden until a moderator has decided. No score counts them. */
  underReviewCount: reply.count,
  reviews: pageOf(publicReview, REVIEWS_PER_PAGE),
});
export type PlaceDetail = InferType<typeof placeDetail>;

const nearbyPlace = placeCard.shape({ distanceMetres: reply.count, likelySame: reply.flag });
export type NearbyPlace = InferType<typeof nearbyPlace>;

export const placeEndpoints = {
  createPlace: {
    method: 'POST',
    path: '/places',
    summary: 'List a place without a review. A retry with the same key gives the place as it is',
    access: 'writer',
    limit: changesPerDay(30),
    input: fields({
      idempotencyKey,
      ...placeFields,
      /** Nobody else can find or open the place until its creator's review of it is published. */
      concealed: strictBoolean(),
    }),
    output: placeCard,
    creates: true,
    errors: ['address_withdrawn'],
  },
  listNearbyPlaces: {
    method: 'GET',
    path: '/places/nearby',
    summary:
      'List the places within 30 m or, given the address, in its building; the likely same first',
    access: 'public',
    input: fields({
      ...pointInTurkey(queryNumber()),
      type: choice(PLACE_TYPES),
      unit: placeFields.unit,
      addressText: line(LENGTHS.address),
      city: districtName,
      county: districtName,
      neighbourhood: districtName,
      approximate: choice(['true', 'false']),
    }),
    output: pageOf(nearbyPlace, LONGEST_LIST),
  },
  getPlace: {
    method: 'GET',
    path: '/places/{id}',
    summary: 'Read a place and its first reviews. A merged place answers as the one it joined',
    access: 'public',
    input: byId,
    output: placeDetail,
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
