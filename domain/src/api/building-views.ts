import type { InferType } from 'yup';
import { BUILDING_KINDS } from '../buildings';
import { reply } from './replies';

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
