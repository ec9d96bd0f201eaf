import { buildingCard } from './building-views';
import { requestsPerDay, type Endpoints } from './endpoint';
import { byId, nothing } from './fields';
import { placeCard } from './place-views';
import { pageOf } from './replies';

export const MAX_SAVED_PLACES = 100;
export const MAX_COMPARED_PLACES = 3;

export const shortlistEndpoints = {
  listSavedPlaces: {
    method: 'GET',
    path: '/me/shortlist',
    summary: 'List the places that I saved, latest first',
    access: 'user',
    input: nothing,
    output: pageOf(placeCard, MAX_SAVED_PLACES),
  },
  savePlace: {
    method: 'PUT',
    path: '/me/shortlist/{id}',
    summary: 'Save a place, and hear of its new reviews',
    access: 'user',
    limit: requestsPerDay(1000),
    input: byId,
    errors: ['not_found', 'too_many_saved'],
  },
  unsavePlace: {
    method: 'DELETE',
    path: '/me/shortlist/{id}',
    summary: 'Take a place off my shortlist',
    access: 'user',
    limit: requestsPerDay(1000),
    input: byId,
  },
  listSavedBuildings: {
    method: 'GET',
    path: '/me/buildings',
    summary: 'List the buildings and estates that I saved, latest first',
    access: 'user',
    input: nothing,
    output: pageOf(buildingCard, MAX_SAVED_PLACES),
  },
  saveBuilding: {
    method: 'PUT',
    path: '/me/buildings/{id}',
    summary: 'Save a building or an estate, and hear of new reviews of any of its places',
    access: 'user',
    limit: requestsPerDay(1000),
    input: byId,
    errors: ['not_found', 'too_many_saved'],
  },
  unsaveBuilding: {
    method: 'DELETE',
    path: '/me/buildings/{id}',
    summary: 'Take a building or an estate off my shortlist',
    access: 'user',
    limit: requestsPerDay(1000),
    input: byId,
  },
} as const satisfies Endpoints;
