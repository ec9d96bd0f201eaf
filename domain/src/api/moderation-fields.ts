import { LENGTHS } from '../limits';
import { needsReason } from '../moderation';
import { requestsPerDay } from './endpoint';
import { paragraphs, strictNumber } from './fields';

/** Of the review or place, as the moderator saw it. */
export const version = strictNumber().integer().required();

/** Only moderators see it. */
export const note = paragraphs(LENGTHS.note).nullable().default(null);

/** The author sees it: a `ReasonCode`, or the moderator's own words. */
export const reason = paragraphs(LENGTHS.note).required();

/** A reason that is required only where the `action` beside it needs one. */
export const reasonForAction = note.test(
  'reason_required',
  'required',
  (given, { parent }) => given !== null || !needsReason((parent as { action: unknown }).action),
);

/** Far more decisions of one kind than a person can make. */
export const MODERATOR_LIMIT = requestsPerDay(10_000);
