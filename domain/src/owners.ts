import type { ProofStatus } from './media';
import { withLatinDigits } from './text';

/** An owner claims one place, and a manager one building or estate. */
export const CLAIM_ROLES = ['owner', 'manager'] as const;
export type ClaimRole = (typeof CLAIM_ROLES)[number];

export const CLAIM_DECISIONS = ['accept_claim', 'reject_claim', 'revoke_claim'] as const;
export type ClaimDecision = (typeof CLAIM_DECISIONS)[number];

/** By the status of the claim's proof. Behind both the buttons and the server's refusals. */
export const CLAIM_DECISIONS_FOR: Record<ProofStatus, ClaimDecision[]> = {
  submitted: ['accept_claim', 'reject_claim'],
  accepted: ['revoke_claim'],
  rejected: [],
  expired: [],
};

/** Accepted, or still waiting. */
export const isInForce = ({ proof }: { proof: { status: ProofStatus } }): boolean =>
  proof.status === 'submitted' || proof.status === 'accepted';

/** The year in what someone typed, which may be a whole date. Null if blank, and 0 if it has none. */
export const typedYear = (typed: string): number | null =>
  typed.trim() ? Number(/\b\d{4}\b/.exec(withLatinDigits(typed))?.[0] ?? 0) : null;

export const ANSWER_LENGTH = { min: 20, max: 1000 } as const;

/** Room for joint owners, and the managers of a block and of its estate. */
export const ANSWERS_PER_REVIEW = 10;

export const ANSWER_STATUSES = ['waiting', 'published', 'rejected'] as const;
export type AnswerStatus = (typeof ANSWER_STATUSES)[number];

export const ANSWER_DECISIONS = [
  'accept_answer',
  'reject_answer',
  'keep_answer',
  'remove_answer',
] as const;
export type AnswerDecision = (typeof ANSWER_DECISIONS)[number];

export function answerDecisionsFor(status: AnswerStatus, openReports: number): AnswerDecision[] {
  if (status === 'waiting') return ['accept_answer', 'reject_answer'];
  if (status === 'rejected') return [];
  return openReports > 0 ? ['keep_answer', 'remove_answer'] : ['remove_answer'];
}
