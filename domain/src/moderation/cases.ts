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

export const QUEUES = ['reports', 'appeals', 'proofs'] as const;
export type QueueName = (typeof QUEUES)[number];
