import { accountJobs } from './features/accounts/jobs';
import { districtJobs } from './features/districts/jobs';
import { mapJobs } from './features/map/jobs';
import { mediaJobs } from './features/media/jobs';
import { moderationJobs } from './features/moderation/jobs';
import { purgeAccounts } from './features/my-data/purge';
import { publishDueReviews } from './features/reviews/publish-review';
import { vacuumEmbedded } from './infra/database/vacuum';
import type { Job } from './infra/job-loop';

export const JOBS: Job[] = [
  ...accountJobs,
  purgeAccounts,
  publishDueReviews,
  ...districtJobs,
  ...mediaJobs,
  ...moderationJobs,
  ...mapJobs,

  vacuumEmbedded,
];
