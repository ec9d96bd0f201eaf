import { array } from 'yup';
import { LONGEST_LIST, QUEUE_ITEMS_PER_PAGE, SUSPENSIONS_PER_PAGE } from '../limits';
import { REVIEW_DECISIONS } from '../moderation';
import type { Endpoints } from './endpoint';
import { byId, choice, cursor, fields, nothing, strictBoolean, uuid } from './fields';
import { buildingModerationEndpoints } from './moderation-buildings';
import { MODERATOR_LIMIT, note, reason, reasonForAction, version } from './moderation-fields';
import { ownerModerationEndpoints } from './moderation-owners';
import { placeModerationEndpoints } from './moderation-places';
import {
  accountView,
  listedReview,
  queueItem,
  queueStates,
  reviewCase,
  suspension,
} from './moderation-views';
import { pageOf, reply } from './replies';

export type * from './moderation-buildings';
export type * from './moderation-owners';
export type * from './moderation-views';

const queue = {
  method: 'GET',
  access: 'moderator',
  input: fields({ cursor }),
  output: pageOf(queueItem, QUEUE_ITEMS_PER_PAGE),
} as const;

const reviewsAsSeen = array(fields({ id: uuid, version }).required()).max(LONGEST_LIST);

export const moderationEndpoints = {
  getQueues: {
    method: 'GET',
    path: '/moderation/queues',
    summary: 'Tell how many items each queue holds, and since when its oldest has waited',
    access: 'moderator',
    input: nothing,
    output: queueStates,
  },
  listReportQueue: {
    ...queue,
    path: '/moderation/reports',
    summary: 'List what was reported, and answers that wait: hidden reviews first, then the oldest',
  },
  listAppealQueue: {
    ...queue,
    path: '/moderation/appeals',
    summary: 'List the reviews with an open appeal, oldest first',
  },
  listProofQueue: {
    ...queue,
    path: '/moderation/proofs',
    summary: 'List the reviews and claims with a waiting proof, oldest first',
  },
  listNewestReviews: {
    ...queue,
    path: '/moderation/reviews',
    summary: 'List the published reviews of all places, newest first',
    output: pageOf(listedReview, QUEUE_ITEMS_PER_PAGE),
  },
  getReviewCase: {
    method: 'GET',
    path: '/moderation/reviews/{id}',
    summary: 'Read a review with its version, reports, appeals and history',
    access: 'moderator',
    input: byId,
    output: reviewCase,
    errors: ['not_found'],
  },
  getAccountView: {
    method: 'GET',
    path: '/moderation/cases/{id}/account',
    summary:
      'List the reviews and reports of whoever wrote a review, answer or claim, or with reportId of a reporter. Each view is logged',
    access: 'moderator',
    input: fields({ id: uuid, reportId: uuid.optional() }),
    output: accountView,
    errors: ['not_found', 'own_review', 'own_case'],
  },
  getProof: {
    method: 'GET',
    path: '/moderation/reviews/{id}/proof',
    summary: "Fetch a review's proof. Each view is logged",
    access: 'moderator',
    input: byId,
    produces: 'application/pdf',
    errors: ['not_found'],
  },
  decideReview: {
    method: 'POST',
    path: '/moderation/reviews/{id}/decisions',
    summary: 'Decide on a review, its appeal or its proof',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({
      id: uuid,
      action: choice(REVIEW_DECISIONS).required(),
      version,
      reason: reasonForAction,
      note,
    }),
    output: reviewCase,
    errors: ['not_found', 'own_review', 'stale_version', 'wrong_status'],
  },
  askForCorrection: {
    method: 'POST',
    path: '/moderation/reviews/{id}/correction-requests',
    summary: 'Ask the author to correct a review, whose status and reports stay as they are',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({ id: uuid, version, reason, note }),
    output: reviewCase,
    errors: ['not_found', 'own_review', 'stale_version', 'wrong_status'],
  },
  takeDownPhoto: {
    method: 'POST',
    path: '/moderation/reviews/{id}/photos/{photoId}/take-down',
    summary: 'Erase one photo of a review',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({ id: uuid, photoId: uuid, version, reason, note }),
    output: reviewCase,
    errors: ['not_found', 'own_review', 'stale_version'],
  },
  suspendAccount: {
    method: 'POST',
    path: '/moderation/suspensions',
    summary: "Suspend a review's author from writing, or with reportId one of its reporters",
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({
      reviewId: uuid.optional(),
      /** An answer or a claim, in place of a review. */
      subjectId: uuid.optional(),
      reportId: uuid.optional(),
      /** Also removes all their published and hidden reviews, even if they are suspended already. */
      removeReviews: strictBoolean(),
      reason,
      note,
    }),
    output: suspension,
    creates: true,
    errors: ['not_found', 'own_review', 'own_case', 'stale_version'],
  },
  suspendRing: {
    method: 'POST',
    path: '/moderation/rings/suspensions',
    summary:
      'Suspend the authors of several reviews, remove all that they wrote, and restore what they hid',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({
      reviews: reviewsAsSeen.min(1).required(),
      restore: reviewsAsSeen,
      reason,
      note,
    }),
    errors: ['not_found', 'own_review', 'stale_version', 'wrong_status'],
  },
  keepCaseOpen: {
    method: 'PUT',
    path: '/moderation/open-case',
    summary: 'Say which subject I have open, and learn how many colleagues have it open too',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({ subjectId: uuid }),
    output: reply.object({ colleagues: reply.count }),
  },
  listSuspensions: {
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'List the suspended accounts, newest first',
    access: 'moderator',
    input: fields({ cursor }),
    output: pageOf(suspension, SUSPENSIONS_PER_PAGE),
  },
  reinstateAccount: {
    method: 'DELETE',
    path: '/moderation/suspensions/{id}',
    summary: 'End a suspension',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: byId,
    errors: ['not_found', 'account_suspended'],
  },
  ...ownerModerationEndpoints,
  ...placeModerationEndpoints,
  ...buildingModerationEndpoints,
} as const satisfies Endpoints;
