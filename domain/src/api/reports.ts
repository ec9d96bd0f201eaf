import { LENGTHS } from '../limits';
import { REPORT_REASONS, REPORT_STATUSES } from '../moderation';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { byId, choice, fields, paragraphs, uuid } from './fields';
import { reply } from './replies';

export const reportReason = choice(REPORT_REASONS).required();

export const ownReport = reply.object({
  id: reply.id,
  reviewId: reply.id,
  reason: reply.oneOf(REPORT_REASONS),
  note: reply.text.nullable(),
  status: reply.oneOf(REPORT_STATUSES),
  createdAt: reply.timestamp,
});

export const reportEndpoints = {
  reportReview: {
    method: 'POST',
    path: '/reviews/{id}/reports',
    summary: 'Report a review. The third open report hides it until a moderator decides',
    access: 'writer',
    limit: changesPerDay(30),
    input: fields({
      id: uuid,
      reason: reportReason,
      note: paragraphs(LENGTHS.note).nullable().default(null),
    }),
    output: ownReport,
    creates: true,
    errors: ['not_found', 'own_review', 'already_reported'],
  },
  hideReview: {
    method: 'PUT',
    path: '/reviews/{id}/hidden',
    summary: "Hide a review from me and tell the moderators. The author's other reviews stay",
    access: 'user',
    limit: changesPerDay(30),
    input: byId,
    errors: ['not_found', 'own_review'],
  },
  unhideReview: {
    method: 'DELETE',
    path: '/reviews/{id}/hidden',
    summary: 'Show me a review that I hid',
    access: 'user',
    limit: requestsPerDay(300),
    input: byId,
    errors: ['not_found', 'own_review'],
  },
} as const satisfies Endpoints;
