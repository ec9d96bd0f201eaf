import type { Generated } from 'kysely';
import type { NotificationType, NotifiedAction, SubjectType } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      type: NotificationType;
      action: NotifiedAction;
      reason: string | null;
      subjectType: SubjectType | null;
      subjectId: string | null;
      read: Generated<boolean>;
      awaitsMail: Generated<boolean>;
      createdAt: Timestamp;
    };
    notificationSettings: {
      userId: string;
      muted: Generated<NotificationType[]>;
      mail: Generated<boolean>;
    };
  }
}
