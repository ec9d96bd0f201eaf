import type { InferType } from 'yup';
import { CURRENCIES } from '../amount';
import { FACT_NAMES } from '../facts';
import { PLACE_TYPES } from '../place';
import type { Endpoints } from './endpoint';
import { byId, choice, fields, nothing } from './fields';
import { placeCard, scores } from './place-views';
import { districtName } from './places';
import { pageOf, reply } from './replies';

export const MAX_SAVED_PLACES = 100;
export const MAX_COMPARED_PLACES = 3;

const fact = reply.oneOf(FACT_NAMES);
const currency = reply.oneOf(CURRENCIES);
const factCounts = reply.list(
  reply.object({ fact, answer: reply.text, count: reply.count, total: reply.count }),
);
const datedAmount = reply.object({ amount: reply.number, currency, year: reply.count });

const placeSummary = reply.object({
  /** How many reviews gave one star overall, then two, up to five. */
  histogram: reply.list(reply.count),
  verifiedCount: reply.count,
  facts: factCounts,
  /** The most recent of each kind that a tenant reported. */
  rent: datedAmount.nullable(),
  amounts: reply.list(datedAmount.shape({ fact })),
  /** Scores and facts cover the whole building, this place included. Null without other units. */
  building: reply
    .object({
      otherUnits: reply.list(placeCard),
      reviewCount: reply.count,
      avgBuilding: reply.number.nullable(),
      facts: factCounts,
    })
    .nullable(),
});
export type PlaceSummary = InferType<typeof placeSummary>;

const districtScores = reply.object({ ...scores, placeCount: reply.count, early: reply.flag });

const districtSummary = districtScores.shape({
  type: reply.oneOf(PLACE_TYPES),
  /** Commonest first. */
  problems: factCounts,
  rents: reply.list(
    reply.object({ currency, year: reply.count, median: reply.number, count: reply.count }),
  ),
});
export type DistrictSummary = InferType<typeof districtSummary>;

const rankedNeighbourhood = districtScores.shape({ neighbourhood: reply.text });

export const insightEndpoints = {
  getPlaceSummary: {
    method: 'GET',
    path: '/places/{id}/summary',
    summary: "Sum up a place's reviews, and those of its building",
    access: 'public',
    input: byId,
    output: placeSummary,
    errors: ['not_found'],
  },
  getDistrictSummary: {
    method: 'GET',
    path: '/districts/summary',
    summary: 'Sum up a city, county or neighbourhood, with one item for each type of place in it',
    access: 'public',
    input: fields({
      city: districtName.required(),
      county: districtName,
      neighbourhood: districtName,
    }),
    output: pageOf(districtSummary),
  },
  rankNeighbourhoods: {
    method: 'GET',
    path: '/districts/ranking',
    summary: "Rank a county's reviewed neighbourhoods for one type of place, early scores last",
    access: 'public',
    input: fields({
      city: districtName.required(),
      county: districtName.required(),
      type: choice(PLACE_TYPES),
    }),
    output: pageOf(rankedNeighbourhood),
  },
  listSavedPlaces: {
    method: 'GET',
    path: '/me/shortlist',
    summary: 'List the places that I saved, latest first',
    access: 'user',
    input: nothing,
    output: pageOf(placeCard),
  },
  savePlace: {
    method: 'PUT',
    path: '/me/shortlist/{id}',
    summary: 'Save a place, and hear of its new reviews',
    access: 'user',
    input: byId,
    errors: ['not_found', 'too_many_saved'],
  },
  unsavePlace: {
    method: 'DELETE',
    path: '/me/shortlist/{id}',
    summary: 'Take a place off my shortlist',
    access: 'user',
    input: byId,
  },
} as const satisfies Endpoints;
