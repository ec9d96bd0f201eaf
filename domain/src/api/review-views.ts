import type { InferType } from 'yup';
import { CURRENCIES } from '../amount';
import { PHOTO } from '../media';
import { ANSWERS_PER_REVIEW, CLAIM_ROLES } from '../owners';
import { REVIEW_STATUSES } from '../review';
import { facts } from './fact-fields';
import { photo, proofState } from './media-views';
import { placeAddress } from './place-views';
import { reply } from './replies';
import { rentBand } from './rent-views';

/** What every view shares. A reply holds only the fields of its view, whatever was selected. */
export const reviewBase = reply.object({
  id: reply.id,
  placeId: reply.id,
  overall: reply.count,
  owner: reply.count,
  building: reply.count,
  location: reply.count,
  fees: reply.count,
  title: reply.text,
  body: reply.text,
  rent: reply.number.nullable(),
  currency: reply.oneOf(CURRENCIES).nullable(),
  rentYear: reply.count.nullable(),
  facts,
  photos: reply.list(photo, PHOTO.perReview),
  verified: reply.flag,
  helpfulCount: reply.count,
  createdAt: reply.timestamp,
  editedAt: reply.timestamp.nullable(),
});

export const publicAnswer = reply.object({
  id: reply.id,
  role: reply.oneOf(CLAIM_ROLES),
  text: reply.text,
  writtenAt: reply.timestamp,
});
export type PublicAnswer = InferType<typeof publicAnswer>;

/** Years for months, days for moments and bands for rents: finer ones would point to a person. */
export const publicReview = reviewBase.shape({
  displayName: reply.text,
  /** `rent` is its middle. */
  rentBand,
  tenancyStartYear: reply.count,
  tenancyEndYear: reply.count.nullable(),
  /** The tenancy ended in a year before the one in which the present owner came. */
  previousOwner: reply.flag,
  answers: reply.list(publicAnswer, ANSWERS_PER_REVIEW),
});
export type PublicReview = InferType<typeof publicReview>;

export const ownReview = reviewBase.shape({
  tenancyStart: reply.text,
  tenancyEnd: reply.text.nullable(),
  status: reply.oneOf(REVIEW_STATUSES),
  /** While it is pending: when it will appear. */
  publishMonth: reply.text.nullable(),
  publishedAt: reply.timestamp.nullable(),
  removalReason: reply.text.nullable(),
  /** An appeal was denied, so the removal stands for good. */
  final: reply.flag,
  /** A merge set it aside: only its author sees it, and it counts nowhere. */
  superseded: reply.flag,
  proof: proofState.nullable(),
  place: placeAddress,
});
export type OwnReview = InferType<typeof ownReview>;
