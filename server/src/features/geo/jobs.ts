import type { Job } from '../../infra/job-loop';

export const geoJobs: Job[] = [];
