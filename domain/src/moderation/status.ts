import type { ReviewStatus } from '../review';

/** Every way in which a review's status can change. */
const TRANSITIONS = {
  publish: { from: ['pending'], to: 'published' },
  auto_hide: { from: ['published'], to: 'hidden' },
  hide: { from: ['published'], to: 'hidden' },
  uphold: { from: ['published', 'hidden'], to: 'removed' },
  dismiss: { from: ['published', 'hidden'], to: 'published' },
  restore: { from: ['hidden', 'removed'], to: 'published' },
  appeal: { from: ['removed'], to: 'appealed' },
  grant: { from: ['appealed'], to: 'published' },
  deny: { from: ['appealed'], to: 'removed' },
} as const satisfies Record<string, { from: readonly ReviewStatus[]; to: ReviewStatus }>;

export type StatusAction = keyof typeof TRANSITIONS;

export interface ReviewState {
  status: ReviewStatus;
  /** An appeal was denied, and nothing changes the status again. */
  final: boolean;
}

/** Null where the action is not possible. */
export function statusAfter(review: ReviewState, action: StatusAction): ReviewStatus | null {
  const { from, to } = TRANSITIONS[action];
  return !review.final && from.some((status) => status === review.status) ? to : null;
}

/** A superseded review would not be shown even if its appeal were granted. */
export const canAppeal = (review: ReviewState & { superseded: boolean }): boolean =>
  !review.superseded && statusAfter(review, 'appeal') !== null;
