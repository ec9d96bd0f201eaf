import { SECOND } from '../limits';

/** What a case, a log entry or a notification can be about. */
export const SUBJECT_TYPES = ['review', 'place', 'building', 'claim', 'answer'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export interface Subject {
  subjectType: SubjectType;
  subjectId: string;
}

export const subjectOf = (subjectType: SubjectType, subjectId: string): Subject => ({
  subjectType,
  subjectId,
});

/** How often the app repeats which case its moderator has open. */
export const OPEN_CASE_INTERVAL = 15 * SECOND;

export const QUEUES = ['reports', 'appeals', 'proofs'] as const;
export type QueueName = (typeof QUEUES)[number];
