import { LOCALES } from '../account';
import { NOTICE_LENGTH } from '../moderation';
import { email } from './accounts';
import { changesPerDay, type Endpoints } from './endpoint';
import { choice, fields, paragraphs, uuid } from './fields';
import { reply } from './replies';
import { reportReason } from './reports';

export const noticeEndpoints = {
  sendNotice: {
    method: 'POST',
    path: '/notices',
    summary: 'Object to a review, or else to a place, without an account',
    access: 'public',
    limit: changesPerDay(20),
    input: fields({
      reviewId: uuid.optional(),
      placeId: uuid.optional(),
      reason: reportReason,
      text: paragraphs(NOTICE_LENGTH).required(),
      /** Gets one mail with the outcome and is then erased. Moderators do not see it. */
      email: email.optional(),
      locale: choice(LOCALES),
    }),
    output: reply.object({ id: reply.id, createdAt: reply.timestamp }),
    creates: true,
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
