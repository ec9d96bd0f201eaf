import type { Generated } from 'kysely';
import type { LoggedAction, NotificationType } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      type: NotificationType;
      action: LoggedAction | null;
      reason: string | null;
      reviewId: string;
      read: Generated<boolean>;
      createdAt: Timestamp;
    };
    notificationSettings: { userId: string; muted: NotificationType[] };
  }
}
