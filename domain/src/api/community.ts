import type { InferType } from 'yup';
import { LOCALES } from '../account';
import { LENGTHS } from '../limits';
import { APPEAL_STATUSES, NOTICE_LENGTH, REPORT_REASONS, REPORT_STATUSES } from '../moderation';
import { email } from './accounts';
import type { Endpoints } from './endpoint';
import { byId, choice, fields, nothing, paragraphs, uuid } from './fields';
import { inboxItem, notificationSettings } from './notifications';
import { reply } from './replies';

const reason = choice(REPORT_REASONS).required();

const ownReport = reply.object({
  id: reply.id,
  reviewId: reply.id,
  reason: reply.oneOf(REPORT_REASONS),
  note: reply.text.nullable(),
  status: reply.oneOf(REPORT_STATUSES),
  createdAt: reply.timestamp,
});

export const ownAppeal = reply.object({
  id: reply.id,
  reviewId: reply.id,
  text: reply.text,
  status: reply.oneOf(APPEAL_STATUSES),
  createdAt: reply.timestamp,
});

const marks = reply.object({
  voted: reply.list(reply.id),
  /** The reviews that I cannot report again as they now read. */
  reported: reply.list(reply.id),
  hidden: reply.list(reply.id),
  ownReviewId: reply.id.nullable(),
});

const sanction = reply.object({ reason: reply.text, createdAt: reply.timestamp });

const standing = reply.object({
  suspension: sanction.nullable(),
  photosTakenDown: reply.list(sanction.shape({ reviewId: reply.id })),
  /** My reviews that nobody can reach, because their place was withdrawn. */
  placesWithdrawn: reply.list(sanction.shape({ reviewId: reply.id })),
});
export type Standing = InferType<typeof standing>;

const markedReview = reply.object({ reviewId: reply.id });

/** The community's part of an account's export. */
export const participation = reply.object({
  votes: reply.list(markedReview),
  hiddenReviews: reply.list(markedReview),
  reports: reply.list(ownReport),
  appeals: reply.list(ownAppeal),
  notifications: reply.list(inboxItem.omit(['muted'])),
  notificationSettings,
  standing,
});
export type Participation = InferType<typeof participation>;

const vote = {
  path: '/reviews/{id}/helpful',
  input: byId,
  output: reply.object({ helpfulCount: reply.count, voted: reply.flag }),
  errors: ['not_found', 'own_review'],
} as const;

export const communityEndpoints = {
  getMyMarks: {
    method: 'GET',
    path: '/places/{id}/marks',
    summary: "Tell which of a place's reviews I voted for, reported, hid or wrote",
    access: 'user',
    input: byId,
    output: marks,
  },
  addVote: { ...vote, method: 'PUT', summary: 'Mark a review as helpful', access: 'writer' },
  removeVote: { ...vote, method: 'DELETE', summary: 'Take my helpful vote back', access: 'user' },
  reportReview: {
    method: 'POST',
    path: '/reviews/{id}/reports',
    summary: 'Report a review. The third open report hides it until a moderator decides',
    access: 'writer',
    input: fields({ id: uuid, reason, note: paragraphs(LENGTHS.note).nullable().default(null) }),
    output: ownReport,
    creates: true,
    errors: ['not_found', 'own_review', 'already_reported'],
  },
  hideReviewer: {
    method: 'PUT',
    path: '/reviews/{id}/hidden',
    summary: "Hide a review from me and tell the moderators. The author's other reviews stay",
    access: 'user',
    input: byId,
    errors: ['not_found', 'own_review'],
  },
  unhideReviewer: {
    method: 'DELETE',
    path: '/reviews/{id}/hidden',
    summary: 'Show me a review that I hid',
    access: 'user',
    input: byId,
    errors: ['not_found', 'own_review'],
  },
  appealReview: {
    method: 'POST',
    path: '/reviews/{id}/appeal',
    summary: 'Appeal against the removal of my review. A suspended account may appeal too',
    access: 'user',
    input: fields({ id: uuid, text: paragraphs(LENGTHS.appeal).required() }),
    output: ownAppeal,
    creates: true,
    errors: ['not_found', 'wrong_status'],
  },
  sendNotice: {
    method: 'POST',
    path: '/notices',
    summary: 'Object to a review, or else to a place, without an account',
    access: 'public',
    input: fields({
      reviewId: uuid.optional(),
      placeId: uuid.optional(),
      reason,
      text: paragraphs(NOTICE_LENGTH).required(),
      /** Gets one mail with the outcome and is then erased. Moderators do not see it. */
      email: email.optional(),
      locale: choice(LOCALES),
    }),
    output: reply.object({ id: reply.id, createdAt: reply.timestamp }),
    creates: true,
    errors: ['not_found'],
  },
  getMyStanding: {
    method: 'GET',
    path: '/me/standing',
    summary: 'Read why moderators suspended me, took down my photos or withdrew places I reviewed',
    access: 'user',
    input: nothing,
    output: standing,
  },
} as const satisfies Endpoints;
