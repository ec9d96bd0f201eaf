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
  /** It was set aside, and no status would show it again. */
  superseded?: boolean;
}

/** Null where the action is not possible. */
export function statusAfter(review: ReviewState, action: StatusAction): ReviewStatus | null {
  if (review.final || review.superseded) return null;
  const { from, to } = TRANSITIONS[action];
  return from.some((status) => status === review.status) ? to : null;
}

export const canRemove = (review: ReviewState): boolean => statusAfter(review, 'uphold') !== null;

export const canAppeal = (review: ReviewState): boolean => statusAfter(review, 'appeal') !== null;
