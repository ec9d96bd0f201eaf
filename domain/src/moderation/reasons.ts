import type { LoggedAction } from './actions';

const BROKEN_RULES = [
  'personal_data',
  'abusive',
  'spam',
  'not_a_tenant',
  'false_information',
  'unfounded_accusation',
  'off_topic',
] as const;

const PROOF_FAULTS = [
  'address_mismatch',
  'period_mismatch',
  'not_a_tenancy_document',
  'altered_document',
] as const;

const CLAIM_FAULTS = ['address_mismatch', 'no_ownership_shown', 'altered_document'] as const;

const ANSWER_FAULTS = [
  'identifies_tenant',
  'personal_data',
  'abusive',
  'spam',
  'unfounded_accusation',
  'off_topic',
] as const;

const READY_REASONS = {
  dismiss: ['within_rules'],
  restore: ['within_rules'],
  grant: ['within_rules'],
  accept_proof: ['proof_matches'],
  hide: ['being_checked', ...BROKEN_RULES],
  uphold: BROKEN_RULES,
  deny: ['still_breaks_rules', ...BROKEN_RULES],
  reject_proof: ['unreadable', ...PROOF_FAULTS],
  revoke_badge: PROOF_FAULTS,
  ask_correction: ['false_information', 'personal_data', 'unfounded_accusation', 'abusive'],
  take_down_photo: ['shows_people', 'personal_data', 'abusive', 'off_topic'],
  suspend_author: ['repeated_violations', 'abusive', 'spam', 'not_a_tenant'],
  suspend_and_remove: ['fake_reviews', 'false_reports', 'spam', 'repeated_violations'],
  suspend_reporter: ['false_reports', 'abusive'],
  withdraw_place: ['no_such_place', 'personal_data', 'spam'],
  accept_claim: ['claim_matches'],
  reject_claim: ['unreadable', ...CLAIM_FAULTS],
  revoke_claim: ['no_longer_theirs', 'repeated_violations', ...CLAIM_FAULTS],
  accept_answer: ['within_rules'],
  keep_answer: ['within_rules'],
  reject_answer: ANSWER_FAULTS,
  remove_answer: ANSWER_FAULTS,
} as const satisfies Partial<Record<LoggedAction, readonly string[]>>;

/** Takes the place of a suspension's reason once the account has been purged. */
const AFTER_PURGE = 'earlier_account';

/** A reason stored as a code, so that whoever reads it gets it in their own language. */
export type ReasonCode =
  (typeof READY_REASONS)[keyof typeof READY_REASONS][number] | typeof AFTER_PURGE;

const reasonsByAction: Partial<Record<LoggedAction, readonly ReasonCode[]>> = READY_REASONS;

export const readyReasonsFor = (action: LoggedAction): readonly ReasonCode[] =>
  reasonsByAction[action] ?? [];

/** Any other reason is a moderator's own words. */
export const isReasonCode = (reason: string): reason is ReasonCode =>
  reason === AFTER_PURGE ||
  Object.values<readonly string[]>(READY_REASONS).some((codes) => codes.includes(reason));

const NEED_A_REASON: unknown[] = [
  'uphold',
  'deny',
  'revoke_badge',
  'ask_correction',
  'take_down_photo',
  'suspend_author',
  'suspend_reporter',
  'suspend_and_remove',
  'withdraw_place',
  'revoke_claim',
  'reject_answer',
  'remove_answer',
] satisfies LoggedAction[];

export const needsReason = (action: unknown): boolean => NEED_A_REASON.includes(action);
