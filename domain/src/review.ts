import { addMonths, currentMonth, yearOf, type Month } from './months';

export const REVIEW_STATUSES = ['pending', 'published', 'hidden', 'appealed', 'removed'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const REVIEW_SORTS = ['newest', 'helpful'] as const;
export type ReviewSort = (typeof REVIEW_SORTS)[number];

/** A rent belongs to the tenancy's last year, or for a current tenant to the year it is entered. */
export const rentYear = (
  { rent, tenancyEnd }: { rent: number | null; tenancyEnd: Month | null },
  enteredAt: Date,
): number | null => (rent === null ? null : yearOf(tenancyEnd ?? currentMonth(enteredAt)));

/** How long deleting a review bars its author from reviewing that place again. */
const DAYS_BARRED: Record<ReviewStatus, number> = {
  pending: 0,
  published: 0,
  hidden: 30,
  appealed: Infinity,
  removed: Infinity,
};

/** A notice goes with its review, so deleting and posting again must not be a way around it. */
export const daysBarredAfterDeleting = (status: ReviewStatus, underNotice: boolean): number =>
  DAYS_BARRED[status === 'published' && underNotice ? 'hidden' : status];

export const REVIEW_OBSTACLES = [
  'reviewed_from_another_account',
  'review_blocked',
  'own_property',
] as const;
export type ReviewObstacle = (typeof REVIEW_OBSTACLES)[number];

/** The months that an author can choose for publishing later. */
export const publishMonths = (now: Date) => ({
  from: addMonths(currentMonth(now), 1),
  to: addMonths(currentMonth(now), 36),
});
