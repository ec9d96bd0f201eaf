import { recomputeJobs } from './derived';
import { accountJobs } from './features/accounts/jobs';
import { backupJobs } from './features/backup/jobs';
import { followPrices } from './features/districts/recent-years';
import { flagPatterns } from './features/flags/flag-patterns';
import { mediaJobs } from './features/media/jobs';
import { remindModerators } from './features/moderation/remind-moderators';
import { purgeAccounts } from './features/my-data/purge';
import { mailNoticeOutcomes } from './features/notices/mail-outcomes';
import { mailNews } from './features/notifications/mail-news';
import { sendOutbox } from './features/outbox/send-outbox';
import { discountAllClaimants } from './features/owners/discount-claimants';
import { dropEmptyClaims } from './features/owners/erase-claims';
import { publishDueReviews } from './features/reviews/publish-review';
import { noteLongestWait } from './features/stats/note-longest-wait';
import { vacuumEmbedded } from './infra/database/vacuum';
import type { Job } from './infra/job-loop';

export const JOBS: Job[] = [
  ...accountJobs,
  purgeAccounts,
  dropEmptyClaims,
  discountAllClaimants,
  noteLongestWait,
  publishDueReviews,
  followPrices,
  ...recomputeJobs,
  ...mediaJobs,
  flagPatterns,
  remindModerators,
  mailNews,
  mailNoticeOutcomes,
  sendOutbox,
  ...backupJobs,

  vacuumEmbedded,
];
