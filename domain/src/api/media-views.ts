import type { InferType } from 'yup';
import { PROOF_STATUSES } from '../media';
import { reply } from './replies';

/** The URLs are signed and last an hour. The id is what stays the same. */
export const thumbnail = reply.object({ id: reply.id, thumbnailUrl: reply.text });
export type Thumbnail = InferType<typeof thumbnail>;

export const photo = thumbnail.shape({ url: reply.text, width: reply.count, height: reply.count });
export type Photo = InferType<typeof photo>;

export const proofState = reply.object({
  id: reply.id,
  status: reply.oneOf(PROOF_STATUSES),
  /** Why it was rejected. */
  reason: reply.text.nullable(),
  sizeBytes: reply.count,
  submittedAt: reply.timestamp,
  decidedAt: reply.timestamp.nullable(),
});
