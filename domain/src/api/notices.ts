import { LOCALES } from '../account';
import { NOTICE_LENGTH, NOTICE_OUTCOMES, tidyReference } from '../moderation';
import { email } from './accounts';
import { changesPerDay, type Endpoints } from './endpoint';
import { choice, fields, idempotencyKey, paragraphs, tidied, uuid } from './fields';
import { reply } from './replies';
import { reportReason } from './reports';

export const noticeEndpoints = {
  sendNotice: {
    method: 'POST',
    path: '/notices',
    summary: 'Object to a review, or else to a place, without an account',
    access: 'public',
    limit: changesPerDay(200),
    input: fields({
      reviewId: uuid.optional(),
      placeId: uuid.optional(),
      reason: reportReason,
      text: paragraphs(NOTICE_LENGTH).required(),
      /** Is told the outcome, and then erased. Moderators do not see it. */
      email: email.optional(),
      locale: choice(LOCALES),
      /** With it, sending the same notice again files it once. */
      idempotencyKey: idempotencyKey.optional(),
    }),
    output: reply.object({ id: reply.id, createdAt: reply.timestamp }),
    creates: true,
    errors: ['not_found'],
  },
  getNotice: {
    method: 'GET',
    path: '/notices/{reference}',
    summary: 'Look up what became of a notice, by its reference',
    access: 'public',
    input: fields({
      reference: tidied(tidyReference)
        .matches(/^[\dA-F]{4}-[\dA-F]{4}$/)
        .required(),
    }),
    output: reply.object({
      reference: reply.text,
      outcome: reply.oneOf(NOTICE_OUTCOMES),
      createdAt: reply.timestamp,
    }),
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
