import type { Generated } from 'kysely';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    appliedDecisions: { moderatorId: string; fingerprint: string; appliedAt: Timestamp };
    openCases: { moderatorId: string; subjectId: string; seenAt: Timestamp };
    suspensions: {
      id: Generated<string>;
      personId: string;
      /** The account that led to it, while that lasts. */
      userId: string | null;
      reviewId: string | null;
      reason: string;
      createdAt: Timestamp;
    };
  }
}
