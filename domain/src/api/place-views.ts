import type { InferType } from 'yup';
import { FACT_NAMES, SIZES } from '../facts';
import { FACTS_ON_A_CARD } from '../highlights';
import { PLACE_TYPES } from '../place';
import { thumbnail } from './media-views';
import { rentBand } from './rent-views';
import { reply } from './replies';

/** Enough to name a place. */
export const placeAddress = reply.object({
  id: reply.id,
  type: reply.oneOf(PLACE_TYPES),
  addressText: reply.text,
  city: reply.text,
  county: reply.text,
  neighbourhood: reply.text,
  floor: reply.text.nullable(),
  unit: reply.text.nullable(),
});
export type PlaceAddress = InferType<typeof placeAddress>;

export const scores = {
  avgOverall: reply.number.nullable(),
  avgOwner: reply.number.nullable(),
  avgBuilding: reply.number.nullable(),
  avgLocation: reply.number.nullable(),
  avgFees: reply.number.nullable(),
  reviewCount: reply.count,
};

/** A place in a list. It holds all of Place detail's header, which can so be drawn at once. */
export const placeCard = placeAddress.shape({
  lat: reply.number,
  lon: reply.number,
  approximate: reply.flag,
  buildingId: reply.id.nullable().meta({ description: 'Null while the place is not listed' }),
  ...scores,
  /** The opening of a typical published review. */
  quote: reply.text.nullable(),
  facts: reply.list(
    reply.object({ fact: reply.oneOf(FACT_NAMES), answer: reply.text }),
    FACTS_ON_A_CARD,
  ),
  /** Rooms or floor area, as most tenants gave it. */
  size: reply.oneOf(SIZES).nullable(),
  /** Of the latest tenancy. */
  rentBand,
  /** At least one of its published reviews is. */
  verified: reply.flag,
  photo: thumbnail.nullable(),
});
export type PlaceCard = InferType<typeof placeCard>;
