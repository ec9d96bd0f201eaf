import type { InferType } from 'yup';
import { ownAppeal } from './appeals';
import { inboxItem, notificationSettings } from './notifications';
import { reply } from './replies';
import { ownReport } from './reports';
import { sanctions } from './sanctions';

const aboutReview = reply.object({ reviewId: reply.id });

/** What an account did about reviews, and what it was told, for its export. */
export const participation = reply.object({
  votes: reply.list(aboutReview),
  hiddenReviews: reply.list(aboutReview),
  reports: reply.list(ownReport),
  appeals: reply.list(ownAppeal),
  notifications: reply.list(inboxItem.omit(['muted'])),
  notificationSettings,
  standing: sanctions,
});
export type Participation = InferType<typeof participation>;
