import type { InferType } from 'yup';
import { MOST_COUNTED_IN_QUEUE, LONGEST_LIST, REVIEWS_PER_PAGE } from '../limits';
import {
  LOGGED_ACTIONS,
  PATTERNS,
  PLACE_DECISIONS,
  REPORT_SOURCES,
  REPORT_REASONS,
  REPORT_STATUSES,
  REVIEW_DECISIONS,
  SUBJECT_TYPES,
} from '../moderation';
import { REVIEW_STATUSES } from '../review';
import { ownAppeal } from './appeals';
import { proofState } from './media-views';
import { placeAddress, placeCard } from './place-views';
import { reply } from './replies';
import { reviewBase } from './review-views';

const queueState = reply.object({
  count: reply.count
    .max(MOST_COUNTED_IN_QUEUE)
    .meta({ description: 'At its maximum, there may be more' }),
  waitingSince: reply.timestamp.nullable(),
});

export const queueStates = reply.object({
  reports: queueState,
  appeals: queueState,
  proofs: queueState,
});
export type QueueStates = InferType<typeof queueStates>;

const openReports = {
  openReports: reply.count,
  /** Those of them that the server raised itself. */
  openFlags: reply.count,
};

/** A case that waits. `reviewId`, `title` and `status` are null unless its subject is a review. */
export const queueItem = reply.object({
  /** The subject's. */
  id: reply.id,
  subjectType: reply.oneOf(SUBJECT_TYPES),
  place: placeAddress,
  reviewId: reply.id.nullable(),
  title: reply.text.nullable(),
  status: reply.oneOf(REVIEW_STATUSES).nullable(),
  version: reply.count,
  /** I wrote it, so a colleague must decide. */
  own: reply.flag,
  ...openReports,
  waitingSince: reply.timestamp,
});
export type QueueItem = InferType<typeof queueItem>;

const moderatorReport = reply.object({
  id: reply.id,
  source: reply.oneOf(REPORT_SOURCES),
  reason: reply.oneOf(REPORT_REASONS),
  note: reply.text.nullable(),
  status: reply.oneOf(REPORT_STATUSES),
  /** The revision of the text that was reported. Null for a place. */
  revision: reply.count.nullable(),
  createdAt: reply.timestamp,
  /** What one of the server's flags saw, and in how many reviews. */
  pattern: reply.oneOf(PATTERNS).nullable(),
  patternCount: reply.count.nullable(),
  reporter: reply
    .object({
      accountAgeDays: reply.count,
      upheld: reply.count,
      dismissed: reply.count,
      /** What they gave the same place, if they have reviewed it. */
      starsHere: reply.count.nullable(),
      suspensionId: reply.id.nullable(),
    })
    .nullable(),
});
export type ModeratorReport = InferType<typeof moderatorReport>;

export const historyEntry = reply.object({
  /** Rises with time. */
  id: reply.count,
  action: reply.oneOf(LOGGED_ACTIONS),
  /** Null for what the author or the server did. */
  moderatorName: reply.text.nullable(),
  mine: reply.flag,
  reason: reply.text.nullable(),
  note: reply.text.nullable(),
  createdAt: reply.timestamp,
});
export type HistoryEntry = InferType<typeof historyEntry>;

export const moderatorReview = reviewBase.shape({
  displayName: reply.text,
  tenancyStart: reply.text,
  tenancyEnd: reply.text.nullable(),
  status: reply.oneOf(REVIEW_STATUSES),
  removalReason: reply.text.nullable(),
  final: reply.flag,
  proof: proofState.nullable(),
  revision: reply.count,
  version: reply.count,
  /** I wrote it, so I get no actions, reports or history. */
  own: reply.flag,
  ...openReports,
  actions: reply.list(reply.oneOf(REVIEW_DECISIONS), REVIEW_DECISIONS.length),
});

/** A review in a moderator's list, which leads to its case. */
export const listedReview = moderatorReview
  .pick(['id', 'title', 'body', 'overall', 'status', 'verified', 'version'])
  .shape({
    ...openReports,
    place: placeAddress,
    publishedAt: reply.timestamp,
    accountAgeDays: reply.count,
  });
export type ListedReview = InferType<typeof listedReview>;

/** What one person wrote and reported, from all of their accounts, newest first. */
export const accountView = reply.object({
  displayName: reply.text,
  accountAgeDays: reply.count,
  suspensionId: reply.id.nullable(),
  reviews: reply.list(listedReview, LONGEST_LIST),
  reports: reply.list(
    moderatorReport
      .pick(['id', 'reason', 'status', 'createdAt'])
      .shape({ reviewId: reply.id, title: reply.text }),
    LONGEST_LIST,
  ),
  /** Of the case that led here. */
  history: reply.list(historyEntry, LONGEST_LIST),
});
export type AccountView = InferType<typeof accountView>;

/** All that a decision needs. Every list runs newest first, with open reports before the others. */
export const reviewCase = moderatorReview.shape({
  place: placeAddress,
  author: reply.object({ accountAgeDays: reply.count, suspensionId: reply.id.nullable() }),
  reports: reply.list(moderatorReport, LONGEST_LIST),
  /** Reviews that are flagged together: with this one, or else with that of one of its reporters. */
  ring: reply
    .object({
      reviews: reply.list(listedReview, LONGEST_LIST),
      /** Hidden reviews that their authors reported. */
      hidden: reply.list(listedReview, LONGEST_LIST),
    })
    .nullable(),
  appeals: reply.list(ownAppeal, LONGEST_LIST),
  history: reply.list(historyEntry, LONGEST_LIST),
  /** The text as it was removed, or else as first reported, if the author has changed it since. */
  earlierText: reply.object({ title: reply.text, body: reply.text }).nullable(),
});
export type ReviewCase = InferType<typeof reviewCase>;

export const placeCase = placeCard.shape({
  withdrawn: reply.flag,
  /** A moderator chose its building. */
  moved: reply.flag,
  /** Goes up with every notice, decision, correction and merge. */
  version: reply.count,
  actions: reply.list(reply.oneOf(PLACE_DECISIONS), PLACE_DECISIONS.length),
  notices: reply.list(moderatorReport, LONGEST_LIST),
  history: reply.list(historyEntry, LONGEST_LIST),
  /** Places at the same spot or address, those of the same type and unit first. */
  duplicates: reply.list(
    placeCard.shape({ distanceMetres: reply.count, likelySame: reply.flag }),
    LONGEST_LIST,
  ),
});
export type PlaceCase = InferType<typeof placeCase>;

/** One person's reviews of the two places, of which one at most can count. */
const mergeConflict = reply.object({
  reviews: reply.list(
    moderatorReview.pick([
      'id',
      'placeId',
      'title',
      'body',
      'overall',
      'status',
      'verified',
      'createdAt',
    ]),
    REVIEWS_PER_PAGE,
  ),
  /** They are barred from the other place, so none counts unless the moderator picks it. */
  barred: reply.flag,
  keptId: reply.id.nullable(),
});
export type MergeConflict = InferType<typeof mergeConflict>;

export const mergePreview = reply.object({
  from: placeCard,
  into: placeCard,
  distanceMetres: reply.count,
  /** Why the merge would be refused. */
  refusal: reply.oneOf(['cannot_merge', 'merge_reveals_unit']).nullable(),
  /** Reviews in Reports or Appeals that the merge would set aside. It waits for them. */
  decideFirst: reply.list(reply.object({ id: reply.id, title: reply.text }), LONGEST_LIST),
  movedReviews: reply.count,
  conflicts: reply.list(mergeConflict, LONGEST_LIST),
  /** How many reviews the conflicts set aside. */
  supersededReviews: reply.count,
  /** Of the merged place. */
  reviewCount: reply.count,
  avgOverall: reply.number.nullable(),
});
export type MergePreview = InferType<typeof mergePreview>;

export const suspension = reply.object({
  id: reply.id,
  displayName: reply.text,
  /** The review that led to it, if I can still open it. */
  reviewId: reply.id.nullable(),
  reason: reply.text,
  createdAt: reply.timestamp,
});
export type Suspension = InferType<typeof suspension>;
