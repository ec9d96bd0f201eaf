import {
  QUEUES,
  type Photo,
  type QueueName,
  type ReviewCase,
  type ReviewDecision,
} from '@rental/domain';
import { change } from '../../../data/change';
import type { Decision } from '../case/use-deciding';

const OFFERED: Record<QueueName, ReviewDecision[]> = {
  reports: ['dismiss', 'restore', 'hide', 'uphold'],
  appeals: ['grant', 'deny'],
  proofs: ['accept_proof', 'reject_proof'],
};

function likelyReason({ removalReason, reports: [report] }: ReviewCase) {
  const brokenRule = removalReason === 'being_checked' ? null : removalReason;
  return brokenRule ?? (report?.reason === 'false' ? 'false_information' : report?.reason);
}

export const decisionOn = (review: ReviewCase, action: ReviewDecision): Decision => ({
  action,
  likelyReason: likelyReason(review),
  send: (words) =>
    change('decideReview', { id: review.id, version: review.version, action, ...words }),
});

/** The buttons of one queue, or with none named, of them all. */
export function mainDecisions(review: ReviewCase, queue?: QueueName): Decision[] {
  // A colleague has just removed it, and the next tap must not undo that.
  if (queue === 'reports' && review.status === 'removed') return [];
  // On a hidden review, restoring also dismisses the reports.
  const possible = review.actions.filter(
    (action) => action !== 'dismiss' || !review.actions.includes('restore'),
  );
  return (queue ? [queue] : QUEUES)
    .flatMap((name) => OFFERED[name])
    .filter((action) => possible.includes(action))
    .map((action) => decisionOn(review, action));
}

/** Suspends a case's author or, given a report, its sender. For a suspended one, the reverse. */
export function toggleSuspension(
  { suspensionId }: { suspensionId: string | null },
  target: { subjectId: string; reportId?: string },
): Decision {
  if (suspensionId)
    return { action: 'reinstate', send: () => change('reinstateAccount', { id: suspensionId }) };
  return {
    action: target.reportId ? 'suspend_reporter' : 'suspend_author',
    send: (words) => change('suspendAccount', { ...target, ...words }),
  };
}

export const askForCorrection = (review: ReviewCase): Decision => ({
  action: 'ask_correction',
  likelyReason: likelyReason(review),
  send: (words) => change('askForCorrection', { id: review.id, version: review.version, ...words }),
});

export const takeDown = ({ id, version }: ReviewCase, photo: Photo): Decision => ({
  action: 'take_down_photo',
  photo,
  send: (words) => change('takeDownPhoto', { id, version, photoId: photo.id, ...words }),
});
