import type { InferType } from 'yup';
import { LONGEST_LIST } from '../limits';
import { ANSWER_DECISIONS, CLAIM_DECISIONS } from '../owners';
import { REVIEW_STATUSES } from '../review';
import type { Endpoints } from './endpoint';
import { byId, choice, fields, uuid } from './fields';
import { MODERATOR_LIMIT, note, reasonForAction, version } from './moderation-fields';
import { reviewCase } from './moderation-views';
import { ownAnswer, ownClaim, ownedSince } from './owners';
import { reply } from './replies';

export const claimCase = ownClaim.concat(reviewCase.pick(['version', 'own', 'history'])).shape({
  actions: reply.list(reply.oneOf(CLAIM_DECISIONS), CLAIM_DECISIONS.length),
  /** Accepted claims to the same place or building: of joint owners, or of whoever came before. */
  others: reply.list(ownClaim, LONGEST_LIST),
});
export type ClaimCase = InferType<typeof claimCase>;

/** `own` also holds if I wrote the review that it answers. */
const answerCase = ownAnswer
  .concat(reviewCase.pick(['place', 'revision', 'version', 'own', 'reports', 'history']))
  .shape({
    reviewBody: reply.text,
    reviewStatus: reply.oneOf(REVIEW_STATUSES),
    actions: reply.list(reply.oneOf(ANSWER_DECISIONS), ANSWER_DECISIONS.length),
  });
export type AnswerCase = InferType<typeof answerCase>;

const reading = { method: 'GET', access: 'moderator', input: byId, errors: ['not_found'] } as const;

const deciding = {
  method: 'POST',
  access: 'moderator',
  limit: MODERATOR_LIMIT,
  errors: ['not_found', 'own_case', 'stale_version', 'wrong_status'],
} as const;

const decision = { id: uuid, version, reason: reasonForAction, note };

export const ownerModerationEndpoints = {
  getClaimCase: {
    ...reading,
    path: '/moderation/claims/{id}',
    summary: "Read an owner's or manager's claim with its version and history",
    output: claimCase,
  },
  getClaimProof: {
    ...reading,
    path: '/moderation/claims/{id}/proof',
    summary: "Fetch a claim's proof. Each view is logged",
    produces: 'application/pdf',
  },
  decideClaim: {
    ...deciding,
    path: '/moderation/claims/{id}/decisions',
    summary: 'Decide on a claim. When accepting, give ownedSince if the deed shows a later owner',
    input: fields({ ...decision, action: choice(CLAIM_DECISIONS).required(), ownedSince }),
    output: claimCase,
  },
  getAnswerCase: {
    ...reading,
    path: '/moderation/answers/{id}',
    summary: 'Read an answer with its review, version, reports and history',
    output: answerCase,
  },
  decideAnswer: {
    ...deciding,
    path: '/moderation/answers/{id}/decisions',
    summary: 'Decide on an answer that waits or is published',
    input: fields({ ...decision, action: choice(ANSWER_DECISIONS).required() }),
    output: answerCase,
  },
} as const satisfies Endpoints;
