import { LOGGED_ACTIONS, type LoggedAction } from './actions';

export const NOTIFICATION_TYPES = [
  'report_outcome',
  'appeal_decided',
  'proof_decided',
  'saved_place_reviewed',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** What a notification can tell of: a decision, or that a proof was deleted without one. */
export const NOTIFIED_ACTIONS = [...LOGGED_ACTIONS, 'expire_proof'] as const;
export type NotifiedAction = (typeof NOTIFIED_ACTIONS)[number];

/** The decisions that a review's author is told about. */
export const NOTIFICATION_FOR: Partial<Record<LoggedAction, NotificationType>> = {
  hide: 'report_outcome',
  uphold: 'report_outcome',
  dismiss: 'report_outcome',
  restore: 'report_outcome',
  take_down_photo: 'report_outcome',
  grant: 'appeal_decided',
  deny: 'appeal_decided',
  accept_proof: 'proof_decided',
  reject_proof: 'proof_decided',
  revoke_badge: 'proof_decided',
};
