import type { InferType } from 'yup';
import { BUILDING_KINDS } from '../buildings';
import { LONGEST_LIST } from '../limits';
import { PLACE_TYPES } from '../place';
import { datedAmount, factCounts } from './fact-views';
import { reply } from './replies';
import { publicReview } from './review-views';

/** Enough to name a building or an estate, and to add a place in it. */
export const namedBuilding = reply.object({
  id: reply.id,
  kind: reply.oneOf(BUILDING_KINDS),
  title: reply.text,
  addressText: reply.text,
  block: reply.text.nullable(),
  estateId: reply.id.nullable(),
  city: reply.text,
  county: reply.text,
  neighbourhood: reply.text,
  lat: reply.number,
  lon: reply.number,
  approximate: reply.flag,
});
export type NamedBuilding = InferType<typeof namedBuilding>;

const placeType = reply.oneOf(PLACE_TYPES);
const score = reply.number.nullable();

/** With what its places have in common. */
export const buildingCard = namedBuilding.shape({
  /** Those of its places. */
  types: reply.list(placeType, PLACE_TYPES.length),
  blockCount: reply.count,
  placeCount: reply.count,
  reviewedPlaceCount: reply.count,
  reviewCount: reply.count,
  avgBuilding: score,
  avgLocation: score,
  dues: datedAmount.nullable().meta({ description: 'Monthly: the median of the latest year' }),
  facts: factCounts,
});
export type BuildingCard = InferType<typeof buildingCard>;

export const buildingInEstate = buildingCard.shape({ estate: buildingCard.nullable() });

export const buildingDetail = buildingInEstate.shape({
  /** An estate's buildings, most reviewed first. */
  blocks: reply.list(
    reply.object({ id: reply.id, name: reply.text, reviewCount: reply.count, avgBuilding: score }),
    LONGEST_LIST,
  ),
});
export type BuildingDetail = InferType<typeof buildingDetail>;

/** With what tells its place from the neighbours. */
export const buildingReview = publicReview.shape({
  placeType,
  block: reply.text.nullable(),
  unit: reply.text.nullable(),
});
export type BuildingReview = InferType<typeof buildingReview>;
