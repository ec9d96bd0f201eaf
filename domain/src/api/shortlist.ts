import { LENGTHS, MAX_SAVED_PLACES } from '../limits';
import { buildingCard } from './building-views';
import { requestsPerDay, type Endpoints } from './endpoint';
import { byId, fields, line, nothing } from './fields';
import { placeCard } from './place-views';
import { districtName } from './places';
import { pageOf, reply } from './replies';

const savedAddress = reply.object({
  id: reply.id,
  /** Null for a whole neighbourhood. */
  addressText: reply.text.nullable(),
  city: reply.text,
  county: reply.text,
  neighbourhood: reply.text.nullable(),
});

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
  listSavedAddresses: {
    method: 'GET',
    path: '/me/addresses',
    summary: 'List the addresses and neighbourhoods that I saved, latest first',
    access: 'user',
    input: nothing,
    output: pageOf(savedAddress, MAX_SAVED_PLACES),
  },
  saveAddress: {
    method: 'POST',
    path: '/me/addresses',
    summary:
      'Hear of new reviews at an address or, without a text, in a neighbourhood. A repeat gives the same one',
    access: 'user',
    limit: requestsPerDay(1000),
    input: fields({
      addressText: line(LENGTHS.address).nullable(),
      city: districtName.required(),
      county: districtName.required(),
      neighbourhood: districtName.nullable(),
    }),
    output: savedAddress,
    creates: true,
    errors: ['too_many_saved'],
  },
  unsaveAddress: {
    method: 'DELETE',
    path: '/me/addresses/{id}',
    summary: 'Take an address or a neighbourhood off my shortlist',
    access: 'user',
    limit: requestsPerDay(1000),
    input: byId,
  },
} as const satisfies Endpoints;
