import type { Locale } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    noticeContacts: { reportId: string; email: string; locale: Locale };
  }
}
