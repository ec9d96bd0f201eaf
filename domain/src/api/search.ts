import type { InferType } from 'yup';
import { LENGTHS, PLACES_PER_PAGE } from '../limits';
import { PLACE_SORTS } from '../place';
import { RELATIONS } from '../search/match';
import { buildingCard } from './building-views';
import type { Endpoints } from './endpoint';
import { choice, cursor, fields, line } from './fields';
import { placeCard } from './place-views';
import { bbox, districtName, placeFilters } from './places';
import { pageOf, reply } from './replies';

/** A text that fits more buildings than this names none of them. */
export const MOST_NAMED_BUILDINGS = 3;

const nearPlace = placeCard.shape({ relation: reply.oneOf(RELATIONS) });
export type NearPlace = InferType<typeof nearPlace>;

const onFirstPage = (what: string) => ({ description: `With q, on the first page: ${what}` });

const searchResults = pageOf(placeCard, PLACES_PER_PAGE).shape({
  corrected: reply.flag.optional().meta({ description: 'With q: a typo was forgiven' }),
  near: reply
    .list(nearPlace, PLACES_PER_PAGE)
    .optional()
    .meta(onFirstPage('places close to what was asked for')),
  buildings: reply
    .list(buildingCard, MOST_NAMED_BUILDINGS)
    .optional()
    .meta(onFirstPage('the buildings or estates that it names')),
  district: reply
    .object({
      city: reply.text,
      county: reply.text.nullable(),
      neighbourhood: reply.text.nullable(),
    })
    .nullable()
    .optional()
    .meta(onFirstPage('where it was understood to be')),
});
export type SearchResults = InferType<typeof searchResults>;

export const searchEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'List places by address, district or bounding box',
    access: 'public',
    input: fields({
      q: line(LENGTHS.query),
      city: districtName,
      county: districtName,
      neighbourhood: districtName,
      bbox,
      ...placeFilters,
      sort: choice(PLACE_SORTS),
      cursor,
    }),
    output: searchResults,
  },
} as const satisfies Endpoints;
