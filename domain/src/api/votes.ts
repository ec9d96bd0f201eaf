import type { Endpoints } from './endpoint';
import { byId } from './fields';
import { reply } from './replies';

const reactions = reply.object({
  voted: reply.list(reply.id),
  /** The reviews that I cannot report again as they now read. */
  reported: reply.list(reply.id),
  hidden: reply.list(reply.id),
  ownReviewId: reply.id.nullable(),
});

const vote = {
  path: '/reviews/{id}/helpful',
  input: byId,
  output: reply.object({ helpfulCount: reply.count, voted: reply.flag }),
  errors: ['not_found', 'own_review'],
} as const;

export const voteEndpoints = {
  getMyMarks: {
    method: 'GET',
    path: '/places/{id}/marks',
    summary: "Tell which of a place's reviews I voted for, reported, hid or wrote",
    access: 'user',
    input: byId,
    output: reactions,
  },
  addVote: { ...vote, method: 'PUT', summary: 'Mark a review as helpful', access: 'writer' },
  removeVote: { ...vote, method: 'DELETE', summary: 'Take my helpful vote back', access: 'user' },
} as const satisfies Endpoints;
