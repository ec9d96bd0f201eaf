import type { Generated } from 'kysely';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    mailHolds: { since: Timestamp };
    outbox: {
      id: Generated<string>;
      /** Null for a recipient without an account. */
      userId: string | null;
      recipient: string;
      subject: string;
      text: string;
      unsubscribeUrl: string | null;
      attempts: Generated<number>;
      dueAt: Timestamp;
    };
  }
}
