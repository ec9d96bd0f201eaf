import type { Generated } from 'kysely';
import type {
  AppealStatus,
  Locale,
  ReportReason,
  ReportSource,
  ReportStatus,
} from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    helpfulVotes: { reviewId: string; userId: string };
    hiddenReviews: { reviewId: string; userId: string };
    reports: {
      id: Generated<string>;
      reviewId: string | null;
      revision: number | null;
      placeId: string | null;
      source: ReportSource;
      reporterId: string | null;
      reason: ReportReason;
      note: string | null;
      status: Generated<ReportStatus>;
      createdAt: Timestamp;
    };
    noticeContacts: { reportId: string; email: string; locale: Locale };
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
