import type { Generated } from 'kysely';
import type { Locale, NoticeOutcome } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    notices: {
      id: string;
      subjectId: string | null;
      fingerprint: string | null;
      createdAt: Timestamp;
    };
    noticeContacts: {
      noticeId: string;
      email: string;
      locale: Locale;
      /** The outcome that the sender last heard of. */
      told: Generated<NoticeOutcome>;
      toldAt: Timestamp | null;
    };
  }
}
