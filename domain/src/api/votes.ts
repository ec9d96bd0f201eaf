import { CLAIM_ROLES } from '../owners';
import { REVIEW_OBSTACLES } from '../review';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { byId } from './fields';
import { reply } from './replies';

/** Of one kind, by one reader, on one place. */
const MOST_REACTIONS = 1000;

const reactions = reply.object({
  voted: reply.list(reply.id, MOST_REACTIONS),
  /** The reviews that I cannot report again as they now read. */
  reported: reply.list(reply.id, MOST_REACTIONS),
  hidden: reply.list(reply.id, MOST_REACTIONS),
  ownReviewId: reply.id.nullable(),
  /** The refusal that a new review of mine would meet. */
  obstacle: reply.oneOf(REVIEW_OBSTACLES).nullable(),
  /** As what I may answer its reviews. */
  answersAs: reply.oneOf(CLAIM_ROLES).nullable(),
});

const vote = {
  path: '/reviews/{id}/helpful',
  input: byId,
  output: reply.object({ helpfulCount: reply.count, voted: reply.flag }),
  errors: ['not_found', 'own_review'],
} as const;

export const voteEndpoints = {
  getMyReactions: {
    method: 'GET',
    path: '/places/{id}/marks',
    summary: "Tell which of a place's reviews I voted for, reported, hid or wrote",
    access: 'user',
    input: byId,
    output: reactions,
  },
  addVote: {
    ...vote,
    method: 'PUT',
    summary: 'Mark a review as helpful',
    access: 'writer',
    limit: changesPerDay(300),
    errors: [...vote.errors, 'own_property'],
  },
  removeVote: {
    ...vote,
    method: 'DELETE',
    summary: 'Take my helpful vote back',
    access: 'user',
    limit: requestsPerDay(1000),
  },
} as const satisfies Endpoints;
