import type { Generated } from 'kysely';
import type { NotificationType, NotifiedAction } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      type: NotificationType;
      action: NotifiedAction | null;
      reason: string | null;
      reviewId: string;
      read: Generated<boolean>;
      createdAt: Timestamp;
    };
    notificationSettings: { userId: string; muted: NotificationType[] };
  }
}
