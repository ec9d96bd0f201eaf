import { currentMonth, yearOf, type Month } from './months';

export const REVIEW_STATUSES = ['pending', 'published', 'hidden', 'appealed', 'removed'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

/** A rent belongs to the tenancy's last year, or for a current tenant to the year it is entered. */
export const rentYear = (
  { rent, tenancyEnd }: { rent: number | null; tenancyEnd: Month | null },
  enteredAt: Date,
): number | null => (rent === null ? null : yearOf(tenancyEnd ?? currentMonth(enteredAt)));

/** How long deleting a review bars its author from reviewing that place again. */
export const BLOCK_DAYS_AFTER_DELETING: Record<ReviewStatus, number> = {
  pending: 0,
  published: 0,
  hidden: 30,
  appealed: Infinity,
  removed: Infinity,
};
