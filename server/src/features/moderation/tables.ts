import type { Generated } from 'kysely';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    suspensions: {
      id: Generated<string>;
      userId: string;
      reviewId: string | null;
      reason: string;
      createdAt: Timestamp;
    };
  }
}
