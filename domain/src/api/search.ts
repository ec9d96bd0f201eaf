import { ROOMS } from '../facts';
import { LENGTHS, PLACES_PER_PAGE } from '../limits';
import { PLACE_SORTS } from '../place';
import type { Endpoints } from './endpoint';
import { sizeChoice } from './fact-fields';
import { choice, cursor, fields, line } from './fields';
import { placeCard } from './place-views';
import { bbox, districtName, placeFilters } from './places';
import { pageOf } from './replies';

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
      rooms: sizeChoice(ROOMS),
      sort: choice(PLACE_SORTS),
      cursor,
    }),
    output: pageOf(placeCard, PLACES_PER_PAGE),
  },
} as const satisfies Endpoints;
