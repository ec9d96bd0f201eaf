import type { InferType } from 'yup';
import { AMOUNT_FACTS } from '../facts';
import { STARS } from '../rating';
import { buildingInEstate } from './building-views';
import type { Endpoints } from './endpoint';
import { datedAmount, factCounts, factName } from './fact-views';
import { byId } from './fields';
import { placeCard } from './place-views';
import { reply } from './replies';

export const NEIGHBOURS_IN_SUMMARY = 4;

const placeSummary = reply.object({
  /** How many reviews gave one star overall, then two, up to five. */
  histogram: reply.list(reply.count, STARS.length),
  verifiedCount: reply.count,
  facts: factCounts,
  /** The most recent of each kind that a tenant reported. */
  rent: datedAmount.nullable(),
  amounts: reply.list(datedAmount.shape({ fact: factName }), AMOUNT_FACTS.length),
  /** It counts this place too, and lists the most reviewed others. Null without a neighbour. */
  building: buildingInEstate
    .shape({ otherUnits: reply.list(placeCard, NEIGHBOURS_IN_SUMMARY) })
    .nullable(),
});
export type PlaceSummary = InferType<typeof placeSummary>;

export const placeSummaryEndpoints = {
  getPlaceSummary: {
    method: 'GET',
    path: '/places/{id}/summary',
    summary: "Sum up a place's reviews, and those of its building",
    access: 'public',
    input: byId,
    output: placeSummary,
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
