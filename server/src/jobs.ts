import { geoJobs } from './features/geo/jobs';
import { mapJobs } from './features/map/jobs';
import { mediaJobs } from './features/media/jobs';
import { moderationJobs } from './features/moderation/jobs';
import { vacuumEmbedded } from './infra/database/vacuum';
import type { Job } from './infra/job-loop';

export const JOBS: Job[] = [
  ...mediaJobs,
  ...moderationJobs,
  ...mapJobs,
  ...geoJobs,
  vacuumEmbedded,
];
