import type { InferType } from 'yup';
import { CURRENCIES } from '../amount';
import { AMOUNT_FACTS, FACT_NAMES } from '../facts';
import { LONGEST_LIST } from '../limits';
import { STARS } from '../rating';
import type { Endpoints } from './endpoint';
import { byId } from './fields';
import { placeCard } from './place-views';
import { reply } from './replies';

const fact = reply.oneOf(FACT_NAMES);
const currency = reply.oneOf(CURRENCIES);
export const factCounts = reply.list(
  reply.object({ fact, answer: reply.text, count: reply.count, total: reply.count }),
  FACT_NAMES.length,
);
const datedAmount = reply.object({ amount: reply.number, currency, year: reply.count });

const placeSummary = reply.object({
  /** How many reviews gave one star overall, then two, up to five. */
  histogram: reply.list(reply.count, STARS.length),
  verifiedCount: reply.count,
  facts: factCounts,
  /** The most recent of each kind that a tenant reported. */
  rent: datedAmount.nullable(),
  amounts: reply.list(datedAmount.shape({ fact }), AMOUNT_FACTS.length),
  /** Scores and facts cover the whole building, this place included. Null without other units. */
  building: reply
    .object({
      otherUnits: reply.list(placeCard, LONGEST_LIST),
      reviewCount: reply.count,
      avgBuilding: reply.number.nullable(),
      facts: factCounts,
    })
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
