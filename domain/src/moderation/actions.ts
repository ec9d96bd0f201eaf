import type { ProofStatus } from '../media';
import { ANSWER_DECISIONS, CLAIM_DECISIONS } from '../owners';
import { statusAfter, type ReviewState } from './status';

const PROOF_DECISIONS = ['accept_proof', 'reject_proof', 'revoke_badge'] as const;
export type ProofDecision = (typeof PROOF_DECISIONS)[number];

export const isProofDecision = (action: string): action is ProofDecision =>
  PROOF_DECISIONS.some((each) => each === action);

export const REVIEW_DECISIONS = [
  'dismiss',
  'hide',
  'uphold',
  'restore',
  'grant',
  'deny',
  ...PROOF_DECISIONS,
] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

export const PLACE_DECISIONS = [
  'dismiss_notices',
  'uphold_notices',
  'withdraw_place',
  'restore_place',
] as const;
export type PlaceDecision = (typeof PLACE_DECISIONS)[number];

/** All that a case's history can hold. */
export const LOGGED_ACTIONS = [
  'create',
  'edit',
  'publish',
  'add_photo',
  'delete_photo',
  'submit_proof',
  'appeal',
  'auto_hide',
  ...REVIEW_DECISIONS,
  'view_proof',
  'view_account',
  'view_linked_reviews',
  'ask_correction',
  'take_down_photo',
  'suspend_author',
  'suspend_reporter',
  'suspend_and_remove',
  'reinstate',
  ...PLACE_DECISIONS,
  'correct_place',
  'merge_place',
  'move_place',
  'rename_building',
  'join_buildings',
  'separate_buildings',
  ...CLAIM_DECISIONS,
  'write_answer',
  ...ANSWER_DECISIONS,
] as const;
export type LoggedAction = (typeof LOGGED_ACTIONS)[number];

interface DecidableReview extends ReviewState {
  /** The moderator wrote it. */
  own: boolean;
  openReports: number;
  verified: boolean;
  proof: { status: ProofStatus } | null;
}

function isAllowed(review: DecidableReview, action: ReviewDecision): boolean {
  if (action === 'accept_proof' || action === 'reject_proof')
    return review.proof?.status === 'submitted';
  if (action === 'revoke_badge') return review.verified;
  if (action === 'dismiss' && review.status === 'published') return review.openReports > 0;
  return statusAfter(review, action) !== null;
}

/** The one list behind both the buttons and the server's refusals. */
export const reviewDecisionsFor = (review: DecidableReview): ReviewDecision[] =>
  review.own ? [] : REVIEW_DECISIONS.filter((action) => isAllowed(review, action));

export const placeDecisionsFor = (place: {
  withdrawn: boolean;
  openNotices: number;
}): PlaceDecision[] => [
  ...(place.openNotices > 0 ? (['dismiss_notices', 'uphold_notices'] as const) : []),
  place.withdrawn ? 'restore_place' : 'withdraw_place',
];
