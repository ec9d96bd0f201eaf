import type { InferType } from 'yup';
import { LONGEST_LIST } from '../limits';
import { currentMonth, yearOf } from '../months';
import { ANSWER_LENGTH, ANSWER_STATUSES, CLAIM_ROLES } from '../owners';
import { namedBuilding } from './building-views';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { byId, fields, nothing, paragraphs, rule, strictNumber, uuid } from './fields';
import { mediaEndpoints } from './media';
import { proofState } from './media-views';
import { placeAddress } from './place-views';
import { reply } from './replies';
import { ownReport, reportEndpoints } from './reports';
import { nowOf } from './review-content';
import { publicAnswer } from './review-views';

/** The year on the deed. */
export const ownedSince = strictNumber()
  .integer()
  .test(rule<number>('invalid', (year) => year >= 1900))
  .test(
    rule<number>(
      'month_in_future',
      (year, context) => year <= yearOf(currentMonth(nowOf(context))),
    ),
  )
  .nullable()
  .default(null);

export const ownClaim = reply.object({
  id: reply.id,
  role: reply.oneOf(CLAIM_ROLES),
  /** An owner's claim has this, and a manager's has `building`. */
  place: placeAddress.nullable(),
  building: namedBuilding.nullable(),
  ownedSince: reply.count.nullable(),
  /** Its status is the claim's. */
  proof: proofState,
});
export type OwnClaim = InferType<typeof ownClaim>;

export const ownAnswer = publicAnswer.shape({
  reviewId: reply.id,
  reviewTitle: reply.text,
  claimId: reply.id,
  status: reply.oneOf(ANSWER_STATUSES),
  /** Why it was rejected or removed. */
  reason: reply.text.nullable(),
});
export type OwnAnswer = InferType<typeof ownAnswer>;

export const ownerEndpoints = {
  createClaim: {
    method: 'POST',
    path: '/claims',
    summary: 'Claim a place as its owner, or else a building as its manager, and get an upload URL',
    access: 'writer',
    limit: changesPerDay(10),
    input: fields({ placeId: uuid.optional(), buildingId: uuid.optional(), ownedSince }),
    output: mediaEndpoints.requestProofUpload.output,
    creates: true,
    errors: ['not_found', 'claimant_has_review'],
  },
  uploadClaimProof: {
    ...mediaEndpoints.uploadProof,
    path: '/uploads/claims/{id}',
    summary: "Send a claim's PDF to its upload URL, which hands the claim to the moderators",
    errors: [...mediaEndpoints.uploadProof.errors, 'claimant_has_review'],
  },
  listMyClaims: {
    method: 'GET',
    path: '/me/claims',
    summary: 'List my claims, newest first',
    access: 'user',
    input: nothing,
    output: reply.object({ items: reply.list(ownClaim, LONGEST_LIST) }),
  },
  deleteClaim: {
    method: 'DELETE',
    path: '/claims/{id}',
    summary: 'Withdraw my claim, with its proof and answers',
    access: 'user',
    limit: requestsPerDay(100),
    input: byId,
    errors: ['not_found'],
  },
  saveAnswer: {
    method: 'PUT',
    path: '/reviews/{id}/answer',
    summary: 'Answer a review of what I claimed, or edit my answer. It waits for a moderator',
    access: 'writer',
    limit: changesPerDay(50),
    input: fields({ id: uuid, text: paragraphs(ANSWER_LENGTH).required() }),
    output: ownAnswer,
    errors: ['not_found', 'own_review', 'claim_needed', 'already_answered'],
  },
  deleteAnswer: {
    method: 'DELETE',
    path: '/answers/{id}',
    summary: 'Delete my answer',
    access: 'user',
    limit: requestsPerDay(300),
    input: byId,
    errors: ['not_found'],
  },
  listMyAnswers: {
    method: 'GET',
    path: '/me/answers',
    summary: 'List my answers to published reviews, newest first',
    access: 'user',
    input: fields({ placeId: uuid.optional(), reviewId: uuid.optional() }),
    output: reply.object({ items: reply.list(ownAnswer, LONGEST_LIST) }),
  },
  reportAnswer: {
    ...reportEndpoints.reportReview,
    path: '/answers/{id}/reports',
    summary: 'Report an answer. It stays up until a moderator decides',
    output: ownReport.omit(['reviewId']),
    errors: ['not_found', 'own_case', 'already_reported'],
  },
} as const satisfies Endpoints;
