import type { Generated, GeneratedAlways } from 'kysely';
import type { QueueName } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    queueItems: {
      queue: QueueName;
      /** A review's, or a place's. */
      id: string;
      urgent: boolean;
      waitingSince: Timestamp;
      rank: GeneratedAlways<number>;
    };
    queueTallies: { queue: QueueName; change: number };
    suspensions: {
      id: Generated<string>;
      userId: string;
      reviewId: string | null;
      reason: string;
      createdAt: Timestamp;
    };
  }
}
