import { LENGTHS } from '../limits';
import { APPEAL_STATUSES } from '../moderation';
import { requestsPerDay, type Endpoints } from './endpoint';
import { fields, paragraphs, uuid } from './fields';
import { reply } from './replies';

export const ownAppeal = reply.object({
  id: reply.id,
  reviewId: reply.id,
  text: reply.text,
  status: reply.oneOf(APPEAL_STATUSES),
  createdAt: reply.timestamp,
});

export const appealEndpoints = {
  appealReview: {
    method: 'POST',
    path: '/reviews/{id}/appeal',
    summary: 'Appeal against the removal of my review. A suspended account may appeal too',
    access: 'user',
    limit: requestsPerDay(100),
    input: fields({ id: uuid, text: paragraphs(LENGTHS.appeal).required() }),
    output: ownAppeal,
    creates: true,
    errors: ['not_found', 'wrong_status'],
  },
} as const satisfies Endpoints;
