import type { InferType } from 'yup';
import { LONGEST_LIST } from '../limits';
import type { Endpoints } from './endpoint';
import { nothing } from './fields';
import { reply } from './replies';

const sanction = reply.object({ reason: reply.text, createdAt: reply.timestamp });

export const sanctions = reply.object({
  suspension: sanction.nullable(),
  photosTakenDown: reply.list(sanction.shape({ reviewId: reply.id }), LONGEST_LIST),
  /** My reviews that nobody can reach, because their place was withdrawn. */
  placesWithdrawn: reply.list(sanction.shape({ reviewId: reply.id }), LONGEST_LIST),
  /** My reviews with an open notice. Deleting one bars me from its place for a while. */
  underNotice: reply.list(reply.id, LONGEST_LIST),
});
export type Sanctions = InferType<typeof sanctions>;

export const sanctionEndpoints = {
  getMySanctions: {
    method: 'GET',
    path: '/me/standing',
    summary: 'Read why moderators suspended me, took down my photos or withdrew places I reviewed',
    access: 'user',
    input: nothing,
    output: sanctions,
  },
} as const satisfies Endpoints;
