import type { Generated, GeneratedAlways } from 'kysely';
import type {
  AppealStatus,
  LoggedAction,
  Pattern,
  QueueName,
  ReportReason,
  ReportSource,
  ReportStatus,
  Subject,
  SubjectType,
} from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    cases: Subject & { version: number };
    queueItems: {
      queue: QueueName;
      subjectId: string;
      urgent: boolean;
      waitingSince: Timestamp;
      rank: GeneratedAlways<number>;
    };
    events: {
      id: GeneratedAlways<number>;
      action: LoggedAction;
      actorId: string | null;
      subjectType: SubjectType | null;
      subjectId: string | null;
      reason: string | null;
      note: string | null;
      createdAt: Timestamp;
    };
    reports: {
      id: Generated<string>;
      subjectId: string;
      revision: number | null;
      source: ReportSource;
      reporterId: string | null;
      reason: ReportReason;
      note: string | null;
      status: Generated<ReportStatus>;
      counts: Generated<boolean>;
      pattern: Pattern | null;
      patternCount: number | null;
      createdAt: Timestamp;
    };
    appeals: {
      id: Generated<string>;
      reviewId: string;
      text: string;
      status: Generated<AppealStatus>;
      moderatorNote: string | null;
      createdAt: Timestamp;
    };
  }
}
