import type { Generated } from 'kysely';
import type { AdReportReason, Locale } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    ads: {
      id: Generated<string>;
      title: string;
      text: string | null;
      link: string;
      locale: Locale;
      city: string | null;
      image: Uint8Array | null;
      lastDay: string | null;
      createdAt: Timestamp;
    };
    adReports: { adId: string; reason: AdReportReason; count: number };
  }
}
