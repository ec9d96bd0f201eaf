import type { InferType } from 'yup';
import { CURRENCIES } from '../amount';
import { SIZES } from '../facts';
import { LONGEST_LIST } from '../limits';
import { PLACE_TYPES } from '../place';
import type { Endpoints } from './endpoint';
import { sizeChoice } from './fact-fields';
import { choice, fields } from './fields';
import { factCounts } from './fact-views';
import { scores } from './place-views';
import { districtName } from './places';
import { pageOf, reply } from './replies';

const districtScores = reply.object({ ...scores, placeCount: reply.count, early: reply.flag });

const districtSummary = districtScores.shape({
  type: reply.oneOf(PLACE_TYPES),
  /** Commonest first. */
  problems: factCounts,
  /** In today's lira, by rooms or floor area. */
  typicalRents: reply.list(
    reply.object({ size: reply.oneOf(SIZES), rent: reply.number, count: reply.count }),
    SIZES.length,
  ),
  /** As they were paid, for places of every size together. */
  rents: reply.list(
    reply.object({
      currency: reply.oneOf(CURRENCIES),
      year: reply.count,
      median: reply.number,
      count: reply.count,
    }),
    LONGEST_LIST,
  ),
});
export type DistrictSummary = InferType<typeof districtSummary>;

/** More than any county has. */
const MOST_NEIGHBOURHOODS = 300;

const rankedNeighbourhood = districtScores.shape({
  neighbourhood: reply.text,
  /** In today's lira, for the size that was asked for. */
  typicalRent: reply.number.nullable(),
});
export type RankedNeighbourhood = InferType<typeof rankedNeighbourhood>;

export const districtEndpoints = {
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
    output: pageOf(districtSummary, PLACE_TYPES.length),
  },
  countDistrictReviews: {
    method: 'GET',
    path: '/districts/counts',
    summary:
      "Count the reviews of each city, of a city's counties, or of a county's neighbourhoods",
    access: 'public',
    input: fields({ city: districtName, county: districtName }),
    output: pageOf(
      reply.object({ name: reply.text, reviewCount: reply.count }),
      MOST_NEIGHBOURHOODS,
    ),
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
      size: sizeChoice(SIZES),
    }),
    output: pageOf(rankedNeighbourhood, MOST_NEIGHBOURHOODS),
  },
} as const satisfies Endpoints;
