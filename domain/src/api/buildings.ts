import { BUILDING_PROBLEMS } from '../buildings';
import { PLACES_PER_PAGE, REVIEWS_PER_PAGE } from '../limits';
import { REVIEW_SORTS } from '../review';
import { buildingDetail, buildingReview } from './building-views';
import type { Endpoints } from './endpoint';
import { byId, choice, cursor, fields, uuid } from './fields';
import { placeCard } from './place-views';
import { pageOf } from './replies';

export const buildingEndpoints = {
  getBuilding: {
    method: 'GET',
    path: '/buildings/{id}',
    summary: 'Read a building or an estate. One that was joined to another answers as that one',
    access: 'public',
    input: byId,
    output: buildingDetail,
    errors: ['not_found'],
  },
  listBuildingPlaces: {
    method: 'GET',
    path: '/buildings/{id}/places',
    summary: 'List the places of a building or an estate, most reviewed first',
    access: 'public',
    input: fields({ id: uuid, cursor }),
    output: pageOf(placeCard, PLACES_PER_PAGE),
    errors: ['not_found'],
  },
  listBuildingReviews: {
    method: 'GET',
    path: '/buildings/{id}/reviews',
    summary: 'List the published reviews of all those places, newest or most helpful first',
    access: 'public',
    input: fields({
      id: uuid,
      sort: choice(REVIEW_SORTS),
      verified: choice(['true']),
      problem: choice(BUILDING_PROBLEMS),
      cursor,
    }),
    output: pageOf(buildingReview, REVIEWS_PER_PAGE),
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
